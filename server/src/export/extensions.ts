/** By the type that intake read from the bytes. Any other subtype is its own extension. */
const EXTENSIONS: Partial<Record<string, string>> = {
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
  'audio/x-matroska': 'mka',
  'audio/x-ms-asf': 'wma',
  'audio/ogg': 'ogg',
  jpeg: 'jpg',
  tiff: 'tif',
  quicktime: 'mov',
  mpeg: 'mpg',
  mp2t: 'mts',
  ogg: 'ogv',
  'x-matroska': 'mkv',
  'x-ms-asf': 'wmv',
  'x-msvideo': 'avi',
  'octet-stream': 'bin',
};

export function extensionOf(contentType: string): string {
  const type = contentType.toLowerCase();
  const [, subtype] = type.split('/');
  return EXTENSIONS[type] ?? EXTENSIONS[subtype] ?? subtype.replace(/^x-/, '');
}
