import { require as load } from 'tsx/cjs/api';

import { expect, test } from './support/fixtures';
import { findPhoto } from './support/pixels';
import { DWELL_MS } from './support/project';

const { finishConversions, H264, video, voice } = load(
  '../server/test/recordings.ts',
  import.meta.url,
);

test.use({ viewport: { width: 390, height: 844 } });

const STORY = 'Every August we drove to the sea, with the dog on the parcel shelf. '.repeat(8);

test('a screen plays its video silently, in its place, until one walks on', async ({
  page,
  owner,
  server,
  screens,
  walk,
}) => {
  const { room } = await owner.createPalace();
  await owner.hang(room, { title: 'Summer', story: STORY, displayForm: 'album' });
  await owner.hang(room, { title: 'Wedding', file: await video(H264, 200), type: 'video' });
  await finishConversions(server);
  await walk.open(room);

  const player = page.locator('video');
  await expect.poll(() => player.evaluate(each => each.currentTime)).toBeGreaterThan(0.5);
  await expect(player).toHaveJSProperty('muted', true);
  await walk.expectIdle();

  await walk.swipe(undefined, { right: 40 });
  const laid = (await player.boundingBox())!;
  await player.evaluate(each => (each.style.visibility = 'hidden'));
  const { whole: poster } = (await findPhoto(page))!;
  expect(Math.hypot(laid.x - poster.left, laid.y - poster.top)).toBeLessThan(8);

  await screens.press('Previous');
  await expect(player).toBeHidden();
  await expect(page.getByText(STORY)).toBeVisible();
  await screens.press('Next');
  await expect(page.getByText(STORY)).toBeHidden();
});

test('the tour plays a voice note to its end before it moves on', async ({
  page,
  owner,
  server,
  screens,
  walk,
}) => {
  const { palace, room } = await owner.createPalace();
  const seconds = DWELL_MS / 1000 + 3;
  const voiceUploadId = await owner.upload(palace.id, await voice(undefined, seconds));
  await owner.hang(room, { title: 'Spoken', voiceUploadId });
  await owner.hang(room, { title: 'Silent' });
  await finishConversions(server);
  await walk.open(room);

  await screens.press('Start the tour');
  const heard = page
    .locator('audio')
    .evaluate(
      audio => new Promise(done => audio.addEventListener('pause', () => done(audio.currentTime))),
    );
  await expect(walk.caption).toHaveAccessibleName('Spoken, Open');
  expect(await heard).toBeGreaterThan(seconds - 0.5);
  await expect(walk.caption).toHaveAccessibleName('Silent, Open');
});
