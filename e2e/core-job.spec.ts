import { PHONE } from './support/devices';
import { expect, test } from './support/fixtures';
import { expectPhoto, findPhoto, markedPhoto, WIDE } from './support/pixels';

const TITLE = 'Oma’s <b>garden</b> 🌻';
const STORY = 'She grew dahlias by the gate.\nNobody was allowed to pick them.';

test.use({ ...PHONE, builtCommand: true });

test('the core job: sign in, create a palace, hang a photo, and find it after a restart', async ({
  page,
  server,
  screens,
  walk,
}) => {
  async function tapAndRead() {
    await expect(walk.caption).toHaveAccessibleName(`${TITLE}, July 1962, Open`);
    const spot = await walk.rest();
    await screens.pressAt(await expectPhoto(page, WIDE));
    await expect(screens.heading(TITLE)).toBeVisible();
    await expect(page.getByText(STORY)).toBeVisible();
    await expectPhoto(page, WIDE);
    return spot;
  }

  await page.goto('/');
  await page.goto((await screens.askForMail()).link);
  await screens.press('Sign in');
  await screens.createOurFamily();

  await walk.tap(stop => stop.kind === 'vacancy');
  await expect(screens.heading('Hang a memory')).toBeVisible();
  await screens.press('Back');
  const bareWall = await walk.rest();
  expect(await findPhoto(page)).toBeUndefined();

  await screens.press(walk.caption);
  const photo = await markedPhoto(WIDE);
  await screens.hang({ photo, title: TITLE, story: STORY, date: 'july 1962' });
  expect(await tapAndRead()).toEqual(bareWall);

  await page.goto('about:blank');
  await server.restart();
  // So that the photo has to come from the server.
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.goto('/');
  await expect(screens.heading('Our Family')).toBeVisible();
  await screens.press(/, 1 memory$/);
  await tapAndRead();
});
