import type { Opening } from '../kit/design';
import { Kit, type Corners } from '../kit/kit';
import type { Vec3 } from '../kit/maths';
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
  voice: 'caption' | 'sign' | 'prompt';
}

/** What a wash draws besides its pool of light. The shader knows them by their position here. */
export const WASH_MARKS = ['plus', 'outline', 'shadow', 'spill', 'glow', 'foot', 'none'] as const;

/** Light and shadow on the wall behind an exhibit. */
export interface Wash extends Opening {
  mark: (typeof WASH_MARKS)[number];
  corners: Corners;
  /** Of the quad, in metres from the exhibit's middle and from the floor. */
  reach: number;
  bottom: number;
  top: number;
  /** From 0 to 1. */
  pool: number;
}

/** All that is put into a building and is not baked: exhibits, doors and lettering. */
export class Furnishing {
  readonly kit = new Kit();
  readonly prints: Print[] = [];
  readonly orbs: Orb[] = [];
  readonly labels: Label[] = [];
  readonly washes: Wash[] = [];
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
