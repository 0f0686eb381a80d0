import type { Memory, MemoryChanges } from '@palace/domain';

import { permitMemory } from '../access/permit';
import { adjustBytes } from '../account/quota';
import { bytesOf, KEEP_DELETED_MS } from '../arranging/bin-entries';
import { demandBinFits, makeRoomInBin } from '../arranging/bin-size';
import { lockPalace } from '../infra/database';
import { queueJob } from '../infra/jobs';
import { Refusal } from '../infra/refusal';
import { openRow, sealRow } from '../infra/sealed-text';
import type { MemoryRow } from '../infra/tables';
import { queueConversion } from '../media/converting';
import { dropCopies } from '../media/files';
import { setTags } from '../people/tags';
import { type Caller, transact } from '../services';
import {
  keepAttachment,
  mediaColumns,
  prepareAttachment,
  prepareVoice,
  voiceColumns,
} from './attachments';
import { swapFile } from './replacing';
import { findSlot } from './slots';
import { showMemory } from './views';

function demandVersion(memory: MemoryRow, version: number): void {
  if (memory.version !== version)
    throw new Refusal('version_conflict', 'This memory was changed since you opened it.');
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
    for (const attachment of [media, voice])
      if (attachment) await keepAttachment(inside, attachment);
    const lostMedia = media && (await swapFile(inside, memory, mediaColumns(media)));
    const lostVoice =
      voiceUploadId !== undefined && (await swapFile(inside, memory, voiceColumns(voice)));
    if (lostMedia || lostVoice) await demandBinFits(db, permit);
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
    await makeRoomInBin(inside, permit, bytesOf(memory), drop);
    await db
      .updateTable('memories')
      .set({ deletedAt: now(), slotIndex: null, formerSlot: memory.slotIndex })
      .where('id', '=', id)
      .execute();
    await adjustBytes(db, memory.palaceId, { used: -bytesOf(memory) });
    await queueJob(db, 'purge-memory', id, now() + KEEP_DELETED_MS);
  });
}
