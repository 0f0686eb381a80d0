import { screen, waitFor } from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';
import { Image } from 'react-native-compressor';

import { fileKeys } from '@/platform/locker';

import { savedDocuments } from './support/disk';
import { choosePhoto, launch, press, sceneIsTold, sceneSays, type } from './support/phone';
import { goOffline, hungIn, jobs } from './support/queue';
import { restart } from './support/restart';
import { newOwner } from './support/server';

test('offline, a memory is hung, edited and shown; it outlasts a restart and goes up on reconnecting', async () => {
  const owner = await newOwner();
  const old = await owner.hang({ title: 'Blurred', slotIndex: 3 });
  const path = `/app/rooms/${owner.room.id}`;
  await launch(owner, path);
  await sceneIsTold({ type: 'show' });
  const reconnect = goOffline();

  await sceneSays({ type: 'chosen', stop: { kind: 'exhibit', id: old.id } });
  await press('Delete');
  await press('Delete the memory');
  await sceneIsTold({ type: 'show', space: { exhibits: [] } });
  await sceneSays({ type: 'chosen', stop: { kind: 'vacancy', slot: 5 } });
  const { fileSize, uri } = await choosePhoto();
  await type('Title', 'Oma');
  await press('Save');
  const { space } = await sceneIsTold({ type: 'show', space: { exhibits: [{ slot: 5 }] } });
  const [{ id, picture }] = space.exhibits;
  await BlobUtil.fs.unlink(decodeURI(uri.replace('file://', '')));

  Image.compress.mockResolvedValueOnce('c21hbGw=');
  await sceneSays({ type: 'need-pictures', pictures: [picture], size: 'wall' });
  await sceneIsTold({ type: 'picture', picture, url: 'data:image/jpeg;base64,c21hbGw=' });
  await sceneSays({ type: 'chosen', stop: { kind: 'exhibit', id } });
  await screen.findByText('Waiting to upload');
  await press('Edit');
  await type('Story', 'She sang all day.');
  await press('Rotate');
  await press('Save');
  await screen.findByRole('button', { name: 'Edit' });

  await restart(owner, path);
  await press('2 waiting to upload');
  await screen.findByText(/Nothing is lost/);
  reconnect();
  await screen.findByText('Nothing is waiting');
  expect(await hungIn(owner)).toMatchObject([
    { id, story: 'She sang all day.', slotIndex: 5, mediaBytes: fileSize, width: 400 },
  ]);
});

test('a refused file is held with its reason, can be saved back, and is discarded after a question', async () => {
  const owner = await newOwner();
  await launch(owner, `/app/rooms/${owner.room.id}/add`);
  await choosePhoto(Buffer.from('This is a letter, not a photo.'));
  await press('Save');
  await press('1 needs your attention');
  await screen.findByText(/This kind of file can’t be used/);

  await press('Save the file to this device');
  await waitFor(() =>
    expect(savedDocuments).toEqual({ 'photo.jpg': Buffer.from('This is a letter, not a photo.') }),
  );

  await press('Discard');
  await press('Discard it');
  expect(await hungIn(owner)).toEqual([]);
  expect(await fileKeys()).toEqual([]);
});

test('a full phone says so, and the form keeps everything for the next try', async () => {
  const owner = await newOwner();
  await launch(owner, `/app/rooms/${owner.room.id}/add`);
  const copying = jest.spyOn(BlobUtil.fs, 'cp').mockRejectedValue(new Error('ENOSPC'));
  await choosePhoto();
  await type('Story', 'A long story');
  await press('Save');
  await screen.findByText(/its storage is full/);
  expect(jobs()).toEqual([]);

  copying.mockRestore();
  await press('Save');
  await sceneIsTold({ type: 'show' });
  expect(await hungIn(owner)).toMatchObject([{ story: 'A long story' }]);
});

test('Save and next steps through memories, past one that is skipped and one that is gone', async () => {
  const owner = await newOwner();
  const ids = [];
  for (let count = 0; count < 4; count++) ids.push((await owner.hang({})).id);
  await owner.api('DELETE', `/memories/${ids[2]}`);
  await launch(owner, `/app/memories/${ids[0]}/edit?nextIds=${ids.slice(1)}`);
  await screen.findByText('1 of 4');
  await type('Story', 'First');
  await press('Save and next');
  await screen.findByText('2 of 4');
  expect(screen.getByLabelText('Story')).toHaveDisplayValue('');
  await press('Skip');
  await screen.findByText('4 of 4');
  await type('Story', 'Last');
  await press('Save');
  await waitFor(() => expect(screen.queryByText('4 of 4')).toBeNull());
  expect((await hungIn(owner)).map(({ story }) => story)).toEqual(['First', '', 'Last']);
});
