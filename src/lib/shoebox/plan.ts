import { ALL_SLOTS, NAME_MAX_CHARS, SLOTS_PER_ROOM } from '@palace/domain';

import { nameOf, type Print, skip, type Skipped } from './types';

const NUMBER_DIGITS = 20;
const UNDATED_LAST = '9';

/** As people count: `scan 2` comes before `Scan 10`. */
const naturalName = ({ file }: Print): string =>
  nameOf(file)
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(NUMBER_DIGITS, '0'));

/** From old to new, and then those with no date. Names settle the rest. */
export function inDateOrder(prints: readonly Print[]): Print[] {
  const keyOf = (print: Print): string =>
    [print.dateValue ?? UNDATED_LAST, print.timeOfDay, naturalName(print)].join('\0');
  return prints
    .map(print => ({ print, key: keyOf(print) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ print }) => print);
}

export interface Capacity {
  bytesLeft: number;
  /** Of the chosen room, in the order in which they are walked past. */
  freeSlots: number[];
  mayAddRooms: boolean;
}

export interface Placing extends Print {
  /** 0 is the chosen room, 1 the first new one. */
  roomNumber: number;
  slotIndex: number;
}

export interface HangingPlan {
  placings: Placing[];
  newRooms: number;
  leftOver: Skipped[];
}

/** Gives each its place, in the order given. One that is too large for the storage lets smaller ones pass. */
export function planHanging(
  prints: readonly Print[],
  { bytesLeft, freeSlots, mayAddRooms }: Capacity,
): HangingPlan {
  const placings: Placing[] = [];
  const leftOver: Skipped[] = [];
  let bytes = 0;
  for (const print of prints) {
    const beyond = placings.length - freeSlots.length;
    if (beyond >= 0 && !mayAddRooms) leftOver.push(skip(print.file, 'no_place'));
    else if (bytes + print.file.bytes > bytesLeft) leftOver.push(skip(print.file, 'no_storage'));
    else {
      bytes += print.file.bytes;
      placings.push({
        ...print,
        roomNumber: Math.floor(beyond / SLOTS_PER_ROOM) + 1,
        slotIndex: beyond < 0 ? freeSlots[placings.length] : ALL_SLOTS[beyond % SLOTS_PER_ROOM],
      });
    }
  }
  return { placings, leftOver, newRooms: placings[placings.length - 1]?.roomNumber ?? 0 };
}

/** `Attic` goes on in `Attic 2`, and `Attic 2` in `Attic 3`. A number that is no such count, as in `Summer 62`, stays. */
export function namesAfter(title: string, taken: readonly string[], count: number): string[] {
  const unnumbered = title.replace(/ \d{1,3}$/, '');
  const stem = taken.includes(unnumbered) ? unnumbered : title;
  const names: string[] = [];
  for (let number = 2; names.length < count; number++) {
    const ending = ` ${number}`;
    // The cut may fall inside an emoji.
    const name =
      stem.slice(0, NAME_MAX_CHARS - ending.length).replace(/[\ud800-\udbff]$/, '') + ending;
    if (!taken.includes(name)) names.push(name);
  }
  return names;
}
