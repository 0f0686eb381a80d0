import { dateOfFile, datesInTags } from '@palace/domain';
import ExifReader from 'exifreader';
import sharp from 'sharp';

const XMP_PACKET_START = '<?xpacket begin="" id="W5M0MpCehiHzreSzNTczkc9d"?>';

function tagsOf(bytes: Buffer, group: 'exif' | 'xmp'): Partial<ExifReader.ExpandedTags> {
  try {
    return ExifReader.load(bytes, { expanded: true, includeTags: { [group]: true } });
  } catch {
    // Missing or broken metadata is no reason to refuse a whole picture.
    return {};
  }
}

export async function dateTaken(
  file: Buffer,
  fileName: string,
  now: number,
): Promise<string | null> {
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
  return dateOfFile(datesInTags({ exif, xmp }), fileName, now);
}
