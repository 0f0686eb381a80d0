import { screen, waitFor } from '@testing-library/react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { choosePhoto, facing, launch, press, sceneIsTold, sceneSays, type } from './support/phone';
import { hungIn } from './support/queue';
import { newOwner } from './support/server';
import { bridge } from './support/web-view';

test('a photo is hung in the tapped slot, shown through the bridge, and opened', async () => {
  const owner = await newOwner();
  await launch(owner, `/app/rooms/${owner.room.id}`);
  await sceneIsTold({ type: 'show' });
  await sceneSays({
    type: 'chosen',
    stop: { kind: 'vacancy', slot: 5, prompt: 'Your grandmother' },
  });
  await screen.findByText('An idea: Your grandmother');
  await sceneIsTold({ type: 'settings', settings: { active: false } });

  const { fileSize } = await choosePhoto();
  await type('Title', 'Oma');
  await type('Story', 'She sang all day.');
  await type('Date', 'july 1962');
  await press('Orb', 'radio');
  await press('Save');
  const { space } = await sceneIsTold({
    type: 'show',
    space: { exhibits: [{ slot: 5, form: 'orb', caption: 'Oma', width: 600, height: 400 }] },
  });
  const [{ id, picture }] = space.exhibits;
  expect(bridge.commands).toContainEqual(expect.objectContaining({ arrival: facing(id) }));
  expect(await hungIn(owner)).toMatchObject([{ dateValue: '1962-07', mediaBytes: fileSize }]);

  await sceneSays({ type: 'need-pictures', pictures: [picture], size: 'wall' });
  await sceneIsTold({
    type: 'picture',
    picture,
    url: expect.stringMatching(/^data:image\/\w+;base64,./),
  });
  expect(JSON.stringify(bridge.commands)).not.toContain(owner.token);

  await sceneSays({ type: 'facing', stop: { kind: 'exhibit', id } });
  await press('Oma, July 1962, Open');
  expect(await screen.findByText('She sang all day.')).toBeOnTheScreen();
  expect(bridge.views).toHaveLength(1);
});

test('from a corridor, a photo goes to a room and shows as a painting', async () => {
  const owner = await newOwner();
  await owner.hang({});
  await launch(owner, `/app/rooms/${owner.corridor.id}`);
  await press('Hang a photo');
  expect(await screen.findByRole('switch', { name: 'Hang in the corridor' })).toBeChecked();
  await choosePhoto();
  await press('Save');
  await sceneIsTold({ type: 'show', space: { kind: 'corridor', exhibits: [{ slot: 0 }] } });
  expect(await hungIn(owner)).toHaveLength(2);
});

test('each mistake is explained, and what was typed stays', async () => {
  const owner = await newOwner();
  await launch(owner, `/app/rooms/${owner.room.id}/add`);
  await type('Story', 'A long story');
  await type('Date', '3/4/1962');
  await press('Save');
  expect(await screen.findByText(/Either number could be the month/)).toBeOnTheScreen();
  expect(screen.getByText(/Choose a photo first/)).toBeOnTheScreen();

  launchImageLibrary.mockResolvedValueOnce({ errorCode: 'permission' });
  await press('Choose a photo');
  expect(await screen.findByRole('button', { name: 'Open the settings' })).toBeOnTheScreen();

  await type('Date', '');
  await choosePhoto(Buffer.alloc(0));
  await press('Save');
  expect(await screen.findByText(/This file is empty/)).toBeOnTheScreen();

  await press('Back');
  await press('Keep writing');
  expect(screen.getByLabelText('Story')).toHaveDisplayValue('A long story');
  expect(await hungIn(owner)).toEqual([]);
});

test('on a clash the second writer keeps their text, and the first keeps the rest', async () => {
  const owner = await newOwner();
  const { id, version } = await owner.hang({
    title: 'First',
    story: 'Old',
    dateValue: '1962-07-14',
  });
  await launch(owner, `/app/memories/${id}`);
  await press('Edit');
  await type('Story', 'Mine');
  await owner.api('PATCH', `/memories/${id}`, { version, title: 'Renamed', story: 'Theirs' });
  await press('Save');
  await press('Compare and choose');
  await screen.findByText('Theirs');
  await press('Save my changes');
  await screen.findByRole('button', { name: 'Edit' });
  expect(await hungIn(owner)).toMatchObject([
    { title: 'Renamed', story: 'Mine', dateValue: '1962-07-14' },
  ]);
});

test('deleting asks first, and leads back to the room', async () => {
  const owner = await newOwner();
  const { id } = await owner.hang({});
  await launch(owner, `/app/memories/${id}`);
  await press('Delete');
  await press('Keep it');
  expect(await hungIn(owner)).toHaveLength(1);
  await press('Delete');
  await press('Delete the memory');
  await sceneIsTold({ type: 'show', space: { id: owner.room.id, exhibits: [] } });
  await waitFor(() => expect(screen.queryByText('Delete this memory?')).not.toBeOnTheScreen());
});
