import { WING_THEMES } from '@palace/domain';
import type { Page } from '@playwright/test';

import { expect, test, type Owner } from './support/fixtures';
import { buildEveryWing } from './support/palace';
import { expectPhoto, markedPhoto, WIDE } from './support/pixels';

/** The room opens facing its newest memory, so the older one has to be walked to. */
async function furnish(owner: Owner, theme: string) {
  const { palace, wings } = await buildEveryWing(owner);
  const wing = wings.find(each => each.theme === theme)!;
  const [corridor, room] = wing.rooms;
  const memory = await owner.hang(room, { file: await markedPhoto(WIDE), title: 'Oma' });
  await owner.hang(room, { title: 'Opa' });
  return { palace, wing, corridor, room, memory };
}

/** Collects every spinner that is put in the page from now on, and any end to the present canvas. */
function watchForLoading(page: Page) {
  return page.evaluateHandle(() => {
    const signs = new Set<string>();
    const canvas = document.querySelector('canvas')!;
    new MutationObserver(() => {
      if (document.querySelector('[role=progressbar]')) signs.add('a spinner');
      if (!canvas.isConnected) signs.add('a new canvas');
    }).observe(document.body, { childList: true, subtree: true });
    return signs;
  });
}

for (const theme of WING_THEMES) {
  test(`${theme}: hall, corridor, room and memory by taps alone`, async ({
    page,
    owner,
    screens,
    walk,
  }) => {
    const { palace, corridor, room, memory } = await furnish(owner, theme);
    await page.goto('/');
    await screens.press('Enter the palace');
    await walk.arriveIn(palace);
    const loading = await watchForLoading(page);

    await walk.tapDoorTo(corridor);
    await walk.arriveIn(corridor);
    await walk.tapFloor();
    await walk.tapDoorTo(room);
    await walk.arriveIn(room);
    expect(await loading.evaluate(signs => [...signs])).toEqual([]);

    await walk.tap(stop => stop.kind === 'exhibit' && stop.id === memory.id);
    await expect(screens.heading('Oma')).toBeVisible();
    await screens.press('Back');
    await walk.rest();
    await expectPhoto(page, WIDE);
  });

  test(`${theme}: hall, corridor, room and memory by keys alone`, async ({
    page,
    owner,
    screens,
    walk,
  }) => {
    const { palace, wing, corridor, room } = await furnish(owner, theme);
    async function choose(caption: string) {
      await walk.stepTo(caption, () => page.keyboard.press('PageDown'));
      await page.keyboard.press('Enter');
    }

    await page.goto('/');
    await screens.pressByKeys('Enter the palace');
    await walk.arriveIn(palace);
    await choose(`${wing.title}, Go through`);
    await walk.arriveIn(corridor);

    await walk.stepTo(`${room.title}, Go through`, () => page.keyboard.press('PageDown'));
    await walk.rest();
    await page.keyboard.down('ArrowUp');
    await walk.arriveIn(room);
    await page.keyboard.up('ArrowUp');

    await choose('Oma, Open');
    await expect(screens.heading('Oma')).toBeVisible();
  });
}
