export const QUIZ_QUESTION_COUNT = 10;
