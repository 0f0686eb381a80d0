import { BUILDS } from './builds.mjs';
import { ensureChromium } from './chromium.mjs';
import { Failure, ROOT } from './commands.mjs';
import { ensureFfmpeg, offerFfmpeg } from './ffmpeg.mjs';
import { buildIfStale } from './freshness.mjs';
import { ensurePackages, ensureSqlite } from './packages.mjs';

/** @type {Record<string, () => Promise<void>>} */
const NEEDS = {
  chromium: ensureChromium,
  ffmpeg: ensureFfmpeg,
  'ffmpeg-if-possible': offerFfmpeg,
  sqlite: ensureSqlite,
  server: () => buildIfStale(ROOT, 'server', BUILDS.server),
  scene: () => buildIfStale(ROOT, 'scene', BUILDS.scene),
  web: () => buildIfStale(ROOT, 'web', BUILDS.web),
};

/** The bundlers fail on an older Node.js, with errors that do not say why. */
function requireNode() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major > 22 || (major === 22 && minor >= 12) || (major === 20 && minor >= 19)) return;
  throw new Failure(
    `This is Node.js ${process.versions.node}. Please update it: 20.19 will do, or 22.12 or later.`,
  );
}

/**
 * Installs the packages and then meets each need, skipping whatever is already done.
 * @param {string[]} needs
 */
export async function setUp(needs) {
  const unknown = needs.find(need => !(need in NEEDS));
  if (unknown) throw new Failure(`"${unknown}" is none of: ${Object.keys(NEEDS).join(', ')}.`);

  requireNode();
  ensurePackages();
  for (const need of needs) await NEEDS[need]();
}
