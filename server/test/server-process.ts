import { spawn } from 'node:child_process';
import { once } from 'node:events';

export const COMMAND = 'dist/server/main.js';

/** The built server in a process of its own. If it ends before it is open, this fails with what it said. */
export async function startServerProcess(settings: NodeJS.ProcessEnv) {
  const { PATH, FFMPEG_PATH } = process.env;
  const env = { PATH, FFMPEG_PATH, ...settings, PORT: '0' };
  const child = spawn(process.execPath, [COMMAND], { env });
  const ended = once(child, 'close');
  const output = { printed: '', faults: '' };
  child.stdout.on('data', text => (output.printed += text));
  child.stderr.on('data', text => (output.faults += text));

  /** Gives the pattern's first group. */
  async function untilPrinted(pattern: RegExp): Promise<string> {
    while (!pattern.test(output.printed)) {
      const failed = ended.then(() => Promise.reject(new Error(output.faults)));
      await Promise.race([once(child.stdout, 'data'), failed]);
    }
    return pattern.exec(output.printed)![1];
  }

  return {
    url: await untilPrinted(/is open at (\S+)\n/),
    pid: child.pid,
    env,
    output,
    untilPrinted,
    async stop(signal: NodeJS.Signals = 'SIGINT') {
      child.kill(signal);
      await ended;
    },
  };
}
