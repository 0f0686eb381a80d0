import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { knownPassphrase } from './passphrase';

const WORDS = 'thé chez Mémé à Lyon';

async function readFrom(bytes: Buffer) {
  const folder = await mkdtemp(join(tmpdir(), 'palace-words-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'words'), bytes);
  vi.stubEnv('PALACE_PASSPHRASE_FILE', join(folder, 'words'));
  return knownPassphrase();
}

test.each([
  ['Notepad', Buffer.from(`\uFEFF${WORDS}\r\n`)],
  ['PowerShell', Buffer.from(`\uFEFF${WORDS}\r\n`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\uFEFF${WORDS}`, 'utf16le').swap16()],
  ['decomposed accents', Buffer.from(WORDS.normalize('NFD'))],
  ['a web page', Buffer.from(WORDS.replaceAll(' ', '\u00A0'))],
])('a passphrase file from %s gives the same words', async (_, bytes) => {
  expect(await readFrom(bytes)).toBe(WORDS);
});

test('a passphrase file in an old code page is refused', async () => {
  await expect(readFrom(Buffer.from(WORDS, 'latin1'))).rejects.toThrow('is not UTF-8 text');
});
