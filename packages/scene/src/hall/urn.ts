import { seeded, type Kit, type Profile } from '../kit';
import { flowers } from '../parts/flowers';
import { GILT, WHITE } from './materials';

// prettier-ignore
const PEDESTAL: Profile = [[0.27, 0], [0.27, 0.1], [0.19, 0.17], [0.19, 0.77], [0.25, 0.84], [0.25, 0.9], [0, 0.9]];
// prettier-ignore
const VASE: Profile = [[0.12, 0.9], [0.1, 0.94], [0.045, 1], [0.06, 1.05], [0.16, 1.11], [0.18, 1.2], [0.15, 1.28], [0.18, 1.4], [0.24, 1.47]];
const BLOSSOMS = [
  [0xf4e6e0, 0xe8a8ac, 0xd98490],
  [0xf6f0e0, 0xf2dc9c],
  [0xf4f0ec, 0xaab4e0, 0x909cd4],
];

/** A gilt vase of flowers on a pedestal. Each pair of variants has its own colours. */
export function urn(kit: Kit, variant: number): void {
  const petals = BLOSSOMS[(variant >> 1) % BLOSSOMS.length];
  kit.lathe(0, 0, PEDESTAL, WHITE, 14);
  kit.lathe(0, 0, VASE, GILT, 12, true);
  flowers(
    kit,
    [0, 1.68, 0],
    { radius: 0.42, leaves: 90, blooms: 36, bloomSize: 0.17, petals },
    seeded(variant + 1),
  );
}
