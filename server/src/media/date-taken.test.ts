import { expect, test } from 'vitest';

import { quarters, smallPhoto } from '../../test/photos';
import { dateTaken } from './date-taken';

const NOW = Date.UTC(2026, 5, 1);
const xmp = (name: string, date: string) =>
  `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/" ${name}="${date}"/></rdf:RDF></x:xmpmeta>`;

test.each(['jpeg', 'png', 'webp'] as const)(
  'reads EXIF and XMP in %s, before the name',
  async format => {
    const dateOf = async (picture: ReturnType<typeof quarters>) =>
      dateTaken(await picture.toFormat(format).toBuffer(), 'IMG_20200101.jpg', NOW);
    const exif = (tags: Record<string, string>) => quarters().withExif({ IFD2: tags });

    expect(
      await dateOf(exif({ DateTimeOriginal: '2021:12:31 23:45:00', OffsetTimeOriginal: '-08:00' })),
    ).toBe('2021-12-31');
    expect(await dateOf(exif({ DateTimeOriginal: '1899:09:03 00:00:00' }))).toBe('1899-09-03');
    expect(await dateOf(exif({ DateTimeOriginal: '1962:00:00 00:00:00' }))).toBe('1962');
    expect(
      await dateOf(
        exif({ DateTimeOriginal: '0000:00:00 00:00:00', DateTimeDigitized: '2007:02:19 09:00:00' }),
      ),
    ).toBe('2007-02-19');
    for (const unset of ['0000:00:00 00:00:00', '1970:01:01 00:02:09'])
      expect(await dateOf(exif({ DateTimeOriginal: unset }))).toBe('2020-01-01');
    expect(
      await dateOf(quarters().withXmp(xmp('xmp:CreateDate', '1999-12-31T23:30:00-05:00'))),
    ).toBe('1999-12-31');
    expect(
      await dateOf(
        exif({ DateTimeDigitized: '2021:01:01 09:00:00' }).withXmp(
          xmp('photoshop:DateCreated', '1948-06'),
        ),
      ),
    ).toBe('1948-06');
  },
);

test.each([
  ['IMG-20190714-WA0007.jpg', '2019-07-14'],
  ['20200229_101500.jpg', '2020-02-29'],
  ['IMG20190714153000.jpg', '2019-07-14'],
  ['Screenshot 2023-01-05 at 10.00.00.png', '2023-01-05'],
  ['Oma 1898.03.02.jpg', '1898-03-02'],
  ['202103041015.jpg', '2021-03-04'],
  ['Bruiloft 14-07-1962.jpg', '1962-07-14'],
  ['7.14.1962.jpg', '1962-07-14'],
  ['03-04-1962.jpg', null],
  ['IMG_1962.jpg', null],
  ['20190230.jpg', null],
  ['20991231.jpg', null],
  ['120190714.jpg', null],
  ['2019071412.jpg', null],
])('the name %s gives %s', async (name, date) => {
  expect(await dateTaken(await smallPhoto(), name, NOW)).toBe(date);
});

test.each([
  '<?xml version="1.0"?>\n',
  '<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>\n',
])('reads XMP that opens with %j', async opening => {
  const file = await quarters()
    .withXmp(opening + xmp('xmp:CreateDate', '1999'))
    .jpeg()
    .toBuffer();
  expect(await dateTaken(file, '', NOW)).toBe('1999');
});
