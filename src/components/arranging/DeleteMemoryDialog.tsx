import { type DeletedMemory, KEEP_DELETED_DAYS } from '@palace/domain';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemoryText } from '@/hooks/use-memory-text';
import { moveToBin } from '@/lib/api/bin';

import { Confirm } from '../ui/confirm';

const MOST_TITLES = 8;

interface Props {
  memoryId: string;
  onDeleted: () => void;
  onKeep: () => void;
}

/** Asks once, and once more if a full bin would have to erase older memories. */
export function DeleteMemoryDialog({ memoryId, onDeleted, onKeep }: Props): ReactElement {
  const { t } = useTranslation();
  const describe = useMemoryText();
  const [overflow, setOverflow] = useState<DeletedMemory[]>([]);
  const deleting = useMutation({ mutationFn: () => moveToBin(memoryId, overflow.length) });
  const titles = overflow.slice(0, MOST_TITLES).map(memory => describe(memory).title);
  if (overflow.length > MOST_TITLES) titles.push('…');

  const words = overflow.length
    ? {
        question: t('bin.fullQuestion'),
        consequence: t('bin.fullConsequence', { titles: titles.join(', ') }),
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
      busy={deleting.isPending}
      error={deleting.error}
      onConfirm={() =>
        deleting.mutate(undefined, {
          onSuccess: inTheWay => (inTheWay ? setOverflow(inTheWay) : onDeleted()),
        })
      }
      onKeep={onKeep}
    />
  );
}
