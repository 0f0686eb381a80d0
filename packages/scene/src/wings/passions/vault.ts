// The promenade's ceiling: a starry sail dome over each bay, between gilt-edged arches.
import { archOutline, lerp, patterned, type Kit, type Profile, type Vec3 } from '../../kit';
import { bead } from './joinery';
import { GILT, IVORY, STARS } from './materials';
import { layPattern, PATTERN } from './patterns';

export const HALF_WIDTH = 2.6;
export const SPRING = 3.6;
const ARCH_RISE = 1.4;
export const CROWN = SPRING + ARCH_RISE * Math.SQRT2;
const STEPS = 12;
const SUNBURST = patterned(0x2c3866, PATTERN.sunburst, 0.014, { texel: 0.25 });

/** About the current origin, `half` to either end. */
export function sailDome(kit: Kit, half: number): void {
  const place = (u: number, v: number): Vec3 => {
    const [across, along] = [-Math.cos(u * Math.PI), -Math.cos(v * Math.PI)];
    const y = SPRING + ARCH_RISE * Math.sqrt(Math.max(0, 2 - across ** 2 - along ** 2));
    return [across * HALF_WIDTH, y, along * half];
  };
  layPattern(kit, kit.patch(place, STEPS, STEPS, STARS), (u, v) => {
    const [x, y, z] = place(u, v);
    // Spreads the stars where the dome is steep, and draws them smaller than in the auditorium.
    const spread = 1.35 * lerp(1, 1.45, (CROWN - y) / (CROWN - SPRING));
    return [x * spread + 20, z * spread + 20];
  });
  // prettier-ignore
  kit.lathe(0, 0, [[0, CROWN - 0.16], [0.12, CROWN - 0.08], [0.36, CROWN - 0.07], [0.42, CROWN]], GILT, 12, true);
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
    kit.arc(0, SPRING, HALF_WIDTH, ARCH_RISE, profile, finish, 16);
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
