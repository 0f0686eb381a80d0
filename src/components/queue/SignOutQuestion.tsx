import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useJobs } from '@/hooks/use-queue';
import { useUnsentAnswers } from '@/hooks/use-unsent';
import { discardAll } from '@/lib/queue/actions';
import { discardUnsent } from '@/lib/record/answering';
import { forgetShoebox, readShoeboxes } from '@/lib/shoebox/records';

import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { ProblemNotice } from '../ui/notice';
import { Text } from '../ui/text';

interface Props {
  onSignOut: () => void;
  onClose: () => void;
}

/** For signing out while something waits to upload. */
export function SignOutQuestion({ onSignOut, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const unsent = useUnsentAnswers();
  const count = useJobs().length + unsent.length;

  async function discardEverything(): Promise<void> {
    await discardAll();
    await Promise.all(unsent.map(discardUnsent));
    for (const { id } of await readShoeboxes()) await forgetShoebox(id);
  }

  const discarding = useMutation({ mutationFn: discardEverything, onSuccess: onSignOut });
  const answers = (
    <>
      <Button label={t('queue.signOutKeep')} onPress={onSignOut} />
      <Button
        kind="caution"
        label={t('queue.signOutDiscard')}
        busy={discarding.isPending}
        onPress={discarding.mutate}
      />
    </>
  );
  return (
    <Dialog title={t('queue.signOutQuestion')} onClose={onClose} footer={answers}>
      <Text bold>{t('queue.count', { count })}</Text>
      <Text>{t('queue.signOutText')}</Text>
      <ProblemNotice error={discarding.error} />
    </Dialog>
  );
}
