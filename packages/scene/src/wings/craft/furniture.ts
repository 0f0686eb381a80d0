// What stands and hangs about the workshop. Each piece is built about the current origin.
import {
  add,
  lerp,
  material,
  mix,
  patterned,
  pick,
  seeded,
  shade,
  TAU,
  times,
  vary,
  type Kit,
  type Material,
  type Profile,
  type Vec3,
} from '../../kit';
import { BEECH, CREAM, DARK_OAK, IRON, OAK, ROPE, SIGN_INK, tiny } from './materials';
import { PATTERN } from './patterns';

const ALL_ROUND = 'FLRTUB';
const SHAVING = tiny(material(0xd9bd8c, 'plaster'));
const BLUEPRINT = patterned(0x3d5c7c, PATTERN.linesPlan, 0.006, { unitPattern: true, texel: 0.3 });

function benchPlane(kit: Kit): void {
  kit.box(-0.24, 0.24, 0, 0.07, -0.038, 0.038, vary(OAK, { shadow: 'none' }), 'FLRTB');
  kit.bar([0.06, 0.05, 0], [-0.03, 0.17, 0], 0.02, 0.05, tiny(IRON));
  kit.bar([-0.15, 0.06, 0], [-0.11, 0.17, 0], 0.04, 0.026, tiny(DARK_OAK));
}

// prettier-ignore
const TIN: Profile = [[0.07, 0], [0.07, 0.15], [0.06, 0.15], [0.06, 0.12], [0, 0.12]];

function brushTin(kit: Kit, paint: Material): void {
  kit.lathe(0, 0, TIN, paint, 10);
  for (const lean of [-0.06, 0.01, 0.07])
    kit.rod([0, 0.1, 0], [lean, 0.33, lean * lean * 8], 0.009, tiny(BEECH), 4);
}

/** A joiner's bench, 2.6 long, with its vice towards +z. */
export function workbench(kit: Kit, paint: Material): void {
  const top = 0.88;
  kit.box(-1.3, 1.3, top - 0.11, top, -0.36, 0.36, BEECH, ALL_ROUND);
  for (const x of [-1.02, 1.02])
    for (const z of [-0.26, 0.26])
      kit.box(x - 0.06, x + 0.06, 0, top - 0.11, z - 0.055, z + 0.055, OAK, 'FLRB');
  kit.box(-1.02, 1.02, 0.16, 0.24, -0.28, 0.28, OAK, 'FLRTB');
  kit.box(-0.8, 0.05, 0.24, 0.55, -0.2, 0.22, paint, 'FLRTB');
  kit.box(-0.82, 0.07, 0.55, 0.59, -0.22, 0.24, DARK_OAK, ALL_ROUND);
  for (let i = 0; i < 3; i++)
    kit.box(
      0.2 + i * 0.05,
      0.9 - i * 0.09,
      0.24 + i * 0.05,
      0.288 + i * 0.05,
      -0.2,
      0.2 - i * 0.04,
      shade(BEECH, 1 - i * 0.08),
      'FLRTB',
    );
  kit.box(-1.11, -0.93, 0.3, top, 0.39, 0.45, BEECH, ALL_ROUND);
  kit.rod([-1.02, 0.66, 0.3], [-1.02, 0.66, 0.54], 0.028, tiny(DARK_OAK));
  kit.rod([-1.14, 0.52, 0.52], [-0.92, 0.78, 0.52], 0.013, tiny(DARK_OAK));
  kit.box(-0.9, 0.5, top, top + 0.03, 0.02, 0.24, shade(BEECH, 1.15), 'FLRTB');
  kit.at([-0.2, top + 0.03, 0.13], 0.08, () => benchPlane(kit));
  kit.at([0.95, top, -0.12], 0, () => brushTin(kit, paint));
}

// prettier-ignore
const STOOL_SEAT: Profile = [[0, 0.56], [0.17, 0.56], [0.19, 0.585], [0.17, 0.61], [0, 0.605]];

export function stool(kit: Kit, paint: Material): void {
  kit.lathe(0, 0, STOOL_SEAT, BEECH, 14);
  const leg = (i: number, y: number): Vec3 => {
    const reach = lerp(0.23, 0.11, y / 0.56);
    return [Math.cos((i * TAU) / 3) * reach, y, Math.sin((i * TAU) / 3) * reach];
  };
  for (let i = 0; i < 3; i++) {
    kit.rod(leg(i, -0.01), leg(i, 0.57), 0.02, paint);
    kit.bar(leg(i, 0.22), leg(i + 1, 0.22), 0.02, 0.02, paint, [0, 1, 0]);
  }
}

/** A sloping board with the boat's lines on it, facing +z. */
export function drawingBoard(kit: Kit): void {
  const slope: Vec3 = [0, 0.8, -0.6];
  const out: Vec3 = [0, 0.6, 0.8];
  const on = (x: number, up: number, lift: number): Vec3 =>
    add(add([x, 0.82, 0.3], slope, up), out, lift);
  kit.quad(on(-0.75, 0, 0), [1.5, 0, 0], slope, BEECH);
  kit.quad(on(0.75, 0, -0.03), [-1.5, 0, 0], slope, BEECH);
  kit.quad(on(-0.67, 0.08, 0.006), [1.34, 0, 0], [0, 0.68, -0.51], BLUEPRINT);
  for (const up of [0, 1]) kit.bar(on(-0.76, up, 0), on(0.76, up, 0), 0.03, 0.07, OAK, out);
  for (const side of [-1, 1]) {
    kit.bar(on(side * 0.75, 0, -0.01), on(side * 0.75, 1, -0.01), 0.03, 0.05, OAK, out);
    const x = side * 0.58;
    kit.bar([x, -0.01, 0.34], on(x, 0.25, -0.05), 0.06, 0.06, OAK);
    kit.bar([x, -0.01, -0.44], on(x, 0.8, -0.05), 0.06, 0.06, OAK);
    kit.bar([x, 0.3, 0.28], [x, 0.3, -0.39], 0.04, 0.06, OAK, [0, 1, 0]);
  }
}

/** Curls from the plane, strewn within `radius`. */
export function shavings(kit: Kit, radius: number, count: number, seed: number): void {
  const random = seeded(seed);
  for (let i = 0; i < count; i++) {
    const [angle, far, size] = [random() * TAU, radius * random(), lerp(0.018, 0.034, random())];
    kit.at([Math.cos(angle) * far, 0, Math.sin(angle) * far], random() * TAU, () => {
      for (const face of [-1, 1]) {
        const curl = (u: number, v: number): Vec3 => [
          Math.sin(u * 8) * size,
          size * (1.05 - Math.cos(u * 8)),
          u * 0.07 + face * (v - 0.5) * 0.03,
        ];
        kit.patch(curl, 7, 1, SHAVING);
      }
    });
  }
}

/** A string of pennants that sags between two points. */
export function bunting(kit: Kit, from: Vec3, to: Vec3, count: number, colours: number[]): void {
  const cord = (t: number): Vec3 => add(mix(from, to, t), [0, -2.2 * t * (1 - t), 0]);
  kit.tube(cord, () => 0.006, tiny(ROPE), 3, 12, [0, 1, 0]);
  const random = seeded(count);
  for (let i = 1; i < count; i++) {
    const cloth = tiny(material(colours[i % colours.length], 'plaster'));
    const tip = add(cord(i / count), [0, -0.3, pick([-0.04, 0.02, 0.05], random)]);
    for (const face of [-0.7, 0.7])
      kit.patch((u, v) => mix(cord((i + face * (u - 0.5)) / count), tip, v * 0.98), 1, 1, cloth);
  }
}

/** An oar in the plane of the wall, from its grip to the tip of its blade. */
export function oar(kit: Kit, grip: Vec3, tip: Vec3, paint: Material): void {
  const throat = mix(grip, tip, 0.7);
  kit.rod(grip, mix(grip, tip, 0.8), 0.024, BEECH);
  kit.rod(mix(grip, tip, 0.2), mix(grip, tip, 0.3), 0.031, DARK_OAK);
  const [dx, dy] = [tip[0] - grip[0], tip[1] - grip[1]];
  const span = Math.hypot(dx, dy);
  const edge = (t: number, half: number) => {
    const [x, y] = mix(throat, tip, t);
    return [x - (dy / span) * half, y + (dx / span) * half] as const;
  };
  kit.face(
    [
      edge(0, 0.022),
      edge(0.4, 0.07),
      edge(1, 0.085),
      edge(1, -0.085),
      edge(0.4, -0.07),
      edge(0, -0.022),
    ],
    [],
    tip[2] + 0.026,
    paint,
  );
}

/** A hank of rope on a peg in the current wall. */
export function ropeHank(kit: Kit, x: number, y: number): void {
  kit.rod([x, y - 0.03, 0], [x, y - 0.01, 0.16], 0.016, tiny(DARK_OAK));
  times(3, turn => {
    const [half, drop] = [0.13 + turn * 0.022, 0.27 + ((turn * 2) % 3) * 0.03];
    const loop = (t: number): Vec3 => [
      x + Math.sin(t * TAU) * half * (1 - 0.35 * Math.cos(t * TAU)),
      y + 0.01 - drop * (1 - Math.cos(t * TAU)),
      0.04 + turn * 0.03,
    ];
    kit.tube(loop, () => 0.017, vary(ROPE, { shadow: 'none' }), 4, 14, [0, 0, 1]);
  });
}

/** A cream signboard in an oak frame, whose face is at `z`. */
export function signboard(
  kit: Kit,
  says: 'door' | 'title',
  [x, y, z]: Vec3,
  width: number,
  height: number,
): void {
  const [x0, x1, y0, y1] = [x - width / 2, x + width / 2, y - height / 2, y + height / 2];
  kit.box(x0, x1, y0, y1, 0, z, CREAM, 'F');
  // prettier-ignore
  kit.border(x0, x1, y0, y1, [[0, z], [0.008, z + 0.018], [0.035, z + 0.018], [0.035, 0]], DARK_OAK);
  kit.sign(says, [x, y, z + 0.006], width - 0.08, height - 0.04, SIGN_INK);
}
