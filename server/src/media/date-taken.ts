import { isCalendarText } from '@palace/domain';
import ExifReader from 'exifreader';
import sharp from 'sharp';

import { DAY_MS, HOUR_MS, isoTime } from '../infra/clock';

const FIRST_PHOTOGRAPH_YEAR = '1826';
const ZONE_RANGE_HOURS = [-12, 0, 14];

/** EXIF writes `1962:07:14 15:00:00`; XMP writes `1962-07-14T15:00`, and may stop after the year or month. */
const WRITTEN_DATE = /^\s*(\d{4})(?:[:/.-](\d\d)(?:[:/.-](\d\d))?)?(?!\d)/;
/** `IMG-20190714-WA0007`, `20190714153000`, `Scan 1962-07-14`; not digits in the middle of a longer number. */
const DATE_IN_NAME =
  /(?<!\d)((?:18|19|20)\d\d)([-_. ]?)(\d\d)\2(\d\d)(?=\D|$|\d{6}(?:\d{3})?(?!\d))/g;

const XMP_PACKET_START = '<?xpacket begin="" id="W5M0MpCehiHzreSzNTczkc9d"?>';

function tagsOf(bytes: Buffer, group: 'exif' | 'xmp'): Partial<ExifReader.ExpandedTags> {
  try {
    return ExifReader.load(bytes, { expanded: true, includeTags: { [group]: true } });
  } catch {
    // Missing or broken metadata is no reason to refuse a whole picture.
    return {};
  }
}

/** When it was taken comes before when it was scanned. When it was last edited is no date of the photo's. */
async function writtenDates(file: Buffer): Promise<(string | undefined)[]> {
  const { exif } = tagsOf(file, 'exif');
  // libvips finds XMP in more places than ExifReader does, such as a PNG's compressed text.
  const { xmp: packet = '' } = await sharp(file, { failOn: 'error' }).metadata();
  const { xmp } = tagsOf(
    Buffer.from(
      XMP_PACKET_START +
        String(packet)
          .replace(/<\?xml [^>]*>/, '')
          .trim(),
    ),
    'xmp',
  );
  return [
    exif?.DateTimeOriginal,
    xmp?.DateTimeOriginal,
    xmp?.DateCreated,
    exif?.DateTimeDigitized,
    xmp?.CreateDate,
  ].map(tag => tag?.description);
}

const datesIn = (tags: (string | undefined)[]): string[] =>
  tags.map(written =>
    (WRITTEN_DATE.exec(written ?? '') ?? [])
      .slice(1)
      .filter(part => Number(part))
      .join('-'),
  );

const datesInName = (fileName: string): string[] =>
  [...fileName.matchAll(DATE_IN_NAME)].map(([, year, , month, day]) => `${year}-${month}-${day}`);

function firstLikely(dates: string[], now: number): string | null {
  const tomorrow = isoTime(now + DAY_MS);
  return (
    dates.find(date => isCalendarText(date) && date >= FIRST_PHOTOGRAPH_YEAR && date <= tomorrow) ??
    null
  );
}

/** The day as the camera's clock showed it, never moved to another time zone. */
export async function dateTaken(
  file: Buffer,
  fileName: string,
  now: number,
): Promise<string | null> {
  return firstLikely([...datesIn(await writtenDates(file)), ...datesInName(fileName)], now);
}

/** A movie's header is in UTC. A name that gives the day before or after knows the local day better. */
export function dateRecorded(
  { writtenDates: written, madeAt }: { writtenDates: string[]; madeAt?: number },
  fileName: string,
  now: number,
): string | null {
  const named = datesInName(fileName);
  if (!madeAt || madeAt > now + DAY_MS) return firstLikely([...datesIn(written), ...named], now);
  const dayAt = (hours: number): string => isoTime(madeAt + hours * HOUR_MS).slice(0, 10);
  const local = named.filter(day => ZONE_RANGE_HOURS.map(dayAt).includes(day));
  return firstLikely([...datesIn(written), ...local, dayAt(0)], now);
}
