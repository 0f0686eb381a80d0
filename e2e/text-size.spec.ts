import { PHONE_AND_DESKTOP } from './support/devices';
import { expect, test } from './support/fixtures';
import { smallPhoto } from './support/project';

const LEAST_PX = 18;

/** Runs in the page. Gives every field and piece of text that is shown, with its size. */
function measureText() {
  return [...document.body.querySelectorAll('*')].flatMap(element => {
    const text = element.matches('input, textarea')
      ? element.ariaLabel
      : [...element.childNodes].find(node => node instanceof Text && node.data.trim())?.nodeValue;
    return text && element.checkVisibility()
      ? [{ text, px: parseFloat(getComputedStyle(element).fontSize) }]
      : [];
  });
}

for (const [size, device] of PHONE_AND_DESKTOP) {
  test.describe(`at ${size} size`, () => {
    test.use(device);

    test(`no text on any screen is under ${LEAST_PX} px`, async ({ page, screens }) => {
      /** Measures the screen once these words are on it. */
      async function check(words: string) {
        await expect(page.getByText(words).filter({ visible: true }).first()).toBeVisible();
        const texts = await page.evaluate(measureText);
        expect(texts.length).toBeGreaterThan(0);
        const tooSmall = texts.filter(({ px }) => px < LEAST_PX);
        expect.soft(tooSmall, `beside "${words}"`).toEqual([]);
      }
      async function checkBehind(button: string | RegExp, words: string, closeWith?: string) {
        await screens.press(button);
        await check(words);
        if (closeWith) await screens.press(closeWith);
      }

      await page.goto('/');
      await checkBehind('Send me a sign-in link', 'Type a whole e-mail address');
      await checkBehind('Language, English', 'Nederlands', 'Close');
      const { link } = await screens.askForMail();
      await check('Six-digit code');
      await page.goto(link);
      await check('One more step');
      await checkBehind('Sign in', 'Choose your first wing');
      await screens.createOurFamily();
      await check('Drag to look around');

      await checkBehind('List view', 'Nothing hangs in this room yet.');
      await checkBehind('Hang a photo', 'Show it as');
      await checkBehind('Save', 'Choose a photo first.');
      await checkBehind(/^Room, /, 'Choose a room', 'Close');
      await screens.hang({ photo: await smallPhoto(), title: 'Oma', story: 'Hers.', date: '1962' });
      await checkBehind('Oma, 1962', 'Hers.');
      await checkBehind('Delete', 'Delete this memory?', 'Keep it');
      await checkBehind('Edit', 'Edit this memory', 'Back');
      await expect(screens.heading('Oma')).toBeVisible();
      await screens.press('Back');
      await check('1 memory');
      await checkBehind('3D view', 'Open');
      await checkBehind(/, Go to a room$/, 'Entrance hall');

      await checkBehind('Go to the overview', 'Enter the palace');
      await checkBehind('Rename the palace', 'Palace name', 'Close');
      await checkBehind('Edit the wing Roots', 'Wing name', 'Close');
      await checkBehind('Add a room to Roots', 'Room name', 'Close');
      await checkBehind('Add a wing', 'Add this wing', 'Close');
      for (const [tab, words] of Object.entries({
        People: 'Who belongs in your story?',
        Record: 'A new interview',
        Settings: 'Storage',
      })) {
        await screens.press(screens.find('tab', tab));
        await check(words);
      }
      await page.goto(`/app/rooms/${crypto.randomUUID()}`);
      await check('This door is closed');
    });
  });
}
