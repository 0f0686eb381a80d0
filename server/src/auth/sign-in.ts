import { randomInt, randomUUID } from 'node:crypto';

import {
  type Locale,
  type Session,
  SIGN_IN_CODE_DIGITS,
  SIGN_IN_VALID_MINUTES,
} from '@palace/domain';

import { accountFor, showUser } from '../account/users';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../infra/clock';
import { Refusal } from '../infra/refusal';
import { openRow, sealRow } from '../infra/sealed-text';
import type { SignInRow } from '../infra/tables';
import { type Services, transact } from '../services';
import { isAdmitted } from './admission';
import { beginSession, randomToken } from './sessions';

const VALID_MS = SIGN_IN_VALID_MINUTES * MINUTE_MS;
const MAIL_WINDOW_MS = 15 * MINUTE_MS;
const MAILS_PER_WINDOW = { emailHash: 10, networkHash: 120 };
const WRONG_CODES_PER_MAIL = 5;
/** Asking for more mails buys a guesser no more tries than this. Links keep working. */
const WRONG_CODES_PER_DAY = 50;

interface SignInRequest {
  email: string;
  locale: Locale;
  networkAddress: string;
  /** Where the link leads. */
  origin: string;
}

const invalid = (): Refusal =>
  new Refusal('sign_in_invalid', 'This link or code is wrong, or has been used.');

/** Makes a link and a code. It never looks for an account, so nothing tells whether there is one. */
export function offerSignIn(
  services: Services,
  { email, locale, networkAddress, origin }: SignInRequest,
): Promise<{ id: string; link: string; code: string }> {
  return transact(services, async ({ db, keyring, now }) => {
    const hashes = {
      emailHash: keyring.lookupHash('email', email),
      networkHash: keyring.lookupHash('network', networkAddress),
    };
    for (const column of ['emailHash', 'networkHash'] as const) {
      const recent = await db
        .selectFrom('signIns')
        .select('id')
        .where(column, '=', hashes[column])
        .where('createdAt', '>', now() - MAIL_WINDOW_MS)
        .execute();
      if (recent.length >= MAILS_PER_WINDOW[column]) {
        throw new Refusal('rate_limited', 'Too many sign-in mails. Wait a quarter of an hour.');
      }
    }
    const id = randomUUID();
    const token = randomToken();
    const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
    await db
      .insertInto('signIns')
      .values({
        id,
        ...hashes,
        tokenHash: keyring.lookupHash('link', token),
        codeHash: keyring.lookupHash('code', id + code),
        wrongCodes: 0,
        sealed: sealRow(keyring.serverKey, 'signIns', id, { email, locale }),
        createdAt: now(),
      })
      .execute();
    return { id, code, link: `${origin}/app/sign-in?token=${token}` };
  });
}

export async function withdrawSignIn({ db }: Services, id: string): Promise<void> {
  await db.deleteFrom('signIns').where('id', '=', id).execute();
}

/** Uses up the link or the code, and begins a session. */
function redeem(
  services: Services,
  signIn: SignInRow,
  secret: 'tokenHash' | 'codeHash',
): Promise<Session> {
  if (signIn.createdAt + VALID_MS <= services.now()) {
    throw new Refusal('sign_in_expired', 'This link or code has expired. Ask for a new one.');
  }
  return transact(services, async inside => {
    const { numUpdatedRows } = await inside.db
      .updateTable('signIns')
      .set({ [secret]: null })
      .where('id', '=', signIn.id)
      .where(secret, 'is not', null)
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) throw invalid();
    const { email, locale } = openRow(inside.keyring.serverKey, 'signIns', signIn);
    if (!(await isAdmitted(inside, email))) throw invalid();
    const user = await accountFor(inside, email, locale);
    return { token: await beginSession(inside, user.id), user: showUser(inside, user) };
  });
}

export async function signInByLink(services: Services, token: string): Promise<Session> {
  const signIn = await services.db
    .selectFrom('signIns')
    .selectAll()
    .where('tokenHash', '=', services.keyring.lookupHash('link', token))
    .executeTakeFirst();
  if (!signIn) throw invalid();
  return redeem(services, signIn, 'tokenHash');
}

/** Takes the code of any recent mail, since people ask twice and then open the first. */
export async function signInByCode(
  services: Services,
  email: string,
  code: string,
): Promise<Session> {
  const match = await transact(services, async ({ db, keyring, now }) => {
    const today = await db
      .selectFrom('signIns')
      .selectAll()
      .where('emailHash', '=', keyring.lookupHash('email', email))
      .where('createdAt', '>', now() - DAY_MS)
      .execute();
    const open = today.filter(signIn => signIn.wrongCodes < WRONG_CODES_PER_MAIL);
    const wrongToday = today.reduce((sum, signIn) => sum + signIn.wrongCodes, 0);
    if (wrongToday >= WRONG_CODES_PER_DAY || (today.length && !open.length)) {
      throw new Refusal('rate_limited', 'Too many wrong codes. Use the link in the mail instead.');
    }
    const right = open.find(
      ({ id, codeHash }) => codeHash === keyring.lookupHash('code', id + code),
    );
    if (!right && open.length) {
      await db
        .updateTable('signIns')
        .set(eb => ({ wrongCodes: eb('wrongCodes', '+', 1) }))
        .where(
          'id',
          'in',
          open.map(({ id }) => id),
        )
        .execute();
    }
    return right;
  });
  if (!match) throw invalid();
  return redeem(services, match, 'codeHash');
}

export async function sweepSignIns({ db, now }: Services): Promise<number> {
  await db
    .deleteFrom('signIns')
    .where('createdAt', '<', now() - DAY_MS)
    .execute();
  await db.deleteFrom('sessions').where('expiresAt', '<', now()).execute();
  return now() + HOUR_MS;
}
