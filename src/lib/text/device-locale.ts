import { type Locale, LOCALES } from '@palace/domain';

import { deviceLanguages } from '@/platform/language';

export function deviceLocale(): Locale {
  const spoken = deviceLanguages().flatMap(tag =>
    LOCALES.filter(locale => locale === tag.split('-')[0]),
  );
  return spoken[0] ?? 'en';
}
