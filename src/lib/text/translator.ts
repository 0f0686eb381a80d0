import type { Locale } from '@palace/domain';
import { type AppText, loadText } from '@palace/locales';
import { createInstance } from 'i18next';

import '@/platform/intl';
import { declareLanguage } from '@/platform/language';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'app';
    resources: { app: AppText };
  }
}

export const translator = createInstance();

// React escapes text itself.
void translator.init({
  resources: {},
  defaultNS: 'app',
  fallbackLng: false,
  interpolation: { escapeValue: false },
});

let wanted: Locale;

/** Fetches a language and switches to it, unless another was asked for meanwhile. */
export async function speak(locale: Locale): Promise<void> {
  wanted = locale;
  const { app, wings } = await loadText(locale);
  translator.addResourceBundle(locale, 'app', app).addResourceBundle(locale, 'wings', wings);
  if (wanted !== locale) return;
  await translator.changeLanguage(locale);
  declareLanguage(locale);
}
