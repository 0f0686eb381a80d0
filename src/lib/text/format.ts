import { type Locale, precisionOf } from '@palace/domain';
import { withOrdinalDay } from '@palace/locales';
import { intlFormat } from 'date-fns/intlFormat';

import { deviceLanguages } from '@/platform/language';

const DATE_PARTS = {
  year: { year: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  day: { year: 'numeric', month: 'long', day: 'numeric' },
} as const;

const AND: Record<Locale, string> = { en: 'and', nl: 'en', de: 'und', fr: 'et', es: 'y' };

/** Spanish says "Ana e Isabel", but "agua y hielo". */
const SOUNDS_LIKE_Y = /^h?[ií](?![aeo])/i;

/** British and American readers share the words, but not the order of a date. */
const withRegion = (locale: Locale): string =>
  deviceLanguages().find(tag => new RegExp(`^${locale}-[A-Z]{2}$`).test(tag)) ?? locale;

export function formatCalendarText(calendarText: string | null, locale: Locale): string {
  if (!calendarText) return '';
  const [year, month = 1, day = 1] = calendarText.split('-').map(Number);
  const date = intlFormat(
    Date.UTC(year, month - 1, day),
    { ...DATE_PARTS[precisionOf(calendarText)], timeZone: 'UTC' },
    { locale: withRegion(locale) },
  );
  return withOrdinalDay(date, locale);
}

/** The day on which a moment falls where the reader is. */
export const formatDay = (isoTime: string, locale: Locale): string =>
  withOrdinalDay(new Date(isoTime).toLocaleDateString(withRegion(locale), DATE_PARTS.day), locale);

/** Rounded down, so that nothing unfinished reads as 100%. */
export const formatShare = (share: number, locale: Locale): string =>
  (Math.floor(share * 100) / 100).toLocaleString(locale, { style: 'percent' });

/** Hermes has no Intl.ListFormat. */
export function formatList(items: string[], locale: Locale): string {
  if (items.length < 2) return items.join();
  const last = items[items.length - 1];
  const and = locale === 'es' && SOUNDS_LIKE_Y.test(last) ? 'e' : AND[locale];
  return `${items.slice(0, -1).join(', ')} ${and} ${last}`;
}

export function formatBytes(bytes: number, locale: Locale): string {
  const [unit, size] = bytes >= 1e9 ? ['gigabyte', 1e9] : ['megabyte', 1e6];
  const format = new Intl.NumberFormat(locale, { style: 'unit', unit, maximumFractionDigits: 1 });
  // Rounded up, so that one small photo does not read as nothing.
  return format.format(Math.ceil((bytes * 10) / size) / 10);
}

export const formatMoment = (isoTime: string, locale: Locale): string =>
  withOrdinalDay(
    new Date(isoTime).toLocaleString(withRegion(locale), { dateStyle: 'long', timeStyle: 'short' }),
    locale,
  );

export const formatHour = (hour: number, locale: Locale): string =>
  intlFormat(
    Date.UTC(2000, 0, 1, hour),
    { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' },
    { locale: withRegion(locale) },
  );
