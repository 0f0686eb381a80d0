import { randomUUID } from 'node:crypto';

import type { Ceremony, NewPasskeyInput, Passkey } from '@palace/domain';
import { passkeyAddedMail } from '@palace/locales/mail';

import { knownAs, showUser } from '../account/users';
import { endOtherSessions } from '../auth/sessions';
import { isoTime, timeOrNull } from '../infra/clock';
import { Refusal } from '../infra/refusal';
import { sealRow } from '../infra/sealed-text';
import type { PasskeyRow } from '../infra/tables';
import { queueMail } from '../mail/outbox';
import { type Caller, transact } from '../services';
import {
  CEREMONY_MS,
  closeCeremony,
  loadWebAuthn,
  openCeremony,
  inFull,
  refuseProof,
} from './ceremonies';
import type { RelyingParty } from './relying-party';

const PASSKEYS_PER_USER = 20;

const showPasskey = ({ id, createdAt, lastUsedAt }: PasskeyRow): Passkey => ({
  id,
  createdAt: isoTime(createdAt),
  lastUsedAt: timeOrNull(lastUsedAt),
});

const passkeysOf = ({ db, user }: Caller): Promise<PasskeyRow[]> =>
  db
    .selectFrom('passkeys')
    .selectAll()
    .where('userId', '=', user.id)
    .orderBy('createdAt')
    .execute();

export const listPasskeys = async (caller: Caller): Promise<Passkey[]> =>
  (await passkeysOf(caller)).map(showPasskey);

function refuseIfFull(held: PasskeyRow[]): void {
  if (held.length >= PASSKEYS_PER_USER)
    throw new Refusal('too_many_passkeys', `An account can have ${PASSKEYS_PER_USER} passkeys.`);
}

export async function beginAdding(caller: Caller, party: RelyingParty): Promise<Ceremony> {
  const held = await passkeysOf(caller);
  refuseIfFull(held);
  const user = showUser(caller, caller.user);
  const { generateRegistrationOptions } = await loadWebAuthn();
  const options = await generateRegistrationOptions({
    rpName: 'Family Memory Palace',
    rpID: party.id,
    userID: new Uint8Array(Buffer.from(user.id)),
    userName: user.email,
    userDisplayName: knownAs(user),
    timeout: CEREMONY_MS,
    excludeCredentials: held.map(({ credentialId }) => ({ id: credentialId })),
    // The device must remember the account, since no address is typed to sign in.
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return openCeremony(caller, user.id, options);
}

export async function finishAdding(
  caller: Caller,
  party: RelyingParty,
  { ceremonyId, credential }: NewPasskeyInput,
): Promise<Passkey> {
  const { user, keyring, addresses, now } = caller;
  const expected = await closeCeremony(caller, party, { ceremonyId, userId: user.id });
  const { verifyRegistrationResponse } = await loadWebAuthn();
  const { registrationInfo } = await verifyRegistrationResponse({
    ...expected,
    response: inFull(credential),
  }).catch(refuseProof);
  const made = registrationInfo?.credential ?? refuseProof();

  const id = randomUUID();
  const publicKey = Buffer.from(made.publicKey).toString('base64url');
  return transact(caller, async inside => {
    refuseIfFull(await passkeysOf(inside));
    const row = await inside.db
      .insertInto('passkeys')
      .values({
        id,
        userId: user.id,
        credentialId: made.id,
        sealed: sealRow(keyring.serverKey, 'passkeys', id, { userId: user.id, publicKey }),
        counter: made.counter,
        createdAt: now(),
      })
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!row) throw new Refusal('passkey_exists', 'This passkey has been added already.');
    await queueMail(inside, {
      to: showUser(inside, user).email,
      from: user,
      write: locale => passkeyAddedMail(locale, `${addresses.outermost}/app/passkeys`),
    });
    return showPasskey(row);
  });
}

/** Whoever had the passkey, or added it, may be signed in, so only this session stays. */
export function removePasskey(caller: Caller, id: string, sessionToken: string): Promise<void> {
  return transact(caller, async inside => {
    const { numDeletedRows } = await inside.db
      .deleteFrom('passkeys')
      .where('id', '=', id)
      .where('userId', '=', caller.user.id)
      .executeTakeFirstOrThrow();
    if (numDeletedRows) await endOtherSessions(inside, sessionToken);
  });
}
