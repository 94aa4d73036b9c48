import {TIMER_MINUTES_RANGE} from '../recipe/recipeLimits';
import {foldText} from './cleanText';
import {BELOW_HUNDRED, evaluateCount} from './numberWords';
import {NUMBER_START, readNumber, readRangeEnd, rewriteSlashRange} from './readNumber';

export interface DurationToken {
  minutes: number;
  rest: string;
}

const FILLER = "[ -]?(?:(?:bonnes?|petites?|more|further|additional|extra|good|full) )?(?:de |d')?";
const HOURS = new RegExp(`^${FILLER}(?:heures?|hours?|hrs?|h)(?![a-z'])`);
const MINUTES = new RegExp(`^${FILLER}(?:minutes?|mins?|mns?)\\b`);
const HOUR_FRACTIONS: [RegExp, number][] = [
  [/^ ?(?:et demie?|and a half|1\/2|½)/, 30],
  [/^ ?(?:et quart|and a quarter|1\/4|¼)/, 15],
  [/^ ?(?:(?:et )?trois quarts|3\/4|¾)/, 45],
];
const MINUTES_AFTER_HOURS = new RegExp(
  `^(?:,? ?(?:et |and )?(\\d\\d?|${BELOW_HUNDRED}) ?(?:minutes?|mins?|mns?|m)\\b| ?(\\d\\d|${BELOW_HUNDRED})(?![\\d°]| °))`,
);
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
  const [text = '', countBeforeUnit, bareCount] = MINUTES_AFTER_HOURS.exec(foldedText) ?? [];
  const minutes = evaluateCount(countBeforeUnit ?? bareCount ?? '0');
  // Without a unit, a word below ten counts something else: "une heure trente", but "une heure deux fois".
  const isMinuteCount = minutes < 60 && (minutes >= 10 || !/[a-z]/.test(bareCount ?? ''));
  return isMinuteCount ? {minutes, rest: foldedText.slice(text.length)} : {minutes: 0, rest: foldedText};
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
