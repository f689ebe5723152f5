import { z } from 'zod/v3';

import { DISCOMFORT_LABELS, FLOW_LABELS, MAX_DAY_NOTE_LENGTH } from '@/constants/dayLog';
import { createTextSchema, dateSchema } from '@/schemas/fields';

export const dayLogSchema = z.object({
  date: dateSchema,
  flow: z.enum(Object.keys(FLOW_LABELS)),
  discomforts: z.array(z.enum(Object.keys(DISCOMFORT_LABELS))),
  note: createTextSchema(MAX_DAY_NOTE_LENGTH),
});
