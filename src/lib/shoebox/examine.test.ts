import { expect, test } from 'vitest';

import { quarters, smallPhoto } from '../../../server/test/photos';
import { H264, video, voice } from '../../../server/test/recordings';
import { examine } from './examine';

async function look(content, name = 'file', bytes = content.length) {
  let bytesRead = 0;
  async function read({ start, end }) {
    bytesRead += end - start;
    return content.subarray(start, end);
  }
  const found = await examine({ kind: 'photo', name, bytes, uri: '' }, read, Date.UTC(2026, 5, 1));
  return { ...found, bytesRead };
}

const XMP = `<?xpacket begin="" id="W5M0MpCehiHzreSzNTczkc9d"?><x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmp:CreateDate="1948-06"/></rdf:RDF></x:xmpmeta>`;

test.each(['jpeg', 'png', 'webp', 'avif'])(
  'a %s is dated by its EXIF, before its name',
  async format => {
    const photo = quarters().withExif({ IFD2: { DateTimeOriginal: '1962:07:14 23:45:00' } });
    expect(await look(await photo.toFormat(format).toBuffer(), 'IMG_20200101.mp4')).toMatchObject({
      file: { kind: 'photo' },
      dateValue: '1962-07-14',
      timeOfDay: '23:45:00',
    });
  },
);

test('a large scan with its date at the end is dated from a small part of it', async () => {
  const scan = await quarters(2000, 1500).withXmp(XMP).tiff({ compression: 'none' }).toBuffer();
  const { dateValue, bytesRead } = await look(scan);
  expect(dateValue).toBe('1948-06');
  expect(bytesRead).toBeLessThan(scan.length / 10);
});

test('a video is known by its bytes, and dated by the day where it was filmed', async () => {
  const stamped = `${H264} -metadata creation_time=2021-01-01T07:45:00Z`;
  const tagged = `${stamped} -movflags use_metadata_tags -metadata com.apple.quicktime.creationdate=2020-12-31T23:45:00-0800`;
  expect(await look(await video(stamped), 'a.jpg')).toMatchObject({
    file: { kind: 'video' },
    dateValue: '2021-01-01',
  });
  expect(await look(await video(tagged))).toMatchObject({ dateValue: '2020-12-31' });
  for (const container of ['-f matroska', '-f mpegts', '-f mpegts -mpegts_m2ts_mode 1'])
    expect(await look(await video(`-c:v libx264 ${container}`), 'VID_20190714')).toMatchObject({
      file: { kind: 'video' },
      dateValue: '2019-07-14',
    });
});

test('what can’t hang gets its reason', async () => {
  const film = await video();
  const reasons = await Promise.all([
    look(Buffer.alloc(0)),
    look(Buffer.from('Dear Oma,'), 'letter.jpg'),
    look(await voice()),
    look(film.subarray(0, film.length / 2)),
    look(await smallPhoto(), 'large.mp4', 25e6 + 1),
    look(film, 'long.mp4', 500e6 + 1),
    look(null, 'gone.jpg', 100),
  ]);
  expect(reasons.map(({ reason }) => reason)).toEqual([
    'file_empty',
    'file_unsupported',
    'file_unsupported',
    'file_damaged',
    'file_too_large',
    'file_too_large',
    'unreadable',
  ]);
});
