import { lerp, material, QUARTER_TURN, shade, type Kit } from '../../kit';
import { signboard } from './furniture';
import { COPPER, IRON, OAK } from './materials';

const HALF = 0.72;
const HEAD = 2.36;
const LOCK_RAIL = 1.08;
const STILE = 0.11;
const FACE = 0.075;
const PAINT = material(0x587678, 'paint');
const PANES = [0xa06e48, 0xb48054, 0xc89868].map(hex => material(hex, 'glow'));

function leaf(kit: Kit, side: number): void {
  const [x0, x1] = side < 0 ? [-HALF, -0.005] : [0.005, HALF];
  const [left, right] = [x0 + STILE, x1 - STILE];
  for (const x of [x0, right]) kit.box(x, x + STILE, 0, HEAD, 0, FACE, PAINT, 'FLR');
  for (const [y0, y1] of [
    [0, 0.22],
    [LOCK_RAIL - 0.16, LOCK_RAIL],
    [HEAD - 0.14, HEAD],
  ])
    kit.box(left, right, y0, y1, 0, FACE, PAINT, 'FTU');
  for (let plank = 0; plank < 4; plank++)
    kit.box(
      lerp(left, right, plank / 4) + 0.003,
      lerp(left, right, (plank + 1) / 4) - 0.003,
      0.22,
      LOCK_RAIL - 0.16,
      0,
      0.04,
      shade(PAINT, 0.8 + 0.05 * (plank % 2)),
      'F',
    );
  kit.box(x0, x1, 0, HEAD, 0, 0.025, IRON, 'F');
  kit.bar(
    [side * (HALF - STILE), 0.24, 0.05],
    [side * STILE, LOCK_RAIL - 0.18, 0.05],
    0.09,
    0.036,
    PAINT,
  );

  PANES.forEach((glass, row) => {
    const [y0, y1] = [row, row + 1].map(edge => lerp(LOCK_RAIL, HEAD - 0.14, edge / PANES.length));
    kit.box(left, right, y0, y1, 0, 0.045, glass, 'F');
    if (row) kit.box(left, right, y0 - 0.012, y0 + 0.012, 0.045, 0.06, PAINT, 'FU');
  });
  const middle = (left + right) / 2;
  kit.box(middle - 0.012, middle + 0.012, LOCK_RAIL, HEAD - 0.14, 0.045, 0.065, PAINT, 'FLR');

  for (const y of [0.12, LOCK_RAIL - 0.08, HEAD - 0.07]) {
    // prettier-ignore
    const strap = [[0.76, 0.03], [0.38, 0.014], [0.34, 0.034], [0.28, 0], [0.34, -0.034], [0.38, -0.014], [0.76, -0.03]];
    kit.face(
      strap.map(([x, up]) => [side * x, y + up]),
      [],
      FACE + 0.006,
      IRON,
    );
  }
  kit.tube(
    t => [side * 0.06, lerp(0.92, 1.26, t), FACE + 0.06 * Math.sin(t * Math.PI) - 0.005],
    () => 0.014,
    COPPER,
    6,
    6,
    [1, 0, 0],
  );
}

/** Read along the wall, from either side. */
export function sideSign(kit: Kit): void {
  const [x, y, reach] = [-0.9, 2.74, 0.66];
  kit.bar([x, y + 0.28, 0], [x, y + 0.28, 1.2], 0.025, 0.03, IRON, [0, 1, 0]);
  for (const z of [reach - 0.36, reach + 0.36])
    kit.rod([x, y + 0.18, z], [x, y + 0.28, z], 0.008, IRON, 4);
  for (const side of [-1, 1])
    kit.at([x, 0, reach], side * QUARTER_TURN, () =>
      signboard(kit, 'door', [0, y, 0.008], 0.92, 0.34),
    );
}

/** Braced workshop doors with lamplight behind their panes. */
export function door(kit: Kit): void {
  for (const side of [-1, 1]) {
    leaf(kit, side);
    const x = side * (HALF + 0.075);
    kit.box(x - 0.075, x + 0.075, 0.2, HEAD, 0, 0.15, OAK, 'FLR');
    kit.box(x - 0.083, x + 0.083, 0, 0.2, 0, 0.16, IRON, 'FLRT');
  }
  kit.box(-0.93, 0.93, HEAD, HEAD + 0.14, 0, 0.17, OAK);
  signboard(kit, 'door', [0, HEAD + 0.38, 0.1], 1.58, 0.4);
}
