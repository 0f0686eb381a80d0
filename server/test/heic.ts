import sharp from 'sharp';

import { quarters } from './photos';
import { HEVC, video } from './recordings';

const hex = (digits: string) => Buffer.from(digits.replaceAll(' ', ''), 'hex');
const uint32 = (value: number) => hex(value.toString(16).padStart(8, '0'));

function box(type: string, ...content: (Buffer | string)[]) {
  const body = Buffer.concat([type, ...content].map(part => Buffer.from(part)));
  return Buffer.concat([uint32(body.length + 4), body]);
}

function contentOf(mp4: Buffer, type: string) {
  const at = mp4.indexOf(type);
  return mp4.subarray(at + 4, at - 4 + mp4.readUInt32BE(at - 4));
}

/**
 * The four quarters as an iPhone held upright writes them: in Display P3, stored 128 by 96, with the
 * same quarter turn in the container and in EXIF.
 */
export async function heicPhoto(colour: 'profile' | 'named' = 'profile') {
  const inP3 = await quarters(128, 96).withIccProfile('p3').png().toBuffer();
  const { icc } = await sharp(inP3).metadata();
  const dated = quarters()
    .withMetadata({ orientation: 6 })
    .withExif({ IFD2: { DateTimeOriginal: '2022:02:16 23:30:00' } });
  const exif = Buffer.concat([
    uint32(6),
    (await sharp(await dated.jpeg().toBuffer()).metadata()).exif!,
  ]);
  const options = `-an -frames:v 1 -pix_fmt yuvj420p -colorspace smpte170m ${HEVC}:info=0 -f mp4`;
  const mp4 = await video(options, 1, sharp(inP3, { ignoreIcc: true }));
  const frame = contentOf(mp4, 'mdat');

  const header = (dataAt: number) =>
    Buffer.concat([
      box('ftyp', 'heic', uint32(0), 'mif1heic'),
      box(
        'meta',
        uint32(0),
        box('hdlr', Buffer.alloc(8), 'pict', Buffer.alloc(13)),
        box('pitm', hex('00000000 0001')),
        box(
          'iloc',
          hex('00000000 4400 0002'),
          ...[hex('0001 0000 0001'), uint32(dataAt + exif.length), uint32(frame.length)],
          ...[hex('0002 0000 0001'), uint32(dataAt), uint32(exif.length)],
        ),
        box(
          'iinf',
          hex('00000000 0002'),
          box('infe', hex('02000000 0001 0000'), 'hvc1\0'),
          box('infe', hex('02000001 0002 0000'), 'Exif\0'),
        ),
        box('iref', uint32(0), box('cdsc', hex('0002 0001 0001'))),
        box(
          'iprp',
          box(
            'ipco',
            box('hvcC', contentOf(mp4, 'hvcC')),
            box('ispe', uint32(0), uint32(128), uint32(96)),
            colour === 'profile'
              ? box('colr', 'prof', icc!)
              : box('colr', 'nclx', hex('000c 000d 0006 80')),
            box('irot', hex('03')),
          ),
          box('ipma', hex('00000000 00000001 0001 04 81 02 03 84')),
        ),
      ),
    ]);
  return Buffer.concat([header(header(0).length + 8), box('mdat', exif, frame)]);
}
