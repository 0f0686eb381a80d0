import {
  ERROR_STATUS,
  FIELD_PROBLEMS,
  LOCALES,
  parseTypedDate,
  TYPED_DATE_PROBLEMS,
  WING_THEMES,
} from '@palace/domain';
import { createInstance } from 'i18next';
import { describe, expect, test } from 'vitest';

import { loadText, withOrdinalDay } from './index';
import {
  archiveText,
  exportMail,
  invitationMail,
  legacyMail,
  notInvitedMail,
  passkeyAddedMail,
  signInMail,
} from './mail';
import { en as legacyText } from './mail/legacy/en';
import { loadQuestions } from './questions';

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

/** Every mail, written with blanks for its facts so that it reads like any other text. */
function mailsIn(locale) {
  const person = { displayName: '{{name}}', email: '{{email}}' };
  const facts = {
    inviter: person,
    owner: person,
    links: { palace: '{{link}}', verifying: '{{link}}' },
    endsAt: Date.UTC(2030, 4, 1),
    ...Object.fromEntries(
      ['palace', 'room', 'verifier', 'firstHeir', 'link', 'code'].map(key => [key, `{{${key}}}`]),
    ),
  };
  const letters = Object.keys(legacyText.letters({}));
  const mails = {
    signIn: signInMail(locale, facts),
    notInvited: notInvitedMail(locale),
    passkey: passkeyAddedMail(locale, facts.link),
    viewer: invitationMail(locale, { ...facts, role: 'viewer' }),
    contributor: invitationMail(locale, { ...facts, role: 'contributor' }),
    exported: exportMail(locale, { ...facts, status: 'ready', damagedCount: 1 }),
    notExported: exportMail(locale, { ...facts, status: 'failed' }),
    ...Object.fromEntries(letters.map(letter => [letter, legacyMail(locale, letter, facts)])),
  };
  return Object.entries(mails).map(([name, { subject, text, html }]) => [
    name,
    [subject, ...text.split('\n\n'), ...(/(?<=">)[^<]+(?=<\/a>)/.exec(html) ?? [])],
  ]);
}

async function everythingIn(locale) {
  const { app, wings } = await loadText(locale);
  return flatten({
    ...app,
    wings,
    questions: await loadQuestions(locale),
    mail: Object.fromEntries(mailsIn(locale)),
    archive: archiveText(locale),
  }).filter(([key]) => !key.endsWith('.id'));
}

const BLANK = /{{[^}]+}}/g;
const wordsOf = text => text.replace(BLANK, '').match(/\p{L}{2,}/gu) ?? [];
const shapeOf = texts =>
  Object.fromEntries(texts.map(([key, text]) => [key, [...new Set(text.match(BLANK))].sort()]));

/** Words that a language shares with English. */
const SHARED_WORDS = {
  nl: 'album interview interviews partner passkeys sport',
  de: 'album form interview interviews name passkeys sport',
  fr: 'album date hall invitations note parent passions pause portraits',
  es: '',
};

const WRONG_MARKS = {
  en: /[„«»‘]/,
  nl: /[„“”«»]/,
  de: /[”«»‘]/,
  fr: /[„“”‘]|[^\u00a0][?!:;»]|«[^\u00a0]/,
  es: /[„“”‘]|^[^¿]*\?/,
};

const FAMILIAR = {
  nl: /^(je|jij|jou|jouw|jullie)$/i,
  de: /^(du|dich|dir|dein\w*|euch)$/i,
  fr: /^(tu|toi|ton|ta|tes)$/i,
  es: /^(tú|tu|tus|te|ti|os)$/i,
};

/** Terms that the glossary in docs/languages.md decided against. */
const OFF_GLOSSARY = {
  nl: /gesproken bericht|toegangssleutel|bewerk/i,
  de: /besucher|zimmer/i,
  fr: /pièce|récit/i,
  es: /dueñ|habitaci|recientemente/i,
};

/** A text, and the button or screen that it names. */
const NAMED = [
  ['problem.bin_full', 'bin.title'],
  ['bin.consequence', 'bin.title'],
  ['bin.consequence', 'tabs.Settings'],
  ['bin.fullQuestion', 'bin.title'],
  ['form.replacing', 'bin.title'],
  ['form.replacing', 'tabs.Settings'],
  ['deletion.warning', 'bin.title'],
  ['person.portraitGoes', 'bin.title'],
  ['archive.folders.deleted', 'bin.title'],
  ['person.noMemories', 'people.inMemory'],
  ['verifier.notNamed', 'tabs.Settings'],
  ['stillHere.stopped', 'tabs.Settings'],
  ['mail.warning.5', 'stillHere.yes'],
];

const english = await everythingIn('en');

describe.each(LOCALES)('%s', async locale => {
  const { app, wings } = await loadText(locale);
  const texts = await everythingIn(locale);
  const byKey = Object.fromEntries(texts);
  const keysWhere = holds => texts.filter(([key, text]) => holds(text, key)).map(([key]) => key);

  test('has every text that English has, with the same blanks, and none empty', () => {
    expect(shapeOf(texts)).toEqual(shapeOf(english));
    expect(keysWhere(text => !text.trim() || text.includes('undefined'))).toEqual([]);
  });

  test('has a text for every count, and writes the count its own way', async () => {
    const t = await createInstance().init({
      lng: locale,
      resources: { [locale]: { translation: app } },
    });
    const plurals = keysWhere((_, key) => /_(zero|one|other)$/.test(key));
    for (const key of new Set(plurals.map(form => form.replace(/_[a-z]+$/, '')))) {
      for (const count of [0, 1, 2, 1e6]) expect(t(key, { count })).not.toBe(key);
    }
    expect(keysWhere(text => text.includes('{{count}}'))).toEqual([]);
    expect(t('count.memories', { count: 12_345 })).toContain((12_345).toLocaleString(locale));
  });

  test('uses its own quotation marks and spacing', () => {
    expect(keysWhere(text => /['"]|\.\.\.| {2}|^\s|\s$/.test(text))).toEqual([]);
    expect(keysWhere(text => WRONG_MARKS[locale].test(text))).toEqual([]);
  });

  test('names buttons and screens as they are labelled', () => {
    expect(NAMED.filter(([text, label]) => !byKey[text].includes(byKey[label]))).toEqual([]);
  });

  test('explains every refusal and every field problem', () => {
    expect(Object.keys(app.problem)).toEqual(expect.arrayContaining(Object.keys(ERROR_STATUS)));
    expect(Object.keys(app.field)).toEqual(
      expect.arrayContaining([...FIELD_PROBLEMS, ...TYPED_DATE_PROBLEMS]),
    );
  });

  test('gives every wing eight room names and twelve short prompts, all different', () => {
    for (const theme of WING_THEMES) {
      const { roomNames, prompts } = wings[theme];
      expect(new Set(roomNames).size).toBe(8);
      expect(new Set(prompts).size).toBe(12);
      expect(prompts.filter(prompt => prompt.length > 40)).toEqual([]);
    }
  });

  test('gives an example date that is understood', () => {
    const [example] = /14.*1962/.exec(app.form.dateHint);
    expect(parseTypedDate(example, locale)).toEqual({ value: '1962-07-14' });
  });

  if (locale === 'en') return;

  test('leaves nothing in English', () => {
    const inEnglish = Object.fromEntries(english);
    const shared = SHARED_WORDS[locale].split(' ');
    const isShared = text => wordsOf(text).every(word => shared.includes(word.toLowerCase()));
    expect(keysWhere((text, key) => text === inEnglish[key] && !isShared(text))).toEqual([
      'common.product',
    ]);
  });

  test('is polite, but for the message that users send to their own family', () => {
    const familiar = keysWhere(text => wordsOf(text).some(word => FAMILIAR[locale].test(word)));
    expect(familiar.filter(key => key !== 'access.message')).toEqual([]);
  });

  test('keeps to the glossary', () => {
    expect(keysWhere(text => OFF_GLOSSARY[locale].test(text))).toEqual([]);
  });
});

test('French puts no name where a vowel would shorten the word before it', async () => {
  const broken = (await everythingIn('fr')).filter(([, text]) =>
    /\b(de|que) {{(names?|email|room|title|palace|verifier|\w*[hH]eir)}}/.test(text),
  );
  expect(broken).toEqual([]);
});

test('French writes the first of a month as an ordinal, in mail too, and reads it back', () => {
  expect(Object.fromEntries(mailsIn('fr')).reminder[0]).toContain('le 1er mai 2030');
  expect(withOrdinalDay('11 mai 2030', 'fr')).toBe('11 mai 2030');
  expect(parseTypedDate('1er mai 1962', 'fr')).toEqual({ value: '1962-05-01' });
});
