// A wide window in a thick wall, with a seat in it and linen curtains.
import {
  ease,
  lerp,
  rectangle,
  shade,
  TAU,
  vary,
  type Kit,
  type Material,
  type Outline,
} from '../../kit';
import { squareWindow } from '../../parts/windows';
import { IRON, LIMEWASH, OAK, PALE_OAK, WHITE, type Dressing } from './materials';
import { pad } from './seats';

export interface Casement {
  x: number;
  halfWidth: number;
}

const SEAT = 0.5;
const HEAD = 2.6;
const REVEAL = 0.55;
const POLE = HEAD + 0.1;
const TIE = 1.15;

export const holeFor = ({ x, halfWidth }: Casement): Outline =>
  rectangle(x - halfWidth, x + halfWidth, SEAT, HEAD);

/** Hangs from `edge` towards `way`, gathered by a tie. */
function curtain(kit: Kit, edge: number, way: number, linen: Material): void {
  const folds = 4;
  kit.patch(
    (u, v) => {
      const y = lerp(SEAT + 0.06, POLE + 0.04, v);
      const spread =
        y > TIE
          ? lerp(0.17, 0.52, Math.sin(((y - TIE) / (POLE - TIE)) * 1.57) ** 0.8)
          : lerp(0.17, 0.26, ease(TIE, 0.6, y));
      const across = way > 0 ? u : 1 - u;
      return [edge + way * across * spread, y, 0.11 - 0.035 * Math.cos(across * folds * TAU)];
    },
    folds * 4,
    7,
    linen,
  );
}

export function casement(kit: Kit, { x, halfWidth }: Casement, dressing: Dressing): void {
  const [x0, x1] = [x - halfWidth, x + halfWidth];
  const columns = halfWidth > 0.9 ? 6 : 4;
  squareWindow(kit, x0, x1, SEAT, HEAD, {
    reveal: shade(LIMEWASH, 0.8),
    bars: shade(WHITE, 0.72),
    columns,
    rows: 4,
    depth: REVEAL,
  });
  kit.box(x0 - 0.16, x1 + 0.16, HEAD, HEAD + 0.22, 0, 0.03, OAK);
  kit.box(x0 - 0.06, x1 + 0.06, SEAT - 0.05, SEAT + 0.01, 0, 0.12, PALE_OAK);
  kit.box(x0 - 0.03, x1 + 0.03, 0, SEAT - 0.05, 0, 0.07, dressing.wainscot, 'FLR');
  pad(
    kit,
    [x, SEAT + 0.05, -0.17],
    [halfWidth - 0.03, 0.05, 0.27],
    shade(dressing.upholstery, 0.85),
  );
  kit.rod(
    [x0 - 0.14, POLE, 0.05],
    [x1 + 0.14, POLE, 0.05],
    0.013,
    vary(IRON, { shadow: 'none' }),
    4,
  );
  for (const way of [1, -1]) {
    curtain(kit, x - way * (halfWidth + 0.1), way, dressing.curtain);
    kit.at([x - way * (halfWidth - 0.3), SEAT + 0.27, -0.22], way * 0.6, () =>
      pad(kit, [0, 0, 0], [0.21, 0.19, 0.07], dressing.plaid, { lean: 0.3, softness: 0.55 }),
    );
  }
}
