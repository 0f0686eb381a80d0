import { BRASS, material, vary, type Kit, type Material, type Vec3 } from '../kit';

const BULB = material(0xffd9a0, 'glow', { single: true, shadow: 'none' });
const OPAL = material(0xffdfae, 'glow', { single: true, shadow: 'none' });

/** A tube on a swan neck. Its pool of light is drawn with the exhibit, not baked. */
export function pictureLight(
  kit: Kit,
  x: number,
  height: number,
  metal: Material = BRASS,
  halfWidth = 0.2,
): void {
  const fine = vary(metal, { texel: 0.4, shadow: 'none' });
  kit.tube(
    t => [x, height - 0.03 + Math.sin(t * 2.6) * 0.09, t * 0.24],
    () => 0.008,
    fine,
    4,
    4,
    [1, 0, 0],
  );
  kit.box(x - 0.025, x + 0.025, height - 0.055, height - 0.005, 0, 0.022, fine, 'F');
  kit.rod([x - halfWidth, height, 0.24], [x + halfWidth, height, 0.24], 0.024, fine, 8);
  for (const side of [-1, 1]) kit.ball([x + side * halfWidth, height, 0.24], 0.026, fine, 6, 3);
  kit.quad(
    [x - halfWidth + 0.02, height - 0.026, 0.228],
    [halfWidth * 2 - 0.04, 0, 0],
    [0, 0, 0.018],
    BULB,
  );
}

/** A lit opal globe under a brass cap, on a rod up to `ceiling` if that is given. */
export function globeLamp(
  kit: Kit,
  centre: Vec3,
  radius: number,
  light: Vec3,
  ceiling?: number,
): void {
  const [x, y, z] = centre;
  const brass = vary(BRASS, { shadow: 'none', texel: 0.5 });
  kit.ball(centre, radius, OPAL, 16, 10);
  kit.lathe(
    x,
    z,
    [
      [radius * 0.6, y + radius * 0.8],
      [radius * 0.5, y + radius * 1.1],
      [0.02, y + radius * 1.4],
      [0.01, y + radius * 2],
    ],
    brass,
    8,
    true,
  );
  if (ceiling) kit.rod([x, y + radius, z], [x, ceiling, z], 0.009, brass, 4);
  kit.lamp(centre, light, radius * 4.5);
}
