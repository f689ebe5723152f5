import { calculateScore, getCorrectOption, listMissedQuestions, sampleQuestions } from '@/lib/quiz';

function listDistinctValues(questions, key) {
  return [...new Set(questions.map((question) => question[key]))];
}

function samplePoresQuestion(randomValue) {
  return sampleQuestions('skin', () => randomValue).find(({ id }) => id === 'skin-02');
}

describe('sampleQuestions', () => {
  it.each([null, 'skin'])('returns 10 distinct questions for guideId %s', (guideId) => {
    const questions = sampleQuestions(guideId, () => 0.5);

    expect(listDistinctValues(questions, 'id')).toHaveLength(10);
  });

  it('uses only the questions of the given guide', () => {
    const questions = sampleQuestions('skin', () => 0.5);

    expect(listDistinctValues(questions, 'guideId')).toEqual(['skin']);
  });

  it('uses several guides when guideId is null', () => {
    const questions = sampleQuestions(null, () => 0.5);

    expect(listDistinctValues(questions, 'guideId').length).toBeGreaterThan(1);
  });

  it('shuffles the questions', () => {
    const firstSample = sampleQuestions('skin', () => 0);
    const secondSample = sampleQuestions('skin', () => 0.5);

    expect(listDistinctValues(firstSample, 'id')).not.toEqual(
      listDistinctValues(secondSample, 'id'),
    );
  });

  it('shuffles the options', () => {
    expect(samplePoresQuestion(0).options).not.toEqual(samplePoresQuestion(0.5).options);
  });

  it.each([0, 0.3, 0.6, 0.99])('keeps the correct option for random value %d', (randomValue) => {
    expect(getCorrectOption(samplePoresQuestion(randomValue))).toBe('Tiny holes in your skin');
  });
});

describe('grading', () => {
  const questions = [{ correctIndex: 0 }, { correctIndex: 1 }, { correctIndex: 2 }];

  it('scores one point for each correct answer', () => {
    expect(calculateScore(questions, [0, 3, 2])).toBe(2);
  });

  it('does not list an unanswered question as missed', () => {
    expect(listMissedQuestions(questions, [0, 3])).toEqual([{ correctIndex: 1 }]);
  });
});
