// The saw-tooth roof. A tooth starts low at z = 0 and climbs towards -z, to its glazed north face.
import {
  lerp,
  material,
  patterned,
  rectangle,
  times,
  UP,
  vary,
  type Kit,
  type Outline,
  type Vec2,
  type Vec3,
} from '../../kit';
import { IRON, ROOF_BOARDS, TIMBER } from './materials';
import { PATTERN } from './patterns';

export const BEAM_FOOT = 4.15;
export const VALLEY = 4.5;
const RIDGE = 6.5;
export const TIE = 4.3;
const BEAM_HALF = 0.14;
const PANE_WIDTH = 0.56;
const ACROSS: Vec3 = [1, 0, 0];

export const ZINC = material(0x929ca6, 'plaster', { texel: 0.9 });
const GLAZING_BAR = material(0x4a5356, 'plaster', { single: true, shadow: 'none' });
const PLATE = patterned(0x35383a, PATTERN.boltedPlate, 0.015, {
  texel: 0.5,
  unitPattern: true,
  shadow: 'none',
});

/** A side wall under `count` teeth, from their low end at `from`. `length` is negative if they climb to the left. */
export function gables(from: number, count: number, length: number, foot = 0): Outline {
  const teeth = times(count, (i): Vec2[] => [
    [from + i * length, VALLEY + 0.02],
    [from + (i + 1) * length, RIDGE + 0.02],
  ]);
  return [[from, foot], ...teeth.flat(), [from + count * length, foot]];
}

function northLight(kit: Kit, x0: number, x1: number): void {
  const head = RIDGE - 0.22;
  kit.box(x0, x1, head, RIDGE + 0.06, -0.1, 0.1, TIMBER, 'FUB');
  const panes = Math.round((x1 - x0) / PANE_WIDTH);
  for (let i = 1; i < panes; i++) {
    const x = lerp(x0, x1, i / panes);
    kit.box(x - 0.016, x + 0.016, VALLEY, head, -0.02, 0.02, GLAZING_BAR, 'FLR');
  }
  for (const share of [1 / 3, 2 / 3]) {
    const y = lerp(VALLEY, head, share);
    kit.box(
      x0,
      x1,
      y - 0.014,
      y + 0.014,
      -0.02,
      0.014,
      vary(GLAZING_BAR, { single: false, texel: 1 }),
      'FU',
    );
  }
  kit.opening(
    rectangle(x0 - 0.15, x1 + 0.15, VALLEY, head + 0.04).map(([x, y]): Vec3 => [x, y, -0.02]),
  );
}

function boltedPlates(kit: Kit, x: number, y: number, z: number, half: number): void {
  kit.box(x - 0.096, x + 0.096, y - 0.11, y + 0.11, z - half, z + half, PLATE, 'LR');
}

function truss(kit: Kit, x: number, length: number): void {
  const onRafter = (t: number): Vec3 => [x, lerp(VALLEY, RIDGE, t) - 0.26, -t * length];
  const onTie = (t: number): Vec3 => [x, TIE, -t * length];
  kit.box(
    x - 0.09,
    x + 0.09,
    TIE - 0.12,
    TIE + 0.12,
    BEAM_HALF - length,
    -BEAM_HALF,
    TIMBER,
    'LRUT',
  );
  kit.bar(onRafter(0.03), onRafter(1), 0.22, 0.16, TIMBER, ACROSS);
  kit.box(x - 0.085, x + 0.085, VALLEY - 0.1, RIDGE - 0.1, -length, 0.19 - length, TIMBER, 'FLR');
  kit.bar(onTie(0.95), onRafter(0.6), 0.14, 0.12, TIMBER, ACROSS);
  kit.bar(onTie(0.6), onRafter(0.6), 0.13, 0.13, TIMBER, ACROSS);
  kit.bar(onTie(0.6), onRafter(0.33), 0.11, 0.1, TIMBER, ACROSS);
  for (const t of [0.11, 0.6, 0.9]) boltedPlates(kit, x, TIE, -t * length, 0.21);
  boltedPlates(kit, x, onRafter(0.6)[1] - 0.04, -0.6 * length, 0.16);
  kit.box(x - 0.2, x + 0.2, TIE - 0.11, TIE + 0.13, 0, BEAM_HALF + 0.008 - length, PLATE, 'F');
}

export function valleyBeam(kit: Kit, x0: number, x1: number): void {
  kit.box(x0, x1, BEAM_FOOT, VALLEY + 0.04, -BEAM_HALF, BEAM_HALF, TIMBER, 'FUBT');
}

export function tooth(kit: Kit, x0: number, x1: number, length: number, trusses: number[]): void {
  const climb: Vec3 = [0, RIDGE - VALLEY, -length];
  const span = x1 - x0 + 0.1;
  kit.quad([x1 + 0.05, VALLEY, 0], [-span, 0, 0], climb, ROOF_BOARDS);
  // Its top is seen through the tooth before it, and throws daylight in there.
  kit.quad([x0 - 0.05, VALLEY + 0.05, 0], [span, 0, 0], climb, ZINC);
  for (const t of [0.33, 0.6, 0.82]) {
    const y = lerp(VALLEY, RIDGE, t);
    kit.box(x0, x1, y - 0.18, y + 0.02, -t * length - 0.05, -t * length + 0.05, TIMBER, 'FUB');
  }
  for (const x of [x0 + 0.04, x1 - 0.04])
    kit.bar([x, VALLEY - 0.11, 0], [x, RIDGE - 0.11, -length], 0.2, 0.12, TIMBER, ACROSS);
  for (const x of trusses) truss(kit, x, length);
  kit.at([0, 0, -length], 0, () => {
    valleyBeam(kit, x0, x1);
    northLight(kit, x0, x1);
  });
}

/** On the current wall: a post and brace that carry a valley beam from a corbel at `foot`. */
export function kneeBrace(kit: Kit, x: number, foot: number, z: number): void {
  kit.box(x - 0.11, x + 0.11, foot, BEAM_FOOT, z, z + 0.13, TIMBER, 'FLR');
  kit.bar([x, foot + 0.14, z + 0.04], [x, BEAM_FOOT + 0.08, z + 1], 0.16, 0.15, TIMBER, ACROSS);
  kit.bar([x, BEAM_FOOT + 0.16, z + 0.82], [x, BEAM_FOOT + 0.16, z + 0.9], 0.3, 0.35, IRON, UP);
}
