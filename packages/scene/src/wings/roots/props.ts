// What tells one room from the next, besides its silk and leather. None of it is baked.
import { material, seeded, TAU, type Kit, type Profile } from '../../kit';
import { flowers } from '../../parts/flowers';
import { ORANGE_PEEL } from '../../parts/plants';
import type { Dressing } from './materials';

const CLAY = material(0xa06e52, 'plaster');
const WICKER = material(0x9a7c50, 'wood');
const PAGES = material(0xe2d6bc, 'plaster');
const BED_PLANTS = 10;

// prettier-ignore
const POT: Profile = [[0.1, 0], [0.15, 0.24], [0.17, 0.25], [0.17, 0.29], [0, 0.27]];
// prettier-ignore
const BASKET: Profile = [[0.13, 0], [0.19, 0.06], [0.21, 0.12], [0.19, 0.12], [0, 0.06]];

/** Round the foot of the tree. */
export function flowerBed(kit: Kit, { petals }: Dressing): void {
  const random = seeded(3);
  kit.unbaked([0, 1.2, 1.7], () => {
    for (let plant = 0; plant < BED_PLANTS; plant++) {
      const angle = (plant / BED_PLANTS) * TAU;
      flowers(
        kit,
        [Math.cos(angle) * 0.84, 0.52, Math.sin(angle) * 0.84],
        { radius: 0.23, leaves: 9, blooms: 5, bloomSize: 0.13, petals },
        random,
      );
    }
  });
}

/** On the floor below a window of the current wall. */
export function flowerPot(kit: Kit, x: number, { petals }: Dressing): void {
  kit.unbaked([x, 1, 1], () => {
    kit.lathe(x, 0.32, POT, CLAY, 9, true);
    flowers(
      kit,
      [x, 0.42, 0.32],
      { radius: 0.22, leaves: 16, blooms: 7, bloomSize: 0.12, petals },
      seeded(Math.round(x + 20)),
    );
  });
}

function basketOfOranges(kit: Kit): void {
  kit.lathe(0, 0, BASKET, WICKER, 12, true);
  for (let i = 0; i < 6; i++) {
    const reach = i ? 0.1 : 0;
    kit.ball(
      [Math.cos((i / 5) * TAU) * reach, i ? 0.12 : 0.17, Math.sin((i / 5) * TAU) * reach],
      0.048,
      ORANGE_PEEL,
      8,
      5,
    );
  }
}

function pileOfBooks(kit: Kit): void {
  [0x3a4350, 0x74392e, 0x8e6a46].forEach((hex, i) =>
    kit.at([0, i * 0.052, 0], i * 0.35 - 0.2, () => {
      const cover = material(hex, 'plaster');
      kit.box(-0.15, 0.15, 0.006, 0.044, -0.11, 0.104, PAGES, 'FLR');
      for (const y of [0, 0.044]) kit.box(-0.156, 0.156, y, y + 0.007, -0.11, 0.11, cover, 'FLRT');
      kit.box(-0.156, 0.156, 0, 0.051, -0.11, 0, cover, 'B');
    }),
  );
}

function strawHat(kit: Kit): void {
  const straw = material(0xc8b07c, 'plaster');
  // prettier-ignore
  kit.lathe(0, 0, [[0.22, 0.005], [0.11, 0.025], [0.1, 0.09], [0.07, 0.12], [0, 0.125]], straw, 16, true);
  // prettier-ignore
  kit.lathe(0, 0, [[0.116, 0.022], [0.109, 0.06]], material(0x3c4c68, 'plaster'), 16);
}

const LEFT_BEHIND = { oranges: basketOfOranges, books: pileOfBooks, hat: strawHat };

/** On the bench at the current origin. */
export function keepsake(kit: Kit, { leftBehind }: Dressing): void {
  kit.unbaked([0, 1, 0], () => kit.at([-0.45, 0.465, 0], 0, () => LEFT_BEHIND[leftBehind](kit)));
}
