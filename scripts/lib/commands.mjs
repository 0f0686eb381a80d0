import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** @type {{ name: string, packageManager: string, dependencies: object, devDependencies: object }} */
export const manifest = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));

/** A failure whose message tells the user all they need, so it is shown without a stack trace. */
export class Failure extends Error {}

/**
 * Progress goes to stderr, so that stdout stays with the command that was asked for.
 * @param {string} step
 */
export function announce(step) {
  console.error(`→ ${step}`);
}

/**
 * Runs a program in view of the user, and throws if it fails.
 * @param {string} program
 * @param {string[]} args
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 */
export function run(program, args, options) {
  const { status, error } = spawnSync(program, args, {
    cwd: ROOT,
    stdio: ['inherit', process.stderr, process.stderr],
    // On Windows these two are batch files.
    shell: process.platform === 'win32' && ['npm', 'npx'].includes(program),
    ...options,
  });
  if (status !== 0) {
    throw new Failure(`This failed: ${[program, ...args].join(' ')}\n${error?.message ?? ''}`);
  }
}

/**
 * The environment without what an enclosing `npm install --global` or `npm pack --dry-run` said
 * about where and whether to install. The user's registry and proxy settings stay.
 */
export function installerEnvironment() {
  const inherited =
    /^npm_config_(global|location|(local_)?prefix|dry_run|force|include|omit|save|package_lock)/i;
  return Object.fromEntries(Object.entries(process.env).filter(([key]) => !inherited.test(key)));
}

/**
 * Runs a script's work, and ends the process with the message of a Failure.
 * @param {() => Promise<void> | void} work
 */
export async function exitOnFailure(work) {
  try {
    await work();
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    console.error(`\n${error.message.trim()}`);
    process.exit(1);
  }
}
