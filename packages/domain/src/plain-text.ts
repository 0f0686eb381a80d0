/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const ODD_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Text without its case, accents and apostrophes. */
export const plainText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’‘`]/gu, '')
    .replace(ODD_LETTER, letter => PLAIN_LETTERS[letter]);

export const searchTerms = (query: string): string[] => [
  ...new Set(
    plainText(query)
      .split(/[\s\p{P}]+/u)
      .filter(Boolean),
  ),
];

export const tidyName = (name: string): string => name.normalize().replace(/\s+/g, ' ').trim();

/** Equal for one name in another case or spacing. Accents count: René and Rene may be two people. */
export const nameKey = (name: string): string => tidyName(name).toUpperCase().toLowerCase();
