import { mkdirSync, mkdtempSync, renameSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { buildIfStale } from './freshness.mjs';

let root;
const at = path => join(root, path);

async function rebuilds(make = () => writeFileSync(at('built'), '')) {
  const watched = vi.fn(make);
  await buildIfStale(root, 'app', { inputs: ['src', 'absent'], output: 'built', make: watched });
  return watched.mock.calls.length > 0;
}

beforeEach(async () => {
  root = mkdtempSync(join(tmpdir(), 'palace-freshness-'));
  mkdirSync(at('src/deep'), { recursive: true });
  writeFileSync(at('src/deep/a.ts'), 'one');
  await rebuilds();
});

afterEach(() => rmSync(root, { recursive: true }));

test.each([
  ['a file is edited', () => writeFileSync(at('src/deep/a.ts'), 'two')],
  ['a file is added', () => writeFileSync(at('src/b.ts'), '')],
  ['a file is renamed', () => renameSync(at('src/deep/a.ts'), at('src/deep/b.ts'))],
  ['a file is deleted', () => rmSync(at('src/deep/a.ts'))],
  ['the output is deleted', () => rmSync(at('built'))],
])('builds again, once, when %s', async (_, change) => {
  change();
  expect([await rebuilds(), await rebuilds()]).toEqual([true, false]);
});

test('does not build again for a new time or a new test', async () => {
  utimesSync(at('src/deep/a.ts'), 0, 0);
  writeFileSync(at('src/a.test.ts'), '');
  expect(await rebuilds()).toBe(false);
});

test('does not trust the output of a failed build, even when the edit is undone', async () => {
  writeFileSync(at('src/deep/a.ts'), 'broken');
  await expect(rebuilds(() => Promise.reject(new Error('no')))).rejects.toThrow('no');
  writeFileSync(at('src/deep/a.ts'), 'one');
  expect(await rebuilds()).toBe(true);
});
