import { advanceSession, getCyclePosition, pauseSession, resetSession } from '@/lib/breathing';

describe('getCyclePosition', () => {
  it.each([
    [0, 1, 'Breathe in', 0],
    [3, 4, 'Breathe in', 0],
    [4, 1, 'Hold', 0],
    [7, 4, 'Hold', 0],
    [8, 1, 'Breathe out', 0],
    [13, 6, 'Breathe out', 0],
    [14, 1, 'Breathe in', 1],
  ])(
    'maps %i s to second %i of "%s" in cycle %i',
    (elapsedSeconds, phaseSecond, label, cycleIndex) => {
      expect(getCyclePosition(elapsedSeconds)).toMatchObject({
        cycleIndex,
        phase: { label },
        phaseSecond,
      });
    },
  );
});

describe('advanceSession', () => {
  it.each([
    [5, 68, 'running'],
    [5, 69, 'finished'],
    [21, 292, 'running'],
    [21, 293, 'finished'],
  ])(
    'advances a session of %i cycles at %i s to the status %s',
    (cycleCount, elapsedSeconds, expectedStatus) => {
      expect(advanceSession({ status: 'running', cycleCount, elapsedSeconds }).status).toBe(
        expectedStatus,
      );
    },
  );

  it.each(['idle', 'paused', 'finished'])('ignores a tick while the status is %s', (status) => {
    expect(advanceSession({ status, cycleCount: 5, elapsedSeconds: 14 }).elapsedSeconds).toBe(14);
  });
});

describe('pauseSession', () => {
  it('rewinds to the start of the current cycle', () => {
    expect(
      pauseSession({ status: 'running', cycleCount: 5, elapsedSeconds: 27 }).elapsedSeconds,
    ).toBe(14);
  });

  it('leaves a finished session finished', () => {
    expect(pauseSession({ status: 'finished', cycleCount: 5, elapsedSeconds: 70 }).status).toBe(
      'finished',
    );
  });
});

describe('resetSession', () => {
  it('keeps only the cycle count', () => {
    const session = resetSession({ status: 'paused', cycleCount: 13, elapsedSeconds: 28 });

    expect(session).toEqual({ status: 'idle', cycleCount: 13, elapsedSeconds: 0 });
  });
});
