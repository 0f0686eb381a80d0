import {
  ERROR_STATUS,
  FIELD_PROBLEMS,
  LOCALES,
  parseTypedDate,
  TYPED_DATE_PROBLEMS,
  WING_THEMES,
} from '@palace/domain';
import { describe, expect, test } from 'vitest';

import { loadText } from './index';

function flatten(tree, path = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
}

const blanksOf = text => (text.match(/{{\w+}}/g) ?? []).sort();
const shapeOf = text =>
  Object.fromEntries(flatten(text).map(([key, value]) => [key, blanksOf(value)]));

const english = await loadText('en');

describe.each(LOCALES)('%s', async locale => {
  const text = await loadText(locale);

  test('has every key that English has, with the same blanks, and none empty', () => {
    expect(shapeOf(text)).toEqual(shapeOf(english));
    expect(flatten(text).filter(([, value]) => !value.trim())).toEqual([]);
  });

  test('explains every refusal and every field problem', () => {
    expect(Object.keys(text.app.problem)).toEqual(
      expect.arrayContaining(Object.keys(ERROR_STATUS)),
    );
    expect(Object.keys(text.app.field)).toEqual(
      expect.arrayContaining([...FIELD_PROBLEMS, ...TYPED_DATE_PROBLEMS]),
    );
  });

  test('gives every wing eight room names and twelve short prompts, all different', () => {
    for (const theme of WING_THEMES) {
      const { roomNames, prompts } = text.wings[theme];
      expect(new Set(roomNames).size).toBe(8);
      expect(new Set(prompts).size).toBe(12);
      expect(prompts.filter(prompt => prompt.length > 40)).toEqual([]);
    }
  });

  test('gives an example date that is understood', () => {
    const [example] = /14.*1962/.exec(text.app.form.dateHint);
    expect(parseTypedDate(example, locale)).toEqual({ value: '1962-07-14' });
  });
});

test.each(LOCALES.filter(locale => locale !== 'en'))(
  '%s leaves no sentence in English',
  async locale => {
    const inEnglish = Object.fromEntries(flatten(english));
    const same = flatten(await loadText(locale)).filter(
      ([key, value]) => value === inEnglish[key] && value.includes(' '),
    );
    expect(same.map(([key]) => key)).toEqual(['app.common.product']);
  },
);
