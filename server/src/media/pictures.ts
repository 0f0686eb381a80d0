import {
  boxesIn,
  isWhole,
  PHOTO_MAX_PIXELS,
  PICTURE_SIDE_PX,
  type PictureSize,
} from '@palace/domain';
import sharp, { type FailOnOptions, type Metadata, type OutputInfo, type Sharp } from 'sharp';

import { Refusal } from '../infra/refusal';
import { bmpAsPng, isBmp, pixelsInBmp } from './bmp';
import { openHeif } from './heif';
import { inSquarePixels, type Shape, within } from './shape';
import { fromYCbCr, quirksOf, type TiffQuirks } from './tiff';

export interface Copy {
  size: PictureSize;
  contentType: string;
  bytes: Buffer;
}

/** A photo whose header has been read and checked. */
export interface Picture {
  /** As libvips can read it. */
  file: Buffer;
  header: Metadata;
  /** The original's. */
  contentType: string;
  /** Upright, and in square pixels. */
  shape: Shape;
  quirks?: TiffQuirks;
}

// No photo is read twice, so the cache would only hold memory.
sharp.cache(false);

const ENCODERS: Record<PictureSize, (picture: Sharp) => Sharp> = {
  wall: picture => picture.webp({ quality: 66, effort: 3 }),
  near: picture => picture.webp({ quality: 80, effort: 0 }),
  // WebP takes four times as long at this size.
  full: picture => picture.jpeg({ quality: 88 }),
};

const JPEG_END_MARK = Buffer.from('ffd9', 'hex');

const damaged = (): Promise<never> =>
  Promise.reject(new Refusal('file_damaged', 'The photo is damaged or cut short.'));

/** Of the main picture, where a file holds several. */
async function readHeader(file: Buffer): Promise<Metadata> {
  const read = (page?: number): Promise<Metadata> =>
    sharp(file, { limitInputPixels: false, failOn: 'error', page }).metadata().catch(damaged);
  const header = await read();
  return header.pagePrimary ? read(header.pagePrimary) : header;
}

function contentTypeOf({ format, compression }: Metadata): string {
  if (format !== 'heif') return `image/${format}`;
  return compression === 'av1' ? 'image/avif' : 'image/heic';
}

function demandFewPixels(pixels: number): void {
  if (pixels > PHOTO_MAX_PIXELS) {
    throw new Refusal(
      'too_many_pixels',
      `A photo may have at most ${PHOTO_MAX_PIXELS / 1e6} megapixels.`,
    );
  }
}

/** Only for a file for which `isPicture` holds, since libvips would also read SVG and more. */
export async function openPicture(file: Buffer): Promise<Picture> {
  if (isBmp(file)) {
    demandFewPixels(pixelsInBmp(file));
    return { ...(await bmpAsPng(file).then(openPicture, damaged)), contentType: 'image/bmp' };
  }
  const header = await readHeader(file);
  demandFewPixels(header.width * header.height);
  if (header.format === 'heif') {
    const read = async ({ start, end }: { start: number; end: number }): Promise<Buffer> =>
      file.subarray(start, end);
    const boxes = await boxesIn(read, { start: 0, end: file.length });
    if (!isWhole(boxes, file.length)) return damaged();
  }
  const quirks = header.format === 'tiff' ? quirksOf(file) : undefined;
  const { orientation = 1, autoOrient } = header;
  const pixelHeight = quirks?.pixelHeight ?? 1;
  const shape = inSquarePixels(autoOrient, orientation > 4 ? pixelHeight : 1 / pixelHeight);
  return { file, header, contentType: contentTypeOf(header), shape, quirks };
}

const shrink = (picture: Sharp, size: PictureSize): Sharp =>
  picture.resize(PICTURE_SIDE_PX[size], PICTURE_SIDE_PX[size], {
    fit: 'inside',
    withoutEnlargement: true,
  });

async function openUpright(
  { file, header, shape, quirks }: Picture,
  size: PictureSize,
  failOn: FailOnOptions,
): Promise<Sharp> {
  if (header.format === 'heif') return openHeif(file, header, picture => shrink(picture, size));
  const stored = sharp(file, { failOn, autoOrient: true, limitInputPixels: PHOTO_MAX_PIXELS });
  const original = quirks?.isRawYCbCr ? fromYCbCr(stored) : stored;
  return quirks && quirks.pixelHeight !== 1
    ? original.resize({ ...within(shape, PICTURE_SIDE_PX[size]), fit: 'fill' })
    : shrink(original, size);
}

async function decode(
  photo: Picture,
  size: PictureSize,
): Promise<{ data: Buffer; info: OutputInfo }> {
  const attempt = async (file: Buffer, failOn: FailOnOptions) =>
    (await openUpright({ ...photo, file }, size, failOn))
      .flatten({ background: 'white' })
      .raw()
      .toBuffer({ resolveWithObject: true });
  // sharp's default would also refuse whole photos that only raise a warning, as some phones' panoramas do.
  return attempt(photo.file, 'error').catch(() =>
    // Some cameras leave out the end mark alone. If more is missing, the decoder warns.
    photo.header.format === 'jpeg'
      ? attempt(Buffer.concat([photo.file, JPEG_END_MARK]), 'warning').catch(damaged)
      : damaged(),
  );
}

/** Upright, sRGB, over white and without metadata. The photo is decoded once, for the first and largest size. */
export async function makeCopies(
  photo: Picture,
  sizes: PictureSize[],
  rotation = 0,
): Promise<Copy[]> {
  const { data: pixels, info } = await decode(photo, sizes[0]);
  const raw = { width: info.width, height: info.height, channels: info.channels };

  const copies: Copy[] = [];
  for (const size of sizes) {
    const turned = shrink(sharp(pixels, { raw }), size).rotate(rotation);
    const encoded = await ENCODERS[size](turned).toBuffer({ resolveWithObject: true });
    copies.push({ size, contentType: `image/${encoded.info.format}`, bytes: encoded.data });
  }
  return copies;
}
