import { CHECKER_ITEMS, findCheckerItem } from '@/content/checker';
import TRIAGE_CASES from '@/test/fixtures/triageCases.json';

const SAME_DAY_CASES = TRIAGE_CASES.filter((triageCase) => triageCase.isSameDay);

describe('checker next steps', () => {
  it.each(TRIAGE_CASES)('is $nextStep for: $situation', ({ checkerId, nextStep }) => {
    expect(findCheckerItem(checkerId).nextStep).toBe(nextStep);
  });

  it.each(SAME_DAY_CASES)('says today for: $situation', ({ checkerId }) => {
    expect(findCheckerItem(checkerId).timeframe).toBe('Today');
  });

  it.each(['fine', 'keep_an_eye', 'talk_adult', 'see_professional', 'emergency'])(
    'has an answer at level %s',
    (nextStep) => {
      expect(CHECKER_ITEMS.map((item) => item.nextStep)).toContain(nextStep);
    },
  );

  it('is fine for at least a third of the answers', () => {
    const fineItems = CHECKER_ITEMS.filter((item) => item.nextStep === 'fine');

    expect(fineItems.length / CHECKER_ITEMS.length).toBeGreaterThanOrEqual(1 / 3);
  });
});

describe('checker escalations', () => {
  it.each([
    ['dizzy-on-standing', /emergency.*could be pregnant/],
    ['fainted-and-recovered', /emergency.*could be pregnant/],
    ['one-early-period', /emergency.*feel faint/],
    ['mild-nausea', /emergency.*tampon or cup/],
    ['mild-tummy-ache', /emergency.*keeps getting worse/],
    ['cold-or-sore-throat', /emergency.*stiff neck/],
    ['vomiting-or-diarrhoea', /emergency.*very thirsty/],
    ['trouble-swallowing-tablets', /emergency.*stuck in your throat/],
    ['small-rash-from-product', /emergency.*tampon or cup/],
  ])('%s names the sign that makes it an emergency', (checkerId, expectedPattern) => {
    expect(findCheckerItem(checkerId).escalation).toMatch(expectedPattern);
  });
});
