import type { Locale } from '@palace/domain';
import { type LegacyLetter, legacyMail, type Mail } from '@palace/locales/mail';

import type { Estate } from '../access/legacy';
import { openRow } from '../infra/sealed-text';
import { queueMail } from '../mail/outbox';
import type { Services } from '../services';
import { palaceNameOf } from './views';

export const ownerAddress = ({ keyring }: Services, { owner }: Estate): string =>
  openRow(keyring.serverKey, 'users', owner).email;

export function writeLetter(
  { addresses, keyring }: Services,
  estate: Estate,
  letter: LegacyLetter,
  locale: Locale,
): Mail {
  const { plan, named, owner } = estate;
  return legacyMail(locale, letter, {
    owner: openRow(keyring.serverKey, 'users', owner),
    palace: palaceNameOf(estate),
    verifier: named.verifierEmail,
    firstHeir: named.heirEmails[0],
    endsAt: plan.disputeEndsAt,
    links: {
      palace: `${addresses.outermost}/app`,
      verifying: `${addresses.outermost}/app/verifying/${plan.id}`,
    },
  });
}

/** Call it in the transaction that is the letter's cause. */
export const queueLetter = (
  inside: Services,
  estate: Estate,
  letter: LegacyLetter,
  to: string,
  from = estate.owner,
): Promise<void> =>
  queueMail(inside, { to, from, write: locale => writeLetter(inside, estate, letter, locale) });
