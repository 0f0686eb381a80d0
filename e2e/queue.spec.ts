import { readFile } from 'node:fs/promises';

import { QUOTA_BYTES } from '@palace/domain';

import { test as base, expect } from './support/fixtures';
import { fillRoom } from './support/palace';
import { expectPhoto, markedPhoto, WIDE } from './support/pixels';
import { must, startFaultSwitch } from './support/project';
import { Screens } from './support/screens';

const PART_BYTES = 4 * 2 ** 20;

const test = base.extend<{ faults: Awaited<ReturnType<typeof startFaultSwitch>> }>({
  async faults({ server }, provide) {
    const faults = await startFaultSwitch(server.url);
    await provide(faults);
    await faults.close();
  },
});

test.use({ expectedError: /^Failed to load resource: net::ERR_/ });

/** A JPEG may have anything after its end. */
async function photoOf(bytes: number) {
  const photo = await markedPhoto(WIDE);
  return Buffer.concat([photo], bytes);
}

const hungIn = async (owner, room) => must(await owner.get(`/rooms/${room.id}/memories`));

test.describe('with the app kept on the device', () => {
  test.use({ serviceWorkers: 'allow' });

  test('check 10: offline, a new memory shows as waiting to upload, and uploads after reconnecting', async ({
    page,
    context,
    owner,
    screens,
    walk,
  }) => {
    const { room } = await owner.createPalace();
    await page.goto(`/app/rooms/${room.id}`);
    await walk.rest();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await screens.press('Hang a photo');
    await screens.chooseFile(await markedPhoto(WIDE));
    await context.setOffline(true);
    await screens.field('Title').fill('Oma');
    await screens.press('Save');

    await expect(walk.caption).toHaveAccessibleName('Oma, Waiting to upload, Open');
    await expect(screens.button('1 waiting to upload')).toBeVisible();
    const spot = await walk.rest();
    await expectPhoto(page, WIDE);
    expect(await hungIn(owner, room)).toEqual([]);

    await context.setOffline(false);
    await expect(walk.caption).toHaveAccessibleName('Oma, Open');
    expect(await hungIn(owner, room)).toMatchObject([{ title: 'Oma', slotIndex: 0, ...WIDE }]);
    expect(await walk.rest()).toEqual(spot);
    await expectPhoto(page, WIDE);
  });
});

test.describe('in the list view', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test.beforeEach(({ context }) =>
    context.addInitScript(() => {
      if (location.host)
        localStorage.setItem('preferences', '{"state":{"prefersList":true},"version":0}');
    }),
  );

  test('check 4: at 0.99 GB a 20 MB photo is refused with an upgrade prompt, and no memory is made', async ({
    page,
    server,
    owner,
    screens,
  }) => {
    const { room } = await owner.createPalace();
    const { db } = server.running.services;
    await db
      .updateTable('users')
      .set({ usedBytes: QUOTA_BYTES.free * 0.99 })
      .execute();
    await page.goto(`/app/rooms/${room.id}/add`);
    await screens.chooseFile(await photoOf(20e6));
    await screens.press('Save');

    await expect(page.getByRole('alert')).toContainText('too little storage');
    await expect(screens.heading('Hang a memory')).toBeVisible();
    expect(await db.selectFrom('memories').select('id').execute()).toEqual([]);
    expect(await db.selectFrom('uploads').select('id').execute()).toEqual([]);

    await screens.press('Upgrade to Keeper');
    await screens.press('Switch to Keeper');
    await expect.poll(() => hungIn(owner, room)).toMatchObject([{ mediaBytes: 20e6 }]);
  });

  test('a draft keeps its file over a reload, and an upload resumes from its last byte', async ({
    page,
    faults,
    owner,
    screens,
  }) => {
    const { room } = await owner.createPalace();
    const photo = await photoOf(PART_BYTES * 2.5);
    await page.goto(`${faults.url}/app/rooms/${room.id}/add`);
    await screens.chooseFile(photo);
    await screens.field('Title').fill('Oma');
    // The draft is written in turns, so this one comes when it is all on the device.
    await page.evaluate(
      name => navigator.locks.request(name, () => {}),
      `draft:${owner.user.id}:${room.id}`,
    );
    page.once('dialog', question => question.accept());
    await page.reload();
    await expect(screens.field('Title')).toHaveValue('Oma');

    const isCutOff = new Promise<void>(resolve => {
      faults.choose = ({ headers }) => {
        if (!Number(headers['upload-offset'])) return undefined;
        resolve();
        return 'silence';
      };
    });
    await screens.press('Save');
    await isCutOff;
    await expect(screens.button(/^Oma, Uploading: \d+%$/)).toBeVisible();
    faults.clear();
    await page.reload();

    await expect(screens.button('Oma')).toBeVisible();
    const offsets = faults.passed.flatMap(({ headers }) => headers['upload-offset'] ?? []);
    expect(offsets.map(Number)).toEqual([0, PART_BYTES, PART_BYTES * 2]);
    const [{ id }] = await hungIn(owner, room);
    expect((await owner.get(`/memories/${id}/media?size=original`)).bytes.equals(photo)).toBe(true);
  });

  test('two tabs show the same, and upload nothing twice', async ({
    page,
    context,
    server,
    faults,
    owner,
    screens,
  }) => {
    const { room } = await owner.createPalace();
    const other = new Screens(await context.newPage(), true, server.lastMailTo);
    for (const tab of [other.page, page]) await tab.goto(`${faults.url}/app/rooms/${room.id}`);
    faults.choose = ({ method }) => (method === 'POST' ? 'network' : undefined);
    for (const [tab, title] of [
      [screens, 'Oma'],
      [other, 'Opa'],
    ] as const) {
      await tab.press('Hang a photo');
      await tab.chooseFile(await markedPhoto(WIDE));
      await tab.field('Title').fill(title);
      await tab.press('Save');
    }
    for (const tab of [screens, other])
      await expect(tab.button(/^O[mp]a, Waiting to upload$/)).toHaveCount(2);

    faults.clear();
    await context.setOffline(true);
    await context.setOffline(false);
    for (const tab of [screens, other]) await expect(tab.button(/^O[mp]a$/)).toHaveCount(2);
    expect(await hungIn(owner, room)).toMatchObject([{ title: 'Oma' }, { title: 'Opa' }]);
    expect(faults.passed.filter(({ method }) => method === 'PATCH')).toHaveLength(2);
  });

  test('a memory whose room fills up meanwhile is held, can be saved back, and moved', async ({
    page,
    owner,
    screens,
  }) => {
    const { room, wing } = await owner.createPalace();
    const attic = must(await owner.post('/rooms', { wingId: wing.id, title: 'Attic' }));
    const photo = await markedPhoto(WIDE);
    await page.goto(`/app/rooms/${room.id}/add`);
    await screens.chooseFile(photo);
    await fillRoom(owner, room);
    await screens.press('Save');
    await screens.press('1 needs your attention');
    await expect(page.getByRole('alert')).toContainText('This room is full');

    const saving = page.waitForEvent('download');
    await screens.press('Save the file to this device');
    expect(await readFile(await (await saving).path())).toEqual(photo);

    await screens.press('Move to another room');
    await screens.press(/^Attic/);
    await expect(screens.heading('Nothing is waiting')).toBeVisible();
    expect(await hungIn(owner, attic)).toMatchObject([{ mediaBytes: photo.length }]);
  });
});
