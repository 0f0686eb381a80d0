import { randomUUID } from 'node:crypto';

import type { Locale } from '@palace/domain';
import type { Mail } from '@palace/locales/mail';

import { DAY_MS } from '../infra/clock';
import { queueJob } from '../infra/jobs';
import { openRow, sealRow } from '../infra/sealed-text';
import type { Services } from '../services';

const GIVE_UP_AFTER_MS = 5 * DAY_MS;

interface Letter {
  to: string;
  /** The user whose doing it is. It goes with their account. */
  from: { id: string; locale: Locale };
  write(locale: Locale): Mail;
}

/**
 * Call this in the transaction that is the mail's cause; it is tried until the mail server takes it.
 * A reader with no account gets it in the sender's language.
 */
export async function queueMail(
  { db, keyring, now }: Services,
  { to, from, write }: Letter,
): Promise<void> {
  const id = randomUUID();
  const emailHash = keyring.lookupHash('email', to);
  const reader = await db
    .selectFrom('users')
    .select('locale')
    .where('emailHash', '=', emailHash)
    .executeTakeFirst();
  const sealed = sealRow(keyring.serverKey, 'outbox', id, {
    to,
    mail: write((reader ?? from).locale),
  });
  await db
    .insertInto('outbox')
    .values({ id, userId: from.id, emailHash, sealed, createdAt: now() })
    .execute();
  await queueJob(db, 'send-mail', id, now());
}

export async function sendQueuedMail(
  { db, keyring, mailer, now }: Services,
  id: string,
): Promise<void> {
  const row = await db.selectFrom('outbox').selectAll().where('id', '=', id).executeTakeFirst();
  if (row && row.createdAt + GIVE_UP_AFTER_MS > now()) {
    const { to, mail } = openRow(keyring.serverKey, 'outbox', row);
    await mailer.send(to, mail);
  }
  await db.deleteFrom('outbox').where('id', '=', id).execute();
}
