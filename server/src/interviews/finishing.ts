import type { finishInput, Memory } from '@palace/domain';
import type { z } from 'zod';

import { Refusal } from '../infra/refusal';
import { inDarkroom } from '../media/darkroom';
import { findFile, openFile } from '../media/files';
import { makeCopies, openPicture } from '../media/pictures';
import { abandonUpload, appendToUpload, beginUpload } from '../media/uploads';
import { prepareAttachment } from '../memories/attachments';
import { insertMemory, permitHanging } from '../memories/hanging';
import { findSlot } from '../memories/slots';
import { showMemory } from '../memories/views';
import type { Caller } from '../services';
import { type InterviewPermit, permitInterview, withInterview } from './permit';
import { recountAnswers } from './takes';
import { drawTitleCard } from './title-card';
import { showInterview } from './views';

/** A JPEG of its own, so that the memory keeps it when the portrait changes or goes. */
async function pictureFor(caller: Caller, { interview, key }: InterviewPermit): Promise<Buffer> {
  const person = await caller.db
    .selectFrom('people')
    .select('portraitFileId')
    .where('id', '=', interview.personId ?? '')
    .executeTakeFirst();
  const portrait =
    person?.portraitFileId && (await findFile(caller.db, person.portraitFileId, 'original'));
  return inDarkroom(async () => {
    if (!portrait) return drawTitleCard(interview.topic, interview.id);
    const file = await openFile(caller, key, portrait);
    const picture = await openPicture(await file.read({ start: 0, end: file.bytes }));
    const [copy] = await makeCopies(picture, ['full']);
    return copy.bytes;
  });
}

async function demandFinishable(
  caller: Caller,
  { interview }: InterviewPermit,
  roomId: string,
): Promise<void> {
  const { room } = await permitHanging(caller, roomId);
  if (room.palaceId !== interview.palaceId)
    throw new Refusal('not_allowed', 'An interview stays in its own palace.');
  if (!(await showInterview(caller, interview.id)).answeredCount)
    throw new Refusal('invalid_input', 'Record or type at least one answer first.');
  await findSlot(caller.db, roomId);
}

/** Repeatable: a finished interview gives the memory that it became. */
export async function finishInterview(
  caller: Caller,
  id: string,
  input: z.infer<typeof finishInput>,
): Promise<Memory> {
  const permit = await permitInterview(caller, id);
  const { palaceId, topic, memoryId } = permit.interview;
  if (memoryId) return showMemory(caller, memoryId);
  await demandFinishable(caller, permit, input.roomId);

  const picture = await pictureFor(caller, permit);
  const { uploadId } = await beginUpload(caller, {
    palaceId,
    type: 'photo',
    bytes: picture.length,
    fileName: `interview-${topic}.jpg`,
  });
  try {
    await appendToUpload(caller, permit.key, uploadId, 0, [picture]);
    const media = await prepareAttachment(caller, palaceId, uploadId, 'media');
    return await withInterview(caller, id, 'live', async (inside, { interview }) => {
      if (interview.memoryId) return showMemory(inside, interview.memoryId);
      const personIds = interview.personId ? [interview.personId] : [];
      const hung = {
        memoryId: await insertMemory(inside, { ...input, uploadId, personIds }, media),
      };
      await inside.db.updateTable('interviews').set(hung).where('id', '=', id).execute();
      await recountAnswers(inside.db, { id, ...hung });
      return showMemory(inside, hung.memoryId);
    });
  } finally {
    // A picture that was hung is no upload any more, so this only drops one that was not.
    await abandonUpload(caller, uploadId);
  }
}
