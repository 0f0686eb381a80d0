import { add, lerp, material, seeded, type Kit, type Vec3 } from '../../kit';
import { foliage } from '../../parts/plants';
import type { Vault } from './vault';

const STEM = material(0x5c4c3a, 'bark', { texel: 0.5, shadow: 'none' });
const GREENS = [0x5f7842, 0x728648, 0x526c3c, 0x84944e].map(hex => material(hex, 'leaf'));
const SPRAYS = 15;

/** Trained over the main rib at z = 0, from the window side. */
export function vine(kit: Kit, vault: Vault): void {
  const random = seeded(21);
  const along = (t: number): Vec3 => [
    ...vault.pointAt(lerp(0.99, 0.06, t), 0.29),
    Math.sin(t * 19) * 0.08,
  ];
  kit.tube(along, t => lerp(0.035, 0.012, t), STEM, 4, 16, [0.02, 0, 1]);
  for (let spray = 0; spray < SPRAYS; spray++) {
    const t = (spray + random() * 0.6) / SPRAYS;
    const hang = spray % 3 ? 0 : 0.1;
    const leaves = Math.round(lerp(23, 13, t));
    foliage(
      kit,
      add(along(t), [0, -0.05 - hang * random(), 0]),
      { radius: lerp(0.24, 0.16, t), leaves, leafSize: 0.21, greens: GREENS },
      random,
    );
  }
}
