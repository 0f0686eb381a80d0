import { BRASS, material, shade, type Kit } from '../../kit';
import { panelBead } from '../../parts/joinery';
import { GILT_INK, TRIM, WALNUT } from './materials';

const HALF = 0.7;
const HEAD = 2.35;

/** A pair of panelled walnut leaves under a stone frieze. */
export function door(kit: Kit): void {
  const wood = shade(WALNUT, 1.1);
  for (const side of [-1, 1]) {
    const [x0, x1] = side < 0 ? [-HALF, -0.004] : [0.004, HALF];
    kit.box(x0, x1, 0, HEAD, 0, 0.05, wood, 'F');
    for (const [y0, y1] of [
      [0.25, 0.8],
      [1.15, 2.15],
    ])
      panelBead(kit, x0 + 0.15, x1 - 0.15, y0, y1, 0.05, shade(wood, 1.15));
    kit.ball([side * 0.07, 0.98, 0.09], 0.032, BRASS);
    kit.box(
      side * (HALF + 0.09) - 0.09,
      side * (HALF + 0.09) + 0.09,
      0,
      HEAD,
      0,
      0.14,
      TRIM,
      'FLR',
    );
  }
  kit.box(-0.88, 0.88, HEAD, HEAD + 0.56, 0, 0.14, TRIM, 'FLRU');
  kit.box(-0.95, 0.95, HEAD + 0.56, HEAD + 0.66, 0, 0.24, TRIM);
  kit.box(-0.78, 0.78, HEAD + 0.09, HEAD + 0.47, 0.14, 0.15, material(0x2c4034, 'paint'), 'F');
  kit.border(
    -0.78,
    0.78,
    HEAD + 0.09,
    HEAD + 0.47,
    [
      [0, 0.15],
      [0.012, 0.17],
      [0.03, 0.14],
    ],
    BRASS,
  );
  kit.sign('door', [0, HEAD + 0.28, 0.156], 1.48, 0.34, GILT_INK);
}
