import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import sharp from 'sharp';

import { DESKTOP } from './support/devices';
import { drop } from './support/dropping';
import { expect, test } from './support/fixtures';
import { must } from './support/project';

test.use({ ...DESKTOP, serviceWorkers: 'block' });

const scanOf = (year: number) =>
  sharp({ create: { width: 320, height: 240, channels: 3, background: 'tan' } })
    .withExif({ IFD2: { DateTimeOriginal: `${year}:07:14 12:00:00` } })
    .jpeg()
    .toBuffer();

/** Gives the folder's path. */
async function folderOf(files: Record<string, Buffer | string>) {
  const folder = test.info().outputPath('box');
  for (const [name, content] of Object.entries(files)) {
    await mkdir(dirname(`${folder}/${name}`), { recursive: true });
    await writeFile(`${folder}/${name}`, content);
  }
  return folder;
}

/** Named against the order of their dates. */
async function scans(years: number[]) {
  const named = years.map(async year => [`attic/${3000 - year}.jpg`, await scanOf(year)]);
  return Object.fromEntries(await Promise.all(named));
}

const yearsFrom = (first: number, length: number) => Array.from({ length }, (_, n) => first + n);

/** Lets so many memories through, and keeps the rest waiting until the result is called. */
async function holdUpAfter(page, count: number) {
  let passes = count;
  await page.route('**/memories', route => (passes-- > 0 ? route.continue() : undefined));
  return () => (passes = Infinity);
}

async function roomsOf(owner) {
  const [{ wings }] = must(await owner.get('/palaces'));
  return wings[0].rooms.slice(1);
}

test('a dropped folder hangs in date order over two rooms, through a reload, and gets a date and stories', async ({
  page,
  owner,
  screens,
}) => {
  const { room } = await owner.createPalace();
  await owner.hang(room, { file: await scanOf(1900) });
  const years = yearsFrom(1901, 43);
  const folder = await folderOf({
    ...(await scans([1900, ...years])),
    // With these, the folder has more entries than a browser gives at once.
    ...Object.fromEntries(yearsFrom(0, 70).map(n => [`attic/${n}.xmp`, 'sidecar'])),
    'copy without an ending': await scanOf(1920),
    'letter.jpg': 'Dear Oma,',
    'torn.jpg': (await scanOf(1999)).subarray(0, -150),
    '.DS_Store': 'litter',
  });

  await page.goto('/app');
  await expect(screens.button('Enter the palace')).toBeVisible();
  await drop(page, [folder], () => expect(page.getByText('Let go to hang them')).toBeVisible());
  await screens.press('Grandparents, 39 free places');
  await expect(screens.heading('3 files are left out')).toBeVisible();
  for (const text of ['box/letter.jpg', 'It hangs in the palace already.', /an exact copy/])
    await expect(page.getByText(text)).toBeVisible();

  const release = await holdUpAfter(page, 20);
  await screens.press('Hang 44 memories');
  expect(await roomsOf(owner)).toHaveLength(1);
  await screens.press('Add a room and hang 44');
  await expect(screens.heading('20 of 44 hung')).toBeVisible();
  await expect(page.getByText(/You can leave this page/)).toBeVisible();
  release();
  await page.goto('/app');
  await screens.press('43 memories are hung, 1 file could not be hung');
  await expect(page.getByText('torn.jpg').filter({ visible: true })).toBeVisible();

  const rooms = await roomsOf(owner);
  expect(rooms.map(({ title }) => title)).toEqual(['Grandparents', 'Grandparents 2']);
  async function hung() {
    const lists = await Promise.all(rooms.map(({ id }) => owner.get(`/rooms/${id}/memories`)));
    return lists.flatMap(must);
  }
  expect((await hung()).map(({ dateValue }) => dateValue)).toEqual(
    [1900, ...years].map(year => `${year}-07-14`),
  );

  const chooseTwo = async (...names: RegExp[]) => {
    for (const name of names) await screens.press(screens.find('checkbox', name));
  };
  await chooseTwo(/1901/, /1903/);
  await screens.press('Date');
  await screens.field('Date').fill('june 1962');
  await screens.press('Set this date');
  await expect(page.getByText('Now dated June 1962.')).toBeVisible();

  await chooseTwo(/1902/, /1904/);
  await screens.press('Add stories');
  await screens.field('Story').fill('The first');
  await screens.press('Save and next');
  await expect(screens.field('Date')).toHaveValue(/1904/);
  await screens.field('Story').fill('The second');
  await screens.press('Save');
  await expect(screens.heading('43 memories are hung')).toBeVisible();
  await expect
    .poll(async () => (await hung()).slice(1, 5))
    .toMatchObject([
      { dateValue: '1962-06' },
      { story: 'The first' },
      { dateValue: '1962-06' },
      { story: 'The second' },
    ]);
});

test('one file opens the form, a full quota is told beforehand, and Stop leaves no empty room', async ({
  page,
  server,
  owner,
  screens,
}) => {
  const { room } = await owner.createPalace();
  const files = await scans(yearsFrom(1901, 42));
  const folder = await folderOf(files);
  const usedBytes = 1e9 - 10.5 * files['attic/1099.jpg'].length;
  await server.running.services.db.updateTable('users').set({ usedBytes }).execute();

  await page.goto(`/app/rooms/${room.id}/add`);
  await expect(screens.heading('Hang a memory')).toBeVisible();
  await page.evaluate(
    bytes => {
      const clipboardData = new DataTransfer();
      clipboardData.items.add(new File([new Uint8Array(bytes)], 'image.jpg'));
      document.body.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
    },
    [...(await scanOf(1900))],
  );
  await expect(screens.find('img', 'The chosen photo')).toBeVisible();

  await drop(page, [folder]);
  await screens.press('Leave');
  await expect(page.getByText('The storage has room for 10 of the 42.')).toBeVisible();
  await screens.press('Upgrade to Keeper');
  await screens.press('Switch to Keeper');
  await holdUpAfter(page, 2);
  await screens.press('Hang 42 memories');
  await screens.press('Add a room and hang 42');
  await expect(screens.heading('2 of 42 hung')).toBeVisible();
  await screens.press('Stop');
  await screens.press('Stop hanging');
  await expect(screens.button('40 files are left out')).toBeVisible();
  await expect.poll(() => roomsOf(owner)).toMatchObject([{ memoryCount: 2 }]);
});
