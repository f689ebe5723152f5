import { z } from 'zod/v3';

import { TOPIC_LABELS } from '@/constants/checker';
import { GUIDE_GROUP_LABELS } from '@/constants/guides';

const id = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const url = z.string().url();
const text = z
  .string()
  .regex(/^\S+( \S+)*$/, 'Expected words separated by single spaces')
  .regex(/^[^'"]*$/, 'Expected curly quotation marks');
const texts = z.array(text).nonempty();
const keywords = z.array(z.string().min(1)).nonempty();

const section = z.strictObject({ heading: text, paragraphs: texts, bullets: texts.optional() });

const guide = z.strictObject({
  id,
  group: z.enum(Object.keys(GUIDE_GROUP_LABELS)),
  title: text,
  summary: text,
  keywords,
  sections: z
    .array(section.extend({ isOrdered: z.literal(true).optional(), diagramId: id.optional() }))
    .min(4)
    .max(6),
  reassurance: text,
  warningSigns: texts.min(3),
  emergencySigns: texts.optional(),
  sourceIds: texts,
});

const checkerFields = {
  id,
  guideId: id,
  topic: z.enum(Object.keys(TOPIC_LABELS)),
  question: text,
  answer: text,
  selfCareTips: texts,
  keywords,
  showHelplines: z.literal(true).optional(),
};

const checkerItem = z.discriminatedUnion('nextStep', [
  z.strictObject({ ...checkerFields, nextStep: z.literal('fine'), escalation: text }),
  z.strictObject({
    ...checkerFields,
    nextStep: z.literal('keep_an_eye'),
    timeframe: text,
    escalation: text,
  }),
  z.strictObject({
    ...checkerFields,
    nextStep: z.enum(['talk_adult', 'see_professional']),
    timeframe: text,
    escalation: text,
    suggestedPhrase: text,
  }),
  z.strictObject({
    ...checkerFields,
    nextStep: z.literal('emergency'),
    timeframe: z.literal('Right now'),
    suggestedPhrase: text,
  }),
]);

const quizQuestion = z.strictObject({
  id,
  guideId: id,
  prompt: text,
  options: texts.length(4),
  correctIndex: z.number().int().min(0).max(3),
  explanation: text,
});

// linkGlossaryTerms builds a regular expression from each spelling without escaping it.
const spelling = z.string().regex(/^[a-z]+([ -][a-z]+)*$/i);

const glossaryEntry = z.strictObject({
  id,
  guideId: id,
  term: spelling.regex(/^[A-Z]/),
  aliases: z.array(spelling).nonempty().optional(),
  pronunciation: text.optional(),
  definition: text,
  keywords,
});

const diagram = z.strictObject({
  id,
  title: text,
  textAlternative: text,
  items: z.array(z.strictObject({ id, label: text, detail: text.optional() })).nonempty(),
});

const carerArticle = z.strictObject({
  id,
  title: text,
  summary: text,
  sections: z.array(section).nonempty(),
  sourceIds: texts,
});

const supportService = z.strictObject({
  id,
  name: text,
  description: text,
  audience: z.enum(['child', 'carer', 'all']),
  contacts: z.array(text),
  isAlwaysOpen: z.boolean(),
  url: url.startsWith('https://').optional(),
});

const supportCountry = z.strictObject({
  code: z.string().regex(/^[A-Z]{2}$/),
  name: text,
  emergencyNumber: text,
  emergencyNote: text.optional(),
  services: z.array(supportService).nonempty(),
});

const help = z.strictObject({
  emergencySigns: texts,
  trustedAdults: z.strictObject({ introduction: text, examples: texts, suggestedPhrase: text }),
  unsafeHome: z.strictObject({ paragraphs: texts }),
  schoolHelp: z.strictObject({
    reassurance: text,
    situations: z.array(z.strictObject({ id, title: text, steps: texts })).nonempty(),
    teacherCard: text,
  }),
});

/** Keyed by a path in content/. A directory's schema applies to each JSON file in it. */
export const CONTENT_SCHEMAS = {
  checker: z.array(checkerItem).nonempty(),
  guides: guide,
  quiz: z.array(quizQuestion).nonempty(),
  'affirmations.json': z.array(z.strictObject({ id, text })),
  'carerArticles.json': z.array(carerArticle),
  'conversationStarters.json': z.array(z.strictObject({ id, topic: text, text })),
  'diagrams.json': z.array(diagram),
  'glossary.json': z.array(glossaryEntry),
  'help.json': help,
  'myths.json': z.array(z.strictObject({ id, guideId: id, myth: text, fact: text })),
  'routineSuggestions.json': z.strictObject({
    morning: texts,
    evening: texts,
    period_day: texts,
    weekly: texts,
  }),
  'search/commonWords.json': texts,
  'search/safetyRules.json': z.array(
    z.strictObject({
      checkerId: id,
      strong: keywords.optional(),
      weak: keywords.optional(),
      fallback: keywords.optional(),
    }),
  ),
  'search/stopWords.json': texts,
  'search/synonyms.json': z.record(text, keywords),
  'search/wordClasses.json': z.record(text, keywords),
  'sources.json': z.array(z.strictObject({ id: text, publisher: text, title: text, url })),
  'studyTips.json': z.array(z.strictObject({ id, title: text, text })),
  'support.json': z.strictObject({
    countries: z.array(supportCountry).nonempty(),
    international: z.array(supportService).nonempty(),
  }),
};
