import { type Locale, precisionOf } from '@palace/domain';
import { intlFormat } from 'date-fns/intlFormat';

import { deviceLanguages } from '@/platform/language';

const DATE_PARTS = {
  year: { year: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  day: { year: 'numeric', month: 'long', day: 'numeric' },
} as const;

/** British and American readers share the words, but not the order of a date. */
const withRegion = (locale: Locale): string =>
  deviceLanguages().find(tag => new RegExp(`^${locale}-[A-Z]{2}$`).test(tag)) ?? locale;

export function formatCalendarText(calendarText: string | null, locale: Locale): string {
  if (!calendarText) return '';
  const [year, month = 1, day = 1] = calendarText.split('-').map(Number);
  return intlFormat(
    Date.UTC(year, month - 1, day),
    { ...DATE_PARTS[precisionOf(calendarText)], timeZone: 'UTC' },
    { locale: withRegion(locale) },
  );
}

export function formatBytes(bytes: number, locale: Locale): string {
  const [unit, size] = bytes >= 1e9 ? ['gigabyte', 1e9] : ['megabyte', 1e6];
  const format = new Intl.NumberFormat(locale, { style: 'unit', unit, maximumFractionDigits: 1 });
  // Rounded up, so that one small photo does not read as nothing.
  return format.format(Math.ceil((bytes * 10) / size) / 10);
}

export const formatMoment = (isoTime: string, locale: Locale): string =>
  new Date(isoTime).toLocaleString(withRegion(locale), { dateStyle: 'long', timeStyle: 'short' });

export const formatHour = (hour: number, locale: Locale): string =>
  intlFormat(
    Date.UTC(2000, 0, 1, hour),
    { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' },
    { locale: withRegion(locale) },
  );
