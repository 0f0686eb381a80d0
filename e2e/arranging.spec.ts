import { PHONE } from './support/devices';
import { expect, test } from './support/fixtures';
import { buildWithPhoto } from './support/palace';
import { expectPhoto, WIDE } from './support/pixels';
import { must } from './support/project';

test.use(PHONE);

test('a memory is moved by tapping in the walk, and found again', async ({
  page,
  owner,
  screens,
  walk,
}) => {
  const { room, memory } = await buildWithPhoto(owner);
  await walk.open(room);
  await screens.press(/Go to a room$/);
  await screens.press('Arrange this room');
  await expect(screens.button('Done')).toBeVisible();
  await screens.pressAt(await expectPhoto(page, WIDE));
  await expect(page.getByText('1 chosen')).toBeVisible();
  await screens.press('Next');
  await screens.press('An empty place, Move here');
  await expect(page.getByText('Moved to “Grandparents”.')).toBeVisible();
  expect(must(await owner.get(`/memories/${memory.id}`)).slotIndex).toBe(memory.slotIndex + 1);
  await screens.press('Done');

  await screens.press(/Go to a room$/);
  await screens.press('Find a memory');
  await screens.field('Words or a year').fill('ÓMA');
  await screens.press('Oma, Grandparents');
  await expect(walk.caption).toHaveAccessibleName('Oma, Open');
  await expectPhoto(page, WIDE);
});

test('a full bin names what it would erase, and asks', async ({ page, server, owner, screens }) => {
  const { room, memory } = await buildWithPhoto(owner);
  const old = await owner.hang(room, { title: 'The long film' });
  must(await owner.delete(`/memories/${old.id}`));
  const { db } = server.running.services;
  await db.updateTable('memories').set({ mediaBytes: 1e9 }).where('id', '=', old.id).execute();
  const bin = async () => must(await owner.get('/deleted-memories'));

  await page.goto(`/app/memories/${memory.id}`);
  await screens.press('Delete');
  await screens.press('Delete the memory');
  await screens.press('1 needs your attention');
  await expect(page.getByRole('alert')).toContainText('Recently deleted is full');
  await screens.press('Try again');
  await expect(page.getByText(/erased for good: The long film\./)).toBeVisible();
  expect(await bin()).toMatchObject([{ id: old.id }]);
  await screens.press('Erase 1 for good, and delete');
  await expect.poll(bin).toMatchObject([{ id: memory.id }]);
});
