import { z } from 'zod';

import { DATE_PRECISIONS } from './dates';
import { dateField, idField, storyField, titleField } from './fields';
import { DISPLAY_FORMS, SLOTS_PER_ROOM } from './limits';
import { namedPersonSchema, tagsSchema } from './people';

/** Of the copy that plays everywhere. `original_only` lasts until the server has ffmpeg. */
export const mediaStatus = z.enum(['ready', 'preparing', 'original_only', 'failed']);
export type MediaStatus = z.infer<typeof mediaStatus>;

export const memorySchema = z.object({
  id: idField,
  roomId: idField,
  palaceId: idField,
  /** Null once its author has deleted their account and left it to the family. */
  authorId: idField.nullable(),
  authorName: z.string(),
  title: z.string(),
  story: z.string(),
  dateValue: z.string().nullable(),
  datePrecision: z.enum(DATE_PRECISIONS).nullable(),
  personIds: z.array(idField),
  /** The same people, in the order of their names. */
  people: z.array(namedPersonSchema),
  mediaType: z.enum(['photo', 'video']),
  mediaBytes: z.number(),
  mediaStatus,
  /** Null for a photo. */
  mediaSeconds: z.number().nullable(),
  /** Both null with no voice note. */
  voiceStatus: mediaStatus.nullable(),
  voiceSeconds: z.number().nullable(),
  /** Only on a memory made from an interview: how many recorded answers it plays. */
  answerCount: z.number().optional(),
  /** Changes whenever the pictures do, so that it can be put in their addresses. */
  pictureVersion: z.number(),
  /** Of the upright original, after any `rotateBy`. */
  width: z.number(),
  height: z.number(),
  displayForm: z.enum(DISPLAY_FORMS),
  inCorridor: z.boolean(),
  slotIndex: z.number(),
  version: z.number(),
  createdAt: z.iso.datetime(),
});
export type Memory = z.infer<typeof memorySchema>;

const memoryDetails = z
  .object({
    title: titleField,
    story: storyField,
    dateValue: dateField.nullable(),
    ...tagsSchema.shape,
    displayForm: z.enum(DISPLAY_FORMS),
    inCorridor: z.boolean(),
    slotIndex: z
      .int()
      .min(0)
      .max(SLOTS_PER_ROOM - 1),
  })
  .partial();

/** The client's `id` makes creation repeatable. With no `dateValue` key, the file's date is used. */
export const memoryInput = memoryDetails.extend({
  id: idField.optional(),
  roomId: idField,
  uploadId: idField,
  voiceUploadId: idField.nullish(),
});
export type MemoryInput = z.infer<typeof memoryInput>;

export const memoryChanges = memoryDetails.extend({
  version: z.int(),
  /** Replaces the photo or video. */
  uploadId: idField.optional(),
  /** Null removes the voice note. */
  voiceUploadId: idField.nullish(),
  /** Degrees clockwise. The original is untouched. */
  rotateBy: z.literal([90, 180, 270]).optional(),
});
export type MemoryChanges = z.infer<typeof memoryChanges>;

export const uploadIntentInput = z.object({
  palaceId: idField,
  type: z.enum(['photo', 'video', 'voice']),
  bytes: z.int().min(0),
  fileName: z.string().max(1024),
  /** Makes it repeatable: while its upload is open, the same id gives that upload again. */
  requestId: idField.optional(),
});
export type UploadType = z.infer<typeof uploadIntentInput>['type'];
export const uploadIntentSchema = z.object({ uploadId: idField, uploadUrl: z.string() });
export type UploadIntent = z.infer<typeof uploadIntentSchema>;

export const mediaQuery = z.object({
  size: z.enum(['wall', 'near', 'full', 'original']).default('full'),
});
export const voiceQuery = z.object({ size: z.enum(['full', 'original']).default('full') });
