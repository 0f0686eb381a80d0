// The rules by which a job changes. They are pure, and each runs inside `Journal.update`.
import type { Memory } from '@palace/domain';

import { filesOf } from './store';
import type { Details, HeldFile, Job, Wish } from './types';

const WRITTEN = ['title', 'story', 'dateValue', 'displayForm', 'inCorridor', 'personIds'] as const;
/** These only make sense together. */
const TAGS = ['personIds', 'newPeople'];
/** The recorder's clock and the server's measurement differ a little. */
const SAME_TAKE_SECONDS = 1.5;

const textOf = (value: unknown): string | undefined =>
  JSON.stringify(Array.isArray(value) ? [...new Set(value)].sort() : value);
const isSame = (a: unknown, b: unknown): boolean => textOf(a) === textOf(b);

const wishOf = ({ details, file, voice, degrees }: Wish): Wish => ({
  details,
  file,
  voice,
  degrees,
});

/** The fields that these details set and that the memory has otherwise. */
function differences({ newPeople = [], ...details }: Details, memory: Memory): (keyof Memory)[] {
  const personIds = details.personIds?.concat(newPeople.map(({ id }) => id));
  const wanted = { ...details, personIds };
  return WRITTEN.filter(
    field => wanted[field] !== undefined && !isSame(wanted[field], memory[field]),
  );
}

/** Uploads that `next` no longer names are given back. */
function spending(job: Job, next: Job): Job {
  const kept = filesOf(next).map(file => file.key);
  const loose = filesOf(job).filter(file => file.isAnnounced && !kept.includes(file.key));
  return { ...next, spent: [...job.spent, ...loose] };
}

export const isEmptyWish = ({ details, file, voice, degrees }: Wish<unknown>): boolean =>
  Object.keys(details).length === 0 && !file && voice === undefined && !degrees;

export const released = (job: Job): Job => ({ ...job, problem: undefined, theirs: undefined });

export function merged(job: Job, edit: Wish): Job {
  return spending(job, {
    ...released(job),
    details: { ...job.details, ...edit.details },
    file: edit.file ?? job.file,
    voice: edit.voice === undefined ? job.voice : edit.voice,
    degrees: ((edit.file ? 0 : job.degrees ?? 0) + (edit.degrees ?? 0)) % 360,
  });
}

export function emptied(job: Job, kind: Job['kind']): Job {
  return spending(job, { ...released(job), ...wishOf({ details: {} }), kind, asked: undefined });
}

/** A memory that was asked for may exist, and is then deleted like any other. */
export const discarded = (job: Job): Job =>
  emptied(job, job.kind === 'hang' && job.asked ? 'delete' : 'release');

export function announced(job: Job, { key }: HeldFile): Job {
  const mark = <File extends HeldFile | null | undefined>(file: File): File =>
    file?.key === key ? { ...file, isAnnounced: true } : file;
  return { ...job, file: mark(job.file), voice: mark(job.voice) };
}

/** A new memory can't be turned in the request that makes it. */
export const askedOf = (job: Job): Wish =>
  wishOf({ ...job, degrees: job.kind === 'hang' ? 0 : job.degrees });

/** What is left of a job once the server has done `sent`: whatever was edited meanwhile. */
export function remainder(job: Job, sent: Wish, memory: Memory): Job | undefined {
  if (job.kind === 'delete' || job.kind === 'release') return { ...job, base: memory };
  const isEdited = (field: string): boolean =>
    !isSame(job.details[field as keyof Details], sent.details[field as keyof Details]);
  const details = Object.fromEntries(
    Object.entries(job.details).filter(([field]) =>
      TAGS.includes(field) ? TAGS.some(isEdited) : isEdited(field),
    ),
  );
  const file = job.file?.key === sent.file?.key ? undefined : job.file;
  const isVoiceSent = job.voice ? job.voice.key === sent.voice?.key : job.voice === sent.voice;
  const voice = isVoiceSent ? undefined : job.voice;
  const degrees = ((job.degrees ?? 0) - (file ? 0 : sent.degrees ?? 0) + 360) % 360;
  const left: Job = {
    ...job,
    ...{ details, file, voice, degrees },
    kind: 'change',
    base: memory,
    asked: undefined,
  };
  if (!isEmptyWish(left)) return left;
  return job.spent.length > 0 ? { ...left, kind: 'release' } : undefined;
}

/** Whether a change whose reply was lost is in the memory as the server now has it. */
export function hasLanded(
  { details, file, voice, degrees }: Wish,
  base: Memory,
  now: Memory,
): boolean {
  const isRedrawn = now.pictureVersion !== base.pictureVersion;
  return (
    now.version > base.version &&
    differences(details, now).length === 0 &&
    (isRedrawn || !(file || degrees)) &&
    (!file || file.bytes === now.mediaBytes) &&
    (voice
      ? now.voiceSeconds !== base.voiceSeconds && isTake(voice, now)
      : voice === undefined || !now.voiceStatus)
  );
}

const isTake = ({ seconds = 0 }: HeldFile, { voiceSeconds }: Memory): boolean =>
  voiceSeconds !== null && Math.abs(seconds - voiceSeconds) < SAME_TAKE_SECONDS;

/** Whether saving would undo something that another writer has saved since `base`. */
export function clashes({ base, details, file, voice }: Job, theirs: Memory): boolean {
  const isNews = (field: keyof Memory): boolean => !isSame(theirs[field], base[field]);
  // What the server has read from the files of a new memory is nobody's writing.
  if (theirs.version === 1) return false;
  return (
    differences(details, theirs).some(isNews) ||
    (!!file && isNews('mediaBytes') && theirs.mediaBytes !== file.bytes) ||
    (voice !== undefined && !!theirs.voiceStatus && isNews('voiceSeconds'))
  );
}

/** A turn was meant for the picture that was seen, not for one turned or replaced meanwhile. */
export function rebased(job: Job, theirs: Memory): Job {
  const { pictureVersion } = job.base;
  const isOtherPicture = pictureVersion > 0 && pictureVersion !== theirs.pictureVersion;
  const degrees = isOtherPicture && !job.file ? 0 : job.degrees;
  return { ...released(job), base: theirs, degrees, asked: undefined };
}
