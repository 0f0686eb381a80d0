import { act, screen } from '@testing-library/react-native';

import { billing } from '@/lib/billing/billing';

import { facing, launch, press, sceneIsTold } from './support/phone';
import { newOwner } from './support/server';

afterEach(() => billing.flipTo('free'));

/** Promises all but a few bytes of the free quota to uploads that never come. */
async function fillQuota(owner) {
  const { storageUsedBytes } = await owner.api('GET', '/me');
  for (let left = 1e9 - storageUsedBytes - 10; left > 0; left -= 25e6) {
    const intent = { palaceId: owner.palace.id, type: 'photo', fileName: 'a.jpg' };
    await owner.api('POST', '/media/upload-intent', { ...intent, bytes: Math.min(left, 25e6) });
  }
}

test('a deleted memory is restored from Settings, and seen in its old place', async () => {
  const owner = await newOwner();
  const { id } = await owner.hang({ title: 'Oma', slotIndex: 12 });
  await launch(owner, `/app/memories/${id}`);
  await press('Delete');
  await screen.findByText(/For 30 days you can restore it/);
  await press('Delete the memory');
  await sceneIsTold({ type: 'show', space: { exhibits: [] } });
  for (const place of ['corridor', 'hall', 'overview']) await press(`Back to the ${place}`);
  await press('Settings', 'tab');
  await press(/Recently deleted/);
  await screen.findByText('30 days left');

  await press('Restore Oma');
  await screen.findByText('“Oma” hangs in “Grandparents” again.');
  await screen.findByText('Nothing is waiting here');
  await press('See it in the room');
  await sceneIsTold({ type: 'show', space: { exhibits: [{ id, slot: 12 }] }, arrival: facing(id) });
});

test('Restore asks for a room when its own is gone, and erasing asks first', async () => {
  const owner = await newOwner();
  const attic = await owner.api('POST', '/rooms', { wingId: owner.room.wingId, title: 'Attic' });
  for (const title of ['Oma', 'Blurred']) {
    const { id } = await owner.hang({ title, roomId: attic.id });
    await owner.api('DELETE', `/memories/${id}`);
  }
  await owner.api('DELETE', `/rooms/${attic.id}`);
  await launch(owner, '/app/deleted');
  await press('Restore Oma');
  await screen.findByText(/Its room is gone/);
  await press('Grandparents, 40 free places');
  await screen.findByText('“Oma” hangs in “Grandparents” again.');

  await press('Erase Blurred for good');
  await press('Keep it');
  expect(await owner.api('GET', '/deleted-memories')).toHaveLength(1);
  await press('Erase Blurred for good');
  await press('Erase for good');
  await screen.findByText('Nothing is waiting here');
});

test('a restore that passes the quota offers Keeper, and goes on after the upgrade', async () => {
  const owner = await newOwner();
  const { id } = await owner.hang({ title: 'Oma' });
  await owner.api('DELETE', `/memories/${id}`);
  await fillQuota(owner);
  await launch(owner, '/app/deleted');
  await press('Restore Oma');
  await screen.findByText(/too little storage/);
  await press('Upgrade to Keeper');
  await press('Switch to Keeper');
  await screen.findByText('“Oma” hangs in “Grandparents” again.');
  expect((await owner.api('GET', '/me')).plan).toBe('keeper');
});

test('Settings upgrades, and follows a lapse at the store', async () => {
  const owner = await newOwner();
  await launch(owner, '/app/settings');
  await press('Upgrade to Keeper');
  await screen.findByText(/nothing to pay/);
  await press('Switch to Keeper');
  await screen.findByText('0 MB of 50 GB used');
  expect(await billing.getPlan()).toBe('keeper');

  await act(async () => billing.flipTo('free'));
  await screen.findByText('0 MB of 1 GB used');
  expect((await owner.api('GET', '/me')).plan).toBe('free');
});

test('a store that has forgotten the plan does not take it away', async () => {
  const owner = await newOwner();
  await owner.api('POST', '/billing/receipts', { store: 'local', plan: 'keeper' });
  await launch(owner, '/app/settings');
  await screen.findByText('Keeper plan');
  expect(screen.queryByRole('button', { name: 'Upgrade to Keeper' })).not.toBeOnTheScreen();
  expect((await owner.api('GET', '/me')).plan).toBe('keeper');
});
