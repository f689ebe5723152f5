import {
  createTimer,
  formatCountdown,
  getNextPreset,
  getRemainingSeconds,
  getTimerStatus,
  isFocusCompletion,
  pauseTimer,
  reconcileTimer,
  resumeTimer,
} from '@/lib/study/focusTimer';

const FOCUS_PRESET = { kind: 'focus', plannedMinutes: 25 };
const BREAK_PRESET = { kind: 'break', plannedMinutes: 5 };

function parseTime(time) {
  return Date.parse(`2026-03-18T${time}Z`);
}

const runningTimer = createTimer(FOCUS_PRESET, parseTime('09:00'));
const pausedTimer = pauseTimer(runningTimer, parseTime('09:10'));
const finishedTimer = reconcileTimer(runningTimer, parseTime('09:25'));

describe('a 25 minute timer started at 09:00', () => {
  it.each([
    ['09:00:00', 1500],
    ['09:10:00', 900],
    ['09:24:59.500', 1],
    ['09:25:00', 0],
    ['12:00:00', 0],
    ['03:00:00', 1500],
  ])('at %s has %i seconds remaining', (time, expectedSeconds) => {
    expect(getRemainingSeconds(runningTimer, parseTime(time))).toBe(expectedSeconds);
  });

  it.each([
    ['09:24:59.999', 'running'],
    ['09:25:00', 'finished'],
  ])('at %s is %s', (time, expectedStatus) => {
    expect(getTimerStatus(runningTimer, parseTime(time))).toBe(expectedStatus);
  });

  it('finishes if it is paused after its deadline', () => {
    const timer = pauseTimer(runningTimer, parseTime('09:30'));

    expect(getTimerStatus(timer, parseTime('09:30'))).toBe('finished');
  });
});

describe('a timer paused with 15 minutes remaining', () => {
  it('keeps its remainder as time passes', () => {
    expect(getRemainingSeconds(pausedTimer, parseTime('12:00'))).toBe(900);
  });

  it('gets a deadline 15 minutes after it resumes', () => {
    expect(resumeTimer(pausedTimer, parseTime('12:00')).deadlineMs).toBe(parseTime('12:15'));
  });
});

describe('reconcileTimer', () => {
  it.each([
    ['running', runningTimer],
    ['paused', pausedTimer],
    ['finished', finishedTimer],
  ])('leaves a %s timer without a stale deadline unchanged', (_, timer) => {
    expect(reconcileTimer(timer, parseTime('09:15'))).toEqual(timer);
  });

  it('clamps the deadline to the planned duration after the clock moves back', () => {
    expect(reconcileTimer(runningTimer, parseTime('03:00')).deadlineMs).toBe(parseTime('03:25'));
  });
});

describe('isFocusCompletion', () => {
  it('is true when a focus block finishes', () => {
    expect(isFocusCompletion(runningTimer, finishedTimer)).toBe(true);
  });

  it('is false when the block had already finished', () => {
    expect(isFocusCompletion(finishedTimer, finishedTimer)).toBe(false);
  });

  it('is false when the block is paused', () => {
    expect(isFocusCompletion(runningTimer, pausedTimer)).toBe(false);
  });
});

describe('getNextPreset', () => {
  const longFocusPreset = { kind: 'focus', plannedMinutes: 45 };
  const breakTimer = createTimer(BREAK_PRESET, parseTime('09:00'));

  it('offers a 5 minute break after a focus block', () => {
    expect(getNextPreset(runningTimer, FOCUS_PRESET)).toEqual(BREAK_PRESET);
  });

  it('returns to the selected focus length after a break', () => {
    expect(getNextPreset(breakTimer, longFocusPreset)).toEqual(longFocusPreset);
  });

  it('offers a 25 minute focus block after a break that was selected directly', () => {
    expect(getNextPreset(breakTimer, BREAK_PRESET)).toEqual(FOCUS_PRESET);
  });
});

describe('formatCountdown', () => {
  it.each([
    [1500, '25:00'],
    [245, '4:05'],
    [9, '0:09'],
  ])('formats %i seconds as %s', (seconds, expectedText) => {
    expect(formatCountdown(seconds)).toBe(expectedText);
  });
});
