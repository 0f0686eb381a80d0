import { waitFor } from '@testing-library/react-native';

import { queueStore } from '@/lib/queue/store';

export const jobs = () => Object.values(queueStore.getState().jobs);

export const allSent = () => waitFor(() => expect(jobs()).toEqual([]));

/** What hangs in the owner's first room once nothing waits any more. */
export async function hungIn({ api, room }) {
  await allSent();
  return api('GET', `/rooms/${room.id}/memories`);
}
