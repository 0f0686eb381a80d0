import { chromiumLaunch } from '../scripts/lib/chromium.mjs';
import { expect, test } from './support/fixtures';
import { expectPhoto, markedPhoto, WIDE } from './support/pixels';

const launch = chromiumLaunch();

test.use({
  launchOptions: { ...launch, args: [...launch.args, '--disable-webgl'] },
  expectedError: /^THREE\.WebGLRenderer: .*context/,
  hasTouch: false,
});

test('without WebGL the list view takes over, and passes doors, hangs and opens by keyboard', async ({
  page,
  owner,
  screens,
}) => {
  const { wing, room } = await owner.createPalace();
  await page.goto('/');
  await screens.pressByKeys('Enter the palace');
  await expect(page.getByRole('status')).toContainText('cannot show the palace in 3D');

  for (const { title } of [wing, room]) {
    await screens.pressByKeys(title);
    await expect(screens.heading(title)).toBeVisible();
  }

  await screens.pressByKeys('Hang a photo');
  await screens.chooseFile(await markedPhoto(WIDE), () => screens.pressByKeys('Choose a photo'));
  for (const [name, text] of Object.entries({ Title: 'Oma', Story: 'She grew dahlias.' })) {
    await screens.tabTo(screens.field(name));
    await page.keyboard.type(text);
  }
  await screens.pressByKeys('Save');

  await screens.pressByKeys('Oma');
  await expect(page.getByText('She grew dahlias.')).toBeVisible();
  await expectPhoto(page, WIDE);
  await screens.pressByKeys('Back');
  await expect(screens.button('Oma')).toBeFocused();

  await screens.pressByKeys(wing.title);
  await expect(screens.heading(wing.title)).toBeVisible();
});
