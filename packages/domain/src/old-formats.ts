// What camcorders, cameras and dictaphones wrote before MP4.

export interface OldFormat {
  /** Matched against the file's opening, in hexadecimal. */
  opening: RegExp;
  demuxer: string;
  contentType: string;
}

const OLD_FORMATS: OldFormat[] = [
  { opening: /^52494646.{8}41564920/, demuxer: 'avi', contentType: 'video/x-msvideo' },
  { opening: /^3026b2758e66cf11/, demuxer: 'asf', contentType: 'video/x-ms-asf' },
  { opening: /^(00)*000001ba/, demuxer: 'mpeg', contentType: 'video/mpeg' },
  { opening: /^000001b3/, demuxer: 'mpegvideo', contentType: 'video/mpeg' },
  // Packets of 188 bytes, or of 192 in AVCHD.
  { opening: /^((47.{374}){3}|(.{8}47.{374}){3})/, demuxer: 'mpegts', contentType: 'video/mp2t' },
  { opening: /^1f0700[3b]f/, demuxer: 'dv', contentType: 'video/dv' },
  { opening: /^464c5601/, demuxer: 'flv', contentType: 'video/x-flv' },
  { opening: /^2321414d52/, demuxer: 'amr', contentType: 'audio/amr' },
  { opening: /^464f524d.{8}4149464[36]/, demuxer: 'aiff', contentType: 'audio/aiff' },
  { opening: /^636166660001/, demuxer: 'caf', contentType: 'audio/x-caf' },
  // A WAV whose sound is not plain PCM: ADPCM, GSM, TrueSpeech or MP3.
  {
    opening: /^52494646.{8}57415645666d7420.{8}(02|11|22|31|50|55)00/,
    demuxer: 'wav',
    contentType: 'audio/wav',
  },
];

const FORMAT_OPENING_BYTES = 1024;

export function oldFormatOf(opening: Uint8Array): OldFormat | undefined {
  const digits = Array.from(opening.subarray(0, FORMAT_OPENING_BYTES), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  return OLD_FORMATS.find(format => format.opening.test(digits));
}
