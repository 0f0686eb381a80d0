import type { Locale } from '@palace/domain';

import type { app as english } from './app/en';
import { withMany } from './many';
import type { WingTexts } from './wings/wing-text';

export { withOrdinalDay } from './ordinal-day';
export type { WingText, WingTexts } from './wings/wing-text';

export type AppText = typeof english;

/** Each in its own language, so that a reader who is lost in another can find it. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  nl: 'Nederlands',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
};

const LOADERS = {
  en: () => import('./app/en'),
  nl: () => import('./app/nl'),
  de: () => import('./app/de'),
  fr: () => import('./app/fr'),
  es: () => import('./app/es'),
};

/** A browser fetches only the language that it shows. */
export async function loadText(locale: Locale): Promise<{ app: AppText; wings: WingTexts }> {
  const { app, wings } = await LOADERS[locale]();
  return { app: withMany(app), wings };
}
