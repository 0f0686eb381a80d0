import type { Locale } from '@palace/domain';

export interface Mail {
  subject: string;
  text: string;
  html: string;
}

/** A paragraph, a link that shows as a button, or a code in large type. */
export type Block = string | { link: string; label: string } | { code: string };

const PAGE_STYLE = 'max-width:32em;margin:0 auto;padding:24px;font:20px/1.5 sans-serif';
const BUTTON_STYLE =
  'display:inline-block;padding:16px 32px;border-radius:14px;background:#327b59;color:#fff;font-weight:bold;text-decoration:none';
const CODE_STYLE = 'font-size:36px;font-weight:bold;letter-spacing:6px';

const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, mark => `&#${mark.charCodeAt(0)};`);

/** So that a name with line breaks in it can pose neither as a header nor as a paragraph of ours. */
const oneLine = (text: string): string => text.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ');

function asText(block: Block): string {
  if (typeof block === 'string') return oneLine(block);
  return 'link' in block ? block.link : block.code;
}

function asHtml(block: Block): string {
  const text = escapeHtml(asText(block));
  if (typeof block === 'string') return `<p>${text}</p>`;
  if ('code' in block) return `<p style="${CODE_STYLE}">${text}</p>`;
  return `<p><a href="${text}" style="${BUTTON_STYLE}">${escapeHtml(block.label)}</a></p>`;
}

/** Every mail is made here, so whatever people typed stays text in all three of its parts. */
export function composeMail(locale: Locale, subject: string, blocks: Block[]): Mail {
  return {
    subject: oneLine(subject),
    text: blocks.map(asText).join('\n\n'),
    html: [`<div lang="${locale}" style="${PAGE_STYLE}">`, ...blocks.map(asHtml), '</div>'].join(
      '\n',
    ),
  };
}
