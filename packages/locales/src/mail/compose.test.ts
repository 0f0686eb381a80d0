import { expect, test } from 'vitest';

import { composeMail } from './compose';

test('a name with markup and line breaks stays one line of text', () => {
  const name = '<b>Anna</b>\r\nBcc: x@example.com';
  expect(composeMail('en', `From ${name}`, [name])).toEqual({
    subject: 'From <b>Anna</b> Bcc: x@example.com',
    text: '<b>Anna</b> Bcc: x@example.com',
    html: expect.stringContaining('<p>&#60;b&#62;Anna&#60;/b&#62; Bcc: x@example.com</p>'),
  });
});
