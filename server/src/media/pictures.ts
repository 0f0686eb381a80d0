import { PHOTO_MAX_PIXELS, PICTURE_SIDE_PX, type PictureSize } from '@palace/domain';
import sharp, { type Sharp } from 'sharp';

import { Refusal } from '../infra/refusal';

export interface Copy {
  size: PictureSize;
  contentType: string;
  bytes: Buffer;
}

export interface PictureFacts {
  contentType: string;
  /** Upright. */
  width: number;
  height: number;
}

// No photo is read twice, so the cache would only hold memory.
sharp.cache(false);

const ENCODERS: Record<PictureSize, (picture: Sharp) => Sharp> = {
  wall: picture => picture.webp({ quality: 66, effort: 3 }),
  near: picture => picture.webp({ quality: 80, effort: 0 }),
  // WebP takes four times as long at this size.
  full: picture => picture.jpeg({ quality: 88 }),
};

/** Checked before libvips sees the bytes, since it would also read SVG and more that is no photo. */
const SIGNATURES: [contentType: string, start: RegExp][] = [
  ['image/jpeg', /^ffd8ff/],
  ['image/png', /^89504e470d0a1a0a/],
  ['image/webp', /^52494646.{8}57454250/],
  ['image/gif', /^47494638/],
  ['image/tiff', /^(49492a00|4d4d002a)/],
  ['image/avif', /^.{8}66747970617669(66|73)/],
];

const damaged = (): Refusal => new Refusal('file_damaged', 'The photo is damaged or cut short.');

/** Reads the header alone. */
export async function inspectPicture(file: Buffer): Promise<PictureFacts> {
  const start = file.toString('hex', 0, 12);
  const contentType = SIGNATURES.find(([, signature]) => signature.test(start))?.[0];
  if (!contentType) {
    throw new Refusal(
      'file_unsupported',
      'This is not a JPEG, PNG, WebP, AVIF, TIFF or GIF photo. Save it as a JPEG first.',
    );
  }
  const { autoOrient: upright } = await sharp(file, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(() => Promise.reject(damaged()));
  if (upright.width * upright.height > PHOTO_MAX_PIXELS) {
    throw new Refusal(
      'too_many_pixels',
      `A photo may have at most ${PHOTO_MAX_PIXELS / 1e6} megapixels.`,
    );
  }
  return { contentType, ...upright };
}

const shrink = (picture: Sharp, size: PictureSize): Sharp =>
  picture.resize(PICTURE_SIDE_PX[size], PICTURE_SIDE_PX[size], {
    fit: 'inside',
    withoutEnlargement: true,
  });

/** Upright, sRGB, over white and without metadata. The photo is decoded once, for the first and largest size. */
export async function makeCopies(file: Buffer, sizes: PictureSize[]): Promise<Copy[]> {
  // sharp's default would also refuse whole photos that only raise a warning, as some phones' panoramas do.
  const original = sharp(file, {
    failOn: 'error',
    autoOrient: true,
    limitInputPixels: PHOTO_MAX_PIXELS,
  });
  const { data: pixels, info } = await shrink(original, sizes[0])
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => Promise.reject(damaged()));
  const raw = { width: info.width, height: info.height, channels: info.channels };

  const copies: Copy[] = [];
  for (const size of sizes) {
    const encoded = await ENCODERS[size](shrink(sharp(pixels, { raw }), size)).toBuffer({
      resolveWithObject: true,
    });
    copies.push({ size, contentType: `image/${encoded.info.format}`, bytes: encoded.data });
  }
  return copies;
}
