import { z } from 'zod';

import { dateField, idField, storyField, titleField } from './fields';
import {
  INTERVIEW_MAX_ANSWERS,
  INTERVIEW_TOPICS,
  NOTE_MAX_CHARS,
  QUESTION_MAX_CHARS,
} from './interview-limits';
import { LOCALES } from './limits';
import { mediaStatus } from './memory';

export * from './interview-limits';

const recordingSchema = z.object({
  /** The id of the upload that brought it. */
  id: idField,
  status: mediaStatus,
  seconds: z.number(),
});
export type AnswerRecording = z.infer<typeof recordingSchema>;

/** With neither a note nor a recording, the question was skipped. */
const answerSchema = z.object({
  position: z.number(),
  questionId: z.string().nullable(),
  question: z.string(),
  note: z.string(),
  recording: recordingSchema.nullable(),
  /** Replaced or removed in the last 30 days, the latest first. */
  earlierRecordings: z.array(recordingSchema),
});
export type Answer = z.infer<typeof answerSchema>;

export const interviewSummarySchema = z.object({
  id: idField,
  palaceId: idField,
  /** Null once the person has been deleted. The name stays. */
  personId: idField.nullable(),
  personName: z.string(),
  topic: z.enum(INTERVIEW_TOPICS),
  status: z.enum(['in_progress', 'done']),
  memoryId: idField.nullable(),
  /** Answers with a note or a recording. */
  answeredCount: z.number(),
  createdAt: z.iso.datetime(),
  /** For a deleted one, the days in which it can be restored, counting today. */
  daysLeft: z.number().nullable(),
});
export type InterviewSummary = z.infer<typeof interviewSummarySchema>;

export const interviewSchema = interviewSummarySchema.extend({ answers: z.array(answerSchema) });
export type Interview = z.infer<typeof interviewSchema>;

/** The client's `id` makes creation repeatable. The palace is the person's. */
export const interviewInput = z.object({
  id: idField.optional(),
  personId: idField,
  topic: z.enum(INTERVIEW_TOPICS),
});
export type InterviewInput = z.infer<typeof interviewInput>;

export const interviewsQuery = z.object({
  palaceId: idField.optional(),
  personId: idField.optional(),
  deleted: z.stringbool().default(false),
});
export type InterviewsQuery = z.infer<typeof interviewsQuery>;

const positionField = z
  .int()
  .min(0)
  .max(INTERVIEW_MAX_ANSWERS - 1);

export const answerParams = z.object({
  id: idField,
  position: z.coerce.number().pipe(positionField),
});
export const recordingParams = z.object({ id: idField, recordingId: idField });

/** What is left out stays as it is. */
export const answerInput = z.object({
  /** Of a fixed question. A follow-up has none. */
  questionId: z.string().max(60).nullish(),
  /** As it was asked. */
  question: z.string().trim().min(1, 'required').max(QUESTION_MAX_CHARS, 'too_long'),
  note: z.string().max(NOTE_MAX_CHARS, 'too_long').optional(),
  /** Null removes the recording, and the id of an earlier one puts that back. */
  voiceUploadId: idField.nullish(),
});
export type AnswerInput = z.infer<typeof answerInput>;

export const finishInput = z.object({
  roomId: idField,
  title: titleField.min(1, 'required'),
  story: storyField.default(''),
  dateValue: dateField.nullable().default(null),
  inCorridor: z.boolean().default(false),
});
export type FinishInput = z.input<typeof finishInput>;

/** All that a visitor learns of an interview. */
export const playableAnswerSchema = z.object({ question: z.string(), recording: recordingSchema });
export type PlayableAnswer = z.infer<typeof playableAnswerSchema>;

/** Without a `locale`, the account's language is used. */
export const draftInput = z.object({ locale: z.enum(LOCALES).optional() });
export const followUpInput = draftInput.extend({ position: positionField });
export type FollowUpInput = z.infer<typeof followUpInput>;

/** `question` is null where no model answered and none is prepared, as after a follow-up. */
export const followUpSchema = z.object({
  question: z.string().nullable(),
  source: z.enum(['model', 'prepared']),
});
export type FollowUp = z.infer<typeof followUpSchema>;

export const storyDraftSchema = z.object({ story: z.string(), source: z.enum(['model', 'notes']) });
export type StoryDraft = z.infer<typeof storyDraftSchema>;
