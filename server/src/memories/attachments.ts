import { permitUpload, type Upload } from '../access/permit';
import { Refusal } from '../infra/refusal';
import type { MediaColumns, VoiceColumns } from '../infra/tables';
import { queueConversion } from '../media/converting';
import { stageCopies } from '../media/copies';
import { recordCopy, type StagedCopy } from '../media/files';
import { type Developed, developUpload } from '../media/intake';
import { keepUpload } from '../media/uploads';
import type { Caller } from '../services';

// A photo, video or voice note is checked and its copies are stored first. Then it joins its memory
// in a transaction, in which nothing slow is left to do.

export interface Attachment extends Developed {
  upload: Upload;
  key: Buffer;
  staged: StagedCopy[];
}

/** `developed` spares the check, for a file that has had it already. */
export async function prepareAttachment(
  caller: Caller,
  palaceId: string,
  uploadId: string,
  use: 'media' | 'voice',
  developed?: Developed,
): Promise<Attachment> {
  const { upload, key } = await permitUpload(caller, uploadId);
  if (upload.palaceId !== palaceId)
    throw new Refusal('not_allowed', 'This upload was made for another palace.');
  if (upload.receivedBytes < upload.bytes)
    throw new Refusal('upload_incomplete', 'The file has not fully arrived.');
  const facts = developed ?? (await developUpload(caller, key, upload, use));
  const staged = await stageCopies(caller, key, upload.id, facts.copies);
  return { ...facts, upload, key, staged };
}

/** Call this before preparing the photo or video, since it is the quicker to refuse. */
export async function prepareVoice(
  caller: Caller,
  palaceId: string,
  { uploadId, voiceUploadId }: { uploadId?: string; voiceUploadId?: string | null },
): Promise<Attachment | undefined> {
  if (!voiceUploadId) return undefined;
  if (uploadId === voiceUploadId)
    throw new Refusal('invalid_input', 'A voice note needs an upload of its own.');
  return prepareAttachment(caller, palaceId, voiceUploadId, 'voice');
}

/** Counts its bytes, records its copies and queues its conversion. Call it in a transaction. */
export async function keepAttachment(inside: Caller, attachment: Attachment): Promise<void> {
  const { upload, key, recording, staged } = attachment;
  await keepUpload(inside.db, key, upload, attachment);
  for (const copy of staged) await recordCopy(inside.db, upload, copy);
  if (recording) await queueConversion(inside, recording.picture ? 'video' : 'voice', upload.id);
}

const msOf = ({ recording }: Attachment): number | null =>
  recording ? Math.round(recording.seconds * 1000) : null;

export const mediaColumns = (media: Attachment): MediaColumns => ({
  fileId: media.upload.id,
  mediaType: media.recording ? 'video' : 'photo',
  mediaBytes: media.upload.bytes,
  mediaStatus: media.status,
  mediaMs: msOf(media),
  width: media.width,
  height: media.height,
  rotation: 0,
});

export const voiceColumns = (voice?: Attachment): VoiceColumns => ({
  voiceFileId: voice?.upload.id ?? null,
  voiceBytes: voice?.upload.bytes ?? 0,
  voiceStatus: voice?.status ?? null,
  voiceMs: voice ? msOf(voice) : null,
});
