import { bezier, lerp, vary, type Kit, type Material, type Profile, type Vec3 } from '../../kit';
import { globeLamp } from '../../parts/lamps';
import { FLUTED_GILT, type Livery } from './materials';

const LAMPLIGHT: Vec3 = [1.3, 0.84, 0.38];
// prettier-ignore
const PEDESTAL: Profile = [[0.19, 0], [0.19, 0.16], [0.145, 0.22], [0.145, 0.98], [0.17, 1.03], [0.1, 1.14]];
// prettier-ignore
const CAPITAL: Profile = [[0.08, 0], [0.115, 0.03], [0.088, 0.07], [0.11, 0.24], [0.19, 0.38]];

/** A cast-iron column with a gilt capital, on the current wall. */
export function column(
  kit: Kit,
  x: number,
  z: number,
  top: number,
  iron: Material,
  girth = 1,
): void {
  const neck = top - 0.38;
  const slimmed = (profile: Profile, foot = 0): Profile =>
    profile.map(([radius, y]) => [radius * girth, foot + y]);
  kit.lathe(x, z, slimmed(PEDESTAL), iron, 8);
  // prettier-ignore
  kit.lathe(x, z, slimmed([[0.1, 1.14], [0.08, neck]]), iron, 10);
  kit.lathe(x, z, slimmed(CAPITAL, neck), FLUTED_GILT, 10, true);
}

/** A moulded ring or part of one, `wide` across, standing free about the plane `z`. */
export function hoop(
  kit: Kit,
  [x, y, z]: Vec3,
  radius: number,
  wide: number,
  iron: Material,
  steps = 10,
  to = 2,
): void {
  const half = wide / 2;
  // prettier-ignore
  const ridge: Profile = [[half, z - half], [-half, z], [half, z + half], [half, z - half]];
  kit.arc(x, y, radius, radius, ridge, iron, steps, 0, to);
}

/** An opal globe on a swan neck, which springs from a column at `z`. */
export function bracketLamp(kit: Kit, x: number, y: number, z: number, { iron }: Livery): void {
  const fine = vary(iron, { shadow: 'none', texel: 1 });
  const neck = bezier([x, y - 0.1, z], [x, y + 1, z + 0.55], [x, y + 0.3, z + 0.75]);
  kit.tube(neck, () => 0.018, fine, 4, 8, [1, 0, 0]);
  globeLamp(kit, [x, y, z + 0.75], 0.16, LAMPLIGHT);
}

const RAILING = { foot: 0.14, middle: 0.78, top: 1.04 };

/** A pier's railing: balusters under a row of rings. */
export function railing(
  kit: Kit,
  x0: number,
  x1: number,
  { lattice }: Livery,
  handrail: Material,
): void {
  const { foot, middle, top } = RAILING;
  const rings = Math.round((x1 - x0) / 0.46);
  for (const y of [foot, middle]) kit.bar([x0, y, 0], [x1, y, 0], 0.03, 0.04, lattice);
  kit.bar([x0, top + 0.02, 0], [x1, top + 0.02, 0], 0.05, 0.11, vary(handrail, { shadow: 'thin' }));
  for (let i = 1; i < rings * 2; i++) {
    const x = lerp(x0, x1, i / rings / 2);
    kit.box(x - 0.011, x + 0.011, foot, i % 2 ? middle : top, -0.011, 0.011, lattice, 'FLRB');
    if (i % 2) {
      // Flat, to leave triangles for its roundness. The back casts the shadow.
      const radius = (top - middle) / 2 - 0.008;
      // prettier-ignore
      kit.arc(x, (middle + top) / 2, radius, radius, [[-0.024, 0.008], [0, 0.008], [-0.024, -0.008]], lattice, 12, 0, 2);
    }
  }
}
