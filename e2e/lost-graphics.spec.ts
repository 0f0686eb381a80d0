import { expect, test } from './support/fixtures';
import { buildWithPhoto } from './support/palace';
import { expectPhoto, WIDE } from './support/pixels';

test('a lost context recovers at the same spot, and a second loss gives the list view', async ({
  page,
  owner,
  screens,
  walk,
}) => {
  const loseContext = () =>
    walk.canvas.evaluate((canvas: HTMLCanvasElement) => {
      performance.clearMarks('room-shown');
      canvas.getContext('webgl2')!.getExtension('WEBGL_lose_context')!.loseContext();
    });
  const { room } = await buildWithPhoto(owner);
  const opening = await walk.open(room);
  const spot = await walk.swipe(walk.canvas, { right: 20 });
  expect(spot).not.toEqual(opening);

  await loseContext();
  expect(await walk.rest()).toEqual(spot);
  await expectPhoto(page, WIDE);

  await loseContext();
  await expect(page.getByRole('status')).toContainText('The 3D view stopped working');
  await screens.press('Oma');
  await expect(screens.heading('Oma')).toBeVisible();
});
