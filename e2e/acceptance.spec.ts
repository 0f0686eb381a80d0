import { PHONE_AND_DESKTOP } from './support/devices';
import { expect, test } from './support/fixtures';
import { expectPhoto, expectScenery, findPhoto, markedPhoto, TALL, WIDE } from './support/pixels';

for (const [size, device] of PHONE_AND_DESKTOP) {
  test.describe(`at ${size} size`, () => {
    test.use(device);
    // Each check is one test, on a phone. The computer's run repeats it under another name.
    const lead = (check: number) => (size === 'phone' ? `check ${check}` : 'with a mouse');

    test.beforeEach(async ({ page, screens, walk }) => {
      await page.goto('/');
      await screens.signInByCode();
      await screens.createOurFamily();
      await walk.rest();
    });

    test(`${lead(
      1,
    )}: a new palace with the Roots wing shows an empty room and an empty corridor`, async ({
      page,
      screens,
      walk,
    }) => {
      await expectScenery(page);
      await walk.leaveBy('Back to the corridor');
      await expect(screens.button('Roots, Go to a room')).toBeVisible();
      await expectScenery(page);

      await screens.press('List view');
      await expect(page.getByText('No paintings yet.')).toBeVisible();
      await page.goBack();
      await expect(page.getByText('Nothing hangs in this room yet.')).toBeVisible();
    });

    test(`${lead(
      2,
    )}: a photo with a story, Anna tagged and the form orb appears as an orb, and on Anna’s page`, async ({
      page,
      screens,
      walk,
    }) => {
      expect(await findPhoto(page)).toBeUndefined();
      await screens.press('Hang a photo');
      const story = 'Anna learned to swim that summer.';
      await screens.hang({
        photo: await markedPhoto(WIDE),
        title: 'The lake',
        story,
        person: 'Anna',
        form: 'Orb',
      });

      await expect(walk.caption).toHaveAccessibleName('The lake, Open');
      await walk.rest();
      await screens.pressAt(await expectPhoto(page, 'orb'));
      await expect(page.getByText(story)).toBeVisible();

      await screens.press('All memories of Anna');
      await expect(screens.heading('Anna')).toBeVisible();
      await expect(screens.button(/^The lake, /)).toBeVisible();
    });

    test(`${lead(3)}: a memory with "hang in the corridor" on shows there as a painting`, async ({
      page,
      screens,
      walk,
    }) => {
      await screens.press('Hang a photo');
      await screens.hang({ photo: await markedPhoto(TALL), title: 'Opa', inCorridor: true });
      await walk.rest();
      await walk.leaveBy('Back to the corridor');
      await expect(screens.button('Roots, Go to a room')).toBeVisible();
      await walk.stepTo('Opa, Open');
      const spot = await walk.rest();
      await screens.pressAt(await expectPhoto(page, TALL));

      await test.step('with the switch off, the same wall is bare', async () => {
        await screens.press('Edit');
        await screens.press(screens.find('switch', 'Hang in the corridor'));
        await screens.press('Save');
        await expect(screens.heading('Opa')).toBeVisible();
        await screens.press('Back');
        await expect(screens.button('Start the tour')).toBeHidden();
        expect(await walk.rest()).toEqual(spot);
        await expect.poll(() => findPhoto(page)).toBeUndefined();
        await expectScenery(page);
      });
    });
  });
}
