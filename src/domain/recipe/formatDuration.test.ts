import {formatDuration} from './formatDuration';

describe('formatDuration', () => {
  it.each([
    [45, '45 min'],
    [120, '2 h'],
    [65, '1 h 05'],
    [1440 + 30, '24 h 30'],
  ])('shows %d minutes as %s', (minutes, expected) => {
    expect(formatDuration(minutes)).toBe(expected);
  });
});
