import {format} from 'date-fns/format';
import type {Language} from '../language/language';
import {TIMER_MINUTES_RANGE} from '../recipe/recipeLimits';

export type TimerState = 'running' | 'paused' | 'done';

/** While running, `endsAt` decides; while paused, `remainingSec` does. Every `now` is in epoch milliseconds. */
export interface ActiveTimer {
  id: string;
  recipeId: string;
  stepId: string;
  /** What Cook mode was scaled to, so that the timer reopens it the same. */
  servings: number;
  state: TimerState;
  /** ISO timestamp. */
  endsAt: string;
  remainingSec: number;
}

export interface RecipeTimer extends ActiveTimer {
  recipeName: string;
  /** 0 when the step has been removed since the timer started. */
  stepIndex: number;
}

export type TimerCommand = 'pause' | 'resume' | 'addMinute';

type TimerClock = Pick<ActiveTimer, 'state' | 'endsAt' | 'remainingSec'>;

const MAX_REMAINING_SECONDS = TIMER_MINUTES_RANGE.max * 60;

export const startClock = (remainingSec: number, now: number): TimerClock => ({
  state: 'running',
  endsAt: new Date(now + remainingSec * 1000).toISOString(),
  remainingSec,
});

export const getRemainingSeconds = ({state, endsAt, remainingSec}: TimerClock, now: number): number =>
  state === 'running' ? Math.max(0, Math.ceil((Date.parse(endsAt) - now) / 1000)) : remainingSec;

/** A running timer is done once `endsAt` has passed, whether or not the app was open then. */
export const markDoneIfDue = <Timer extends TimerClock>(timer: Timer, now: number): Timer =>
  getRemainingSeconds(timer, now) === 0 ? {...timer, state: 'done', remainingSec: 0} : timer;

/** `timer` must have been through `markDoneIfDue`. A command that does not apply to its state changes nothing. */
export const applyTimerCommand = (timer: ActiveTimer, command: TimerCommand, now: number): ActiveTimer => {
  const remainingSec = getRemainingSeconds(timer, now);
  switch (command) {
    case 'pause':
      return timer.state === 'running' ? {...timer, state: 'paused', remainingSec} : timer;
    case 'resume':
      return timer.state === 'paused' ? {...timer, ...startClock(remainingSec, now)} : timer;
    case 'addMinute': {
      const extendedSec = Math.min(remainingSec + 60, MAX_REMAINING_SECONDS);
      return timer.state === 'paused'
        ? {...timer, remainingSec: extendedSec}
        : {...timer, ...startClock(extendedSec, now)};
    }
  }
};

/** "08:42", or "1:05:00" from one hour. */
export const formatCountdown = (totalSeconds: number): string => {
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
};

/** "17 h 05" or "5:05 PM". */
export const formatClockTime = (instant: Date, language: Language): string =>
  format(instant, language === 'fr' ? "H 'h' mm" : 'h:mm a');
