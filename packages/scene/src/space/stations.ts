import { Box3, Ray, Vector3 } from 'three';

import type { Spot } from '../kit/kit';
import { add, toLocal, type Frame, type Vec3 } from '../kit/maths';
import { LEDGE, PLACE, SLOT } from '../kit/measures';
import type { RoomSpace, Stop } from '../protocol';
import type { Building } from './building';
import type { GalleryPlan, Plan } from './plan';

/** A stop, with the piece of wall that it takes up and how far off one best stands. */
export interface Station {
  stop: Stop;
  frame: Frame;
  halfWidth: number;
  bottom: number;
  top: number;
  standOff: number;
}

export function isSameStop(a: Stop | null, b: Stop | null): boolean {
  if (!a || !b || a.kind !== b.kind) return a === b;
  const name = (stop: Stop) => (stop.kind === 'vacancy' ? stop.slot : stop.id);
  return name(a) === name(b);
}

const DEPTH = 0.3;
/** Over a door, where its side sign may hang. */
const SIGN = { bottom: 2.3, reach: 1.4 };

/** How far a ray from the eye goes before it meets a station. Infinity if it misses. */
export function distanceAlong(
  eye: Vec3,
  direction: Vec3,
  { stop, frame, halfWidth, bottom, top }: Station,
): number {
  const [from, through] = [eye, add(eye, direction)].map(
    point => new Vector3(...toLocal(frame, point)),
  );
  const ray = new Ray(from, through.sub(from).normalize());
  const toBox = (low: number, depth: number) =>
    ray
      .intersectBox(
        new Box3(new Vector3(-halfWidth, low, 0), new Vector3(halfWidth, top, depth)),
        new Vector3(),
      )
      ?.distanceTo(from) ?? Infinity;
  return from.z <= 0
    ? Infinity
    : Math.min(
        toBox(bottom, DEPTH),
        stop.kind === 'door' ? toBox(SIGN.bottom, SIGN.reach) : Infinity,
      );
}

/** What each slot of a room holds. The prompts go to the first empty ones. */
export function slotStops(space: RoomSpace, slots: number): (Stop | null)[] {
  let prompted = 0;
  return Array.from({ length: slots }, (_, slot): Stop | null => {
    const exhibit = space.exhibits.find(candidate => candidate.slot === slot);
    if (exhibit) return { kind: 'exhibit', id: exhibit.id };
    return space.canHang ? { kind: 'vacancy', slot, prompt: space.prompts[prompted++] } : null;
  });
}

const inSlot = (stop: Stop, { frame, width }: Spot): Station => ({
  stop,
  frame,
  halfWidth: width / 2 + 0.04,
  bottom: LEDGE.height - 0.1,
  top: SLOT.top,
  standOff: 2.2,
});
const inPlace = (stop: Stop, frame: Frame): Station => ({
  stop,
  frame,
  halfWidth: PLACE.width / 2,
  bottom: stop.kind === 'door' ? 0 : 0.7,
  top: PLACE.height,
  standOff: 3.5,
});

/** Where a place is in the whole gallery, of which only some bays may be built. */
function placeFrame(
  place: number,
  { bays, placesPerBay, design }: GalleryPlan,
  building: Building,
): Frame {
  const builtBays = building.bays?.count ?? bays;
  const inBays = place < bays * placesPerBay;
  const baysOn = inBays ? Math.floor(place / placesPerBay) : bays - builtBays;
  const { frame } = building.kit.places[place - baysOn * placesPerBay];
  return { ...frame, origin: add(frame.origin, [0, 0, -design.bayLength], baysOn) };
}

/** Every stop of a space in the order of walking, with the way out last. */
export function listStations({ space, gallery }: Plan, building: Building): Station[] {
  const { slots, exit } = building.kit;
  const stations: Station[] = [];
  if (space.kind === 'room')
    slotStops(space, slots.length).forEach(
      (stop, slot) => stop && stations.push(inSlot(stop, slots[slot])),
    );
  gallery?.occupants.forEach((occupant, place) => {
    const painting =
      occupant.kind === 'painting' &&
      space.kind === 'corridor' &&
      space.exhibits.find(({ slot }) => slot === occupant.slot);
    const stop: Stop | null = painting
      ? { kind: 'exhibit', id: painting.id }
      : occupant.kind === 'door'
      ? { kind: 'door', id: occupant.door.id }
      : null;
    if (stop) stations.push(inPlace(stop, placeFrame(place, gallery, building)));
  });
  if (space.kind !== 'hall' && exit)
    stations.push(inPlace({ kind: 'door', id: space.exit.id }, exit));
  return stations;
}
