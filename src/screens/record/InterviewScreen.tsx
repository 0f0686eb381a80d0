export const InterviewScreen = (): null => null;
