import { crc32, deflateSync } from 'node:zlib';

import sharp, { type Metadata, type Sharp } from 'sharp';

import { runPixelWorker } from './run-worker';

/** The signature and the IHDR chunk. */
const PNG_HEADER_BYTES = 33;
/** A colour box that names Display P3 by its number, in place of a profile. */
const NAMED_P3 = 'colrnclx\x00\x0c';

async function profileOf(file: Buffer, { icc }: Metadata): Promise<Buffer | undefined> {
  if (icc || !file.includes(NAMED_P3)) return icc;
  const dot = sharp({ create: { width: 1, height: 1, channels: 3, background: 'white' } });
  return (await sharp(await dot.withIccProfile('p3').png().toBuffer()).metadata()).icc;
}

function withProfile(png: Buffer, profile: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(profile)]);
  const chunk = Buffer.alloc(body.length + 8);
  chunk.writeUInt32BE(body.length - 4);
  chunk.set(body, 4);
  chunk.writeUInt32BE(crc32(body), body.length + 4);
  return Buffer.concat([png.subarray(0, PNG_HEADER_BYTES), chunk, png.subarray(PNG_HEADER_BYTES)]);
}

/**
 * Opens a HEIC or AVIF photo, upright whatever EXIF says. The HEIC decoder drops the colour profile,
 * and sharp takes one only from a file, so the shrunk pixels return to it as a PNG.
 */
export async function openHeif(
  file: Buffer,
  header: Metadata,
  shrink: (picture: Sharp) => Sharp,
): Promise<Sharp> {
  const page = header.pagePrimary ?? 0;
  const decoded =
    header.compression === 'av1'
      ? sharp(file, { page, failOn: 'error', ignoreIcc: true })
      : await runPixelWorker('heic-worker', { file, page });
  const picture = shrink(header.hasAlpha ? decoded : decoded.removeAlpha());
  const profile = await profileOf(file, header);
  if (!profile) return picture;
  return sharp(withProfile(await picture.png({ compressionLevel: 0 }).toBuffer(), profile), {
    failOn: 'error',
  });
}
