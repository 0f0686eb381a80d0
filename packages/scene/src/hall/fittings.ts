// What stands in a porch that has no wing's door.
import { archOutline, material, type Kit } from '../kit';
import { panelBead } from '../parts/joinery';
import { BLUE, GILT, GILT_INK, LAPIS, WHITE } from './materials';
import { SURROUND } from './porch';
import { urn } from './urn';

const LEAF = { half: 0.68, head: 2.4 };
const DAYLIGHT = material(0xa89468, 'glow');

/** Glazed leaves with daylight behind them and a gilt plus across them. */
export function newDoor(kit: Kit): void {
  const { half, head } = LEAF;
  const paint = material(0x5f7f9f, 'paint');
  for (const side of [-1, 1]) {
    const [x0, x1] = side < 0 ? [-half, -0.004] : [0.004, half];
    kit.box(x0, x1, 0, head, 0, 0.04, paint, 'F');
    panelBead(kit, x0 + 0.14, x1 - 0.14, 0.24, 0.72, 0.04, GILT);
    kit.box(x0 + 0.12, x1 - 0.12, 1.02, head - 0.16, 0, 0.046, DAYLIGHT, 'F');
    panelBead(kit, x0 + 0.12, x1 - 0.12, 1.02, head - 0.16, 0.04, GILT);
    kit.ball([side * 0.07, 0.9, 0.08], 0.032, GILT);
  }
  kit.box(-half, half, 0, head, 0, 0.02, LAPIS, 'F');
  kit.face(archOutline(0, 1.62, 1.62, 0.27, 12), [], 0.08, LAPIS);
  kit.face(archOutline(0, 1.62, 1.62, 0.27, 12, -0.27), [], 0.08, LAPIS);
  // prettier-ignore
  kit.arc(0, 1.62, 0.26, 0.26, [[0, 0.08], [0.02, 0.1], [0.045, 0.04]], GILT, 24, 0, 2);
  kit.box(-0.16, 0.16, 1.59, 1.65, 0.08, 0.095, DAYLIGHT, 'F');
  kit.box(-0.03, 0.03, 1.46, 1.78, 0.08, 0.1, DAYLIGHT, 'F');
  kit.border(-half, half, -0.2, head, SURROUND, WHITE);
  kit.box(-0.86, 0.86, head + 0.17, head + 0.65, 0, 0.06, LAPIS, 'F');
  // prettier-ignore
  kit.border(-0.86, 0.86, head + 0.17, head + 0.65, [[0, 0.06], [0.015, 0.09], [0.04, 0]], GILT);
  kit.sign('door', [0, head + 0.41, 0.068], 1.66, 0.46, GILT_INK);
}

/** An urn of flowers before a blue arch. */
export function ornament(kit: Kit, variant: number): void {
  kit.face(archOutline(0, 0, 2.25, 0.72), [], 0.012, BLUE);
  kit.arch(0, 0, 2.25, 0.7, SURROUND, WHITE);
  // prettier-ignore
  kit.arch(0, 0, 2.25, 0.6, [[0, 0.012], [0.012, 0.03], [0.024, 0.012]], GILT);
  kit.at([0, 0, 0.2], 0, () => urn(kit, variant));
}
