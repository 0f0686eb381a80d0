import { shade, vary, type Kit } from '../../kit';
import { panelBead, shelfOfBooks } from '../../parts/joinery';
import { WALNUT } from './materials';

const DEPTH = 0.29;
const BASE = 0.7;
const SHELVES = 6;
const STILE = 0.05;

/** A tall open bookcase over a cupboard, about `x` on the current wall. */
export function bookPress(kit: Kit, x: number, half: number, top: number): void {
  const [x0, x1] = [x - half, x + half];
  const head = top - 0.14;
  const fine = vary(WALNUT, { texel: 0.2 });
  kit.box(x0, x1, BASE, head, 0, 0.02, shade(WALNUT, 0.8), 'F');
  kit.box(x0 - 0.01, x1 + 0.01, 0, BASE, 0, DEPTH + 0.02, WALNUT, 'FLRT');
  kit.box(x0 - 0.01, x1 + 0.01, head, top, 0, DEPTH + 0.01, fine);
  kit.box(x0 - 0.05, x1 + 0.05, top, top + 0.06, 0, DEPTH + 0.05, fine);
  for (const stile of [x0, x - STILE / 2, x1 - STILE])
    kit.box(stile, stile + STILE, BASE, head, 0, DEPTH, fine, 'FLR');
  for (const left of [x0, x])
    panelBead(
      kit,
      left + 0.13,
      left + half - 0.13,
      0.2,
      BASE - 0.13,
      DEPTH + 0.02,
      shade(WALNUT, 1.08),
    );
  for (let shelf = 0; shelf < SHELVES; shelf++) {
    const y = BASE + (shelf * (head - BASE)) / SHELVES;
    if (shelf) kit.box(x0 + STILE, x1 - STILE, y - 0.03, y, 0, DEPTH - 0.01, fine, 'FTU');
    for (const left of [x0, x])
      shelfOfBooks(
        kit,
        left + STILE,
        left + half - STILE,
        y,
        DEPTH - 0.015,
        Math.round(left * 50) + shelf * 7 + 200,
      );
  }
}
