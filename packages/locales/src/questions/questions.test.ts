import { LOCALES } from '@palace/domain';
import { expect, test } from 'vitest';

import { loadQuestions } from './index';

const idsOf = questions => Object.values(questions).map(list => list.map(({ id }) => id));

test('every language asks the same ten questions a topic, each in words of its own', async () => {
  const languages = await Promise.all(LOCALES.map(loadQuestions));
  for (const questions of languages) {
    expect(idsOf(questions)).toEqual(idsOf(languages[0]));
    expect(idsOf(questions).map(ids => ids.length)).toEqual([10, 10, 10, 10]);
  }
  const sentences = languages
    .flatMap(questions => Object.values(questions).flat())
    .flatMap(({ text, followUp }) => [text, followUp]);
  expect(new Set(sentences).size).toBe(LOCALES.length * 40 * 2);
  expect(sentences.filter(sentence => !/^.{10,90}[?.]$/.test(sentence))).toEqual([]);
});
