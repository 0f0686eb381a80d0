// The tiled stove: a square firebox with an open hearth, under a round tower and its crown.
import {
  archOutline,
  material,
  patterned,
  QUARTER_TURN,
  rectangle,
  TAU,
  times,
  vary,
  type Kit,
  type Profile,
} from '../../kit';
import { jug } from './crockery';
import { COPPER, IRON, LIMEWASH } from './materials';
import { PATTERN, STOVE_TILE } from './patterns';

export const STOVE_HALF = 3.5 * STOVE_TILE;
const PLINTH = STOVE_TILE;
const MANTEL = 7 * STOVE_TILE;
const TOWER = { foot: MANTEL + 0.26, height: 4 * STOVE_TILE, radius: (16 * STOVE_TILE) / TAU };
const MOUTH = { radius: 0.38, spring: 0.62, depth: 0.4 };

const TILES = patterned(0xb4b8bc, PATTERN.tiles, 0.006, { texel: 0.07 });
const GLAZE = material(0x566a80, 'paint', { texel: 0.15 });
const WHITE_GLAZE = material(0xd4d0c2, 'paint', { texel: 0.15 });
const FLAMES = patterned(0xe88030, PATTERN.fire, 0.006);
const FIREBRICK = material(0x342620, 'brick');
const HEARTHSTONE = material(0x68645e, 'plaster', { texel: 0.06 });
const CHARRED = material(0x1e1814, 'bark');
const EMBER = material(0xe05a18, 'glow', { single: true, shadow: 'none' });

// prettier-ignore
const BASE: Profile = [[0, 0.07], [0.12, 0.07], [0.15, 0.04], [0.18, 0.04], [PLINTH, 0]];
// prettier-ignore
const SHELF: Profile = [[MANTEL, 0], [MANTEL + 0.02, 0.03], [MANTEL + 0.06, 0.04], [MANTEL + 0.11, 0.11], [MANTEL + 0.15, 0.11]];
// prettier-ignore
const COLUMN: Profile = [[0.07, PLINTH], [0.07, 0.28], [0.045, 0.32], [0.06, 0.55], [0.042, 1.26], [0.065, 1.3], [0.05, 1.34], [0.075, MANTEL + 0.02]];

/** A moulding of [y, out] points along one side, mitred at the corners. */
function course(kit: Kit, profile: Profile): void {
  kit.sweep((t, y, out) => [(2 * t - 1) * (STOVE_HALF + out), y, out], 1, profile, GLAZE);
}

function hearth(kit: Kit): void {
  const { radius, spring, depth } = MOUTH;
  // prettier-ignore
  kit.arch(0, PLINTH, spring, radius, [[0, -depth], [0, 0]], FIREBRICK, 12);
  // prettier-ignore
  kit.arch(0, PLINTH, spring, radius, [[0, 0], [0.005, 0.035], [0.05, 0.045], [0.075, 0.02], [0.08, 0]], GLAZE, 12);
  kit.box(-radius, radius, 0, PLINTH + 0.004, -depth, 0, FIREBRICK, 'T');
  kit.at([0, PLINTH + 0.08, 0], 0, () =>
    kit.face(rectangle(-radius, radius, -0.08, 0.75), [], 0.1 - depth, FLAMES),
  );
  kit.rod([-0.3, 0.27, -0.1], [0.26, 0.3, -0.16], 0.045, CHARRED);
  kit.rod([-0.2, 0.26, -0.05], [0.06, 0.42, -0.26], 0.036, CHARRED);
  kit.rod([0.27, 0.25, -0.05], [0.02, 0.4, -0.24], 0.034, CHARRED);
  for (const i of times(9, n => n))
    kit.ball(
      [i * 0.06 - 0.24, PLINTH + 0.012, -0.07 + 0.025 * Math.sin(i * 2.4)],
      0.026,
      EMBER,
      5,
      3,
    );
  kit.box(-0.8, 0.8, 0, 0.05, 0, 0.5, HEARTHSTONE, 'FLRT');
  // A second light stands for the glow that the flames throw along the floor.
  kit.lamp([0, 0.6, 0.9], [0.8, 0.4, 0.14]);
  kit.lamp([0, 0.5, 0.04], [1.5, 0.62, 0.16], 0.6);
}

function tower(kit: Kit, ceiling: number): void {
  const { foot, height, radius: r } = TOWER;
  const top = foot + height;
  // prettier-ignore
  kit.lathe(0, 0, [[r + 0.07, MANTEL + 0.15], [r + 0.06, foot - 0.05], [r, foot]], GLAZE, 24);
  // Turned half round, so that the tiles' seam is at the back.
  // prettier-ignore
  kit.at([0, 0, 0], Math.PI, () => kit.lathe(0, 0, [[r, foot], [r, top]], TILES, 24));
  // prettier-ignore
  kit.lathe(0, 0, [[r, top], [r + 0.03, top + 0.02], [r + 0.035, top + 0.06], [r + 0.11, top + 0.13], [r + 0.11, top + 0.17], [r - 0.05, top + 0.17]], GLAZE, 24);
  // prettier-ignore
  kit.lathe(0, 0, [[r, top + 0.17], [r - 0.03, top + 0.3], [r - 0.14, top + 0.42], [0.22, top + 0.5], [0.16, top + 0.56]], vary(LIMEWASH, { texel: 0.15 }), 18, true);
  for (const angle of times(16, i => (i * TAU) / 16))
    kit.ball(
      [Math.sin(angle) * (r + 0.06), top + 0.2, Math.cos(angle) * (r + 0.06)],
      0.04,
      WHITE_GLAZE,
      6,
      4,
    );
  // prettier-ignore
  kit.lathe(0, 0, [[0.18, top + 0.53], [0.18, top + 0.6], [0.13, top + 0.62], [0.13, ceiling - 0.06], [0.2, ceiling]], IRON, 12);
}

/** About the origin, with its hearth towards +z. */
export function stove(kit: Kit, ceiling: number): void {
  for (const side of [0, 1, 2, 3]) {
    kit.at([0, 0, 0], side * QUARTER_TURN, () => {
      // The origin is half a tile off the middle, so that whole tiles reach both corners.
      kit.at([STOVE_TILE / 2, 0, STOVE_HALF], 0, () => {
        const middle = -STOVE_TILE / 2;
        const mouth = archOutline(middle, PLINTH, MOUTH.spring, MOUTH.radius, 12);
        kit.face(
          rectangle(middle - STOVE_HALF, middle + STOVE_HALF, PLINTH - 0.02, MANTEL),
          side ? [] : [mouth],
          0,
          TILES,
        );
      });
      kit.at([0, 0, STOVE_HALF], 0, () => {
        course(kit, BASE);
        course(kit, SHELF);
        kit.lathe(STOVE_HALF, 0, COLUMN, WHITE_GLAZE, 8, true);
        if (!side) hearth(kit);
      });
    });
  }
  const shelf = STOVE_HALF + 0.11;
  kit.box(-shelf, shelf, MANTEL, MANTEL + 0.15, -shelf, shelf, WHITE_GLAZE, 'T');
  jug(kit, [0.62, MANTEL + 0.15, 0.62], COPPER);
  jug(kit, [-0.64, MANTEL + 0.15, 0.62]);
  tower(kit, ceiling);
}
