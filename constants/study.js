export const MAX_TASK_TITLE_LENGTH = 80;
export const MAX_SUBJECT_LENGTH = 40;
