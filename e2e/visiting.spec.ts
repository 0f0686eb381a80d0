import { fileURLToPath } from 'node:url';

import { QUOTA_BYTES } from '@palace/domain';

import { PHONE } from './support/devices';
import { drop } from './support/dropping';
import { GUEST, test } from './support/family';
import { expect } from './support/fixtures';
import { keptOnDevice } from './support/kept';
import { buildWithPhoto } from './support/palace';
import { expectScenery, markedPhoto, TALL } from './support/pixels';
import { must } from './support/project';
import type { Screens } from './support/screens';
import { Walk } from './support/walk';

const MARKUP = '<img src=x onerror=alert(1)><b>Ben</b>';

test.use(PHONE);

const preferList = ({ page }: Screens) =>
  page.addInitScript(() => (localStorage.preferences ??= '{"state":{"prefersList":true}}'));

test('check 5: an invited viewer signs in, the invitation opens by itself, and the room has no "+"', async ({
  page,
  screens,
  owner,
  guest,
  smtp,
}) => {
  const { room, corridor } = await buildWithPhoto(owner);
  must(await owner.post('/rooms', { wingId: room.wingId, title: 'Letters' }));
  await page.goto('/');
  await screens.press('Visitors of Grandparents');
  await screens.field('Their e-mail address').fill(' Ben@Example.org');
  await screens.press('Send the invitation');
  await expect(page.getByText(`The invitation is on its way to ${GUEST}.`)).toBeVisible();
  await expect(page.getByText(/nobody elsewhere can use it/)).toBeVisible();
  await expect.poll(() => smtp.mailsTo(GUEST)[0]?.text).toContain('/app/invitations/');

  const walk = await Walk.watching(guest);
  await guest.page.goto('/');
  await guest.signInByCode(GUEST);
  await expect(guest.heading('You are invited')).toBeVisible();
  for (const text of ['Our Family', 'Grandparents', 'Rosa invites you'])
    await expect(guest.page.getByText(text).filter({ visible: true })).toHaveCount(1);
  await guest.field('Your name (optional)').fill(MARKUP);
  await guest.press('Accept');
  await walk.arriveIn(room);
  await expectScenery(guest.page);
  await expect(guest.button('Start the tour')).toBeVisible();
  await expect(guest.button('Hang a photo')).toBeHidden();

  await test.step('nor is there anywhere else a way to change the palace', async () => {
    const changes = guest.button(
      /^(Hang|Add|Arrange|Edit|Delete(?! account)|Rename|Visitors|Upgrade)/,
    );
    await drop(guest.page, [fileURLToPath(import.meta.url)]);
    await expect(guest.page.getByText(/you can look but not hang/)).toBeVisible();
    await guest.press('Close');
    await guest.press('List view');
    await guest.press(/^Oma/);
    await expect(guest.heading('Oma')).toBeVisible();
    await expect(changes).toHaveCount(0);
    for (const [path, shown] of [
      [`rooms/${room.id}`, 'Grandparents'],
      [`rooms/${corridor.id}`, 'Roots'],
      [`rooms/${room.id}/add`, 'This door is closed'],
      [`rooms/${room.id}/shoebox`, 'This door is closed'],
      [`rooms/${room.id}/access`, 'This door is closed'],
      ['settings', 'Settings'],
      ['', 'Our Family'],
    ]) {
      await guest.page.goto(`/app/${path}`);
      await expect(guest.heading(shown)).toBeVisible();
      await expect(changes).toHaveCount(0);
      await expect(guest.page.getByText('Letters')).toHaveCount(0);
    }
    await expect(guest.page.getByText('Shared with you by Rosa')).toBeVisible();
  });

  await expect(screens.heading(MARKUP)).toBeVisible();
  await expect(page.getByText(`${GUEST} · Has accepted`)).toBeVisible();
});

test('check 6: the owner sees what a contributor adds, who cannot delete the owner’s memories', async ({
  page,
  screens,
  owner,
  guest,
  admit,
}) => {
  const { room, memory } = await buildWithPhoto(owner);
  const { api } = await admit('contributor', room);
  await Promise.all([screens, guest].map(preferList));

  await guest.page.goto(`/app/rooms/${room.id}`);
  await guest.press('Hang a photo');
  await expect(guest.page.getByText(/can be seen by Rosa, and by all who/)).toBeVisible();
  await guest.hang({ photo: await markedPhoto(TALL), title: 'The pier', story: MARKUP });
  await guest.press(/^The pier/);
  await expect(guest.button('Delete')).toBeVisible();
  await guest.press('Back');
  await guest.press(/^Oma/);
  await expect(guest.heading('Oma')).toBeVisible();
  await expect(guest.button(/^(Edit|Delete)$/)).toHaveCount(0);
  expect((await api.delete(`/memories/${memory.id}`)).status).toBe(403);

  await guest.press('Back');
  await guest.press('Arrange this room');
  await expect(guest.page.getByRole('checkbox')).toHaveCount(1);
  await guest.page.goto(`/app/memories/${memory.id}/edit`);
  await expect(guest.page.getByText(/You may not do that here/)).toBeVisible();

  await page.goto(`/app/rooms/${room.id}`);
  await screens.press(/^The pier/);
  await expect(page.getByText(MARKUP)).toBeVisible();
  await expect(screens.button('Delete')).toBeVisible();

  await test.step('in a full palace the contributor is told so, and not asked to upgrade', async () => {
    const { storageUsedBytes } = must(await owner.get('/me'));
    const half = Math.floor((QUOTA_BYTES.free - storageUsedBytes) / 2);
    for (const name of ['a.mp4', 'b.mp4'])
      must(await owner.intend(room.palaceId, half, name, 'video'));
    await guest.page.goto(`/app/rooms/${room.id}/add`);
    await guest.chooseFile(await markedPhoto(TALL));
    await guest.press('Save');
    await guest.press('1 needs your attention');
    await expect(
      guest.page.getByText(/too little storage left.* Let its owner know/),
    ).toBeVisible();
    await expect(guest.button(/upgrade/i)).toHaveCount(0);
  });
});

test('check 7: a revoked room is gone from the visitor’s list, their screen and their device', async ({
  page,
  screens,
  owner,
  guest,
  admit,
}) => {
  const { palace, wing, corridor, room: kept } = await owner.createPalace();
  const room = must(await owner.post('/rooms', { wingId: wing.id, title: 'Letters' }));
  const secrets = {
    title: 'From the front',
    story: 'Dearest Mina',
    newPeople: [{ id: crypto.randomUUID(), name: 'Wilhelmina' }],
  };
  const memory = await owner.hang(room, { ...secrets, inCorridor: true });
  await admit('viewer', kept, room);
  await Promise.all([screens, guest].map(preferList));
  const traces = [room.id, room.title, memory.id, secrets.title, secrets.story, 'Wilhelmina'];
  async function tracesOnDevice() {
    const names = await guest.page.evaluate(() => indexedDB.databases());
    const all = (await Promise.all(names.map(({ name }) => keptOnDevice(guest.page, name)))).join();
    return [...traces, `picture/${memory.id}`].filter(trace => all.includes(trace));
  }

  await guest.page.goto(`/app/rooms/${corridor.id}`);
  await guest.press(/^From the front/);
  await guest.press('Back');
  await guest.press('Letters');
  await expect(guest.heading('Letters')).toBeVisible();
  await expect.poll(tracesOnDevice).toHaveLength(traces.length + 1);

  await page.goto(`/app/rooms/${room.id}`);
  await screens.press('Visitors');
  await screens.press(`${GUEST}, Viewer · Has accepted`);
  await screens.press('Remove this visitor');
  await expect(screens.heading(`Remove ${GUEST}?`)).toBeVisible();
  await screens.press('Remove this visitor');
  await expect(page.getByText(`${GUEST} can no longer come in.`)).toBeVisible();

  await expect(guest.heading('This door is closed')).toBeVisible();
  await expect.poll(tracesOnDevice).toEqual([]);
  await guest.page.goto('/');
  await expect(guest.heading(palace.name)).toBeVisible();
  await expect(guest.button(/^Grandparents, /)).toBeVisible();
  await expect(guest.page.getByText('Letters')).toHaveCount(0);
  expect(await tracesOnDevice()).toEqual([]);
});

test('a QR invitation survives signing in by a mailed link in another tab, and works once', async ({
  page,
  screens,
  owner,
  guest,
}) => {
  const { room } = await buildWithPhoto(owner);
  await preferList(guest);
  await page.goto(`/app/rooms/${room.id}/access`);
  await screens.press(screens.find('radio', /^Contributor/));
  await screens.press('Show a QR code');
  await expect(screens.find('img', 'QR code')).toBeVisible();
  const link = await page.getByText(/^http.*\/app\/invitations\//).innerText();

  await guest.page.goto(link);
  await expect(guest.page.getByText(/^Sign in to see your invitation/)).toBeVisible();
  const mail = await guest.askForMail(GUEST);
  const tab = await guest.page.context().newPage();
  await tab.goto(mail.link);
  await tab.getByRole('button', { name: 'Sign in' }).tap();
  await tab.getByRole('button', { name: 'Accept' }).tap();
  await expect(tab.getByRole('button', { name: 'Hang a photo' })).toBeVisible();

  await expect(screens.heading(GUEST)).toBeVisible();
  await expect(screens.find('img', 'QR code')).toBeHidden();
  await tab.goto(link);
  await expect(tab.getByRole('heading', { name: 'Grandparents' })).toBeVisible();
});

test('an invitation never covers a linked room, offers the wrong address a way out, and expires', async ({
  server,
  owner,
  guest,
  admit,
}) => {
  const { room, wing } = await buildWithPhoto(owner);
  const other = must(await owner.post('/rooms', { wingId: wing.id, title: 'Letters' }));
  const invite = async email =>
    must(await owner.post('/access', { roomId: other.id, email, role: 'viewer' }));
  await admit('viewer', room);
  await preferList(guest);
  await invite(GUEST);
  const forCleo = await invite('cleo@example.org');

  const asked = [];
  guest.page.on('request', request => asked.push(request.url()));
  await guest.page.goto(`/app/rooms/${room.id}`);
  await guest.press(/, Go to a room$/);
  expect(asked.filter(url => url.includes('/invites/'))).toEqual([]);
  await guest.press('Go to the overview');
  await guest.press('Decline');
  await expect(guest.heading('Our Family')).toBeVisible();
  await expect(guest.button(/^Invitation from/)).toBeHidden();

  await guest.page.goto(forCleo.link);
  await expect(guest.page.getByText(`You are signed in as ${GUEST}.`)).toBeVisible();
  await guest.press('Sign in with another address');
  await server.skipAhead(31 * 24 * 3600_000);
  await guest.signInByCode('cleo@example.org');
  await expect(guest.heading('Ask for a new invitation')).toBeVisible();
  await guest.press('Close');
  await expect(guest.heading('Create your palace')).toBeVisible();
});
