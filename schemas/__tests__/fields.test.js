import { dateSchema } from '@/schemas/fields';

describe('dateSchema', () => {
  it('accepts a leap day', () => {
    expect(dateSchema.safeParse('2028-02-29').success).toBe(true);
  });

  it.each([
    '2027-02-29',
    '2100-02-29',
    '2027-04-31',
    '2027-03',
    '20',
    '2027-03-01T00:00',
    null,
    20270301,
  ])('rejects %p', (value) => {
    expect(dateSchema.safeParse(value).error.issues[0].message).toBe('Choose a date.');
  });
});
