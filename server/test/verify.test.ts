import { expect, test } from 'vitest';

import { endsWith, operate, restingFamily } from './operating';
import { flipBit } from './storage';
import { blobNames, serverForTest } from './with-server';

test('verify names what each missing or altered file belongs to, and a wrong quota', async () => {
  const server = await serverForTest();
  const { owner, room } = await restingFamily(server);
  const memory = await owner.hang(room, { title: 'Bruiloft\u001b[2J', fileName: 'bruid.jpg' });
  const { services } = server.running;
  const { db, blobs } = services;
  expect(await operate(['verify'], server.settings)).toEqual(endsWith(0, 'All is well'));

  const { blobName } = await db
    .selectFrom('memories')
    .innerJoin('fileParts', 'fileParts.fileId', 'memories.fileId')
    .select('blobName')
    .where('id', '=', memory.id)
    .executeTakeFirstOrThrow();
  await flipBit(services, blobName);
  await db.updateTable('users').set({ usedBytes: 7 }).where('id', '=', owner.user.id).execute();
  const { code, output } = await operate(['verify'], server.settings);
  expect(code).toBe(2);
  expect(output).toContain(
    `Altered: the original of "bruid.jpg", the photo of the memory "Bruiloft\\u001b[2J" (${memory.id}), in the palace "Oma’s  Huis". Stored as ${blobName}\n`,
  );
  expect(output).toContain(`Wrong quota: "${owner.user.email}" is charged 7 bytes`);
  expect(output).toContain('Found 2 problems');

  const names = await blobNames(server);
  for (const name of names) await blobs.remove(name);
  const missing = (await operate(['verify'], server.settings)).output.match(/^Missing: .*/gm)!;
  const named = await db.selectFrom('fileParts').select('fileId').distinct().execute();
  expect(missing).toHaveLength(named.length);
  for (const words of [
    'the wall copy',
    'the video of the memory',
    'the voice note of the memory',
    'the earlier file of the memory',
    'the photo of the deleted memory',
    'the portrait of "Oma"',
    'the earlier portrait of "Oma"',
    'answer 1 in the interview with "Oma"',
  ])
    expect(missing.join()).toContain(words);
  const uploads = await db
    .selectFrom('uploads')
    .selectAll()
    .where('receivedBytes', '>', 0)
    .execute();
  expect(missing.filter(line => line.includes('in no memory yet'))).toHaveLength(uploads.length);
});

test.each(['backup', 'restore', 'verify', 'plan'])('%s has its own help', async name => {
  expect(await operate([name, '--help'], {})).toEqual(endsWith(0, `Usage: memory-palace ${name} `));
});
