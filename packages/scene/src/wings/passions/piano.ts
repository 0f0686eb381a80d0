// A concert grand with its lid up. The keys are at -x, and the lid opens towards +z.
import {
  lerp,
  material,
  patterned,
  scaled,
  sub,
  times,
  vary,
  type Kit,
  type Material,
  type Profile,
  type Vec2,
  type Vec3,
} from '../../kit';
import { cushion } from '../../parts/joinery';
import { EBONY, FILLET, FINE_GILT } from './materials';
import { layPattern, PATTERN } from './patterns';

const SPINE = -0.76;
const [KEYS_X, CASE_X, LID_X, TAIL_X] = [-1.22, -0.98, -0.62, 1.14];
const [BELLY, KEYBED, RIM] = [0.66, 0.77, 1.02];
const INLAID_AT = [BELLY + 0.02, RIM - 0.035];
const LID_ANGLE = 0.62;
const WHITE_KEYS = 52;
const KEY_IVORY = material(0xe8e2d2, 'paint', { texel: 0.3 });
const PAPER = material(0xe6dfcc, 'plaster', { texel: 0.3 });
const VENEER = material(0x7a4c30, 'wood');
const LACQUER = patterned(0x1d1b22, PATTERN.lacquer, 0.012);
const MIRRORING = patterned(0x1d1b22, PATTERN.strings, 0.012);
const PLATE = material(0xb08c48, 'paint');

/** The case on plan, as [x, z] from the keys along the bent side and round the tail. */
// prettier-ignore
const BENT_SIDE: Vec2[] = [
  [CASE_X, 0.76], [LID_X, 0.76], [-0.42, 0.75], [-0.26, 0.69], [-0.12, 0.57], [0.02, 0.41], [0.18, 0.27], [0.38, 0.17],
  [0.62, 0.12], [0.9, 0.09], [1.12, 0.03], [1.29, -0.1], [1.38, -0.3], [1.38, -0.5], [1.3, -0.68], [TAIL_X, SPINE],
];
// prettier-ignore
const LEG: Profile = [[0.04, 0.07], [0.045, 0.12], [0.075, 0.5], [0.06, 0.54], [0.1, 0.58], [0.1, BELLY]];

const pointOf = (edge: Vec2[], t: number): Vec2 => edge[Math.round(t * (edge.length - 1))];

/** A sheet from the spine out to `edge`. `lift` turns plan into space. */
function sheet(
  kit: Kit,
  edge: Vec2[],
  lift: (x: number, z: number) => Vec3,
  up: boolean,
  finish: Material,
): void {
  const onPlan = (u: number, v: number): Vec2 => {
    const [[x, z], out] = [pointOf(edge, u), up ? 1 - v : v];
    return [lerp(Math.min(x, TAIL_X - 0.01), x, out), lerp(SPINE, z, out)];
  };
  const [, rise, run] = sub(lift(0, 1), lift(0, 0));
  const normal = scaled([0, run, -rise], up ? 1 : -1);
  const chart = kit.patch((u, v) => lift(...onPlan(u, v)), edge.length - 1, 1, finish, normal);
  layPattern(kit, chart, (u, v) => [onPlan(u, v)[0], onPlan(u, v)[1] - SPINE]);
}

function ribbon(
  kit: Kit,
  edge: Vec2[],
  at: (x: number, z: number, v: number) => Vec3,
  finish: Material,
): void {
  kit.patch((u, v) => at(...pointOf(edge, u), v), edge.length - 1, 1, finish);
}

function body(kit: Kit): void {
  const inset = BENT_SIDE.map(([x, z]): Vec2 => [x * 0.965, z * 0.94 - 0.02]);
  ribbon(kit, BENT_SIDE, (x, z, v) => [x, lerp(BELLY, RIM, v), z], LACQUER);
  for (const y of INLAID_AT)
    ribbon(kit, BENT_SIDE, (x, z, v) => [x * 1.004, y + v * 0.014, z + 0.005], FILLET);
  kit.patch(
    (u, v) => {
      const [x, z] = pointOf(v ? inset : BENT_SIDE, u);
      return [x, RIM, z];
    },
    BENT_SIDE.length - 1,
    1,
    EBONY,
  );
  ribbon(kit, inset, (x, z, v) => [x, lerp(RIM, RIM - 0.1, v), z], VENEER);
  sheet(kit, BENT_SIDE, (x, z) => [x, RIM - 0.08, z], true, PLATE);
  sheet(kit, BENT_SIDE, (x, z) => [x, BELLY, z], false, EBONY);
  kit.box(CASE_X, TAIL_X, BELLY, RIM, SPINE, SPINE + 0.04, EBONY, 'FT');
  kit.box(CASE_X, TAIL_X, BELLY, RIM, SPINE, SPINE + 0.04, LACQUER, 'B');
  for (const y of INLAID_AT)
    kit.box(CASE_X, TAIL_X, y, y + 0.014, SPINE - 0.005, SPINE, FILLET, 'B');
  kit.box(CASE_X, LID_X, KEYBED, RIM + 0.012, SPINE + 0.004, 0.755, EBONY, 'LRT');
  // prettier-ignore
  for (const [x, z] of [[-0.92, 0.64], [-0.92, -0.64], [1.05, -0.34]]) {
    kit.lathe(x, z, LEG, EBONY, 8, true);
    kit.ball([x, 0.04, z], 0.045, FINE_GILT, 6, 4);
  }
  for (const z of [-0.07, 0.07]) kit.rod([-0.9, 0.12, z], [-0.9, BELLY, z * 1.6], 0.02, EBONY);
  kit.box(-0.96, -0.84, 0.06, 0.13, -0.15, 0.15, EBONY, 'FLRTB');
  for (const z of [-0.09, 0, 0.09])
    kit.box(-1.07, -0.96, 0.07, 0.085, z - 0.018, z + 0.018, FINE_GILT, 'FLTB');
}

function lid(kit: Kit): void {
  const edge = BENT_SIDE.slice(1);
  const raised = (x: number, z: number, above = 0): Vec3 => [
    x,
    RIM + (z - SPINE) * Math.sin(LID_ANGLE) + above,
    SPINE + (z - SPINE) * Math.cos(LID_ANGLE),
  ];
  sheet(kit, edge, raised, false, MIRRORING);
  sheet(kit, edge, (x, z) => raised(x, z, 0.035), true, LACQUER);
  ribbon(kit, [[LID_X, SPINE], ...edge], (x, z, v) => raised(x, z, v * 0.035), EBONY);
  kit.rod([-0.3, RIM - 0.02, 0.66], raised(-0.3, 0.55), 0.012, FINE_GILT, 5);
}

function keyboard(kit: Kit): void {
  kit.box(KEYS_X, CASE_X, BELLY, KEYBED - 0.02, SPINE, 0.76, EBONY, 'LTU');
  for (const z of [SPINE, 0.67])
    kit.box(KEYS_X - 0.004, CASE_X, BELLY, KEYBED + 0.07, z, z + 0.09, EBONY, 'FLTB');
  kit.box(KEYS_X + 0.02, CASE_X, KEYBED - 0.02, KEYBED + 0.005, -0.67, 0.67, KEY_IVORY, 'LT');
  const sharp = vary(EBONY, { single: true, shadow: 'none' });
  for (const key of times(WHITE_KEYS - 1, i => i)) {
    // From the lowest A, there is no black key after B or E.
    if (key % 7 === 1 || key % 7 === 4) continue;
    const z = lerp(-0.67, 0.67, (key + 1) / WHITE_KEYS);
    kit.box(KEYS_X + 0.1, CASE_X, KEYBED, KEYBED + 0.02, z - 0.008, z + 0.008, sharp, 'FT');
  }
  const lean: Vec3 = [0.1, 0.3, 0];
  kit.quad([-0.86, RIM, -0.36], [0, 0, 0.72], lean, EBONY);
  kit.quad([-0.86, RIM, 0.36], [0, 0, -0.72], lean, EBONY);
  kit.quad([-0.866, RIM + 0.02, -0.24], [0, 0, 0.48], lean, PAPER);
}

export function piano(kit: Kit, plush: Material): void {
  body(kit);
  lid(kit);
  keyboard(kit);
  kit.at([-1.62, 0, 0], 0, () => {
    kit.box(-0.18, 0.18, 0.4, 0.46, -0.38, 0.38, EBONY, 'FLRUB');
    cushion(kit, 0.19, 0.39, 0.46, 0.07, plush);
    for (const x of [-0.14, 0.14])
      // prettier-ignore
      for (const z of [-0.33, 0.33]) kit.lathe(x, z, [[0.016, 0], [0.032, 0.4]], EBONY, 6);
  });
}
