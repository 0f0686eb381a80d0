// Renders each wing's picture for the app, and the README's pictures, from the demo palace.
import { mkdirSync } from 'node:fs';

import type { Palace } from '@palace/domain';
import { chromium, type BrowserContextOptions } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';

import { entranceOf, type Target } from '../bench/palace';
import { returnAt, untilLoaded, untilShown, untilStill, watchGraphics } from '../bench/probe';
import { DEMO_EMAIL, openDemo } from '../server/src/demo/demo';
import { startPalaceServer } from '../server/test/palace-server';
import { chromiumLaunch } from './lib/chromium.mjs';

const SCENE_ALONE = 'body * { visibility: hidden } canvas { visibility: visible }';
const WING_PICTURE = { width: 960, height: 600 };
const TILE = { width: 640, height: 400 };

const server = await startPalaceServer();
await openDemo(server.running, []);
const owner = await server.signIn(DEMO_EMAIL);
const [palace]: Palace[] = (await owner.get('/palaces')).body;
const browser = await chromium.launch(chromiumLaunch());

async function shoot(
  target: Omit<Target, 'name'>,
  options: BrowserContextOptions,
  style?: string,
): Promise<Buffer> {
  const context = await browser.newContext(options);
  const [name, value] = owner.cookie.split('=');
  await context.addCookies([{ name, value, url: server.url }]);
  const page = await context.newPage();
  await watchGraphics(page);
  // The app shows these pictures in every language, so they hold no words.
  if (style) {
    await page.route(/\/(palaces|memories)$/, async route => {
      const title = route.request().url().endsWith('palaces') ? '❦' : '';
      const reply = await (await route.fetch()).text();
      await route.fulfill({
        json: JSON.parse(reply, (key, given) =>
          key === 'title' && target.entrance ? title : given,
        ),
      });
    });
  }
  await page.goto(server.url + target.path);
  await untilShown(page);
  // Having moved once, the visitor is no longer shown how to.
  await page.keyboard.press('q');
  if (target.entrance) await returnAt(page, target.spaceId, target.entrance);
  await untilLoaded(page);
  await untilStill(page, 0);
  const picture = await page.screenshot({ style, animations: 'disabled', timeout: 0 });
  await context.close();
  return picture;
}

const save = (picture: Sharp, path: string): Promise<unknown> =>
  picture.jpeg({ quality: 80, mozjpeg: true }).toFile(path);

mkdirSync('docs/pictures', { recursive: true });
const tiles = [
  await shoot(
    { spaceId: palace.id, path: `/app/palaces/${palace.id}/hall` },
    { viewport: WING_PICTURE },
    SCENE_ALONE,
  ),
];
for (const { theme, rooms } of palace.wings) {
  console.log(theme);
  const target = {
    spaceId: rooms[1].id,
    path: `/app/rooms/${rooms[1].id}`,
    entrance: await entranceOf(theme),
  };
  const picture = await shoot(
    target,
    { viewport: WING_PICTURE, deviceScaleFactor: 1.5 },
    SCENE_ALONE,
  );
  await save(sharp(picture).resize(WING_PICTURE), `packages/scene/src/wings/${theme}/picture.jpg`);
  tiles.push(picture);
  if (theme === palace.wings[0].theme)
    await save(
      sharp(await shoot(target, { viewport: { width: 1600, height: 760 } })),
      'docs/pictures/walk.jpg',
    );
}
const shrunk = await Promise.all(tiles.map(tile => sharp(tile).resize(TILE).toBuffer()));
await save(
  sharp(shrunk, { join: { across: 3, shim: 8, background: 'white' } }),
  'docs/pictures/wings.jpg',
);
await Promise.all([browser.close(), server.close()]);
