import { KEEP_DELETED_DAYS, type Memory } from '@palace/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/hooks/use-language';
import { useMemoryText } from '@/hooks/use-memory-text';
import { useJob } from '@/hooks/use-queue';
import { binOverflow } from '@/lib/api/bin';
import { queueDeletion } from '@/lib/queue/actions';
import { formatList } from '@/lib/text/format';

import { DiscardDialog } from '../queue/DiscardDialog';
import { Confirm } from '../ui/confirm';

const MOST_TITLES = 8;

interface Props {
  memory: Memory;
  onDeleted: () => void;
  onKeep: () => void;
}

/** After a full bin has held the deletion, it also names the older memories that would be erased. */
export function DeleteMemoryDialog({ memory, onDeleted, onKeep }: Props): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const describe = useMemoryText();
  const job = useJob(memory.id);
  const asking = useQuery({
    queryKey: ['bin-overflow', memory.id],
    queryFn: () => binOverflow(memory.id),
    enabled: job?.problem === 'bin_full',
    gcTime: 0,
  });
  const overflow = asking.data ?? [];
  const deleting = useMutation({
    mutationFn: () => queueDeletion(memory, overflow.length),
    onSuccess: onDeleted,
  });
  const titles = overflow.slice(0, MOST_TITLES).map(each => {
    const { title } = describe(each);
    return each.kind === 'memory' ? title : t(`earlier.${each.kind}`, { title });
  });
  if (overflow.length > MOST_TITLES) titles.push('…');

  if (job?.kind === 'hang') {
    const { title } = describe(memory);
    return <DiscardDialog job={job} title={title} onDiscarded={onDeleted} onKeep={onKeep} />;
  }
  const words = overflow.length
    ? {
        question: t('bin.fullQuestion'),
        consequence: t('bin.fullConsequence', { titles: formatList(titles, locale) }),
        confirmLabel: t('bin.fullConfirm', { number: overflow.length }),
      }
    : {
        question: t('memory.deleteQuestion'),
        consequence: t('bin.consequence', { days: KEEP_DELETED_DAYS }),
        confirmLabel: t('memory.deleteConfirm'),
      };
  return (
    <Confirm
      {...words}
      keepLabel={t('common.keep')}
      busy={deleting.isPending || asking.isFetching}
      error={deleting.error ?? asking.error}
      onConfirm={deleting.mutate}
      onKeep={onKeep}
    />
  );
}
