import {
  lerp,
  material,
  seeded,
  TAU,
  vary,
  type Kit,
  type Profile,
  type Vec2,
  type Vec3,
} from '../kit';
import { CARRARA, GILT, ROSE, WATER } from './materials';

const SPRAY = material(0x9db2bc, 'glow', { single: true, shadow: 'none' });
const STONE = vary(CARRARA, { texel: 0.07 });
const WATER_LEVEL = 0.47;
const LOBES = 16;

// prettier-ignore
const BASIN: Profile = [[1.5, 0], [1.5, 0.1], [1.4, 0.15], [1.42, 0.42], [1.52, 0.48], [1.52, 0.55], [1.28, 0.55], [1.28, 0.4]];
// prettier-ignore
const STEM: Profile = [[0.4, 0.4], [0.4, 0.56], [0.36, 0.6], [0.2, 0.64], [0.16, 0.7], [0.22, 0.77], [0.265, 0.86], [0.27, 0.95], [0.23, 1.07], [0.16, 1.2], [0.125, 1.32], [0.17, 1.36], [0.14, 1.4], [0.22, 1.45]];
// prettier-ignore
const BOWL: Profile = [[0.2, 1.43], [0.48, 1.48], [0.7, 1.58], [0.82, 1.69], [0.84, 1.81]];
// prettier-ignore
const LIP: Profile = [[0.8, 1.76], [0.93, 1.78], [0.95, 1.82], [0.92, 1.86], [0, 1.84]];
// prettier-ignore
const FINIAL: Profile = [[0.12, 2.64], [0.05, 2.74], [0.1, 2.8], [0.13, 2.9], [0.11, 3.02], [0.04, 3.15], [0.01, 3.24]];

/** One stem and its fluted bowl, made smaller by `scale` and raised by `lift`. */
function tier(kit: Kit, scale: number, lift: number): void {
  const placed = (profile: Profile): Profile =>
    profile.map(([radius, y]) => [radius * scale, y * scale + lift]);
  const bowl = placed(BOWL);
  kit.lathe(0, 0, placed(STEM), ROSE, 14, true);
  kit.patch(
    (u, v) => {
      const [radius, y] = bowl[Math.round(v * (bowl.length - 1))];
      const swell = 0.03 * Math.cos(u * TAU * LOBES);
      return [
        radius * (1 + swell) * Math.sin(u * TAU),
        y - swell * radius,
        radius * (1 + swell) * Math.cos(u * TAU),
      ];
    },
    LOBES * 4,
    bowl.length - 1,
    STONE,
  );
  kit.lathe(0, 0, placed(LIP), vary(STONE, { texel: 0.12 }), 28, true);
}

/** Threads of water that leave a ring at `from` and come down near a ring at `to`. Both are [radius, y]. */
function threads(kit: Kit, count: number, from: Vec2, to: Vec2, leap: number): void {
  const random = seeded(count);
  for (let i = 0; i < count; i++) {
    const landing = to[0] * lerp(0.95, 1.05, random());
    const girth = lerp(0.004, 0.008, random());
    const path = (t: number): Vec3 => [
      0,
      from[1] + leap * t + (to[1] - from[1] - leap) * t * t,
      lerp(from[0], landing, t),
    ];
    kit.at([0, 0, 0], ((i + random() * 0.6) / count) * TAU, () =>
      kit.tube(path, t => girth * (1 - t * 0.6), SPRAY, 4, leap ? 10 : 3, [1, 0, 0]),
    );
  }
}

/** Two marble bowls over a round basin. */
export function fountain(kit: Kit): void {
  kit.lathe(0, 0, BASIN, CARRARA, 32);
  // prettier-ignore
  kit.lathe(0, 0, [[1.29, WATER_LEVEL], [0.3, WATER_LEVEL]], WATER, 32);
  tier(kit, 1, 0);
  tier(kit, 0.56, 1.62);
  kit.lathe(0, 0, FINIAL, GILT, 10, true);
  threads(kit, 44, [0.95, 1.82], [1.06, WATER_LEVEL], 0);
  threads(kit, 24, [0.53, 2.64], [0.62, 1.84], 0);
  threads(kit, 12, [0.01, 3.22], [0.4, 2.65], 2.4);
}
