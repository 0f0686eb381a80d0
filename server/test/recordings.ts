import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import type { PalaceServer } from './palace-server';
import { quarters } from './photos';

const run = promisify(execFile);

/** `{in}` and `{out}` stand for files. With no `{out}`, it gives what the program printed. */
export async function pass(input: Buffer, command: string): Promise<Buffer> {
  const folder = await mkdtemp(join(tmpdir(), 'palace-recording-'));
  try {
    await writeFile(join(folder, 'in'), input);
    const [program, ...args] = command.replace(/\{(in|out)\}/g, '$1').split(/ +/);
    const { stdout } = await run(program, ['-v', 'error', ...args], {
      cwd: folder,
      encoding: 'buffer',
    });
    return command.includes('{out}') ? await readFile(join(folder, 'out')) : stdout;
  } finally {
    await rm(folder, { recursive: true });
  }
}

export const H264 = '-c:v libx264 -pix_fmt yuv420p -c:a aac -f mp4';
export const HEVC = '-c:v libx265 -x265-params log-level=error';

/** The four quarters, with a tone. */
export async function video(options = H264, seconds = 2, picture = quarters(128, 96)) {
  const inputs = '-loop 1 -framerate 5 -f image2 -c:v png -i {in} -f lavfi -i sine=r=8000';
  return pass(await picture.png().toBuffer(), `ffmpeg ${inputs} -t ${seconds} ${options} {out}`);
}

export const voice = (options = '-c:a aac -f ipod', seconds = 2) =>
  pass(Buffer.alloc(0), `ffmpeg -f lavfi -i sine=r=8000 -t ${seconds} ${options} {out}`);

/** As a phone held upright writes it: stored on its side, with a matrix that turns it clockwise. */
export function heldUpright(mp4: Buffer) {
  const matrixAt = mp4.indexOf('tkhd') + 44;
  [0, 1, 0, -1, 0].forEach((value, index) => mp4.writeInt32BE(value * 65536, matrixAt + 4 * index));
  return mp4;
}

export const firstFrame = (file: Buffer) =>
  pass(file, 'ffmpeg -i {in} -frames:v 1 -pix_fmt rgb24 -c:v png -f image2pipe -');

export async function describeRecording(file: Buffer) {
  const text = String(await pass(file, 'ffprobe -show_format -show_streams -of json {in}'));
  const { format, streams } = JSON.parse(text);
  return {
    text,
    seconds: Number(format.duration),
    codecs: streams.map((stream: any) => stream.codec_name),
    picture: streams.find((stream: any) => stream.codec_type === 'video'),
  };
}

export const finishConversions = (server: PalaceServer) =>
  Promise.all(
    [server.running.jobs.videos, server.running.jobs.voices].map(runner => runner.runDue()),
  );
