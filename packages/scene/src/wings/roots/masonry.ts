import { unit, vary, type Kit, type Profile } from '../../kit';
import { BOARDS, CORNICE, OAK, TRIM } from './materials';

/** The cornice and its dentils, with their top at `top`. */
export function entablature(kit: Kit, x0: number, x1: number, top: number): void {
  kit.run(x0, top - 0.5, x1, top - 0.5, CORNICE, TRIM);
  for (let x = x0 + 0.09; x < x1 - 0.12; x += 0.3)
    kit.box(x, x + 0.12, top - 0.26, top - 0.17, 0.1, 0.2, vary(TRIM, { texel: 0.3 }), 'FLRU');
}

export function pilaster(kit: Kit, x: number, top: number, pedestalDepth: number): void {
  kit.box(x - 0.19, x + 0.19, 1, top - 0.5, 0, 0.16, TRIM, 'FLR');
  kit.border(
    x - 0.09,
    x + 0.09,
    1.25,
    top - 0.95,
    [
      [0, 0.16],
      [0.02, 0.18],
      [0.035, 0.16],
    ],
    vary(TRIM, { texel: 0.2 }),
  );
  const block = (half: number, y0: number, y1: number, depth: number) =>
    kit.box(x - half, x + half, y0, y1, 0, depth, TRIM);
  block(0.23, 0, 0.94, pedestalDepth);
  block(0.255, 0, 0.16, pedestalDepth + 0.025);
  block(0.255, 0.94, 1, pedestalDepth + 0.025);
  block(0.22, 1, 1.1, 0.2);
  block(0.21, top - 0.78, top - 0.74, 0.18);
  block(0.22, top - 0.62, top - 0.56, 0.2);
  block(0.25, top - 0.56, top - 0.5, 0.24);
  block(0.2, top - 0.5, top - 0.1, 0.26);
  block(0.27, top - 0.1, top + 0.02, 0.42);
}

/** An elliptical boarded vault along z, on oak ribs. */
export class Vault {
  private readonly timber = vary(OAK, { texel: 0.16, shadow: 'crisp' });

  constructor(
    private readonly kit: Kit,
    private readonly halfWidth: number,
    private readonly spring: number,
    private readonly rise: number,
  ) {}

  /** `t` runs from 0 at the left springing to 1 at the right. */
  pointAt(t: number, inset = 0): [number, number] {
    return [
      -Math.cos(t * Math.PI) * (this.halfWidth - inset),
      this.spring + Math.sin(t * Math.PI) * (this.rise - inset),
    ];
  }

  boards(z0: number, z1: number, from: number, to: number): void {
    this.kit.arc(
      0,
      this.spring,
      this.halfWidth,
      this.rise,
      [
        [0, z0],
        [0, z1],
      ],
      BOARDS,
      Math.ceil((to - from) * 28),
      from,
      to,
    );
  }

  rib(z: number, half: number, depth: number): void {
    const section: Profile = [
      [0, z - half],
      [0.04 - depth, z - half],
      [-depth, z - half + 0.04],
      [-depth, z + half - 0.04],
      [0.04 - depth, z + half],
      [0, z + half],
    ];
    this.kit.arc(0, this.spring, this.halfWidth, this.rise, section, this.timber, 24);
  }

  purlin(t: number, z0: number, z1: number): void {
    const [x, y] = this.pointAt(t, 0.05);
    const outward = unit([x / this.halfWidth ** 2, (y - this.spring) / this.rise ** 2, 0]);
    this.kit.bar([x, y, z0], [x, y, z1], 0.12, 0.17, this.timber, outward);
  }
}
