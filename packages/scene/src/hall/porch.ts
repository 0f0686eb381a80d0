// Each door has a porch that is turned towards the entrance, so that its sign reads from there.
import {
  archOutline,
  lerp,
  material,
  PLACE,
  QUARTER_TURN,
  rectangle,
  UP,
  vary,
  type Kit,
  type Material,
  type Outline,
  type Profile,
  type Vec3,
} from '../kit';
import { BLUE, CARRARA, FINE_WHITE, GILT, MOSAIC, ROSE, WALLING, WHITE } from './materials';
import { column } from './orders';
import { HALF_WIDTH } from './plan';

const SPLAY = 0.57;
const FRONT = { x: 3.1, z: 0.8, half: 1.28 };
const HEAD = 3.2;
export const PORCH_HEIGHT = 3.6;
/** How far the roof comes forward, over the columns. */
const CANOPY = 0.27;
const PEDIMENT_RISE = 0.54;
const LAMPLIGHT: Vec3 = [0.8, 0.6, 0.34];
const SCONCE_LIGHT: Vec3 = [0.75, 0.5, 0.22];

const OPAL = material(0xffdfae, 'glow', { single: true, shadow: 'none' });
const FINE_GILT = vary(GILT, { shadow: 'none' });
const TRIM = vary(WHITE, { texel: 0.3 });
// prettier-ignore
const SKIRTING: Profile = [[0, 0.04], [0.24, 0.04], [0.3, 0]];
// prettier-ignore
const CORNICE: [Profile, Material][] = [
  [[[0, -CANOPY], [0, 0.02], [0.2, 0.02]], TRIM],
  [[[0.2, 0.02], [0.235, 0.045]], GILT],
  [[[0.235, 0.045], [0.26, 0.12], [0.33, 0.12], [0.4, 0.17], [0.4, 0]], TRIM],
];
// prettier-ignore
export const SURROUND: Profile = [[0, 0], [0.02, 0.05], [0.11, 0.07], [0.13, 0]];

/** From the front back to the hall's wall, at `outward` metres from the porch's middle. */
const depthAt = (outward: number): number =>
  (HALF_WIDTH - FRONT.x - outward * Math.sin(SPLAY)) / Math.cos(SPLAY);

function roof(kit: Kit, leftDepth: number, rightDepth: number): void {
  const corner = (i: number, y: number, out: number): Vec3 => [
    (i < 2 ? -1 : 1) * (FRONT.half + out),
    y,
    [-leftDepth - 0.2, CANOPY + out, CANOPY + out, -rightDepth - 0.2][i],
  ];
  for (const [profile, finish] of CORNICE) {
    for (let i = 0; i < 3; i++)
      kit.sweep((t, up, out) => corner(i + t, HEAD + up, out), 1, profile, finish);
  }
  kit.patch((u, v) => corner(v ? u * 3 : 1 + u, PORCH_HEIGHT, 0), 1, 1, TRIM);
}

function pediment(kit: Kit): void {
  const half = FRONT.half + 0.04;
  const apex = PORCH_HEIGHT + PEDIMENT_RISE;
  // prettier-ignore
  const gable = [[-half, PORCH_HEIGHT], [half, PORCH_HEIGHT], [0, apex]] as const;
  kit.face(gable, [], CANOPY + 0.02, BLUE);
  kit.at([0, 0, 0], Math.PI, () => kit.face(gable, [], 0.1, TRIM));
  // prettier-ignore
  const raking: Profile = [[-0.08, CANOPY], [-0.02, CANOPY + 0.12], [0.05, CANOPY + 0.12], [0.12, CANOPY + 0.18], [0.12, -0.12], [-0.02, -0.12]];
  for (const side of [-1, 1]) {
    const reach = (t: number) => (side < 0 ? 1 - t : t);
    kit.sweep(
      (t, up, z) => [
        side * reach(t) * (half + 0.12),
        lerp(apex, PORCH_HEIGHT - 0.115, reach(t)) + up,
        z,
      ],
      1,
      raking,
      TRIM,
    );
  }
  // prettier-ignore
  kit.arc(0, PORCH_HEIGHT + 0.22, 0.1, 0.1, [[-0.02, CANOPY + 0.02], [0.02, CANOPY + 0.07], [0.06, CANOPY + 0.02]], GILT, 10, 0, 2);
}

/** A marble seat, 1.7 long, against the current wall. */
export function seat(kit: Kit, x: number): void {
  kit.box(x - 0.85, x + 0.85, 0.38, 0.47, 0, 0.46, CARRARA, 'FLRT');
  for (const leg of [x - 0.6, x + 0.6])
    kit.box(leg - 0.08, leg + 0.08, 0, 0.38, 0, 0.38, TRIM, 'FLR');
}

function flank(kit: Kit, depth: number, covered: Outline[]): void {
  kit.face(rectangle(-depth / 2, depth / 2, 0, HEAD), [], 0, WALLING, covered);
  kit.run(-depth / 2, 0, depth / 2, 0, SKIRTING, TRIM);
}

/** The long side, which faces the far end: a seat under a mosaic. */
function innerFlank(kit: Kit, depth: number, x: number): void {
  const [sill, spring, radius] = [0.75, 2.2, 0.7];
  flank(kit, depth, [archOutline(x, sill, spring, radius, 10)]);
  kit.at([x, spring, 0], 0, () =>
    kit.face(archOutline(0, sill - spring - 0.02, 0, radius + 0.02, 10), [], 0.008, MOSAIC),
  );
  kit.arch(x, sill, spring, radius, SURROUND, FINE_WHITE, 10);
  kit.box(x - 0.88, x + 0.88, sill - 0.08, sill, 0, 0.1, FINE_WHITE);
  seat(kit, x);
}

// prettier-ignore
const SCONCE: Profile = [[0, 1.72], [0.03, 1.8], [0.015, 1.9], [0.035, 2.12], [0.085, 2.2]];

/** The short side, which faces the entrance: a lamp on a blue panel. */
function outerFlank(kit: Kit, depth: number, x: number): void {
  const [half, foot, head, out] = [0.36, 0.62, 2.86, 0.17];
  flank(kit, depth, [rectangle(x - half, x + half, foot, head)]);
  kit.box(x - half, x + half, foot, head, 0, 0.008, BLUE, 'F');
  kit.border(
    x - half,
    x + half,
    foot,
    head,
    SURROUND.map(([aside, z]) => [aside / 2 - 0.01, z * 0.7]),
    FINE_WHITE,
  );
  kit.bar([x, 1.98, 0], [x, 1.98, out], 0.025, 0.04, FINE_GILT, UP);
  kit.lathe(x, out, SCONCE, FINE_GILT, 6, true);
  kit.ball([x, 2.3, out], 0.12, OPAL, 10, 6);
  kit.lamp([x, 2.3, out + 0.1], SCONCE_LIGHT, 0.4);
}

/** `side` is -1 on the left of the hall and 1 on the right. */
export function porch(kit: Kit, side: number): void {
  kit.at([side * FRONT.x, 0, FRONT.z], -side * (QUARTER_TURN - SPLAY), () => {
    const depthOf = (hand: number) => depthAt(hand * side * FRONT.half);
    kit.face(rectangle(-FRONT.half, FRONT.half, 0, HEAD), [], 0, CARRARA);
    for (const hand of [-1, 1]) {
      const depth = depthOf(hand) + 0.02;
      kit.at([hand * FRONT.half, 0, -depth / 2], hand * QUARTER_TURN, () =>
        hand === side ? outerFlank(kit, depth, -hand * 0.12) : innerFlank(kit, depth, -hand * 0.35),
      );
      column(kit, hand * (FRONT.half - 0.13), 0.15, HEAD, 0.1, ROSE);
    }
    roof(kit, depthOf(-1), depthOf(1));
    pediment(kit);
    kit.lamp([0, 2.6, 1.5], LAMPLIGHT);
    kit.place(0, PLACE.width);
  });
}
