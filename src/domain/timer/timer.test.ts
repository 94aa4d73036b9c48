import {
  applyTimerCommand,
  formatClockTime,
  formatCountdown,
  getRemainingSeconds,
  markDoneIfDue,
  startClock,
} from './timer';

const MINUTE_MS = 60_000;

const startTimer = (minutes: number) => ({
  id: 'timer',
  recipeId: 'recipe',
  stepId: 'step',
  servings: 4,
  ...startClock(minutes * 60, 0),
});

describe('a running timer', () => {
  it('has 12:00 left 8 minutes into 20', () => {
    expect(formatCountdown(getRemainingSeconds(startTimer(20), 8 * MINUTE_MS))).toBe('12:00');
  });

  it.each([
    [MINUTE_MS - 1, 'running'],
    [MINUTE_MS, 'done'],
    [1000 * MINUTE_MS, 'done'],
  ])('of one minute, after %d ms, is %s', (now, expectedState) => {
    expect(markDoneIfDue(startTimer(1), now).state).toBe(expectedState);
  });
});

describe('applyTimerCommand', () => {
  const pausedTimer = applyTimerCommand(startTimer(10), 'pause', 4 * MINUTE_MS);

  it('freezes the remaining time of a paused timer', () => {
    expect(markDoneIfDue(pausedTimer, 60 * MINUTE_MS)).toMatchObject({state: 'paused', remainingSec: 360});
  });

  it('resumes from the remaining time', () => {
    const timer = applyTimerCommand(pausedTimer, 'resume', 60 * MINUTE_MS);

    expect(Date.parse(timer.endsAt)).toBe(66 * MINUTE_MS);
  });

  it('adds a minute to a running timer', () => {
    const timer = applyTimerCommand(startTimer(10), 'addMinute', 4 * MINUTE_MS);

    expect(Date.parse(timer.endsAt)).toBe(11 * MINUTE_MS);
  });

  it('adds a minute to a paused timer without resuming it', () => {
    expect(applyTimerCommand(pausedTimer, 'addMinute', 0)).toMatchObject({state: 'paused', remainingSec: 420});
  });

  it('restarts a done timer for one minute from now', () => {
    const now = 30 * MINUTE_MS;

    const timer = applyTimerCommand(markDoneIfDue(startTimer(10), now), 'addMinute', now);

    expect(timer).toMatchObject({state: 'running', endsAt: new Date(31 * MINUTE_MS).toISOString()});
  });

  it('does not extend past 600 minutes', () => {
    expect(applyTimerCommand(startTimer(600), 'addMinute', 0).remainingSec).toBe(36_000);
  });

  it('does not pause a done timer', () => {
    const doneTimer = markDoneIfDue(startTimer(1), MINUTE_MS);

    expect(applyTimerCommand(doneTimer, 'pause', MINUTE_MS).state).toBe('done');
  });
});

describe('formatCountdown', () => {
  it.each([
    [0, '00:00'],
    [522, '08:42'],
    [3900, '1:05:00'],
  ])('shows %d seconds as %s', (seconds, expected) => {
    expect(formatCountdown(seconds)).toBe(expected);
  });
});

describe('formatClockTime', () => {
  it.each([
    ['fr', '17 h 05'],
    ['en', '5:05 PM'],
  ] as const)('in %s is %s', (language, expected) => {
    expect(formatClockTime(new Date(2027, 0, 11, 17, 5), language)).toBe(expected);
  });
});
