import { z } from 'zod/v3';

import { TOPIC_LABELS } from '@/constants/checker';
import { GUIDE_GROUP_LABELS } from '@/constants/guides';
import { MAX_ROUTINE_ITEM_LENGTH } from '@/constants/routines';

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const urlSchema = z.string().url();
const textSchema = z
  .string()
  .regex(/^\S+( \S+)*$/, 'Expected words separated by single spaces')
  .regex(/^[^'"]*$/, 'Expected curly quotation marks');
const textListSchema = z.array(textSchema).nonempty();
const keywordsSchema = z.array(z.string().min(1)).nonempty();

const sectionSchema = z.strictObject({
  heading: textSchema,
  paragraphs: textListSchema,
  bullets: textListSchema.optional(),
});

const guideSchema = z.strictObject({
  id: idSchema,
  group: z.enum(Object.keys(GUIDE_GROUP_LABELS)),
  title: textSchema,
  summary: textSchema,
  keywords: keywordsSchema,
  pinnedQueries: keywordsSchema.optional(),
  sections: z
    .array(
      sectionSchema.extend({
        isOrdered: z.literal(true).optional(),
        diagramId: idSchema.optional(),
      }),
    )
    .min(4)
    .max(6),
  reassurance: textSchema,
  warningSigns: textListSchema.min(3),
  emergencySigns: textListSchema.optional(),
  sourceIds: textListSchema,
});

const checkerFields = {
  id: idSchema,
  guideId: idSchema,
  topic: z.enum(Object.keys(TOPIC_LABELS)),
  question: textSchema,
  answer: textSchema,
  selfCareTips: textListSchema,
  keywords: keywordsSchema,
  pinnedQueries: keywordsSchema.optional(),
  showHelplines: z.literal(true).optional(),
};

const checkerItemSchema = z.discriminatedUnion('nextStep', [
  z.strictObject({ ...checkerFields, nextStep: z.literal('fine'), escalation: textSchema }),
  z.strictObject({
    ...checkerFields,
    nextStep: z.literal('keep_an_eye'),
    timeframe: textSchema,
    escalation: textSchema,
  }),
  z.strictObject({
    ...checkerFields,
    nextStep: z.enum(['talk_adult', 'see_professional']),
    timeframe: textSchema,
    escalation: textSchema,
    suggestedPhrase: textSchema,
  }),
  z.strictObject({
    ...checkerFields,
    nextStep: z.literal('emergency'),
    timeframe: z.literal('Right now'),
    suggestedPhrase: textSchema,
  }),
]);

const quizQuestionSchema = z.strictObject({
  id: idSchema,
  guideId: idSchema,
  prompt: textSchema,
  options: textListSchema.length(4),
  correctIndex: z.number().int().min(0).max(3),
  explanation: textSchema,
});

// linkGlossaryTerms builds a regular expression from each spelling without escaping it.
const spellingSchema = z.string().regex(/^[a-z]+([ -][a-z]+)*$/i);

const glossaryEntrySchema = z.strictObject({
  id: idSchema,
  guideId: idSchema,
  term: spellingSchema.regex(/^[A-Z]/),
  aliases: z.array(spellingSchema).nonempty().optional(),
  pronunciation: textSchema.optional(),
  definition: textSchema,
  keywords: keywordsSchema,
});

const diagramSchema = z.strictObject({
  id: idSchema,
  title: textSchema,
  textAlternative: textSchema,
  items: z
    .array(z.strictObject({ id: idSchema, label: textSchema, detail: textSchema.optional() }))
    .nonempty(),
});

const carerArticleSchema = z.strictObject({
  id: idSchema,
  title: textSchema,
  summary: textSchema,
  sections: z.array(sectionSchema).nonempty(),
  sourceIds: textListSchema,
});

const routineLabelsSchema = z.array(textSchema.max(MAX_ROUTINE_ITEM_LENGTH)).nonempty();

const supportServiceSchema = z.strictObject({
  id: idSchema,
  name: textSchema,
  description: textSchema,
  audience: z.enum(['child', 'carer', 'all']),
  contacts: z.array(textSchema),
  isAlwaysOpen: z.boolean(),
  url: urlSchema.startsWith('https://').optional(),
});

const supportCountrySchema = z.strictObject({
  code: z.string().regex(/^[A-Z]{2}$/),
  name: textSchema,
  emergencyNumber: textSchema,
  emergencyNote: textSchema.optional(),
  services: z.array(supportServiceSchema).nonempty(),
});

const helpSchema = z.strictObject({
  emergencySigns: textListSchema,
  trustedAdults: z.strictObject({
    introduction: textSchema,
    examples: textListSchema,
    suggestedPhrase: textSchema,
  }),
  unsafeHome: z.strictObject({ paragraphs: textListSchema }),
  schoolHelp: z.strictObject({
    reassurance: textSchema,
    situations: z
      .array(z.strictObject({ id: idSchema, title: textSchema, steps: textListSchema }))
      .nonempty(),
    teacherCard: textSchema,
  }),
});

/** Keyed by a path in content/. A directory's schema applies to each JSON file in it. */
export const CONTENT_SCHEMAS = {
  checker: z.array(checkerItemSchema).nonempty(),
  guides: guideSchema,
  quiz: z.array(quizQuestionSchema).nonempty(),
  'affirmations.json': z.array(z.strictObject({ id: idSchema, text: textSchema })),
  'carerArticles.json': z.array(carerArticleSchema),
  'conversationStarters.json': z.array(
    z.strictObject({ id: idSchema, topic: textSchema, text: textSchema }),
  ),
  'diagrams.json': z.array(diagramSchema),
  'glossary.json': z.array(glossaryEntrySchema),
  'help.json': helpSchema,
  'myths.json': z.array(
    z.strictObject({ id: idSchema, guideId: idSchema, myth: textSchema, fact: textSchema }),
  ),
  'routineSuggestions.json': z.strictObject({
    morning: routineLabelsSchema,
    evening: routineLabelsSchema,
    period_day: routineLabelsSchema,
    weekly: routineLabelsSchema,
  }),
  'search/commonWords.json': textListSchema,
  'search/safetyRules.json': z.array(
    z.strictObject({
      checkerId: idSchema,
      strong: keywordsSchema.optional(),
      weak: keywordsSchema.optional(),
      fallback: keywordsSchema.optional(),
    }),
  ),
  'search/stopWords.json': textListSchema,
  'search/synonyms.json': z.record(textSchema, keywordsSchema),
  'search/wordClasses.json': z.record(textSchema, keywordsSchema),
  'sources.json': z.array(
    z.strictObject({ id: textSchema, publisher: textSchema, title: textSchema, url: urlSchema }),
  ),
  'studyTips.json': z.array(z.strictObject({ id: idSchema, title: textSchema, text: textSchema })),
  'support.json': z.strictObject({
    countries: z.array(supportCountrySchema).nonempty(),
    international: z.array(supportServiceSchema).nonempty(),
  }),
};
