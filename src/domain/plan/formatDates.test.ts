import {formatDay, formatWeekDates} from './formatDates';

describe('formatDay', () => {
  it.each([
    ['2027-01-11', 'fr', 'lundi 11 janvier'],
    ['2027-02-01', 'fr', 'lundi 1er février'],
    ['2027-02-01', 'en', 'Monday, February 1'],
  ] as const)('writes %s in %s as "%s"', (date, language, expectedText) => {
    expect(formatDay(date, language)).toBe(expectedText);
  });
});

describe('formatWeekDates', () => {
  it.each([
    ['2027-01-11', 'fr', '11 – 17 janvier'],
    ['2027-01-11', 'en', 'January 11 – 17'],
    ['2027-07-26', 'fr', '26 juillet – 1er août'],
    ['2027-07-26', 'en', 'July 26 – August 1'],
    ['2026-12-28', 'fr', '28 déc. 2026 – 3 janv. 2027'],
    ['2026-03-02', 'en', 'Mar 2, 2026 – Mar 8, 2026'],
  ] as const)('writes the week of %s in %s as "%s"', (weekStart, language, expectedText) => {
    expect(formatWeekDates(weekStart, '2027-01-11', language)).toBe(expectedText);
  });
});
