import type { Locator } from '@playwright/test';
import { require as load } from 'tsx/cjs/api';

import { chromiumLaunch } from '../scripts/lib/chromium.mjs';
import { expect, test } from './support/fixtures';
import { buildWithPhoto } from './support/palace';
import { markedPhoto, WIDE } from './support/pixels';
import { must } from './support/project';

const { HEVC, video } = load('../server/test/recordings.ts', import.meta.url);
const { heicPhoto } = load('../server/test/heic.ts', import.meta.url);

const launch = chromiumLaunch();
test.use({
  launchOptions: { ...launch, args: [...launch.args, '--use-fake-device-for-media-stream'] },
});

// Software WebGL would only slow these down. A blank tab has no storage.
test.beforeEach(({ context }) =>
  context.addInitScript(() => {
    if (location.host)
      localStorage.setItem('preferences', '{"state":{"prefersList":true},"version":0}');
  }),
);

const secondsPlayed = (player: Locator) =>
  player.evaluate((element: HTMLMediaElement) => element.currentTime);

test('a video that this browser cannot show is hung all the same, and then plays', async ({
  page,
  owner,
  screens,
}) => {
  const { room } = await owner.createPalace();
  await page.goto(`/app/rooms/${room.id}/add`);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    screens.press('Choose a video'),
  ]);
  await chooser.setFiles({
    name: 'IMG_0042.MOV',
    mimeType: 'video/quicktime',
    buffer: await video(`${HEVC} -f mov`),
  });
  await screens.press('Save');
  await expect(screens.heading('Hang a memory')).toBeHidden();
  await screens.allSent();

  const [memory] = must(await owner.get(`/rooms/${room.id}/memories`));
  const address = `/memories/${memory.id}`;
  // The real conversion may be over before the page has opened.
  await page.route(address, route =>
    route.fulfill({ json: { ...memory, mediaStatus: 'preparing' } }),
  );
  await page.goto(`/app/memories/${memory.id}`);
  await expect(page.getByText('The video is being prepared.')).toBeVisible();
  await page.unroute(address);

  await screens.press('Play the video');
  await expect.poll(() => secondsPlayed(page.locator('video'))).toBeGreaterThan(1);
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 128);
});

test('a voice note is recorded through the microphone, saved, played and sought in', async ({
  page,
  context,
  owner,
  screens,
}) => {
  await context.grantPermissions(['microphone']);
  const { room } = await owner.createPalace();
  await page.goto(`/app/rooms/${room.id}/add`);
  await screens.chooseFile(await markedPhoto(WIDE));
  await screens.press('Record a voice note');
  await expect(screens.find('meter', 'Sound level')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await expect(page.getByRole('timer')).not.toHaveText(/^0:0[0-3]$/);
  await screens.press('Stop recording');
  await screens.press('Listen to the voice note');
  await expect.poll(() => secondsPlayed(page.locator('audio'))).toBeGreaterThan(0);
  await screens.press('Save');
  await expect(screens.heading('Hang a memory')).toBeHidden();
  await screens.allSent();

  const [{ id }] = must(await owner.get(`/rooms/${room.id}/memories`));
  await page.goto(`/app/memories/${id}`);
  await screens.find('slider', 'Place in the voice note').fill('1');
  expect(must(await owner.get(`/memories/${id}`)).voiceSeconds).toBeGreaterThan(2);
  await expect(page.getByText(/^0:01 of /)).toBeVisible();
  await screens.press('Listen to the voice note');
  await expect.poll(() => secondsPlayed(page.locator('audio'))).toBeGreaterThan(1.2);
  await expect(screens.button('Listen to the voice note')).toBeVisible();
});

test('a denied microphone leaves no record button, until it is allowed', async ({
  page,
  context,
  owner,
  screens,
}) => {
  // Whatever is not in the list is denied.
  await context.grantPermissions([]);
  const { room } = await owner.createPalace();
  await page.goto(`/app/rooms/${room.id}/add`);
  await expect(page.getByText(/may not use the microphone/)).toBeVisible();
  await expect(screens.button('Record a voice note')).toBeHidden();
  await context.grantPermissions(['microphone']);
  await expect(screens.button('Record a voice note')).toBeVisible();
});

test('a story survives a reload, and is hung with a HEIC that has no preview', async ({
  page,
  owner,
  screens,
}) => {
  page.on('dialog', question => question.accept());
  const { room } = await owner.createPalace();
  await page.goto(`/app/rooms/${room.id}/add`);
  await screens.field('Story').fill('She grew dahlias.');
  await page.reload();
  await expect(screens.field('Story')).toHaveValue('She grew dahlias.');

  await screens.chooseFile(await heicPhoto(), undefined, 'IMG_0007.HEIC');
  await expect(page.getByText('IMG_0007.HEIC')).toBeVisible();
  await screens.press('Save');
  await expect(screens.heading('Hang a memory')).toBeHidden();
  await screens.allSent();
  expect(must(await owner.get(`/rooms/${room.id}/memories`))).toMatchObject([
    { story: 'She grew dahlias.' },
  ]);
});

test('a photo is enlarged and dragged, and shows upright after Rotate', async ({
  page,
  owner,
  screens,
}) => {
  const { memory } = await buildWithPhoto(owner);
  await page.goto(`/app/memories/${memory.id}`);
  await screens.press('Look closer');
  const enlarged = page.getByRole('dialog').getByRole('img', { name: 'Oma', exact: true });
  const box = async () => (await enlarged.boundingBox())!;
  const whole = await box();
  await screens.press('Larger');
  await expect.poll(async () => (await box()).width).toBeCloseTo(whole.width * 2, 0);
  const { x } = await box();
  await page.mouse.move(300, 100);
  await page.mouse.down();
  await page.mouse.move(350, 100, { steps: 5 });
  await page.mouse.up();
  await expect.poll(async () => (await box()).x).toBeCloseTo(x + 50, 0);
  await screens.press('Close');

  await screens.press('Edit');
  await screens.press('Rotate');
  await screens.press('Save');
  await expect(screens.heading('Edit this memory')).toBeHidden();
  const shown = screens.find('img', 'Oma').locator('img').last();
  await expect
    .poll(() =>
      shown.evaluate((image: HTMLImageElement) => image.naturalHeight > image.naturalWidth),
    )
    .toBe(true);
});
