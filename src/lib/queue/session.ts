import { ApiProblem } from '../api/problem';
import { Journal } from './journal';
import { queueStore } from './store';
import { sweepLocker } from './sweeping';

let journal: Journal | undefined;
let unwatch: (() => void) | undefined;

/** Shows and sends what this user has waiting on the device. Nobody else's is touched. */
export function startQueue(userId: string): void {
  if (journal?.userId === userId) return;
  stopQueue();
  const opened = new Journal(userId);
  journal = opened;
  // Tidying is never a reason for the queue not to start.
  sweepLocker().catch(() => undefined);
  // The code that sends is fetched only once there is something to send.
  unwatch = queueStore.subscribe(({ jobs }) => {
    if (Object.keys(jobs).length === 0) return;
    unwatch?.();
    void import('./courier').then(({ courierOf }) => courierOf(opened));
  });
}

/** What waits stays on the device. */
export function stopQueue(): void {
  unwatch?.();
  journal?.close();
  journal = undefined;
  queueStore.setState({ ...queueStore.getInitialState(), jobs: {} }, true);
}

export function openJournal(): Journal {
  if (!journal) throw new ApiProblem('signed_out');
  return journal;
}
