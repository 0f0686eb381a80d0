import { KEEP_DELETED_DAYS, type Memory, type MemoryChanges } from '@palace/domain';

import { permitMemory } from '../access/permit';
import { adjustBytes } from '../account/quota';
import { makeRoomInBin } from '../arranging/bin-size';
import { DAY_MS } from '../infra/clock';
import { lockPalace } from '../infra/database';
import { queueJob } from '../infra/jobs';
import { Refusal } from '../infra/refusal';
import { openRow, sealRow } from '../infra/sealed-text';
import type { MemoryRow } from '../infra/tables';
import { queueConversion } from '../media/converting';
import { dropCopies, dropFile } from '../media/files';
import { setTags } from '../people/tags';
import { type Caller, type Services, transact } from '../services';
import {
  type Attachment,
  keepAttachment,
  mediaColumns,
  prepareAttachment,
  prepareVoice,
  voiceColumns,
} from './attachments';
import { bytesOf, eraseMemory } from './erasing';
import { findSlot } from './slots';
import { showMemory } from './views';

const KEEP_DELETED_MS = KEEP_DELETED_DAYS * DAY_MS;

function demandVersion(memory: MemoryRow, version: number): void {
  if (memory.version !== version)
    throw new Refusal('version_conflict', 'This memory was changed since you opened it.');
}

/** An original that its memory no longer names leaves the quota, and is erased. */
async function release(inside: Caller, palaceId: string, id: string, bytes: number): Promise<void> {
  await adjustBytes(inside.db, palaceId, { used: -bytes });
  await dropFile(inside, id);
}

async function replaceMedia(inside: Caller, old: MemoryRow, media: Attachment): Promise<void> {
  await keepAttachment(inside, media);
  await inside.db
    .updateTable('memories')
    .set({ ...mediaColumns(media), pictureVersion: old.pictureVersion + 1 })
    .where('id', '=', old.id)
    .execute();
  await release(inside, old.palaceId, old.fileId, old.mediaBytes);
}

async function replaceVoice(inside: Caller, old: MemoryRow, voice?: Attachment): Promise<void> {
  if (voice) await keepAttachment(inside, voice);
  await inside.db
    .updateTable('memories')
    .set(voiceColumns(voice))
    .where('id', '=', old.id)
    .execute();
  if (old.voiceFileId) await release(inside, old.palaceId, old.voiceFileId, old.voiceBytes);
}

/** The copies are made again from the original, so turning never costs quality. */
async function rotate(inside: Caller, id: string, degrees: number): Promise<void> {
  const { memory } = await permitMemory(inside, id, 'change');
  const { fileId, width, height, mediaStatus } = memory;
  const isVideo = memory.mediaType === 'video';
  await inside.db
    .updateTable('memories')
    .set({
      ...(degrees !== 180 && { width: height, height: width }),
      rotation: (memory.rotation + degrees) % 360,
      pictureVersion: memory.pictureVersion + 1,
      mediaStatus: isVideo && mediaStatus !== 'original_only' ? 'preparing' : mediaStatus,
    })
    .where('id', '=', id)
    .execute();
  await dropCopies(inside, fileId);
  if (isVideo) await queueConversion(inside, 'video', fileId);
}

/** All of the changes are made, or none. */
export async function changeMemory(
  caller: Caller,
  id: string,
  { version, uploadId, voiceUploadId, rotateBy, personIds, newPeople, ...details }: MemoryChanges,
): Promise<Memory> {
  const { memory: seen } = await permitMemory(caller, id, 'change');
  // A clash is refused before the costly part, and the uploads are kept for the next try.
  demandVersion(seen, version);
  const voice = await prepareVoice(caller, seen.palaceId, { uploadId, voiceUploadId });
  const media = uploadId && (await prepareAttachment(caller, seen.palaceId, uploadId, 'media'));

  return transact(caller, async inside => {
    const { db, now } = inside;
    await lockPalace(db, seen.palaceId);
    const permit = await permitMemory(inside, id, 'change');
    const { memory, key } = permit;
    demandVersion(memory, version);
    const {
      displayForm,
      inCorridor = memory.corridorAt !== null,
      slotIndex = memory.slotIndex,
      ...text
    } = details;
    await db
      .updateTable('memories')
      .set({
        sealed: sealRow(key, 'memories', id, { ...openRow(key, 'memories', memory), ...text }),
        displayForm,
        // Editing a painting does not move it to the front of the corridor.
        corridorAt: inCorridor ? memory.corridorAt ?? now() : null,
        slotIndex: await findSlot(db, memory.roomId, slotIndex, memory.slotIndex),
        version: version + 1,
      })
      .where('id', '=', id)
      .execute();
    await setTags(inside, permit, id, { personIds, newPeople });
    if (media) await replaceMedia(inside, memory, media);
    if (voiceUploadId !== undefined) await replaceVoice(inside, memory, voice);
    if (rotateBy) await rotate(inside, id, rotateBy);
    return showMemory(inside, id);
  });
}

/** Frees the slot and the quota at once, and keeps the row and the file for 30 days. */
export function discardMemory(caller: Caller, id: string, drop = 0): Promise<void> {
  return transact(caller, async inside => {
    const { db, now } = inside;
    await lockPalace(db, (await permitMemory(inside, id, 'change')).palace.id);
    const permit = await permitMemory(inside, id, 'change');
    const { memory } = permit;
    await makeRoomInBin(inside, permit, drop);
    await db
      .updateTable('memories')
      .set({ deletedAt: now(), slotIndex: null, formerSlot: memory.slotIndex })
      .where('id', '=', id)
      .execute();
    await adjustBytes(db, memory.palaceId, { used: -bytesOf(memory) });
    await queueJob(db, 'purge-memory', id, now() + KEEP_DELETED_MS);
  });
}

/** Goes by the row and not by the job's time, so a memory that is no longer deleted is safe. */
export function purgeMemory(services: Services, id: string): Promise<number | void> {
  return transact(services, async inside => {
    const { db, now } = inside;
    const memory = await db
      .selectFrom('memories')
      .select(['id', 'fileId', 'voiceFileId', 'deletedAt'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (!memory?.deletedAt) return undefined;
    const dueAt = memory.deletedAt + KEEP_DELETED_MS;
    if (dueAt > now()) return dueAt;
    return eraseMemory(inside, memory);
  });
}
