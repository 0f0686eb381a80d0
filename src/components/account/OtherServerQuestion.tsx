import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { changeServer } from '@/lib/api/servers';
import { hostOf } from '@/lib/links';
import { type OtherServerLink, replaceLink, useOtherServer } from '@/stores/link';

import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { ProblemNotice } from '../ui/notice';
import { Text } from '../ui/text';

interface Props {
  link: OtherServerLink;
  /** The server is changed only while nobody is signed in. */
  isSignedIn: boolean;
}

const handleClose = (): void => useOtherServer.setState({ waiting: undefined });

export function OtherServerQuestion({ link, isSignedIn }: Props): ReactElement {
  const { t } = useTranslation();
  const changing = useMutation({
    mutationFn: async (agreed: OtherServerLink) => changeServer(agreed.origin),
    onSuccess(_, { origin, path }) {
      useOtherServer.setState({ waiting: undefined, agreed: origin });
      replaceLink(path);
    },
  });
  const answers = (
    <>
      {!isSignedIn && (
        <Button
          label={t('links.useServer')}
          busy={changing.isPending}
          onPress={() => changing.mutate(link)}
        />
      )}
      <Button kind="soft" label={t('links.ignore')} onPress={handleClose} />
    </>
  );
  return (
    <Dialog title={t('links.otherTitle')} onClose={handleClose} footer={answers}>
      <Text bold size="lead">
        {hostOf(link.origin)}
      </Text>
      <Text>{t(isSignedIn ? 'links.signOutFirst' : 'links.onlyIfKnown')}</Text>
      <ProblemNotice error={changing.error} />
    </Dialog>
  );
}
