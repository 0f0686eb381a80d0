import {
  archOutline,
  BRASS,
  material,
  QUARTER_TURN,
  shade,
  vary,
  type Kit,
  type Profile,
} from '../../kit';
import { panelBead } from '../../parts/joinery';
import { signboard } from './signboard';
import { TRIM, WALNUT } from './materials';

const HALF = 0.72;
const HEAD = 2.06;
const FAN = { foot: HEAD + 0.07, rise: 0.44 };
const LINTEL = 2.64;
const FACE = 0.05;

const LEAF = material(0x70523a, 'wood');
const SASH = vary(shade(LEAF, 0.8), { texel: 0.5 });
const FINE_BRASS = vary(BRASS, { texel: 0.5 });
const LIT_GLASS = material(0xb08c52, 'glow', { single: true });
/** From the bottom up: the lamp behind hangs high. */
const PANES = [0x8c6a3c, 0x987442, 0xa48048].map(hex => material(hex, 'glow', { single: true }));

// prettier-ignore
const BAR: Profile = [[-0.012, FACE + 0.006], [0, FACE + 0.022], [0.012, FACE + 0.006]];
// prettier-ignore
const JAMB: Profile = [[0, 0], [0, 0.1], [0.04, 0.1], [0.05, 0.085], [0.12, 0.09], [0.15, 0.13], [0.18, 0.13], [0.18, 0]];

function leaf(kit: Kit, side: number): void {
  const middle = (side * HALF) / 2;
  const [x0, x1] = [middle - 0.235, middle + 0.235];
  const [sill, head] = [1.06, HEAD - 0.13];
  kit.box(middle - HALF / 2 + 0.004, middle + HALF / 2 - 0.004, 0.01, HEAD, 0, FACE, LEAF, 'F');
  const pane = (head - sill) / PANES.length;
  PANES.forEach((glass, i) => {
    const y = sill + i * pane;
    kit.box(x0, x1, y, y + pane, 0, FACE + 0.005, glass, 'F');
    if (i) kit.run(x0, y, x1, y, BAR, SASH);
  });
  panelBead(kit, x0, x1, sill, head, FACE, shade(LEAF, 1.15));
  kit.run(middle, sill, middle, head, BAR, SASH);
  kit.box(x0, x1, 0.3, 0.8, 0, FACE + 0.005, shade(LEAF, 0.84), 'F');
  panelBead(kit, x0, x1, 0.3, 0.8, FACE, shade(LEAF, 1.15));
  kit.box(x0 - 0.08, x1 + 0.08, 0.03, 0.17, 0, FACE + 0.005, shade(FINE_BRASS, 0.85), 'F');
  kit.ball([side * 0.065, 0.94, FACE + 0.04], 0.034, FINE_BRASS, 8, 4);
}

function fanlight(kit: Kit): void {
  const { foot, rise } = FAN;
  const reach = HALF - 0.07;
  kit.box(-HALF, HALF, HEAD, LINTEL, 0, FACE, LEAF, 'F');
  kit.box(-HALF, HALF, HEAD, foot, 0, FACE + 0.035, WALNUT, 'FTU');
  kit.face(archOutline(0, foot - 0.01, foot, reach, 14, rise), [], FACE + 0.005, LIT_GLASS);
  kit.arc(0, foot, reach, rise, BAR, FINE_BRASS);
  kit.arc(0, foot, reach * 0.3, rise * 0.3, BAR, SASH, 6);
  for (let spoke = 1; spoke < 6; spoke++) {
    const [x, y] = [
      Math.cos((spoke / 6) * Math.PI) * reach,
      Math.sin((spoke / 6) * Math.PI) * rise,
    ];
    kit.run(x * 0.3, foot + y * 0.3, x, foot + y, BAR, SASH);
  }
}

/** It hangs below the main sign, so that it hides none of that from the side. */
export function sideSign(kit: Kit): void {
  const [x, y, out] = [-HALF - 0.09, 2.45, 0.68];
  kit.rod([x, y + 0.21, 0.1], [x, y + 0.21, out + 0.52], 0.012, FINE_BRASS, 5);
  kit.ball([x, y + 0.21, out + 0.53], 0.025, FINE_BRASS, 6, 3);
  for (const z of [out - 0.35, out + 0.35])
    kit.rod([x, y + 0.16, z], [x, y + 0.21, z], 0.007, FINE_BRASS, 4);
  for (const side of [-1, 1])
    kit.at([x, 0, out], side * QUARTER_TURN, () => signboard(kit, 'door', y, 0.94, 0.3, 0));
}

/** Glazed walnut leaves under a fanlight, with lamplight behind them. */
export function door(kit: Kit): void {
  kit.box(-HALF, HALF, 0, HEAD, 0, FACE - 0.015, shade(LEAF, 0.3), 'F');
  for (const side of [-1, 1]) {
    leaf(kit, side);
    const x = side * (HALF + 0.09);
    kit.box(x - 0.1, x + 0.1, 0, 0.24, 0, 0.145, TRIM, 'FLRT');
  }
  fanlight(kit);
  kit.run(-HALF, 0.24, -HALF, LINTEL, JAMB, TRIM);
  kit.run(HALF, LINTEL, HALF, 0.24, JAMB, TRIM);
  kit.box(-0.92, 0.92, LINTEL, 3.06, 0, 0.14, TRIM, 'FLRU');
  kit.box(-0.95, 0.95, 3.06, 3.1, 0, 0.2, TRIM);
  signboard(kit, 'door', 2.85, 1.74, 0.35, 0.14);
}
