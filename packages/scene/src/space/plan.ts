import type { FormStyle, GalleryDesign, WingDesign } from '../kit/design';
import type { Kit } from '../kit/kit';
import type { Space } from '../protocol';
import { buildGallery, buildRoom, placesPerBay, type Building } from './building';
import { loadHall, loadWing } from './designs';
import { assignPlaces, type Occupant } from './places';

/** A longer gallery is shown this many bays at a time, and fades into mist. */
export const MAX_BUILT_BAYS = 13;

export interface GalleryPlan {
  design: GalleryDesign;
  /** One for each place in the bays, then one for each at the far end. */
  occupants: Occupant[];
  placesPerBay: number;
  bays: number;
  buildDoor(kit: Kit, theme: string | undefined, atSide: boolean): void;
}

/** How to put up a space, once its designs have been fetched. */
export interface Plan {
  space: Space;
  /** Names the files of its baked light. */
  bake: string;
  /** Spaces with the same key have the same building. */
  buildingKey: string;
  build(): Building;
  forms: FormStyle | null;
  gallery: GalleryPlan | null;
}

export const bakeName = (kind: Space['kind'], theme?: string): string =>
  kind === 'hall' ? 'hall/baked/hall' : `wings/${theme}/baked/${kind}`;

export async function planSpace(space: Space): Promise<Plan> {
  if (space.kind === 'hall') {
    const themes = [...new Set(space.doors.flatMap(door => door.theme ?? []))];
    const [hall, ...wings] = await Promise.all([loadHall(), ...themes.map(loadWing)]);
    return planGallery(space, hall, null, (kit, theme) =>
      (theme ? wings[themes.indexOf(theme)].door : hall.newDoor)(kit),
    );
  }
  const wing: WingDesign = await loadWing(space.theme);
  if (space.kind === 'corridor')
    return planGallery(space, wing.corridor, wing.forms, (kit, _, atSide) => {
      wing.door(kit);
      if (atSide) wing.sideSign?.(kit);
    });
  const bake = bakeName('room', space.theme);
  return {
    space,
    bake,
    buildingKey: `${bake} ${space.dressing % wing.room.dressings}`,
    build: () => buildRoom(wing.room, space.dressing),
    forms: wing.forms,
    gallery: null,
  };
}

function planGallery(
  space: Exclude<Space, { kind: 'room' }>,
  design: GalleryDesign,
  forms: FormStyle | null,
  buildDoor: GalleryPlan['buildDoor'],
): Plan {
  const perBay = placesPerBay(design);
  const occupants = assignPlaces(space, perBay);
  const bays = occupants.length / perBay;
  if (space.kind === 'corridor')
    occupants.push(space.addDoor ? { kind: 'door', door: space.addDoor } : { kind: 'ornament' });
  const built = Math.min(bays, MAX_BUILT_BAYS);
  const bake = bakeName(space.kind, space.kind === 'corridor' ? space.theme : undefined);
  return {
    space,
    bake,
    buildingKey: `${bake} ${built}`,
    build: () => buildGallery(design, built),
    forms,
    gallery: { design, occupants, placesPerBay: perBay, bays, buildDoor },
  };
}
