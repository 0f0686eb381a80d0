import { SLOTS_PER_ROOM } from '@palace/domain';

import { PHONE } from './support/devices';
import { expect, test } from './support/fixtures';
import { fillRoom } from './support/palace';
import { smallPhoto } from './support/project';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

test.describe('from the Overview', () => {
  test.use({ viewport: { width: PHONE.viewport.width, height: 2000 } });

  test('the palace, its wings and its rooms are added, renamed, reordered and deleted', async ({
    page,
    owner,
    screens,
  }) => {
    const { room } = await owner.createPalace();
    await owner.hang(room);
    const wings = page.getByRole('heading', { name: /^(Roots|Travels|Far away)$/ });
    const rooms = screens.button(/, (Still empty|1 memory)$/);
    async function name(field: string, text: string, button = 'Save the name') {
      await screens.field(field).fill(text);
      await screens.press(button);
    }
    async function moveUp(edit: string) {
      await screens.press(edit);
      await screens.press('Move up');
      await expect(page.getByText('Place 1 of 2')).toBeVisible();
      await screens.press('Close');
    }

    await page.goto('/');
    await screens.press('Rename the palace');
    await name('Palace name', 'De Vries');
    await screens.press('Add a room to Roots');
    await name('Room name', 'Attic', 'Add this room');
    await screens.press('Edit the room Attic');
    await name('Room name', 'Loft');
    await moveUp('Edit the room Loft');
    await expect(rooms).toContainText(['Loft', room.title]);

    await screens.press('Add a wing');
    await screens.press(screens.find('radio', /^Travels,/));
    await screens.press('Add this wing');
    await screens.press('Edit the wing Travels');
    await name('Wing name', 'Far away');
    await moveUp('Edit the wing Far away');
    await page.reload();
    await expect(screens.heading('De Vries')).toBeVisible();
    await expect(wings).toHaveText(['Far away', 'Roots']);

    for (const [kind, title] of Object.entries({ wing: 'Far away', room: 'Loft' })) {
      await screens.press(`Edit the ${kind} ${title}`);
      await screens.press(`Delete this ${kind}`);
      await screens.press('Delete');
    }
    await expect(wings).toHaveText(['Roots']);
    await expect(rooms).toHaveCount(1);

    await screens.press(`Edit the room ${room.title}`);
    await expect(page.getByText('It can be deleted once it is empty.')).toBeVisible();
    await expect(screens.button('Delete this room')).toBeHidden();
  });
});

test('the door at the corridor’s end adds a room, and leads into it', async ({
  owner,
  screens,
  walk,
}) => {
  const { corridor } = await owner.createPalace();
  await walk.open(corridor);
  await walk.tapDoorTo({ id: 'add' });
  await screens.press('Weddings');
  await walk.leaveBy('Add this room');
  await expect(screens.button('Weddings, Go to a room')).toBeVisible();

  await walk.leaveBy('Back to the corridor');
  await walk.stepTo('Weddings, Go through');
});

test('a full room suggests a new one, and the memory hangs there', async ({
  page,
  owner,
  screens,
  walk,
}) => {
  const { room } = await owner.createPalace();
  await fillRoom(owner, room);
  await page.goto(`/app/rooms/${room.id}/add`);
  await expect(page.getByRole('status')).toContainText(`all its ${SLOTS_PER_ROOM} places`);

  await screens.press('Add a room');
  await screens.field('Room name').fill('Annex');
  await screens.press('Add this room');
  await expect(screens.button('Room, Annex')).toBeVisible();
  await screens.hang({ photo: await smallPhoto(), title: 'One more' });
  await expect(screens.button('Annex, Go to a room')).toBeVisible();
  await expect(walk.caption).toHaveAccessibleName('One more, Open');
});

test.describe('five and a half hours ahead of Greenwich', () => {
  const AHEAD_MS = 330 * MINUTE_MS;
  test.use({ timezoneId: 'Asia/Kolkata' });

  test('the daily card shows until a photo is hung that local day, and can be turned off', async ({
    page,
    server,
    owner,
    screens,
  }) => {
    const card = screens.heading('Hang today’s photo');
    async function openOverviewAt(time: number) {
      await page.clock.setFixedTime(time);
      await page.goto('/');
      await expect(screens.heading('Our Family')).toBeVisible();
    }

    const { room } = await owner.createPalace();
    await openOverviewAt(Date.now());
    await expect(screens.heading('Your palace is empty — hang your first photo')).toBeVisible();

    const hungAt = new Date((await owner.hang(room)).createdAt).getTime();
    const midnight = (Math.floor((hungAt + AHEAD_MS) / DAY_MS) + 1) * DAY_MS - AHEAD_MS;
    await openOverviewAt(midnight - MINUTE_MS);
    await expect(card).toBeHidden();
    await openOverviewAt(midnight + MINUTE_MS);
    await expect(card).toBeVisible();

    await server.skipAhead(midnight + MINUTE_MS - Date.now());
    await screens.press('Hang a photo');
    await screens.hang({ photo: await smallPhoto(), title: 'Today’s' });
    await screens.press(/, Go to a room$/);
    await screens.press('Go to the overview');
    await expect(screens.button(/, 2 memories$/)).toBeVisible();
    await expect(card).toBeHidden();

    await openOverviewAt(midnight + DAY_MS + MINUTE_MS);
    await screens.press('Turn off');
    await expect(card).toBeHidden();
    await openOverviewAt(midnight + 2 * DAY_MS + MINUTE_MS);
    await expect(card).toBeHidden();
  });
});
