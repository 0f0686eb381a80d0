import sharp from 'sharp';
import { expect, test } from 'vitest';

import { heicPhoto } from './heic';
import { colourAt, colourDistance, QUARTERS, quarters, smallPhoto } from './photos';
import { video } from './recordings';
import { newOwner, outcome, serverForFile } from './with-server';

const server = await serverForFile();
const { red, green, blue } = QUARTERS;
const BLACK = [0, 0, 0];

const blackCorner = () =>
  sharp(Buffer.from([0, 255, 255, 255]), { raw: { width: 2, height: 2, channels: 1 } }).resize(
    120,
    80,
    { kernel: 'nearest', fit: 'fill' },
  );
const still = (codec: string, format: string, picture = quarters()) =>
  video(`-an -frames:v 1 -c:v ${codec} -pix_fmt ${format} -f image2 -update 1`, 1, picture);
const withHead = async (...head: string[]) =>
  Buffer.concat([Buffer.from(`ffd8${head.join('')}`, 'hex'), (await smallPhoto()).subarray(2)]);

async function topDownBmp() {
  const file = await still('bmp', 'bgr24');
  file.writeInt32LE(-80, 22);
  return file;
}

async function bmpWithZeroAlpha() {
  const file = await still('bmp', 'bgra');
  for (let at = 54 + 3; at < file.length; at += 4) file[at] = 0;
  return file;
}

async function twoPageTiff() {
  const pages = [quarters(), quarters().flip()].map(page => page.png().toBuffer());
  return sharp(await Promise.all(pages), { join: { animated: true } })
    .tiff()
    .toBuffer();
}

async function mirroredHeic() {
  const file = await heicPhoto();
  file.write('imir\x01', file.indexOf('irot'), 'latin1');
  return file;
}

/** As a fax has it: twice as many dots to the inch across as down. */
const faxTiff = () => quarters(120, 40).tiff({ xres: 8, yres: 4, compression: 'lzw' }).toBuffer();

const turned = (format: 'png' | 'webp' | 'tiff') =>
  quarters(80, 120).withMetadata({ orientation: 6 }).toFormat(format).toBuffer();

test.each([
  ['BMP', () => still('bmp', 'bgr24'), red],
  ['BMP from the top down', topDownBmp, blue],
  ['BMP of 32 bits', bmpWithZeroAlpha, red],
  ['BMP of 16 bits', () => still('bmp', 'rgb565le'), red],
  ['BMP with a palette', () => still('bmp', 'gray', blackCorner()), BLACK],
  ['BMP of one bit', () => still('bmp', 'monob', blackCorner()), BLACK],
  ['TIFF of two pages', twoPageTiff, red],
  [
    'TIFF of one bit',
    () =>
      blackCorner()
        .toColourspace('b-w')
        .tiff({ bitdepth: 1, compression: 'ccittfax4', miniswhite: true })
        .toBuffer(),
    BLACK,
  ],
  ['TIFF of 48 bits', () => still('tiff', 'rgb48le'), red],
  ['TIFF in subsampled YCbCr', () => still('tiff', 'yuv422p'), red],
  ['TIFF in YCbCr', () => still('tiff', 'yuv444p -color_range pc -vf scale=out_range=pc'), red],
  [
    'TIFF in Lab',
    () => quarters().toColourspace('lab').tiff({ compression: 'lzw' }).toBuffer(),
    red,
  ],
  [
    'TIFF in tiles',
    () => quarters().tiff({ tile: true, pyramid: true, bigtiff: true }).toBuffer(),
    red,
  ],
  ['TIFF of a fax', faxTiff, red],
  ['TIFF on its side', () => turned('tiff'), blue],
  ['PNG on its side', () => turned('png'), blue],
  ['WebP on its side', () => turned('webp'), blue],
  [
    'interlaced PNG with a palette',
    () => quarters().png({ progressive: true, palette: true }).toBuffer(),
    red,
  ],
  ['progressive JPEG', () => quarters().jpeg({ progressive: true }).toBuffer(), red],
  ['JPEG with padding after it', async () => Buffer.concat([await smallPhoto()], 9000), red],
  ['JPEG with padding in it', () => withHead('ffff', 'fffe00044f6d', '000000'), red],
  ['JPEG with broken EXIF', () => withHead('ffe10012457869660000', '49492a00ffffff7f0000'), red],
  [
    'JPEG with a broken profile',
    () => withHead('ffe20014', '4943435f50524f46494c45000101', '00000000'),
    red,
  ],
  ['JPEG that lacks only its end mark', async () => (await smallPhoto()).subarray(0, -2), red],
  ['mirrored HEIC', mirroredHeic, green],
])('%s is shown as it was meant', async (name, make, colour) => {
  const { owner, room } = await newOwner(server);
  const memory = await owner.hang(room, { file: await make() });
  const shape = name.includes('HEIC') ? { width: 128, height: 96 } : { width: 120, height: 80 };
  expect(memory).toMatchObject(shape);
  for (const size of ['wall', 'full']) {
    const { bytes } = await owner.get(`/memories/${memory.id}/media?size=${size}`);
    expect(await sharp(bytes).metadata()).toMatchObject(shape);
    expect(colourDistance(await colourAt(bytes, 0.25, 0.25), colour)).toBeLessThan(10);
  }
});

test.each([
  ['cut off', (file: Buffer) => file.subarray(0, 20_000), 'file_damaged'],
  ['only a header', (file: Buffer) => file.subarray(0, 14), 'file_damaged'],
  ['of too many pixels', (file: Buffer) => file.fill(0x7f, 18, 26), 'too_many_pixels'],
])('refuses a BMP that is %s', async (_, spoil, code) => {
  const { owner, room } = await newOwner(server);
  const file = spoil(await still('bmp', 'bgr24'));
  expect(outcome(await owner.tryToHang(room, { file }))).toBe(`422 ${code}`);
});
