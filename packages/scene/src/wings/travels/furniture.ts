import {
  add,
  bezier,
  cross,
  dot,
  lerp,
  material,
  pick,
  seeded,
  sub,
  TAU,
  turned,
  unit,
  UP,
  vec3At,
  type Kit,
  type Material,
  type Profile,
  type Vec3,
} from '../../kit';
import { cushion } from '../../parts/joinery';
import { FINE_BRASS, TEAK, type Livery } from './materials';

/** A platform bench, 1.8 long, that faces +z: teak slats on cast-iron ends. */
export function platformBench(kit: Kit, { iron, seats }: Livery): void {
  kit.box(-0.88, 0.88, 0.37, 0.41, -0.2, 0.27, TEAK, 'FLRTB');
  kit.at([0, 0, 0.04], 0, () => cushion(kit, 0.83, 0.22, 0.41, 0.06, seats));
  for (const y of [0.57, 0.7, 0.83]) {
    const z = -0.2 - (y - 0.45) * 0.22;
    kit.bar([-0.88, y, z], [0.88, y, z], 0.095, 0.025, TEAK, [0, 0.22, 1]);
  }
  for (const x of [-0.88, 0.88]) {
    const casting = (...points: [number, number][]) => {
      const [a, b, c] = points.map(([z, y]): Vec3 => [x, y, z]);
      kit.tube(bezier(a, b, c), () => 0.024, iron, 5, 6, [1, 0, 0]);
    };
    casting([-0.34, 0], [-0.1, 0.4], [-0.31, 0.9]);
    casting([0.3, 0], [0.18, 0.22], [0.27, 0.42]);
    casting([0.26, 0.4], [0.42, 0.72], [-0.24, 0.62]);
    casting([-0.28, 0.1], [0, 0.5], [0.25, 0.1]);
    kit.ball([x, 0.91, -0.313], 0.034, FINE_BRASS, 6, 4);
  }
}

const FRONDS = [0x4c6640, 0x587246, 0x425c3c].map(hex => material(hex, 'leaf'));
const STALK = material(0x55603a, 'paint', { single: true });
// prettier-ignore
const URN: Profile = [[0.2, 0], [0.2, 0.05], [0.14, 0.09], [0.25, 0.22], [0.3, 0.4], [0.26, 0.52], [0.3, 0.57], [0.25, 0.57], [0, 0.5]];

/** A leaf drawn out to `long`, but no wider. */
function leaflet(kit: Kit, base: Vec3, direction: Vec3, long: number, green: Material): void {
  const size = long / 3.6;
  const first = kit.vertexCount;
  kit.leaf(base, direction, UP, size, green);
  const [root, axis] = [vec3At(kit.position, first * 3), turned(kit.frame, direction)];
  for (let vertex = first; vertex < kit.vertexCount; vertex++) {
    const point = vec3At(kit.position, vertex * 3);
    kit.position.set(add(point, axis, dot(sub(point, root), axis) * (long / size - 1)), vertex * 3);
  }
}

/** A kentia palm in a glazed urn, at the current origin. */
export function palm(kit: Kit, height: number, glaze: Material, seed: number): void {
  const random = seeded(seed);
  const [fronds, pairs] = [9, 10];
  kit.lathe(0, 0, URN, glaze, 14, true);
  kit.within({ foliage: true }, () => {
    for (let frond = 0; frond < fronds; frond++) {
      const angle = frond * 0.382 * TAU + seed;
      const out: Vec3 = [Math.sin(angle), 0, Math.cos(angle)];
      const [top, spread] = [
        height * lerp(1, 0.6, frond / fronds),
        height * lerp(0.16, 0.36, frond / fronds),
      ];
      const spine = bezier(
        [0, 0.5, 0],
        add([0, top * 1.12, 0], out, spread * 0.15),
        add([0, top * 0.94, 0], out, spread),
      );
      const across = cross(UP, out);
      kit.tube(spine, t => 0.012 - t * 0.008, STALK, 4, 5, across);
      for (let pair = 1; pair <= pairs; pair++) {
        const t = lerp(0.3, 1, pair / pairs);
        const heading = unit(sub(spine(t), spine(t - 0.02)));
        for (const side of [-1, 1]) {
          const direction = unit(
            add(
              add(add(heading, across, side * (1.9 - t * 1.4)), out, 0.3),
              UP,
              -0.45 - random() * 0.3,
            ),
          );
          leaflet(kit, spine(t), direction, height * lerp(0.2, 0.14, t), pick(FRONDS, random));
        }
      }
    }
  });
}

/** A brass telescope on a tripod, trained along -z. */
export function telescope(kit: Kit): void {
  const pivot: Vec3 = [0, 1.38, 0];
  const sight = unit([0, 0.16, -1]);
  for (let leg = 0; leg < 3; leg++) {
    const foot: Vec3 = [Math.sin((leg * TAU) / 3) * 0.4, 0, Math.cos((leg * TAU) / 3) * 0.4];
    kit.rod(foot, [0, 1.28, 0], 0.022, TEAK);
  }
  kit.ball([0, 1.29, 0], 0.06, FINE_BRASS);
  for (const [from, to, radius] of [
    [-0.55, -0.3, 0.022],
    [-0.32, 0.1, 0.04],
    [0.08, 0.62, 0.055],
  ]) {
    const draw = (t: number) => add(pivot, sight, lerp(from, to, t));
    kit.rod(draw(0), draw(1), radius, FINE_BRASS, 8);
    for (const end of [0, 1]) kit.ball(draw(end), radius, FINE_BRASS, 8, 3);
  }
}
