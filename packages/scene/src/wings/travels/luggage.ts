import {
  LEDGE,
  lerp,
  material,
  patterned,
  pick,
  seeded,
  shade,
  type Kit,
  type Random,
} from '../../kit';
import { ledgeTop } from '../../parts/joinery';
import { FINE_BRASS, PATTERN, TEAK } from './materials';

const HIDES = [0x8a6242, 0x64432f, 0xa08a66, 0x46584e, 0x744034, 0x7a563a, 0x3e4c5e, 0x94744c];
const STRAP = material(0x33241a, 'leather', { texel: 0.5 });
const PLINTH = 0.1;

/** Its straps, corners and labels are drawn by the shader. */
function suitcase(
  kit: Kit,
  x0: number,
  x1: number,
  y0: number,
  y1: number,
  front: number,
  random: Random,
): void {
  const hide = patterned(pick(HIDES, random), PATTERN.trunk, 0.008, {
    texel: 0.2,
    unitPattern: true,
  });
  kit.box(x0, x1, y0, y1, 0.03, front, shade(hide, lerp(0.9, 1.1, random())), 'FLRT');
}

/** Left luggage under the ledge. */
export function luggageRack(kit: Kit, x0: number, x1: number, seed: number): void {
  const random = seeded(seed);
  const sections = Math.round((x1 - x0) / 1.1);
  const pitch = (x1 - x0 - 0.05) / sections;
  ledgeTop(kit, x0 - 0.02, x1 + 0.02, TEAK);
  kit.box(x0, x1, 0, PLINTH, 0, LEDGE.depth + 0.01, TEAK, 'FLRT');
  kit.box(x0, x1, PLINTH, LEDGE.height - 0.04, 0, 0.02, shade(TEAK, 0.8), 'F');
  for (let section = 0; section <= sections; section++) {
    const post = x0 + section * pitch;
    kit.box(
      post,
      post + 0.05,
      PLINTH,
      LEDGE.height - 0.04,
      LEDGE.depth - 0.06,
      LEDGE.depth - 0.01,
      TEAK,
      'FLR',
    );
    if (section === sections) break;
    let [left, right, y] = [
      post + 0.1 + random() * 0.08,
      post + pitch - 0.05 - random() * 0.08,
      PLINTH,
    ];
    const heights = pick([[0.56], [0.36, 0.24], [0.27, 0.21, 0.17], [0.42, 0.2], [0.46]], random);
    heights.forEach((height, layer) => {
      suitcase(kit, left, right, y, y + height, LEDGE.depth - 0.02 - layer * 0.03, random);
      [left, right, y] = [left + 0.02 + random() * 0.1, right - 0.02 - random() * 0.1, y + height];
    });
  }
}

/** Modelled in full, for where it is seen close or unbaked. It stands at the current origin. */
function steamerTrunk(kit: Kit, [long, high, deep]: readonly number[], hex: number): void {
  const hide = material(hex, 'leather', { texel: 0.12 });
  const [x, z, lid, bevel] = [long / 2, deep / 2, high * 0.7, 0.025];
  kit.box(-x, x, 0, high - bevel, -z, z, hide, 'FLRB');
  kit.box(bevel - x, x - bevel, 0, high, bevel - z, z - bevel, hide, 'T');
  kit.box(
    -x - 0.005,
    x + 0.005,
    lid,
    lid + 0.016,
    -z - 0.005,
    z + 0.005,
    shade(STRAP, 1.3),
    'FLRB',
  );
  for (let side = 0; side < 4; side++) {
    const [half, out] = side % 2 ? [z, x] : [x, z];
    kit.at([0, 0, 0], (side * Math.PI) / 2, () => {
      kit.patch(
        (u, v) => [(2 * u - 1) * (half - v * bevel), high - bevel + v * bevel, out - v * bevel],
        1,
        1,
        shade(hide, 0.7),
      );
      for (const y of [0.026, high - 0.028])
        kit.ball([half - 0.02, y, out - 0.02], 0.034, FINE_BRASS, 6, 4);
    });
  }
  for (const at of [-x * 0.58, x * 0.58]) {
    kit.box(at - 0.022, at + 0.022, 0, high + 0.005, -z - 0.009, z + 0.009, STRAP, 'FLRTB');
    kit.box(at - 0.028, at + 0.028, lid - 0.06, lid - 0.025, z, z + 0.015, FINE_BRASS, 'FT');
  }
  kit.box(-0.028, 0.028, lid - 0.035, lid + 0.035, z, z + 0.014, FINE_BRASS, 'FT');
  kit.tube(
    t => [-Math.cos(t * Math.PI) * 0.07, lid - 0.06 - Math.sin(t * Math.PI) * 0.045, z + 0.012],
    () => 0.009,
    STRAP,
    4,
    4,
    [0, 0, 1],
  );
}

/** A trunk, a case and a hatbox, about 1 m long and 0.55 deep. */
export function luggagePile(kit: Kit, seed: number): void {
  const hide = (layer: number) => HIDES[(seed + layer * 3) % HIDES.length];
  steamerTrunk(kit, [0.98, 0.42, 0.5], hide(0));
  kit.at([-0.04, 0.425, 0], 0.08, () => steamerTrunk(kit, [0.74, 0.22, 0.42], hide(1)));
  // prettier-ignore
  kit.lathe(0.08, 0, [[0.16, 0.645], [0.16, 0.77], [0.172, 0.77], [0.172, 0.82], [0, 0.825]], material(0x94805e, 'leather', { texel: 0.2 }), 16);
  kit.box(0.062, 0.098, 0.645, 0.83, -0.176, 0.176, STRAP, 'FTB');
}
