import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { discardJob } from '@/lib/queue/actions';
import type { Job } from '@/lib/queue/types';

import { Confirm } from '../ui/confirm';

interface Props {
  job: Job;
  title: string;
  onDiscarded?: () => void;
  onKeep: () => void;
}

export function DiscardDialog({ job, title, onDiscarded, onKeep }: Props): ReactElement {
  const { t } = useTranslation();
  const discarding = useMutation({ mutationFn: () => discardJob(job.id), onSuccess: onDiscarded });
  return (
    <Confirm
      question={t('queue.discardQuestion', { title })}
      consequence={t(job.kind === 'hang' ? 'queue.discardNew' : 'queue.discardChange')}
      confirmLabel={t('queue.discardConfirm')}
      keepLabel={t('common.keep')}
      busy={discarding.isPending}
      error={discarding.error}
      onConfirm={discarding.mutate}
      onKeep={onKeep}
    />
  );
}
