// The only way in which the app hangs, edits or deletes a memory. Each call resolves once the device
// holds it, and rejects with `device_full` if it can't.
import { type Memory, nearestFreeSlot, type Room, type User } from '@palace/domain';
import uuid from 'react-native-uuid';

import type { PickedFile } from '@/platform/files';
import { measure } from '@/platform/local-picture';
import { askToKeep, openFile, saveToDevice } from '@/platform/locker';

import { ApiProblem, type ProblemCode } from '../api/problem';
import { roomMemoriesQuery } from '../api/queries';
import { ME_KEY, queryClient } from '../api/query-client';
import { courierOf } from './courier';
import { lockAway } from './holding';
import { openJournal } from './session';
import { filesOf, openJobs, queueStore } from './store';
import { FORMAT, type HeldFile, type Job, type NewMemory, type Wish } from './types';
import { discarded, emptied, merged, rebased, released } from './wishes';

let lastMoment = 0;

/** The time, but never the same twice. */
function nextMoment(): number {
  lastMoment = Math.max(lastMoment + 1, Date.now());
  return lastMoment;
}

function jobFor(kind: Job['kind'], base: Memory, spent: HeldFile[] = []): Job {
  return { format: FORMAT, id: base.id, kind, order: nextMoment(), base, details: {}, spent };
}

async function revise(id: string, change: (job: Job) => Job): Promise<void> {
  await openJournal().update(id, job => job && change(job));
  sendNow();
}

async function hold(
  id: string,
  wish: Wish<PickedFile>,
  into: (job: Job | undefined) => Job,
): Promise<void> {
  const journal = openJournal();
  const shape = wish.file && (await measure(wish.file).catch(() => undefined));
  // Left out, a detail stays as it is. So it must not be there as undefined.
  const details = JSON.parse(JSON.stringify(wish.details));
  await lockAway(filesOf(wish), locked => {
    const held = (picked: PickedFile): HeldFile =>
      ({ ...locked.get(picked), requestId: uuid.v4(), heldAt: nextMoment() } as HeldFile);
    const file = wish.file && { ...held(wish.file), ...shape };
    const voice = wish.voice && held(wish.voice);
    return journal.update(id, job => merged(into(job), { ...wish, details, file, voice }));
  });
  courierOf(journal);
}

/** As far as this device knows. The server has the last word, and keeps as near to it as it can. */
function slotIn(roomId: string, wish?: number): number {
  const hung = queryClient.getQueryData<Memory[]>(roomMemoriesQuery(roomId).queryKey) ?? [];
  const waiting = Object.values(queueStore.getState().jobs)
    .filter(job => job.kind === 'hang' && job.base.roomId === roomId)
    .map(job => job.base);
  const taken = [...hung, ...waiting].map(memory => memory.slotIndex);
  return nearestFreeSlot(taken, wish) ?? 0;
}

function memoryToBe({ palaceId, roomId, file, details }: NewMemory): Memory {
  const author = queryClient.getQueryData<User>(ME_KEY);
  return {
    id: uuid.v4(),
    palaceId,
    roomId,
    authorId: openJournal().userId,
    authorName: author?.displayName ?? '',
    title: '',
    story: '',
    dateValue: null,
    datePrecision: null,
    personIds: [],
    people: [],
    mediaType: 'photo',
    mediaBytes: 0,
    mediaStatus: 'ready',
    mediaSeconds: null,
    voiceStatus: null,
    voiceSeconds: null,
    pictureVersion: 0,
    width: 0,
    height: 0,
    displayForm: file.kind === 'video' ? 'screen' : 'frame',
    inCorridor: false,
    slotIndex: slotIn(roomId, details.slotIndex),
    version: 0,
    createdAt: new Date().toISOString(),
  };
}

/** They hang in the order given. If the device fills up, those that `onHeld` has counted are safe. */
export async function queueMemories(
  memories: NewMemory[],
  onHeld?: (count: number) => void,
): Promise<string[]> {
  await openJournal().loaded;
  askToKeep();
  const ids: string[] = [];
  for (const memory of memories) {
    const { file, voice, batchId } = memory;
    const base = memoryToBe(memory);
    const details = { ...memory.details, slotIndex: undefined };
    await hold(base.id, { details, file, voice }, () => ({ ...jobFor('hang', base), batchId }));
    ids.push(base.id);
    onHeld?.(ids.length);
  }
  return ids;
}

/** `start` is the memory as the writer saw it, by which a clash is told. */
export function queueChange(start: Memory, change: Wish<PickedFile>): Promise<void> {
  askToKeep();
  return hold(start.id, change, job =>
    job?.kind === 'hang' || job?.kind === 'change' ? job : jobFor('change', start, job?.spent),
  );
}

/** `drop` is how many memories the user has agreed to lose from a full bin. */
export async function queueDeletion(memory: Memory, drop = 0): Promise<void> {
  await lockAway([], () =>
    openJournal().update(memory.id, job =>
      job?.kind === 'hang'
        ? discarded(job)
        : { ...emptied(job ?? jobFor('delete', memory), 'delete'), drop },
    ),
  );
  sendNow();
}

/** Whatever waits after a failure is tried at once. What is held stays held. */
export function sendNow(): void {
  courierOf(openJournal()).wake();
}

/** After a clash, this saves the user's text over the other's. */
export const retryJob = (id: string): Promise<void> =>
  revise(id, job => (job.theirs ? rebased(job, job.theirs) : released(job)));

/** All that is held, or all that is held for one reason. A clash needs a choice of its own. */
export async function retryHeld(reason?: ProblemCode): Promise<void> {
  for (const { id, problem, theirs } of openJobs(queueStore.getState().jobs))
    if (problem && !theirs && problem === (reason ?? problem)) await retryJob(id);
}

/** For a file or a recording of which there may be no other copy. */
export async function saveCopy(held: HeldFile): Promise<void> {
  const file = await openFile(held);
  if (!file) throw new ApiProblem('file_lost');
  await saveToDevice(file).catch(() => Promise.reject(new ApiProblem('device_full')));
}

export const moveJob = (id: string, { id: roomId, palaceId }: Room): Promise<void> =>
  revise(id, job => {
    if (job.kind !== 'hang') return job;
    const base = { ...job.base, palaceId, roomId, slotIndex: slotIn(roomId) };
    if (palaceId === job.base.palaceId) return { ...released(job), base };
    // People belong to one palace.
    const details = { ...job.details, personIds: [] };
    return { ...released(job), base, details };
  });

/** Erases its files from the device, and gives its reserved bytes back when the server can be reached. */
export const discardJob = (id: string): Promise<void> => revise(id, discarded);

/** All that still waits, or all of one batch. The last go first, so that none starts meanwhile. */
export async function discardAll(batchId?: string): Promise<void> {
  for (const job of [...openJobs(queueStore.getState().jobs)].reverse())
    if (!batchId || (job.batchId === batchId && job.kind === 'hang')) await discardJob(job.id);
}

/** For when the user has seen how a batch ended. */
export async function forgetBatch(batchId: string): Promise<void> {
  for (const receipt of Object.values(queueStore.getState().receipts))
    if (receipt.batchId === batchId) await openJournal().dropReceipt(receipt.id);
}
