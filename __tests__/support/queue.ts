import NetInfo from '@react-native-community/netinfo';
import { waitFor } from '@testing-library/react-native';

import { queueStore } from '@/lib/queue/store';

export const jobs = () => Object.values(queueStore.getState().jobs);

export const allSent = () => waitFor(() => expect(jobs()).toEqual([]));

/** What hangs in the owner's first room once nothing waits any more. */
export async function hungIn({ api, room }) {
  await allSent();
  return api('GET', `/rooms/${room.id}/memories`);
}

export function goOffline() {
  const network = jest.spyOn(global, 'fetch').mockRejectedValue(new TypeError('No network'));
  const tell = isConnected =>
    NetInfo.addEventListener.mock.calls.forEach(([hear]) => hear({ isConnected }));
  tell(false);
  return function reconnect() {
    network.mockRestore();
    tell(false);
    tell(true);
  };
}
