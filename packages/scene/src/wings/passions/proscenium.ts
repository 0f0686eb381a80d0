// The great arch at the open end of the horseshoe. Its curtains are drawn back on the real night.
import {
  archOutline,
  rectangle,
  times,
  vary,
  type Kit,
  type Outline,
  type Profile,
  type Vec2,
} from '../../kit';
import { archedWindow } from '../../parts/windows';
import { drapes, swags } from './drapes';
import { bead } from './joinery';
import {
  FILLET,
  GILT,
  GILT_INK,
  IVORY,
  IVORY_TRIM,
  LEAF,
  MIDNIGHT,
  STARS,
  type Dressing,
} from './materials';
import { course, LEVEL, PROSCENIUM } from './plan';

export const RECESS_DEPTH = 1.5;
const ARCH = { half: 3.75, spring: 4.9, rise: 1.15, steps: 20 };
const WINDOW = { sill: 0.12, spring: 4.3, radius: 0.92, centres: [-2.1, 0, 2.1] };
const CREST_RAYS = 15;

const TITLE = { half: 2.1, foot: 6.12, top: 6.98, z: 0.6 };

function surround(kit: Kit, profile: Profile, finish = GILT): void {
  const { half, spring, rise, steps } = ARCH;
  kit.run(-half, 0, -half, spring, profile, finish);
  kit.arc(0, spring, half, rise, profile, finish, steps);
  kit.run(half, spring, half, 0, profile, finish);
}

function frenchWindows(kit: Kit): void {
  const { sill, spring, radius, centres } = WINDOW;
  const half = ARCH.half + 0.1;
  const holes = centres.map(x => archOutline(x, sill, spring, radius));
  kit.face(rectangle(-half, half, 0, LEVEL.cornice), holes, 0, vary(STARS, { texel: 0.2 }));
  for (const x of centres) {
    archedWindow(kit, x, sill, spring, radius, {
      reveal: IVORY_TRIM,
      bars: IVORY,
      columns: 2,
      rows: 4,
      depth: 0.2,
    });
    kit.arch(x, 0, spring, radius, bead(0, 0.11), IVORY_TRIM);
  }
  const shell = vary(MIDNIGHT, { texel: 0.5 });
  kit.quad([-half, 0, 0], [0, LEVEL.cornice, 0], [0, 0, RECESS_DEPTH], shell);
  kit.quad([half, 0, 0], [0, 0, RECESS_DEPTH], [0, LEVEL.cornice, 0], shell);
  kit.quad([-half, LEVEL.cornice, 0], [half * 2, 0, 0], [0, 0, RECESS_DEPTH], shell);
}

function titleBoard(kit: Kit): void {
  const { half, foot, top, z } = TITLE;
  kit.box(-half, half, foot, top, 0, z, MIDNIGHT);
  kit.border(-half, half, foot, top, [...bead(z, 0.11), [0.11, 0]], GILT);
  const rays = times(CREST_RAYS * 2 + 1, (i): Vec2 => {
    const angle = (i / (CREST_RAYS * 2)) * Math.PI;
    const reach = i % 2 ? (i % 4 === 1 ? 0.78 : 1) : 0.42;
    return [Math.cos(angle) * reach * 1.5, top + 0.1 + Math.sin(angle) * reach * 0.8];
  });
  kit.face(rays, [], z, LEAF);
  kit.arc(0, top + 0.1, 0.3, 0.16, bead(z, 0.1), FILLET, 10);
  kit.sign('title', [0, (foot + top) / 2, z + 0.02], half * 2 - 0.2, top - foot - 0.08, GILT_INK);
}

export function proscenium(kit: Kit, { curtain, wall }: Dressing): void {
  const { half, spring, rise, steps } = ARCH;
  const end = PROSCENIUM.half;
  // prettier-ignore
  const outline: Outline = [[-end, 0], ...archOutline(0, 0, spring, half, steps, rise), [end, 0], [end, LEVEL.cornice], [-end, LEVEL.cornice]];
  kit.face(outline, [], 0, wall);
  // prettier-ignore
  surround(kit, [[0, -0.2], [0, 0.1], [0.06, 0.16], [0.13, 0.1]]);
  // prettier-ignore
  surround(kit, [[0.13, 0.1], [0.36, 0.13]], IVORY_TRIM);
  // prettier-ignore
  surround(kit, [[0.36, 0.13], [0.41, 0.2], [0.47, 0.16], [0.47, 0]]);
  const y = LEVEL.cornice;
  // prettier-ignore
  course(kit, PROSCENIUM, [[y - 0.28, 0], [y - 0.21, 0.29], [y - 0.19, 0.42], [y - 0.1, 0.43], [y, 0.52], [y, 0]], IVORY_TRIM);
  titleBoard(kit);
  drapes(
    kit,
    {
      half: half + 0.08,
      top: spring + rise,
      tie: 1.7,
      bottom: 0.01,
      width: 1.9,
      gathered: 0.62,
      z: -0.5,
      folds: 7,
      depth: 0.08,
    },
    curtain,
  );
  swags(
    kit,
    { half: half + 0.05, count: 5, drop: 1.05, z: -0.34 },
    x => spring + rise + 0.05 - 0.45 * (x / half) ** 4,
    curtain,
  );
  for (const x of [-2.4, 2.4]) kit.lamp([x, 4.4, 2], [2.8, 2.2, 1.5]);
  // The moon's own glow, which the small sky cannot give.
  kit.lamp([0, 2.6, 0.4], [0.9, 1.6, 3.4]);
  kit.at([0, 0, -RECESS_DEPTH], 0, () => frenchWindows(kit));
}
