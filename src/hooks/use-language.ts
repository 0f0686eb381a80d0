import type { Locale } from '@palace/domain';
import type { WingTexts } from '@palace/locales';
import { useTranslation } from 'react-i18next';

/** The language on screen, which trails the chosen one while that is being fetched. */
export function useLocale(): Locale {
  return useTranslation().i18n.language as Locale;
}

export function useWingTexts(): WingTexts {
  const { i18n } = useTranslation();
  return i18n.getResourceBundle(i18n.language, 'wings');
}
