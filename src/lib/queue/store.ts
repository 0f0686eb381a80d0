import { createStore } from 'zustand/vanilla';

import type { HeldFile, Job, QueueState, Wish } from './types';

/** A mirror of the locker, for the signed-in user. Components read it with `useQueue`. */
export const queueStore = createStore<QueueState>(() => ({
  jobs: {},
  receipts: {},
  sentBytes: {},
  isStalled: false,
  isLoaded: false,
}));

/** The voice comes first: it is small, so a refusal of either comes before the long wait. */
export const filesOf = <File = HeldFile>({ file, voice }: Partial<Wish<File>>): File[] =>
  [voice, file].filter((each): each is File => !!each);

export const bytesOf = (wish: Partial<Wish<{ bytes: number }>>): number =>
  filesOf(wish).reduce((bytes, file) => bytes + file.bytes, 0);

let lastSorted: { of?: QueueState['jobs']; jobs: Job[] } = { jobs: [] };

/** What the user still waits for, in the order in which it goes. Many ask, so it is sorted once. */
export function openJobs(jobs: QueueState['jobs']): readonly Job[] {
  if (lastSorted.of !== jobs) {
    const open = Object.values(jobs).filter(job => job.kind !== 'release');
    lastSorted = { of: jobs, jobs: open.sort((a, b) => a.order - b.order) };
  }
  return lastSorted.jobs;
}

export interface Batch {
  /** Of all that was not discarded. */
  count: number;
  bytes: number;
  sentBytes: number;
  /** In the order in which they were given. */
  hung: { id: string; roomId: string }[];
  waiting: Job[];
  held: Job[];
}

export function batchOf({ jobs, receipts, sentBytes }: QueueState, batchId: string): Batch {
  const hung = Object.values(receipts)
    .filter(receipt => receipt.batchId === batchId)
    .sort((a, b) => a.order - b.order);
  const open = openJobs(jobs).filter(
    job => job.kind === 'hang' && job.batchId === batchId && !receipts[job.id],
  );
  const hungBytes = hung.reduce((bytes, receipt) => bytes + receipt.bytes, 0);
  return {
    count: hung.length + open.length,
    bytes: open.reduce((bytes, job) => bytes + bytesOf(job), hungBytes),
    sentBytes: open.reduce((bytes, job) => bytes + (sentBytes[job.id] ?? 0), hungBytes),
    hung,
    waiting: open.filter(job => !job.problem),
    held: open.filter(job => job.problem),
  };
}
