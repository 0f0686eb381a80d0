import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';

import { voice } from '../server/test/recordings';
import { temporaryFiles } from './support/disk';
import { launch, press, sceneIsTold, sceneSays, type } from './support/phone';
import { restart } from './support/restart';
import { newOwner, server } from './support/server';
import { players, recorder } from './support/sound';

const HOME = 'What do you remember of the first place where you lived?';
const CARE = 'Who looked after you when you were small?';
const SAVED = 'This answer is saved.';

beforeAll(async () => {
  recorder.heard = await voice();
});

const realFetch = global.fetch;
afterEach(() => {
  global.fetch = realFetch;
});

function refuse(path, status, code) {
  global.fetch = async (url, options) =>
    path.test(url) ? new Response(JSON.stringify({ code }), { status }) : realFetch(url, options);
}

async function openInterview() {
  const owner = await newOwner();
  const person = await owner.api('POST', '/people', { palaceId: owner.palace.id, name: 'Anna' });
  const { id } = await owner.api('POST', '/interviews', {
    personId: person.id,
    topic: 'childhood',
  });
  await launch(owner, `/app/interviews/${id}`);
  await screen.findByText(HOME);
  return { ...owner, answers: async () => (await owner.api('GET', `/interviews/${id}`)).answers };
}

async function speak(...buttons) {
  for (const button of buttons.length ? buttons : ['Record the answer']) await press(button);
  await screen.findByRole('button', { name: 'Stop recording' });
  await act(async () => recorder.reach(2));
}

async function answer(...buttons) {
  await speak(...buttons);
  await press('Stop recording');
  await screen.findByRole('button', { name: 'Listen to the answer' });
}

const keptAnswers = async () =>
  (await AsyncStorage.getAllKeys()).filter(key => key.startsWith('answer:'));

test('two answers become a memory that plays one after the other', async () => {
  const owner = await openInterview();
  await answer();
  await press('Next question');
  await screen.findByText(CARE);
  await answer();
  await press('Finish');
  await press('Save as a memory');
  await press(new RegExp(`^${owner.room.title},`));
  await press('Save as a memory');
  await sceneIsTold({ type: 'show', space: { exhibits: [{}] } });
  expect(await keptAnswers()).toEqual([]);

  const [{ id }] = await owner.api('GET', `/rooms/${owner.room.id}/memories`);
  const answers = await waitFor(async () => {
    const all = await owner.api('GET', `/memories/${id}/answers`);
    expect(all).toMatchObject(
      [HOME, CARE].map(question => ({ question, recording: { status: 'ready' } })),
    );
    return all;
  });
  await sceneSays({ type: 'chosen', stop: { kind: 'exhibit', id } });
  await press('Listen to the answer');
  for (const { recording } of answers) {
    const { source, paused, onEnd } = players.at(-1).props;
    expect([paused, source.uri]).toEqual([false, expect.stringContaining(recording.id)]);
    expect((await fetch(source.uri, { headers: source.headers })).status).toBe(200);
    await act(async () => onEnd());
  }
  expect(players.at(-1).props.paused).toBe(true);
});

test('in a full palace the note goes up, and both takes wait until there is room', async () => {
  const owner = await openInterview();
  refuse(/upload-intent/, 413, 'quota_exceeded');
  await answer();
  await answer('Record again', 'Replace the recording');
  await type('Note', 'A farm by the dyke.');
  await screen.findByRole('button', { name: 'Upgrade to Keeper' });
  await waitFor(async () =>
    expect(await owner.answers()).toMatchObject([{ note: 'A farm by the dyke.', recording: null }]),
  );

  global.fetch = realFetch;
  await press('See what is waiting');
  await press('Try now');
  await screen.findByText(SAVED);
  const [{ earlierRecordings }] = await owner.answers();
  expect(earlierRecordings).toHaveLength(1);
  await press(/^Put back the earlier one/);
  await waitFor(async () =>
    expect((await owner.answers())[0].recording.id).toBe(earlierRecordings[0].id),
  );
});

test('a session that ends in mid-recording loses nothing, and the next sign-in sends it', async () => {
  const owner = await openInterview();
  await speak();
  refuse(/\/answers\//, 401, 'signed_out');
  await type('Note', 'A farm by the dyke.');
  await screen.findByLabelText('E-mail address');
  await waitFor(async () => {
    const [key] = await keptAnswers();
    expect(JSON.parse(await AsyncStorage.getItem(key)).voices).toHaveLength(1);
  });

  global.fetch = realFetch;
  await type('E-mail address', owner.email);
  const { code } = await server.mailAfter(() => press('Send me a sign-in link'));
  await type('Six-digit code', code);
  await press('Sign in');
  await waitFor(async () =>
    expect(await owner.answers()).toMatchObject([
      { note: 'A farm by the dyke.', recording: { id: expect.any(String) } },
    ]),
  );
});

test('signing out asks about an answer that is unsent, and can discard it', async () => {
  await openInterview();
  refuse(/upload-intent/, 503, 'busy');
  await answer();
  await screen.findByRole('button', { name: 'See what is waiting' });
  await restart(undefined, '/app');
  await press('Settings', 'tab');
  await press('Sign out');
  await screen.findByText('1 waiting to upload');
  await press('Discard it and sign out');
  await screen.findByLabelText('E-mail address');
  expect(await keptAnswers()).toEqual([]);
  await waitFor(async () => expect(await temporaryFiles()).toEqual([]));
});

test('a take that a full phone cannot keep is said to be at risk, and is still sent', async () => {
  const owner = await openInterview();
  refuse(/\/answers\//, 503, 'busy');
  jest.spyOn(BlobUtil.fs, 'cp').mockRejectedValueOnce(new Error('No space left on device'));
  await answer();
  await screen.findByText(/Leave the app open until it has been uploaded/);
  global.fetch = realFetch;
  await press('See what is waiting');
  await press('Try now');
  await screen.findByText(SAVED);
  expect((await owner.answers())[0].recording.seconds).toBeCloseTo(2, 0);
});

test('deleting asks first, and restoring brings the answers back', async () => {
  await openInterview();
  await type('Note', 'A farm by the dyke.');
  await press('Delete this interview');
  await press('Delete the interview');
  await press('Restore Anna on childhood');
  await press('Anna on childhood, Continue · 1 answer');
  expect(await screen.findByDisplayValue('A farm by the dyke.')).toBeOnTheScreen();
});
