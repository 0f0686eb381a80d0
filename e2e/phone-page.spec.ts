import { readFile } from 'node:fs/promises';

import { PICTURE_SIDE_PX, WING_THEMES } from '@palace/domain';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

import {
  PING,
  type RoomSpace,
  type SceneCommand,
  type SceneEvent,
} from '../packages/scene/src/protocol';
import { PHONE } from './support/devices';
import { expect, strictTest as test } from './support/fixtures';
import { expectPhoto, markedPhoto, WIDE } from './support/pixels';

const PAGE = new URL('../dist/scene/page.json', import.meta.url);
const STOP = { kind: 'exhibit', id: 'oma' } as const;

/** Where each system's WebView dispatches a message, and the type that its fetch gives a picture. */
const SYSTEMS = [
  { name: 'iOS', target: 'window', type: 'image/jpeg', themes: WING_THEMES.slice(0, 3) },
  {
    name: 'Android',
    target: 'document',
    type: 'application/octet-stream',
    themes: WING_THEMES.slice(3),
  },
];

const roomIn = (theme: string): RoomSpace => ({
  kind: 'room',
  id: theme,
  title: 'Grandparents',
  theme,
  dressing: 0,
  exhibits: [
    { ...WIDE, id: 'oma', slot: 0, form: 'frame', caption: 'Oma', picture: theme, playable: false },
  ],
  exit: { id: 'corridor', sign: 'Corridor' },
  canHang: true,
  prompts: [],
});

/** As the phone hands a picture over. */
async function dataUrl(type: string, side: number) {
  const copy = await sharp(await markedPhoto(WIDE))
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
  return `data:${type};base64,${copy.toString('base64')}`;
}

async function openPage(page: Page, { target, type }: (typeof SYSTEMS)[number]) {
  const heard: (SceneEvent | typeof PING)[] = [];
  // As a script's text, which is how both systems deliver it.
  const post = (data: string) =>
    page.evaluate(
      `${target}.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`,
    );
  const send = (command: SceneCommand) => post(JSON.stringify(command));
  await page.exposeFunction('postToHost', async (message: string) => {
    const event: (typeof heard)[number] = message === PING ? PING : JSON.parse(message);
    heard.push(event);
    if (event === PING || event.type !== 'need-pictures') return;
    const { size, pictures } = event;
    const url = await dataUrl(type, PICTURE_SIDE_PX[size]);
    for (const picture of pictures) await send({ type: 'picture', picture, size, url });
  });
  await page.evaluate('globalThis.ReactNativeWebView = { postMessage: postToHost }; undefined');
  await page.setContent(JSON.parse(await readFile(PAGE, 'utf8')).html);

  async function expectToHear(event: unknown) {
    await expect.poll(() => heard).toContainEqual(event);
    heard.length = 0;
  }
  await expectToHear({ type: 'ready' });
  return { post, send, expectToHear };
}

test.use({ ...PHONE, offline: true });

for (const system of SYSTEMS) {
  test(`over the bridge of ${system.name}, with no network, the phone’s page shows a photo in ${system.themes}`, async ({
    page,
  }) => {
    const requests: string[] = [];
    page.on('request', request => requests.push(request.url()));
    const { post, send, expectToHear } = await openPage(page, system);
    await send({ type: 'settings', settings: { joystick: { left: 12, bottom: 16 } } });

    for (const theme of system.themes) {
      await send({ type: 'show', space: roomIn(theme), arrival: { at: 'stop', stop: STOP } });
      await expectToHear({ type: 'settled', spaceId: theme });
      const { x, y } = await expectPhoto(page, WIDE);
      await page.touchscreen.tap(x, y);
      await expectToHear({ type: 'chosen', stop: STOP });
    }
    expect(requests.filter(url => !/^(data|blob):/.test(url))).toEqual([]);

    await post(PING);
    await expectToHear(PING);
    await page.evaluate(() =>
      document
        .querySelector('canvas')!
        .getContext('webgl2')!
        .getExtension('WEBGL_lose_context')!
        .loseContext(),
    );
    await expectToHear({ type: 'failed', reason: 'context-lost' });
  });
}
