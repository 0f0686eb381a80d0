import { runPixelWorker } from './run-worker';

// Scanners of the Windows years wrote BMP, which libvips can't read.

const HEADER_BYTES = 26;
const OS2_HEADER_SIZE = 12;

export const isBmp = (file: Buffer): boolean => file.toString('latin1', 0, 2) === 'BM';

/** As its header states. A negative height means that the rows run from the top. */
export function pixelsInBmp(file: Buffer): number {
  const header = Buffer.concat([file], HEADER_BYTES);
  return header.readUInt32LE(14) === OS2_HEADER_SIZE
    ? header.readUInt16LE(18) * header.readUInt16LE(20)
    : Math.abs(header.readInt32LE(18) * header.readInt32LE(22));
}

/** Without alpha, since most writers leave that byte at zero. */
export const bmpAsPng = async (file: Buffer): Promise<Buffer> =>
  (await runPixelWorker('bmp-worker', file)).removeAlpha().png({ compressionLevel: 0 }).toBuffer();
