import {
  LEDGE,
  patterned,
  rectangle,
  shade,
  SLOT,
  times,
  type Kit,
  type Material,
  type Outline,
} from '../../kit';
import { ledgeTop } from '../../parts/joinery';
import { swanNeck } from './lamps';
import { BEECH, DARK_OAK, OAK, type Dressing } from './materials';
import { PATTERN } from './patterns';
import { toolRack } from './tools';

export type Span = readonly [number, number];

const BOARD_TOP = 2.8;
const TOOL_RAIL = 3.72;
const PLINTH = 0.12;
const FRONT = LEDGE.depth - 0.025;
const STILE = 0.03;
const { planDrawers, smallDrawers, rolledPlans } = PATTERN;
const FRONTS = [planDrawers, rolledPlans, planDrawers, planDrawers, smallDrawers].map(id =>
  patterned(0x7a6046, id, 0.009, { unitPattern: true, texel: 0.14 }),
);

/** The wall that `chestsAndBoard` hides. */
export const behind = ([x0, x1]: Span): Outline => rectangle(x0 + 0.02, x1 - 0.02, 0.01, BOARD_TOP);

function planChests(kit: Kit, [x0, x1]: Span, count: number, variant: number): void {
  const pitch = (x1 - x0 - 2 * STILE) / count;
  const top = LEDGE.height - 0.045;
  for (let i = 0; i <= count; i++) {
    const x = x0 + STILE + i * pitch;
    kit.box(x - STILE, x + STILE, PLINTH, top, i % count ? FRONT : 0, FRONT + 0.018, OAK, 'FLR');
    if (i === count) break;
    const front = shade(
      FRONTS[(variant * 3 + i) % FRONTS.length],
      0.92 + 0.04 * ((variant + i * 2) % 5),
    );
    kit.box(x + STILE, x + pitch - STILE, PLINTH, top, 0, FRONT, front, 'F');
  }
  kit.box(x0, x1, 0, PLINTH, 0, FRONT + 0.03, DARK_OAK, 'FLRT');
  ledgeTop(kit, x0 - 0.008, x1 + 0.008, shade(BEECH, 0.85));
}

/** A painted board in an oak surround, under a cornice. */
export function board(kit: Kit, [x0, x1]: Span, foot: number, top: number, paint: Material): void {
  kit.box(x0, x1, foot, top, 0, SLOT.wallDepth, paint, 'F');
  for (const x of [x0, x1 - 0.04]) kit.box(x, x + 0.04, foot, top, 0, 0.035, OAK, 'FLR');
  kit.box(x0, x1, top - 0.04, top + 0.04, 0, 0.045, OAK, 'FLRU');
  kit.box(x0 - 0.02, x1 + 0.02, top + 0.04, top + 0.07, 0, 0.1, OAK);
}

/** A run of slots: plan chests for the ledge, a board behind, and tools above. */
export function chestsAndBoard(
  kit: Kit,
  span: Span,
  count: number,
  dressing: Dressing,
  variant: number,
): void {
  const [x0, x1] = span;
  const pitch = (x1 - x0 - 0.08) / count;
  planChests(kit, span, count, variant);
  board(kit, span, LEDGE.height, BOARD_TOP, dressing.board);
  toolRack(kit, x0 + 0.12, x1 - 0.12, TOOL_RAIL, OAK, variant);
  for (const x of times(count, i => x0 + 0.04 + (i + 0.5) * pitch)) {
    kit.slot(x, Math.min(1.2, pitch - 0.08));
    swanNeck(kit, x, SLOT.lamp, dressing.enamel);
  }
}
