import type { Locale } from '@palace/domain';

/** French writes the first of a month as "1er", which Intl does not. */
export const withOrdinalDay = (date: string, locale: Locale): string =>
  locale === 'fr' ? date.replace(/^1(?=\s)/, '1er') : date;
