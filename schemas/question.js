import { z } from 'zod/v3';

import { MAX_QUESTION_LENGTH, RECIPIENT_LABELS } from '@/constants/questions';
import { createRequiredTextSchema } from '@/schemas/fields';

export const questionSchema = z.object({
  text: createRequiredTextSchema(MAX_QUESTION_LENGTH, 'Write your question first.'),
  forWhom: z.enum(Object.keys(RECIPIENT_LABELS)),
});
