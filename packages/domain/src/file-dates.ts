import { isCalendarText } from './dates';

// The server dates a memory by these rules, and the app puts a shoebox in order by them.

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const FIRST_PHOTOGRAPH_YEAR = '1826';
const ZONE_RANGE_HOURS = [-12, 0, 14];

/** EXIF writes `1962:07:14 15:00:00`; XMP writes `1962-07-14T15:00`, and may stop after the year or month. */
const WRITTEN_DATE = /^\s*(\d{4})(?:[:/.-](\d\d)(?:[:/.-](\d\d))?)?(?!\d)/;
/** `IMG-20190714-WA0007`, `20190714153000`, `Scan 1962-07-14`; not digits in the middle of a longer number. */
const DATE_IN_NAME =
  /(?<!\d)((?:18|19|20)\d\d)([-_. ]?)(\d\d)\2(\d\d)(?=\D|$|(?:[01]\d|2[0-3])[0-5]\d(?:\d\d|\d{5})?(?!\d))/g;
/** `14-07-1962` and `07.14.1962`. */
const YEAR_LAST_IN_NAME = /(?<!\d)(\d\d?)([-_.])(\d\d?)\2((?:18|19|20)\d\d)(?!\d)/g;
/** A clock that was never set, a moment after the camera was switched on. */
const UNSET_CLOCK = /^\s*(?:1904|1970)\D01\D01\D00:(?!00:00)/;

type Tag = { description: string } | undefined;

export interface PhotoTags {
  exif?: { DateTimeOriginal?: Tag; DateTimeDigitized?: Tag };
  xmp?: Record<string, Tag>;
}

export interface FileDates {
  /** As the file spells them, the most telling first. They are local. */
  writtenDates: string[];
  /** From a movie's header, in epoch milliseconds. */
  madeAt?: number;
}

/** When it was taken comes before when it was scanned. When it was last edited is no date of the photo's. */
export const datesInTags = ({ exif, xmp }: PhotoTags): FileDates => ({
  writtenDates: [
    exif?.DateTimeOriginal,
    xmp?.DateTimeOriginal,
    xmp?.DateCreated,
    exif?.DateTimeDigitized,
    xmp?.CreateDate,
  ].flatMap(tag => tag?.description ?? []),
});

const asCalendarText = (written: string): string =>
  (WRITTEN_DATE.exec(written) ?? [])
    .slice(1)
    .filter(part => Number(part))
    .join('-');

/** Nothing where either number could be the month. */
function onlyReading([, first, , second, year]: string[]): string[] {
  const [a, b] = [first, second].map(number => number.padStart(2, '0'));
  const readings = [...new Set([`${year}-${a}-${b}`, `${year}-${b}-${a}`])].filter(isCalendarText);
  return readings.length === 1 ? readings : [];
}

const datesInName = (fileName: string): string[] => [
  ...[...fileName.matchAll(DATE_IN_NAME)].map(
    ([, year, , month, day]) => `${year}-${month}-${day}`,
  ),
  ...[...fileName.matchAll(YEAR_LAST_IN_NAME)].flatMap(onlyReading),
];

const utcDay = (time: number): string => new Date(time).toISOString().slice(0, 10);

/** A movie's header is in UTC. A name that gives the day before or after knows the local day better. */
function daysOfMovie(madeAt: number, named: string[]): string[] {
  const possible = ZONE_RANGE_HOURS.map(hours => utcDay(madeAt + hours * HOUR_MS));
  return [...named.filter(day => possible.includes(day)), utcDay(madeAt)];
}

/** The day as the camera's clock showed it, never moved to another time zone. */
export function dateOfFile(
  { writtenDates, madeAt }: FileDates,
  fileName: string,
  now: number,
): string | null {
  const named = datesInName(fileName);
  const others = madeAt && madeAt <= now + DAY_MS ? daysOfMovie(madeAt, named) : named;
  const tomorrow = utcDay(now + DAY_MS);
  return (
    [...writtenDates.filter(date => !UNSET_CLOCK.test(date)).map(asCalendarText), ...others].find(
      date => isCalendarText(date) && date >= FIRST_PHOTOGRAPH_YEAR && date <= tomorrow,
    ) ?? null
  );
}
