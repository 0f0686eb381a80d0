import type { Memory, MemoryChanges } from '@palace/domain';

import { permitMemory } from '../access/permit';
import { adjustBytes } from '../account/quota';
import { DAY_MS } from '../infra/clock';
import { lockPalace } from '../infra/database';
import { queueJob } from '../infra/jobs';
import { Refusal } from '../infra/refusal';
import { openRow, sealRow } from '../infra/sealed-text';
import { dropFile } from '../media/files';
import { type Caller, type Services, transact } from '../services';
import { findSlot } from './slots';
import { showMemory } from './views';

const KEEP_DELETED_MS = 30 * DAY_MS;

export function changeMemory(caller: Caller, id: string, changes: MemoryChanges): Promise<Memory> {
  return transact(caller, async inside => {
    const { db, now } = inside;
    const { memory, key } = await permitMemory(inside, id, 'change');
    await lockPalace(db, memory.palaceId);
    const {
      version,
      displayForm,
      inCorridor = memory.corridorAt !== null,
      slotIndex = memory.slotIndex,
      ...text
    } = changes;
    const { numUpdatedRows } = await db
      .updateTable('memories')
      .set({
        sealed: sealRow(key, 'memories', id, { ...openRow(key, 'memories', memory), ...text }),
        displayForm,
        // Editing a painting does not move it to the front of the corridor.
        corridorAt: inCorridor ? memory.corridorAt ?? now() : null,
        slotIndex: await findSlot(db, memory.roomId, slotIndex, memory.slotIndex),
        version: version + 1,
      })
      .where(eb => eb.and({ id, version, deletedAt: null }))
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows)
      throw new Refusal('version_conflict', 'This memory was changed since you opened it.');
    return showMemory(inside, id);
  });
}

/** Frees the slot and the quota at once, and keeps the row and the file for 30 days. */
export function discardMemory(caller: Caller, id: string): Promise<void> {
  return transact(caller, async inside => {
    const { db, now } = inside;
    const { memory } = await permitMemory(inside, id, 'change');
    const { numUpdatedRows } = await db
      .updateTable('memories')
      .set({ deletedAt: now(), slotIndex: null })
      .where(eb => eb.and({ id, deletedAt: null }))
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) return;
    await adjustBytes(db, memory.palaceId, { used: -memory.mediaBytes });
    await queueJob(db, 'purge-memory', id, now() + KEEP_DELETED_MS);
  });
}

/** Goes by the row and not by the job's time, so a memory that is no longer deleted is safe. */
export function purgeMemory(services: Services, id: string): Promise<number | void> {
  return transact(services, async inside => {
    const { db, now } = inside;
    const memory = await db
      .selectFrom('memories')
      .select(['fileId', 'deletedAt'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (!memory?.deletedAt) return undefined;
    const dueAt = memory.deletedAt + KEEP_DELETED_MS;
    if (dueAt > now()) return dueAt;
    await db.deleteFrom('memories').where('id', '=', id).execute();
    return dropFile(inside, memory.fileId);
  });
}
