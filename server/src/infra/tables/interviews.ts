import type { InterviewTopic, MediaStatus } from '@palace/domain';

import type { Sealed } from '../sealed-text';

export interface InterviewRow {
  id: string;
  palaceId: string;
  /** Null once the person has been deleted. */
  personId: string | null;
  topic: InterviewTopic;
  /** Set when it is finished. From then on it is deleted, restored and erased with that memory. */
  memoryId: string | null;
  createdAt: number;
  /** Only ever set on an unfinished one. */
  deletedAt: number | null;
  /** The name at the start, for when the person has gone. */
  sealed: Sealed<{ personName: string }>;
}

export interface AnswerText {
  questionId: string | null;
  question: string;
  note: string;
}

export interface AnswerRow {
  id: string;
  interviewId: string;
  position: number;
  /** It has a note or a recording. */
  isAnswered: 0 | 1;
  sealed: Sealed<AnswerText>;
}

/** One recording of an answer. It shares its id with the file. */
export interface TakeRow {
  id: string;
  interviewId: string;
  position: number;
  bytes: number;
  status: MediaStatus;
  ms: number;
  /** Null for the one that the answer plays. */
  replacedAt: number | null;
}

export interface InterviewTables {
  interviews: InterviewRow;
  answers: AnswerRow;
  takes: TakeRow;
}
