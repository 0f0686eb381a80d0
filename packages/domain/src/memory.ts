import { z } from 'zod';

import { DATE_PRECISIONS } from './dates';
import { dateField, idField, storyField, titleField } from './fields';
import { DISPLAY_FORMS, SLOTS_PER_ROOM } from './limits';

export const memorySchema = z.object({
  id: idField,
  roomId: idField,
  palaceId: idField,
  authorId: idField,
  authorName: z.string(),
  title: z.string(),
  story: z.string(),
  dateValue: z.string().nullable(),
  datePrecision: z.enum(DATE_PRECISIONS).nullable(),
  mediaType: z.enum(['photo', 'video']),
  mediaBytes: z.number(),
  /** Of the upright original. */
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
});
export type MemoryInput = z.infer<typeof memoryInput>;

export const memoryChanges = memoryDetails.extend({ version: z.int() });
export type MemoryChanges = z.infer<typeof memoryChanges>;

export const uploadIntentInput = z.object({
  palaceId: idField,
  type: z.enum(['photo', 'video', 'voice']),
  bytes: z.int().min(0),
  fileName: z.string().max(1024),
});
export const uploadIntentSchema = z.object({ uploadId: idField, uploadUrl: z.string() });
export type UploadIntent = z.infer<typeof uploadIntentSchema>;

export const mediaQuery = z.object({
  size: z.enum(['wall', 'near', 'full', 'original']).default('full'),
});
