import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Readable } from 'node:stream';

import type { OpenFile } from './files';
import { lend } from './lending';

/** `unequipped` and `interrupted` say nothing about the file, so it is tried again. */
export class FfmpegFailure extends Error {
  constructor(readonly reason: 'unequipped' | 'interrupted' | 'unusable', message: string) {
    super(message);
  }
}

export interface FfmpegTask {
  program: string;
  file: OpenFile;
  demuxer: string;
  /** The options for the output, which goes to a pipe. */
  recipe: string[];
  timeLimitMs: number;
  stopping?: AbortSignal;
}

const LACKS_A_PART = /Unknown encoder|No such filter|Unrecognized option/;
const EXIT_ON_SIGNAL = 255;
const KEPT_LOG_CHARS = 1000;
const ANSWER_WITHIN_MS = 30_000;

export const hasFfmpeg = (program: string): Promise<boolean> =>
  new Promise(resolve =>
    execFile(program, ['-version'], { timeout: ANSWER_WITHIN_MS }, error => resolve(!error)),
  );

/** With the demuxer and the protocols named, a file can't lead ffmpeg to any other. */
export function runFfmpeg<Result>(
  { program, file, demuxer, recipe, timeLimitMs, stopping }: FfmpegTask,
  consume: (output: Readable) => Promise<Result>,
): Promise<Result> {
  return lend(file, async ({ url, proxy }) => {
    const allowed = ['-protocol_whitelist', 'http,tcp', '-format_whitelist', demuxer];
    const input = [...allowed, '-f', demuxer, '-i', url];
    const child = spawn(program, ['-nostdin', '-v', 'error', ...input, ...recipe, 'pipe:1'], {
      env: { ...process.env, http_proxy: proxy, no_proxy: '' },
      stdio: ['ignore', 'pipe', 'pipe'],
      timeout: timeLimitMs,
      signal: stopping,
      killSignal: 'SIGKILL',
    });
    let log = '';
    child.stderr.on('data', text => (log = (log + text).slice(-KEPT_LOG_CHARS)));

    const [exit, consumed] = await Promise.allSettled([
      once(child, 'close'),
      consume(child.stdout).catch(error => {
        child.kill('SIGKILL');
        throw error;
      }),
    ]);
    if (stopping?.aborted) throw new FfmpegFailure('interrupted', 'The server is stopping');
    if (exit.status === 'rejected') throw new FfmpegFailure('unequipped', String(exit.reason));
    if (consumed.status === 'rejected') throw consumed.reason;
    const [code] = exit.value;
    if (code === 0) return consumed.value;
    if (child.killed) throw new FfmpegFailure('unusable', 'ffmpeg passed its time limit');
    if (code === EXIT_ON_SIGNAL) throw new FfmpegFailure('interrupted', 'ffmpeg was stopped');
    throw new FfmpegFailure(LACKS_A_PART.test(log) ? 'unequipped' : 'unusable', `ffmpeg: ${log}`);
  });
}
