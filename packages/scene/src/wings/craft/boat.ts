// A clinker boat, planked to half her height. She lies along x, with her bow towards +x.
import {
  add,
  cross,
  ease,
  lerp,
  material,
  patterned,
  scaled,
  shade,
  sub,
  unit,
  UP,
  type Kit,
  type Material,
  type Vec3,
} from '../../kit';
import { BEECH, DARK_OAK, IRON, OAK, tiny } from './materials';
import { PATTERN } from './patterns';

const STERN = -2.7;
const FOREFOOT = 2.15;
const HALF_BEAM = 1;
const KEEL = 0.66;
const STRAKES = 11;
const PLANKED = 7;
const PAINTED = 4;
const RIBS = 15;
const LAP = 0.02;
const WIDEST = 0.42;
/** The girth of the rail that carries the thwarts. */
const RISER = 0.78;
const SIDES = [-1, 1];
const AHEAD: Vec3 = [1, 0, 0];
const ABEAM: Vec3 = [0, 0, 1];

const STEAMED_OAK = material(0xb4966e, 'wood', { texel: 0.09 });
const MAHOGANY = material(0x684a38, 'wood', { texel: 0.06 });
const LARCH = 0xa6845e;
const planking = (hex: number): Material =>
  patterned(hex, PATTERN.strake, 0.014, { unitPattern: true, texel: 0.07 });

/** A point of the hull: `along` from stern to stem and `girth` from keel to sheer, both 0 to 1. */
function hull(along: number, girth: number, side: number, proud = 0): Vec3 {
  const [aft, fore] = [
    Math.max(0, 1 - along / WIDEST),
    Math.max(0, (along - WIDEST) / (1 - WIDEST)),
  ];
  const breadth = HALF_BEAM * (1 - 0.4 * aft ** 2 - fore ** 2.4);
  const depth = 0.84 + 0.16 * aft ** 2 + 0.5 * fore ** 2;
  // The sections are round amidships, and sharpen to a V at both ends.
  const sharpness = 0.25 + 0.45 * aft ** 2 + 0.75 * fore ** 2;
  const turn = girth * 1.5;
  const rise = lerp((1 - Math.cos(turn)) / (1 - Math.cos(1.5)), girth, sharpness);
  const stem = FOREFOOT + 0.75 * (1 - Math.exp(-girth * 2.6));
  return [
    lerp(STERN - 0.2 * rise, stem, along),
    KEEL + depth * rise - proud * Math.cos(turn) * 0.8,
    side *
      (0.03 +
        breadth * lerp(Math.sin(turn), girth, sharpness * 0.4) +
        proud * (0.3 + 0.7 * Math.sin(turn))),
  ];
}

/** A square timber bent along a curve: `thick` along `across`, and `wide` the other way. */
function bent(
  kit: Kit,
  curve: (t: number) => Vec3,
  across: Vec3,
  thick: number,
  wide: number,
  wood: Material,
  steps: number,
): void {
  const place = (t: number, offset: number, out: number): Vec3 => {
    const heading = sub(curve(t + 0.01), curve(t - 0.01));
    return add(add(curve(t), unit(cross(across, heading)), offset * wide), across, out * thick);
  };
  // prettier-ignore
  kit.sweep(place, steps, [[-0.5, -0.5], [-0.5, 0.5], [0.5, 0.5], [0.5, -0.5], [-0.5, -0.5]], wood);
}

/** `sprung` holds the plank off the ribs, at each point along it. */
function strake(
  kit: Kit,
  course: number,
  side: number,
  outside: Material,
  sprung: (along: number) => number = () => 0,
): void {
  const point = (along: number, across: number, depth: number): Vec3 =>
    add(
      hull(along, (course + across * 1.08) / STRAKES, side, LAP * (2 - across - depth)),
      ABEAM,
      side * sprung(along),
    );
  const forward = (u: number) => (side > 0 ? u : 1 - u);
  const bare = material(LARCH, 'wood', { texel: 0.14 });
  kit.patch((u, v) => point(forward(u), v, 0), 18, 1, outside);
  kit.patch((u, v) => point(forward(u), 0, 1 - v), 18, 1, {
    ...shade(outside, 0.7),
    finish: bare.finish,
    texel: 0.4,
  });
  kit.patch((u, v) => point(forward(1 - u), v, 1), 18, 1, bare);
  if (course >= PLANKED - 1) kit.patch((u, v) => point(forward(u), 1, v), 18, 1, STEAMED_OAK);
}

/** A `kit.bar` whose far end is closed. */
function stick(kit: Kit, from: Vec3, to: Vec3, wide: number, deep: number, wood: Material): void {
  kit.bar(from, to, wide, deep, wood, AHEAD);
  const side = unit(cross(AHEAD, sub(to, from)));
  const corner = add(add(to, side, -wide / 2), AHEAD, -deep / 2);
  kit.quad(corner, scaled(side, wide), scaled(AHEAD, deep), wood);
}

function transom(kit: Kit): void {
  for (const facing of SIDES) {
    const place = (u: number, v: number): Vec3 => {
      const [x, y, z] = hull(0.002 - facing * 0.006, v, 1, 0.04);
      return [x, y, z * facing * (2 * u - 1)];
    };
    const { firstVertex, endVertex } = kit.patch(place, 6, 10, shade(MAHOGANY, 1.25));
    // Its boards lie level, however it narrows.
    for (let vertex = firstVertex; vertex < endVertex; vertex++)
      kit.grain.set([kit.position[vertex * 3 + 2], kit.position[vertex * 3 + 1]], vertex * 2);
  }
  const [x, y, half] = hull(0.002, 1, 1, 0.05);
  kit.box(x - 0.05, x + 0.05, y - 0.02, y + 0.04, -half, half, MAHOGANY, 'FLRTUB');
}

function clamp(kit: Kit, along: number, side: number): void {
  const [x, y, z] = hull(along, PLANKED / STRAKES, side);
  const at = (up: number, out: number): Vec3 => [x, y + up, z + side * out];
  stick(kit, at(-0.11, 0.02), at(0.17, 0.11), 0.032, 0.04, tiny(DARK_OAK));
  stick(kit, at(-0.05, -0.07), at(0.19, 0), 0.032, 0.04, tiny(DARK_OAK));
  kit.rod(at(0.11, -0.07), at(0.06, 0.14), 0.008, tiny(IRON), 4);
}

/** Across the current z axis, with its top at `height`. */
export function trestle(kit: Kit, x: number, height: number, half: number): void {
  kit.box(x - 0.07, x + 0.07, height - 0.13, height, -half, half, OAK, 'FLRTUB');
  for (const side of SIDES) {
    const z = side * (half - 0.14);
    for (const splay of SIDES)
      kit.bar(
        [x + splay * 0.27, -0.02, z + side * 0.06],
        [x + splay * 0.06, height - 0.03, z],
        0.07,
        0.09,
        OAK,
      );
    kit.bar(
      [x - 0.2, height * 0.4, z + side * 0.08],
      [x + 0.2, height * 0.4, z + side * 0.08],
      0.08,
      0.03,
      OAK,
    );
  }
}

export function boat(kit: Kit, paint: number): void {
  const stem = (t: number): Vec3 => add(hull(1, t * 1.16, 0), [0.04, -0.03, 0]);
  bent(kit, stem, ABEAM, 0.1, 0.15, MAHOGANY, 14);
  const [headX, headY] = stem(1);
  kit.box(
    headX - 0.085,
    headX + 0.085,
    headY - 0.01,
    headY + 0.03,
    -0.06,
    0.06,
    MAHOGANY,
    'FLRTUB',
  );
  kit.box(STERN - 0.04, FOREFOOT + 0.1, KEEL - 0.12, KEEL + 0.03, -0.048, 0.048, MAHOGANY, 'FLTUB');
  transom(kit);
  for (const side of SIDES) {
    for (let course = 0; course < PLANKED; course++) {
      const wood = shade(
        planking(course < PAINTED ? paint : LARCH),
        0.94 + 0.05 * ((course * 2) % 3),
      );
      const beingFitted = course === PLANKED - 1 && side < 0;
      strake(kit, course, side, wood, along => (beingFitted ? 0.3 * ease(0.4, -0.4, along) : 0));
    }
    for (let rib = 1; rib <= RIBS; rib++)
      bent(
        kit,
        t => hull(rib / (RIBS + 1.2), lerp(0.12, 1.07, t), side, -0.02),
        AHEAD,
        0.05,
        0.036,
        STEAMED_OAK,
        7,
      );
    bent(kit, t => hull(t, 0.985, side, 0.02), UP, 0.07, 0.045, MAHOGANY, 18);
    bent(kit, t => hull(t * 0.9, RISER, side, -0.055), UP, 0.05, 0.035, BEECH, 14);
    for (const along of [0.42, 0.56, 0.7, 0.82]) clamp(kit, along, side);
  }
  for (const along of [0.2, 0.45, 0.7]) {
    const [x, y, half] = hull(along, RISER, 1, -0.06);
    kit.box(x - 0.11, x + 0.11, y + 0.02, y + 0.06, -half, half, BEECH, 'FLRTUB');
  }
  for (const x of [-1.6, 1.3]) {
    trestle(kit, x, KEEL - 0.12, 0.85);
    const along = (x - STERN) / (FOREFOOT + 0.45 - STERN);
    for (const side of SIDES)
      kit.bar(
        [x, KEEL - 0.14, side * 0.72],
        hull(along, 0.4, side, 0.01),
        0.06,
        0.07,
        BEECH,
        AHEAD,
      );
  }
}
