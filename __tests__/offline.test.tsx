import { cleanupAsync, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/lib/api/query-client';
import { cacheStore } from '@/platform/cache-store';
import { connection } from '@/platform/server';

import { launch, press, sceneIsTold, sceneSays } from './support/phone';
import { newOwner } from './support/server';
import { bridge } from './support/web-view';

const keptKeys = async () => (await cacheStore.keys('')).join();

async function pictureOnWall() {
  const { space } = await sceneIsTold({ type: 'show', space: { kind: 'room' } });
  await sceneSays({ type: 'need-pictures', pictures: [space.exhibits[0].picture], size: 'wall' });
  return (await sceneIsTold({ type: 'picture' })).url;
}

async function visit() {
  const owner = await newOwner();
  const memory = await owner.hang({ title: 'Oma', story: 'At the sea' });
  await launch(owner, `/app/rooms/${owner.room.id}`);
  const url = await pictureOnWall();
  await waitFor(async () => expect(await keptKeys()).toContain(`picture/${memory.id}`));
  return { owner, memory, url };
}

async function restart(path?) {
  await cleanupAsync();
  queryClient.clear();
  bridge.commands = [];
  await launch(undefined, path);
}

const cutNetwork = () =>
  jest.spyOn(global, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

let network;
afterEach(() => network?.mockRestore());

test('a room opens with its picture after a restart with no network', async () => {
  const { owner, memory, url } = await visit();
  network = cutNetwork();
  await restart(`/app/rooms/${owner.room.id}`);
  expect(url).toMatch(/^data:image\/\w+;base64,.{100}/);
  expect(await pictureOnWall()).toBe(url);
  await screen.findByText('Offline');

  await restart(`/app/memories/${memory.id}`);
  await screen.findByText('At the sea');
  await screen.findByText('Offline: this is a smaller copy');
});

test('signing out with no network drops the token and all that was kept', async () => {
  await visit();
  network = cutNetwork();
  await restart();
  await press('Settings', 'tab');
  await press('Sign out');
  await screen.findByLabelText('E-mail address');
  expect((await connection()).headers).toBeNull();
  await waitFor(async () => expect(await keptKeys()).toBe(''));
});

test('a memory that the server refuses leaves the screen and the device', async () => {
  const { owner, memory } = await visit();
  await owner.api('DELETE', `/memories/${memory.id}`);
  await restart(`/app/memories/${memory.id}`);
  await screen.findByText(/no longer here/);
  await waitFor(async () => expect(await keptKeys()).not.toContain(memory.id));
  for (const key of await cacheStore.keys('query-["room'))
    expect(await cacheStore.readText(key)).not.toContain('At the sea');
});
