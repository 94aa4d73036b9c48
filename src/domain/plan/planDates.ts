import {addDays} from 'date-fns/addDays';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';

// A date is a local `YYYY-MM-DD` string, so dates compare as strings. Read one with parseISO: the Date constructor
// takes it for midnight UTC, which is the day before in the Americas.

const DAYS_PER_WEEK = 7;

export const toLocalDate = (instant: Date): string => formatISO(instant, {representation: 'date'});

const shiftDate = (date: string, dayCount: number): string => toLocalDate(addDays(parseISO(date), dayCount));

export const shiftWeek = (date: string, weekCount: number): string => shiftDate(date, weekCount * DAYS_PER_WEEK);

/** The Monday on or before `date`, in every locale. */
export const getWeekStart = (date: string): string => toLocalDate(startOfISOWeek(parseISO(date)));

export const getWeekEnd = (weekStart: string): string => shiftDate(weekStart, DAYS_PER_WEEK - 1);

export const listWeekDates = (weekStart: string): string[] =>
  Array.from({length: DAYS_PER_WEEK}, (_, dayIndex) => shiftDate(weekStart, dayIndex));

/** The start of the week that was viewed last, unless that week is past. */
export const getDefaultWeekStart = (lastWeekViewed: string | null, today: string): string =>
  getWeekStart(lastWeekViewed !== null && lastWeekViewed > today ? lastWeekViewed : today);
