import {
  CARER_ARTICLE_COVERS,
  CARER_ARTICLE_GROUPS,
  STARTER_TOPIC_STYLES,
} from '@/constants/carers';
import CARER_ARTICLES from '@/content/carerArticles.json';
import { formatArticleText, STARTER_TOPICS } from '@/lib/carers';

const SORTED_ARTICLE_IDS = CARER_ARTICLES.map(({ id }) => id).sort();

describe('carer content', () => {
  it('lists each article in exactly one group', () => {
    const groupedIds = CARER_ARTICLE_GROUPS.flatMap(({ articleIds }) => articleIds);

    expect(groupedIds.sort()).toEqual(SORTED_ARTICLE_IDS);
  });

  it('has a cover for each article', () => {
    expect(Object.keys(CARER_ARTICLE_COVERS).sort()).toEqual(SORTED_ARTICLE_IDS);
  });

  it('has a style for each conversation starter topic', () => {
    expect(Object.keys(STARTER_TOPIC_STYLES)).toEqual(STARTER_TOPICS);
  });
});

describe('formatArticleText', () => {
  it('joins the title, summary, sections and education notice', () => {
    const article = {
      title: 'Title',
      summary: 'Summary',
      sections: [
        { heading: 'First', paragraphs: ['One', 'Two'] },
        { heading: 'Second', paragraphs: ['List:'], bullets: ['A', 'B'] },
      ],
    };

    expect(formatArticleText(article)).toBe(
      'Title\n\nSummary\n\nFirst\n\nOne\n\nTwo\n\nSecond\n\nList:\n• A\n• B\n\nAlcove is for learning. It is not medical advice.',
    );
  });
});
