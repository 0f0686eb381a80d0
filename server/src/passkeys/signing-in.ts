import type { Ceremony, PasskeyProofInput, Session } from '@palace/domain';

import { showUser } from '../account/users';
import { beginSession } from '../auth/sessions';
import { Refusal } from '../infra/refusal';
import { openRow } from '../infra/sealed-text';
import { type Services, transact } from '../services';
import {
  CEREMONY_MS,
  closeCeremony,
  loadWebAuthn,
  openCeremony,
  inFull,
  refuseProof,
} from './ceremonies';
import type { RelyingParty } from './relying-party';

const unknownPasskey = (): Refusal =>
  new Refusal('passkey_unknown', 'This passkey opens no account here.');

/** It takes no address, so nothing tells who has an account. */
export async function beginPasskeySignIn(
  services: Services,
  party: RelyingParty,
): Promise<Ceremony> {
  const { generateAuthenticationOptions } = await loadWebAuthn();
  const options = await generateAuthenticationOptions({
    rpID: party.id,
    timeout: CEREMONY_MS,
    userVerification: 'required',
  });
  return openCeremony(services, null, options);
}

export async function finishPasskeySignIn(
  services: Services,
  party: RelyingParty,
  { ceremonyId, credential }: PasskeyProofInput,
): Promise<Session> {
  const expected = await closeCeremony(services, party, { ceremonyId, userId: null });
  const passkey = await services.db
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', credential.id)
    .executeTakeFirstOrThrow(unknownPasskey);
  const { userId, publicKey } = openRow(services.keyring.serverKey, 'passkeys', passkey);
  const { verifyAuthenticationResponse } = await loadWebAuthn();
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expected,
    response: inFull(credential),
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(Buffer.from(publicKey, 'base64url')),
      counter: passkey.counter,
    },
  }).catch(refuseProof);
  if (!verified) refuseProof();

  return transact(services, async inside => {
    // It may have been removed while its signature was checked.
    await inside.db
      .updateTable('passkeys')
      .set({ counter: authenticationInfo.newCounter, lastUsedAt: inside.now() })
      .where('id', '=', passkey.id)
      .returning('id')
      .executeTakeFirstOrThrow(unknownPasskey);
    const user = await inside.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    return { token: await beginSession(inside, userId), user: showUser(inside, user) };
  });
}
