import { z } from 'zod/v3';

import { FUTURE_DATE_MESSAGE } from '@/constants/tracker';
import { dateSchema } from '@/schemas/fields';

/** The rules that do not depend on today or on other periods. */
export const periodSchema = z
  .object({
    startDate: dateSchema,
    endDate: dateSchema.nullable(),
    lastConfirmedDate: dateSchema.nullable().default(null),
  })
  .superRefine((period, context) => {
    for (const fieldName of ['endDate', 'lastConfirmedDate']) {
      if (period[fieldName] !== null && period[fieldName] < period.startDate) {
        context.addIssue({
          code: 'custom',
          path: [fieldName],
          message: 'A period can’t end before it starts.',
        });
      }
    }
  });

export function createPeriodFormSchema(today) {
  return periodSchema
    .refine(({ startDate }) => startDate <= today, {
      path: ['startDate'],
      message: FUTURE_DATE_MESSAGE,
    })
    .refine(({ endDate }) => endDate === null || endDate <= today, {
      path: ['endDate'],
      message: FUTURE_DATE_MESSAGE,
    });
}
