import { once } from 'node:events';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { untilInstalled } from '../bench/probe';
import { expect, test } from './support/fixtures';
import { keptByWorker, keptOnDevice } from './support/kept';
import { buildWithPhoto } from './support/palace';
import { must } from './support/project';

test.use({ serviceWorkers: 'allow', expectedError: /net::ERR_|fetching the script/ });

const preferList = () => {
  if (location.host)
    localStorage.setItem('preferences', '{"state":{"prefersList":true},"version":0}');
};

test('a visited palace is walked after a restart, with the server gone or silent', async ({
  page,
  server,
  owner,
  screens,
  walk,
}) => {
  const { room, wing, memory } = await buildWithPhoto(owner);
  const [corridor] = wing.rooms;
  const offline = page.getByText('Offline', { exact: true });
  await walk.open(room);
  await untilInstalled(page);
  await expect.poll(() => keptOnDevice(page)).toContain(`picture/${memory.id}/wall`);
  await expect.poll(() => keptOnDevice(page)).toContain(`["room-memories","${corridor.id}"]`);
  expect((await keptByWorker(page)).filter(path => !path.startsWith('/app/'))).toEqual([]);
  const wallFetches: string[] = [];
  page.on(
    'request',
    request => request.url().includes('size=wall') && wallFetches.push(request.url()),
  );

  await server.restart(async () => {
    await walk.open(corridor);
    await expect(offline).toBeVisible();
    await walk.stepTo(`${room.title}, Go through`);
    await screens.press(walk.caption);
    await walk.arriveIn(room);
    await walk.stepTo('Oma, Open');
    await screens.press(walk.caption);
    await expect(screens.heading('Oma')).toBeVisible();
    await expect(screens.find('img', 'Oma').locator('img').first()).toHaveAttribute(
      'src',
      /^blob:/,
    );

    await page.goto('/app/find');
    await expect(page.getByText(/Searching will work when/)).toBeVisible();

    const silent = createServer().listen(server.config.port, '127.0.0.1');
    await once(silent, 'listening');
    await page.goto('/');
    await screens.press('Enter the palace');
    await expect(offline).toBeVisible();
    silent.close().closeAllConnections();
  });
  await expect(offline).toBeHidden();
  expect(wallFetches).toEqual([]);
});

test('what is gone leaves the device, and signing out offline leaves nothing in any tab', async ({
  page,
  context,
  server,
  owner,
  screens,
}) => {
  await context.addInitScript(preferList);
  const { room, wing, memory } = await buildWithPhoto(owner);
  const attic = must(await owner.post('/rooms', { wingId: wing.id, title: 'The attic' }));
  const secret = await owner.hang(attic, { title: 'A secret' });
  for (const { id, roomId } of [secret, memory]) {
    await page.goto(`/app/rooms/${roomId}`);
    await expect.poll(() => keptOnDevice(page)).toContain(`picture/${id}`);
  }
  must(await owner.delete(`/memories/${secret.id}`));
  must(await owner.delete(`/rooms/${attic.id}`));
  await page.goto('/app/settings');
  await expect
    .poll(() => keptOnDevice(page))
    .not.toMatch(new RegExp(`secret|${secret.id}|${attic.id}`));
  expect(await keptOnDevice(page)).toContain(`picture/${memory.id}`);

  const other = await context.newPage();
  await other.goto(`/app/rooms/${room.id}`);
  await expect(other.getByText('Oma')).toBeVisible();
  await untilInstalled(page);
  await server.restart(async () => {
    await screens.press('Sign out');
    await expect(other.getByLabel('E-mail address')).toBeVisible();
    await page.reload();
    await expect(screens.field('E-mail address')).toBeVisible();
    expect(await keptOnDevice(page)).toBe('');
  });
  await page.goto(`/app/rooms/${room.id}`);
  await expect(screens.field('E-mail address')).toBeVisible();
  await expect.poll(async () => (await owner.get('/me')).status).toBe(401);
  await expect.poll(() => context.cookies()).toEqual([]);
  expect(await keptOnDevice(page)).toBe('');
});

test('a new release leaves an open tab alone, and takes over when the only tab starts', async ({
  page,
  context,
  server,
  screens,
}, testInfo) => {
  await page.goto('/app/');
  await untilInstalled(page);
  await screens.field('E-mail address').fill('half typed');

  const release = testInfo.outputPath('release');
  await cp(server.config.webDir, release, {
    recursive: true,
    filter: path => !path.endsWith('.br'),
  });
  const edit = async (name: string, from: string, to: string) =>
    writeFile(join(release, name), (await readFile(join(release, name), 'utf8')).replace(from, to));
  await edit('index.html', '<body>', '<body class="new">');
  await edit('worker.js', '"index.html",revision:"', '"index.html",revision:"new');
  await server.restart(async () => (server.config.webDir = release));
  await page.evaluate(async () => !!(await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting))
    .toBe(true);

  const other = await context.newPage();
  await other.goto('/app/');
  await expect(other.getByLabel('E-mail address')).toBeVisible();
  await expect(other.locator('body.new')).toHaveCount(0);
  await expect(screens.field('E-mail address')).toHaveValue('half typed');

  await other.close();
  await page.reload({ waitUntil: 'commit' });
  await expect(page.locator('body.new').getByLabel('E-mail address')).toBeVisible();
});
