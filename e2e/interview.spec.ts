import { require as load } from 'tsx/cjs/api';

import { chromiumLaunch } from '../scripts/lib/chromium.mjs';
import { expect, keepSignedIn, test } from './support/fixtures';
import { must, startPalaceServer } from './support/project';

const { says, startModelStandIn } = load('../server/test/model-stand-in.ts', import.meta.url);

const HOME = 'What do you remember of the first place where you lived?';
const CARE = 'Who looked after you when you were small?';
const OUTSIDE = 'What did you see when you stepped out of the door?';
const FOOD = 'What did you eat on an ordinary day?';
const SAVED = 'This answer is saved.';

const launch = chromiumLaunch();
test.use({
  launchOptions: { ...launch, args: [...launch.args, '--use-fake-device-for-media-stream'] },
  expectedError: /ERR_INTERNET_DISCONNECTED|ERR_FAILED/,
});

// Software WebGL would only slow these down. A blank tab has no storage.
test.beforeEach(({ context }) =>
  context.addInitScript(() => {
    if (location.host)
      localStorage.setItem('preferences', '{"state":{"prefersList":true},"version":0}');
  }),
);

async function begin(screens, url = '') {
  await screens.page.goto(`${url}/app/record`);
  await screens.press('Begin the interview');
  await screens.field('Name').fill('Anna');
  await screens.press('Add “Anna”, Someone new');
  await expect(screens.heading(HOME)).toBeVisible();
}

async function speak(screens, seconds) {
  await screens.press('Record the answer');
  await expect(screens.page.getByRole('timer')).not.toHaveText(
    new RegExp(`^0:0[0-${seconds - 1}]$`),
  );
}

async function upgrade(screens, url = '') {
  await screens.page.goto(`${url}/app/settings`);
  await screens.press('Upgrade to Keeper');
  await screens.press('Switch to Keeper');
  await expect(screens.page.getByRole('dialog')).toBeHidden();
}

test('check 8: a free user gets the fixed questions and no follow-up, and a Keeper gets one', async ({
  page,
  context,
  owner,
  screens,
}) => {
  // Whatever is not in the list is denied.
  await context.grantPermissions([]);
  await owner.createPalace();
  const asked: string[] = [];
  page.on('request', request => asked.push(request.url()));
  await begin(screens);
  await expect(page.getByText(/may not use the microphone/)).toBeVisible();
  await expect(screens.button('Record the answer')).toBeHidden();
  await screens.field('Note').fill('A farm by the dyke.');
  await expect(page.getByText(SAVED)).toBeVisible();
  await expect(page.getByText(/follow-up/i)).toBeHidden();
  await screens.press('Finish');
  await expect(screens.field('Story')).toBeVisible();
  await expect(screens.button(/^Draft the story/)).toBeHidden();
  expect(asked.filter(url => url.endsWith('/follow-up'))).toEqual([]);

  await upgrade(screens);
  await screens.press(screens.find('tab', 'Record'));
  await screens.press('Anna on childhood, Continue · 1 answer');
  await expect(page.getByText('A prepared follow-up question')).toBeVisible();
  await expect(page.getByText(/\bAI\b/)).toBeHidden();
  await screens.press('Answer this too');
  await expect(
    screens.heading('Which sound or smell takes you straight back there?'),
  ).toBeVisible();
  await screens.field('Note').fill('Wet hay.');
  await screens.press('Finish');
  await screens.press('Draft the story from the notes');
  await expect(screens.field('Story')).toHaveValue(/A farm by the dyke\.[^]*Wet hay\./);
  await expect(page.getByText('This draft is your notes, set out in order.')).toBeVisible();
});

test('a slow model holds nothing up, is called AI, and overwrites no typed story', async ({
  page,
  context,
  screens,
}) => {
  const model = await startModelStandIn();
  const unanswered = new Promise(resolve => (model.behaviour = resolve));
  const server = await startPalaceServer({ env: { AI_URL: model.url, AI_MODEL: 'stand-in' } });
  try {
    const owner = await server.signIn();
    await owner.createPalace();
    await keepSignedIn(context, server.url, owner.cookie);
    await upgrade(screens, server.url);
    await begin(screens, server.url);
    await screens.field('Note').fill('A farm by the dyke.');
    await expect(page.getByText(/^Looking for a follow-up question/)).toBeVisible();
    await screens.press('Next question');
    await expect(screens.heading(CARE)).toBeVisible();
    model.behaviour = says('What did your aunt cook?');
    model.behaviour(await unanswered);
    await screens.field('Note').fill('My aunt.');
    await expect(page.getByText('A follow-up question, written by AI')).toBeVisible();
    await expect(page.getByText('What did your aunt cook?')).toBeVisible();

    const story = 'I grew up on a farm by the dyke, where my aunt looked after me.';
    model.behaviour = says(story);
    await screens.press('Finish');
    await screens.field('Story').fill('Told at the kitchen table.');
    await screens.press('Draft the story from the notes');
    await expect(page.getByText(/^AI wrote this draft/)).toBeVisible();
    await expect(screens.field('Story')).toHaveValue('Told at the kitchen table.');
    await screens.press('Add it below my text');
    await expect(screens.field('Story')).toHaveValue(`Told at the kitchen table.\n\n${story}`);
  } finally {
    model.close();
    await server.close();
  }
});

test('a whole interview outlasts a lost network and reloads, one in mid-recording, and plays in order', async ({
  page,
  context,
  owner,
  screens,
}) => {
  await context.grantPermissions(['microphone']);
  page.on('dialog', question => question.accept());
  const { room } = await owner.createPalace();
  await begin(screens);

  await page.route('**/interviews/*/answers/*', route => route.abort());
  await speak(screens, 2);
  await screens.press('Stop recording');
  await screens.field('Note').fill('A farm by the dyke.');
  await expect(
    page.getByRole('status').getByText(/^1 answer is safe on this device/),
  ).toBeVisible();
  await screens.press('Next question');
  await screens.press('Skip');
  await expect(screens.heading(OUTSIDE)).toBeVisible();
  await speak(screens, 7);
  await page.reload();

  await expect(screens.heading(OUTSIDE)).toBeVisible();
  await expect(
    page.getByRole('status').getByText(/^2 answers are safe on this device/),
  ).toBeVisible();
  await screens.press('Listen to the answer');
  const audio = page.locator('audio');
  await expect.poll(() => audio.evaluate(element => element.currentTime)).toBeGreaterThan(0);
  await page.unroute('**/interviews/*/answers/*');
  await context.setOffline(true);
  await context.setOffline(false);
  await expect(page.getByText(SAVED)).toBeVisible();

  // The browser's own Back, while the microphone is on.
  await screens.press('Next question');
  await screens.press('Stop for now');
  await screens.press(/^Anna on childhood, Continue/);
  await expect(screens.heading(FOOD)).toBeVisible();
  await speak(screens, 2);
  await page.goBack();
  await screens.press('Anna on childhood, Continue · 3 answers');

  await screens.press('Finish');
  await screens.field('Story').fill('Told at the kitchen table.');
  await screens.press('Back');
  await screens.press('Finish');
  await expect(screens.field('Story')).toHaveValue('Told at the kitchen table.');
  await page.reload();
  await screens.press('Finish');
  await expect(screens.field('Story')).toHaveValue('Told at the kitchen table.');
  await screens.press('Room, Choose a room');
  await screens.press(new RegExp(`^${room.title},`));
  await screens.press('Save as a memory');
  await expect(page).toHaveURL(`/app/rooms/${room.id}`);

  const [memory] = must(await owner.get(`/rooms/${room.id}/memories`));
  expect(memory).toMatchObject({ title: 'Anna on childhood', story: 'Told at the kitchen table.' });
  const answers = must(await owner.get(`/memories/${memory.id}/answers`));
  expect(answers.map(({ question }) => question)).toEqual([HOME, OUTSIDE, FOOD]);
  await expect
    .poll(async () =>
      must(await owner.get(`/memories/${memory.id}/answers`)).map(each => each.recording.status),
    )
    .toEqual(['ready', 'ready', 'ready']);

  await page.goto(`/app/people/${memory.personIds[0]}`);
  await screens.press(/^Anna on childhood, .* 3 answers$/);
  await expect(page.getByText('A farm by the dyke.')).toBeVisible();
  await audio.evaluate(element => {
    window.heard = [];
    element.addEventListener('ended', () => window.heard.push(element.currentSrc));
  });
  await screens.press('Listen to the answer');
  await expect
    .poll(() => page.evaluate(() => window.heard))
    .toEqual(answers.map(({ recording }) => expect.stringContaining(recording.id)));
});
