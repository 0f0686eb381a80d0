import { existsSync } from 'node:fs';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';

import { DAY_MS } from '../src/infra/clock';
import { TABLE_NAMES } from '../src/operator/tables';
import { client, must } from './client';
import { confirm, plannedPalace, waitOut } from './handover';
import {
  backUp,
  begin,
  contentsOf,
  emptyMachine,
  endsWith,
  newFolder,
  operate,
  PASSPHRASE,
  restingFamily,
} from './operating';
import { photo } from './route-rows/home';
import { invite } from './visitors';
import { blobNames, newOwner, serverForTest } from './with-server';

async function smallFamily() {
  const server = await serverForTest();
  const { owner, room } = await newOwner(server);
  const memory = await owner.hang(room, { title: 'Watersnood' });
  return { server, owner, room, memory };
}

test('a backup alone brings every row and file to an empty machine', async () => {
  const server = await serverForTest();
  const { owner, room, palace } = await restingFamily(server);
  const { db } = server.running.services;
  // Rows that furnishing leaves none of, and more of one table than a page holds.
  const userId = owner.user.id;
  await db.insertInto('erasures').values({ id: 'e', userId, leavesMemories: 1 }).execute();
  await db.insertInto('formerOwners').values({ palaceId: palace.id, userId }).execute();
  await invite(owner, room, 'late@example.org');
  const many = Array.from({ length: 700 }, (_, n) => ({ userId, tokenHash: `${n}`, expiresAt: n }));
  await db.insertInto('sessions').values(many).execute();
  const alike = many.map(() => ({ userId, mailedToHash: null, createdAt: 1 }));
  await db.insertInto('sentInvites').values(alike).execute();

  const before = await contentsOf(server.settings);
  expect(Object.keys(before.tables).sort()).toEqual(TABLE_NAMES.toSorted());
  expect(TABLE_NAMES.filter(name => !before.tables[name].length)).toEqual([]);
  const path = await backUp(server);
  const bytes = await readFile(path);
  const key = (await readFile(server.config.keyFile, 'utf8')).trim();
  for (const secret of [key, Buffer.from(key, 'hex'), palace.id, PASSPHRASE])
    expect(bytes.includes(secret)).toBe(false);
  expect((await stat(path)).mode & 0o077).toBe(0);

  // The same words, as an editor on Windows and a keyboard with separate accents give them.
  const file = join(await newFolder(), 'passphrase.txt');
  await writeFile(file, `\ufeff${PASSPHRASE.normalize('NFD')}\r\n`, 'utf16le');
  const target = await emptyMachine();
  const env = { ...target, PALACE_PASSPHRASE: '', PALACE_PASSPHRASE_FILE: file };
  expect(await operate(['restore', path], env)).toEqual(endsWith(0, 'Restoring: 100%'));
  expect(await contentsOf(target)).toEqual(before);
  expect(await operate(['verify'], target)).toEqual(endsWith(0, 'All is well'));
});

test('a backup is of one moment, while files come and go', async () => {
  const { server, owner, room, memory } = await smallFamily();
  const big = Buffer.concat([photo, Buffer.alloc(9e6)]);
  let isBusy = true;
  const churning = [0, 1, 2].map(async () => {
    while (isBusy) {
      const { id } = await owner.hang(room, { file: big });
      must(await owner.delete(`/memories/${id}`));
      must(await owner.delete(`/deleted-memories/${id}`));
      await server.skipAhead(0);
    }
  });
  const path = await backUp(server).finally(() => (isBusy = false));
  await Promise.all(churning);

  const target = await emptyMachine();
  expect((await operate(['restore', path], target)).code).toBe(0);
  expect(await operate(['verify'], target)).toEqual(endsWith(0, 'All is well'));
  const restored = await serverForTest({ env: target });
  const { get } = client(restored.url, owner.token);
  expect(must(await get(`/memories/${memory.id}`))).toEqual(memory);
  expect((await get(`/memories/${memory.id}/media?size=original`)).bytes).toEqual(photo);
});

test('an interrupted backup leaves nothing that looks whole, and no backup replaces another', async () => {
  const { server, owner, room } = await smallFamily();
  const earlier = await backUp(server);
  const [folder, bytes] = [dirname(earlier), await readFile(earlier)];
  for (let n = 0; n < 4; n++) await owner.upload(room.palaceId, Buffer.alloc(24e6));
  expect(await operate(['backup', earlier], server.settings)).toEqual(endsWith(1, 'not replaced'));

  const others = async () => (await readdir(folder)).filter(name => name !== 'family.backup');
  async function interrupt(signal: NodeJS.Signals) {
    const running = begin(['backup', folder], server.settings);
    await vi.waitUntil(async () => (await others()).length, { timeout: 100_000, interval: 5 });
    await running.stop(signal);
    return others();
  }
  expect(await interrupt('SIGINT')).toEqual([]);
  expect(await interrupt('SIGKILL')).toEqual([expect.stringMatching(/^palace-.*\.unfinished$/)]);
  expect(await readFile(earlier)).toEqual(bytes);
});

test('a backup refuses a weak passphrase, a missing folder and a table that it does not know', async () => {
  const { server } = await smallFamily();
  const folder = await newFolder();
  const tried = (env: object, path = folder) =>
    operate(['backup', path], { ...server.settings, ...env });
  expect(
    await Promise.all([
      tried({ PALACE_PASSPHRASE: 'short' }),
      tried({ PALACE_PASSPHRASE: '' }),
      tried({}, join(folder, 'unplugged/')),
      tried(await emptyMachine()),
    ]),
  ).toEqual([
    endsWith(1, 'at least 12'),
    endsWith(1, 'Set PALACE_PASSPHRASE_FILE'),
    endsWith(1, 'There is no folder'),
    endsWith(1, 'There is no palace'),
  ]);
  await sql`create table "diaries" ("id" text)`.execute(server.running.services.db);
  expect(await tried({})).toEqual(endsWith(1, '"diaries"'));
  expect(await readdir(folder)).toEqual([]);
});

test('a lost file does not keep the rest from being backed up', async () => {
  const { server } = await smallFamily();
  await server.running.services.blobs.remove((await blobNames(server))[0]);
  const [path, target] = [join(await newFolder(), 'rest'), await emptyMachine()];
  expect(await operate(['backup', path], server.settings)).toEqual(endsWith(2, 'lacks 1 stored'));
  expect((await operate(['restore', path], target)).code).toBe(0);
  expect(await operate(['verify'], target)).toEqual(endsWith(2, 'Found 1 problem.'));
});

test('a restore says what is wrong with a file, and overwrites neither data nor a key', async () => {
  const { server } = await smallFamily();
  const path = await backUp(server);
  const whole = await readFile(path);
  const [target, folder] = [await emptyMachine(), await newFolder()];
  const edited = (from: string, to: string) =>
    Buffer.from(whole.toString('latin1').replace(from, to), 'latin1');
  const faulty: [Buffer, string][] = [
    [photo, 'not a backup'],
    [whole.subarray(0, -1), 'cut short'],
    [whole.subarray(0, 60), 'cut short'],
    [edited('format 1', 'format 2'), 'newer version'],
    [edited('"salt":"', '"salt":"0'), 'damaged at its start'],
  ];
  for (const [bytes, words] of faulty) {
    await writeFile(join(folder, 'faulty'), bytes);
    expect(await operate(['restore', join(folder, 'faulty')], target)).toEqual(endsWith(1, words));
  }
  expect(await operate(['restore', path], { ...target, PALACE_PASSPHRASE: 'another' })).toEqual(
    endsWith(1, 'not this backup’s passphrase'),
  );
  expect([target.PALACE_KEY_FILE, target.PALACE_DATA_DIR].filter(existsSync)).toEqual([]);

  expect(await operate(['restore', path], server.settings)).toEqual(
    endsWith(1, 'There is data in'),
  );
  await writeFile(target.PALACE_KEY_FILE, 'ab'.repeat(32));
  expect(await operate(['restore', path], target)).toEqual(endsWith(1, 'holds another key'));
  expect(await readFile(target.PALACE_KEY_FILE, 'utf8')).toBe('ab'.repeat(32));
});

test('no server starts on an unfinished restore, and running it again completes it', async () => {
  const { server } = await smallFamily();
  const [path, target] = [await backUp(server), await emptyMachine()];
  const flipped = async (at: (bytes: Buffer) => number) => {
    const [bytes, copy] = [await readFile(path), join(await newFolder(), 'flipped')];
    bytes[at(bytes)] ^= 1;
    await writeFile(copy, bytes);
    return copy;
  };
  const inFile = await flipped(() => 500);
  const inRows = await flipped(bytes => bytes.length - 50);
  expect(await operate(['verify', path], {})).toEqual(endsWith(0, 'as it was written'));
  expect(await operate(['verify', inFile], {})).toEqual(endsWith(2, '1 damaged piece'));

  expect(await operate(['restore', inFile], target)).toEqual(endsWith(1, '--salvage'));
  expect(await operate(['restore', inRows], target)).toEqual(endsWith(1, 'damaged at byte'));
  expect(await operate([], { ...target, PORT: '0' })).toEqual(endsWith(1, 'not finished'));
  expect((await operate(['restore', path], target)).code).toBe(0);
  expect(await operate(['verify'], target)).toEqual(endsWith(0, 'All is well'));

  const other = await emptyMachine();
  expect(await operate(['restore', inFile, '--salvage'], other)).toEqual(
    endsWith(2, 'Left out: 1'),
  );
  expect(await operate(['verify'], other)).toEqual(endsWith(2, '"Watersnood"'));
});

test('after a restore, the owner is told of a handover anew and has all the days to object', async () => {
  const { server, smtp, owner, verifier, plan } = await plannedPalace();
  must(await confirm(verifier, plan));
  await waitOut(server, 60_000);
  const [path, target] = [await backUp(server), await emptyMachine()];
  must(await owner.post('/me/still-here'));
  await server.skipAhead(0);
  const mailsBefore = smtp.mailsTo(owner.user.email).length;

  expect(await operate(['restore', path], target)).toEqual(endsWith(0, '1 handover will begin'));
  const restored = await serverForTest({ env: { ...target, SMTP_URL: smtp.url } });
  await restored.skipAhead(31 * DAY_MS);
  const progress = async () =>
    must(await client(restored.url, verifier.token).get(`/verifications/${plan.id}`));
  const { status, disputeEndsAt } = await progress();
  expect(status).toBe('confirmed');
  expect(Date.parse(disputeEndsAt) - restored.running.services.now()).toBeGreaterThan(29 * DAY_MS);
  expect(smtp.mailsTo(owner.user.email).length).toBeGreaterThan(mailsBefore);
  must(await client(restored.url, owner.token).post('/me/still-here'));
  expect((await progress()).status).toBe('active');
});
