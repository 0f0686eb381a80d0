// The ivory and gilt architecture that the auditorium and the foyer share.
import {
  TAU,
  times,
  type Kit,
  type Material,
  type Outline,
  type Profile,
  type Vec2,
} from '../../kit';
import { FLUTES, FRIEZE, GILT, IVORY, IVORY_TRIM } from './materials';
import { layPattern } from './patterns';
import { alongBay, course, type Span } from './plan';

/** A gilt bead on a surface at `z`. */
// prettier-ignore
export const bead = (z: number, width = 0.035): Profile => [[0, z], [width / 2, z + width * 0.6], [width, z]];

export const starOutline = (x: number, y: number, radius: number): Outline =>
  times(10, (i): Vec2 => {
    const [angle, reach] = [(i / 10) * TAU, radius * (i % 2 ? 0.42 : 1)];
    return [x + Math.sin(angle) * reach, y + Math.cos(angle) * reach];
  });

/** A fluted shaft with a gilt base and a flared capital, about x = 0. */
export function pilaster(kit: Kit, foot: number, top: number, depth: number, half = 0.15): void {
  const neck = top - 0.26;
  kit.box(-half, half, foot, neck, 0, depth, FLUTES, 'F');
  kit.box(-half, half, foot, neck, 0, depth, IVORY, 'LR');
  kit.box(-half - 0.025, half + 0.025, foot, foot + 0.09, 0, depth + 0.025, GILT, 'FLRT');
  const flare = (profile: Profile, finish: Material) => {
    kit.sweep((t, y, out) => [(2 * t - 1) * (half + out), y, depth + out], 1, profile, finish);
    kit.sweep((t, y, out) => [-half - out, y, t * (depth + out)], 1, profile, finish);
    kit.sweep((t, y, out) => [half + out, y, (1 - t) * (depth + out)], 1, profile, finish);
  };
  // prettier-ignore
  flare([[neck, 0], [neck + 0.03, 0.025], [neck + 0.06, 0.005], [top - 0.06, 0.06]], GILT);
  kit.box(-half - 0.08, half + 0.08, top - 0.06, top, 0, depth + 0.08, IVORY_TRIM);
}

/** A blue frieze of stars under an ivory cornice, 0.7 high from `y`. */
export function entablature(kit: Kit, span: Span, y: number): void {
  const raised = (profile: Profile): Profile => profile.map(([up, z]) => [y + up, z]);
  // prettier-ignore
  course(kit, span, raised([[0, 0], [0, 0.2], [0.12, 0.22]]), IVORY_TRIM);
  const frieze = kit.patch((u, v) => alongBay(span, u, y + 0.12 + v * 0.3, 0.22), 1, 1, FRIEZE);
  layPattern(kit, frieze, (u, v) => [(2 * u - 1) * span.half, (v - 0.5) * 0.3]);
  // prettier-ignore
  course(kit, span, raised([[0.42, 0.22], [0.49, 0.29]]), GILT);
  // prettier-ignore
  course(kit, span, raised([[0.49, 0.29], [0.51, 0.42], [0.6, 0.43], [0.7, 0.52], [0.7, 0]]), IVORY_TRIM);
}
