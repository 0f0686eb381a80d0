import assert from 'node:assert/strict';

import { HOUR_MS } from '../../src/infra/clock';
import type { Db } from '../../src/infra/database';
import { findFile, openFile, sweepBlobs } from '../../src/media/files';
import type { Services } from '../../src/services';
import { type Household, sha256Of } from './households';

async function auditHousehold(services: Services, home: Household) {
  const { db, keyring } = services;
  const heir = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', home.heir.id)
    .executeTakeFirst();
  const isClosed = heir?.emailHash !== keyring.lookupHash('email', home.heir.email);
  if (home.fate === 'unsure') home.fate = isClosed ? 'gone' : 'kept';
  assert.equal(isClosed, home.fate === 'gone', 'An account is closed exactly when that was asked');
  if (isClosed || !home.palaceId) return;

  const palace = await db
    .selectFrom('palaces')
    .leftJoin('legacyPlans', 'palaceId', 'palaces.id')
    .select(['palaces.id', 'palaces.ownerId', 'wrappedKey', 'legacyPlans.status'])
    .where('palaces.id', '=', home.palaceId)
    .executeTakeFirstOrThrow();
  const holder = palace.status === 'transferred' ? home.heir : home.owner;
  assert.equal(palace.ownerId, holder.id, 'A handover happens whole or not at all');
  if (home.isConfirmed) assert.match(palace.status!, /confirmed|transferred/);

  for (const id of home.uploadIds) {
    const file = await openFile(
      services,
      keyring.palaceKey(palace),
      (await findFile(db, id, 'original'))!,
    );
    await file.read({ start: 0, end: file.bytes });
  }
  home.uploadIds.clear();
  for (const [id, { sha256, fate }] of home.memories) {
    const original = await db
      .selectFrom('memories')
      .innerJoin('files', 'files.id', 'fileId')
      .select(['files.id', 'bytes'])
      .where('memories.id', '=', id)
      .executeTakeFirst();
    if (fate !== 'unsure') assert.equal(!!original, fate === 'kept', `Memory ${id} is ${fate}`);
    if (!original) continue;
    const file = await openFile(services, keyring.palaceKey(palace), original);
    assert.equal(sha256Of(await file.read({ start: 0, end: file.bytes })), sha256);
  }
}

/** Counted from the stored parts, and so apart from the sums that the server keeps. */
async function auditQuotas(db: Db) {
  const parts = await db
    .selectFrom('fileParts')
    .innerJoin('memories', join =>
      join.on(eb =>
        eb('fileParts.fileId', 'in', [eb.ref('memories.fileId'), eb.ref('voiceFileId')]),
      ),
    )
    .innerJoin('palaces', 'palaces.id', 'palaceId')
    .select(['ownerId', 'bytes'])
    .where('deletedAt', 'is', null)
    .execute();
  const uploads = await db
    .selectFrom('uploads')
    .innerJoin('files', 'files.id', 'uploads.id')
    .innerJoin('palaces', 'palaces.id', 'palaceId')
    .select(['ownerId', 'bytes'])
    .execute();
  const open = db.selectFrom('users').selectAll().where('emailHash', 'not like', 'erased:%');
  for (const { id, usedBytes, reservedBytes } of await open.execute()) {
    const held = [parts, uploads].map(rows =>
      rows.reduce((sum, row) => sum + (row.ownerId === id ? row.bytes : 0), 0),
    );
    assert.deepEqual([usedBytes, reservedBytes], held, 'The quota equals the stored bytes');
  }
}

/** Looks at the stores of a server that is down. Gives the number of blobs that the sweep took. */
export async function audit(services: Services, households: Household[]) {
  const { db, blobs } = services;
  async function stored() {
    const names = [];
    for await (const { name } of blobs.list()) names.push(name);
    return names.sort();
  }
  const before = await stored();
  await sweepBlobs({ ...services, now: () => Date.now() + 2 * HOUR_MS });
  const parts = await db.selectFrom('fileParts').select('blobName').execute();
  assert.deepEqual(await stored(), parts.map(({ blobName }) => blobName).sort());
  for (const home of households) await auditHousehold(services, home);
  await auditQuotas(db);
  return before.length - parts.length;
}
