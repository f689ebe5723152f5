import { z } from 'zod/v3';

import {
  MAX_CHECK_IN_NOTE_LENGTH,
  MAX_MOOD,
  MIN_MOOD,
  MOOD_TAG_LABELS,
} from '@/constants/feelings';
import { createTextSchema } from '@/schemas/fields';

export const moodCheckInSchema = z.object({
  mood: z.number({ message: 'Choose a face first.' }).int().min(MIN_MOOD).max(MAX_MOOD),
  tags: z.array(z.enum(Object.keys(MOOD_TAG_LABELS))),
  note: createTextSchema(MAX_CHECK_IN_NOTE_LENGTH),
});
