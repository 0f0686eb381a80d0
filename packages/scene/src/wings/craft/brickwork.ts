import {
  archOutline,
  lerp,
  material,
  rectangle,
  vary,
  type Kit,
  type Outline,
  type Vec3,
} from '../../kit';
import { SANDSTONE, VOUSSOIRS, WHITEWASH } from './materials';
import { BEAM_FOOT, kneeBrace } from './roof';

export const PIER_HALF = 0.25;
const CORBEL = 3.15;
const REVEAL = 0.3;
const HEAD_STEPS = 14;
const PANE = { width: 0.4, height: 0.5 };
const STEEL_BAR = material(0x3c4547, 'plaster', { shadow: 'thin', single: true });
const LIMED_REVEAL = material(0xc9c4b8, 'plaster', { texel: 0.16 });

/** A brick pier whose corbel carries a valley beam. Its stone base stands `baseDepth` out. */
export function pier(kit: Kit, x: number, baseDepth: number): void {
  const [x0, x1] = [x - PIER_HALF, x + PIER_HALF];
  kit.box(x0, x1, 0.9, BEAM_FOOT, 0, 0.18, WHITEWASH, 'FLR');
  kit.box(x0, x1, 0, 0.9, 0, baseDepth, WHITEWASH, 'FLR');
  kit.box(x0 - 0.015, x1 + 0.015, 0.9, 0.97, 0, baseDepth + 0.025, SANDSTONE);
  kit.box(x0 - 0.01, x1 + 0.01, 0, 0.13, 0, baseDepth + 0.015, SANDSTONE, 'FLRT');
  kit.box(x - 0.16, x + 0.16, CORBEL - 0.12, CORBEL, 0.18, 0.36, SANDSTONE);
  kit.box(x - 0.13, x + 0.13, CORBEL - 0.22, CORBEL - 0.12, 0.18, 0.27, SANDSTONE, 'FLRU');
  kneeBrace(kit, x, CORBEL, 0.18);
}

export interface MillWindow {
  x: number;
  half: number;
  sill: number;
  spring: number;
  rise: number;
}

export const windowHole = ({ x, half, sill, spring, rise }: MillWindow): Outline =>
  archOutline(x, sill, spring, half, HEAD_STEPS, rise);

/** A grid of steel under a shallow arch of bare brick, for a hole of `windowHole`. */
export function millWindow(kit: Kit, { x, half, sill, spring, rise }: MillWindow): void {
  const [x0, x1, z] = [x - half, x + half, 0.06 - REVEAL];
  const line = (profile: Outline, finish = LIMED_REVEAL) => {
    kit.run(x0, sill, x0, spring, profile, finish);
    kit.arc(x, spring, half, rise, profile, finish, HEAD_STEPS);
    kit.run(x1, spring, x1, sill, profile, finish);
  };
  line([
    [0, -REVEAL],
    [0, 0],
  ]);
  line(
    [
      [-0.06, z - 0.03],
      [-0.06, z + 0.035],
      [0, z + 0.035],
    ],
    STEEL_BAR,
  );
  kit.arc(
    x,
    spring,
    half,
    rise,
    [
      [0, 0],
      [0, 0.02],
      [0.24, 0.02],
      [0.24, 0],
    ],
    VOUSSOIRS,
    HEAD_STEPS,
  );
  kit.box(x0 - 0.08, x1 + 0.08, sill - 0.09, sill + 0.006, -REVEAL, 0.08, SANDSTONE);

  const columns = 3 * Math.round((2 * half) / PANE.width / 3);
  for (let i = 1; i < columns; i++) {
    const across = (2 * i) / columns - 1;
    const top = spring + rise * Math.sqrt(1 - across * across);
    const at = x + across * half;
    kit.bar([at, sill, z], [at, top, z], i % 3 ? 0.026 : 0.06, 0.05, STEEL_BAR);
  }
  const rows = Math.round((spring - sill) / PANE.height);
  for (let j = 0; j <= rows; j++) {
    const y = lerp(sill + 0.03, spring, j / rows);
    kit.bar(
      [x0, y, z],
      [x1, y, z],
      j % rows ? 0.026 : 0.06,
      0.04,
      vary(STEEL_BAR, { single: false, texel: 1 }),
    );
  }
  kit.opening(
    rectangle(x0 - 0.02, x1 + 0.02, sill, spring + rise + 0.02).map(
      ([u, y]): Vec3 => [u, y, -REVEAL],
    ),
  );
  kit.sunShaft([x0, sill + 0.3, z], [x1, spring + rise, z]);
}
