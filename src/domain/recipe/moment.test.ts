import {matchesMoment, MOMENTS} from './moment';

describe('matchesMoment', () => {
  it.each([
    ['main', 'sauce', 45, ['lunch', 'quickDinner']],
    ['main', 'grill', 46, ['lunch']],
    ['main', 'everyday', 0, ['lunch']],
    ['main', 'festive', 30, ['festive']],
    ['side', 'everyday', 20, []],
  ] as const)('offers a %s %s dish of %d minutes for %j', (course, category, totalMin, expectedMoments) => {
    expect(MOMENTS.filter((moment) => matchesMoment({course, category, totalMin}, moment))).toEqual(expectedMoments);
  });
});
