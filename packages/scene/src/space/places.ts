import { PAINTINGS_PER_CORRIDOR } from '@palace/domain';

import type { CorridorSpace, Door, HallSpace } from '../protocol';
import { MIN_BAYS } from './building';

const DOOR_EVERY = 3;

export type Occupant =
  | { kind: 'door'; door: Door }
  | { kind: 'painting'; slot: number }
  | { kind: 'ornament' };

/** What stands in each place of a gallery, from the entrance. The far end's place is not among them. */
export function assignPlaces(space: CorridorSpace | HallSpace, placesPerBay: number): Occupant[] {
  const doors =
    space.kind === 'hall' && space.addDoor ? [...space.doors, space.addDoor] : [...space.doors];
  const paintings = space.kind === 'corridor' ? PAINTINGS_PER_CORRIDOR : 0;
  const bays = Math.max(MIN_BAYS, Math.ceil((doors.length + paintings) / placesPerBay));
  const occupants: Occupant[] = [];
  let slot = 0;
  let nextDoor = 0;
  // Doors keep their places as rooms are added, and the first is far enough in to be seen from the entrance.
  for (let place = 0; place < bays * placesPerBay; place++) {
    const doorsTurn = slot === paintings || place % DOOR_EVERY === DOOR_EVERY - 1;
    if (doorsTurn && nextDoor < doors.length)
      occupants.push({ kind: 'door', door: doors[nextDoor++] });
    else if (slot < paintings) occupants.push({ kind: 'painting', slot: slot++ });
    else occupants.push({ kind: 'ornament' });
  }
  return occupants;
}
