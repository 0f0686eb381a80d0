import {
  LEDGE,
  lerp,
  material,
  pick,
  QUARTER_TURN,
  seeded,
  shade,
  TAU,
  vary,
  type Kit,
  type Material,
  type Profile,
  type Vec3,
} from '../kit';

const CARCASS_DEPTH = LEDGE.depth - 0.02;

export function ledgeTop(kit: Kit, x0: number, x1: number, top: Material): void {
  kit.box(x0, x1, LEDGE.height - 0.045, LEDGE.height, 0, LEDGE.depth + 0.03, top);
}

/** A raised bead round a panel whose face is at `z`. */
export function panelBead(
  kit: Kit,
  x0: number,
  x1: number,
  y0: number,
  y1: number,
  z: number,
  wood: Material,
): void {
  kit.border(
    x0,
    x1,
    y0,
    y1,
    [
      [0, z],
      [0.022, z + 0.02],
      [0.036, z],
    ],
    vary(wood, { texel: 0.3 }),
  );
}

/** A panelled cupboard whose top is the ledge. */
export function cupboard(kit: Kit, x0: number, x1: number, wood: Material, top = wood): void {
  const doors = Math.max(1, Math.round((x1 - x0) / 0.6));
  const width = (x1 - x0) / doors;
  kit.box(x0, x1, 0, LEDGE.height - 0.04, 0, CARCASS_DEPTH, wood, 'FLR');
  kit.box(x0 - 0.012, x1 + 0.012, 0, 0.13, 0, CARCASS_DEPTH + 0.02, shade(wood, 0.85), 'FLRT');
  ledgeTop(kit, x0 - 0.02, x1 + 0.02, top);
  for (let x = x0; x < x1 - 0.01; x += width)
    panelBead(kit, x + 0.11, x + width - 0.11, 0.26, 0.74, CARCASS_DEPTH, shade(wood, 1.08));
}

const BINDINGS = [0x74392e, 0x58322a, 0x3a4c40, 0x8e6a46, 0x3a4350, 0xab9674, 0x6b4c34, 0x80523a];

/** Books standing at height `y` with their spines near `z`. Each set is one box; the shader draws the spines. */
export function shelfOfBooks(
  kit: Kit,
  x0: number,
  x1: number,
  y: number,
  z: number,
  seed: number,
): void {
  const random = seeded(seed);
  for (let x = x0; x < x1 - 0.1; ) {
    const volumes = Math.min(1 + Math.floor(random() * 5), Math.floor((x1 - x) / 0.05));
    const wide = volumes * lerp(0.036, 0.05, random());
    const top = y + lerp(0.21, 0.32, random());
    const front = z - random() * 0.04;
    const hex = pick(BINDINGS, random);
    const spines = kit.quad(
      [x, y, front],
      [wide, 0, 0],
      [0, top - y, 0],
      material(hex, 'book', { texel: 0.2, unitPattern: true }),
    );
    for (let vertex = spines.firstVertex; vertex < spines.endVertex; vertex++)
      kit.grain[vertex * 2] *= volumes;
    kit.box(x, x + wide, y, top, z - 0.25, front, material(hex, 'plaster', { texel: 0.2 }), 'LRT');
    x += wide + (random() < 0.08 ? 0.12 : 0.003);
  }
}

/** A low open bookcase whose top is the ledge. */
export function bookcase(kit: Kit, x0: number, x1: number, wood: Material, seed: number): void {
  const sections = Math.max(1, Math.round((x1 - x0) / 1.2));
  const width = (x1 - x0) / sections;
  ledgeTop(kit, x0, x1, wood);
  kit.box(x0, x1, 0, 0.13, 0, CARCASS_DEPTH + 0.015, wood, 'FT');
  kit.box(x0, x1, 0.48, 0.51, 0, CARCASS_DEPTH - 0.01, wood, 'FTU');
  kit.box(x0, x1, 0, 0.88, 0, 0.05, wood, 'F');
  for (let i = 0; i <= sections; i++) {
    const x = x0 + i * width;
    kit.box(x - 0.035, x + 0.035, 0.13, 0.88, 0, CARCASS_DEPTH, wood, 'FLR');
    if (i === sections) break;
    [0.13, 0.51].forEach((y, shelf) =>
      shelfOfBooks(
        kit,
        x + 0.04,
        x + width - 0.05,
        y,
        CARCASS_DEPTH - 0.025,
        seed * 97 + i * 7 + shelf,
      ),
    );
  }
}

/** A soft-cornered pad about the current origin, from `y` up. */
export function cushion(
  kit: Kit,
  halfWidth: number,
  halfDepth: number,
  y: number,
  thickness: number,
  cover: Material,
): void {
  const squared = (t: number) => (Math.abs(t) < 1e-9 ? 0 : Math.sign(t) * Math.abs(t) ** 0.3);
  const place = (u: number, v: number): Vec3 => {
    const spread = squared(Math.cos(v * QUARTER_TURN));
    return [
      halfWidth * squared(Math.sin(u * TAU)) * spread,
      y + thickness * Math.sin(v * QUARTER_TURN) ** 0.6,
      halfDepth * squared(Math.cos(u * TAU)) * spread,
    ];
  };
  kit.patch(place, 24, 5, cover);
}

// prettier-ignore
const TURNED_LEG: Profile = [[0.015, 0], [0.025, 0.1], [0.04, 0.22], [0.022, 0.25], [0.04, 0.3]];

/** 1.7 long, about the current origin. */
export function bench(kit: Kit, wood: Material, seat: Material): void {
  kit.box(-0.85, 0.85, 0.3, 0.37, -0.27, 0.27, wood, 'FLRTUB');
  cushion(kit, 0.86, 0.28, 0.37, 0.1, seat);
  for (const x of [-0.76, 0.76])
    for (const z of [-0.2, 0.2]) kit.lathe(x, z, TURNED_LEG, wood, 7, true);
}
