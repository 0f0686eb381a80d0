import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { readSignInMail } from './project';

const COMMAND = join(import.meta.dirname, '../../dist/server/main.js');
const ADDRESS = /is open at (\S+)\n/;
const CODE = /^\d{6}$/m;

/** The built command in a process of its own, with a home folder and no setting but the port. */
export async function startCommand() {
  const home = await mkdtemp(join(tmpdir(), 'palace-home-'));
  const faults: string[] = [];
  let printed = '';
  let child: ChildProcess;
  let ended: Promise<unknown>;

  async function untilPrinted(pattern: RegExp) {
    await expect.poll(() => pattern.test(printed) || child.exitCode !== null).toBe(true);
    expect(printed, faults.join('')).toMatch(pattern);
    return printed;
  }

  async function start(port: string) {
    printed = '';
    child = spawn(process.execPath, [COMMAND], { env: { HOME: home, PORT: port } });
    ended = once(child, 'close');
    child.stdout.on('data', chunk => (printed += chunk));
    child.stderr.on('data', chunk => faults.push(String(chunk)));
    return ADDRESS.exec(await untilPrinted(ADDRESS))![1];
  }

  async function stop() {
    child.kill('SIGINT');
    await ended;
  }

  const url = await start('0');
  return {
    url,
    faults,
    lastMailTo: async () => readSignInMail(await untilPrinted(CODE)),
    async restart() {
      await stop();
      await start(new URL(url).port);
    },
    async close() {
      await stop();
      await rm(home, { recursive: true });
    },
  };
}
