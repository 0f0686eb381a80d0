import { randomBytes } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BlobSealer, type ByteRange, openBlob } from './sealed-blob';
import { openRow, sealRow } from './sealed-text';

const SEGMENT = 65_536;
const key = randomBytes(32);
const plain = randomBytes(200_000);
const sealed = seal(plain);

function seal(bytes: Buffer, chunkBytes = bytes.length) {
  const sealer = new BlobSealer(key, 'file/0');
  for (let at = 0; at < bytes.length; at += chunkBytes)
    sealer.add(bytes.subarray(at, at + chunkBytes));
  return Buffer.concat(sealer.finish());
}

function open(
  bytes: Buffer,
  {
    plainBytes = plain.length,
    context = 'file/0',
    withKey = key,
    range = { start: 0, end: plainBytes },
  }: any = {},
) {
  return openBlob(
    withKey,
    context,
    {
      plainBytes,
      read: async ({ start, end }: ByteRange) => Buffer.from(bytes.subarray(start, end)),
    },
    range,
  );
}

function flipped(bytes: Buffer, at: number) {
  const copy = Buffer.from(bytes);
  copy[at] ^= 1;
  return copy;
}

test('a blob refuses any flipped bit', async () => {
  const header = [...Array(40).keys()];
  for (const at of [
    ...header,
    ...fc.sample(fc.nat(sealed.length - 1), { seed: 1962, numRuns: 60 }),
    sealed.length - 1,
  ]) {
    await expect(open(flipped(sealed, at))).rejects.toThrow();
  }
});

test('a blob refuses another key, another place, swapped segments and a cut', async () => {
  const segment = (index: number) => sealed.subarray(index * SEGMENT, (index + 1) * SEGMENT);
  await expect(open(sealed, { withKey: randomBytes(32) })).rejects.toThrow();
  await expect(open(sealed, { context: 'file/1' })).rejects.toThrow();
  await expect(open(Buffer.concat([0, 2, 1, 3].map(segment)))).rejects.toThrow();
  await expect(open(sealed.subarray(0, -1))).rejects.toThrow();
  // Cut between segments, with the length in the database changed to match.
  await expect(
    open(sealed.subarray(0, 2 * SEGMENT), { plainBytes: 2 * (SEGMENT - 16) - 40 }),
  ).rejects.toThrow();
});

test('any range of a blob of any length opens to what was sealed', async () => {
  const nearAnEdge = fc
    .tuple(fc.integer({ min: 1, max: 3 }), fc.integer({ min: -2, max: 2 }))
    .map(([index, off]) => index * (SEGMENT - 16) - 40 + off);
  const offset = fc.oneof(nearAnEdge, fc.nat(plain.length - 2));
  const property = fc.asyncProperty(offset, offset, offset, async (...offsets) => {
    const [start, last, lastOfBlob] = offsets.sort((a, b) => a - b);
    const part = plain.subarray(0, lastOfBlob + 1);
    const opened = await open(seal(part, 500 + offsets[0]), {
      plainBytes: part.length,
      range: { start, end: last + 1 },
    });
    expect(opened.equals(part.subarray(start, last + 1))).toBe(true);
  });
  await fc.assert(property, { seed: 1962, numRuns: 300 });
});

test('the same bytes never seal the same way twice', () => {
  expect(seal(plain).subarray(40, 80)).not.toEqual(sealed.subarray(40, 80));
  expect(sealRow(key, 'rooms', 'a', 'Kitchen')).not.toEqual(sealRow(key, 'rooms', 'a', 'Kitchen'));
});

test('a row opens only whole, in its own place, with its own key', () => {
  const row = { id: 'a', sealed: sealRow(key, 'rooms', 'a', { title: 'Küche 👵' }) };
  expect(openRow(key, 'rooms', row)).toEqual({ title: 'Küche 👵' });
  expect(() => openRow(randomBytes(32), 'rooms', row)).toThrow();
  expect(() => openRow(key, 'wings', row)).toThrow();
  expect(() => openRow(key, 'rooms', { ...row, id: 'b' })).toThrow();
  for (const at of row.sealed.keys()) {
    expect(() => openRow(key, 'rooms', { id: 'a', sealed: flipped(row.sealed, at) })).toThrow();
    expect(() => openRow(key, 'rooms', { id: 'a', sealed: row.sealed.subarray(0, at) })).toThrow();
  }
});
