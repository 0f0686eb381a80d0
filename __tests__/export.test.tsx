import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { screen, waitFor } from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { signOut } from '@/lib/api/account';

import { unpack } from '../server/test/unpacking';
import { line } from './support/transfers';
import { launch, press } from './support/phone';
import { newOwner } from './support/server';

const DOWNLOAD = 'Download the zip file';
const isAnythingKept = () => existsSync(`${BlobUtil.fs.dirs.CacheDir}/export`);

afterEach(() => {
  Object.assign(line, { cutAt: undefined, stalls: false });
  Share.open.mockClear();
});

async function readyExport() {
  const owner = await newOwner();
  const memory = await owner.hang({ title: 'Oma' });
  await launch(owner, '/app/export');
  await press('Prepare my export');
  await screen.findByText(/^1 memory, about/);
  return { owner, memory };
}

test('the zip goes to the share sheet, as does its link, and leaves the phone with its user', async () => {
  const { owner, memory } = await readyExport();
  await press(DOWNLOAD);
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  const { url, type } = Share.open.mock.lastCall[0];
  expect([url, type]).toEqual([
    expect.stringMatching(/^file:.*\/memory-palace-[\d-]+\.zip$/),
    'application/zip',
  ]);
  const { index } = await unpack(await readFile(url.slice('file://'.length)));
  expect(index.memories).toMatchObject([{ id: memory.id, title: 'Oma' }]);

  expect(screen.getByText(new RegExp(`only after signing in as ${owner.email}`))).toBeTruthy();
  await press('Share the link');
  const [{ link }] = await owner.api('GET', '/export-jobs');
  await waitFor(() => expect(Share.open.mock.lastCall[0].url).toBe(link));

  await signOut();
  await waitFor(() => expect(isAnythingKept()).toBe(false));
});

test('a download that has no room, is stopped or breaks off is neither offered nor kept', async () => {
  await readyExport();
  BlobUtil.fs.df.mockResolvedValueOnce({ internal_free: '10' });
  await press(DOWNLOAD);
  await screen.findByText(/too little free space/);

  line.stalls = true;
  await press(DOWNLOAD);
  expect((await screen.findByRole('progressbar')).props['aria-valuenow']).toBe(50);
  await press('Stop');
  await screen.findByRole('button', { name: DOWNLOAD });
  expect(screen.queryByRole('alert')).toBeNull();
  expect(isAnythingKept()).toBe(false);

  Object.assign(line, { stalls: false, cutAt: 100 });
  await press(DOWNLOAD);
  await screen.findByRole('alert');
  expect(isAnythingKept()).toBe(false);
  expect(Share.open).not.toHaveBeenCalled();
});
