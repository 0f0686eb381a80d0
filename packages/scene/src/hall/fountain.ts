import { material, TAU, vary, type Kit, type Profile, type Vec3 } from '../kit';
import { CARRARA, GILT, ROSE, WATER } from './materials';

const SPRAY = material(0xb4c8d0, 'glow', { single: true, shadow: 'none' });
const STONE = vary(CARRARA, { texel: 0.12 });

// prettier-ignore
const BASIN: Profile = [[1.5, 0], [1.5, 0.1], [1.4, 0.15], [1.42, 0.42], [1.52, 0.48], [1.52, 0.55], [1.28, 0.55], [1.28, 0.4]];
// prettier-ignore
const STEM: Profile = [[0.42, 0.4], [0.4, 0.6], [0.2, 0.72], [0.27, 0.95], [0.24, 1.1], [0.13, 1.35], [0.22, 1.45]];
// prettier-ignore
const BOWL: Profile = [[0.2, 1.43], [0.5, 1.5], [0.78, 1.64], [0.88, 1.78], [0.95, 1.82], [0.93, 1.86], [0, 1.84]];
const UPPER = { scale: 0.56, lift: 1.62 };
// prettier-ignore
const FINIAL: Profile = [[0.12, 2.64], [0.05, 2.76], [0.13, 2.9], [0.11, 3.02], [0.03, 3.16], [0.01, 3.24]];

/** Threads of water that leave a ring at `from` and come down on a ring at `to`. Both are [radius, y]. */
function threads(
  kit: Kit,
  count: number,
  from: [number, number],
  to: [number, number],
  leap: number,
): void {
  const path = (t: number): Vec3 => [
    0,
    from[1] + leap * t + (to[1] - from[1] - leap) * t * t,
    from[0] + (to[0] - from[0]) * t,
  ];
  for (let i = 0; i < count; i++)
    kit.at([0, 0, 0], ((i + 0.5) / count) * TAU, () =>
      kit.tube(path, t => 0.011 - t * 0.005, SPRAY, 3, leap ? 8 : 4, [1, 0, 0]),
    );
}

/** Two marble bowls over a round basin. */
export function fountain(kit: Kit): void {
  const upper = (profile: Profile): Profile =>
    profile.map(([radius, y]) => [radius * UPPER.scale, y * UPPER.scale + UPPER.lift]);
  kit.lathe(0, 0, BASIN, STONE, 32);
  // prettier-ignore
  kit.lathe(0, 0, [[1.29, 0.47], [0.3, 0.47]], WATER, 32);
  for (const tier of [(profile: Profile) => profile, upper]) {
    kit.lathe(0, 0, tier(STEM), ROSE, 14, true);
    kit.lathe(0, 0, tier(BOWL), STONE, 24, true);
  }
  kit.lathe(0, 0, FINIAL, GILT, 10, true);
  threads(kit, 24, [0.94, 1.83], [1.16, 0.47], 0);
  threads(kit, 14, [0.52, 2.65], [0.7, 1.84], 0);
  threads(kit, 8, [0.01, 3.22], [0.44, 2.65], 2.4);
}
