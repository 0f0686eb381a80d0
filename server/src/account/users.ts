import { randomUUID } from 'node:crypto';

import type { Locale, User } from '@palace/domain';

import { isoTime } from '../infra/clock';
import { openRow, sealRow } from '../infra/sealed-text';
import type { UserRow } from '../infra/tables';
import type { Caller, Services } from '../services';

export function showUser({ keyring }: Services, user: UserRow): User {
  return {
    id: user.id,
    ...openRow(keyring.serverKey, 'users', user),
    locale: user.locale,
    plan: user.plan,
    storageUsedBytes: user.usedBytes,
    createdAt: isoTime(user.createdAt),
  };
}

/** What to call someone to those who may know their address. */
export const knownAs = (who: { displayName: string; email: string | null }): string =>
  who.displayName || (who.email ?? '');

/** The account with this address, made if there is none. */
export async function accountFor(
  { db, keyring, now }: Services,
  email: string,
  locale: Locale,
): Promise<UserRow> {
  const id = randomUUID();
  const emailHash = keyring.lookupHash('email', email);
  const sealed = sealRow(keyring.serverKey, 'users', id, { email, displayName: '' });
  await db
    .insertInto('users')
    .values({
      id,
      emailHash,
      sealed,
      locale,
      plan: 'free',
      usedBytes: 0,
      reservedBytes: 0,
      createdAt: now(),
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return db
    .selectFrom('users')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .executeTakeFirstOrThrow();
}

export async function changeUser(
  { db, keyring, user }: Caller,
  { displayName, locale }: { displayName?: string; locale?: Locale },
): Promise<UserRow> {
  if (displayName === undefined && !locale) return user;
  const { email } = openRow(keyring.serverKey, 'users', user);
  const sealed =
    displayName === undefined
      ? undefined
      : sealRow(keyring.serverKey, 'users', user.id, { email, displayName });
  return db
    .updateTable('users')
    .set({ locale, sealed })
    .where('id', '=', user.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
