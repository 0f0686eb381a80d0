import { screen, waitFor } from '@testing-library/react-native';

import { choosePhoto, launch, press, sceneIsTold, type } from './support/phone';
import { newOwner } from './support/server';

test('the owner adds, reorders, renames and deletes rooms and wings', async () => {
  const owner = await newOwner();
  const plan = async () => {
    const { wings } = await owner.api('GET', `/palaces/${owner.palace.id}`);
    return wings.map(wing => [wing.title, ...wing.rooms.slice(1).map(room => room.title)]);
  };
  await launch(owner);

  await press('Add a room to Roots');
  await press('Weddings');
  await press('Add this room');
  await press('Edit the room Weddings');
  await press('Move up');
  await screen.findByText('Place 1 of 2');
  await type('Room name', 'Our wedding');
  await press('Save the name');
  await screen.findByRole('button', { name: /^Our wedding/ });

  await press('Add a wing');
  await press(/^Craft/, 'radio');
  await press('Add this wing');
  await screen.findByRole('heading', { name: 'Craft' });
  expect(await plan()).toEqual([
    ['Roots', 'Our wedding', 'Grandparents'],
    ['Craft', 'The workshop'],
  ]);

  await press('Edit the wing Roots');
  await press('Delete this wing');
  await press('Delete');
  await waitFor(() => expect(screen.queryByText('Grandparents')).not.toBeOnTheScreen());
  expect(await plan()).toEqual([['Craft', 'The workshop']]);
});

test('a room that holds a memory offers no way to delete it, and says why', async () => {
  const owner = await newOwner();
  await owner.hang({});
  await launch(owner);
  await press('Edit the room Grandparents');
  expect(await screen.findByText(/can be deleted once it is empty/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete this room' })).not.toBeOnTheScreen();
});

test('a full room suggests a new one, and the memory goes there with its text', async () => {
  const owner = await newOwner();
  for (let slot = 0; slot < 40; slot += 1) await owner.hang({});
  await launch(owner, `/app/rooms/${owner.room.id}`);
  await press('Hang a photo');
  expect(await screen.findByText(/This room is full/)).toBeOnTheScreen();
  await choosePhoto();
  await type('Title', 'One more');
  await press('Add a room');
  await press('Childhood');
  await press('Add this room');
  await screen.findByRole('button', { name: 'Room, Childhood' });
  await press('Save');
  await sceneIsTold({
    type: 'show',
    space: { title: 'Childhood', exhibits: [{ caption: 'One more' }] },
  });
});
