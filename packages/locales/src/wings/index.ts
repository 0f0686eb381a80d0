import type { Locale } from '@palace/domain';

import { wings as de } from './de';
import { wings as en } from './en';
import { wings as es } from './es';
import { wings as fr } from './fr';
import { wings as nl } from './nl';
import type { WingTexts } from './wing-text';

export type { WingText, WingTexts } from './wing-text';

export const WING_TEXT: Record<Locale, WingTexts> = { en, nl, de, fr, es };
