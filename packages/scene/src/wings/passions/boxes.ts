// One bay of the auditorium: memories on velvet below, and a curtained box behind a bowed balcony above.
import {
  archOutline,
  LEDGE,
  lerp,
  rectangle,
  SLOT,
  times,
  vary,
  type Kit,
  type Material,
  type Profile,
  type Vec3,
} from '../../kit';
import { pictureLight } from '../../parts/lamps';
import { drapes, swags } from './drapes';
import { bead, entablature, pilaster, starOutline } from './joinery';
import { candlelight, sconce } from './lights';
import {
  FILLET,
  FLAME,
  GARLANDS,
  GILT,
  IVORY,
  IVORY_TRIM,
  MIDNIGHT,
  type Dressing,
} from './materials';
import { layPattern } from './patterns';
import { alongBay, course, LEVEL, SLOT_PITCH, type Bay } from './plan';

const DADO_DEPTH = LEDGE.depth - 0.02;
const PICTURE_RAIL = 2.86;
const BOW_STEPS = 8;
const FRONT = { foot: LEVEL.soffit + 0.24, top: LEVEL.rail - 0.14, depth: 0.46 };
const BOX = { spring: 5.3, rise: 0.58, depth: 1.2, jamb: 0.36 };

function dado(kit: Kit, bay: Bay): void {
  const slab = LEDGE.height - 0.05;
  // prettier-ignore
  course(kit, bay, [[0, LEDGE.depth], [0.14, LEDGE.depth], [0.16, DADO_DEPTH]], MIDNIGHT);
  // prettier-ignore
  course(kit, bay, [[0.16, DADO_DEPTH], [slab, DADO_DEPTH]], IVORY);
  // prettier-ignore
  course(kit, bay, [[slab, DADO_DEPTH], [slab + 0.01, LEDGE.depth + 0.03], [LEDGE.height, LEDGE.depth + 0.03], [LEDGE.height, 0]], IVORY_TRIM);
}

export function pictureWall(kit: Kit, bay: Bay, { wall }: Dressing): void {
  dado(kit, bay);
  kit.face(rectangle(-bay.half, bay.half, LEDGE.height, PICTURE_RAIL), [], 0, wall);
  // prettier-ignore
  course(kit, bay, [[PICTURE_RAIL - 0.03, 0], [PICTURE_RAIL, 0.04], [PICTURE_RAIL + 0.04, 0.03]], GILT);
  // prettier-ignore
  course(kit, bay, [[PICTURE_RAIL + 0.04, 0.03], [LEVEL.soffit + 0.02, 0.03]], IVORY);
  for (const x of times(bay.slots, i => (i - (bay.slots - 1) / 2) * SLOT_PITCH)) {
    kit.slot(x, SLOT_PITCH - 0.1);
    pictureLight(kit, x, SLOT.lamp, GILT);
    kit.border(x - 0.38, x + 0.38, 0.31, 0.72, bead(DADO_DEPTH, 0.03), FILLET);
    kit.face(starOutline(x, 0.515, 0.1), [], DADO_DEPTH + 0.008, FILLET);
  }
  // The balcony shades this wall from the chandeliers.
  kit.lamp([0, 2.1, 2], candlelight(1.05));
}

function balcony(kit: Kit, bay: Bay, { plush }: Dressing): void {
  const bowed = (t: number, y: number, z: number) =>
    alongBay(bay, t, y, z * (1 + 0.8 * Math.sin(t * Math.PI)));
  const band = (profile: Profile, finish: Material) => kit.sweep(bowed, BOW_STEPS, profile, finish);
  const { foot, top, depth } = FRONT;
  // prettier-ignore
  band([[LEVEL.soffit, 0], [LEVEL.soffit, depth - 0.15], [foot - 0.1, depth - 0.08]], IVORY);
  // prettier-ignore
  band([[foot - 0.1, depth - 0.08], [foot - 0.06, depth + 0.01], [foot, depth]], GILT);
  const belly = (u: number, v: number): Vec3 =>
    bowed(u, lerp(foot, top, v), depth + 0.07 * Math.sin(v ** 0.7 * Math.PI));
  layPattern(kit, kit.patch(belly, BOW_STEPS, 3, GARLANDS), (u, v) => [
    (2 * u - 1) * (bay.slots === 2 ? 1.05 : 1.68),
    (v - 0.5) * (top - foot),
  ]);
  // prettier-ignore
  band([[top, depth], [top + 0.05, depth + 0.045]], GILT);
  // prettier-ignore
  band([[top + 0.05, depth + 0.045], [LEVEL.rail, depth + 0.04], [LEVEL.rail, 0]], vary(plush, { texel: 0.4 }));
}

function interior(kit: Kit, half: number, { lining }: Dressing): void {
  const [wide, high, deep] = [half * 2, LEVEL.architrave - LEVEL.rail, BOX.depth];
  const corner: Vec3 = [-half, LEVEL.rail, -deep];
  kit.quad(corner, [wide, 0, 0], [0, high, 0], lining);
  kit.quad([-half, LEVEL.rail, 0], [0, 0, -deep], [0, high, 0], lining);
  kit.quad([half, LEVEL.rail, -deep], [0, 0, deep], [0, high, 0], lining);
  kit.quad(corner, [0, 0, deep], [wide, 0, 0], vary(lining, { texel: 0.6 }));
  kit.quad([-half, LEVEL.architrave, -deep], [wide, 0, 0], [0, 0, deep], lining);
  // prettier-ignore
  kit.lathe(0, -0.62, [[0, 4.94], [0.07, 4.96], [0.115, 5.01], [0.13, 5.08], [0.1, 5.18]], FLAME, 10, true);
  // prettier-ignore
  kit.lathe(0, -0.62, [[0.13, 5.16], [0.1, 5.22], [0.015, 5.3], [0.01, LEVEL.architrave]], FILLET, 6, true);
  kit.lamp([0, 5.05, -0.62], [1.35, 0.98, 0.55], 0.42);
}

export function box(kit: Kit, bay: Bay, dressing: Dressing): void {
  const { spring, rise, jamb } = BOX;
  const half = bay.half - jamb;
  balcony(kit, bay, dressing);
  kit.face(
    rectangle(-bay.half, bay.half, LEVEL.rail - 0.05, LEVEL.architrave),
    [archOutline(0, LEVEL.rail, spring, half, 12, rise)],
    0,
    IVORY,
  );
  kit.arc(0, spring, half - 0.01, rise - 0.01, bead(0, 0.08), FILLET, 12);
  interior(kit, half + 0.12, dressing);
  drapes(
    kit,
    {
      half: half + 0.1,
      top: spring + rise,
      tie: 4.62,
      bottom: LEVEL.rail,
      width: half * 0.72,
      gathered: 0.34,
      z: -0.14,
      folds: 5,
    },
    dressing.curtain,
  );
  swags(
    kit,
    { half: half + 0.04, count: bay.slots === 2 ? 2 : 3, drop: 0.5, z: -0.09 },
    x => spring + rise + 0.03 - 0.2 * (x / half) ** 4,
    dressing.curtain,
  );
  entablature(kit, bay, LEVEL.architrave);
}

/** Covers the corner at the bay's left end. */
export function pier(kit: Kit, { half, mitres: [mitre] }: Bay): void {
  kit.at([-half, 0, 0], Math.atan(mitre), () => {
    kit.box(-0.19, 0.19, 0.16, LEDGE.height - 0.05, 0, 0.47, IVORY, 'FLR');
    kit.box(-0.21, 0.21, 0, 0.16, 0, 0.49, MIDNIGHT, 'FLRT');
    kit.box(-0.21, 0.21, LEDGE.height - 0.05, LEDGE.height + 0.015, 0, 0.5, IVORY_TRIM);
    pilaster(kit, LEDGE.height, LEVEL.soffit + 0.02, 0.15);
    pilaster(kit, LEVEL.rail, LEVEL.architrave, 0.14);
    sconce(kit, [0, 3.6, FRONT.depth + 0.07], 0.12);
  });
}
