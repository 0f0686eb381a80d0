import { spawnSync } from 'node:child_process';
import { Failure } from './commands.mjs';
import { installSystemProgram } from './system-programs.mjs';

export async function ensureFfmpeg() {
  const { FFMPEG_PATH } = process.env;
  if (spawnSync(FFMPEG_PATH || 'ffmpeg', ['-version']).status === 0) return;
  if (FFMPEG_PATH) throw new Failure(`FFMPEG_PATH names ${FFMPEG_PATH}, which does not run.`);
  await installSystemProgram('ffmpeg');
}

/** The server starts without it, so a refusal or a failed install is only reported. */
export async function offerFfmpeg() {
  try {
    await ensureFfmpeg();
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    console.error(`\n${error.message.trim()}\n`);
    console.error('Until then, videos and voice notes are kept, and wait to be converted.\n');
  }
}
