import { patterned, shade, TAU, type Kit, type Vec3 } from '../../kit';
import { candlelight } from './lights';
import { FILLET, FLAME, GILT, IVORY_TRIM, type Dressing } from './materials';
import { layPattern, PATTERN } from './patterns';
import { piano } from './piano';
import { STAGE } from './plan';
import { chair } from './seats';

const BOARDS = patterned(0x927052, PATTERN.boards, 0.012, { texel: 0.06 });
const STEPS = 36;
const FOOTLIGHTS = 20;
const ROW_RADIUS = 4.25;
/** Round the stage from the aisle, in radians. */
const CHAIR_BEARINGS = [0.3, 0.45, 0.6, 0.75];

function platform(kit: Kit, { curtain }: Dressing): void {
  const { radius, height } = STAGE;
  const skirt = (u: number, v: number): Vec3 => [
    (radius - 0.06) * Math.sin(u * TAU),
    v * (height - 0.08),
    (radius - 0.06) * Math.cos(u * TAU),
  ];
  layPattern(kit, kit.patch(skirt, STEPS, 1, curtain), (u, v) => [u * 110, v * 0.5]);
  // prettier-ignore
  kit.lathe(0, 0, [[radius - 0.06, height - 0.09], [radius, height - 0.06], [radius, height - 0.02]], GILT, STEPS, true);
  // prettier-ignore
  kit.lathe(0, 0, [[radius, height - 0.02], [radius - 0.02, height], [radius - 0.2, height]], IVORY_TRIM, STEPS);
  // prettier-ignore
  kit.lathe(0, 0, [[radius - 0.2, height], [radius * 0.6, height], [radius * 0.3, height], [0, height]], BOARDS, STEPS, true);
  for (let i = 0; i < FOOTLIGHTS; i++) {
    kit.at([0, 0, 0], ((i + 0.5) * TAU) / FOOTLIGHTS, () => {
      kit.ball([0, height + 0.035, radius - 0.11], 0.04, FLAME, 6, 4);
      kit.lamp([0, height + 0.06, radius - 0.11], candlelight(0.06), 0.17);
    });
  }
}

/** About the current origin, with a row of chairs on the side of the door. */
export function stage(kit: Kit, dressing: Dressing, instrument: (kit: Kit) => void): void {
  platform(kit, dressing);
  kit.at([0.1, STAGE.height, -0.15], 0.3, () => piano(kit, dressing.plush));
  kit.at([0.8, STAGE.height, 1.2], -0.5, () => {
    // The instrument casts no shadow, so a velvet mat grounds it.
    // prettier-ignore
    kit.lathe(0, -0.05, [[0.5, 0], [0.49, 0.012], [0.46, 0.012]], FILLET, 20);
    // prettier-ignore
    kit.lathe(0, -0.05, [[0.46, 0.012], [0, 0.012]], shade(dressing.plush, 1.15), 20);
    kit.unbaked([0, 0.8, 0.2], () => instrument(kit));
  });
  // The pool of light.
  kit.lamp([-0.3, 3, 1.9], [6.5, 5.6, 4.2]);
  for (const bearing of CHAIR_BEARINGS.flatMap(turn => [-turn, turn]))
    kit.at([0, 0, 0], bearing, () =>
      kit.at([0, 0, ROW_RADIUS], Math.PI, () => chair(kit, dressing.plush)),
    );
}
