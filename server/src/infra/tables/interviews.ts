export interface InterviewTables {}
