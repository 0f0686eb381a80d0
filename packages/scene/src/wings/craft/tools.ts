// Hand tools, as cut-outs that hang on the wall. Each is drawn about its peg, and hangs below y = 0.
import {
  BRASS,
  circle,
  material,
  rectangle,
  shade,
  times,
  type Kit,
  type Material,
  type Outline,
  type Vec2,
} from '../../kit';
import { BEECH, IRON, ROPE, tiny } from './materials';

interface Part {
  outline: Outline;
  holes?: Outline[];
  finish: Material;
  /** How far its face stands off the wall. */
  z: number;
}
interface Tool {
  width: number;
  parts: Part[];
}

const STEEL = tiny(material(0x565e66, 'paint'));
const FORGED = tiny(shade(IRON, 1.3));
const ASH = tiny(shade(BEECH, 0.8));
const ROSEWOOD = tiny(material(0x5e3a2a, 'wood'));
const SHADOW = tiny(material(0xa3a4a2, 'plaster'));

/** From x, y pairs in centimetres. */
const drawn = (...cm: number[]): Outline =>
  times(cm.length / 2, (i): Vec2 => [cm[i * 2] / 100, cm[i * 2 + 1] / 100]);
/** The right half of a shape, from the top down, and its mirror image. */
const mirrored = (...cm: number[]): Outline => {
  const right = drawn(...cm);
  return [...right, ...right.map(([x, y]): Vec2 => [-x, y]).reverse()];
};
const moved = (outline: Outline, dx: number, dy = 0): Outline =>
  outline.map(([x, y]) => [x + dx, y + dy]);
const blade = (outline: Outline, finish = STEEL): Part => ({ outline, finish, z: 0.03 });
const grip = (outline: Outline, finish = ASH, holes?: Outline[]): Part => ({
  outline,
  finish,
  holes,
  z: 0.045,
});

const SAW_HANDLE = grip(
  drawn(-7, 2, -3, 0, 3, 1, 7, 4, 6, -3, 8, -12, 5, -19, -2, -21, -7, -15, -5, -6),
  ROSEWOOD,
  [drawn(-2.5, -5, 3, -4, 4, -9, -2.5, -10)],
);

// prettier-ignore
const TOOLS = {
  ripSaw: { width: 0.24, parts: [blade(drawn(-9, -14, 8, -14, 4, -72, -3, -74)), SAW_HANDLE] },
  tenonSaw: { width: 0.22, parts: [blade(drawn(-8, -15, 5, -15, 5, -52, -7, -52)), { ...grip(drawn(3.5, -18, 6.5, -18, 6.5, -53, 3.5, -53), tiny(BRASS)), z: 0.038 }, SAW_HANDLE] },
  mallet: { width: 0.26, parts: [blade(mirrored(2, 2, 1.5, -28, 2.2, -42), ASH), grip(mirrored(10, -1, 8.5, -13), ROSEWOOD)] },
  hammer: { width: 0.22, parts: [blade(mirrored(1.2, -3, 1.2, -20, 2, -38), ASH), grip(drawn(-8, 0, -4, -0.8, 3, 0.5, 7, -2, 10, -7, 5, -4, 2, -5, -4, -4, -8, -5), FORGED)] },
  square: { width: 0.34, parts: [blade(drawn(-13, 0, -8, 0, -8, -50, -13, -50)), grip(drawn(-13.5, 0.5, 14, 0.5, 14, -6, -13.5, -6), ROSEWOOD)] },
  axe: { width: 0.3, parts: [blade(drawn(-8, 2, -4, 2, -4, -22, -2, -48, -3, -62, -8, -60, -6, -47, -8, -22), ASH), grip(drawn(-11, -1, -2, -1, 10, 3, 12, -6, 10, -16, 3, -11, -2, -8, -11, -8), FORGED)] },
  dividers: { width: 0.3, parts: [blade(drawn(-2, -2, 2, -2, 12, -46, 0, -9, -12, -46), FORGED), grip(circle(0, -0.03, 0.03, 8), tiny(BRASS))] },
  brace: { width: 0.26, parts: [blade(drawn(-7, -3, -5, -3, -5, -11, 6, -12, 8, -15, 8, -27, 6, -30, -5, -31, -5, -42, -6, -56, -7, -42, -7, -29, 5, -28, 6, -26, 6, -16, 5, -14, -7, -13), FORGED), grip(moved(mirrored(3, 1, 5, -2, 1.5, -6), -0.06), ROSEWOOD), grip(moved(mirrored(1.5, -16, 2.6, -21, 1.5, -26), 0.07), ROSEWOOD)] },
  chisels: { width: 0.46, parts: times(5, i => [blade(moved(mirrored(0.6, -14, 0.7 + i * 0.3, -19, 0.7 + i * 0.3, -29 - i * 2.5), (i - 2) * 0.085)), grip(moved(mirrored(1.4, 1, 2.1, -5, 1.3, -15), (i - 2) * 0.085))]).flat() },
  bowSaw: { width: 0.76, parts: [blade(rectangle(-0.3, 0.3, -0.41, -0.385)), blade(rectangle(-0.3, 0.3, -0.03, -0.018), tiny(ROPE)), blade(rectangle(-0.28, 0.28, -0.21, -0.175), ASH), ...[-1, 1].map(side => grip(drawn(31, 2, 34, 0, 30, -18, 33, -44, 29, -44, 26, -19).map(([x, y]): Vec2 => [x * side, y]))), grip(drawn(-1, 2, 1.5, 2, 3, -25, 0, -25), ROSEWOOD)] },
  drawknife: { width: 0.52, parts: [blade(drawn(-21, -14, -20, -1, 20, -1, 21, -14, 19, -14, 18, -3, 14, -7, -14, -7, -18, -3, -19, -14)), ...[-0.2, 0.2].map(x => grip(moved(mirrored(1.3, -12, 2.6, -21, 1.5, -26), x), ROSEWOOD))] },
  plane: { width: 0.62, parts: [blade(drawn(2, -8, 6, -8, -2, 5, -5, 3), FORGED), blade(drawn(-21, -8, -20, -1, -22, 3, -14, 3, -10, -3, -9, -8), ROSEWOOD), grip(drawn(-27, -7, 25, -7, 27, -9, 27, -16, -27, -16))] },
} satisfies Record<string, Tool>;

const RACKS: (keyof typeof TOOLS)[][] = [
  ['dividers', 'bowSaw', 'mallet', 'chisels', 'brace', 'tenonSaw', 'ripSaw', 'square', 'hammer'],
  ['ripSaw', 'ripSaw', 'tenonSaw', 'plane', 'axe', 'drawknife', 'hammer', 'mallet', 'dividers'],
  ['square', 'chisels', 'hammer', 'drawknife', 'brace', 'bowSaw', 'axe', 'mallet', 'tenonSaw'],
];
const GAP = 0.07;

function hang(kit: Kit, { parts }: Tool): void {
  for (const { outline, holes = [], finish, z } of parts) {
    kit.face(outline, holes, z, finish);
    // The lightmap is too coarse for their shadows.
    const fallen = (ring: Outline) => moved(ring, 0.012, -0.022);
    kit.face(fallen(outline), holes.map(fallen), z / 5, SHADOW);
  }
}

/** As many tools as fit, on a rail at height `y`. */
export function toolRack(
  kit: Kit,
  x0: number,
  x1: number,
  y: number,
  rail: Material,
  variant: number,
): void {
  const tools: Tool[] = [];
  let taken = 0;
  for (const name of RACKS.flatMap((_, i) => RACKS[(variant + i) % RACKS.length])) {
    if (taken + TOOLS[name].width + GAP > x1 - x0) continue;
    tools.push(TOOLS[name]);
    taken += TOOLS[name].width + GAP;
  }
  kit.box(x0, x1, y - 0.035, y + 0.055, 0, 0.022, rail, 'FU');
  const stretch = (x1 - x0) / taken;
  let x = x0;
  for (const tool of tools) {
    const room = (tool.width + GAP) * stretch;
    kit.at([x + room / 2, y, 0], 0, () => hang(kit, tool));
    x += room;
  }
}
