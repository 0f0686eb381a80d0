import { useTranslation } from 'react-i18next';

import { bytesOf } from '@/lib/queue/store';
import { formatShare } from '@/lib/text/format';

import { useLocale } from './use-language';
import { useJob, useQueue } from './use-queue';

/** In a few words, how a memory that waits is getting on. `share` is there while it is being sent. */
export function useJobText(memoryId: string): { text: string; share?: number } | undefined {
  const { t } = useTranslation();
  const locale = useLocale();
  const job = useJob(memoryId);
  const sentBytes = useQueue(queue => queue.sentBytes[memoryId]);
  if (!job) return undefined;
  if (job.problem) return { text: t('queue.held') };
  if (sentBytes !== undefined) {
    const share = sentBytes / Math.max(1, bytesOf(job));
    return { text: t('queue.sending', { percent: formatShare(share, locale) }), share };
  }
  if (job.kind === 'hang') return { text: t('queue.title') };
  return { text: t(job.kind === 'delete' ? 'queue.deletion' : 'queue.change') };
}
