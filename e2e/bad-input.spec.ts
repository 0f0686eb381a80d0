import { PHOTO_MAX_BYTES, TITLE_MAX_CHARS } from '@palace/domain';
import { loadText } from '@palace/locales';

import { expect, test } from './support/fixtures';
import { markedPhoto, WIDE } from './support/pixels';
import { must } from './support/project';

const TITLE = 'Oma’s tuin';
const STORY = 'Zij kweekte dahlia’s bij het hek.';

test.describe('in Dutch', () => {
  test.use({ locale: 'nl-NL' });

  test('each bad file gets its own error, and what was typed is saved with a good one', async ({
    page,
    owner,
    screens,
  }) => {
    const { common, form, problem, queue } = (await loadText('nl')).app;
    const photo = await markedPhoto(WIDE);
    const { room } = await owner.createPalace();
    const hung = async () => must(await owner.get(`/rooms/${room.id}/memories`));
    const chooser = screens.button(form.choosePhoto).or(screens.button(form.changePhoto));
    async function saveWith(file: Buffer) {
      await screens.chooseFile(file, () => screens.press(chooser));
      await screens.press(common.save);
    }

    await page.goto(`/app/rooms/${room.id}/add`);
    await screens.field(form.title).fill(TITLE);
    await screens.field(form.story).fill(STORY);
    await screens.press(common.save);
    await expect(page.getByRole('alert')).toHaveText(form.noPhoto);

    for (const [file, message] of [
      [Buffer.alloc(0), problem.file_empty],
      [Buffer.alloc(PHOTO_MAX_BYTES + 1), problem.file_too_large.replace('{{megabytes}}', '25')],
    ] as const) {
      await saveWith(file);
      await expect(page.getByRole('alert')).toHaveText(message);
      await expect(screens.field(form.title)).toHaveValue(TITLE);
      await expect(screens.field(form.story)).toHaveValue(STORY);
    }

    // Only the server can tell these, so the memory is held, and mended by editing it.
    await saveWith(Buffer.from('Boodschappen: melk, eieren, brood.'));
    await screens.press(queue.heldCount_one.replace('{{count, number}}', '1'));
    await screens.press(new RegExp(`^${TITLE}, `));
    for (const [message, next] of [
      [problem.file_unsupported, photo.subarray(0, 700)],
      [problem.file_damaged, photo],
    ] as const) {
      await expect(page.getByRole('alert')).toHaveText(message);
      expect(await hung()).toEqual([]);
      await screens.press(common.edit);
      await saveWith(next);
    }
    await expect.poll(hung).toMatchObject([{ title: TITLE, story: STORY, ...WIDE }]);
  });
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('a bad address and a wrong code are explained, and stay in their fields', async ({
    page,
    server,
    screens,
  }) => {
    const { welcome, field, problem } = (await loadText('de')).app;
    await page.goto('/');
    await screens.field(welcome.email).fill('rosa@');
    await screens.press(welcome.send);
    await expect(page.getByRole('alert')).toHaveText(field.bad_email);
    await expect(screens.field(welcome.email)).toHaveValue('rosa@');

    await screens.field(welcome.email).fill('rosa@example.org');
    await screens.press(welcome.send);
    await expect(screens.field(welcome.code)).toBeVisible();
    const wrong = server.lastMailTo('rosa@example.org').code === '111111' ? '222222' : '111111';
    await screens.field(welcome.code).fill(wrong);
    await screens.press(welcome.signIn);
    await expect(page.getByRole('alert')).toHaveText(problem.sign_in_invalid);
    await expect(screens.field(welcome.code)).toHaveValue(wrong);
  });

  test('a bad date and a long title are explained at their fields, and nothing is lost', async ({
    page,
    owner,
    screens,
  }) => {
    const { common, form, field } = (await loadText('de')).app;
    const { room } = await owner.createPalace();
    const typed = {
      [form.title]: 'Größer '.repeat(20),
      [form.story]: 'Sie zog Dahlien am Zaun.',
      [form.date]: '31. Februar 1962',
    };

    await page.goto(`/app/rooms/${room.id}/add`);
    await screens.chooseFile(await markedPhoto(WIDE), () => screens.press(form.choosePhoto));
    for (const [name, text] of Object.entries(typed)) await screens.field(name).fill(text);
    await screens.press(common.save);

    await expect(screens.field(form.date)).toHaveAccessibleDescription(field.bad_date);
    await expect(screens.field(form.title)).toHaveAccessibleDescription(
      field.too_long.replace('{{max}}', String(TITLE_MAX_CHARS)),
    );
    await expect(page.getByRole('alert').first()).toBeInViewport();
    for (const [name, text] of Object.entries(typed))
      await expect(screens.field(name)).toHaveValue(text);

    await screens.field(form.title).fill('Omas Garten');
    await screens.field(form.date).fill('3. März 1962');
    await screens.press(common.save);
    await expect(screens.heading(form.addTitle)).toBeHidden();
    await expect
      .poll(async () => must(await owner.get(`/rooms/${room.id}/memories`)))
      .toMatchObject([{ title: 'Omas Garten', story: typed[form.story], dateValue: '1962-03-03' }]);
  });
});
