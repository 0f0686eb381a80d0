import { PICTURE_SIDE_PX } from '@palace/domain';
import { chromium, type Browser, type Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';
import { createServer } from 'vite';

import { chromiumLaunch } from '../../../../scripts/lib/chromium.mjs';
import { times } from '../../src/kit/maths';
import type { Sampling } from './samples';

export interface Studio {
  browser: Browser;
  page: Page;
  shapes: Sampling['shapes'];
  close(): Promise<void>;
}

function plainPicture(n: number): Sharp {
  const [width, height] = n % 3 ? [1200, 900] : [900, 1200];
  return sharp(
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect width="100%" height="100%" fill="hsl(${
        n * 47
      },40%,70%)"/><circle cx="50%" cy="50%" r="300" fill="#fff"/></svg>`,
    ),
  );
}

/** The scene in a browser, with the pictures in `photoDir` or else plain ones. */
export async function openStudio(photoDir?: string): Promise<Studio> {
  const files = photoDir
    ? readdirSync(photoDir).filter(name => /\.(jpe?g|png|webp)$/i.test(name))
    : [];
  const pictures = photoDir
    ? files.map(name => sharp(join(photoDir, name)).autoOrient())
    : times(8, plainPicture);
  const shapes = await Promise.all(
    pictures.map(async picture => (await picture.metadata()).autoOrient),
  );
  const server = await createServer({
    configFile: false,
    root: fileURLToPath(new URL('../..', import.meta.url)),
    logLevel: 'error',
    optimizeDeps: { noDiscovery: true },
    server: { host: '127.0.0.1', port: 20000 + (process.pid % 10000), hmr: false, watch: null },
  });
  await server.listen();
  const browser = await chromium.launch(chromiumLaunch());
  const page = await browser.newPage();
  page.on(
    'console',
    message => message.type() === 'error' && console.error(message.text().slice(0, 2000)),
  );
  page.on('pageerror', error => console.error(error));
  await page.route('**/pictures/*/*', async route => {
    const [size, n] = route.request().url().split('/').slice(-2);
    const side = size === 'wall' ? PICTURE_SIDE_PX.wall : PICTURE_SIDE_PX.near;
    await route.fulfill({
      body: await pictures[Number(n)]
        .clone()
        .resize(side, side, { fit: 'inside' })
        .jpeg()
        .toBuffer(),
    });
  });
  await page.goto(`${server.resolvedUrls?.local[0]}tools/studio/index.html`, { timeout: 0 });
  return { browser, page, shapes, close: () => browser.close().then(() => server.close()) };
}
