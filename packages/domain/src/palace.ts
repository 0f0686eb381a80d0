import { z } from 'zod';

import { displayNameField, idField, nameField } from './fields';
import { WING_THEMES } from './limits';
import { ROLES } from './roles';

export const roomSchema = z.object({
  id: idField,
  wingId: idField,
  palaceId: idField,
  title: z.string(),
  isCorridor: z.boolean(),
  order: z.number(),
  /** Fixed when the room is made, so that it keeps its colours when rooms are reordered. */
  dressing: z.number(),
  role: z.enum(ROLES),
  /** For the owner: who has accepted or is invited by e-mail, by name or address. Otherwise empty. */
  visitors: z.array(z.string()),
  memoryCount: z.number(),
  /** The newest memory. */
  coverMemoryId: idField.nullable(),
  coverPictureVersion: z.number().nullable(),
});
export type Room = z.infer<typeof roomSchema>;

export const wingSchema = z.object({
  id: idField,
  palaceId: idField,
  theme: z.enum(WING_THEMES),
  title: z.string(),
  order: z.number(),
  /** The corridor, then the rooms in order. */
  rooms: z.array(roomSchema),
});
export type Wing = z.infer<typeof wingSchema>;

export const palaceSchema = z.object({
  id: idField,
  ownerId: idField,
  /** Their name or, without one, their address. */
  ownerName: z.string(),
  /** The caller's strongest role in any of its rooms. */
  role: z.enum(ROLES),
  name: z.string(),
  status: z.enum(['active', 'in_handover', 'transferred']),
  createdAt: z.iso.datetime(),
  /** When the caller last hung a memory here. */
  lastHungAt: z.iso.datetime().nullable(),
  wings: z.array(wingSchema),
});
export type Palace = z.infer<typeof palaceSchema>;

export const palaceInput = z.object({
  name: nameField,
  theme: z.enum(WING_THEMES),
  displayName: displayNameField.optional(),
});
export const palaceChanges = z.object({ name: nameField });

export const wingInput = z.object({
  palaceId: idField,
  theme: z.enum(WING_THEMES),
  title: nameField.optional(),
});
export const roomInput = z.object({ wingId: idField, title: nameField });

/** For a wing or a room. `order` is its new place among its siblings, from 0; a corridor takes no place. */
export const placeChanges = z.object({ title: nameField, order: z.int().min(0) }).partial();
