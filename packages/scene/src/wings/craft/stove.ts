import { material, vary, type Kit, type Profile } from '../../kit';
import { COPPER, IRON, SANDSTONE, tiny } from './materials';

const CAST_IRON = vary(IRON, { texel: 0.15 });
const EMBERS = tiny(material(0xe8782a, 'glow'));
// prettier-ignore
const BELLY: Profile = [[0.2, 0.36], [0.29, 0.48], [0.32, 0.62], [0.3, 0.78], [0.22, 0.98], [0.2, 1.04]];
// prettier-ignore
const ASH_PIT: Profile = [[0.3, 0.05], [0.3, 0.1], [0.24, 0.14], [0.23, 0.31], [0.27, 0.33], [0.27, 0.36], [0.2, 0.37]];
// prettier-ignore
const HOB: Profile = [[0.2, 1.03], [0.33, 1.07], [0.33, 1.1], [0, 1.11]];
// prettier-ignore
const GLUE_POT: Profile = [[0.08, 1.1], [0.11, 1.15], [0.105, 1.22], [0.05, 1.27], [0.015, 1.28], [0, 1.31]];

/** A pot-bellied stove that keeps the glue warm, with its fire door towards +z. */
export function stove(kit: Kit, ceiling: number): void {
  // prettier-ignore
  kit.lathe(0, 0, [[0.52, 0], [0.52, 0.05], [0, 0.05]], SANDSTONE, 20);
  kit.lathe(0, 0, ASH_PIT, CAST_IRON, 16);
  kit.lathe(0, 0, BELLY, CAST_IRON, 16, true);
  kit.lathe(0, 0, HOB, CAST_IRON, 16);
  kit.lathe(0.1, 0.14, GLUE_POT, COPPER, 10, true);
  kit.rod([0, 1.1, -0.14], [0, ceiling, -0.14], 0.07, CAST_IRON, 10);
  for (let y = 1.7; y < ceiling; y += 1)
    kit.rod([0, y, -0.14], [0, y + 0.04, -0.14], 0.078, tiny(COPPER), 10);
  kit.box(-0.14, 0.14, 0.5, 0.76, 0.2, 0.335, CAST_IRON);
  for (const x of [-0.105, -0.048, 0.009, 0.066])
    kit.box(x, x + 0.04, 0.54, 0.72, 0, 0.34, EMBERS, 'F');
  kit.lamp([0, 0.62, 0.5], [0.7, 0.26, 0.06], 0.4);
}
