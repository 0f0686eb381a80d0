import {
  archOutline,
  BRASS,
  ease,
  lerp,
  material,
  QUARTER_TURN,
  rectangle,
  shade,
  times,
  vary,
  type Kit,
  type Vec2,
} from '../../kit';
import { panelBead } from '../../parts/joinery';
import { CREAM_INK, IRON, OAK, PALE_OAK } from './materials';

const HALF = 0.6;
const HEAD = 2.25;
const LEAF = 0.06;
const PAINT = material(0x6c8ca0, 'paint');
const BARS = material(0xd8d0bc, 'paint', { texel: 0.4 });
const LACE = material(0x80522c, 'glow', { single: true, shadow: 'none' });
const LAMPLIT = material(0xb47c3c, 'glow', { single: true, shadow: 'none' });
const BOARD = material(0x364452, 'paint');
const GLASS = { half: 0.4, sill: 1.25, spring: 1.82, rise: 0.24 };

/** Drawn back behind the panes, as strips that are lit through more or less. */
function netCurtain(kit: Kit, side: number): void {
  const { half, sill, spring, rise } = GLASS;
  const folds = 5;
  const edge = (fold: number) =>
    times(8, (i): Vec2 => {
      const up = i / 7;
      const x = half * (1 - (fold / folds) * lerp(0.2, 0.97, ease(0.15, 1, up)));
      return [side * x, lerp(sill, spring + rise * Math.sqrt(1 - (x / half) ** 2), up)];
    });
  for (let fold = 0; fold < folds; fold++)
    kit.face(
      [...edge(fold), ...edge(fold + 1).reverse()],
      [],
      LEAF + 0.009,
      shade(LACE, fold % 2 ? 1 : 1.13),
    );
}

function glazing(kit: Kit): void {
  const { half, sill, spring, rise } = GLASS;
  kit.face(archOutline(0, sill, spring, half, 14, rise), [], LEAF + 0.005, LAMPLIT);
  for (const side of [-1, 1]) netCurtain(kit, side);
  // prettier-ignore
  const bead = [[0, LEAF], [0.008, LEAF + 0.03], [0.04, LEAF + 0.025], [0.05, LEAF]] as const;
  kit.arc(0, spring, half, rise, bead, BARS, 14);
  kit.run(-half, sill, -half, spring, bead, BARS);
  kit.run(half, spring, half, sill, bead, BARS);
  kit.box(-half - 0.07, half + 0.07, sill - 0.05, sill, LEAF, LEAF + 0.05, BARS);
  for (const x of [-half / 3, half / 3])
    kit.box(x - 0.012, x + 0.012, sill, spring + rise - 0.01, LEAF, LEAF + 0.022, BARS, 'FLR');
  for (const y of [(sill + spring) / 2, spring])
    kit.box(-half, half, y - 0.012, y + 0.012, LEAF, LEAF + 0.018, BARS, 'FTU');
}

function leaf(kit: Kit): void {
  kit.box(-HALF, HALF, 0, HEAD, 0, LEAF, PAINT, 'F');
  glazing(kit);
  for (const x of [-0.25, 0.25]) {
    kit.face(rectangle(x - 0.16, x + 0.16, 0.28, 0.96), [], LEAF + 0.004, shade(PAINT, 0.84));
    panelBead(kit, x - 0.16, x + 0.16, 0.28, 0.96, LEAF, shade(PAINT, 1.22));
    // prettier-ignore
    kit.face([[x, 0.42], [x + 0.09, 0.62], [x, 0.82], [x - 0.09, 0.62]], [], LEAF + 0.012, material(0x8c5a50, 'paint'));
  }
  for (const y of [0.16, 1.09, 2.15])
    // prettier-ignore
    kit.face([[-HALF, y - 0.022], [-0.24, y - 0.012], [-0.21, y - 0.035], [-0.13, y], [-0.21, y + 0.035], [-0.24, y + 0.012], [-HALF, y + 0.022]], [], LEAF + 0.006, IRON);
  kit.box(0.47, 0.55, 0.98, 1.18, LEAF, LEAF + 0.008, IRON, 'F');
  kit.ball([0.51, 1.1, LEAF + 0.045], 0.036, BRASS);
}

/** A board on an iron bracket, lettered on both faces for those who come along the passage. */
export function sideSign(kit: Kit): void {
  const [y, half, out] = [2.66, 0.4, 0.62];
  kit.rod([0.86, y + 0.24, 0.1], [0.86, y + 0.24, out + half + 0.04], 0.012, IRON, 4);
  for (const z of [out - 0.3, out + 0.3])
    kit.rod([0.86, y + 0.15, z], [0.86, y + 0.24, z], 0.007, IRON, 4);
  for (const side of [-1, 1])
    kit.at([0.86, 0, out], side * QUARTER_TURN, () => {
      kit.box(-half, half, y - 0.14, y + 0.14, 0, 0.012, BOARD, 'F');
      // prettier-ignore
      kit.border(-half, half, y - 0.14, y + 0.14, [[0, 0.012], [0.01, 0.022], [0.025, 0.02], [0.025, 0]], PALE_OAK);
      kit.sign('door', [0, y, 0.017], half * 2 - 0.05, 0.24, CREAM_INK);
    });
}

/** A painted cottage door with lamplight behind its panes, in an oak case under a name board. */
export function door(kit: Kit): void {
  const oak = vary(shade(OAK, 1.1), { texel: 0.12 });
  leaf(kit);
  for (const side of [-1, 1]) {
    const x = side * (HALF + 0.1);
    kit.box(x - 0.1, x + 0.1, 0, HEAD, 0, 0.14, oak, 'FLR');
    kit.box(x - 0.115, x + 0.115, 0, 0.22, 0, 0.16, OAK, 'FLRT');
    kit.box(x - 0.115, x + 0.115, HEAD - 0.1, HEAD, 0, 0.175, OAK, 'FLRU');
  }
  kit.box(-HALF, HALF, 0, 0.04, 0, 0.2, material(0x8c8478, 'plaster'), 'FLRT');
  kit.box(-0.9, 0.9, HEAD, HEAD + 0.66, 0, 0.15, oak, 'FLRU');
  kit.box(-0.95, 0.95, HEAD + 0.66, HEAD + 0.74, 0, 0.26, OAK);
  kit.box(-0.76, 0.76, HEAD + 0.15, HEAD + 0.53, 0.15, 0.16, BOARD, 'F');
  // prettier-ignore
  kit.border(-0.76, 0.76, HEAD + 0.15, HEAD + 0.53, [[0, 0.16], [0.012, 0.18], [0.035, 0.15]], BARS);
  kit.sign('door', [0, HEAD + 0.34, 0.166], 1.44, 0.34, CREAM_INK);
}

/** The name of the room or the wing, on a painted board at `z`. */
export function titleBoard(kit: Kit, y: number, z: number, half: number): void {
  kit.box(-half, half, y - 0.15, y + 0.15, z, z + 0.012, BOARD, 'F');
  // prettier-ignore
  kit.border(-half, half, y - 0.15, y + 0.15, [[0, z + 0.012], [0.01, z + 0.03], [0.03, z + 0.025], [0.03, z]], PALE_OAK);
  kit.sign('title', [0, y, z + 0.018], half * 2 - 0.08, 0.27, CREAM_INK);
}
