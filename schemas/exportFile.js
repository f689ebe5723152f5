// Each record schema extends its form's schema. No rule may depend on the current date or on the
// bundled content, because a stored row can outlive both.

import { z } from 'zod/v3';

import { DEFAULT_CHARACTER } from '@/constants/character';
import { QUIZ_QUESTION_COUNT } from '@/constants/quiz';
import { ROUTINE_KINDS } from '@/constants/routines';
import { TEXT_SCALE_FACTORS } from '@/constants/theme';
import { TABLE_NAMES } from '@/constants/userData';
import { characterSchema } from '@/schemas/character';
import { dayLogSchema } from '@/schemas/dayLog';
import { dateSchema } from '@/schemas/fields';
import { moodCheckInSchema } from '@/schemas/moodCheckIn';
import { periodSchema } from '@/schemas/period';
import { questionSchema } from '@/schemas/question';
import { routineItemSchema } from '@/schemas/routineItem';
import { studyTaskSchema } from '@/schemas/studyTask';

const ISO_WEEK_PATTERN = /^\d{4}-W(0[1-9]|[1-4]\d|5[0-3])$/;
const COUNTRY_CODE_PATTERN = /^[A-Z]{2}$/;

const idSchema = z.string().min(1);
const singletonIdSchema = z.literal(1);
const plannedMinutesSchema = z.number().int().positive().safe();
// Queries compare timestamps as text, so every timestamp is converted to the same UTC format.
const timestampSchema = z
  .string()
  .datetime({ offset: true })
  .pipe(z.coerce.date())
  .transform((date) => date.toISOString());

// An option that this release lacks becomes the default, because the character form cannot save it.
function createCharacterOptionSchema(columnName) {
  return idSchema.pipe(characterSchema.shape[columnName].catch(DEFAULT_CHARACTER[columnName]));
}

export const RECORD_SCHEMAS = {
  settings: z.object({
    id: singletonIdSchema,
    onboarded: z.boolean(),
    textScale: z.enum(Object.keys(TEXT_SCALE_FACTORS)),
    theme: z.enum(['system', 'light', 'dark']),
    reduceMotion: z.boolean(),
    haptics: z.boolean(),
    weekStart: z.enum(['monday', 'sunday']),
    helpCountry: z.string().regex(COUNTRY_CODE_PATTERN).nullable(),
    showEstimateOnHome: z.boolean(),
    lockEnabled: z.boolean(),
    biometrics: z.boolean(),
  }),
  character: characterSchema.extend({
    id: singletonIdSchema,
    skinTone: createCharacterOptionSchema('skinTone'),
    hairStyle: createCharacterOptionSchema('hairStyle'),
    hairColour: createCharacterOptionSchema('hairColour'),
    outfit: createCharacterOptionSchema('outfit'),
    accessory: createCharacterOptionSchema('accessory'),
  }),
  // `innerType` omits the date order refinement, which validateConstraints applies.
  periods: periodSchema.innerType().extend({ id: idSchema, createdAt: timestampSchema }),
  dayLogs: dayLogSchema.extend({ id: idSchema, updatedAt: timestampSchema }),
  guideProgress: z.object({
    guideId: idSchema,
    read: z.boolean(),
    readAt: timestampSchema.nullable(),
  }),
  quizAttempts: z.object({
    id: idSchema,
    guideId: idSchema.nullable(),
    score: z.number().int().min(0).max(QUIZ_QUESTION_COUNT),
    takenAt: timestampSchema,
  }),
  questions: questionSchema.extend({
    id: idSchema,
    asked: z.boolean(),
    createdAt: timestampSchema,
    sourceCheckerId: idSchema.nullable(),
  }),
  routines: z.object({ id: idSchema, kind: z.enum(ROUTINE_KINDS) }),
  routineItems: routineItemSchema.extend({
    id: idSchema,
    routineId: idSchema,
    order: z.number().int().nonnegative().safe(),
  }),
  routineTicks: z.object({
    id: idSchema,
    itemId: idSchema,
    periodKey: dateSchema.or(z.string().regex(ISO_WEEK_PATTERN)),
  }),
  moodCheckIns: moodCheckInSchema.extend({
    id: idSchema,
    at: timestampSchema,
    date: dateSchema,
    tags: z.array(idSchema),
  }),
  favouriteAffirmations: z.object({ affirmationId: idSchema }),
  studyTasks: studyTaskSchema.extend({ id: idSchema, done: z.boolean() }),
  focusSessions: z.object({
    id: idSchema,
    startedAt: timestampSchema,
    plannedMinutes: plannedMinutesSchema,
    completed: z.boolean(),
  }),
  focusTimer: z.object({
    id: singletonIdSchema,
    kind: z.enum(['focus', 'break']),
    plannedMinutes: plannedMinutesSchema,
    startedAt: timestampSchema,
    deadlineMs: z.number().nullable(),
    pausedRemainingMs: z.number().nullable(),
  }),
};

/** The top level of the file. It does not validate the records. */
export const exportRootSchema = z.object({
  schemaVersion: z.number().int().positive(),
  exportedAt: timestampSchema,
  ...Object.fromEntries(TABLE_NAMES.map((tableName) => [tableName, z.custom(Array.isArray)])),
  settings: z.tuple([z.unknown()]),
  character: z.tuple([z.unknown()]),
});
