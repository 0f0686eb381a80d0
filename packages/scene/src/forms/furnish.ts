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

const FORMS: Record<ExhibitForm, FormBuilder> = { frame, album, screen, orb };
const EMPTY_POOL = 0.35;
const NOTHING: Opening = { halfWidth: 0, halfHeight: 0, centre: 0 };
const MARK_OUT = SLOT.wallDepth + 0.01;

function castBy(
  form: ExhibitForm,
  opening: Opening,
  { orbGlow }: FormStyle,
): Omit<Wash, 'corners' | 'extent'> {
  if (form === 'screen') return { opening, pool: 1, spill: [0.08, 0.1, 0.16] };
  if (form === 'orb')
    return {
      opening: { ...NOTHING, centre: opening.centre },
      pool: 1,
      spill: scaled(orbGlow, 0.1),
    };
  // The light comes from above.
  return {
    opening: {
      halfWidth: opening.halfWidth - 0.02,
      halfHeight: opening.halfHeight - 0.02,
      centre: opening.centre - 0.035,
    },
    pool: 1,
    shadow: 0.6,
  };
}

function wash(
  into: Furnishing,
  extent: Wash['extent'],
  cast: Omit<Wash, 'corners' | 'extent'> = { opening: NOTHING, pool: EMPTY_POOL },
): void {
  const [reach, bottom, top] = extent;
  const corners = into.kit.corners(
    [0, (bottom + top) / 2, SLOT.wallDepth + 0.005],
    reach * 2,
    top - bottom,
  );
  into.washes.push({ ...cast, corners, extent });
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
      if (exhibit)
        return wash(
          into,
          extent,
          castBy(exhibit.form, FORMS[exhibit.form](into, exhibit, width, style), style),
        );
      wash(into, extent);
      const stop = stops[slot];
      if (stop?.kind !== 'vacancy') return;
      const ink = style.promptInk;
      into.marks.push({
        shape: 'plus',
        corners: into.kit.corners([0, SLOT.centre + 0.08, MARK_OUT], 0.54, 0.66),
        ink,
      });
      if (stop.prompt)
        into.labels.push({
          text: stop.prompt,
          corners: into.kit.corners([0, 1.27, MARK_OUT], 0.8, 0.26),
          ink,
          voice: 'prompt',
        });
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
  if (exhibit)
    return wash(into, extent, castBy('frame', painting(into, exhibit, width, style), style));
  wash(into, extent);
  into.marks.push({
    shape: 'outline',
    corners: into.kit.corners([0, PLACE.centre, MARK_OUT], 1.15, 1.4),
    ink: style.promptInk,
  });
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
        gallery.buildDoor(kit, occupant.door.theme, index < gallery.bays * gallery.placesPerBay);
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
