import { DISPUTE_DAYS, type Locale } from '@palace/domain';

import { withOrdinalDay } from '../ordinal-day';
import { composeMail, type Mail } from './compose';
import { de } from './legacy/de';
import { en } from './legacy/en';
import { es } from './legacy/es';
import { fr } from './legacy/fr';
import type { LegacyLetter, LegacyMailText } from './legacy/letters';
import { nl } from './legacy/nl';

export type { LegacyLetter };

const TEXT: Record<Locale, LegacyMailText> = { en, nl, de, fr, es };

interface Facts {
  owner: { displayName: string; email: string };
  palace: string;
  verifier: string;
  firstHeir: string;
  endsAt: number | null;
  links: Record<'palace' | 'verifying', string>;
}

const BUTTONS: Partial<Record<LegacyLetter, [keyof Facts['links'], 'view' | 'open' | 'object']>> = {
  verifier: ['verifying', 'view'],
  warning: ['palace', 'object'],
  reminder: ['palace', 'object'],
  inherited: ['palace', 'open'],
  shared: ['palace', 'open'],
};

/** Anyone can choose any name, so in the text the owner's address stands beside it. */
export function legacyMail(locale: Locale, letter: LegacyLetter, facts: Facts): Mail {
  const { owner, endsAt, links } = facts;
  const text = TEXT[locale];
  const day = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });
  const [subject, ...paragraphs] = text.letters({
    ...facts,
    name: owner.displayName || owner.email,
    owner: owner.displayName ? `${owner.displayName} (${owner.email})` : owner.email,
    date: endsAt === null ? '' : withOrdinalDay(day.format(endsAt), locale),
    days: DISPUTE_DAYS,
  })[letter];
  const button = BUTTONS[letter];
  return composeMail(locale, subject, [
    ...paragraphs,
    ...(button ? [{ link: links[button[0]], label: text[button[1]] }] : []),
  ]);
}
