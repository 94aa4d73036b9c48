import {getDefaultWeekStart} from './planDates';

describe('getDefaultWeekStart', () => {
  it.each([
    {lastWeekViewed: null, expectedWeekStart: '2027-01-11'},
    {lastWeekViewed: '2027-01-04', expectedWeekStart: '2027-01-11'},
    {lastWeekViewed: '2027-01-11', expectedWeekStart: '2027-01-11'},
    {lastWeekViewed: '2027-01-25', expectedWeekStart: '2027-01-25'},
    {lastWeekViewed: '2027-01-27', expectedWeekStart: '2027-01-25'},
  ])('on 2027-01-13 returns $expectedWeekStart after $lastWeekViewed', ({lastWeekViewed, expectedWeekStart}) => {
    expect(getDefaultWeekStart(lastWeekViewed, '2027-01-13')).toBe(expectedWeekStart);
  });
});
