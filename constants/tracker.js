export const LATE_MESSAGE =
  'Your period may be late; timing varies, especially in the first years.';

export const FUTURE_DATE_MESSAGE =
  'That day hasn’t happened yet. You can log today or an earlier day.';

export const TRACKER_ADVISORIES = {
  longGap: {
    checkerId: 'periods-stopped',
    message:
      'Your last logged period started 90 days ago or more. If you missed logging one, you can add it. If not, it’s time to see a nurse or doctor.',
  },
  longOpenPeriod: {
    checkerId: 'long-period',
    message:
      'If you are still bleeding after 7 days, tell an adult you trust and ask to see a nurse or doctor.',
  },
  longPeriod: {
    checkerId: 'long-period',
    message:
      'Your last period went on for more than 7 days. Tell an adult you trust and ask to see a nurse or doctor.',
  },
  unusualCycles: {
    checkerId: 'cycles-very-short-or-long',
    message:
      'More than one of your recent cycles was under 21 days or over 45. Ask a nurse or doctor about it.',
  },
};
