import {
  material,
  scaled,
  vary,
  type Kit,
  type Material,
  type Profile,
  type Vec3,
} from '../../kit';
import { COPPER, IRON, tiny } from './materials';

const BULB = tiny(material(0xffdca4, 'glow'));
const LIT_ENAMEL = tiny(material(0xe8c898, 'glow'));
const NORTH_LIGHT: Vec3 = [0.72, 0.9, 1.2];
const PENDANT_LIGHT: Vec3 = [1.5, 0.98, 0.45];
// prettier-ignore
const SHADE: Profile = [[1, 0], [0.93, 0.22], [0.68, 0.48], [0.26, 0.64], [0.2, 0.95]];

/** Cool light from no lamp: north lights alone leave whatever faces south in the gloom. */
export function skyFill(kit: Kit, position: Vec3, strength: number): void {
  kit.lamp(position, scaled(NORTH_LIGHT, strength));
}

/** An enamel shade whose rim is about `centre`, on a flex from `ceiling`. */
export function pendant(kit: Kit, centre: Vec3, ceiling: number, enamel: Material): void {
  const [x, y, z] = centre;
  const radius = 0.29;
  const sized = (profile: Profile): Profile =>
    profile.map(([out, up]) => [out * radius, y + up * radius]);
  kit.lathe(x, z, sized(SHADE), vary(enamel, { shadow: 'none' }), 18, true);
  kit.lathe(
    x,
    z,
    sized([
      [0, 0.4],
      [0.7, 0.3],
      [1, 0],
    ]),
    LIT_ENAMEL,
    18,
    true,
  );
  kit.lathe(
    x,
    z,
    sized([
      [0.22, 0.92],
      [0.2, 1.15],
      [0.03, 1.3],
    ]),
    tiny(COPPER),
    8,
    true,
  );
  kit.ball([x, y + 0.01, z], 0.06, BULB, 8, 5);
  kit.rod([x, y + radius, z], [x, ceiling, z], 0.008, tiny(IRON), 4);
  kit.lamp([x, y - 0.05, z], PENDANT_LIGHT, 0.42);
}

/** A small shade on a copper swan neck. Its pool of light is drawn with the exhibit. */
export function swanNeck(
  kit: Kit,
  x: number,
  height: number,
  enamel: Material,
  radius = 0.1,
): void {
  const reach = 0.24;
  const neck = (t: number): Vec3 => [
    x,
    height + radius * 0.6 + Math.sin(t * Math.PI) * 0.09,
    (reach * (1 - Math.cos(t * Math.PI))) / 2 - 0.02 * (1 - t),
  ];
  kit.tube(neck, () => 0.008, tiny(COPPER), 4, 5, [1, 0, 0]);
  const rim = height - radius * 0.25;
  kit.lathe(
    x,
    reach,
    [
      [radius, rim],
      [radius * 0.72, rim + radius * 0.5],
      [radius * 0.16, rim + radius * 0.9],
    ],
    vary(enamel, { shadow: 'none' }),
    10,
    true,
  );
  kit.lathe(
    x,
    reach,
    [
      [0, rim - 0.008],
      [radius * 0.97, rim],
    ],
    LIT_ENAMEL,
    10,
  );
}
