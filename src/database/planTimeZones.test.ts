import {execFileSync} from 'node:child_process';
import type {TimeZoneObservations} from '../../test/timeZoneProbe';

describe.each([
  {timeZone: 'Africa/Porto-Novo', utcOffsetHours: [1, 1]},
  {timeZone: 'Europe/Paris', utcOffsetHours: [2, 1]},
  {timeZone: 'America/Montreal', utcOffsetHours: [-4, -5]},
])('the plan in $timeZone', ({timeZone, utcOffsetHours}) => {
  let observations: TimeZoneObservations;

  beforeAll(() => {
    const output = execFileSync(process.execPath, ['--import', 'tsx', require.resolve('../../test/timeZoneProbe')], {
      env: {...process.env, TZ: timeZone, LC_ALL: 'en_US.UTF-8'},
      encoding: 'utf8',
    });
    observations = JSON.parse(output) as TimeZoneObservations;
  });

  it('runs with the UTC offsets of that zone, and the en-US locale', () => {
    expect(observations).toMatchObject({utcOffsetHours, locale: 'en-US'});
  });

  it('reads a meal of 2027-08-01 on that date', () => {
    expect(observations.augustDays).toEqual(['dimanche 1er août']);
  });

  it('copies the week of 2027-10-25 to seven distinct days across the clock change', () => {
    expect(observations.copiedDates).toEqual([1, 2, 3, 4, 5, 6, 7].map((day) => `2027-11-0${day}`));
  });

  it('puts a meal of Sunday 2027-01-17 on the last day of the week of 2027-01-11', () => {
    expect(observations.januaryDates).toEqual(['2027-01-17']);
    expect(observations.sundayWeekDates).toEqual([11, 12, 13, 14, 15, 16, 17].map((day) => `2027-01-${day}`));
  });

  it('puts 2027-01-01 in the week from 2026-12-28 to 2027-01-03', () => {
    expect(observations.newYearWeek).toEqual(['2026-12-28', '2027-01-03']);
  });

  it('changes the date at local midnight', () => {
    expect(observations.datesAroundMidnight).toEqual(['2027-01-11', '2027-01-12']);
  });
});
