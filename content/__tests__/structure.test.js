import fs from 'node:fs';
import path from 'node:path';

import {
  CARER_ARTICLE_COVERS,
  CARER_ARTICLE_GROUPS,
  STARTER_TOPIC_STYLES,
} from '@/constants/carers';
import { APPEARANCE_OPTIONS } from '@/constants/character';
import { CONTENT_SCHEMAS } from '@/content/__tests__/contentSchemas';
import AFFIRMATIONS from '@/content/affirmations.json';
import CARER_ARTICLES from '@/content/carerArticles.json';
import { CHECKER_ITEMS } from '@/content/checker';
import CONVERSATION_STARTERS from '@/content/conversationStarters.json';
import DIAGRAMS from '@/content/diagrams.json';
import GLOSSARY from '@/content/glossary.json';
import { GUIDES } from '@/content/guides';
import MYTHS from '@/content/myths.json';
import { QUIZ_QUESTIONS } from '@/content/quiz';
import SOURCES from '@/content/sources.json';
import STUDY_TIPS from '@/content/studyTips.json';
import SUPPORT from '@/content/support.json';
import { STARTER_TOPICS } from '@/lib/carers';
import { getGuideTexts } from '@/lib/learn/guideText';

const CONTENT_DIRECTORY = path.join(__dirname, '..');
const FILE_PATHS = fs
  .readdirSync(CONTENT_DIRECTORY, { recursive: true })
  .filter((filePath) => filePath.endsWith('.json'))
  .map((filePath) => filePath.replaceAll(path.sep, '/'));

const COLLECTIONS = {
  affirmations: AFFIRMATIONS,
  carerArticles: CARER_ARTICLES,
  checker: CHECKER_ITEMS,
  conversationStarters: CONVERSATION_STARTERS,
  diagrams: DIAGRAMS,
  glossary: GLOSSARY,
  guides: GUIDES,
  myths: MYTHS,
  quiz: QUIZ_QUESTIONS,
  sources: SOURCES,
  studyTips: STUDY_TIPS,
  support: [...SUPPORT.countries.flatMap((country) => country.services), ...SUPPORT.international],
};

function loadContentFile(filePath) {
  return require(path.join(CONTENT_DIRECTORY, filePath));
}

function getSchema(filePath) {
  return CONTENT_SCHEMAS[filePath] ?? CONTENT_SCHEMAS[path.dirname(filePath)];
}

function getIds(items) {
  return items.map((item) => item.id);
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('files', () => {
  it.each(FILE_PATHS)('%s matches its schema', (filePath) => {
    const { error } = getSchema(filePath).safeParse(loadContentFile(filePath));

    expect(error).toBeUndefined();
  });

  it.each(['checker', 'guides', 'quiz'])('%s/index.js exports every file beside it', (name) => {
    const items = FILE_PATHS.filter((filePath) => path.dirname(filePath) === name).flatMap(
      loadContentFile,
    );

    expect(getIds(COLLECTIONS[name]).sort()).toEqual(getIds(items).sort());
  });

  it('lists the glossary in alphabetical order', () => {
    const terms = GLOSSARY.map((entry) => entry.term.toLowerCase());

    expect(terms).toEqual([...terms].sort());
  });

  it('lists the guides of each group together', () => {
    const groupStarts = GUIDES.filter((guide, index) => guide.group !== GUIDES[index - 1]?.group);

    expect(groupStarts.map((guide) => guide.group)).toEqual([
      'body',
      'periods',
      'self-care',
      'mind',
    ]);
  });
});

describe('counts', () => {
  it.each([
    ['affirmations', 60],
    ['carerArticles', 10],
    ['checker', 120],
    ['conversationStarters', 30],
    ['diagrams', 6],
    ['glossary', 120],
    ['guides', 18],
    ['myths', 50],
    ['studyTips', 20],
  ])('%s has at least %i items', (name, minimumCount) => {
    expect(COLLECTIONS[name].length).toBeGreaterThanOrEqual(minimumCount);
  });

  it.each([
    ['skinTone', 8],
    ['hairStyle', 10],
    ['hairColour', 8],
    ['outfit', 8],
    ['accessory', 8],
  ])('character attribute %s has at least %i options', (attribute, minimumCount) => {
    expect(APPEARANCE_OPTIONS[attribute].length).toBeGreaterThanOrEqual(minimumCount);
  });

  it.each(getIds(GUIDES))('guide %s has at least 10 quiz questions', (guideId) => {
    const questions = QUIZ_QUESTIONS.filter((question) => question.guideId === guideId);

    expect(questions.length).toBeGreaterThanOrEqual(10);
  });

  it.each(getIds(GUIDES))('guide %s has a related checker question', (guideId) => {
    expect(CHECKER_ITEMS.map((item) => item.guideId)).toContain(guideId);
  });
});

describe('uniqueness', () => {
  it.each(Object.keys(COLLECTIONS))('%s has unique ids', (name) => {
    expect(findDuplicates(getIds(COLLECTIONS[name]))).toEqual([]);
  });

  it.each(GUIDES)('guide $id repeats no heading or text', (guide) => {
    const headings = guide.sections.map((section) => section.heading);

    expect(findDuplicates([...headings, ...getGuideTexts(guide)])).toEqual([]);
  });

  it('repeats no option within a quiz question', () => {
    expect(QUIZ_QUESTIONS.flatMap((question) => findDuplicates(question.options))).toEqual([]);
  });

  it('assigns each glossary spelling to one entry', () => {
    const spellings = GLOSSARY.flatMap(({ term, aliases = [] }) => [term, ...aliases]);

    expect(findDuplicates(spellings.map((spelling) => spelling.toLowerCase()))).toEqual([]);
  });
});

describe('references', () => {
  it.each(['checker', 'glossary', 'myths', 'quiz'])('every guideId in %s resolves', (name) => {
    const guideIds = COLLECTIONS[name].map((item) => item.guideId);

    expect(getIds(GUIDES)).toEqual(expect.arrayContaining(guideIds));
  });

  it('cites exactly the sources in sources.json', () => {
    const citedIds = [...GUIDES, ...CARER_ARTICLES].flatMap((article) => article.sourceIds);

    expect(new Set(citedIds)).toEqual(new Set(getIds(SOURCES)));
  });

  it('uses exactly the diagrams in diagrams.json', () => {
    const sections = GUIDES.flatMap((guide) => guide.sections);
    const usedIds = sections.map((section) => section.diagramId).filter(Boolean);

    expect(new Set(usedIds)).toEqual(new Set(getIds(DIAGRAMS)));
  });
});

describe('carer constants', () => {
  it('lists each article in exactly one group', () => {
    const groupedIds = CARER_ARTICLE_GROUPS.flatMap(({ articleIds }) => articleIds);

    expect(groupedIds.sort()).toEqual(getIds(CARER_ARTICLES).sort());
  });

  it('has a cover for each article', () => {
    expect(Object.keys(CARER_ARTICLE_COVERS).sort()).toEqual(getIds(CARER_ARTICLES).sort());
  });

  it('has a style for each conversation starter topic', () => {
    expect(Object.keys(STARTER_TOPIC_STYLES)).toEqual(STARTER_TOPICS);
  });
});
