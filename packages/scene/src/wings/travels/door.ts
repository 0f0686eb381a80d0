import {
  archOutline,
  BRASS,
  lerp,
  material,
  QUARTER_TURN,
  shade,
  type Kit,
  type Profile,
} from '../../kit';
import { panelBead } from '../../parts/joinery';
import { FINE_BRASS, STONE, TEAK } from './materials';
import { bothWays, nameboard } from './signs';

const HALF = 0.72;
const HEAD = 2.16;
const FANLIGHT = { foot: 2.64, rise: 0.36 };
const LEAF_Z = 0.05;
const LIT_GLASS = material(0xb4844a, 'glow', { single: true, shadow: 'none' });
const CURTAIN = material(0x966438, 'glow', { single: true, shadow: 'none' });
const PLEATS = 10;
const VARNISH = shade(TEAK, 1.2);
// prettier-ignore
const CASING: Profile = [[0, 0.02], [0, 0.1], [0.06, 0.1], [0.07, 0.13], [0.1, 0.13], [0.1, 0]];

function leaf(kit: Kit, side: number): void {
  const middle = (side * HALF) / 2;
  const [x0, x1, z] = [middle - HALF / 2 + 0.004, middle + HALF / 2 - 0.004, LEAF_Z];
  const [sill, spring, radius] = [1.12, 1.8, 0.22];
  kit.box(x0, x1, 0, HEAD, 0, z, VARNISH, 'F');
  kit.box(x0 + 0.02, x1 - 0.02, 0.02, 0.2, z, z + 0.005, BRASS, 'F');
  panelBead(kit, x0 + 0.15, x1 - 0.15, 0.36, 0.86, z, shade(VARNISH, 1.15));
  kit.face(archOutline(middle, sill, spring, radius, 8), [], z + 0.005, LIT_GLASS);
  // prettier-ignore
  kit.arch(middle, sill, spring, radius, [[-0.005, z], [0.012, z + 0.025], [0.03, z]], FINE_BRASS, 8);
  kit.box(
    middle - radius - 0.03,
    middle + radius + 0.03,
    sill - 0.03,
    sill,
    z,
    z + 0.025,
    FINE_BRASS,
    'FT',
  );
  // A café curtain, lit from behind.
  for (let pleat = 0; pleat < PLEATS; pleat++) {
    const x = lerp(middle - radius, middle + radius, pleat / PLEATS);
    kit.box(
      x,
      x + (2 * radius) / PLEATS,
      sill,
      1.46,
      z,
      z + 0.009,
      shade(CURTAIN, pleat % 2 ? 1 : 0.88),
      'F',
    );
  }
  kit.box(middle - 0.008, middle + 0.008, sill, spring + radius, z, z + 0.014, VARNISH, 'F');
  for (const y of [1.46, spring])
    kit.box(middle - radius, middle + radius, y - 0.008, y + 0.008, z, z + 0.018, VARNISH, 'F');
  kit.tube(
    t => [
      side * 0.06,
      0.88 + t * 0.32,
      z + Math.sin(t * Math.PI) ** 2 * 0.03 + Math.sin(t * Math.PI) * 0.03,
    ],
    () => 0.012,
    FINE_BRASS,
    5,
    4,
    [1, 0, 0],
  );
}

function fanlight(kit: Kit): void {
  const { foot, rise } = FANLIGHT;
  kit.face(archOutline(0, foot - 0.01, foot, HALF, 12, rise), [], 0.03, LIT_GLASS);
  kit.arc(0, foot, HALF, rise, CASING, STONE, 12);
  kit.face(archOutline(0, foot - 0.01, foot, 0.16, 6, 0.11), [], 0.055, FINE_BRASS);
  for (let ray = 1; ray < 8; ray++) {
    const angle = (ray / 8) * Math.PI;
    kit.bar(
      [0, foot, 0.04],
      [Math.cos(angle) * HALF, foot + Math.sin(angle) * rise, 0.04],
      0.016,
      0.012,
      VARNISH,
    );
  }
}

/** A waiting room's glazed teak doors, under a nameboard. */
export function door(kit: Kit): void {
  for (const side of [-1, 1]) {
    const x = side * (HALF + 0.08);
    leaf(kit, side);
    kit.box(x - 0.08, x + 0.08, 0.24, HEAD, 0, 0.12, STONE, 'FLR');
    kit.box(x - 0.1, x + 0.1, 0, 0.24, 0, 0.15, STONE, 'FLRT');
  }
  kit.box(-0.9, 0.9, HEAD, FANLIGHT.foot - 0.04, 0, 0.13, STONE, 'FLRU');
  kit.box(-0.94, 0.94, FANLIGHT.foot - 0.04, FANLIGHT.foot, 0, 0.18, STONE);
  kit.at([0, HEAD + 0.22, 0.13], 0, () => nameboard(kit, 'door', 1.62, 0.34));
  fanlight(kit);
}

/** It hangs out over the platform. */
export function sideSign(kit: Kit): void {
  const [x, arm] = [0.9, 3.04];
  kit.rod([x, arm, 0], [x, arm, 1.3], 0.014, FINE_BRASS);
  kit.ball([x, arm, 1.31], 0.03, FINE_BRASS, 6, 4);
  for (const z of [0.36, 1.12]) kit.rod([x, arm - 0.08, z], [x, arm, z], 0.007, FINE_BRASS, 4);
  bothWays(kit, [x, arm - 0.26, 0.74], QUARTER_TURN, () => nameboard(kit, 'door', 1.02, 0.32));
}
