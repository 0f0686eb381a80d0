import type { PasskeyTerms } from '@palace/domain';

import { phoneAppKind } from '@/platform/links';
import { keepAddress } from '@/platform/server';

import { passkeyOfferQuery } from './passkeys';
import type { Query } from './queries';
import { queryClient } from './query-client';
import { requestJson } from './request';

/** Whether a passkey is offered depends on the server. */
export async function changeServer(address: string): Promise<void> {
  await keepAddress(address);
  void queryClient.resetQueries(passkeyOfferQuery);
}

/** Whether this is a phone's browser, and its server vouches for an app for such a phone. */
export const phoneAppQuery: Query<boolean> = {
  queryKey: ['phone-app'],
  async queryFn() {
    const kind = phoneAppKind();
    return (
      !!kind && (await requestJson<PasskeyTerms>('GET', '/auth/passkey')).phones.includes(kind)
    );
  },
};
