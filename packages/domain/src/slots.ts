import { SLOTS_PER_ROOM } from './limits';

/** The wished slot or the nearest free one; slots fill from the entrance. Null in a full room. */
export function nearestFreeSlot(taken: readonly number[], wish = 0): number | null {
  const free = Array.from({ length: SLOTS_PER_ROOM }, (_, slot) => slot).filter(
    slot => !taken.includes(slot),
  );
  return free.sort((a, b) => Math.abs(a - wish) - Math.abs(b - wish) || b - a)[0] ?? null;
}
