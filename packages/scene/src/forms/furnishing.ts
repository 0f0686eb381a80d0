import type { Opening } from '../kit/design';
import { Kit, type Corners } from '../kit/kit';
import { add, UP, type Vec3 } from '../kit/maths';
import type { Exhibit } from '../protocol';

export interface Print {
  exhibit: Exhibit;
  corners: Corners;
  /** A spread darkens towards the album's spine. */
  spread: boolean;
}

export interface Orb {
  exhibit: Exhibit;
  centre: Vec3;
  radius: number;
}

export interface Label {
  text: string;
  corners: Corners;
  ink: string;
  voice: 'caption' | 'sign' | 'prompt' | 'notice' | 'card';
}

/** A drawn sign that needs no language. */
export interface Mark {
  shape: 'plus' | 'outline' | 'play';
  corners: Corners;
  ink: string;
}

/** Light and shadow on the wall behind an exhibit, or on the ledge under it. */
export interface Wash {
  corners: Corners;
  /** The quad's half width, bottom and top, in the measures of `opening`. */
  extent: readonly [number, number, number];
  /** What casts the shadow or spills the light. */
  opening: Opening;
  /** The strength of the picture light, from 0 to 1. */
  pool: number;
  shadow?: number;
  spill?: Vec3;
}

const NOTICE = { width: 0.74, height: 0.11 };

/** All that is put into a building and is not baked: exhibits, doors and lettering. */
export class Furnishing {
  readonly kit = new Kit();
  readonly prints: Print[] = [];
  readonly orbs: Orb[] = [];
  readonly labels: Label[] = [];
  readonly marks: Mark[] = [];
  readonly washes: Wash[] = [];

  /** A video's badge goes in the corner, where it hides no face. */
  addPrint(
    exhibit: Exhibit,
    centre: Vec3,
    width: number,
    height: number,
    up = UP,
    spread = false,
  ): void {
    this.prints.push({ exhibit, corners: this.kit.corners(centre, width, height, up), spread });
    this.addNotice(exhibit, add(add(centre, [0, 0, 0.06]), up, -height / 2 - 0.02), up);
    if (!exhibit.playable) return;
    const size = Math.min(width, height) * 0.2;
    const corner = add(
      add(centre, [size * 0.7 - width / 2, 0, 0.002]),
      up,
      size * 0.7 - height / 2,
    );
    this.marks.push({
      shape: 'play',
      corners: this.kit.corners(corner, size, size, up),
      ink: '#fff',
    });
  }

  addNotice({ notice }: Exhibit, centre: Vec3, up = UP): void {
    if (!notice) return;
    const corners = this.kit.corners(centre, NOTICE.width, NOTICE.height, up);
    this.labels.push({ text: notice, corners, ink: '#fff', voice: 'notice' });
  }
}

/** The largest size of this shape within a width and a height. */
export function fitWithin(
  { width, height }: Pick<Exhibit, 'width' | 'height'>,
  maxWidth: number,
  maxHeight: number,
): [number, number] {
  const scale = Math.min(maxWidth / width, maxHeight / height);
  return [width * scale, height * scale];
}
