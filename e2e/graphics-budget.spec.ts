import { WING_THEMES, type Room } from '@palace/domain';
import type { Page } from '@playwright/test';

import { PHONE } from './support/devices';
import { expect, test } from './support/fixtures';
import { buildEveryWing, fillRoom } from './support/palace';
import { must } from './support/project';
import type { Walk } from './support/walk';

const MOST_TEXTURE_BYTES = 80e6;
const MOST_DRAW_CALLS = 12;
const ROOMS_PER_WING = 3;

const census = (page: Page) => page.evaluate(() => glLog.census());

async function expectWithinBudget(page: Page, walk: Walk) {
  await walk.expectIdle();
  expect((await census(page)).textureBytes, 'texture bytes').toBeLessThanOrEqual(
    MOST_TEXTURE_BYTES,
  );

  await page.keyboard.down('ArrowLeft');
  const from = await walk.frameCount();
  await walk.keepGoing(1);
  const calls = await page.evaluate(n => glLog.frames.slice(n).map(frame => frame.calls), from);
  await page.keyboard.up('ArrowLeft');
  expect(Math.max(...calls), 'draw calls while walking').toBeLessThanOrEqual(MOST_DRAW_CALLS);
}

test.describe('within the budget for textures, draw calls and idle frames', () => {
  test.use(PHONE);

  test('the hall, with five wings', async ({ page, owner, walk }) => {
    const { palace } = await buildEveryWing(owner);
    await page.goto(`/app/palaces/${palace.id}/hall`);
    await expectWithinBudget(page, walk);
  });

  for (const theme of WING_THEMES) {
    test(`${theme}: a full room and a full corridor`, async ({ page, owner, walk }) => {
      const { room } = await owner.createPalace('Our Family', theme);
      await fillRoom(owner, room);
      await walk.open(room);
      await test.step('room', () => expectWithinBudget(page, walk));
      await walk.leaveBy('Back to the corridor');
      await test.step('corridor', () => expectWithinBudget(page, walk));
    });
  }
});

test('after 15 rooms the GPU resources are back at their first count', async ({
  page,
  owner,
  walk,
}) => {
  const { wings } = await buildEveryWing(owner);
  const rooms: Room[] = [];
  for (const wing of wings) {
    for (let n = 0; n < ROOMS_PER_WING; n++) {
      const title = `Room ${rooms.length + 1}`;
      const room = must(await owner.post('/rooms', { wingId: wing.id, title }));
      await fillRoom(owner, room, n + 1);
      rooms.push(room);
    }
  }

  const [first, ...others] = rooms;
  await walk.open(first);
  await walk.expectIdle();
  const atFirst = await census(page);
  expect(atFirst.textures).toBeGreaterThan(0);

  for (const room of [...others, first]) await walk.jumpTo(room);
  await expect.poll(() => census(page)).toEqual(atFirst);
});
