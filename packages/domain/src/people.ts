import { z } from 'zod';

import { idField, nameField } from './fields';
import { tidyName } from './plain-text';

/** Enough for a wedding or a class photo. */
export const TAGS_MAX_PEOPLE = 100;
export const TAG_MAX_MEMORIES = 1000;
export const PALACE_MAX_PEOPLE = 2000;

/** With `parent`, the relation's first person is the parent. The others run both ways. */
export const RELATION_KINDS = ['parent', 'partner', 'sibling', 'friend'] as const;
export type RelationKind = (typeof RELATION_KINDS)[number];

export const personNameField = z.string().overwrite(tidyName).pipe(nameField);
export const yearField = z.int().min(1000).max(9999);

export const namedPersonSchema = z.object({ id: idField, name: z.string() });
export type NamedPerson = z.infer<typeof namedPersonSchema>;

/** A memory shows the people of both lists. New people come with the client's own ids. */
export const tagsSchema = z.object({
  personIds: z.array(idField).max(TAGS_MAX_PEOPLE),
  newPeople: z.array(z.object({ id: idField, name: personNameField })).max(TAGS_MAX_PEOPLE),
});
export type Tags = z.infer<typeof tagsSchema>;

export const tagInput = tagsSchema
  .partial()
  .extend({ memoryIds: z.array(idField).min(1).max(TAG_MAX_MEMORIES) });
export type TagInput = z.infer<typeof tagInput>;

/** A visitor gets null for the years and the portrait. */
export const personSchema = namedPersonSchema.extend({
  palaceId: idField,
  birthYear: z.number().nullable(),
  deathYear: z.number().nullable(),
  /** Changes whenever the portrait does. */
  portraitPath: z.string().nullable(),
  /** Of those that the caller can see. */
  memoryCount: z.number(),
});
export type Person = z.infer<typeof personSchema>;

export const personChanges = z
  .object({
    name: personNameField,
    birthYear: yearField.nullable(),
    deathYear: yearField.nullable(),
    /** Null removes the portrait. */
    portraitUploadId: idField.nullable(),
  })
  .partial();
export type PersonChanges = z.infer<typeof personChanges>;

/** The client's `id` makes creation repeatable. */
export const personInput = personChanges.extend({
  id: idField.optional(),
  palaceId: idField,
  name: personNameField,
});
export type PersonInput = z.infer<typeof personInput>;

export const palaceFilter = z.object({ palaceId: idField.optional() });

export const relationSchema = z.object({
  id: idField,
  palaceId: idField,
  fromPersonId: idField,
  toPersonId: idField,
  kind: z.enum(RELATION_KINDS),
});
export type Relation = z.infer<typeof relationSchema>;

/** It reads "from is the `kind` of to". `child` is stored as `parent`, reversed. */
export const relationInput = z.object({
  fromPersonId: idField,
  toPersonId: idField,
  kind: z.enum([...RELATION_KINDS, 'child']),
});
export type RelationInput = z.infer<typeof relationInput>;
