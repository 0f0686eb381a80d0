import { cleanupAsync } from '@testing-library/react-native';

import { queryClient } from '@/lib/api/query-client';
import { stopQueue } from '@/lib/queue/session';

import { launch } from './phone';

/** Only what the phone has stored is left. */
export async function restart(owner, path) {
  await cleanupAsync();
  stopQueue();
  queryClient.clear();
  await launch(owner, path);
}
