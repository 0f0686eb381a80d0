import { randomBytes } from 'node:crypto';

import { DAY_MS } from '../infra/clock';
import type { UserRow } from '../infra/tables';
import { stopHandovers } from '../legacy/objecting';
import type { Caller, Services } from '../services';

/** A session ends after this long without use. */
const SESSION_IDLE_MS = 180 * DAY_MS;

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** Every way of signing in ends here, so each stops a handover. Call it in a transaction. */
export async function beginSession(inside: Services, userId: string): Promise<string> {
  const { db, keyring, now } = inside;
  await stopHandovers(inside, userId);
  const token = randomToken();
  await db
    .insertInto('sessions')
    .values({
      tokenHash: keyring.lookupHash('session', token),
      userId,
      expiresAt: now() + SESSION_IDLE_MS,
    })
    .execute();
  return token;
}

export async function userOfSession(
  { db, keyring, now }: Services,
  token: string,
): Promise<UserRow | undefined> {
  const tokenHash = keyring.lookupHash('session', token);
  const user = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('expiresAt')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  const expiresAt = now() + SESSION_IDLE_MS;
  // Renewed at most daily, so that reading costs no write.
  if (user && user.expiresAt < expiresAt - DAY_MS) {
    await db
      .updateTable('sessions')
      .set({ expiresAt })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return user;
}

export async function endSession({ db, keyring }: Services, token: string): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('tokenHash', '=', keyring.lookupHash('session', token))
    .execute();
}

export async function endOtherSessions(
  { db, keyring, user }: Caller,
  token: string,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', user.id)
    .where('tokenHash', '!=', keyring.lookupHash('session', token))
    .execute();
}
