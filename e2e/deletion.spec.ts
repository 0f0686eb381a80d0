import { PHONE } from './support/devices';
import { GUEST, test } from './support/family';
import { expect, keepSignedIn } from './support/fixtures';
import { keptOnDevice } from './support/kept';
import { markedPhoto, WIDE } from './support/pixels';
import { must } from './support/project';

test.use({ ...PHONE, expectedError: /^Failed to load resource: net::ERR_/ });

test('deleting the account asks for the palace’s name, signs out every device and leaves nothing on this one', async ({
  page,
  context,
  server,
  owner,
  account,
  guest: tablet,
  screens,
}) => {
  await context.addInitScript(() => {
    if (location.host && !localStorage.preferences)
      localStorage.preferences = JSON.stringify({ state: { prefersList: true }, version: 0 });
  });
  const { room } = await owner.createPalace('Oma’s Huis');
  await owner.hang(room, { title: 'The wedding' });
  const ben = await account(GUEST);
  const his = await ben.createPalace('Ben’s');
  const invitation = { roomId: his.room.id, email: owner.user.email, role: 'contributor' };
  must(await owner.post(`/invites/${must(await ben.post('/access', invitation)).token}/accept`));
  await owner.hang(his.room, { title: 'For Ben' });
  await keepSignedIn(tablet.page.context(), server.url, (await account(owner.user.email)).cookie);
  await tablet.page.goto('/app');
  await expect(tablet.heading('Oma’s Huis').first()).toBeVisible();

  await context.route('**/media/upload-intent', route => route.abort());
  await page.goto(`/app/rooms/${room.id}`);
  await screens.press('Hang a photo');
  await screens.chooseFile(await markedPhoto(WIDE));
  await screens.press('Save');
  await expect.poll(() => keptOnDevice(page, 'palace-locker')).toContain('queue:');

  await page.goto('/app/settings');
  await screens.press(/^Delete account/);
  await expect(page.getByText('• 1 memory')).toBeVisible();
  await expect(page.getByText('What is still waiting to upload on this device')).toBeVisible();
  await expect(page.getByText('1 memory that you added to someone else’s palace')).toBeVisible();
  await screens.press(screens.find('switch', 'Leave them to the family'));
  await screens.press('Export everything');
  await expect(page).toHaveURL(/\/app\/export$/);
  await page.goBack();

  const field = screens.field('Type the palace’s name: Oma’s Huis');
  await field.fill('Omas Huis');
  await screens.press('Delete everything for good');
  await expect(page.getByRole('alert')).toHaveText(/^This is not quite the same/);
  await field.fill(" oma's huis");
  await screens.press('Delete everything for good');
  await expect(screens.heading('Your account has been deleted')).toBeVisible();

  await expect.poll(() => keptOnDevice(page, 'palace-locker')).toBe('');
  await expect.poll(() => keptOnDevice(page)).toBe('');
  expect(await context.cookies()).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(owner.user.id);

  await expect(async () => {
    await tablet.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(tablet.field('E-mail address')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await expect.poll(() => keptOnDevice(tablet.page)).toBe('');
  await server.skipAhead(0);
  expect(must(await ben.get(`/rooms/${his.room.id}/memories`))).toMatchObject([
    { title: 'For Ben', authorId: null, authorName: '' },
  ]);

  await screens.press('Close');
  await expect(screens.field('E-mail address')).toBeVisible();
  await keepSignedIn(context, server.url, (await account(owner.user.email)).cookie);
  await page.reload();
  await expect(screens.field('Palace name')).toBeVisible();
});
