// The far end: the palace's name on a screen of columns, and a fountain in the apse behind it.
import { archOutline, lerp, ORIGIN, rectangle, vary, type Kit, type Profile } from '../kit';
import { fountain } from './fountain';
import { GILT, GILT_INK, LAPIS, MOSAIC, PAVING, ROSE, WHITE } from './materials';
import { colonnade, glazedWall, VAULT_GLOW } from './nave';
import { column, entablature } from './orders';
import { BAND, BAY, COLUMN_HEIGHT, HALF_WIDTH, SPRING } from './plan';
import { SURROUND } from './porch';
import { halfDome } from './vault';

const FACETS = 5;
const SCREEN = { half: 3.95, foot: 5.45, top: 7.85, depth: 0.3 };
const TABLET = { half: 3.6, foot: 5.75, top: 7.55 };
const STONE = vary(WHITE, { texel: 0.25 });

const WINDOW = { x: 0, sill: 0.9, spring: 5.1, radius: 0.98, columns: 3, rows: 6 };

/** A dark ground, against which the water shows. */
function sunburst(kit: Kit): void {
  const [foot, middle, radius] = [0.4, 4.1, 1.25];
  kit.at([0, middle, 0], 0, () =>
    kit.face(archOutline(0, foot - middle, 0, radius + 0.02, 20), [], 0.02, MOSAIC),
  );
  kit.arch(0, foot, middle, radius, SURROUND, GILT, 20);
}

function screen(kit: Kit): void {
  const { half, foot, top, depth } = SCREEN;
  kit.box(-half - 0.2, half + 0.2, foot, top, -depth, depth, STONE, 'FLRUBT');
  // prettier-ignore
  const coping: Profile = [[0, depth], [0.1, depth + 0.12], [0.16, depth + 0.12], [0.16, 0]];
  for (const yaw of [0, Math.PI])
    kit.at(ORIGIN, yaw, () =>
      kit.run(-half - 0.2, top - 0.12, half + 0.2, top - 0.12, coping, STONE),
    );
  kit.box(-TABLET.half, TABLET.half, TABLET.foot, TABLET.top, 0, depth + 0.02, LAPIS, 'F');
  // prettier-ignore
  const frame: Profile = [[-0.01, depth], [0.02, depth + 0.08], [0.09, depth + 0.1], [0.14, depth]];
  kit.border(-TABLET.half, TABLET.half, TABLET.foot, TABLET.top, frame, GILT);
  kit.sign(
    'title',
    [0, (TABLET.foot + TABLET.top) / 2, depth + 0.05],
    TABLET.half * 2 - 0.3,
    TABLET.top - TABLET.foot - 0.04,
    GILT_INK,
  );
  for (const x of [-2.6, 2.6]) column(kit, x, 0, foot, 0.26, ROSE);
}

export function apse(kit: Kit): void {
  const centre = -BAND / 2;
  kit.floor(-HALF_WIDTH, HALF_WIDTH, centre - HALF_WIDTH, 0, PAVING);
  colonnade(kit);
  screen(kit);
  kit.at([0, 0, centre], 0, () => {
    const half = HALF_WIDTH * Math.tan(Math.PI / FACETS / 2);
    const inner = HALF_WIDTH * Math.cos(Math.PI / FACETS / 2);
    for (let facet = 0; facet < FACETS; facet++) {
      kit.at([0, 0, 0], ((facet - 2) * Math.PI) / FACETS, () =>
        kit.at([0, 0, -inner], 0, () => {
          const behindFountain = facet === 2;
          glazedWall(
            kit,
            rectangle(-half, half, 0, COLUMN_HEIGHT + 0.05),
            behindFountain ? [] : [WINDOW],
          );
          if (behindFountain) sunburst(kit);
        }),
      );
    }
    const onCurve = (t: number, y: number, out: number) =>
      [
        -Math.cos(t * Math.PI) * (HALF_WIDTH - out),
        y,
        -Math.sin(t * Math.PI) * (HALF_WIDTH - out),
      ] as const;
    entablature(kit, onCurve, 20);
    halfDome(kit);
    kit.lamp([0, SPRING + 0.6, -1], VAULT_GLOW);
  });
  // The nave's walls and cornice run on behind the last columns, to meet the apse.
  for (const side of [-1, 1]) {
    kit.at([side * HALF_WIDTH, 0, centre / 2], (-side * Math.PI) / 2, () => {
      kit.box(centre / 2, -centre / 2, 0, COLUMN_HEIGHT, -1, 0, STONE, 'F');
      entablature(kit, (t, y, out) => [lerp(centre, -centre, t) / 2, y, out]);
    });
  }
  kit.at([0, 0, -BAY / 2 + 0.7], 0, () => fountain(kit));
}
