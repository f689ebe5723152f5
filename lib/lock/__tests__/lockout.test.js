import { addFailedAttempt, clampLockoutDeadline, getLockoutSeconds } from '@/lib/lock/lockout';

describe('addFailedAttempt', () => {
  it('starts no lockout on the fourth failure', () => {
    const attempts = addFailedAttempt({ failureCount: 3, lockoutDeadlineMs: 0 }, 1000);

    expect(attempts).toEqual({ failureCount: 4, lockoutDeadlineMs: 0 });
  });

  it('starts a 30-second lockout and a new count on the fifth failure', () => {
    const attempts = addFailedAttempt({ failureCount: 4, lockoutDeadlineMs: 0 }, 1000);

    expect(attempts).toEqual({ failureCount: 0, lockoutDeadlineMs: 31_000 });
  });
});

describe('clampLockoutDeadline', () => {
  it('keeps a deadline that is within 30 seconds', () => {
    expect(clampLockoutDeadline(20_000, 1000)).toBe(20_000);
  });

  it('limits a later deadline to 30 seconds', () => {
    expect(clampLockoutDeadline(900_000, 1000)).toBe(31_000);
  });
});

describe('getLockoutSeconds', () => {
  it.each([
    [0, 30],
    [29_999, 1],
    [30_000, 0],
    [90_000, 0],
  ])('at %i ms of a 30-second lockout returns %i', (nowMs, expectedSeconds) => {
    expect(getLockoutSeconds(30_000, nowMs)).toBe(expectedSeconds);
  });
});
