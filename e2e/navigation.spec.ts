import { expect, test } from './support/fixtures';
import { buildWithPhoto } from './support/palace';
import { expectPhoto, WIDE } from './support/pixels';
import { EMAIL, Screens } from './support/screens';

test('the browser’s Back retraces the way in, and Forward goes in again', async ({
  page,
  owner,
  screens,
  walk,
}) => {
  const { palace, corridor, room } = await buildWithPhoto(owner);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');
  await screens.press('Enter the palace');
  await walk.arriveIn(palace);
  for (const space of [corridor, room]) {
    await walk.tapDoorTo(space);
    await walk.arriveIn(space);
  }
  await screens.press('Oma, Open');
  await expect(screens.heading('Oma')).toBeVisible();

  for (const space of [room, corridor, palace]) {
    await page.goBack();
    await walk.arriveIn(space);
  }
  await page.goBack();
  await expect(screens.button('Enter the palace')).toBeVisible();
  await page.goForward();
  await expect(screens.button('Our Family, Go to a room')).toBeVisible();
});

test('closing a memory and reloading both return to the same spot', async ({
  page,
  owner,
  screens,
  walk,
}) => {
  const { room } = await buildWithPhoto(owner);
  const opening = await walk.open(room);
  const spot = await walk.swipe(walk.canvas, { right: 20 });
  expect(spot).not.toEqual(opening);

  await screens.press('Oma, Open');
  await expect(screens.heading('Oma')).toBeVisible();
  await screens.press('Back');
  expect(await walk.rest()).toEqual(spot);

  await page.reload();
  expect(await walk.rest()).toEqual(spot);
  await expectPhoto(page, WIDE);
});

test('a link to a memory opens it, and closing it leads to its wall', async ({
  page,
  owner,
  screens,
  walk,
}) => {
  const { room, memory } = await buildWithPhoto(owner);
  await owner.hang(room, { title: 'A newer one' });
  await page.goto(`/app/memories/${memory.id}`);
  await expect(screens.heading('Oma')).toBeVisible();

  await screens.press('Back');
  await walk.arriveIn(room);
  await expect(walk.caption).toHaveAccessibleName('Oma, Open');
  await expectPhoto(page, WIDE);
});

test('a link to someone else’s room or memory shows a closed door', async ({
  page,
  server,
  owner,
  screens,
}) => {
  await owner.createPalace('My own');
  const { room, memory } = await buildWithPhoto(await server.signIn());
  for (const path of [`rooms/${room.id}`, `memories/${memory.id}`]) {
    await page.goto(`/app/${path}`);
    await expect(screens.heading('This door is closed')).toBeVisible();
    await screens.press('Go to the overview');
    await expect(screens.heading('My own')).toBeVisible();
  }
});

test.describe('signed out', () => {
  test('a link to a room leads there after the code, facing the newest memory', async ({
    page,
    server,
    screens,
    walk,
  }) => {
    const { room } = await buildWithPhoto(await server.signIn(EMAIL));
    await page.goto(`/app/rooms/${room.id}`);
    await screens.signInByCode();
    await walk.arriveIn(room);
    await expectPhoto(page, WIDE);
  });

  test('a link to a memory leads there after the mail’s link, in a new tab', async ({
    page,
    context,
    server,
    screens,
  }) => {
    const { memory } = await buildWithPhoto(await server.signIn(EMAIL));
    await page.goto(`/app/memories/${memory.id}`);
    const { link } = await screens.askForMail();

    const newTab = new Screens(await context.newPage(), true, server.lastMailTo);
    await newTab.page.goto(link);
    await newTab.press('Sign in');
    await expect(newTab.heading('Oma')).toBeVisible();
  });
});
