import type { FormStyle, Opening } from '../kit/design';
import type { Sign, Spot } from '../kit/kit';
import { scaled } from '../kit/maths';
import { LEDGE, PLACE, SLOT } from '../kit/measures';
import type { Exhibit, ExhibitForm, RoomSpace, Space } from '../protocol';
import type { Building } from '../space/building';
import type { GalleryPlan, Plan } from '../space/plan';
import { slotStops } from '../space/stations';
import { Furnishing, type Wash } from './furnishing';
import { frame, painting, screen, type FormBuilder } from './hung';
import { album, orb } from './standing';

const FORMS: Record<ExhibitForm, [FormBuilder, Wash['mark']]> = {
  frame: [frame, 'shadow'],
  album: [album, 'shadow'],
  screen: [screen, 'spill'],
  orb: [orb, 'glow'],
};
const EMPTY_POOL = 0.35;

function wash(
  into: Furnishing,
  mark: Wash['mark'],
  opening: Opening,
  pool: number,
  reach: number,
  bottom: number,
  top: number,
): void {
  const corners = into.kit.corners(
    [0, (bottom + top) / 2, SLOT.wallDepth + 0.006],
    reach * 2,
    top - bottom,
  );
  into.washes.push({ ...opening, mark, corners, reach, bottom, top, pool });
}

function letter(into: Furnishing, signs: Sign[], space: Space, door: string): void {
  for (const { says, corners, ink } of signs)
    into.labels.push({ text: says === 'title' ? space.title : door, corners, ink, voice: 'sign' });
}

function furnishRoom(into: Furnishing, space: RoomSpace, slots: Spot[], style: FormStyle): void {
  const stops = slotStops(space, slots.length);
  slots.forEach(({ frame: place, probe, width }, slot) =>
    into.kit.within({ frame: place, probe, topLight: style.lampColour }, () => {
      const exhibit = space.exhibits.find(candidate => candidate.slot === slot);
      const extent = [width / 2 + 0.06, LEDGE.height, SLOT.lamp + 0.02] as const;
      if (exhibit) {
        const [build, mark] = FORMS[exhibit.form];
        return wash(into, mark, build(into, exhibit, width, style), 1, ...extent);
      }
      const stop = stops[slot];
      wash(
        into,
        stop ? 'plus' : 'none',
        { halfWidth: 0.24, halfHeight: 0.3, centre: SLOT.centre + 0.08 },
        EMPTY_POOL,
        ...extent,
      );
      if (stop?.kind === 'vacancy' && stop.prompt) {
        into.labels.push({
          text: stop.prompt,
          corners: into.kit.corners([0, 1.27, 0.022], 0.8, 0.26),
          ink: style.promptInk,
          voice: 'prompt',
        });
      }
    }),
  );
}

function hangPainting(
  into: Furnishing,
  exhibit: Exhibit | undefined,
  width: number,
  style: FormStyle,
): void {
  const extent = [width / 2, 0.6, PLACE.lamp + 0.02] as const;
  style.pictureLight(into.kit, PLACE.lamp);
  if (exhibit) wash(into, 'shadow', painting(into, exhibit, width, style), 1, ...extent);
  else
    wash(
      into,
      'outline',
      { halfWidth: 0.55, halfHeight: 0.68, centre: PLACE.centre },
      EMPTY_POOL,
      ...extent,
    );
}

function furnishGallery(
  into: Furnishing,
  { space, forms }: Plan,
  gallery: GalleryPlan,
  places: Spot[],
  firstBay: number,
): void {
  const { kit } = into;
  places.forEach(({ frame: place, probe, width }, built) => {
    const index = firstBay * gallery.placesPerBay + built;
    const occupant = gallery.occupants[index];
    const isPainting = occupant?.kind === 'painting' && space.kind === 'corridor' && forms;
    kit.within(
      { frame: place, probe, topLight: isPainting ? scaled(forms.lampColour, 0.8) : null },
      () => {
        if (isPainting)
          return hangPainting(
            into,
            space.exhibits.find(({ slot }) => slot === occupant.slot),
            width,
            forms,
          );
        if (occupant?.kind !== 'door') return gallery.design.ornament(kit, index);
        gallery.buildDoor(kit, occupant.door.theme);
        letter(into, kit.signs.splice(0), space, occupant.door.sign);
      },
    );
  });
}

/** `firstBay` is the bay of a long gallery at which the built stretch begins. */
export function furnish(plan: Plan, { kit }: Building, firstBay = 0): Furnishing {
  const { space, forms, gallery } = plan;
  const into = new Furnishing();
  letter(into, kit.signs, space, space.kind === 'hall' ? '' : space.exit.sign);
  if (gallery) furnishGallery(into, plan, gallery, kit.places, firstBay);
  else if (space.kind === 'room' && forms) furnishRoom(into, space, kit.slots, forms);
  return into;
}
