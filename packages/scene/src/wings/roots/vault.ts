import { rectangle, unit, vary, type Kit, type Material, type Profile } from '../../kit';
import { BOARDS, OAK, WHITE } from './materials';

const TIMBER = vary(OAK, { texel: 0.16, shadow: 'crisp' });
const BARS = vary(WHITE, { shadow: 'thin', texel: 0.5 });
/** Ribs start this far behind the boards, so that their facets leave no gap. */
const SUNK = 0.03;

/** An elliptical boarded vault along z, on oak ribs of `steps` facets. */
export class Vault {
  constructor(
    private readonly kit: Kit,
    private readonly halfWidth: number,
    private readonly spring: number,
    private readonly rise: number,
    private readonly steps: number,
  ) {}

  /** `t` runs from 0 at the left springing to 1 at the right. */
  pointAt(t: number, inset = 0): [number, number] {
    return [
      -Math.cos(t * Math.PI) * (this.halfWidth - inset),
      this.spring + Math.sin(t * Math.PI) * (this.rise - inset),
    ];
  }

  /** Boards up to `glassFrom` on each side, and a ridge light between with bars `pitch` apart. */
  roof(z0: number, z1: number, glassFrom: number, pitch: number): void {
    const { kit } = this;
    // prettier-ignore
    const length: Profile = [[0, z0], [0, z1]];
    for (const from of [0, 1 - glassFrom]) this.arc(length, BOARDS, from, from + glassFrom);
    for (const t of [glassFrom, 1 - glassFrom]) this.purlin(t, z0, z1);

    const [x, y] = this.pointAt(glassFrom);
    const ridge = y - x * 0.44;
    kit.opening(
      rectangle(x - 0.05, 0.05 - x, z0 - 0.02, z1 + 0.02).map(([across, z]) => [across, y, z]),
    );
    kit.bar([0, ridge, z0], [0, ridge, z1], 0.07, 0.07, BARS, [0, 1, 0]);
    for (let z = z0 + pitch / 2; z < z1; z += pitch) {
      for (const side of [-1, 1]) kit.bar([side * x, y, z], [0, ridge, z], 0.05, 0.04, BARS);
    }
  }

  rib(z: number, half: number, depth: number): void {
    // prettier-ignore
    this.arc([[SUNK, z - half], [-depth, z - half], [-depth, z + half], [SUNK, z + half]], TIMBER);
  }

  purlin(t: number, z0: number, z1: number): void {
    const [x, y] = this.pointAt(t, 0.05);
    const outward = unit([x / this.halfWidth ** 2, (y - this.spring) / this.rise ** 2, 0]);
    this.kit.bar([x, y, z0], [x, y, z1], 0.12, 0.17, TIMBER, outward);
  }

  private arc(profile: Profile, finish: Material, from = 0, to = 1): void {
    const steps = Math.ceil((to - from) * this.steps - 0.01);
    this.kit.arc(0, this.spring, this.halfWidth, this.rise, profile, finish, steps, from, to);
  }
}
