import { lerp, material, QUARTER_TURN, shade, type Kit, type Vec2, type Vec3 } from '../../kit';
import { bead } from './joinery';
import { EBONY, FILLET, FINE_GILT, FLAME, GILT, GILT_INK, IVORY, MIDNIGHT } from './materials';

const HALF = 0.7;
const HEAD = 2.36;
const LEAF_Z = 0.05;
const PANE = { foot: 1.08, top: 2.18 };
const MARQUEE = { half: 0.95, foot: HEAD + 0.06, top: 3.09, z: 0.24 };
const BLADE = { x: -0.9, from: 0.32, to: 1.5, foot: 2.6, top: 2.94 };
const LACQUER = shade(MIDNIGHT, 1.4);
const GLASS = [0xb08c58, 0x946a3c].map(hex =>
  material(hex, 'glow', { single: true, shadow: 'none' }),
);

/** Its glazing bars fan out from the meeting stile, so that the pair makes a rising sun. */
function leaf(kit: Kit, side: number): void {
  const span = (from: number, to: number): [number, number] =>
    side < 0 ? [-to, -from] : [from, to];
  const [inner, outer] = [0.11, HALF - 0.11];
  kit.box(...span(0.005, HALF), 0, HEAD, 0, LEAF_Z, LACQUER, 'F');
  kit.box(...span(0.03, HALF - 0.03), 0.02, 0.17, 0, LEAF_Z + 0.006, GILT, 'F');

  kit.border(...span(inner, outer), PANE.foot, PANE.top, bead(LEAF_Z, 0.03), GILT);
  kit.border(...span(inner + 0.02, outer - 0.02), 0.32, 0.8, bead(LEAF_Z, 0.025), GILT);
  const z = LEAF_Z + 0.014;
  const hub: Vec3 = [side * inner, PANE.foot, z];
  // prettier-ignore
  const rim: Vec2[] = [[outer, PANE.foot], [outer, 1.32], [outer, 1.64], [outer, PANE.top], [0.33, PANE.top], [inner, PANE.top]];
  rim.slice(1).forEach(([x, y], i) => {
    const ray: Vec2[] = [
      [hub[0], hub[1]],
      [side * rim[i][0], rim[i][1]],
      [side * x, y],
    ];
    kit.face(ray, [], LEAF_Z + 0.006, GLASS[i % 2]);
    if (x > inner) kit.rod(hub, [side * x, y, z], 0.008, FINE_GILT, 4);
  });
  // prettier-ignore
  kit.arc(hub[0], hub[1], 0.001, 0.001, [[0, z + 0.02], [0.17, z + 0.012]], GILT, 5, side < 0 ? 0 : 0.5, side < 0 ? 0.5 : 1);
  kit.rod([side * 0.055, 0.86, 0.1], [side * 0.055, 1.26, 0.1], 0.015, FINE_GILT);
  kit.box(...span(HALF, MARQUEE.half), 0, HEAD, 0, 0.13, IVORY, 'FLR');
  kit.border(
    ...span(HALF + 0.08, MARQUEE.half - 0.08),
    0.3,
    HEAD - 0.12,
    bead(0.13, 0.022),
    FILLET,
  );
  kit.box(...span(HALF - 0.01, MARQUEE.half + 0.01), 0, 0.18, 0, 0.15, MIDNIGHT, 'FLRT');
}

function marquee(kit: Kit): void {
  const { half, foot, top, z } = MARQUEE;
  kit.box(-half, half, HEAD, foot, 0, 0.17, GILT, 'FLRU');
  kit.box(-half, half, foot, top, 0, z, IVORY);
  kit.box(
    -half + 0.03,
    half - 0.03,
    foot + 0.11,
    top - 0.11,
    0,
    z + 0.006,
    shade(MIDNIGHT, 0.8),
    'F',
  );
  kit.border(-half + 0.03, half - 0.03, foot + 0.11, top - 0.11, bead(z, 0.022), GILT);
  for (let bulb = 0; bulb <= 10; bulb++)
    for (const y of [foot + 0.046, top - 0.046])
      kit.ball([lerp(0.07 - half, half - 0.07, bulb / 10), y, z + 0.015], 0.027, FLAME, 6, 3);
  kit.sign('door', [0, (foot + top) / 2, z + 0.012], half * 2 - 0.14, 0.4, GILT_INK);
}

/** Two blue leaves with lit panes, under a marquee. */
export function door(kit: Kit): void {
  for (const side of [-1, 1]) leaf(kit, side);
  kit.box(-0.02, 0.02, 0, HEAD, 0, LEAF_Z - 0.008, EBONY, 'F');
  marquee(kit);
}

/** It stands out from the wall, to be read from down the promenade. */
export function sideSign(kit: Kit): void {
  const { x, from, to, foot, top } = BLADE;
  const half = (to - from) / 2;
  for (const y of [foot + 0.06, top - 0.06])
    kit.rod([x, y, MARQUEE.z], [x, y, from], 0.012, FINE_GILT, 4);
  for (const yaw of [-QUARTER_TURN, QUARTER_TURN]) {
    kit.at([x, 0, from + half], yaw, () => {
      kit.box(-half, half, foot, top, 0, 0.012, shade(MIDNIGHT, 0.8), 'F');
      // prettier-ignore
      kit.border(-half, half, foot, top, [[0, 0.012], [0.012, 0.026], [0.028, 0]], GILT);
      kit.sign('door', [0, (foot + top) / 2, 0.018], half * 2 - 0.06, top - foot - 0.04, GILT_INK);
    });
  }
}
