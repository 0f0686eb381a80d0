// The promenade's ceiling: a starry sail dome over each bay, between gilt-edged arches.
import { archOutline, TAU, type Kit, type Profile, type Vec3 } from '../../kit';
import { bead } from './joinery';
import { GILT, IVORY, LEAF, STARS, SUNBURST } from './materials';
import { layPattern } from './patterns';

export const HALF_WIDTH = 2.6;
export const SPRING = 3.6;
const ARCH_RISE = 1.4;
export const CROWN = SPRING + ARCH_RISE * 2;
const STEPS = 12;
const STAR_DENSITY = 1.25;

/** About the current origin, `half` to either end. */
export function sailDome(kit: Kit, half: number): void {
  // One arch slid along another has flat facets, on which the bake leaves no blotches.
  const place = (u: number, v: number): Vec3 => [
    -Math.cos(u * Math.PI) * HALF_WIDTH,
    SPRING + ARCH_RISE * (Math.sin(u * Math.PI) + Math.sin(v * Math.PI)),
    -Math.cos(v * Math.PI) * half,
  ];
  const unrolled = (t: number, reach: number) =>
    STAR_DENSITY * (ARCH_RISE * t * Math.PI - (reach - ARCH_RISE) * Math.cos(t * Math.PI));
  layPattern(kit, kit.patch(place, STEPS, STEPS, STARS), (u, v) => [
    unrolled(u, HALF_WIDTH),
    unrolled(v, half),
  ]);
  const star = (u: number, v: number): Vec3 => {
    const reach = v * (0.36 + 0.16 * Math.cos(u * TAU * 8));
    return [reach * Math.sin(u * TAU), CROWN - 0.17 + 0.08 * v, reach * Math.cos(u * TAU)];
  };
  kit.patch(star, 16, 1, LEAF);
}

/** Fills the arch that a dome leaves on the current wall. */
export function lunette(kit: Kit, half: number): void {
  kit.at([0, SPRING, 0], 0, () => {
    kit.face(archOutline(0, -0.05, 0, half + 0.03, STEPS, ARCH_RISE + 0.03), [], 0, SUNBURST);
    // prettier-ignore
    kit.arc(0, 0, half, ARCH_RISE, [[-0.2, 0], [-0.18, 0.07], [0.03, 0.07]], IVORY, STEPS);
  });
}

/** Across the promenade, at the current origin. */
export function crossArch(kit: Kit): void {
  const arc = (profile: Profile, finish = IVORY) =>
    kit.arc(0, SPRING, HALF_WIDTH, ARCH_RISE, profile, finish, 20);
  for (const yaw of [0, Math.PI]) {
    kit.at([0, 0, 0], yaw, () => {
      // prettier-ignore
      arc([[-0.2, 0], [-0.2, 0.17], [0.14, 0.17]]);
      arc(
        bead(0.17, 0.06).map(([out, z]) => [out - 0.19, z]),
        GILT,
      );
    });
  }
}
