import { expect, test, vi } from 'vitest';

import { must } from './client';
import { download, readyExport } from './exporting';
import { smallPhoto } from './photos';
import { flipBit } from './storage';
import { unpack } from './unpacking';
import { blobNames, newOwner, outcome, serverForTest } from './with-server';

const photo = await smallPhoto();

async function family() {
  const server = await serverForTest();
  const { owner, room } = await newOwner(server);
  const { db, blobs } = server.running.services;
  const memories: { id: string; blobName: string }[] = [];
  for (const title of ['One', 'Two', 'Three']) {
    const { id } = await owner.hang(room, { title });
    const { blobName } = await db
      .selectFrom('memories')
      .innerJoin('fileParts', 'fileParts.fileId', 'memories.fileId')
      .select('blobName')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    memories.push({ id, blobName });
  }

  /** Holds up every download at the first memory, until the result is called. */
  function holdDownloads() {
    const { get } = blobs;
    let release = () => {};
    const gate = new Promise<void>(resolve => (release = resolve));
    blobs.get = async (name, range) => {
      if (name === memories[0].blobName) await gate;
      return get(name, range);
    };
    return release;
  }
  const begin = (path: string, signal?: AbortSignal) =>
    fetch(server.url + path, { headers: { authorization: `Bearer ${owner.token}` }, signal });
  const job = await readyExport(server, owner);
  return { server, owner, memories, job, db, blobs, holdDownloads, begin };
}

test('damage cuts a download, and the next holds all the rest and says what it lacks', async () => {
  const { server, owner, memories, job, db, blobs } = await family();
  const [one, two, three] = memories;
  await flipBit(server.running.services, one.blobName);
  await blobs.remove(two.blobName);
  await db
    .updateTable('memories')
    .set({ sealed: Buffer.alloc(40) })
    .where('id', '=', three.id)
    .execute();

  await expect(owner.get(job.archivePath)).rejects.toThrow();
  await vi.waitFor(async () => {
    await server.skipAhead(0);
    expect(must(await owner.get(`/export-jobs/${job.id}`)).damagedCount).toBe(3);
  }, 30_000);
  await server.skipAhead(0);
  const { index, files } = await download(owner, job);
  expect(index.memories).toMatchObject([
    { title: 'One', mediaPath: null },
    { title: 'Two', mediaPath: null },
    { id: three.id },
  ]);
  expect(files.get(index.memories[2].mediaPath)).toEqual(photo);
  expect(index.missing.map((loss: any) => loss.recordId)).toEqual(memories.map(({ id }) => id));
  expect(String(files.get('MISSING.txt'))).toContain('Grandparents/Two.jpg');
  expect(server.printed.at(-1)).toContain('MISSING.txt');
  expect(server.faults).toHaveLength(2);

  await flipBit(server.running.services, one.blobName);
  expect((await readyExport(server, owner)).damagedCount).toBe(2);
});

test('deleting and replacing during a download leave it as it began, and erasing cuts it', async () => {
  const { server, owner, memories, job, holdDownloads, begin } = await family();
  const [, two, three] = memories;
  let release = holdDownloads();
  const whole = await begin(job.archivePath);
  const { palaceId } = must(await owner.get(`/memories/${two.id}`));
  const uploadId = await owner.upload(palaceId, Buffer.concat([photo, Buffer.alloc(9)]));
  must(await owner.patch(`/memories/${two.id}`, { version: 1, uploadId }));
  must(await owner.delete(`/memories/${three.id}`));
  release();
  const { index, files } = await unpack(Buffer.from(await whole.arrayBuffer()));
  expect(index.memories.map((each: any) => files.get(each.mediaPath))).toEqual([
    photo,
    photo,
    photo,
  ]);

  release = holdDownloads();
  const cut = await begin(job.archivePath);
  must(await owner.delete(`/deleted-memories/${three.id}`));
  release();
  await expect(cut.arrayBuffer()).rejects.toThrow();
  const next = await download(owner, job);
  expect([next.index.memories.length, next.index.missing, server.faults]).toEqual([2, [], []]);
});

test('downloads are limited, and one that is given up frees its turn and leaves nothing', async () => {
  const { server, owner, job, holdDownloads, begin } = await family();
  const before = await blobNames(server);
  const release = holdDownloads();
  const leaving = new AbortController();
  await Promise.all([1, 2].map(() => begin(job.archivePath, leaving.signal)));
  expect(outcome(await owner.get(job.archivePath))).toBe('503 busy');
  leaving.abort();
  await vi.waitFor(async () => {
    const { status, headers } = await owner.send('HEAD', job.archivePath);
    expect([status, Number(headers.get('content-length'))]).toEqual([200, job.bytes]);
  }, 30_000);
  release();
  await vi.waitFor(async () => expect(await blobNames(server)).toEqual(before), 30_000);
  expect(server.faults).toEqual([]);
});

test('a job that fails says so by mail, and can be asked for again', async () => {
  const { server, owner, blobs } = await family();
  vi.spyOn(blobs, 'put').mockRejectedValueOnce(new Error('The disk is full'));
  expect(await readyExport(server, owner)).toMatchObject({ status: 'failed', archivePath: null });
  expect(server.printed.at(-1)).toContain('Your export could not be made');
  expect((await readyExport(server, owner)).status).toBe('ready');
});
