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
import { hoop } from './ironwork';
import { luggagePile } from './luggage';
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

const FRONDS = [0x3c5638, 0x48623c, 0x344c34].map(hex => material(hex, 'leaf'));
const STALK = material(0x55603a, 'paint', { single: true });
// prettier-ignore
const URN: Profile = [[0.2, 0], [0.2, 0.05], [0.14, 0.09], [0.25, 0.22], [0.3, 0.4], [0.26, 0.52], [0.3, 0.57], [0.25, 0.57], [0, 0.5]];

/** A leaf drawn out to `long`, but no wider. */
function leaflet(kit: Kit, base: Vec3, direction: Vec3, long: number, green: Material): void {
  const size = long / 3;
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
  const [fronds, pairs] = [11, 11];
  kit.lathe(0, 0, URN, glaze, 14, true);
  kit.within({ foliage: true }, () => {
    for (let frond = 0; frond < fronds; frond++) {
      const angle = frond * 0.382 * TAU + seed;
      const out: Vec3 = [Math.sin(angle), 0, Math.cos(angle)];
      const [top, spread] = [
        height * lerp(1, 0.5, frond / fronds),
        height * lerp(0.14, 0.3, frond / fronds),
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
  const sight = (along: number) => add([0, 1.44, 0], unit([0, 0.14, -1]), along);
  for (let leg = 0; leg < 3; leg++) {
    kit.at([0, 0, 0], (leg * TAU) / 3, () => {
      for (const x of [-0.035, 0.035])
        kit.rod([x * 0.3, 0.12, 0.37], [x, 1.24, 0.05], 0.014, TEAK, 5);
      kit.rod([0, 0, 0.405], [0, 0.16, 0.36], 0.02, FINE_BRASS, 5);
      kit.rod([0, 0.6, 0], [0, 0.56, 0.245], 0.007, FINE_BRASS, 4);
    });
  }
  // prettier-ignore
  kit.lathe(0, 0, [[0, 1.2], [0.085, 1.22], [0.085, 1.26], [0.025, 1.29], [0.025, 1.41]], FINE_BRASS, 10);
  const draws = [
    { from: -0.6, to: -0.4, radius: 0.018, skin: FINE_BRASS },
    { from: -0.4, to: -0.2, radius: 0.033, skin: FINE_BRASS },
    { from: -0.2, to: 0.42, radius: 0.048, skin: TEAK },
    { from: 0.42, to: 0.62, radius: 0.058, skin: FINE_BRASS },
  ];
  for (const { from, to, radius, skin } of draws) {
    kit.rod(sight(from), sight(to), radius, skin, 10);
    for (const [end, outward] of [
      [from, -1],
      [to, 1],
    ])
      kit.tube(
        t => sight(end + t * outward * 0.008),
        t => radius * (1 - t),
        FINE_BRASS,
        10,
        1,
      );
  }
}

/** A porter's flat trolley, loaded, with its handle towards +x. */
export function trolley(kit: Kit, { iron }: Livery): void {
  const [deck, wheel] = [0.3, 0.12];
  kit.box(-0.62, 0.62, deck - 0.05, deck, -0.31, 0.31, TEAK, 'FLRTB');
  for (const z of [-0.27, 0.27]) {
    for (const x of [-0.42, 0.42]) {
      hoop(kit, [x, wheel, z], wheel - 0.017, 0.034, iron, 14);
      kit.box(x - 0.018, x + 0.018, wheel - 0.02, deck - 0.05, z - 0.03, z + 0.03, iron, 'FLRB');
      for (let spoke = 0; spoke < 3; spoke++) {
        const out: Vec3 = [Math.cos((spoke * TAU) / 6), Math.sin((spoke * TAU) / 6), 0];
        kit.rod(add([x, wheel, z], out, -0.1), add([x, wheel, z], out, 0.1), 0.007, iron, 4);
      }
    }
    kit.tube(
      bezier([0.58, deck, z], [0.56, 1.02, z], [0.76, 1.04, z]),
      () => 0.016,
      FINE_BRASS,
      6,
      6,
      [0, 0, 1],
    );
  }
  kit.rod([0.76, 1.04, -0.3], [0.76, 1.04, 0.3], 0.02, TEAK);
  kit.at([-0.04, deck, 0], 0, () => luggagePile(kit, 5));
}

const CANVAS = material(0xc8bfa8, 'plaster', { texel: 0.2 });
const RED_CANVAS = material(0x8c4a3a, 'plaster', { texel: 0.2 });

/** Hangs flat on the current wall, with a line looped round it. */
export function lifebuoy(kit: Kit, centre: Vec3): void {
  const round = (quarters: number, radius: number) =>
    add(centre, [Math.sin((quarters * TAU) / 4), Math.cos((quarters * TAU) / 4), 0], radius);
  for (let quarter = 0; quarter < 4; quarter++) {
    kit.tube(
      t => round(quarter + lerp(-0.14, 0.14, t), 0.3),
      () => 0.066,
      RED_CANVAS,
      8,
      2,
      [0, 0, 1],
    );
    kit.tube(
      t => round(quarter + lerp(0.12, 0.88, t), 0.3),
      () => 0.062,
      CANVAS,
      8,
      6,
      [0, 0, 1],
    );
    kit.tube(
      t => round(quarter + t, 0.365 + Math.sin(t * Math.PI) * 0.05),
      () => 0.008,
      CANVAS,
      4,
      6,
      [0, 0, 1],
    );
  }
}
