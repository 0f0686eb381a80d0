import { z } from 'zod';

import { ARRANGE_MAX_MEMORIES, SEARCH_MAX_CHARS } from './arranging-limits';
import { dateField, idField } from './fields';
import { DISPLAY_FORMS, SLOTS_PER_ROOM } from './limits';

const memoryIds = z
  .array(idField)
  .min(1)
  .max(ARRANGE_MAX_MEMORIES)
  .refine(ids => new Set(ids).size === ids.length, 'names a memory twice');

/** They hang in the order given, from the free slot nearest to `slotIndex`. */
export const moveInput = z.object({
  memoryIds,
  roomId: idField,
  slotIndex: z
    .int()
    .min(0)
    .max(SLOTS_PER_ROOM - 1)
    .optional(),
});
export type MoveInput = z.infer<typeof moveInput>;

export const swapInput = z.object({ memoryIds: memoryIds.length(2) });
export const formInput = z.object({ memoryIds, displayForm: z.enum(DISPLAY_FORMS) });
export type FormInput = z.infer<typeof formInput>;
export const dateInput = z.object({ memoryIds, dateValue: dateField.nullable() });
export type DateInput = z.infer<typeof dateInput>;

export const storageLeftSchema = z.object({ bytes: z.number() });
export type StorageLeft = z.infer<typeof storageLeftSchema>;

const memoryCard = z.object({
  id: idField,
  palaceId: idField,
  title: z.string(),
  dateValue: z.string().nullable(),
});

export const deletedMemorySchema = memoryCard.extend({
  /** A whole memory, an earlier file of the memory that has this title and date, or an earlier portrait of the person so named. */
  kind: z.enum(['memory', 'photo', 'video', 'voice', 'portrait']),
  /** Null if its room has been deleted since, and for a portrait. */
  roomId: idField.nullable(),
  deletedAt: z.iso.datetime(),
  /** Counting today, so the last day is 1. */
  daysLeft: z.number(),
});
export type DeletedMemory = z.infer<typeof deletedMemorySchema>;

/** `drop` is how many of the oldest deleted memories the caller has agreed to lose. */
export const discardQuery = z.object({ drop: z.coerce.number().int().min(0).default(0) });
export const restoreInput = z.object({ roomId: idField.optional() }).nullish();

export const searchInput = z.object({ query: z.string().max(SEARCH_MAX_CHARS, 'too_long') });
export const searchResultSchema = z.object({
  total: z.number(),
  memories: z.array(
    memoryCard.extend({
      roomId: idField,
      pictureVersion: z.number(),
      /** The part of the story that matched, if any did. */
      excerpt: z.string(),
    }),
  ),
});
export type SearchResult = z.infer<typeof searchResultSchema>;
export type FoundMemory = SearchResult['memories'][number];
