import { display } from '@sayem314/react-native-keep-awake';
import { act, screen, waitFor } from '@testing-library/react-native';
import { isLowRamDevice } from 'react-native-device-info';

import { facing, launch, moveApp, press, sceneIsTold, sceneSays, type } from './support/phone';
import { newOwner } from './support/server';
import { bridge } from './support/web-view';

const door = id => ({ kind: 'door', id });

test('one scene goes from the hall to the newest memory, and back out of each door', async () => {
  const owner = await newOwner();
  const { palace, corridor, room } = owner;
  await owner.hang({ slotIndex: 9 });
  const newest = await owner.hang({ slotIndex: 2 });
  await launch(owner);
  await press('Enter the palace');
  await sceneIsTold({
    type: 'show',
    space: { kind: 'hall', title: 'Our Family', doors: [{ id: corridor.id, theme: 'roots' }] },
    arrival: { at: 'entrance' },
  });

  await sceneSays({ type: 'approaching', doorId: corridor.id });
  await sceneIsTold({ type: 'prepare', space: { id: corridor.id } });
  await sceneSays({ type: 'chosen', stop: door(corridor.id) });
  await sceneIsTold({ type: 'show', space: { id: corridor.id }, arrival: { at: 'entrance' } });
  await sceneSays({ type: 'shown', spaceId: corridor.id });
  await sceneIsTold({ type: 'prepare', space: { id: palace.id } });
  await sceneSays({ type: 'chosen', stop: door(room.id) });
  await sceneIsTold({ type: 'show', space: { id: room.id }, arrival: facing(newest.id) });

  await press('Back to the corridor');
  await sceneIsTold({ type: 'show', arrival: { at: 'door', id: room.id } });
  await press('Back to the hall');
  await sceneIsTold({ type: 'show', arrival: { at: 'door', id: corridor.id } });
  expect(bridge.views).toHaveLength(1);
  await press('Back to the overview');
  expect(await screen.findByRole('tab', { name: 'Palace' })).toBeOnTheScreen();
  expect(bridge.current).toBeNull();
});

test('the door at the end of a corridor adds a room and leads into it', async () => {
  const owner = await newOwner();
  await launch(owner, `/app/rooms/${owner.corridor.id}`);
  const { space } = await sceneIsTold({ type: 'show' });
  await sceneSays({ type: 'chosen', stop: door(space.addDoor.id) });
  await type('Room name', 'The attic');
  await press('Add this room');
  await sceneIsTold({ type: 'show', space: { kind: 'room', title: 'The attic' } });
  await sceneIsTold({ type: 'settings', settings: { active: true } });
});

test('the controls step, tour and jump, and the hint goes at the first move', async () => {
  const owner = await newOwner();
  const { id } = await owner.hang({});
  await launch(owner, `/app/rooms/${owner.room.id}?resolution=fixed`);
  await sceneIsTold({ type: 'settings', settings: { fixedResolution: true } });
  await screen.findByText(/Tap the floor/);
  await press('Previous');
  await sceneIsTold({ type: 'step', by: -1 });
  expect(screen.queryByText(/Tap the floor/)).not.toBeOnTheScreen();

  await press('Start the tour');
  await sceneIsTold({ type: 'go-to', stop: { kind: 'exhibit', id } });
  await screen.findByRole('button', { name: 'Stop the tour' });
  expect(display.staysOn).toBe(true);
  await sceneSays({ type: 'touched' });
  await screen.findByRole('button', { name: 'Start the tour' });
  expect(display.staysOn).toBe(false);

  await press(/Go to a room/);
  await press('Entrance hall');
  await sceneIsTold({ type: 'show', space: { kind: 'hall' } });
});

test('a killed WebView comes back at the same spot, and a second loss gives the list', async () => {
  const owner = await newOwner();
  await owner.hang({ title: 'Oma', story: 'She sang.' });
  await launch(owner, `/app/rooms/${owner.room.id}`);
  await sceneIsTold({ type: 'show' });
  const pose = { x: 1, z: -4, yaw: 0.5, rise: 0, zoom: 0 };
  await sceneSays({ type: 'rested', spaceId: owner.room.id, pose });

  await act(async () => bridge.current.props.onRenderProcessGone());
  await sceneIsTold({ type: 'show', arrival: { at: 'pose', pose } });
  expect(bridge.views).toHaveLength(2);

  await sceneSays({ type: 'failed', reason: 'context-lost' });
  expect(await screen.findByText(/The 3D view stopped working/)).toBeOnTheScreen();
  await press('Oma');
  expect(await screen.findByText('She sang.')).toBeOnTheScreen();
});

test('a page that died unreported in the background is started again, and a live one is not', async () => {
  const owner = await newOwner();
  await launch(owner, `/app/rooms/${owner.room.id}`);
  await sceneIsTold({ type: 'show' });
  async function returnAndWait() {
    await moveApp('background');
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    await moveApp('active');
    jest.advanceTimersByTime(20_000);
    jest.useRealTimers();
    await act(async () => {});
  }
  await returnAndWait();
  expect(bridge.views).toHaveLength(1);

  bridge.current.isDead = true;
  bridge.commands = [];
  await returnAndWait();
  await waitFor(() => expect(bridge.views).toHaveLength(2));
  await sceneIsTold({ type: 'show', space: { id: owner.room.id } });
});

test('a phone with little memory walks by the list, and starts no scene', async () => {
  const owner = await newOwner();
  isLowRamDevice.mockReturnValueOnce(true);
  await launch(owner, `/app/palaces/${owner.palace.id}/hall`);
  await screen.findByText(/too little memory/);
  await press('Roots');
  await press('Grandparents');
  await screen.findByText('Nothing hangs in this room yet.');
  await press('Hang a photo');
  expect(await screen.findByRole('heading', { name: 'Hang a memory' })).toBeOnTheScreen();
  expect(bridge.views).toEqual([]);
});

test('a link to someone else’s room is a closed door', async () => {
  const [owner, stranger] = [await newOwner(), await newOwner()];
  await launch(stranger, `/app/rooms/${owner.room.id}`);
  await screen.findByText('This door is closed');
  expect(bridge.commands.filter(command => command.type === 'show')).toEqual([]);
  await press('Go to the overview');
  expect(await screen.findByRole('button', { name: 'Enter the palace' })).toBeOnTheScreen();
});
