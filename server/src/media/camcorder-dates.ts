// Camcorders write the day into the picture's own data, in decimal digits that read as such in hexadecimal.

/** AVCHD's block of camera data. Its tag 18 holds the year and month, and 19 the day. */
const AVCHD_MARK = Buffer.from('17ee8c60f84d11d98cd60800200c9a664d44504d', 'hex');
const AVCHD_DATE = /^..(?:.{10})*?18..(\d{4})(\d\d)19(\d\d)/;
const AVCHD_DATA_BYTES = 256;

const DV_FRAME_MARK = Buffer.from('1f0700', 'hex');
const DV_BLOCK_BYTES = 80;
const DV_DATA_BLOCKS = [3, 4, 5];
const DV_PACK_BYTES = 5;
const DV_DATE_PACK = 0x62;
const DV_FIRST_YEAR = '95';

function avchdDate(opening: Buffer): string | undefined {
  const at = opening.indexOf(AVCHD_MARK);
  if (at < 0) return undefined;
  const data = opening.subarray(at + AVCHD_MARK.length).toString('hex', 0, AVCHD_DATA_BYTES);
  return AVCHD_DATE.exec(data)?.slice(1).join('-');
}

function dvDate(opening: Buffer): string | undefined {
  for (let frame = -1; (frame = opening.indexOf(DV_FRAME_MARK, frame + 1)) >= 0; ) {
    for (const number of DV_DATA_BLOCKS) {
      const block = opening.subarray(frame + number * DV_BLOCK_BYTES).subarray(0, DV_BLOCK_BYTES);
      // Each block opens with its kind and its number, so other data is not taken for one.
      if (block[0] >> 5 !== 2 || block[1] !== 7 || block[2] !== number - 3) break;
      for (let at = 3; at + DV_PACK_BYTES <= block.length; at += DV_PACK_BYTES) {
        if (block[at] !== DV_DATE_PACK) continue;
        const [year, month, day] = [block[at + 4], block[at + 3] & 0x1f, block[at + 2] & 0x3f].map(
          digits => digits.toString(16).padStart(2, '0'),
        );
        return `${year < DV_FIRST_YEAR ? 20 : 19}${year}-${month}-${day}`;
      }
    }
  }
  return undefined;
}

/** The day on the camcorder's clock, if the file's first frame has one. */
export const camcorderDates = (opening: Buffer): string[] =>
  [avchdDate(opening), dvDate(opening)].filter(date => date !== undefined);
