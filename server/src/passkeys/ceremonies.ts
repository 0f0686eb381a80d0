import { randomUUID } from 'node:crypto';

import type { Ceremony } from '@palace/domain';

import { MINUTE_MS } from '../infra/clock';
import { Refusal } from '../infra/refusal';
import type { Services } from '../services';
import type { RelyingParty } from './relying-party';

export const CEREMONY_MS = 10 * MINUTE_MS;

/** Most servers never see a passkey, so none pays for the library at its start. */
export const loadWebAuthn = (): Promise<typeof import('@simplewebauthn/server')> =>
  import('@simplewebauthn/server');

/** The library's own message would echo what was sent. */
export function refuseProof(): never {
  throw new Refusal('passkey_failed', 'The passkey could not be verified. Begin again.');
}

export async function openCeremony<Options extends { challenge: string }>(
  { db, now }: Services,
  userId: string | null,
  options: Options,
): Promise<Ceremony<Options>> {
  const id = randomUUID();
  await db.deleteFrom('passkeyChallenges').where('expiresAt', '<=', now()).execute();
  await db
    .insertInto('passkeyChallenges')
    .values({ id, userId, challenge: options.challenge, expiresAt: now() + CEREMONY_MS })
    .execute();
  return { ceremonyId: id, options };
}

interface Expectations {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
  requireUserVerification: true;
}

/** Uses up the challenge, whether or not its answer turns out right. */
export async function closeCeremony(
  { db, now }: Services,
  party: RelyingParty,
  { ceremonyId, userId }: { ceremonyId: string; userId: string | null },
): Promise<Expectations> {
  const row = await db
    .deleteFrom('passkeyChallenges')
    .where('id', '=', ceremonyId)
    .returningAll()
    .executeTakeFirst();
  if (!row || row.userId !== userId || row.expiresAt <= now()) refuseProof();
  return {
    expectedChallenge: row.challenge,
    expectedOrigin: party.origins,
    expectedRPID: party.id,
    requireUserVerification: true,
  };
}

/** Adds what the library asks of every credential, and phones may leave out. */
export const inFull = <Credential extends { id: string }>(
  credential: Credential,
): Credential & { rawId: string; type: 'public-key'; clientExtensionResults: {} } => ({
  ...credential,
  rawId: credential.id,
  type: 'public-key',
  clientExtensionResults: {},
});
