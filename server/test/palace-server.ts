import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readConfig } from '../src/infra/config';
import { startServer } from '../src/server';
import { client, signIn } from './client';
import { newStorage } from './storage';

interface Options {
  /** Settings, such as SMTP_URL or PALACE_WEB_DIR. */
  env?: Record<string, string>;
  lanAddresses?: string[];
}

/** The link and the code in the text of a sign-in mail. */
export function readSignInMail(text: string) {
  const link = /https?:\/\/\S+token=\S+/.exec(text)![0];
  return { link, token: new URL(link).searchParams.get('token')!, code: /^\d{6}$/m.exec(text)![0] };
}

/** The real server in this process, on a free port and a temporary folder. Its mail is read from its terminal. */
export async function startPalaceServer({ env, lanAddresses }: Options = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'palace-test-'));
  const settings = { PORT: '0', ...(await newStorage(folder)), ...env };
  const config = readConfig(settings, 'dist/web');
  const printed: string[] = [];
  const faults: string[] = [];
  let skippedMs = 0;
  const start = () =>
    startServer(config, {
      lanAddresses,
      now: () => Date.now() + skippedMs,
      terminal: {
        say: text => printed.push(text),
        fault: (where, error) => faults.push(`${where}: ${(error as Error).stack ?? error}`),
      },
    });

  let running = await start();
  const { url } = running;
  config.port = Number(new URL(url).port);
  const lastMailTo = (email: string) =>
    readSignInMail(printed.findLast(text => text.includes(`To: ${email}\n`))!);
  let users = 0;

  return {
    url,
    config,
    /** The environment that gives `config`, for a command or a second process. */
    settings,
    printed,
    faults,
    lastMailTo,
    /** Its services, routes and jobs. */
    get running() {
      return running;
    },
    /** A caller who is not signed in. */
    visitor: client(url),
    signIn: (email = `user${++users}@example.org`, locale?: string) =>
      signIn(url, email, () => lastMailTo(email), locale),
    /** Moves the server's clock on, and runs the jobs that fall due. */
    async skipAhead(ms: number) {
      skippedMs += ms;
      await running.jobs.chores.runDue();
      for (const lane of ['legacy', 'exports', 'mail'] as const) await running.jobs[lane].runDue();
    },
    /** Comes back at the same address, with the same data. */
    async restart(whileStopped?: () => Promise<unknown>) {
      await running.close();
      await whileStopped?.();
      running = await start();
    },
    async close() {
      await running.close();
      await rm(folder, { recursive: true });
    },
  };
}

export type PalaceServer = Awaited<ReturnType<typeof startPalaceServer>>;
