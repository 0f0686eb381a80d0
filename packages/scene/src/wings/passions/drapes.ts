import { lerp, QUARTER_TURN, TAU, type Kit, type Material, type Vec3 } from '../../kit';
import { layPattern } from './patterns';

export interface Drapes {
  /** To the outer edges, either side of x = 0. */
  half: number;
  top: number;
  tie: number;
  bottom: number;
  /** Of one curtain, at the top and at the tie. */
  width: number;
  gathered: number;
  z: number;
  folds: number;
  /** Of the modelled folds. Without it they are only drawn. */
  depth?: number;
}

/** A pair of curtains, tied back. */
export function drapes(kit: Kit, pair: Drapes, velvet: Material): void {
  const { half, top, tie, bottom, width, gathered, z, folds, depth = 0 } = pair;
  const [rowsBelow, rows] = depth ? [2, 10] : [1, 5];
  const tieAt = rowsBelow / rows;
  const heightAndReach = (v: number): [number, number] => {
    if (v <= tieAt)
      return [lerp(bottom, tie, v / tieAt), gathered * (1.3 - 0.3 * (v / tieAt) ** 2)];
    const up = ((v - tieAt) / (1 - tieAt)) ** 1.5;
    return [lerp(tie, top, up), lerp(gathered, width, Math.sin(up * QUARTER_TURN) ** 0.8)];
  };
  for (const side of [-1, 1]) {
    const inward = (u: number) => (side < 0 ? u : 1 - u);
    const place = (u: number, v: number): Vec3 => {
      const [y, reach] = heightAndReach(v);
      return [side * (half - reach * inward(u)), y, z + depth * Math.cos(inward(u) * folds * TAU)];
    };
    const chart = kit.patch(place, depth ? folds * 4 : 4, rows, velvet);
    layPattern(kit, chart, (u, v) => [
      inward(u) * folds,
      (1 - inward(u)) * heightAndReach(v)[1] * (depth ? 0.7 : 1.6),
    ]);
  }
}

/** A row of `count` swags across x = 0, which hang from the height `topAt(x)`. */
export function swags(
  kit: Kit,
  { half, count, drop, z }: { half: number; count: number; drop: number; z: number },
  topAt: (x: number) => number,
  velvet: Material,
): void {
  const large = drop > 0.8;
  for (let i = 0; i < count; i++) {
    const hang = (u: number) => drop * (0.42 + 0.58 * Math.sin(u * Math.PI));
    const place = (u: number, v: number): Vec3 => {
      const x = lerp(-half, half, (i + u) / count);
      const belly = Math.sin(u * Math.PI) * Math.sin((0.2 + 0.8 * v) * Math.PI);
      return [x, topAt(x) - (1 - v) * hang(u), z + belly * drop * 0.12];
    };
    const chart = kit.patch(place, large ? 10 : 6, large ? 4 : 2, velvet);
    layPattern(kit, chart, (_, v) => [v * (large ? 6 : 4), v * (large ? 0.75 : 0.7)]);
  }
}
