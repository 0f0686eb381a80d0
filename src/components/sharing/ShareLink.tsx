import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HAS_SHARE_SHEET, shareLink } from '@/platform/share';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';

interface Props {
  link: string;
  message: string;
  kind?: 'main' | 'soft';
}

/** The link itself, and a button that shares or copies it. */
export function ShareLink({ link, message, kind }: Props): ReactElement {
  const { t } = useTranslation();
  const sharing = useMutation({ mutationFn: () => shareLink(link, message) });
  const copying = sharing.isSuccess
    ? { icon: Check, label: t('access.copied') }
    : { icon: Copy, label: t('access.copy') };
  return (
    <>
      <Text selectable tone="subtle" className="rounded-field border border-border bg-card p-3">
        {link}
      </Text>
      {sharing.isError && <Notice alarming text={t('access.notShared')} />}
      <Button
        {...(HAS_SHARE_SHEET ? { icon: Share2, label: t('access.share') } : copying)}
        kind={kind}
        onPress={sharing.mutate}
      />
    </>
  );
}
