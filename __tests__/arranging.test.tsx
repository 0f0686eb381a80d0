import { screen } from '@testing-library/react-native';

import { setChosen } from '@/stores/arranging';

import { facing, launch, press, sceneIsTold, sceneSays, type } from './support/phone';
import { newOwner } from './support/server';

afterEach(() => setChosen(null));

const tap = stop => sceneSays({ type: 'chosen', stop });
const exhibit = ({ id }) => ({ kind: 'exhibit', id });

async function furnished() {
  const owner = await newOwner();
  const attic = await owner.api('POST', '/rooms', { wingId: owner.room.wingId, title: 'Attic' });
  return {
    owner,
    attic,
    oma: await owner.hang({ title: 'Oma' }),
    opa: await owner.hang({ title: 'Opa' }),
    walls: async room =>
      (await owner.api('GET', `/rooms/${room.id}/memories`)).map(
        each => `${each.slotIndex} ${each.title} ${each.displayForm}`,
      ),
  };
}

async function arrangeInList(owner) {
  await launch(owner, `/app/rooms/${owner.room.id}`);
  await press('List view');
  await press('Arrange this room');
  await screen.findByText('Choose the memories to move or change.');
}

test('in the walk, a chosen memory is carried to an empty place in another room', async () => {
  const { owner, attic, oma, walls } = await furnished();
  await launch(owner, `/app/rooms/${owner.room.id}`);
  await press(/Go to a room/);
  await press('Arrange this room');
  await screen.findByText('Choose the memories to move or change.');
  await tap(exhibit(oma));
  await sceneIsTold({
    type: 'show',
    space: { exhibits: [{ caption: '✓ Oma' }, { caption: 'Opa' }] },
  });

  await tap({ kind: 'door', id: owner.corridor.id });
  await sceneIsTold({ type: 'show', space: { id: owner.corridor.id } });
  await tap({ kind: 'door', id: attic.id });
  await sceneIsTold({ type: 'show', space: { id: attic.id } });
  await sceneSays({ type: 'facing', stop: { kind: 'vacancy', slot: 5 } });
  await press('Next');
  const { stop } = await sceneIsTold({ type: 'go-to', stop: { kind: 'vacancy', slot: 6 } });
  await sceneSays({ type: 'facing', stop });
  await press('An empty place, Move here');
  await screen.findByText('Moved to “Attic”.');
  await sceneIsTold({ type: 'show', space: { exhibits: [{ caption: 'Oma', slot: 6 }] } });
  expect(await walls(owner.room)).toEqual(['1 Opa frame']);

  await press('Done');
  await tap(exhibit(oma));
  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('the list swaps two, changes their form, and moves them into a new room', async () => {
  const { owner, walls } = await furnished();
  await arrangeInList(owner);
  await press('Oma', 'checkbox');
  expect(screen.queryByRole('button', { name: 'Swap' })).not.toBeOnTheScreen();
  await press('Opa', 'checkbox');
  await press('Swap');
  await screen.findByText('They have swapped places.');

  await press('Choose all');
  await press('Form');
  await press('Orb', 'radio');
  await screen.findByText('Now shown as: Orb.');
  expect(await walls(owner.room)).toEqual(['0 Opa orb', '1 Oma orb']);

  await press('Choose all');
  await press('Move');
  await press('Room, Grandparents');
  await press('Add a room to Roots');
  await type('Room name', 'Cellar');
  await press('Add this room');
  await screen.findByRole('button', { name: 'Room, Cellar' });
  await press('Place 3, empty');
  await screen.findByText('Nothing hangs in this room yet.');
  const [{ wings }] = await owner.api('GET', '/palaces');
  expect(await walls(wings[0].rooms.at(-1))).toEqual(['2 Opa orb', '3 Oma orb']);
});

test('one memory swaps across rooms, and a refusal is shown and keeps the choice', async () => {
  const { owner, attic, walls } = await furnished();
  const gone = await owner.hang({ title: 'Gone', roomId: attic.id });
  await owner.hang({ title: 'Trunk', roomId: attic.id });
  await arrangeInList(owner);
  await press('Oma', 'checkbox');
  await press('Move');
  await press('Room, Grandparents');
  await press('Attic, 38 free places');
  await screen.findByRole('button', { name: 'Place 1, swap with Gone' });
  await owner.api('DELETE', `/memories/${gone.id}`);
  await press('Place 1, swap with Gone');
  await screen.findByText(/could not be found/);
  await screen.findByRole('button', { name: 'Place 1, empty' });

  await press('Place 2, swap with Trunk');
  await screen.findByText('They have swapped places.');
  expect(await walls(owner.room)).toEqual(['0 Trunk frame', '1 Opa frame']);
  expect(await walls(attic)).toEqual(['1 Oma frame']);
});

test('a memory is found without its accents, and the walk stands before it', async () => {
  const { owner, attic } = await furnished();
  const cafe = await owner.hang({
    roomId: attic.id,
    title: 'Café',
    story: 'Zoë danced.',
    dateValue: '1962',
  });
  await owner.hang({ roomId: attic.id, title: 'Newer' });
  await launch(owner);
  await press('Find a memory');
  await type('Words or a year', 'zebra');
  await screen.findByText(/Nothing was found/);
  await type('Words or a year', 'ZOE 1962');
  await screen.findByText('Zoë danced.');
  await press('Café, 1962, Attic, Zoë danced.');
  await sceneIsTold({ type: 'show', space: { id: attic.id }, arrival: facing(cafe.id) });
});

test('a rotated photo gets a new name on the wall, under which its picture is supplied', async () => {
  const owner = await newOwner();
  const { id, pictureVersion } = await owner.hang({});
  const turned = await owner.api('PATCH', `/memories/${id}`, { version: 1, rotateBy: 90 });
  expect(turned.pictureVersion).not.toBe(pictureVersion);
  await launch(owner, `/app/rooms/${owner.room.id}`);
  const picture = `${id}:${turned.pictureVersion}`;
  await sceneIsTold({ type: 'show', space: { exhibits: [{ picture }] } });
  await sceneSays({ type: 'need-pictures', pictures: [picture], size: 'wall' });
  await sceneIsTold({ type: 'picture', picture, url: expect.stringMatching(/^data:/) });
});
