import { readFile } from 'node:fs/promises';

import { PICTURE_SIDE_PX, WING_THEMES } from '@palace/domain';
import sharp from 'sharp';

import type { RoomSpace, SceneCommand, SceneEvent } from '../packages/scene/src/protocol';
import { PHONE } from './support/devices';
import { expect, strictTest as test } from './support/fixtures';
import { expectPhoto, markedPhoto, WIDE } from './support/pixels';

const PAGE = new URL('../dist/scene/page.json', import.meta.url);
const STOP = { kind: 'exhibit', id: 'oma' } as const;

const roomIn = (theme: string): RoomSpace => ({
  kind: 'room',
  id: 'room',
  title: 'Grandparents',
  theme,
  dressing: 0,
  exhibits: [
    { ...WIDE, id: 'oma', slot: 0, form: 'frame', caption: 'Oma', picture: 'p', playable: false },
  ],
  exit: { id: 'corridor', sign: 'Corridor' },
  canHang: true,
  prompts: [],
});

/** As the phone hands a picture over. */
async function dataUrl(side: number) {
  const copy = await sharp(await markedPhoto(WIDE))
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
  return `data:image/jpeg;base64,${copy.toString('base64')}`;
}

test.use({ ...PHONE, offline: true });

for (const [system, target, theme] of [
  ['iOS', 'window', WING_THEMES[0]],
  ['Android', 'document', WING_THEMES.at(-1)!],
] as const) {
  test(`the phone’s page shows a photo with no network, over the bridge of ${system}`, async ({
    page,
  }) => {
    const events: SceneEvent[] = [];
    const requests: string[] = [];
    const send = (command: SceneCommand) =>
      page.evaluate(
        ([on, data]) => globalThis[on].dispatchEvent(new MessageEvent('message', { data })),
        [target, JSON.stringify(command)],
      );
    page.on('request', request => requests.push(request.url()));
    await page.exposeFunction('postToHost', async (message: string) => {
      const event: SceneEvent = JSON.parse(message);
      events.push(event);
      if (event.type !== 'need-pictures') return;
      const { size, pictures } = event;
      for (const picture of pictures)
        await send({ type: 'picture', picture, size, url: await dataUrl(PICTURE_SIDE_PX[size]) });
    });
    await page.evaluate('globalThis.ReactNativeWebView = { postMessage: postToHost }; undefined');

    await page.setContent(JSON.parse(await readFile(PAGE, 'utf8')).html);
    await expect.poll(() => events).toContainEqual({ type: 'ready' });
    await send({ type: 'settings', settings: { joystick: { left: 12, bottom: 16 } } });
    await send({ type: 'show', space: roomIn(theme), arrival: { at: 'stop', stop: STOP } });
    await expect.poll(() => events).toContainEqual({ type: 'settled', spaceId: 'room' });

    const { x, y } = await expectPhoto(page, WIDE);
    await page.touchscreen.tap(x, y);
    await expect.poll(() => events).toContainEqual({ type: 'chosen', stop: STOP });
    expect(requests.filter(url => !/^(data|blob):/.test(url))).toEqual([]);
  });
}
