import {
  DISPLAY_FORMS,
  type Locale,
  type Memory,
  type MemoryChanges,
  parseTypedDate,
  storyField,
  tagsSchema,
  titleField,
} from '@palace/domain';
import { z } from 'zod';

import { NO_TAGS, tagsOf } from '../people/tags';
import { formatCalendarText } from '../text/format';

/** Turns a memory as it is typed into the details that the server takes. */
export function draftSchema(locale: Locale) {
  return z.object({
    title: titleField,
    story: storyField,
    dateValue: z.string().transform((typed, context) => {
      if (!typed.trim()) return null;
      const date = parseTypedDate(typed, locale);
      if ('value' in date) return date.value;
      context.addIssue(date.problem);
      return z.NEVER;
    }),
    ...tagsSchema.shape,
    displayForm: z.enum(DISPLAY_FORMS),
    inCorridor: z.boolean(),
  });
}

export type Draft = z.input<ReturnType<typeof draftSchema>>;
export type DraftDetails = z.output<ReturnType<typeof draftSchema>>;

export const BLANK_DRAFT: Draft = {
  title: '',
  story: '',
  dateValue: '',
  ...NO_TAGS,
  displayForm: 'frame',
  inCorridor: false,
};

export function draftOf(memory: Memory, locale: Locale): Draft {
  const { title, story, dateValue, displayForm, inCorridor } = memory;
  return {
    title,
    story,
    dateValue: formatCalendarText(dateValue, locale),
    ...tagsOf(memory),
    displayForm,
    inCorridor,
  };
}

/** Only what this writer changed, so that another's changes to the rest are kept. */
export function changesSince(
  start: Memory,
  { personIds, newPeople, ...details }: DraftDetails,
): Omit<MemoryChanges, 'version'> {
  const changed = Object.entries(details).filter(
    ([field, value]) => value !== start[field as keyof typeof details],
  );
  const tagged = new Set([...personIds, ...newPeople.map(({ id }) => id)]);
  const isSamePeople =
    tagged.size === start.personIds.length && start.personIds.every(id => tagged.has(id));
  return { ...Object.fromEntries(changed), ...(!isSamePeople && { personIds, newPeople }) };
}
