import { CHECKER_ITEMS } from '@/content/checker';
import GLOSSARY from '@/content/glossary.json';
import { GUIDES } from '@/content/guides';
import MYTHS from '@/content/myths.json';
import { getSectionTexts } from '@/lib/learn/guideText';

function createDocument(type, id, title, { keywords = [], body = '', nextStep = null }) {
  return { type, id, title, keywords, body, nextStep };
}

function joinSectionText(sections) {
  return sections.flatMap((section) => [section.heading, ...getSectionTexts(section)]).join(' ');
}

/** Returns `[{ type, id, title, keywords, body, nextStep }]` for all searchable content. */
export function listDocuments() {
  return [
    ...GUIDES.map(({ id, title, keywords, sections }) =>
      createDocument('guide', id, title, { keywords, body: joinSectionText(sections) }),
    ),
    ...CHECKER_ITEMS.map(({ id, question, keywords, nextStep }) =>
      createDocument('checker', id, question, { keywords, nextStep }),
    ),
    ...MYTHS.map(({ id, myth }) => createDocument('myth', id, myth, {})),
    ...GLOSSARY.map(({ id, term, keywords, aliases = [] }) =>
      createDocument('glossary', id, term, { keywords: [term, ...aliases, ...keywords] }),
    ),
  ];
}
