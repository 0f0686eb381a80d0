// The oak frame of the house.
import {
  add,
  cross,
  LEDGE,
  sub,
  unit,
  UP,
  type Kit,
  type Material,
  type Profile,
  type Vec3,
} from '../../kit';
import { OAK, PALE_OAK } from './materials';

const CHAMFER = 0.035;

/** An open-ended baulk with chamfered edges: `deep` along `up`, and `wide` across. */
export function baulk(
  kit: Kit,
  from: Vec3,
  to: Vec3,
  wide: number,
  deep: number,
  up: Vec3 = UP,
): void {
  const run = sub(to, from);
  const side = unit(cross(up, run));
  const top = unit(cross(run, side));
  const [w, d, c] = [wide / 2, deep / 2, CHAMFER];
  // prettier-ignore
  const corners = [[c - w, -d], [w - c, -d], [w, c - d], [w, d - c], [w - c, d], [c - w, d], [-w, d - c], [-w, c - d]]
    .map(([across, above]) => add(add(from, side, across), top, above));
  corners.forEach((start, i) => kit.quad(start, sub(corners[(i + 1) % 8], start), run, OAK));
}

/** On a pad, with a block under the beam that it carries. */
export function post(kit: Kit, x: number, z: number, side: number, height: number): void {
  const half = side / 2 + 0.025;
  baulk(kit, [x, 0, z], [x, height, z], side, side, [0, 0, 1]);
  kit.box(x - half, x + half, 0, 0.2, z - half, z + half, OAK, 'FLRTB');
  kit.box(x - half, x + half, height - 0.14, height, z - half, z + half, OAK, 'FLRUB');
}

/** A curved brace from a post's face at `x` to the underside of a beam at `y`. `way` is 1 towards +x. */
export function brace(
  kit: Kit,
  x: number,
  y: number,
  way: number,
  reach: number,
  drop: number,
): void {
  const [thick, half] = [0.16, 0.07];
  // prettier-ignore
  const section: Profile = [[0, -half], [0, half], [thick, half], [thick, -half], [0, -half]];
  const from = way > 0 ? 0 : 0.5;
  kit.arc(
    x + way * (reach - 0.01),
    y - drop + 0.01,
    reach,
    drop,
    section,
    OAK,
    7,
    from,
    from + 0.5,
  );
}

/** A quad whose pattern is measured from its middle. */
export function centredQuad(
  kit: Kit,
  middle: Vec3,
  alongU: Vec3,
  alongV: Vec3,
  material: Material,
): void {
  const chart = kit.quad(add(add(middle, alongU, -0.5), alongV, -0.5), alongU, alongV, material);
  for (let vertex = chart.firstVertex; vertex < chart.endVertex; vertex++) {
    kit.grain[vertex * 2] -= chart.lengthU / 2;
    kit.grain[vertex * 2 + 1] -= chart.lengthV / 2;
  }
}

/** Boards up to the height of the dressers, with a cap and a skirting. */
export function wainscot(kit: Kit, x0: number, x1: number, boards: Material): void {
  kit.box(x0, x1, 0, LEDGE.height - 0.04, 0, 0.025, boards, 'FLR');
  kit.box(x0, x1, LEDGE.height - 0.04, LEDGE.height, 0, 0.05, PALE_OAK, 'FLRT');
  kit.box(x0, x1, 0, 0.1, 0, 0.04, OAK, 'FLRT');
}
