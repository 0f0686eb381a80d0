// npm run bake [-- --draft] [hall | <wing> | <wing>/room | <wing>/corridor ...]
// Bakes the light of each named space, or of every space, unless its bake is up to date.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { bakeLight, FINAL_RAYS } from './baker/bake-light';
import {
  bakePath,
  buildSubject,
  fingerprint,
  SOURCE_DIR,
  SUBJECTS,
  WING_FOLDERS,
} from './baker/subjects';

const { values, positionals } = parseArgs({
  options: { draft: { type: 'boolean' } },
  allowPositionals: true,
});
const rays = values.draft ? 8 : FINAL_RAYS;
const wanted = SUBJECTS.filter(
  subject =>
    !positionals.length ||
    positionals.some(name => subject === name || subject.startsWith(`${name}/`)),
);
if (!wanted.length) throw new Error(`No such space. There are: ${SUBJECTS.join(', ')}`);

for (const subject of wanted) {
  const stampPath = `${bakePath(subject)}.json`;
  const stamp = existsSync(stampPath) && JSON.parse(readFileSync(stampPath, 'utf8'));
  const fresh =
    stamp.rays >= rays && stamp.fingerprint === fingerprint(await buildSubject(subject));
  console.log(`${subject}: ${fresh ? 'up to date' : await bakeLight(subject, rays)}`);
}

if (!positionals.length) {
  writeFileSync(
    `${SOURCE_DIR}catalogue.ts`,
    [
      '// Written by `npm run bake` from the wing folders, because Metro cannot list a folder.',
      ...WING_FOLDERS.map(theme => `import { card as ${theme} } from './wings/${theme}/card';`),
      `\nexport const WING_CARDS = { ${WING_FOLDERS.join(', ')} };\n`,
    ].join('\n'),
  );
}
