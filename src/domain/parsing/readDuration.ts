import {TIMER_MINUTES_RANGE} from '../recipe/recipeLimits';
import {foldText} from './cleanText';
import {NUMBER_START, readNumber, readRangeEnd, rewriteSlashRange} from './readNumber';

export interface DurationToken {
  minutes: number;
  rest: string;
}

const FILLER = "[ -]?(?:(?:bonnes?|petites?|more|further|additional|extra|good|full) )?(?:de |d')?";
const HOURS = new RegExp(`^${FILLER}(?:heures?|hours?|hrs?|h)(?![a-z'])`);
const MINUTES = new RegExp(`^${FILLER}(?:minutes?|mins?|mns?)\\b`);
const HOUR_FRACTIONS: [RegExp, number][] = [
  [/^ (?:et demie?|and a half|1\/2|½)/, 30],
  [/^ (?:et quart|and a quarter)/, 15],
];
// A bare number after the hours is minutes only with two digits: "1 h 30", but not "1 h 2 fois" or "1 h 180 °C".
const MINUTES_AFTER_HOURS = /^(?:,? ?(?:et |and )?([0-5]?\d) ?(?:minutes?|mins?|mns?|m)\b| ?([0-5]\d)(?![\d°]| °))/;
const NUMBER_STARTS = new RegExp(NUMBER_START, 'g');
/** Intervals and clock times are not something to count down. */
const NON_TIMER_PREFIX = /\b(?:toutes les|tous les|chaque|every|vers) $/;
/** After a first duration: the end of its range, or an alternative to it. */
const ALTERNATIVE_PREFIX = /(?:\b(?:a|to|ou|or|voire) |- ?|\()$/;
const MAX_DURATION_LENGTH = 80;

const readMinutesAfterHours = (foldedText: string): DurationToken => {
  for (const [pattern, minutes] of HOUR_FRACTIONS) {
    if (pattern.test(foldedText)) {
      return {minutes, rest: foldedText.replace(pattern, '')};
    }
  }
  const match = MINUTES_AFTER_HOURS.exec(foldedText);
  return {minutes: Number(match?.[1] ?? match?.[2] ?? 0), rest: foldedText.slice(match?.[0].length)};
};

/** Reads the duration that `foldedText` starts with. A range gives its lower end. */
export const readDuration = (foldedText: string): DurationToken | null => {
  const min = readNumber(rewriteSlashRange(foldedText).replace(/^(un|a) (?:bon|petit|good) (?=quart|half)/, '$1 '));
  if (!min) {
    return null;
  }
  const max = readRangeEnd(min.rest.replace(/^ (?:et|and) (?=\d)/, ' a '));
  if (max && max.value < min.value) {
    return null;
  }
  const {rest} = max ?? min;
  if (MINUTES.test(rest)) {
    return {minutes: Math.round(min.value), rest: rest.replace(MINUTES, '')};
  }
  if (!HOURS.test(rest)) {
    return null;
  }
  const extra = readMinutesAfterHours(rest.replace(HOURS, ''));
  return {minutes: Math.round(min.value * 60) + (max ? 0 : extra.minutes), rest: extra.rest};
};

/** The longest duration of a step that a timer can count, in minutes. */
export const proposeTimer = (stepText: string): number | null => {
  const foldedText = foldText(stepText);
  let longestMinutes: number | null = null;
  let endIndex = 0;
  for (const {index} of foldedText.matchAll(NUMBER_STARTS)) {
    const candidate = foldedText.slice(index, index + MAX_DURATION_LENGTH);
    const duration = index < endIndex ? null : readDuration(candidate);
    if (duration) {
      endIndex = index + candidate.length - duration.rest.length;
      const prefix = foldedText.slice(Math.max(0, index - 12), index);
      const isInRange = duration.minutes >= TIMER_MINUTES_RANGE.min && duration.minutes <= TIMER_MINUTES_RANGE.max;
      const isAlternative: boolean = longestMinutes !== null && ALTERNATIVE_PREFIX.test(prefix);
      if (isInRange && !isAlternative && !NON_TIMER_PREFIX.test(prefix)) {
        longestMinutes = Math.max(longestMinutes ?? 0, duration.minutes);
      }
    }
  }
  return longestMinutes;
};
