import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, announce, installerEnvironment, manifest, run } from './commands.mjs';
import { findOnPath, installSystemProgram } from './system-programs.mjs';

const MODULES = join(ROOT, 'node_modules');

/** @param {string[]} args */
function pnpm(...args) {
  run('npx', ['--yes', manifest.packageManager, ...args], { env: installerEnvironment() });
}

/** @param {string} path */
function readLockfile(path) {
  // Git may check the file out with Windows line ends.
  return existsSync(path) && readFileSync(path, 'utf8').replaceAll('\r', '');
}

/** Installs exactly what the lockfile names, unless that is what pnpm says it installed last. */
export function ensurePackages() {
  // npm ignores the lockfile, so what it installed is not what was tested.
  if (existsSync(join(MODULES, '.package-lock.json'))) rmSync(MODULES, { recursive: true });

  const wanted = readLockfile(join(ROOT, 'pnpm-lock.yaml'));
  if (readLockfile(join(MODULES, '.pnpm/lock.yaml')) === wanted) return;

  announce('Installing packages (about a minute, the first time)');
  pnpm(
    'install',
    '--frozen-lockfile',
    '--prod=false',
    '--ignore-scripts',
    '--config.confirm-modules-purge=false',
  );
}

/** Tried in another process, because a binary made for another Node.js can crash it. */
function sqliteOpens() {
  const probe = 'require("better-sqlite3")(":memory:").close()';
  return spawnSync(process.execPath, ['--eval', probe], { cwd: ROOT }).status === 0;
}

/** The one package with an install script: it fetches its binary, or else compiles it. */
export async function ensureSqlite() {
  if (sqliteOpens()) return;
  announce('Fetching SQLite, or compiling it (up to a few minutes, once)');
  try {
    pnpm('rebuild', 'better-sqlite3');
  } catch (error) {
    if (['c++', 'make', 'python3'].every(findOnPath)) throw error;
    await installSystemProgram('a C++ compiler');
    pnpm('rebuild', 'better-sqlite3');
  }
}
