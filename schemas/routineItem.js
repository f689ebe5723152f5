import { z } from 'zod/v3';

import { MAX_ROUTINE_ITEM_LENGTH } from '@/constants/routines';
import { createRequiredTextSchema } from '@/schemas/fields';

export const routineItemSchema = z.object({
  label: createRequiredTextSchema(MAX_ROUTINE_ITEM_LENGTH, 'Write what you want to do first.'),
});
