import fc from 'fast-check';
import { expect, test } from 'vitest';

import { extensionOf } from './extensions';
import { ArchiveNames } from './names';

const AWKWARD = [
  ...['CON', 'nul', 'Com1', 'LPT²', 'conin$', '__MACOSX', 'palace.json', '.jpg', ' (2)', 'C:'],
  ...['.', '..', ' ', '/', '\\', '\0', '\n', '\u202e', '\u200d', '\ud83d', '?', '~1', '\u00a0'],
  ...[
    'é',
    'e\u0301',
    'É',
    'ß',
    'ẞ',
    'SS',
    'ς',
    'Σ',
    'ı',
    'I',
    '한',
    '👵',
    'العائلة',
    '家'.repeat(70),
  ],
];
const title = fc.oneof(
  { weight: 4, arbitrary: fc.string({ unit: fc.constantFrom(...AWKWARD), maxLength: 3 }) },
  fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
);
const spellings = (path: string) =>
  [path.toUpperCase(), path.toLowerCase()].map(each =>
    each.replace(/\u200d/g, '').normalize('NFD'),
  );

test('any titles give paths that every system can hold side by side', () => {
  const titles = fc.array(title, { minLength: 20, maxLength: 40 });
  const property = fc.property(titles, all => {
    const names = new ArchiveNames('Untitled', ['palace.json']);
    const paths = ['palace.json'];
    for (const each of all) {
      const top = names.folder('', each);
      const deep = names.folder(names.folder(top, each), each);
      paths.push(top.slice(0, -1), names.file('', each, 'jpg'), names.file(deep, each, 'webm'));
      expect(paths.at(-1)!.split('/')).toHaveLength(4);
    }
    for (const way of [0, 1])
      expect(new Set(paths.map(path => spellings(path)[way])).size).toBe(paths.length);
    expect(paths.filter(path => path.length > 170)).toEqual([]);
    const isUnsafe = (name: string) =>
      /^$|^[. ]|[. ]$|[<>:"\\|?*\p{Cc}\p{Cs}\u202e]/u.test(name) ||
      /^(con|prn|aux|nul|conin\$|com.|lpt.)$/i.test(name.split('.')[0].trim()) ||
      Buffer.byteLength(name) > 255;
    expect(paths.flatMap(path => path.split('/')).filter(isUnsafe)).toEqual([]);
  });
  fc.assert(property, { seed: 1962, numRuns: 200 });
});

test('a title that is already safe is kept, in any script', () => {
  const names = new ArchiveNames('Untitled', []);
  for (const name of [
    'Zoë’s 1st birthday',
    'Mr. & Mrs. Console',
    'おばあちゃん',
    'خانه\u200cها',
    'दादी',
  ])
    expect(names.file('', name, 'jpg')).toBe(`${name}.jpg`);
});

test.each(
  Object.entries({
    'image/heic': 'heic',
    'video/quicktime': 'mov',
    'video/MP2T': 'mts',
    'video/mpeg': 'mpg',
    'audio/mpeg': 'mp3',
    'audio/x-caf': 'caf',
    'audio/webm': 'webm',
  }),
)('%s is saved as .%s', (type, extension) => expect(extensionOf(type)).toBe(extension));
