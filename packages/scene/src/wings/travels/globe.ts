import { add, BRASS, patterned, TAU, vary, type Kit, type Profile, type Vec3 } from '../../kit';
import { FINE_BRASS, PATTERN, STONE, TEAK } from './materials';

const RADIUS = 1;
const CENTRE: Vec3 = [0, 2, 0];
const TILT = 0.41;
/** In turns: the Atlantic faces the entrance. */
const SPIN = 0.5;
const MAP = patterned(0x5c7478, PATTERN.globe, 0.006, { unitPattern: true });
const RINGS = vary(BRASS, { texel: 0.25 });

// prettier-ignore
const STEPS: Profile = [[1.12, 0], [1.12, 0.08], [1.1, 0.1], [0.92, 0.1], [0.92, 0.18], [0.9, 0.2], [0, 0.2]];
// prettier-ignore
const BALUSTER: Profile = [[0.6, 0.2], [0.6, 0.26], [0.5, 0.29], [0.3, 0.35], [0.18, 0.46], [0.16, 0.54], [0.26, 0.62], [0.27, 0.68], [0.15, 0.75], [0.12, 0.8]];

function tilted([x, y, z]: Vec3): Vec3 {
  return add(CENTRE, [
    x * Math.cos(TILT) + y * Math.sin(TILT),
    y * Math.cos(TILT) - x * Math.sin(TILT),
    z,
  ]);
}

// prettier-ignore
const band = (wide: number, half: number): Profile => [[0, -half], [0, half], [wide, half], [wide, -half], [0, -half]];

/** Two metres across, in brass rings on a turned foot. */
export function globe(kit: Kit): void {
  kit.lathe(0, 0, STEPS, vary(STONE, { texel: 0.08 }), 32);
  kit.lathe(0, 0, BALUSTER, TEAK, 18, true);
  // prettier-ignore
  kit.lathe(0, 0, [[0.13, 0.78], [0.17, 0.81], [0.1, 0.85], [0.07, 0.92]], FINE_BRASS, 12, true);
  kit.patch(
    (u, v) => {
      const [ring, east] = [Math.sin(v * Math.PI) * RADIUS, (u + SPIN) * TAU];
      return tilted([
        ring * Math.sin(east),
        -Math.cos(v * Math.PI) * RADIUS,
        ring * Math.cos(east),
      ]);
    },
    36,
    18,
    MAP,
  );
  const meridian = RADIUS + 0.05;
  const equator = RADIUS + 0.125;
  kit.arc(0, CENTRE[1], meridian, meridian, band(0.075, 0.022), RINGS, 40, 0, 2);
  kit.sweep(
    (t, out, y) =>
      tilted([-Math.cos(t * TAU) * (equator + out), y, -Math.sin(t * TAU) * (equator + out)]),
    40,
    band(0.12, 0.022),
    RINGS,
  );
  kit.rod(tilted([0, -1.1, 0]), tilted([0, 1.2, 0]), 0.02, FINE_BRASS);
  kit.ball(tilted([0, 1.22, 0]), 0.05, FINE_BRASS);
}
