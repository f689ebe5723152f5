import { z } from 'zod/v3';

import { MAX_SUBJECT_LENGTH, MAX_TASK_TITLE_LENGTH } from '@/constants/study';
import { createRequiredTextSchema, createTextSchema, dateSchema } from '@/schemas/fields';

export const studyTaskSchema = z.object({
  title: createRequiredTextSchema(MAX_TASK_TITLE_LENGTH, 'Write your task first.'),
  subject: createTextSchema(MAX_SUBJECT_LENGTH)
    .nullable()
    .transform((subject) => subject || null),
  due: dateSchema.nullable(),
});
