import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { QUOTA_BYTES } from '@palace/domain';
import { expect, test } from 'vitest';

import { setPlanByCommand } from '../src/operator/plan';
import { must } from './client';
import { newOwner, outcome, serverForFile, serverForTest } from './with-server';

const server = await serverForFile();
const present = (user, plan, store = 'local') => user.post('/billing/receipts', { store, plan });
const planOf = async user => must(await user.get('/me')).plan;

test('a public server takes no local receipt, neither to raise a plan nor to lower it', async () => {
  const hosted = await serverForTest({ env: { PUBLIC_URL: 'https://palace.example' } });
  const user = await hosted.signIn();
  expect(must(await user.get('/billing'))).toEqual({ stores: [] });
  expect(outcome(await present(user, 'keeper'))).toBe('403 not_allowed');
  expect(await planOf(user)).toBe('free');

  await setPlanByCommand(hosted.config, [user.user.email, 'keeper']);
  expect(outcome(await present(user, 'free'))).toBe('403 not_allowed');
  expect(await planOf(user)).toBe('keeper');
});

test('nothing but a known store’s receipt changes the plan', async () => {
  const user = await server.signIn();
  expect(outcome(await present(user, 'keeper', 'apple'))).toBe('400 invalid_input');
  expect(outcome(await present(user, 'emperor'))).toBe('400 invalid_input');
  await user.patch('/me', { plan: 'keeper' });
  expect(await planOf(user)).toBe('free');
});

test('a receipt lifts the quota, and a lapse stops new uploads and nothing else', async () => {
  const { owner, palace, room } = await newOwner(server);
  const bystander = await server.signIn();
  await server.running.services.db
    .updateTable('users')
    .set({ usedBytes: QUOTA_BYTES.free })
    .where('id', '=', owner.user.id)
    .execute();
  expect(outcome(await owner.intend(palace.id, 100))).toBe('413 quota_exceeded');

  expect(must(await present(owner, 'keeper')).plan).toBe('keeper');
  expect(await planOf(bystander)).toBe('free');
  const { id } = await owner.hang(room);

  must(await present(owner, 'free'));
  expect(outcome(await owner.intend(palace.id, 100))).toBe('413 quota_exceeded');
  expect(outcome(await owner.get(`/memories/${id}/media?size=original`))).toBe('200');
  expect(outcome(await owner.patch(`/memories/${id}`, { version: 1, title: 'Kept' }))).toBe('200');
  expect(
    outcome(await owner.post('/memories/move', { memoryIds: [id], roomId: room.id, slotIndex: 9 })),
  ).toBe('200');
});

test('the operator’s command says what is wrong, and makes no data folder', async () => {
  const { config } = server;
  await expect(setPlanByCommand(config, ['a@example.org', 'gold'])).rejects.toThrow('Usage');
  await expect(setPlanByCommand(config, ['a@example.org', 'keeper'])).rejects.toThrow('Nobody');
  const dataDir = join(config.dataDir, 'elsewhere');
  await expect(
    setPlanByCommand({ ...config, shared: undefined, dataDir }, ['a@example.org', 'free']),
  ).rejects.toThrow('There is no palace');
  expect(existsSync(dataDir)).toBe(false);
});

test('the operator’s command sets a plan beside a running server', async () => {
  const user = await server.signIn('oma@example.org');
  const main = join(import.meta.dirname, '../src/cli/main.ts');
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', main, 'plan', 'Oma@Example.org', 'Keeper'],
    { env: server.settings },
  );
  expect(stdout).toContain('oma@example.org now has the keeper plan, with 50 GB.');
  expect(await planOf(user)).toBe('keeper');
});
