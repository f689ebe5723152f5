import { EDUCATION_NOTICE } from '@/constants/notices';
import CARER_ARTICLES from '@/content/carerArticles.json';
import CONVERSATION_STARTERS from '@/content/conversationStarters.json';

export const STARTER_TOPICS = [...new Set(CONVERSATION_STARTERS.map(({ topic }) => topic))];

export function listConversationStarters(topic) {
  return CONVERSATION_STARTERS.filter((starter) => starter.topic === topic);
}

export function findCarerArticle(articleId) {
  return CARER_ARTICLES.find(({ id }) => id === articleId);
}

function formatSectionText({ heading, paragraphs, bullets = [] }) {
  const bodyText = [heading, ...paragraphs].join('\n\n');
  return [bodyText, ...bullets.map((bullet) => `• ${bullet}`)].join('\n');
}

/** Returns the article as plain text for the clipboard, ending with the education notice. */
export function formatArticleText({ title, summary, sections }) {
  return [title, summary, ...sections.map(formatSectionText), EDUCATION_NOTICE].join('\n\n');
}
