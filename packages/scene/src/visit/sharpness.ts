import { PICTURE_SIDE_PX } from '@palace/domain';

import type { Furnishing } from '../forms/furnishing';
import { distance, mix, type Vec3 } from '../kit/maths';
import type { Exhibit, PictureSize } from '../protocol';
import type { Lens } from '../render/lens';

const MOST_AT_ONCE = 8;
const LARGEST_PX = 2560;
const BUDGET_PIXELS = 5e6;
/** A little more than the screen needs survives filtering better. */
const OVERSAMPLING = 1.25;

export interface SharpCopy {
  picture: string;
  size: Exclude<PictureSize, 'wall'>;
  /** The long side that it needs on this screen. */
  side: number;
}

/** The pictures in view that are larger on screen than their wall copies, from the middle out. `height` is the screen's, in pixels. */
export function sharpCopies({ prints, orbs }: Furnishing, lens: Lens, height: number): SharpCopy[] {
  const focal = height / 2 / lens.halfHeight;
  const measure = (exhibit: Exhibit, centre: Vec3, metres: number) => {
    const depth = lens.depthOf(centre);
    const [x, y] = lens.onScreen(centre);
    const spill = metres / depth / 4;
    const inView =
      depth > 0.2 &&
      Math.abs(x - 0.5) < 0.5 + spill / lens.halfWidth &&
      Math.abs(y - 0.5) < 0.5 + spill / lens.halfHeight;
    return { exhibit, shown: inView ? (metres * focal) / depth : 0, aside: Math.abs(x - 0.5) };
  };
  const longOverShort = ({ width, height: tall }: Exhibit) => Math.max(width / tall, tall / width);
  const seen = [
    ...prints.map(({ exhibit, corners }) =>
      measure(
        exhibit,
        mix(corners[0], corners[2], 0.5),
        Math.max(distance(corners[0], corners[1]), distance(corners[1], corners[2])),
      ),
    ),
    ...orbs.map(({ exhibit, centre, radius }) =>
      measure(exhibit, centre, radius * 2 * longOverShort(exhibit)),
    ),
  ];
  let budget = BUDGET_PIXELS;
  return seen
    .filter(({ shown }) => shown > PICTURE_SIDE_PX.wall * 0.8)
    .sort((a, b) => a.aside - b.aside)
    .slice(0, MOST_AT_ONCE)
    .map(({ exhibit, shown }, rank): SharpCopy => {
      const side = Math.ceil(
        Math.min(shown * OVERSAMPLING, LARGEST_PX, Math.sqrt(budget * longOverShort(exhibit))),
      );
      budget = Math.max(0, budget - side ** 2 / longOverShort(exhibit));
      return {
        picture: exhibit.picture,
        size: !rank && shown > PICTURE_SIDE_PX.near ? 'full' : 'near',
        side,
      };
    })
    .filter(({ side }) => side > PICTURE_SIDE_PX.wall);
}
