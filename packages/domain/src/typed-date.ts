import { isCalendarText } from './dates';
import type { Locale } from './limits';

export const TYPED_DATE_PROBLEMS = ['bad_date', 'unclear_order', 'unclear_century'] as const;
export type TypedDateProblem = (typeof TYPED_DATE_PROBLEMS)[number];

export type TypedDate = { value: string } | { problem: TypedDateProblem };

/** Without accents. Any language's name is understood, since families mix them. */
const MONTH_NAMES = [
  'january januari januar janner janvier enero',
  'february februari februar fevrier febrero',
  'march maart mrt marz maerz mrz mars marzo',
  'april avril abril',
  'may mei mai mayo',
  'june juni juin junio',
  'july juli juillet julio',
  'august augustus aout agosto',
  'september septembre septiembre setiembre',
  'october oktober octobre octubre',
  'november novembre noviembre',
  'december dezember decembre diciembre',
];

/** Ordinal endings, and the small words of "the 14th of July" or "14 de julio de 1962". */
const FILLER = /^(st|nd|rd|th|er|e|ste|o|the|of|on|in|im|am|den|op|le|en|el|de|del)$/;

function monthsStartingWith(word: string): number[] {
  return MONTH_NAMES.flatMap((names, index) =>
    word.length >= 3 && names.split(' ').some(name => name.startsWith(word)) ? [index + 1] : [],
  );
}

/** Each way to read the numbers beside the year, as [month, day]. */
function readings(numbers: number[], yearFirst: boolean, locale: Locale): number[][] {
  if (numbers.length < 2 || yearFirst) return [numbers];
  const dayFirst = [...numbers].reverse();
  // Only English is written in both orders.
  return locale === 'en' ? [dayFirst, numbers] : [dayFirst];
}

/** Reads a year, a month or a day as people write it, and never guesses between two meanings. */
export function parseTypedDate(typed: string, locale: Locale): TypedDate {
  const plain = typed
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  const parts = (plain.match(/\d+|[a-z]+|[^\s.,/'’°–-]/g) ?? []).filter(part => !FILLER.test(part));
  const digits = parts.filter(part => /^\d/.test(part));
  const words = parts.filter(part => !/^\d/.test(part));
  const named = words.length === 1 ? monthsStartingWith(words[0]) : [];
  if (named.length !== words.length || parts.length > 3) return { problem: 'bad_date' };

  const year = digits.find(part => part.length === 4);
  const rest = digits.filter(part => part !== year);
  if (rest.some(part => part.length > 2)) return { problem: 'bad_date' };
  if (!year) return { problem: rest.length > 0 ? 'unclear_century' : 'bad_date' };
  if (rest.length !== digits.length - 1) return { problem: 'bad_date' };

  const numbers = rest.map(Number);
  const candidates = named.length
    ? [[...named, ...numbers]]
    : readings(numbers, digits[0] === year, locale);
  const [value, other] = new Set(
    candidates
      .map(reading => [year, ...reading.map(part => String(part).padStart(2, '0'))].join('-'))
      .filter(isCalendarText),
  );
  if (other) return { problem: 'unclear_order' };
  return value ? { value } : { problem: 'bad_date' };
}
