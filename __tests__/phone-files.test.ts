import { readFile } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { Image } from 'react-native-compressor';
import { launchImageLibrary } from 'react-native-image-picker';

import { pickFiles } from '@/platform/file-picker';
import { scratchPath, uriOf } from '@/platform/local-files';
import { measure, smallCopy } from '@/platform/local-picture';
import { openFile, readRecords, saveToDevice, storeFile, writeRecord } from '@/platform/locker';
import { dropScratch, sweepScratch } from '@/platform/scratch';
import { sendFile } from '@/platform/upload';

import { quarters } from '../server/test/photos';
import { pickedAs, savedDocuments, temporaryFiles } from './support/disk';

const { fs } = BlobUtil;
const LETTER = Buffer.from('This is a letter, not a photo.');

async function picked(content) {
  launchImageLibrary.mockImplementationOnce(() => pickedAs(content));
  return (await pickFiles({ kind: 'photo', source: 'library', several: false }))[0];
}

const realFetch = global.fetch;
afterEach(async () => {
  global.fetch = realFetch;
  await sweepScratch();
});

test('each pick leaves one copy, and a sweep takes those and nothing that is in use', async () => {
  const [first, second] = [await picked(LETTER), await picked(LETTER)];
  expect(await temporaryFiles()).toHaveLength(2);
  await storeFile('kept', first);
  const kept = await openFile({ key: 'kept' });
  await Promise.all([first, kept].map(dropScratch));
  expect(await temporaryFiles()).toHaveLength(1);

  pick.mockResolvedValueOnce([{ uri: second.uri, name: 'Oma #1, 100%?.jpg' }]);
  const [odd] = await pickFiles({ kind: 'photo', source: 'files', several: false });
  expect(odd.bytes).toBe(LETTER.length);
  await fs.writeFile(scratchPath('m4a'), 'sound');
  await fs.mkdir(`${fs.dirs.CacheDir}/WebView`);
  await sweepScratch();
  expect(await temporaryFiles()).toEqual(['WebView']);
  expect(await readFile(fileURLToPath(kept.uri))).toEqual(LETTER);
  await fs.unlink(`${fs.dirs.CacheDir}/WebView`);
});

test('a waiting file is saved back under its own name', async () => {
  await storeFile('saved', await picked(LETTER));
  await sweepScratch();
  await saveToDevice(await openFile({ key: 'saved', name: 'Oma #1?.jpg' }));
  expect(savedDocuments).toEqual({ 'Oma #1?.jpg': LETTER });
  expect(await temporaryFiles()).toEqual([]);
});

test('a file that is no picture has no shape, and never reaches the compressor', async () => {
  const photo = await picked(await quarters(60, 40).jpeg().toBuffer());
  expect(await measure(photo)).toEqual({ width: 60, height: 40 });
  const letter = await picked(LETTER);
  await expect(measure(letter)).rejects.toThrow();
  await expect(smallCopy(letter, 512)).rejects.toThrow();
  expect(Image.compress).not.toHaveBeenCalled();
});

test('more records are read than SQLite takes at once', async () => {
  for (let n = 0; n < 1200; n++) await writeRecord(`many:${n}`, { n });
  expect(await readRecords('many:')).toHaveLength(1200);
});

describe('an upload', () => {
  async function send(signal = new AbortController().signal) {
    const path = `${fs.dirs.DocumentDir}/letter`;
    await fs.writeFile(path, LETTER);
    const file = { uri: uriOf(path), bytes: LETTER.length };
    return sendFile({ file, url: '/upload', headers: {}, onProgress() {}, signal });
  }
  const atStart = () => new Response(null, { status: 204, headers: { 'upload-offset': '0' } });

  test.each([
    ['a page that is not the server’s', () => new Response('Welcome to the hotel')],
    ['a server that takes no byte', atStart],
  ])('fails at %s', async (_, answer) => {
    global.fetch = async () => answer();
    await expect(send()).rejects.toThrow('does not advance');
    expect(await temporaryFiles()).toEqual([]);
  });

  test('is stopped in the middle of a part', async () => {
    const stopping = new AbortController();
    global.fetch = async (_, { method }) => {
      if (method === 'PATCH') await pause(0).then(() => stopping.abort());
      return method === 'HEAD' ? atStart() : new Promise(() => {});
    };
    await expect(send(stopping.signal)).rejects.toThrow('canceled');
    expect(await temporaryFiles()).toEqual([]);
  });
});
