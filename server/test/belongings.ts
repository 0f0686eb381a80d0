import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { must } from './client';
import { savePlan } from './handover';
import { interviewIn } from './interviewing';
import type { PalaceServer } from './palace-server';
import { finishConversions, video, voice } from './recordings';
import { photo, thingsBy } from './route-rows/home';
import { storedBlobs } from './storage';
import { invite, letIn, type Someone } from './visitors';
import { blobNames } from './with-server';

const [clip, sound] = await Promise.all([video(), voice()]);

/** A memory with an earlier photo and a voice note, a video, a deleted one and open uploads. */
export async function contribute(author: Someone, room: { id: string; palaceId: string }) {
  const things = await thingsBy(author, room);
  must(
    await author.patch(`/memories/${things.memory.id}`, {
      version: 1,
      uploadId: await author.upload(room.palaceId, photo),
      voiceUploadId: await author.upload(room.palaceId, sound, 'voice.m4a', 'voice'),
    }),
  );
  await author.hang(room, { file: clip, type: 'video' });
  return things;
}

/** Making a real one takes an authenticator, which the browser tests have. */
async function keepPasskey(server: PalaceServer, owner: Someone) {
  must(await owner.post('/passkeys/begin'));
  const [id, userId] = [randomUUID(), owner.user.id];
  await server.running.services.db
    .insertInto('passkeys')
    .values({ id, userId, credentialId: id, sealed: randomBytes(64), counter: 0, createdAt: 0 })
    .execute();
}

/** Gives the owner a row in every table that a user can have one in. Add to it with each new table. */
export async function furnishFully(server: PalaceServer, owner: Someone, relative: Someone) {
  const built = await owner.createPalace('Oma’s  Huis');
  const { palace, room } = built;
  const { memory } = await contribute(owner, room);
  await letIn(owner, room, relative, 'contributor');
  await thingsBy(relative, room);
  await invite(owner, room, `cousin-of-${owner.user.email}`);
  await invite(owner, room);

  const household = { owner, palace, room };
  const portraitUploadId = await owner.upload(palace.id, photo);
  const [finished, dropped] = [
    await interviewIn(household, { portraitUploadId }),
    await interviewIn(household),
  ];
  for (const interview of [finished, finished, dropped]) await interview.record(0);
  must(await finished.finish());
  const newer = { portraitUploadId: await owner.upload(palace.id, photo) };
  must(await owner.patch(`/people/${finished.person.id}`, newer));
  must(await owner.delete(dropped.path));
  const [fromPersonId, toPersonId] = [finished.person.id, dropped.person.id];
  must(await owner.post('/relations', { fromPersonId, toPersonId, kind: 'friend' }));
  must(await owner.post('/memories/tag', { memoryIds: [memory.id], personIds: [toPersonId] }));
  must(await savePlan(owner, palace.id, relative.user.email, [`heir-of-${owner.user.email}`]));
  await keepPasskey(server, owner);
  await finishConversions(server);
  must(await owner.post('/export-jobs'));
  await server.running.jobs.exports.runDue();
  return built;
}

/** Every row of every table that the database has, and a checksum of every file. */
export async function everythingIn(server: PalaceServer) {
  const { db } = server.running.services;
  const kept: Record<string, string[]> = { blobs: [] };
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    // The sweeps belong to nobody, and move on by themselves.
    kept[name] = rows.map(row => JSON.stringify(row)).filter(row => !row.includes('"sweep-'));
  }
  const stored = await storedBlobs(server.running.services);
  for (const name of await blobNames(server)) {
    const bytes = stored.get(name) ?? 'a stray';
    kept.blobs.push(`${name} ${createHash('sha256').update(bytes).digest('hex')}`);
  }
  Object.values(kept).forEach(rows => rows.sort());
  return kept;
}

export const deleteAccount = (user: Someone, confirm: string | string[], more = {}) =>
  user.send('DELETE', '/me', { confirm, ...more });
