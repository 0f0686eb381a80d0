import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';

const NOT_AN_INPUT = /^(\..*|node_modules|dist|test|__tests__|__mocks__|.*\.test\.\w+)$/;

/**
 * @param {string} root
 * @param {string} path A file or a folder, relative to the root. It need not exist.
 * @returns {string[]}
 */
function filesAt(root, path) {
  const stats = statSync(join(root, path), { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats ? [path] : [];
  return readdirSync(join(root, path))
    .filter(name => !NOT_AN_INPUT.test(name))
    .sort()
    .flatMap(name => filesAt(root, join(path, name)));
}

/**
 * @param {string} root
 * @param {string[]} inputs
 */
function fingerprint(root, inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(input => filesAt(root, input))) {
    const content = readFileSync(join(root, file));
    hash.update(`${file}\0${content.length}\0`).update(content);
  }
  return hash.digest('hex');
}

/**
 * @typedef {object} Build
 * @property {string[]} inputs Files and folders, relative to the root.
 * @property {string} output A file that the build always writes.
 * @property {() => Promise<void> | void} make
 */

/**
 * Builds unless the output was made from inputs of the same content. Times are no guide: a git
 * checkout changes them.
 * @param {string} root
 * @param {string} name
 * @param {Build} build
 */
export async function buildIfStale(root, name, { inputs, output, make }) {
  const stamp = join(root, 'dist/stamps', name);
  const current = fingerprint(root, inputs);
  const isBuilt = existsSync(join(root, output)) && existsSync(stamp);
  if (isBuilt && readFileSync(stamp, 'utf8') === current) return;

  // A build that is cut short must not pass for the one before it.
  rmSync(stamp, { force: true });
  await make();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, current);
}
