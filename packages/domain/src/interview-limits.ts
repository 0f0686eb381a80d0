export const INTERVIEW_MAX_ANSWERS = 60;
export const QUESTION_MAX_CHARS = 300;
export const NOTE_MAX_CHARS = 4000;
export const PALACE_MAX_INTERVIEWS = 2000;

export const INTERVIEW_TOPICS = ['childhood', 'work', 'love', 'advice'] as const;
export type InterviewTopic = (typeof INTERVIEW_TOPICS)[number];
