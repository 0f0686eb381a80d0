import { BRASS, material, vary, type Kit, type Profile } from '../../kit';
import { GILT_INK } from './materials';

const BOTTLE_GREEN = material(0x263a2e, 'plaster', { texel: 0.4 });

/** Gilt letters on a green board in a brass rim, about x = 0, whose back is at `z`. */
export function signboard(
  kit: Kit,
  says: 'door' | 'title',
  y: number,
  width: number,
  height: number,
  z: number,
): void {
  const [x0, x1, y0, y1] = [-width / 2, width / 2, y - height / 2, y + height / 2];
  const rim = 0.012 + height * 0.04;
  // prettier-ignore
  const section: Profile = [[0, z + 0.01], [rim / 2, z + 0.01 + rim * 0.6], [rim, z]];
  kit.box(x0, x1, y0, y1, z, z + 0.01, BOTTLE_GREEN, 'F');
  kit.border(x0, x1, y0, y1, section, vary(BRASS, { texel: 0.5 }));
  kit.sign(says, [0, y, z + 0.01 + rim * 0.4], width - rim * 3, height, GILT_INK);
}
