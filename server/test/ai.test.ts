import type { ServerResponse } from 'node:http';

import { NOTE_MAX_CHARS } from '@palace/domain';
import { loadQuestions } from '@palace/locales/questions';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { readConfig } from '../src/infra/config';
import { must } from './client';
import { becomeKeeper, interviewIn } from './interviewing';
import { type Behaviour, says, startModelStandIn } from './model-stand-in';
import type { PalaceServer } from './palace-server';
import { newOwner, outcome, serverForFile, serverForTest } from './with-server';

const model = await startModelStandIn();
afterAll(model.close);
const env = { AI_URL: model.url, AI_MODEL: 'small', AI_KEY: 'sesame' };
const server = await serverForFile({ env });
beforeEach(() => {
  model.requests = [];
});

const [{ id: questionId, followUp }] = (await loadQuestions('nl')).childhood;
const note = 'We skated to Giethoorn.';
const PREPARED = { question: followUp, source: 'prepared' };
const SET_OUT = { story: `Why 0?\n${note}`, source: 'notes' };

async function interviewed(on: PalaceServer, isKeeper = true) {
  const home = await newOwner(on);
  const { path, answer } = await interviewIn(home);
  must(await answer(0, { questionId, note }));
  if (isKeeper) await becomeKeeper(home);
  return {
    answer,
    ask: (position = 0) => home.owner.post(`${path}/follow-up`, { position, locale: 'nl' }),
    draft: () => home.owner.post(`${path}/draft`),
  };
}

test('a free user is refused, and the model hears nothing', async () => {
  const { ask, draft } = await interviewed(server, false);
  expect([await ask(), await draft()].map(outcome)).toEqual(Array(2).fill('403 keeper_only'));
  expect(model.requests).toEqual([]);
});

test('a Keeper gets the model’s question and story, asked for in their language', async () => {
  const { ask, draft } = await interviewed(server);
  model.behaviour = says('Wie ging er mee?');
  expect(must(await ask())).toEqual({ question: 'Wie ging er mee?', source: 'model' });
  model.behaviour = says('We skated.\n\nIt was cold.');
  expect(must(await draft())).toEqual({ story: 'We skated.\n\nIt was cold.', source: 'model' });
  expect(model.requests).toMatchObject(
    ['Dutch', 'English'].map(language => ({
      url: '/v1/chat/completions',
      authorization: 'Bearer sesame',
      body: {
        model: 'small',
        stream: false,
        messages: [
          { role: 'system', content: expect.stringContaining(language) },
          { role: 'user', content: expect.stringContaining(note) },
        ],
      },
    })),
  );
});

test.each([
  says('<think>What now?</think>\n\nWho came along?'),
  says('What now?\n</think>Who came along?'),
  says('Who came along?', 'stop', { reasoning_content: 'What now?', reasoning: 'What now?' }),
  says('Here is a question:\n\n**“Who came along?”**'),
])('only the question is kept of a reply (%#)', async behaviour => {
  model.behaviour = behaviour;
  expect(must(await (await interviewed(server)).ask()).question).toBe('Who came along?');
});

test.each<[string, Behaviour, string]>([
  ['an error', response => response.writeHead(400).end(note), 'answered 400'],
  ['a redirect', response => response.writeHead(307, { location: '/on' }).end(), 'answered 307'],
  ['no JSON', response => response.end(note), 'no chat completion'],
  ['a broken line', response => response.destroy(), 'can’t be reached'],
  ['no text', says(null), 'empty'],
  ['nothing but reasoning', says('<think>Who came along?'), 'empty'],
  ['a cut reply', says('Who came? And', 'length'), 'cut short'],
  ['a huge reply', says('Who? '.repeat(100_000)), 'too large'],
])('%s gives the prepared texts, and logs no note', async (_, behaviour, cause) => {
  const { ask, draft } = await interviewed(server);
  model.behaviour = behaviour;
  expect([must(await ask()), must(await draft())]).toEqual([PREPARED, SET_OUT]);
  expect(model.requests).toHaveLength(2);
  const faults = server.faults.splice(0);
  expect(faults).toEqual(Array(2).fill(expect.stringContaining(cause)));
  expect([...faults, ...server.printed].join()).not.toContain('skated');
});

test('a silent model is not waited for', async () => {
  const own = await serverForTest({ env });
  own.config.model!.timeLimitMs = 100;
  model.behaviour = () => {};
  expect(must(await (await interviewed(own)).draft())).toEqual(SET_OUT);
  expect(own.faults).toEqual([expect.stringContaining('in time')]);
});

test('two calls run at once, eight wait, and the next gets the notes', async () => {
  const { draft } = await interviewed(server);
  const held: ServerResponse[] = [];
  model.behaviour = response => held.push(response);
  const drafts = Array.from({ length: 11 }, async () => must(await draft()));
  expect(await Promise.race(drafts)).toEqual(SET_OUT);
  await vi.waitFor(() => expect(held).toHaveLength(2), 20_000);
  model.behaviour = says('A story.');
  held.forEach(model.behaviour);
  expect((await Promise.all(drafts)).filter(({ source }) => source === 'model')).toHaveLength(10);
});

test('with no notes or too many, the model is not asked and no note is dropped', async () => {
  const { answer, ask, draft } = await interviewed(server);
  must(await answer(0, { note: ' ' }));
  must(await answer(1));
  expect(must(await ask())).toEqual(PREPARED);
  expect(must(await ask(1))).toEqual({ question: null, source: 'prepared' });
  expect(must(await draft())).toEqual({ story: '', source: 'notes' });

  const long = 'a'.repeat(NOTE_MAX_CHARS);
  for (const position of [0, 1]) must(await answer(position, { note: long }));
  expect(must(await draft())).toEqual({
    story: `Why 0?\n${long}\n\nWhy 1?\n${long}`,
    source: 'notes',
  });
  expect(model.requests).toEqual([]);
});

test('with no model a Keeper gets the prepared texts, twenty times a minute', async () => {
  const { ask, draft } = await interviewed(await serverForTest());
  for (let call = 0; call < 20; call++) expect(must(await ask())).toEqual(PREPARED);
  expect(outcome(await ask())).toBe('429 rate_limited');
  expect(must(await draft())).toEqual(SET_OUT);
});

test.each(['', '/', '/v1', '/v1/', '/v1/chat/completions'])('AI_URL may end in “%s”', ending => {
  expect(readConfig({ AI_URL: model.url + ending }, '').model?.endpoint).toBe(
    `${model.url}/v1/chat/completions`,
  );
});

test.each(['localhost:11434', 'http://anna:secret@localhost'])('AI_URL=%s stops the start', url => {
  expect(() => readConfig({ AI_URL: url }, '')).toThrow(/^AI_URL: must/);
});
