// What waits is laid over what the server said, and never written into it.
import {
  type Memory,
  nearestFreeSlot,
  PAINTINGS_PER_CORRIDOR,
  type Palace,
  type Room,
} from '@palace/domain';

import type { RoomSite } from '../palace/sites';
import { peopleIn } from '../people/tags';
import type { Outcome } from './outcome';
import type { Hung, Job } from './types';

/** For a file that this device can't read. */
const USUAL_SHAPE = { width: 1200, height: 900 };

/** The server's picture versions count up from 1. */
export const isLocalVersion = (pictureVersion: number): boolean => pictureVersion < 0;

export function shownAs({ base, details, file, voice, problem }: Job, known = base): Hung {
  const { newPeople, personIds = known.personIds, ...written } = details;
  const people = peopleIn({ personIds, newPeople }, known.people);
  return {
    ...known,
    ...written,
    people,
    personIds: people.map(({ id }) => id),
    ...(file && {
      mediaType: file.kind === 'video' ? 'video' : 'photo',
      mediaBytes: file.bytes,
      width: file.width ?? USUAL_SHAPE.width,
      height: file.height ?? USUAL_SHAPE.height,
      pictureVersion: -file.heldAt,
    }),
    ...(voice !== undefined && {
      voiceStatus: voice && 'ready',
      voiceSeconds: voice?.seconds ?? null,
    }),
    waiting: problem ? 'held' : 'waiting',
  };
}

const isDeleting = (job?: Job): boolean => job?.kind === 'delete' && !job.problem;

/** A painting keeps its place when it is edited, and a new one comes first. */
export function corridorWith(paintings: Hung[], memory: Hung): Hung[] {
  if (!memory.inCorridor) return paintings.filter(({ id }) => id !== memory.id);
  return paintings.some(({ id }) => id === memory.id)
    ? paintings.map(each => (each.id === memory.id ? memory : each))
    : [memory, ...paintings].slice(0, PAINTINGS_PER_CORRIDOR);
}

/** The jobs that can show in a room or a corridor. */
export function jobsIn({ wing, room }: RoomSite, jobs: readonly Job[]): Job[] {
  const roomIds = (room.isCorridor ? wing.rooms : [room]).map(({ id }) => id);
  return jobs.filter(job => roomIds.includes(job.base.roomId));
}

export function withWaiting(room: Room, memories: Memory[], jobs: readonly Job[]): Hung[] {
  return jobs.reduce<Hung[]>((shown, job) => {
    if (isDeleting(job)) return shown.filter(({ id }) => id !== job.id);
    const known = shown.find(({ id }) => id === job.id);
    const memory = shownAs(job, known);
    // A file that this device can't show hangs as a card, which needs a word on it.
    if (job.file && !job.file.width) memory.title ||= job.file.name;
    if (room.isCorridor)
      return known || job.details.inCorridor ? corridorWith(shown, memory) : shown;
    if (known) return shown.map(each => (each === known ? memory : each));
    const taken = shown.map(each => each.slotIndex);
    const slotIndex = nearestFreeSlot(taken, memory.slotIndex);
    return job.kind !== 'hang' || slotIndex === null
      ? shown
      : [...shown, { ...memory, slotIndex }].sort((a, b) => a.slotIndex - b.slotIndex);
  }, memories);
}

function roomAfter(room: Room, { kind, memory }: Outcome): Room {
  if (kind === 'hang') {
    const cover = { coverMemoryId: memory.id, coverPictureVersion: memory.pictureVersion };
    return { ...room, ...cover, memoryCount: room.memoryCount + 1 };
  }
  const isCover = room.coverMemoryId === memory.id;
  return {
    ...room,
    ...(isCover && { coverMemoryId: null, coverPictureVersion: null }),
    memoryCount: Math.max(0, room.memoryCount - 1),
  };
}

/** The palace once these have been hung or deleted. */
export function withCounts(palace: Palace, outcomes: Outcome[]): Palace {
  const byRoom = new Map<string, Outcome[]>();
  for (const outcome of outcomes.filter(({ memory }) => memory.palaceId === palace.id)) {
    const { roomId } = outcome.memory;
    if (!byRoom.get(roomId)?.push(outcome)) byRoom.set(roomId, [outcome]);
  }
  if (byRoom.size === 0) return palace;
  return {
    ...palace,
    wings: palace.wings.map(wing => ({
      ...wing,
      rooms: wing.rooms.map(room => byRoom.get(room.id)?.reduce(roomAfter, room) ?? room),
    })),
  };
}

export function withWaitingCounts(palace: Palace, jobs: readonly Job[]): Palace {
  const outcomes = jobs.flatMap((job): Outcome[] => {
    if (job.kind === 'hang')
      return [{ kind: 'hang', memory: { ...job.base, pictureVersion: -(job.file?.heldAt ?? 0) } }];
    return isDeleting(job) && job.base.version > 0 ? [{ kind: 'delete', memory: job.base }] : [];
  });
  return withCounts(palace, outcomes);
}
