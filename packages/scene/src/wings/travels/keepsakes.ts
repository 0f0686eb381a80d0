// What hangs under the roof, and tells one room from the next. None of it is baked.
import {
  lerp,
  material,
  mix,
  shade,
  TAU,
  add,
  type Kit,
  type Material,
  type Profile,
  type Vec3,
} from '../../kit';
import { FINE_BRASS, SOOT, TEAK } from './materials';
import { archAt, BAY, RIB_LINES } from './plan';

const silk = (hex: number): Material => material(hex, 'plaster');
const [CREAM, MADDER, TEAL, OCHRE] = [0xcfc0a0, 0x8c5444, 0x486a76, 0xb89458].map(silk);
const SILVER = silk(0xc4c8cc);
const WICKER = material(0x9a7848, 'wood');

/** Hangs from the rib at `z`, `t` of the way up its left (-1) or right (1) half. */
function hung(kit: Kit, side: number, t: number, z: number, top: number, build: () => void): void {
  const [x, y] = archAt(t, 0.5);
  kit.rod([-side * x, top, z], [-side * x, y, z], 0.006, SOOT, 4);
  kit.at([-side * x, top, z], 0, build);
}

// prettier-ignore
const ENVELOPE: Profile = [[0.16, -2.35], [0.5, -1.95], [0.82, -1.58], [0.97, -1.25], [1, -0.95], [0.92, -0.6], [0.71, -0.29], [0.38, -0.07], [0, 0]];

function balloon(kit: Kit, radius: number, stripe: Material): void {
  const gores = 20;
  for (let gore = 0; gore < gores; gore++) {
    const place = (u: number, v: number): Vec3 => {
      const [out, y] = ENVELOPE[Math.round(v * (ENVELOPE.length - 1))];
      const angle = ((gore + u) / gores) * TAU;
      return [Math.sin(angle) * out * radius, y * radius, Math.cos(angle) * out * radius];
    };
    kit.patch(place, 1, ENVELOPE.length - 1, gore % 2 ? stripe : CREAM);
  }
  // prettier-ignore
  const girdles: Profile[] = [[[0.985, -1.25], [1.015, -1.1]], [[0.17, -2.36], [0.27, -2.25]]];
  for (const girdle of girdles)
    kit.lathe(
      0,
      0,
      girdle.map(([out, y]) => [out * radius, y * radius]),
      OCHRE,
      gores,
    );
  const [rim, basket] = [-2.85 * radius, 0.19 * radius];
  // prettier-ignore
  kit.lathe(0, 0, [[0, rim - basket * 1.4], [basket * 0.85, rim - basket * 1.4], [basket, rim]], WICKER, 8);
  for (let rope = 0; rope < 4; rope++) {
    const out: Vec3 = [Math.sin(rope * 1.57 + 0.6), 0, Math.cos(rope * 1.57 + 0.6)];
    kit.rod(
      add([0, rim, 0], out, basket),
      add([0, -1.95 * radius, 0], out, radius * 0.5),
      0.005,
      TEAK,
      4,
    );
  }
}

function balloons(kit: Kit): void {
  hung(kit, -1, 0.6, RIB_LINES[3], 6.1, () => balloon(kit, 0.62, MADDER));
  hung(kit, 1, 0.66, RIB_LINES[3], 6.5, () => balloon(kit, 0.42, TEAL));
}

function airship(kit: Kit): void {
  hung(kit, -1, 0.66, RIB_LINES[3], 5.7, () =>
    kit.at([0, -0.45, 0], 0.15, () => {
      const girth = (t: number) => 0.45 * Math.sqrt(Math.max(0, 1 - (2 * t ** 1.2 - 1) ** 2));
      const nose = (t: number) => (1 - Math.cos(t * Math.PI)) / 2;
      const gores = 16;
      for (let gore = 0; gore < gores; gore++) {
        const place = (u: number, v: number): Vec3 => {
          const [angle, out] = [((gore + u) / gores) * TAU, girth(nose(v))];
          return [lerp(-1.7, 1.5, nose(v)), Math.cos(angle) * out, Math.sin(angle) * out];
        };
        kit.patch(place, 1, 16, gore % 8 === 4 ? TEAL : shade(SILVER, gore % 2 ? 1 : 0.88));
      }
      for (let fin = 0; fin < 4; fin++) {
        const out: Vec3 = [0, Math.cos((fin * TAU) / 4), Math.sin((fin * TAU) / 4)];
        const place = (u: number, v: number) =>
          add([lerp(-1.72 + v * 0.08, -0.8 - v * 0.55, u), 0, 0], out, v * 0.52);
        kit.patch(place, 1, 1, MADDER);
        kit.patch((u, v) => place(1 - u, v), 1, 1, MADDER);
      }
      kit.rod([-0.2, -0.52, 0], [0.55, -0.52, 0], 0.075, FINE_BRASS, 8);
      for (const x of [-0.2, 0.55]) kit.ball([x, -0.52, 0], 0.075, FINE_BRASS);
    }),
  );
}

/** A string of pennants between two points. */
function bunting(kit: Kit, from: Vec3, to: Vec3, count: number, sag: number): void {
  const cord = (t: number) => add(mix(from, to, t), [0, -4 * t * (1 - t), 0], sag);
  kit.tube(cord, () => 0.006, SOOT, 4, 10, [0, 1, 0]);
  for (let flag = 0; flag < count; flag++) {
    const cloth = [MADDER, CREAM, TEAL, OCHRE][flag % 4];
    const tip = add(cord((flag + 0.5) / count), [0, -0.36, 0]);
    kit.patch(
      (u, v) => mix(tip, cord((flag + lerp(0.15, 0.85, u)) / count), lerp(0.02, 1, v)),
      1,
      1,
      cloth,
    );
    kit.patch(
      (u, v) => mix(tip, cord((flag + lerp(0.85, 0.15, u)) / count), lerp(0.02, 1, v)),
      1,
      1,
      cloth,
    );
  }
}

function pennants(kit: Kit): void {
  const [x, y] = archAt(0.4, 0.5);
  for (const z of RIB_LINES.slice(1, 3)) bunting(kit, [x, y, z], [-x, y, z], 24, 0.3);
  for (const z of RIB_LINES.slice(1))
    for (const side of [-1, 1]) bunting(kit, [side * x, y, z], [side * x, y, z + BAY], 9, 0.45);
}

export const KEEPSAKES = [balloons, airship, pennants];
