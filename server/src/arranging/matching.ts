import { type FoundMemory, plainText } from '@palace/domain';

const EXCERPT_WORDS = { before: 5, after: 14 };
const EXCERPT_MAX_CHARS = 240;

type Dated = Pick<FoundMemory, 'id' | 'title' | 'dateValue'>;

/** From old to new, and those with no date last. */
export const byDate = (a: Dated, b: Dated): number =>
  (a.dateValue ?? '9999').localeCompare(b.dateValue ?? '9999') ||
  a.title.localeCompare(b.title) ||
  a.id.localeCompare(b.id);

/** Null unless every term is in one of these plain texts. Otherwise, how many are in the heading. */
export function searchScore(
  terms: readonly string[],
  heading: string,
  body: string,
): number | null {
  const others = terms.filter(term => !heading.includes(term));
  return others.every(term => body.includes(term)) ? terms.length - others.length : null;
}

/** The words around the first term in a story, as they were written. */
export function excerptOf(terms: readonly string[], story: string): string {
  const words = story.trim().split(/\s+/);
  // One pass over the whole story, with a mark between the words that no term can hold.
  const plainWords = plainText(words.join('\n')).split('\n');
  const hit = plainWords.findIndex(word => terms.some(term => word.includes(term)));
  if (hit < 0) return '';
  const from = Math.max(0, hit - EXCERPT_WORDS.before);
  const rest = [...words.slice(from).join(' ')];
  const length = Math.min(
    EXCERPT_MAX_CHARS,
    [...words.slice(from, hit + EXCERPT_WORDS.after).join(' ')].length,
  );
  return `${from ? '… ' : ''}${rest.slice(0, length).join('')}${length < rest.length ? ' …' : ''}`;
}
