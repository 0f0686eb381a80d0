import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/hooks/use-language';
import { changeDates } from '@/lib/api/arranging';
import { BLANK_DRAFT, draftSchema } from '@/lib/memory/draft';
import { formatCalendarText } from '@/lib/text/format';

import { DateField } from '../memory/DraftFields';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { ProblemNotice } from '../ui/notice';
import type { SelectionProps } from './selection';

export function DateDialog({
  memoryIds,
  busy,
  error,
  onRun,
  onClose,
}: SelectionProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const form = useForm({ resolver: zodResolver(draftSchema(locale)), defaultValues: BLANK_DRAFT });
  const handleSubmit = form.handleSubmit(({ dateValue }) => {
    // A slip of the finger must not wipe hundreds of dates.
    if (!dateValue) return form.setError('dateValue', { message: 'required' });
    const date = formatCalendarText(dateValue, locale);
    onRun(() => changeDates({ memoryIds, dateValue }), t('selection.dated', { date }));
  });
  return (
    <Dialog
      title={t('selection.dateTitle', { count: memoryIds.length })}
      onClose={onClose}
      footer={<Button label={t('selection.setDate')} busy={busy} onPress={handleSubmit} />}
    >
      <DateField control={form.control} dateHint={t('form.dateHint')} />
      <ProblemNotice error={error} />
    </Dialog>
  );
}
