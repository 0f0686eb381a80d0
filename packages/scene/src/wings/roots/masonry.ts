import { archOutline, vary, type Kit, type Profile } from '../../kit';
import { archedWindow } from '../../parts/windows';
import { ARCHITRAVE, CORNICE, PLASTER, TRIM, WHITE } from './materials';

/** The cornice and its dentils, with their top at `top`. */
export function entablature(kit: Kit, x0: number, x1: number, top: number): void {
  kit.run(x0, top - 0.5, x1, top - 0.5, CORNICE, TRIM);
  for (let x = x0 + 0.09; x < x1 - 0.12; x += 0.35)
    kit.box(x, x + 0.12, top - 0.26, top - 0.17, 0.1, 0.2, vary(TRIM, { texel: 0.3 }), 'FLRU');
}

export function pilaster(kit: Kit, x: number, top: number, pedestalDepth: number): void {
  kit.box(x - 0.19, x + 0.19, 1, top - 0.5, 0, 0.16, TRIM, 'FLR');
  kit.border(
    x - 0.09,
    x + 0.09,
    1.25,
    top - 0.95,
    [
      [0, 0.16],
      [0.02, 0.18],
      [0.035, 0.16],
    ],
    vary(TRIM, { texel: 0.2 }),
  );
  const block = (half: number, y0: number, y1: number, depth: number) =>
    kit.box(x - half, x + half, y0, y1, 0, depth, TRIM, y0 > 2 ? 'FLRU' : 'FLRT');
  block(0.23, 0, 0.94, pedestalDepth);
  block(0.255, 0, 0.16, pedestalDepth + 0.025);
  block(0.255, 0.94, 1, pedestalDepth + 0.025);
  block(0.22, 1, 1.1, 0.2);
  block(0.21, top - 0.78, top - 0.74, 0.18);
  block(0.24, top - 0.6, top - 0.5, 0.24);
  block(0.2, top - 0.5, top - 0.1, 0.26);
  block(0.27, top - 0.1, top + 0.02, 0.42);
}

// prettier-ignore
const RING: Profile = [[-0.02, 0.01], [0.035, 0.06], [0.07, 0]];

export function roundel(kit: Kit, x: number, y: number, radius: number, steps: number): void {
  kit.arc(x, y, radius, radius, RING, vary(TRIM, { texel: 0.2 }), steps, 0, 2);
}

/** A plastered arch with a roundel, standing on the picture rail. */
export function blindArch(kit: Kit, x: number, rail: number, halfWidth: number): void {
  const rise = 1.08;
  kit.arc(x, rail + 0.06, halfWidth, rise, ARCHITRAVE, TRIM, 16);
  kit.face(archOutline(x, rail, rail + 0.06, halfWidth, 16, rise), [], 0.01, PLASTER);
  roundel(kit, x, rail + 0.58, 0.24, 16);
}

/** With its architrave, sill and skirting. */
export function tallWindow(
  kit: Kit,
  x: number,
  { sill, spring, radius }: Record<'sill' | 'spring' | 'radius', number>,
): void {
  const half = radius + 0.14;
  archedWindow(kit, x, sill, spring, radius, { reveal: PLASTER, bars: WHITE, columns: 3, rows: 5 });
  kit.arch(x, sill, spring, radius, ARCHITRAVE, TRIM);
  kit.box(x - half, x + half, sill - 0.07, sill + 0.004, 0, 0.12, TRIM);
  kit.box(x - half, x + half, 0, 0.16, 0, 0.04, TRIM, 'FLRT');
}
