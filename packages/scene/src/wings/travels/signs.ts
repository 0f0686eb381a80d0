import { add, patterned, TAU, type Kit, type Vec3 } from '../../kit';
import { ENAMEL, FINE_BRASS, IVORY, PATTERN, SIGN_INK, SOOT } from './materials';

const DIAL = patterned(0xe8d8b4, PATTERN.dial, 0.006, {
  unitPattern: true,
  shadow: 'none',
  texel: 0.3,
});
const HANDS = [
  { turn: 0.655, reach: 0.5, wide: 0.07 },
  { turn: 0.86, reach: 0.82, wide: 0.045 },
];

/** A lit station clock about the current origin, whose case reaches back to z = 0. */
export function clock(kit: Kit, radius: number): void {
  const z = 0.1;
  const dial = kit.patch(
    (u, v) => [Math.sin(u * TAU) * radius * v, Math.cos(u * TAU) * radius * v, z],
    32,
    2,
    DIAL,
    [0, 0, 1],
  );
  // The dial is turned, but its pattern is drawn on a square.
  for (let vertex = dial.firstVertex; vertex < dial.endVertex; vertex++) {
    const [u, v] = kit.grain.subarray(vertex * 2);
    kit.grain.set(
      [0.5 + (Math.sin(u * TAU) * v) / 2, 0.5 + (Math.cos(u * TAU) * v) / 2],
      vertex * 2,
    );
  }
  // prettier-ignore
  kit.arc(0, 0, radius, radius, [[-0.02, z], [0.02 * radius, z + 0.06], [0.09 * radius, z + 0.07], [0.15 * radius, z], [0.15 * radius, 0]], FINE_BRASS, 32, 0, 2);
  HANDS.forEach(({ turn, reach, wide }, i) => {
    const hub: Vec3 = [0, 0, z + 0.02 + i * 0.015];
    const pointing: Vec3 = [Math.sin(turn * TAU), Math.cos(turn * TAU), 0];
    kit.bar(
      add(hub, pointing, -0.14 * radius),
      add(hub, pointing, reach * radius),
      wide * radius,
      0.008,
      SOOT,
    );
  });
}

/** An enamel nameboard about the current origin, whose rim reaches back to z = 0. */
export function nameboard(kit: Kit, says: 'door' | 'title', width: number, height: number): void {
  const [x, y, z, rim] = [width / 2, height / 2, 0.02, height * 0.08];
  kit.box(-x, x, -y, y, 0, z, ENAMEL, 'F');
  // prettier-ignore
  kit.border(-x, x, -y, y, [[0, z], [rim * 0.4, z + 0.015], [rim, z + 0.01], [rim, 0]], IVORY);
  kit.sign(says, [0, 0, z + 0.008], width * 0.94, height * 0.92, SIGN_INK);
}

/** Builds a thing twice, back to back. */
export function bothWays(kit: Kit, centre: Vec3, yaw: number, build: () => void): void {
  for (const turn of [0, Math.PI]) kit.at(centre, yaw + turn, build);
}
