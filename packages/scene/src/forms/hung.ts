// The forms that hang flat on the wall. Each returns the outline that casts its shadow.
import type { FormStyle, Opening } from '../kit/design';
import { PLACE, SLOT } from '../kit/measures';
import { moulding } from '../parts/moulding';
import type { Exhibit } from '../protocol';
import { fitWithin, type Furnishing } from './furnishing';

export type FormBuilder = (
  into: Furnishing,
  exhibit: Exhibit,
  width: number,
  style: FormStyle,
) => Opening;

const FRAME_WIDTH = 0.08;
const GRAND_FRAME_WIDTH = 0.15;
const BEZEL_WIDTH = 0.04;
const MAT_WIDTH = 0.045;
const PLATE = { halfWidth: 0.31, halfHeight: 0.058 };

const grown = (opening: Opening, by: number): Opening => ({
  ...opening,
  halfWidth: opening.halfWidth + by,
  halfHeight: opening.halfHeight + by,
});

export function captionPlate(
  { kit, labels }: Furnishing,
  { caption }: Exhibit,
  y: number,
  z: number,
  { plate }: FormStyle,
  scale = 1,
): void {
  if (!caption) return;
  const [halfWidth, halfHeight] = [PLATE.halfWidth * scale, PLATE.halfHeight * scale];
  kit.box(-halfWidth, halfWidth, y - halfHeight, y + halfHeight, z - 0.01, z, plate.face, 'F');
  moulding(
    kit,
    { halfWidth, halfHeight, centre: y },
    [
      [0, z],
      [0.004, z + 0.005],
      [0.009, z - 0.022],
    ],
    plate.rim,
  );
  labels.push({
    text: caption,
    corners: kit.corners([0, y, z + 0.003], halfWidth * 1.92, halfHeight * 1.9),
    ink: plate.ink,
    voice: 'caption',
  });
}

function print(
  into: Furnishing,
  exhibit: Exhibit,
  maxWidth: number,
  maxHeight: number,
  centre: number,
  z: number,
): Opening {
  const [width, height] = fitWithin(exhibit, maxWidth, maxHeight);
  into.addPrint(exhibit, [0, centre, z], width, height);
  return { halfWidth: width / 2, halfHeight: height / 2, centre };
}

function captioned(
  into: Furnishing,
  exhibit: Exhibit,
  outer: Opening,
  style: FormStyle,
  scale = 1,
): Opening {
  captionPlate(into, exhibit, outer.centre - outer.halfHeight - 0.1 * scale, 0.035, style, scale);
  return outer;
}

export const frame: FormBuilder = (into, exhibit, width, style) => {
  const photo = print(
    into,
    exhibit,
    width - 2 * (FRAME_WIDTH + MAT_WIDTH),
    0.9,
    SLOT.centre + 0.02,
    0.022,
  );
  moulding(
    into.kit,
    photo,
    [
      [0, 0.022],
      [0.004, 0.028],
      [MAT_WIDTH, 0.022],
    ],
    style.mat,
  );
  style.frame(into.kit, grown(photo, MAT_WIDTH), exhibit.slot);
  return captioned(into, exhibit, grown(photo, MAT_WIDTH + FRAME_WIDTH), style);
};

export const screen: FormBuilder = (into, exhibit, width, style) => {
  const glass = print(into, exhibit, width - 2 * BEZEL_WIDTH, 1, SLOT.centre, 0.07);
  style.bezel(into.kit, glass);
  return captioned(into, exhibit, grown(glass, BEZEL_WIDTH), style);
};

export const painting: FormBuilder = (into, exhibit, width, style) => {
  const canvas = print(into, exhibit, width - 2 * GRAND_FRAME_WIDTH - 0.1, 1.5, PLACE.centre, 0.03);
  style.grandFrame(into.kit, canvas);
  return captioned(into, exhibit, grown(canvas, GRAND_FRAME_WIDTH), style, 1.5);
};
