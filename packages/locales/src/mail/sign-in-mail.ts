import { type Locale, SIGN_IN_VALID_MINUTES } from '@palace/domain';

import { SIGN_IN_TEXT } from './sign-in-text';

export interface Mail {
  subject: string;
  text: string;
  html: string;
}

const PAGE_STYLE = 'max-width:32em;margin:0 auto;padding:24px;font:20px/1.5 sans-serif';
const BUTTON_STYLE =
  'display:inline-block;padding:16px 32px;border-radius:14px;background:#327b59;color:#fff;font-weight:bold;text-decoration:none';
const CODE_STYLE = 'font-size:36px;font-weight:bold;letter-spacing:6px';

const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, mark => `&#${mark.charCodeAt(0)};`);

export function signInMail(locale: Locale, { link, code }: { link: string; code: string }): Mail {
  const { subject, openLink, button, orTypeCode, validFor, notYou } = SIGN_IN_TEXT[locale];
  const closing = `${validFor(SIGN_IN_VALID_MINUTES)}\n${notYou}`;
  return {
    subject,
    text: [openLink, link, orTypeCode, code, closing].join('\n\n'),
    html: `<div lang="${locale}" style="${PAGE_STYLE}">
<p>${openLink}</p>
<p><a href="${escapeHtml(link)}" style="${BUTTON_STYLE}">${button}</a></p>
<p>${orTypeCode}</p>
<p style="${CODE_STYLE}">${code}</p>
<p>${closing}</p>
</div>`,
  };
}
