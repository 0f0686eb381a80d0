import type { Ceremony, Passkey, PasskeyProofInput, PasskeyTerms } from '@palace/domain';

import type { NoPasskey } from '@/platform/passkey-types';
import { authenticator } from '@/platform/passkeys';
import { ASKS_FOR_ADDRESS, connection } from '@/platform/server';

import { ApiProblem } from './problem';
import type { Query } from './queries';
import { queryClient } from './query-client';
import { request, requestJson, route } from './request';

/** Whether passkeys work between this device and its server. */
export const passkeyOfferQuery: Query<boolean> = {
  queryKey: ['passkey-offer'],
  async queryFn() {
    if (ASKS_FOR_ADDRESS && !(await connection()).address) return false;
    return authenticator.worksWith(await requestJson<PasskeyTerms>('GET', '/auth/passkey'));
  },
};

export const passkeysQuery: Query<Passkey[]> = {
  queryKey: ['passkeys'],
  queryFn: () => requestJson('GET', '/passkeys'),
};

function credentialFrom<Credential extends object>(
  answer: Credential | NoPasskey,
): Credential | null {
  if (answer === 'cancelled') return null;
  if (typeof answer === 'string') throw new ApiProblem(answer);
  return answer;
}

/** False if the user cancelled. */
export async function addPasskey(): Promise<boolean> {
  const { ceremonyId, options } = await requestJson<Ceremony>('POST', '/passkeys/begin');
  const credential = credentialFrom(await authenticator.make(options));
  if (!credential) return false;
  await request('POST', '/passkeys/finish', { ceremonyId, credential });
  await queryClient.invalidateQueries(passkeysQuery);
  return true;
}

export async function removePasskey(id: string): Promise<void> {
  await request('DELETE', route`/passkeys/${id}`);
  await queryClient.invalidateQueries(passkeysQuery);
}

/** What signs in, or null if the user cancelled. */
export async function askForPasskey(): Promise<PasskeyProofInput | null> {
  const { ceremonyId, options } = await requestJson<Ceremony>('POST', '/auth/passkey/begin');
  const credential = credentialFrom(await authenticator.prove(options));
  return credential && { ceremonyId, credential };
}
