import { LOCALES } from '@palace/domain';
import { expect, test } from 'vitest';

import { signInMail } from '.';

const offer = { link: 'https://palace.example/app/sign-in?token=a"><b>', code: '012345' };

test.each(LOCALES)('the mail in %s holds the link, the code and how long they last', locale => {
  const { text, html } = signInMail(locale, offer);
  expect(text.split('\n')).toEqual(expect.arrayContaining([offer.link, offer.code]));
  expect(text).toContain('30');
  expect(html).toContain(offer.code);
  expect(html).not.toContain('<b>');
});

test('no language borrows another’s words', () => {
  expect(new Set(LOCALES.map(locale => signInMail(locale, offer).subject)).size).toBe(
    LOCALES.length,
  );
});
