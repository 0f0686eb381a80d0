import { crc32 } from 'node:zlib';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { must } from './client';
import { heicPhoto } from './heic';
import { colourAt, colourDistance, QUARTERS, quarters } from './photos';
import { video } from './recordings';
import { newOwner, outcome, serverForFile } from './with-server';

const server = await serverForFile();
const SIZES = ['wall', 'near', 'full'];

async function hang(file: Buffer, fields = {}) {
  const { owner, room } = await newOwner(server);
  const memory = await owner.hang(room, { file, ...fields });
  const copy = async (size: string) =>
    (await owner.get(`/memories/${memory.id}/media?size=${size}`)).bytes;
  return { memory, copy, copies: await Promise.all(SIZES.map(copy)) };
}

async function expectTopLeft(copies: Buffer[], colour: number[]) {
  for (const copy of copies)
    expect(colourDistance(await colourAt(copy, 0.25, 0.25), colour)).toBeLessThan(8);
}

async function firstPartOf(picture: ReturnType<typeof sharp>) {
  const file = await picture.toBuffer();
  return file.subarray(0, file.length * 0.6);
}

async function pngThatClaims(side: number) {
  const file = await quarters().png().toBuffer();
  [16, 20].forEach(at => file.writeUInt32BE(side, at));
  file.writeUInt32BE(crc32(file.subarray(12, 29)), 29);
  return file;
}

test.each([
  ['text', async () => Buffer.from('Dear Anna,'), 'file_unsupported'],
  [
    'SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'file_unsupported',
  ],
  ['a cut-off HEIC', async () => (await heicPhoto()).subarray(0, -20), 'file_damaged'],
  [
    'a cut-off AVIF',
    async () => (await quarters().avif().toBuffer()).subarray(0, -9),
    'file_damaged',
  ],
  ['a cut-off TIFF', () => firstPartOf(quarters(900, 600).tiff()), 'file_damaged'],
  ['a cut-off GIF', () => firstPartOf(quarters(900, 600).gif()), 'file_damaged'],
  [
    'a cut-off progressive JPEG',
    () => firstPartOf(quarters(3000, 2000).jpeg({ progressive: true })),
    'file_damaged',
  ],
  ['a JPEG of three bytes', async () => Buffer.from('ffd8ff', 'hex'), 'file_damaged'],
  ['a cut-off JPEG', () => firstPartOf(quarters(3000, 2000).jpeg()), 'file_damaged'],
  ['a cut-off PNG', () => firstPartOf(quarters(900, 600).png()), 'file_damaged'],
  ['a cut-off WebP', () => firstPartOf(quarters(900, 600).webp()), 'file_damaged'],
  ['a PNG of 1.6 billion pixels', () => pngThatClaims(40_000), 'too_many_pixels'],
])('refuses %s, and gives its bytes back', async (_, make, code) => {
  const { owner, room, bytes } = await newOwner(server);
  expect(outcome(await owner.tryToHang(room, { file: await make() }))).toBe(`422 ${code}`);
  expect(await bytes()).toEqual({ used: 0, reserved: 0 });
  expect(must(await owner.get(`/rooms/${room.id}/memories`))).toEqual([]);
});

test.each(['jpeg', 'png', 'webp', 'avif', 'tiff', 'gif'] as const)(
  'knows %s by its bytes',
  async format => {
    const file = await quarters().toFormat(format).toBuffer();
    const { copies, copy } = await hang(file, { fileName: 'WRONG.HEIC' });
    await expectTopLeft(copies, QUARTERS.red);
    expect(await copy('original')).toEqual(file);
  },
);

test.each([
  [1, 'red'],
  [2, 'green'],
  [3, 'yellow'],
  [4, 'blue'],
  [5, 'red'],
  [6, 'blue'],
  [7, 'yellow'],
  [8, 'green'],
] as const)('turns orientation %i upright', async (orientation, colour) => {
  const { memory, copies } = await hang(
    await quarters().withMetadata({ orientation }).jpeg().toBuffer(),
  );
  const shape = orientation > 4 ? { width: 80, height: 120 } : { width: 120, height: 80 };
  expect(memory).toMatchObject(shape);
  for (const copy of copies) expect(await sharp(copy).metadata()).toMatchObject(shape);
  await expectTopLeft(copies, QUARTERS[colour]);
});

test.each(['profile', 'named'] as const)(
  'turns a HEIC once, and keeps its colour (%s)',
  async colour => {
    const { memory, copies } = await hang(await heicPhoto(colour), { fileName: 'wrong.jpg' });
    const shape = { width: 96, height: 128 };
    expect(memory).toMatchObject({ ...shape, dateValue: '2022-02-16' });
    for (const copy of copies) expect(await sharp(copy).metadata()).toMatchObject(shape);
    await expectTopLeft(copies, QUARTERS.blue);
  },
);

test('keeps the colour of an AVIF in Display P3, by profile or by name', async () => {
  const inP3 = () => quarters(128, 96).withIccProfile('p3');
  const named = await video(
    '-an -frames:v 1 -pix_fmt yuvj420p -colorspace smpte170m -color_primaries smpte432 -f avif',
    1,
    sharp(await inP3().png().toBuffer(), { ignoreIcc: true }),
  );
  for (const file of [named, await inP3().avif().toBuffer()])
    await expectTopLeft((await hang(file)).copies, QUARTERS.red);
});

test('shows a CMYK JPEG in sRGB, as nearly as ink can hold the colour', async () => {
  const blue = { width: 40, height: 40, channels: 3, background: '#3c96c8' } as const;
  const file = await sharp({ create: blue }).withIccProfile('cmyk').jpeg().toBuffer();
  for (const copy of (await hang(file)).copies)
    expect(colourDistance(await colourAt(copy, 0.5, 0.5), [60, 150, 200])).toBeLessThan(20);
});

test('shows Display P3 and 16-bit grey in sRGB, and transparency over white', async () => {
  await expectTopLeft(
    (
      await hang(await quarters().withIccProfile('p3').png().toBuffer())
    ).copies,
    QUARTERS.red,
  );
  const plain = (background: string) =>
    sharp({ create: { width: 40, height: 40, channels: 4, background } });
  await expectTopLeft(
    (
      await hang(await plain('#5a5a5a').toColourspace('grey16').png().toBuffer())
    ).copies,
    [90, 90, 90],
  );
  await expectTopLeft(
    (
      await hang(await plain('#00000000').png().toBuffer())
    ).copies,
    [255, 255, 255],
  );
});

test('copies keep the shape, and carry no metadata', async () => {
  const located = quarters(5120, 1280).withExif({
    IFD0: { Artist: 'Anna' },
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 22/1 0/1' },
  });
  const { memory, copies } = await hang(await located.jpeg().toBuffer());
  expect(memory).toMatchObject({ width: 5120, height: 1280 });
  const facts = await Promise.all(copies.map(copy => sharp(copy).metadata()));
  expect(facts.map(({ width, height }) => [width, height])).toEqual([
    [320, 80],
    [1280, 320],
    [4096, 1024],
  ]);
  expect(facts.filter(({ exif, xmp, icc, iptc }) => exif ?? xmp ?? icc ?? iptc)).toEqual([]);
});

test('a strip one pixel high is still a picture', async () => {
  const { copies } = await hang(await quarters(3000, 1).png().toBuffer());
  expect(await sharp(copies[0]).metadata()).toMatchObject({ width: 320, height: 1 });
});

test('the full copy is made once, however many ask at the same time', async () => {
  const { owner, room } = await newOwner(server);
  const { id } = await owner.hang(room);
  const replies = await Promise.all(
    [1, 2, 3].map(() => owner.get(`/memories/${id}/media?size=full`)),
  );
  expect(replies.map(outcome)).toEqual(['200', '200', '200']);
  expect(new Set(replies.map(reply => reply.headers.get('etag'))).size).toBe(1);
});

test('the file’s date is the default, and can be changed or cleared', async () => {
  const file = await quarters()
    .withExif({ IFD2: { DateTimeOriginal: '1974:08:17 12:00:00' } })
    .jpeg()
    .toBuffer();
  expect((await hang(file)).memory).toMatchObject({
    dateValue: '1974-08-17',
    datePrecision: 'day',
  });
  expect((await hang(file, { dateValue: '1960' })).memory.dateValue).toBe('1960');
  expect((await hang(file, { dateValue: null })).memory.dateValue).toBeNull();
});
