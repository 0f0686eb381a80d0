import { SLOTS_PER_ROOM } from './limits';

export const ALL_SLOTS = Array.from({ length: SLOTS_PER_ROOM }, (_, slot) => slot);

const freeSlots = (taken: readonly number[]): number[] =>
  ALL_SLOTS.filter(slot => !taken.includes(slot));

/** The wished slot or the nearest free one; slots fill from the entrance. Null in a full room. */
export function nearestFreeSlot(taken: readonly number[], wish = 0): number | null {
  return (
    freeSlots(taken).sort((a, b) => Math.abs(a - wish) - Math.abs(b - wish) || b - a)[0] ?? null
  );
}

/** Free slots in walking order from the wish on, starting earlier if the room ends too soon. */
export function runOfFreeSlots(taken: readonly number[], count: number, wish = 0): number[] | null {
  const free = freeSlots(taken);
  const nearest = nearestFreeSlot(taken, wish);
  if (nearest === null || free.length < count) return null;
  const start = Math.min(free.indexOf(nearest), free.length - count);
  return free.slice(start, start + count);
}
