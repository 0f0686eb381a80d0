import { randomUUID } from 'node:crypto';

import type { Memory, MemoryInput } from '@palace/domain';

import { type Permit, permitRoom, permitUpload, type Upload } from '../access/permit';
import { lockPalace } from '../infra/database';
import { Refusal } from '../infra/refusal';
import { sealRow } from '../infra/sealed-text';
import type { RoomRow } from '../infra/tables';
import { recordCopy, stageCopy } from '../media/files';
import { developUpload, type Photo } from '../media/intake';
import { abandonUpload, keepUpload } from '../media/uploads';
import { type Caller, transact } from '../services';
import { findSlot } from './slots';
import { showMemory } from './views';

type HangingPermit = Permit & { room: RoomRow; upload: Upload };

async function permitHanging(
  caller: Caller,
  { roomId, uploadId }: MemoryInput,
): Promise<HangingPermit> {
  const permit = await permitRoom(caller, roomId, 'hang');
  const { upload } = await permitUpload(caller, uploadId);
  if (permit.room.isCorridor)
    throw new Refusal('not_allowed', 'Hang it in a room, with inCorridor to show it here too.');
  if (upload.palaceId !== permit.palace.id)
    throw new Refusal('not_allowed', 'This upload was made for another palace.');
  if (upload.receivedBytes < upload.bytes)
    throw new Refusal('upload_incomplete', 'The file has not fully arrived.');
  return { ...permit, upload };
}

/** The memory that this same request made earlier, when its reply was lost. */
async function earlierResult(
  caller: Caller,
  { id, uploadId }: MemoryInput,
): Promise<Memory | undefined> {
  const earlier = await caller.db
    .selectFrom('memories')
    .select(['id', 'fileId'])
    .where(id ? 'id' : 'fileId', '=', id ?? uploadId)
    .executeTakeFirst();
  if (!earlier) return undefined;
  const memory = await showMemory(caller, earlier.id);
  // A client that lost track may have sent the file a second time.
  const spare = await caller.db
    .selectFrom('uploads')
    .select('id')
    .where('id', '=', uploadId)
    .where('userId', '=', caller.user.id)
    .executeTakeFirst();
  if (spare) await abandonUpload(caller, spare.id);
  return memory;
}

/** Stores the copies, then makes the memory and counts its bytes in one transaction. */
export async function hangPhoto(
  caller: Caller,
  key: Buffer,
  input: MemoryInput,
  photo: Photo,
): Promise<Memory> {
  const copies = await Promise.all(photo.copies.map(copy => stageCopy(caller.blobs, key, copy)));
  return transact(caller, async inside => {
    const { db, user, now } = inside;
    const { palace, room, upload } = await permitHanging(inside, input);
    await lockPalace(db, palace.id);
    const { id = randomUUID(), title = '', story = '', dateValue = photo.dateValue } = input;
    await db
      .insertInto('memories')
      .values({
        id,
        palaceId: palace.id,
        wingId: room.wingId,
        roomId: room.id,
        slotIndex: await findSlot(db, room.id, input.slotIndex),
        authorId: user.id,
        fileId: upload.id,
        mediaType: 'photo',
        mediaBytes: upload.bytes,
        mediaStatus: 'ready',
        rotation: 0,
        pictureVersion: 1,
        voiceBytes: 0,
        width: photo.width,
        height: photo.height,
        displayForm: input.displayForm ?? 'frame',
        sealed: sealRow(key, 'memories', id, { title, story, dateValue }),
        corridorAt: input.inCorridor ? now() : null,
        version: 1,
        createdAt: now(),
        deletedAt: null,
      })
      .execute();
    await keepUpload(db, upload, photo.contentType);
    for (const copy of copies) await recordCopy(db, upload, copy);
    return showMemory(inside, id);
  });
}

/** Repeatable: the same `id`, or without one the same upload, gives the same memory. */
export async function hangMemory(caller: Caller, input: MemoryInput): Promise<Memory> {
  const earlier = await earlierResult(caller, input);
  if (earlier) return earlier;
  try {
    const { key, room, upload } = await permitHanging(caller, input);
    // A full room is refused before the costly part, and the upload is kept for another room.
    await findSlot(caller.db, room.id);
    return await hangPhoto(caller, key, input, await developUpload(caller, key, upload));
  } catch (error) {
    // A repeat that ran at the same time may have won.
    const winner = await earlierResult(caller, input);
    if (!winner) throw error;
    return winner;
  }
}
