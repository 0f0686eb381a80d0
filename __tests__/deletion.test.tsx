import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';
import * as Keychain from 'react-native-keychain';

import { keepDraft } from '@/lib/memory/kept-drafts';
import { sweepLocker } from '@/lib/queue/sweeping';
import { cacheStore } from '@/platform/cache-store';
import { fileKeys, storeFile, writeRecord } from '@/platform/locker';
import { usePreferences } from '@/stores/preferences';

import { launch, press, type } from './support/phone';
import { newOwner, newPerson, server } from './support/server';

const { fs } = BlobUtil;
const HOUR_MS = 3_600_000;

async function picked() {
  const { uri, fileSize } = await server.photo();
  return { kind: 'photo', name: 'photo.jpg', bytes: fileSize, uri };
}

afterEach(async () => {
  jest.restoreAllMocks();
  for (const name of await fs.ls(fs.dirs.DocumentDir))
    await fs.unlink(`${fs.dirs.DocumentDir}/${name}`);
});

test('after deleting, the phone holds nothing of the user, and all of another’s', async () => {
  const owner = await newOwner();
  const { id } = await owner.api('GET', '/me');
  await owner.api('POST', '/palaces', { name: 'The Farm', theme: 'home' });
  await keepDraft('someone-else', owner.room.id, { file: await picked() });
  const theirFiles = await fileKeys();
  await keepDraft(id, owner.room.id, { fields: { story: 'A secret' }, file: await picked() });
  await writeRecord(`shoebox:${id}:count:1`, { count: 1, beyond: [] });
  await storeFile('take', await picked());
  await writeRecord(`queue:${id}:job:1`, { format: 0, file: { key: 'take' } });
  await fs.writeFile(`${fs.dirs.CacheDir}/recorded.m4a`, 'sound');
  usePreferences.setState({ reminderHour: 9 });

  await launch(owner, '/app/delete-account');
  await type('Type the palace’s name: Our Family', 'our family');
  await press('Delete everything for good');
  await screen.findByText(/^This is not quite the same/);
  await owner.api('PATCH', `/palaces/${owner.palace.id}`, { name: 'Ours' });
  await type('Type the palace’s name: The Farm', 'THE FARM ');
  await press('Delete everything for good');
  await screen.findByText(/^Nothing has been deleted/);
  await type('Type the palace’s name: Ours', 'ours');
  await type('Type the palace’s name: The Farm', 'the farm');
  await press('Delete everything for good');
  await screen.findByText('Your account has been deleted');

  await waitFor(async () => expect(await fileKeys()).toEqual(theirFiles));
  await waitFor(async () => expect(await fs.ls(fs.dirs.CacheDir)).toEqual([]));
  const kept = JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
  expect(kept).toContain('draft:someone-else');
  expect(kept).not.toContain(id);
  expect(await cacheStore.usages()).toEqual([]);
  expect(usePreferences.getState().reminderHour).toBeNull();
  expect(await Keychain.getGenericPassword()).toBe(false);
  await expect(owner.api('GET', '/me')).rejects.toThrow('signed_out');
  await press('Close');
  await screen.findByLabelText('E-mail address');
});

test('with no palace it asks for the address, and a reply that was lost is made up for', async () => {
  const person = await newPerson();
  await launch(person, '/app/delete-account');
  await type(`Type your e-mail address: ${person.email}`, person.email);
  const send = global.fetch;
  jest.spyOn(global, 'fetch').mockImplementationOnce(async (...request) => {
    await send(...request);
    throw new TypeError('No network');
  });
  await press('Delete everything for good');
  await screen.findByRole('alert');
  await press('Delete everything for good');
  await screen.findByText('Your account has been deleted');
});

test('a file that a crash left in the locker is swept, but not one whose record is on its way', async () => {
  for (const key of ['orphan', 'slow']) await storeFile(key, await picked());
  await sweepLocker(0);
  await sweepLocker(HOUR_MS - 1);
  expect(await fileKeys()).toEqual(['orphan', 'slow']);
  await writeRecord('answer:someone:1', { voices: [{ take: { key: 'slow' } }] });
  await sweepLocker(HOUR_MS);
  expect(await fileKeys()).toEqual(['slow']);
});
