import { resolve } from 'node:path';

import type { Config } from '../infra/config';
import { processTerminal as terminal } from '../infra/terminal';
import type { Outcome } from '../operator/existing';

interface Command {
  help: string;
  /** The numbers of words that may follow its name. */
  wordCounts: number[];
  run(config: Config, words: string[], flags: { salvage?: boolean }): Promise<Outcome>;
}

const PASSPHRASE = `The passphrase is asked for on the terminal, or read from the file that
PALACE_PASSPHRASE_FILE names, or from PALACE_PASSPHRASE.`;

/** npm runs a script in the package's folder, and says here where it was typed. */
const asTyped = (path: string): string =>
  resolve(process.env.INIT_CWD ?? '', path) + (/[\\/]$/.test(path) ? '/' : '');

// Each is imported only when it runs, so that --help answers at once.
export const COMMANDS: Record<string, Command> = {
  backup: {
    help: `Usage: memory-palace backup FILE|FOLDER

Writes all data and the master key to one new file, sealed under a passphrase.
In a folder, the file is named by the time. The server may keep running.

${PASSPHRASE}

Exit status: 0 done, 1 no backup was made, 2 made without files that are lost.`,
    wordCounts: [1],
    run: async (config, [path]) =>
      (await import('../operator/backup')).backUp(config, asTyped(path)),
  },
  restore: {
    help: `Usage: memory-palace restore FILE [--salvage]

Puts a backup's data and key where the settings say, which must be empty. Run it
before the server's first start. If it is interrupted, run it again.

  --salvage   Go on past files that are damaged in the backup

${PASSPHRASE}

Exit status: 0 done, 1 not restored, 2 restored without damaged files.`,
    wordCounts: [1],
    run: async (config, [path], { salvage }) =>
      (await import('../operator/restore')).restore(config, asTyped(path), salvage),
  },
  verify: {
    help: `Usage: memory-palace verify [FILE]

Reads every stored file, names each that is missing or altered and what it belongs
to, and checks the quotas. It changes nothing, and the server may keep running.
With FILE, it checks that backup and its passphrase instead.

Exit status: 0 all is well, 1 it could not check, 2 it found problems.`,
    wordCounts: [0, 1],
    async run(config, [path]) {
      const { verifyBackup, verifyStores } = await import('../operator/verify');
      return path ? verifyBackup(asTyped(path)) : verifyStores(config, terminal.say);
    },
  },
  plan: {
    help: `Usage: memory-palace plan EMAIL free|keeper

Sets the plan of someone who has signed in. The server may keep running.`,
    wordCounts: [2],
    run: async (config, words) =>
      (await import('../operator/plan')).setPlanByCommand(config, words),
  },
};
