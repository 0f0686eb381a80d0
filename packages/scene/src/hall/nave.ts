import {
  archOutline,
  lerp,
  QUARTER_TURN,
  rectangle,
  type Kit,
  type Outline,
  type Profile,
  type Vec3,
} from '../kit';
import { archedWindow } from '../parts/windows';
import { PAVING, ROSE, SASH, WALLING, WHITE } from './materials';
import { column, entablature } from './orders';
import {
  BAND,
  BAY_COFFERS,
  COLUMN_HEIGHT,
  COLUMN_LINE,
  HALF_WIDTH,
  lengthOf,
  SPRING,
  VAULT_RADIUS,
  VESTIBULE,
  VESTIBULE_COFFERS,
} from './plan';
import { porch, PORCH_HEIGHT, seat, SURROUND } from './porch';
import { urn } from './urn';
import { band, barrel } from './vault';

export interface Light {
  x: number;
  sill: number;
  spring: number;
  radius: number;
  columns: number;
  rows: number;
}

// prettier-ignore
const SKIRTING: Profile = [[0, 0.05], [0.34, 0.05], [0.4, 0]];
// These stand in for the many bounces that light a white room.
export const VAULT_GLOW: Vec3 = [4.3, 3.4, 2.1];
const NAVE_GLOW: Vec3 = [1.9, 2, 2.2];
const WINDOW_STEPS = 12;

/** A marble wall with arched windows in it. */
export function glazedWall(kit: Kit, outline: Outline, lights: Light[]): void {
  const holes = lights.map(({ x, sill, spring, radius }) =>
    archOutline(x, sill, spring, radius, WINDOW_STEPS),
  );
  kit.face(outline, holes, 0, WALLING);
  for (const { x, sill, spring, radius, columns, rows } of lights) {
    archedWindow(
      kit,
      x,
      sill,
      spring,
      radius,
      { reveal: WHITE, bars: SASH, columns, rows },
      WINDOW_STEPS,
    );
    kit.arch(x, sill, spring, radius, SURROUND, { ...WHITE, texel: 0.3 }, WINDOW_STEPS);
    kit.box(x - radius - 0.18, x + radius + 0.18, sill - 0.1, sill + 0.004, 0, 0.12, WHITE);
  }
  kit.run(outline[0][0], 0, -outline[0][0], 0, SKIRTING, { ...WHITE, texel: 0.25 });
}

function onBothWalls(kit: Kit, build: () => void): void {
  for (const side of [-1, 1]) kit.at([side * HALF_WIDTH, 0, 0], -side * QUARTER_TURN, build);
}

/** A pair of columns at z = 0, with the arch that they carry. */
export function colonnade(kit: Kit): void {
  for (const side of [-1, 1]) column(kit, side * COLUMN_LINE, 0, COLUMN_HEIGHT, 0.34, ROSE);
  onBothWalls(kit, () =>
    kit.box(-0.36, 0.36, 0, COLUMN_HEIGHT, 0, 0.08, { ...WHITE, texel: 0.25 }, 'FLR'),
  );
  band(kit);
}

function shell(kit: Kit, coffers: number, lights: Light[]): void {
  const half = lengthOf(coffers) / 2;
  kit.floor(-HALF_WIDTH, HALF_WIDTH, -half, half, PAVING);
  onBothWalls(kit, () => {
    glazedWall(kit, rectangle(-half, half, 0, COLUMN_HEIGHT + 0.05), lights);
    entablature(kit, (t, y, out) => [lerp(-half, half, t), y, out]);
  });
  barrel(kit, coffers);
  for (const side of [-1, 1]) kit.lamp([side * 1.4, SPRING + 0.4, 0], VAULT_GLOW);
}

export function bay(kit: Kit): void {
  shell(kit, BAY_COFFERS, [
    { x: 0, sill: PORCH_HEIGHT + 0.4, spring: 5.35, radius: 1, columns: 4, rows: 2 },
  ]);
  kit.at([0, 0, lengthOf(BAY_COFFERS) / 2], 0, () => colonnade(kit));
  for (const side of [-1, 1]) porch(kit, side);
  kit.lamp([0, 3.4, -1.9], NAVE_GLOW);
}

const tall = (x: number): Light => ({
  x,
  sill: 0.9,
  spring: 5.4,
  radius: 0.95,
  columns: 3,
  rows: 6,
});

/** It lies towards -z of the current origin, and ends in a great window. */
export function vestibule(kit: Kit): void {
  kit.at([0, 0, -VESTIBULE / 2], 0, () => {
    shell(kit, VESTIBULE_COFFERS, [tall(-1.75), tall(1.75)]);
    onBothWalls(kit, () => seat(kit, 0));
  });
  kit.at([0, 0, -VESTIBULE], 0, () => {
    glazedWall(kit, rectangle(-HALF_WIDTH, HALF_WIDTH, 0, SPRING + VAULT_RADIUS + 0.1), [
      { x: 0, sill: 0.9, spring: SPRING, radius: 2.5, columns: 6, rows: 7 },
    ]);
    kit.at([0, 0, BAND / 2 - 0.02], 0, () => colonnade(kit));
    for (const x of [-3.25, 3.25]) kit.at([x, 0, 0.6], 0, () => urn(kit, 0));
  });
}
