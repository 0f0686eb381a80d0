import { randomUUID } from 'node:crypto';

import type { Memory, MemoryInput } from '@palace/domain';

import { type Permit, permitRoom } from '../access/permit';
import { lockPalace } from '../infra/database';
import { Refusal } from '../infra/refusal';
import { sealRow } from '../infra/sealed-text';
import type { RoomRow } from '../infra/tables';
import { abandonUpload } from '../media/uploads';
import { setTags } from '../people/tags';
import { type Caller, transact } from '../services';
import {
  type Attachment,
  keepAttachment,
  mediaColumns,
  prepareAttachment,
  prepareVoice,
  voiceColumns,
} from './attachments';
import { findSlot } from './slots';
import { showMemory } from './views';

export async function permitHanging(
  caller: Caller,
  roomId: string,
): Promise<Permit & { room: RoomRow }> {
  const permit = await permitRoom(caller, roomId, 'hang');
  if (permit.room.isCorridor)
    throw new Refusal('not_allowed', 'Hang it in a room, with inCorridor to show it here too.');
  return permit;
}

/** The memory that this same request made earlier, when its reply was lost. */
async function earlierResult(
  caller: Caller,
  { id, uploadId, voiceUploadId }: MemoryInput,
): Promise<Memory | undefined> {
  const earlier = await caller.db
    .selectFrom('memories')
    .select(['id', 'fileId'])
    .where(id ? 'id' : 'fileId', '=', id ?? uploadId)
    .executeTakeFirst();
  if (!earlier) return undefined;
  const memory = await showMemory(caller, earlier.id);
  // A client that lost track may have sent the file a second time.
  const spares = await caller.db
    .selectFrom('uploads')
    .select('id')
    .where('id', 'in', [uploadId, voiceUploadId ?? uploadId])
    .where('userId', '=', caller.user.id)
    .execute();
  for (const spare of spares) await abandonUpload(caller, spare.id);
  return memory;
}

/** Makes the memory, counts its bytes and gives its id. Call it in a transaction. */
export async function insertMemory(
  inside: Caller,
  input: MemoryInput,
  media: Attachment,
  voice?: Attachment,
): Promise<string> {
  const { db, user, now } = inside;
  const permit = await permitHanging(inside, input.roomId);
  const { palace, room, key } = permit;
  await lockPalace(db, palace.id);
  await keepAttachment(inside, media);
  if (voice) await keepAttachment(inside, voice);
  const { id = randomUUID(), title = '', story = '', dateValue = media.dateValue } = input;
  await db
    .insertInto('memories')
    .values({
      id,
      palaceId: palace.id,
      wingId: room.wingId,
      roomId: room.id,
      slotIndex: await findSlot(db, room.id, input.slotIndex),
      authorId: user.id,
      ...mediaColumns(media),
      ...voiceColumns(voice),
      answerCount: null,
      answerBytes: 0,
      pictureVersion: 1,
      displayForm: input.displayForm ?? (media.recording ? 'screen' : 'frame'),
      sealed: sealRow(key, 'memories', id, { title, story, dateValue }),
      corridorAt: input.inCorridor ? now() : null,
      version: 1,
      createdAt: now(),
      deletedAt: null,
    })
    .execute();
  await setTags(inside, permit, id, input);
  return id;
}

export const hangAttachments = (
  caller: Caller,
  input: MemoryInput,
  media: Attachment,
  voice?: Attachment,
): Promise<Memory> =>
  transact(caller, async inside =>
    showMemory(inside, await insertMemory(inside, input, media, voice)),
  );

/** Repeatable: the same `id`, or without one the same upload, gives the same memory. */
export async function hangMemory(caller: Caller, input: MemoryInput): Promise<Memory> {
  const earlier = await earlierResult(caller, input);
  if (earlier) return earlier;
  try {
    const { room } = await permitHanging(caller, input.roomId);
    // A full room is refused before the costly part, and the upload is kept for another room.
    await findSlot(caller.db, room.id);
    const voice = await prepareVoice(caller, room.palaceId, input);
    const media = await prepareAttachment(caller, room.palaceId, input.uploadId, 'media');
    return await hangAttachments(caller, input, media, voice);
  } catch (error) {
    // A repeat that ran at the same time may have won.
    const winner = await earlierResult(caller, input);
    if (!winner) throw error;
    return winner;
  }
}
