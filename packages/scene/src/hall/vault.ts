// Coffering: a painted skin behind a grid of modelled ribs.
import {
  lerp,
  QUARTER_TURN,
  rectangle,
  vary,
  type Kit,
  type Profile,
  type Vec2,
  type Vec3,
} from '../kit';
import { COFFERS, FRIEZE, WHITE } from './materials';
import { BAND, COFFER, COFFERS_ACROSS, SPRING, VAULT_RADIUS } from './plan';

/** The point `a` coffers across and `b` along, `inward` metres under the skin. */
type Ceiling = (a: number, b: number, inward: number) => Vec3;

const RIBS = vary(WHITE, { texel: 0.4, shadow: 'crisp' });
const RIB_BACKS = vary(WHITE, { single: true, shadow: 'thin' });
/** The coffers at the crown that are glazed. */
const GLAZED: Vec2 = [4, 7];

// prettier-ignore
const rib = (depth: number): Profile => [[-0.14, -0.02], [-0.09, depth], [0.09, depth], [0.14, -0.02]];

function skin(kit: Kit, ceiling: Ceiling, [a0, a1]: Vec2, [b0, b1]: Vec2, rows = 1): void {
  const chart = kit.patch(
    (u, v) => ceiling(lerp(a0, a1, u), lerp(b0, b1, v), 0),
    (a1 - a0) * 2,
    rows,
    COFFERS,
  );
  for (let vertex = chart.firstVertex; vertex < chart.endVertex; vertex++) {
    kit.grain[vertex * 2] *= a1 - a0;
    kit.grain[vertex * 2 + 1] *= b1 - b0;
  }
}

function ribs(kit: Kit, ceiling: Ceiling, across: number, along: number, rows: number): void {
  for (let b = 1; b < along; b++)
    kit.sweep(
      (t, aside, inward) => ceiling(t * across, b + aside, inward),
      across * 2,
      rib(0.2),
      RIBS,
    );
  for (let a = 0; a <= across; a++)
    kit.sweep((t, aside, inward) => ceiling(a - aside, t * along, inward), rows, rib(0.17), RIBS);
}

/** A stretch of barrel vault about the current origin, with a skylight. */
export function barrel(kit: Kit, coffers: number): void {
  const ceiling: Ceiling = (a, b, inward) => {
    const angle = (a / COFFERS_ACROSS) * Math.PI;
    const radius = VAULT_RADIUS - inward;
    return [
      -Math.cos(angle) * radius,
      SPRING + Math.sin(angle) * radius,
      (b - coffers / 2) * COFFER,
    ];
  };
  skin(kit, ceiling, [0, GLAZED[0]], [0, coffers]);
  skin(kit, ceiling, [GLAZED[1], COFFERS_ACROSS], [0, coffers]);
  for (const b of [0, coffers - 1]) skin(kit, ceiling, GLAZED, [b, b + 1]);
  ribs(kit, ceiling, COFFERS_ACROSS, coffers, 1);

  for (let a = GLAZED[0]; a < GLAZED[1]; a++) {
    kit.opening(
      rectangle(a, a + 1, 1, coffers - 1).map(([across, along]) => ceiling(across, along, 0)),
    );
  }
  // The ribs' backs, which give the sun patch its sharp grid.
  // prettier-ignore
  const back: Profile = [[0.14, -0.02], [-0.14, -0.02]];
  for (let b = 1; b < coffers; b++)
    kit.sweep(
      (t, aside, inward) => ceiling(lerp(...GLAZED, t), b + aside, inward),
      3,
      back,
      RIB_BACKS,
    );
  for (let a = GLAZED[0]; a <= GLAZED[1]; a++)
    kit.sweep(
      (t, aside, inward) => ceiling(a - aside, lerp(1, coffers - 1, t), inward),
      1,
      back,
      RIB_BACKS,
    );
}

/** The arch that crosses the vault over a pair of columns, at z = 0. */
export function band(kit: Kit): void {
  const edge = BAND / 2 + 0.04;
  const arc = (profile: Profile, finish = vary(WHITE, { texel: 0.3 })) =>
    kit.arc(0, SPRING, VAULT_RADIUS, VAULT_RADIUS, profile, finish, COFFERS_ACROSS * 2);
  // prettier-ignore
  arc([[0.05, -edge], [-0.38, -edge], [-0.38, -0.16]]);
  // prettier-ignore
  arc([[-0.38, -0.16], [-0.38, 0.16]], FRIEZE);
  // prettier-ignore
  arc([[-0.38, 0.16], [-0.38, edge], [0.05, edge]]);
}

const DOME = { across: 10, along: 4, reach: 0.78 };

/** Over an apse that lies towards -z of the current origin. Its crown is open to the sky. */
export function halfDome(kit: Kit): void {
  const ceiling: Ceiling = (a, b, inward) => {
    const [round, up] = [(a / DOME.across) * Math.PI, (b / DOME.along) * DOME.reach * QUARTER_TURN];
    const radius = VAULT_RADIUS - inward;
    const ring = Math.cos(up) * radius;
    return [-Math.cos(round) * ring, SPRING + Math.sin(up) * radius, -Math.sin(round) * ring];
  };
  skin(kit, ceiling, [0, DOME.across], [0, DOME.along], DOME.along * 2);
  ribs(kit, ceiling, DOME.across, DOME.along, DOME.along * 2);
  kit.sweep(
    (t, aside, inward) => ceiling(t * DOME.across, DOME.along + aside, inward),
    DOME.across * 2,
    rib(0.24),
    RIBS,
  );
  const [x, y] = ceiling(0, DOME.along, 0);
  kit.opening(rectangle(x, -x, x, 0.1).map(([across, z]) => [across, y, z]));
}
