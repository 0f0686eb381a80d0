import type { Memory } from '@palace/domain';
import { useTranslation } from 'react-i18next';

import { formatCalendarText } from '@/lib/text/format';

import { useLocale } from './use-language';

export function useMemoryText(): (memory: Pick<Memory, 'title' | 'dateValue'>) => {
  title: string;
  date: string;
} {
  const { t } = useTranslation();
  const locale = useLocale();
  return memory => ({
    title: memory.title || t('memory.untitled'),
    date: formatCalendarText(memory.dateValue, locale),
  });
}
