import { DESKTOP } from './support/devices';
import { expect, test } from './support/fixtures';
import { markedPhoto, TALL } from './support/pixels';
import { must } from './support/project';

test.use({ ...DESKTOP, expectedError: /^Failed to load resource: net::ERR_/ });

test('a family is entered, and its tree is dragged, zoomed and opened', async ({
  page,
  owner,
  screens,
}) => {
  await owner.createPalace();
  await page.goto('/app/people');
  await screens.press('Add a person');
  await screens.field('Name').fill('Anna <b>');
  await screens.field('Year of birth').fill('1938');
  await screens.chooseFile(await markedPhoto(TALL), () => screens.press('Choose a portrait'));
  await screens.press('Save');

  async function relate(kind: string, name: string) {
    await screens.press('Add family or a friend');
    await screens.press(kind);
    await screens.field('Name').fill(name);
    await page.keyboard.press('Enter');
  }
  for (const [kind, name] of [
    ['Parent', 'Oma'],
    ['Partner', 'Joost'],
  ]) {
    await relate(kind, name);
    await expect(screens.button(`${name}, ${kind}`)).toBeVisible();
  }
  await relate('Child', 'Els');
  await screens.press('Joost');
  await relate('Child', 'OMA');
  await expect(page.getByText(/their own ancestor/)).toBeVisible();
  expect(must(await owner.get('/relations'))).toHaveLength(4);
  await screens.press('Close');
  await screens.press('Back');

  const anna = screens.button('Anna <b>, Born 1938');
  await expect(anna.locator('img')).toHaveAttribute('src', /^blob:/);
  const opening = await anna.boundingBox();
  await anna.hover();
  await page.mouse.down();
  await page.mouse.move(opening.x + 80, opening.y - 40, { steps: 5 });
  await page.mouse.up();
  await expect.poll(async () => (await anna.boundingBox()).y).toBeLessThan(opening.y - 50);
  await screens.press('Smaller');
  await expect.poll(async () => (await anna.boundingBox()).width).toBeLessThan(opening.width);
  await screens.press('Els');
  await expect(screens.button('Joost, Parent')).toBeVisible();
});

test('with no network, one person is picked and another added, and both are tagged later', async ({
  page,
  context,
  owner,
  screens,
}) => {
  const { palace, room } = await owner.createPalace();
  const { id } = await owner.hang(room, { title: 'The lake' });
  must(await owner.post('/people', { palaceId: palace.id, name: 'Zoë' }));
  await page.goto(`/app/memories/${id}`);
  await screens.press('Edit');
  await screens.press('Add a person');
  await expect(screens.button('Zoë')).toBeVisible();
  await screens.press('Close');

  await context.setOffline(true);
  await screens.press('Add a person');
  await screens.field('Name').fill('zoe');
  await screens.press('Zoë');
  await screens.addName('Piet');
  await screens.press('Save');
  await expect(page.getByText(/^(Piet, Zoë|Zoë, Piet)$/)).toBeVisible();
  await context.setOffline(false);
  await expect(screens.button('All memories of Piet')).toBeVisible();
  expect(must(await owner.get('/people'))).toMatchObject([
    { name: 'Piet', memoryCount: 1 },
    { name: 'Zoë', memoryCount: 1 },
  ]);
});

test('the picker scrolls to the last of many names', async ({ page, owner, screens }) => {
  const { palace } = await owner.createPalace();
  const add = async name => must(await owner.post('/people', { palaceId: palace.id, name }));
  for (let n = 10; n < 50; n++) await add(`Cousin ${n}`);
  await page.goto(`/app/people/${(await add('Anna')).id}`);
  await screens.press('Add family or a friend');
  await screens.press('Friend');
  await screens.button('Cousin 10').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(screens.button('Cousin 49')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await screens.press('Cousin 49');
  await expect(screens.button('Cousin 49, Friend')).toBeVisible();
});
