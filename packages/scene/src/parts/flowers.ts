import {
  add,
  cross,
  lerp,
  material,
  pick,
  TAU,
  unit,
  UP,
  type Kit,
  type Material,
  type Random,
  type Vec3,
} from '../kit';
import { foliage, randomDirection } from './plants';

export interface Bouquet {
  radius: number;
  leaves: number;
  blooms: number;
  /** Across one bloom. */
  bloomSize: number;
  petals: number[];
}

const PETALS = 5;

function bloom(kit: Kit, heart: Vec3, facing: Vec3, size: number, petal: Material): void {
  const side = unit(cross(facing, [0.3, 0.1, 0.9]));
  const top = cross(facing, side);
  for (let i = 0; i < PETALS; i++) {
    const angle = (i / PETALS) * TAU;
    const out = add(add(add([0, 0, 0], facing, 0.35), side, Math.cos(angle)), top, Math.sin(angle));
    kit.leaf(add(heart, out, -size * 0.1), unit(out), facing, size * 0.62, petal);
  }
}

/** A mound of leaves with blooms over its top and sides. */
export function flowers(
  kit: Kit,
  centre: Vec3,
  { radius, leaves, blooms, bloomSize, petals }: Bouquet,
  random: Random,
): void {
  foliage(
    kit,
    add(centre, UP, radius * 0.25),
    { radius: radius * 0.75, leaves, leafSize: bloomSize * 1.15 },
    random,
  );
  kit.within({ foliage: true }, () => {
    for (let i = 0; i < blooms; i++) {
      // A golden spiral spreads them evenly.
      const [rise, angle] = [lerp(1, -0.3, (i + 0.5) / blooms), i * 2.4];
      const ring = Math.sqrt(1 - rise * rise);
      const out: Vec3 = [Math.cos(angle) * ring, rise, Math.sin(angle) * ring];
      const facing = unit(add(add(out, randomDirection(random), 0.35), UP, 0.1));
      const heart = add(centre, out, radius * lerp(0.8, 1.05, random()));
      bloom(
        kit,
        heart,
        facing,
        bloomSize * lerp(0.8, 1.2, random()),
        material(pick(petals, random), 'leaf'),
      );
    }
  });
}
