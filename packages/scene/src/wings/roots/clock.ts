import { BRASS, circle, material, TAU, vary, type Kit, type Profile } from '../../kit';
import { WALNUT } from './materials';

const RADIUS = 0.33;
const DIAL = 0.05;
const ENAMEL = material(0xeee6d0, 'plaster', { texel: 0.2 });
const INK = material(0x2a2420, 'plaster', { single: true, shadow: 'none' });

/** A dial clock about x = 0, at ten to four on an endless afternoon. */
export function clock(kit: Kit, y: number): void {
  const stroke = (turn: number, from: number, to: number, half: number, z: number) => {
    const [dx, dy] = [Math.sin(turn * TAU) * RADIUS, Math.cos(turn * TAU) * RADIUS];
    // prettier-ignore
    kit.run(dx * from, y + dy * from, dx * to, y + dy * to, [[-half, z], [half, z]], INK);
  };
  const ring = (profile: Profile, finish = WALNUT) =>
    kit.arc(0, y, RADIUS, RADIUS, profile, vary(finish, { texel: 0.3 }), 24, 0, 2);
  kit.face(circle(0, y, RADIUS, 24), [], DIAL, ENAMEL);
  // prettier-ignore
  ring([[-0.01, DIAL], [0.005, 0.08], [0.025, 0.07]], BRASS);
  // prettier-ignore
  ring([[0.025, 0.07], [0.06, 0.09], [0.1, 0.06], [0.11, 0]]);
  for (let hour = 0; hour < 12; hour++)
    stroke(hour / 12, 0.7, 0.9, hour % 3 ? 0.008 : 0.015, DIAL + 0.005);
  stroke(50 / 60, -0.15, 0.8, 0.009, DIAL + 0.016);
  stroke((3 + 50 / 60) / 12, -0.12, 0.52, 0.014, DIAL + 0.01);
}
