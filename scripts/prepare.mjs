// npm runs this before it packs us, which it also does to install us from a git URL.
import { lstatSync, mkdirSync, unlinkSync } from 'node:fs';
import { basename, join } from 'node:path';
import { exitOnFailure, manifest } from './lib/commands.mjs';
import { setUp } from './lib/needs.mjs';

/**
 * To install from git, npm runs a second `npm install` in a temporary clone. That one inherits
 * --global, and so puts a link to the clone where the package is about to be unpacked. The clone
 * is then deleted, and the package with it, unless the link has become a folder again.
 *
 * The second npm also discards whatever the first has unpacked so far. `bundleDependencies` in
 * package.json prevents that loss: npm unpacks a package with a bundle before its dependencies.
 */
function undoGlobalLinkToClone() {
  const { _PACOTE_NO_PREPARE_: isGitClone, npm_config_global_prefix: prefix = '' } = process.env;
  const isGlobal =
    process.env.npm_config_global === 'true' || process.env.npm_config_location === 'global';
  if (!isGitClone || !isGlobal) return;

  const modules = process.platform === 'win32' ? 'node_modules' : 'lib/node_modules';
  const target = join(prefix, modules, manifest.name);
  if (!lstatSync(target, { throwIfNoEntry: false })?.isSymbolicLink()) return;
  unlinkSync(target);
  mkdirSync(target);
}

// pnpm runs this after each `pnpm install`, which is no time to build.
if (!basename(process.env.npm_execpath ?? '').startsWith('pnpm')) {
  undoGlobalLinkToClone();
  await exitOnFailure(() => setUp(['server', 'web']));
}
