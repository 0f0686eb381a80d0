import { z } from 'zod';

import { isCalendarText } from './dates';
import { NAME_MAX_CHARS, STORY_MAX_CHARS, TITLE_MAX_CHARS } from './limits';

/** A field's message is one of these, which the app shows in the reader's language. */
export const FIELD_PROBLEMS = [
  'required',
  'too_long',
  'bad_email',
  'bad_code',
  'bad_date',
  'own_address',
  'named_twice',
] as const;
export type FieldProblem = (typeof FIELD_PROBLEMS)[number];

export const idField = z.uuid();
export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'too_long')
  .pipe(z.email('bad_email'));
export const codeField = z
  .string()
  .transform(typed => typed.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'bad_code'));
export const displayNameField = z.string().trim().max(NAME_MAX_CHARS, 'too_long');
export const nameField = displayNameField.min(1, 'required');
export const titleField = z.string().trim().max(TITLE_MAX_CHARS, 'too_long');
export const storyField = z.string().max(STORY_MAX_CHARS, 'too_long');
export const dateField = z.string().refine(isCalendarText, 'bad_date');
