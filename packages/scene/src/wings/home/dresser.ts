// Painted dressers: cupboards up to the ledge, boards behind the pictures, and a plate rack on top.
import {
  LEDGE,
  QUARTER_TURN,
  rectangle,
  shade,
  SLOT,
  times,
  vary,
  type Kit,
  type Material,
  type Outline,
  type Profile,
  type Vec2,
} from '../../kit';
import { ledgeTop } from '../../parts/joinery';
import { plateRack } from './crockery';
import { hoodedLight, tableLamp } from './lamps';
import { CREAMWARE, PALE_OAK, type Dressing } from './materials';

export interface Dresser {
  from: number;
  to: number;
  slots: number;
}

export const RACK = 2.76;
const FRONT = LEDGE.depth - 0.02;
const CANOPY = 0.26;
const CHEEK = 0.05;
const KNOB = vary(CREAMWARE, { shadow: 'none' });
// prettier-ignore
const CORNICE: Profile = [[-0.07, CANOPY], [-0.06, CANOPY + 0.02], [-0.02, CANOPY + 0.055], [0, CANOPY + 0.055]];
// prettier-ignore
const CHEEK_EDGE: Outline = [[0.24, LEDGE.height], [0.23, 1.02], [0.15, 1.1], [0.1, 1.24], [0.1, 2.3], [0.14, 2.44], [0.23, 2.52], [CANOPY, 2.6], [CANOPY, RACK]];

/** The wall that a dresser hides. */
export const hiddenBy = ({ from, to }: Dresser): Outline =>
  rectangle(from + 0.02, to - 0.02, 0.01, RACK - 0.01);

/** A field that stands proud of the carcass on a bevel. Its shadow would only blotch the narrow stiles. */
function fielded(
  kit: Kit,
  x: number,
  y: number,
  halfWidth: number,
  halfHeight: number,
  face: Material,
  edge: Material,
): void {
  kit.at([x, y, 0], 0, () => {
    kit.face(
      rectangle(-halfWidth, halfWidth, -halfHeight, halfHeight),
      [],
      FRONT + 0.016,
      vary(face, { shadow: 'none' }),
    );
    // prettier-ignore
    kit.border(-halfWidth, halfWidth, -halfHeight, halfHeight, [[0, FRONT + 0.016], [0.018, FRONT]], vary(edge, { texel: 0.5, shadow: 'none' }));
  });
}

function cupboards(kit: Kit, { from, to, slots }: Dresser, { paint, panel }: Dressing): void {
  const pitch = (to - from - 2 * CHEEK) / slots;
  kit.box(from, to, 0.1, LEDGE.height - 0.04, 0, FRONT, paint, 'FLR');
  kit.box(from, to, 0, 0.1, 0, FRONT + 0.02, shade(paint, 0.7), 'FLRT');
  ledgeTop(kit, from - 0.015, to + 0.015, PALE_OAK);
  for (const x of times(slots, i => from + CHEEK + (i + 0.5) * pitch)) {
    fielded(
      kit,
      x,
      0.765,
      pitch / 2 - 0.06,
      0.05,
      vary(shade(paint, 1.06), { texel: 0.4 }),
      shade(paint, 0.8),
    );
    for (const side of [-1, 1]) {
      fielded(
        kit,
        x + side * (pitch / 4 - 0.01),
        0.4,
        pitch / 4 - 0.05,
        0.225,
        panel,
        shade(paint, 0.8),
      );
      kit.ball([x + side * pitch * 0.24, 0.765, FRONT + 0.036], 0.017, KNOB, 6, 3);
    }
  }
}

/** An upright board with a shaped edge. */
function cheek(kit: Kit, x: number, paint: Material): void {
  const coarse = vary(paint, { texel: 0.25 });
  for (const side of [-1, 1]) {
    const edge = CHEEK_EDGE.map(([z, y]): Vec2 => [-side * z, y]);
    kit.at([x + (side * CHEEK) / 2, 0, 0], side * QUARTER_TURN, () =>
      kit.face([[0, LEDGE.height], ...edge, [0, RACK]], [], 0, coarse),
    );
  }
  const last = CHEEK_EDGE.length - 1;
  kit.patch(
    (u, v) => {
      const [z, y] = CHEEK_EDGE[Math.round(v * last)];
      return [x + (u - 0.5) * CHEEK, y, z];
    },
    1,
    last,
    coarse,
  );
}

/** A frieze cut into a shallow arch over each picture. */
function valance(kit: Kit, from: number, to: number, arches: number, paint: Material): void {
  const steps = 8;
  const edge = times(
    arches * steps + 1,
    (i): Vec2 => [
      from + ((to - from) * i) / (arches * steps),
      RACK - 0.2 + 0.09 * Math.sin(((i % steps) / steps) * Math.PI) ** 0.6,
    ],
  );
  kit.face([...edge, [to, RACK], [from, RACK]], [], CANOPY, paint);
}

/** Declares its slots from left to right. */
export function dresser(kit: Kit, span: Dresser, dressing: Dressing): void {
  const { from, to, slots } = span;
  const { paint, boards } = dressing;
  const pitch = (to - from - 2 * CHEEK) / slots;
  cupboards(kit, span, dressing);
  kit.box(from, to, LEDGE.height, RACK, 0, SLOT.wallDepth, boards, 'F');
  for (const x of [from + CHEEK / 2, to - CHEEK / 2]) cheek(kit, x, paint);
  valance(kit, from + CHEEK, to - CHEEK, slots, paint);
  kit.box(from, to, RACK - 0.03, RACK, 0, CANOPY, vary(paint, { texel: 0.25 }), 'TU');
  kit.run(from, RACK, to, RACK, CORNICE, vary(shade(paint, 1.1), { texel: 0.25 }));
  plateRack(kit, from + 0.1, to - 0.1, RACK + 0.03);
  for (const x of times(slots, i => from + CHEEK + (i + 0.5) * pitch)) {
    kit.slot(x, Math.min(1.2, pitch - 0.05));
    hoodedLight(kit, x, SLOT.lamp);
  }
}

/** Fills the corner at `x` where two dressers meet, and carries a lamp. `way` points along the wall, out of the corner. */
export function cornerLamp(kit: Kit, x: number, way: number, side: number): void {
  const [x0, x1] = [Math.min(x, x + way * side), Math.max(x, x + way * side)];
  kit.box(x0, x1, 0, LEDGE.height + 0.03, 0, side, PALE_OAK, way > 0 ? 'FRT' : 'FLT');
  tableLamp(kit, [x + way * side * 0.55, LEDGE.height + 0.03, side * 0.55], 0.3);
}
