import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {fr} from 'date-fns/locale/fr';
import {parseISO} from 'date-fns/parseISO';
import type {Language} from '../language/language';
import {getWeekEnd} from './planDates';

const LOCALES = {fr, en: enUS};

const PATTERNS = {
  fr: {
    day: 'EEEE d MMMM',
    dayAndMonth: 'd MMMM',
    rangeStart: 'd',
    rangeEnd: 'd MMMM',
    withYear: 'd MMM y',
    full: 'd MMMM y',
  },
  en: {
    day: 'EEEE, MMMM d',
    dayAndMonth: 'MMMM d',
    rangeStart: 'MMMM d',
    rangeEnd: 'd',
    withYear: 'MMM d, y',
    full: 'MMMM d, y',
  },
};

const formatDate = (date: string, pattern: string, language: Language): string => {
  // French uses the ordinal for the first of the month only: "1er janvier", "2 janvier".
  const isOrdinal = language === 'fr' && date.endsWith('-01');
  return format(parseISO(date), isOrdinal ? pattern.replace('d', 'do') : pattern, {locale: LOCALES[language]});
};

const isSameYear = (first: string, second: string) => first.slice(0, 4) === second.slice(0, 4);
const isSameMonth = (first: string, second: string) => first.slice(0, 7) === second.slice(0, 7);

/** "lundi 11 janvier" or "Monday, January 11". */
export const formatDay = (date: string, language: Language): string =>
  formatDate(date, PATTERNS[language].day, language);

/** "11 janvier 2027" or "January 11, 2027". */
export const formatFullDate = (date: string, language: Language): string =>
  formatDate(date, PATTERNS[language].full, language);

/** "lundi" or "Monday". */
export const formatWeekday = (date: string, language: Language): string => formatDate(date, 'EEEE', language);

/** "lun." or "Mon". */
export const formatWeekdayAbbreviation = (date: string, language: Language): string =>
  formatDate(date, 'EEE', language);

export const getDayOfMonth = (date: string): number => parseISO(date).getDate();

/** "11 – 17 janvier" or "January 11 – 17", with the years unless the whole week is in the year of `today`. */
export const formatWeekDates = (weekStart: string, today: string, language: Language): string => {
  const weekEnd = getWeekEnd(weekStart);
  const {dayAndMonth, rangeStart, rangeEnd, withYear} = PATTERNS[language];
  const formatRange = (startPattern: string, endPattern: string) =>
    `${formatDate(weekStart, startPattern, language)} – ${formatDate(weekEnd, endPattern, language)}`;
  if (!isSameYear(weekStart, today) || !isSameYear(weekEnd, today)) {
    return formatRange(withYear, withYear);
  }
  return isSameMonth(weekStart, weekEnd) ? formatRange(rangeStart, rangeEnd) : formatRange(dayAndMonth, dayAndMonth);
};
