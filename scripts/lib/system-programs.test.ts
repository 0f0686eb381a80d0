import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ensureFfmpeg, offerFfmpeg } from './ffmpeg.mjs';
import { installSystemProgram } from './system-programs.mjs';

let folder;
const calls = () => join(folder, 'calls');

function addStandInAptGet() {
  writeFileSync(join(folder, 'apt-get'), `#!/bin/sh\necho "$@" >> '${calls()}'`, { mode: 0o755 });
}

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'palace-programs-'));
  vi.stubEnv('PATH', folder);
});

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
  rmSync(folder, { recursive: true });
});

test('root gets the program installed', async () => {
  addStandInAptGet();
  vi.spyOn(process, 'getuid').mockReturnValue(0);
  await installSystemProgram('Chromium');
  expect(readFileSync(calls(), 'utf8')).toBe('update\ninstall -y chromium\n');
});

test('a user who cannot be asked gets the command, and nothing is run', async () => {
  addStandInAptGet();
  vi.spyOn(process, 'getuid').mockReturnValue(1000);
  await expect(installSystemProgram('Chromium')).rejects.toThrow(
    "sudo sh -c 'apt-get update && apt-get install -y chromium'",
  );
  expect(existsSync(calls())).toBe(false);
});

test('a missing ffmpeg stops the tests, and only delays the server’s videos', async () => {
  addStandInAptGet();
  vi.stubEnv('FFMPEG_PATH', '');
  vi.spyOn(process, 'getuid').mockReturnValue(1000);
  const printed = vi.spyOn(console, 'error').mockReturnValue();
  await expect(ensureFfmpeg()).rejects.toThrow('This needs ffmpeg');
  await offerFfmpeg();
  expect(printed.mock.calls.join()).toMatch(/apt-get install .*ffmpeg.*wait to be converted/s);
});

test('without a known package manager, the program is named', async () => {
  await expect(installSystemProgram('a C++ compiler')).rejects.toThrow('install a C++ compiler');
});
