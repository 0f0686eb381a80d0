import ExifReader from 'exifreader';
import type { Sharp } from 'sharp';

// Two things that a TIFF may state, and that libvips passes over.

export interface TiffQuirks {
  /** How many times as tall as wide a stored pixel is. A fax has half as many rows as it should. */
  pixelHeight: number;
  /** libvips turns YCbCr into RGB only where it is subsampled or a JPEG. */
  isRawYCbCr: boolean;
}

const YCBCR = 6;
const JPEG_COMPRESSIONS = [6, 7];
/** A slighter difference is rounding, and a greater one is nonsense. */
const UNEVEN_RATIOS = { least: 1.2, most: 5 };

function tagsOf(file: Buffer): ExifReader.ExpandedTags['exif'] {
  try {
    return ExifReader.load(file, { expanded: true, includeTags: { exif: true } }).exif;
  } catch {
    return undefined;
  }
}

export function quirksOf(file: Buffer): TiffQuirks {
  const tags = tagsOf(file);
  const numbers = (tag?: { value: unknown }): number[] => [tag?.value].flat().map(Number);
  const fraction = ([above, below]: number[]): number => above / below;
  const ratio = fraction(numbers(tags?.XResolution)) / fraction(numbers(tags?.YResolution));
  const unevenness = Math.max(ratio, 1 / ratio);
  return {
    pixelHeight: unevenness >= UNEVEN_RATIOS.least && unevenness <= UNEVEN_RATIOS.most ? ratio : 1,
    isRawYCbCr:
      numbers(tags?.PhotometricInterpretation)[0] === YCBCR &&
      !JPEG_COMPRESSIONS.includes(numbers(tags?.Compression)[0]) &&
      numbers(tags?.YCbCrSubSampling).every(factor => factor === 1),
  };
}

export const fromYCbCr = (picture: Sharp): Sharp =>
  picture
    .recomb([
      [1, 0, 1.402],
      [1, -0.344, -0.714],
      [1, 1.772, 0],
    ])
    .linear([1, 1, 1], [-179.5, 135.5, -226.8]);
