import { formatArticleText } from '@/lib/carers';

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
