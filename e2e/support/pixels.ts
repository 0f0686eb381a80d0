import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { colourDistance, QUARTERS, quarters } from './project';

export const WIDE = { width: 1200, height: 800 };
export const TALL = { width: 800, height: 1200 };

const VIOLET = [150, 60, 220];
const SQUARE_PX = 160;
const SQUARE_INSET_PX = 60;
/** What two rounds of JPEG may do to a flat colour, out of 255. */
const TRUE_COLOUR = 8;
/** Past the blur where two colours meet. */
const SEAM_PX = 6;
const SHAPE_TOLERANCE = 0.06;

type Size = typeof WIDE;
type Point = [x: number, y: number];

/**
 * Four coloured quarters, with a violet square in the red one that shows a stretch even when the
 * edges are cropped. It is stored on its side with an Exif note, as cameras do.
 */
export async function markedPhoto({ width, height }: Size) {
  const [r, g, b] = VIOLET;
  const square = { width: SQUARE_PX, height: SQUARE_PX, channels: 3, background: { r, g, b } };
  const inset = SQUARE_PX + SQUARE_INSET_PX;
  const upright = await quarters(width, height)
    .composite([{ input: { create: square }, left: width / 2 - inset, top: height / 2 - inset }])
    .png()
    .toBuffer();
  return sharp(upright)
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 95 })
    .toBuffer();
}

export const takeScreenshot = (page: Page) =>
  page.screenshot({ animations: 'disabled', scale: 'css' });

function outline(points: Point[]) {
  const span = (axis: number) =>
    points.reduce(
      ([least, most], point) => [Math.min(least, point[axis]), Math.max(most, point[axis] + 1)],
      [Infinity, -Infinity],
    );
  const [[left, right], [top, bottom]] = [span(0), span(1)];
  return { left, top, width: right - left, height: bottom - top };
}

/** The marked photo, if it is on screen in true colour, and neither turned nor mirrored. */
export async function findPhoto(page: Page) {
  const { data, info } = await sharp(await takeScreenshot(page))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const has = (colour: number[], [x, y]: Point) => {
    const at = (y * info.width + x) * 3;
    return colourDistance(colour, [data[at], data[at + 1], data[at + 2]]) <= TRUE_COLOUR;
  };
  const pointsIn = ({ left = 0, top = 0, width, height }) =>
    Array.from(
      { length: width * height },
      (_, n): Point => [left + (n % width), top + Math.floor(n / width)],
    );
  const patchAt = (colour: number[], start: Point) => {
    const patch = new Map([[String(start), start]]);
    for (const [x, y] of patch.values()) {
      const neighbours: Point[] = [
        [x + 1, y],
        [x - 1, y],
        [x, y + 1],
        [x, y - 1],
      ];
      for (const next of neighbours) if (has(colour, next)) patch.set(String(next), next);
    }
    return [...patch.values()];
  };
  const colours = Object.values(QUARTERS);
  const quarterOf = ([x, y]: Point, n: number): Point => [
    x + (n % 2) * 2 * SEAM_PX,
    y + Math.floor(n / 2) * 2 * SEAM_PX,
  ];

  const crossing = pointsIn(info).find(point =>
    colours.every((colour, n) => has(colour, quarterOf(point, n))),
  );
  if (!crossing) return undefined;
  const patches = colours.map((colour, n) => patchAt(colour, quarterOf(crossing, n)));
  const whole = outline(patches.flat());
  const square = pointsIn(whole).filter(point => has(VIOLET, point));
  return {
    x: crossing[0] + SEAM_PX,
    y: crossing[1] + SEAM_PX,
    whole,
    square: outline(square),
    /** Of its outline: nearly 1 for a rectangle, and about π/4 for a disc. */
    filled: (patches.flat().length + square.length) / whole.width / whole.height,
  };
}

function expectShape(seen: Size, shape: number, what: string) {
  // Two pixels are lost to blur at each edge.
  const tolerance = SHAPE_TOLERANCE + 2 / seen.height;
  expect(Math.abs(seen.width / seen.height / shape - 1), what).toBeLessThan(tolerance);
}

/** Waits for the marked photo to show unstretched, whole at its own shape or round in an orb. */
export async function expectPhoto(page: Page, shape: Size | 'orb') {
  let photo: Awaited<ReturnType<typeof findPhoto>>;
  await expect(async () => {
    photo = await findPhoto(page);
    expect(photo, 'the photo, upright and in true colour').toBeDefined();
    expectShape(photo.square, 1, 'how far it is stretched');
    const isOrb = shape === 'orb';
    expectShape(photo.whole, isOrb ? 1 : shape.width / shape.height, 'how far its shape is off');
    expect(photo.filled < 0.8, `whether it is round (${photo.filled})`).toBe(isOrb);
  }).toPass();
  return photo;
}

/** A blank canvas under the controls has little variety in its middle. */
export async function expectScenery(page: Page) {
  const { width, height } = page.viewportSize()!;
  const third = Math.floor(height / 3);
  const middle = await sharp(await takeScreenshot(page))
    .extract({ left: 0, top: third, width, height: third })
    .toBuffer();
  expect((await sharp(middle).stats()).entropy, 'bits of variety in the view').toBeGreaterThan(4);
}
