import {getEditDistance} from './editDistance';

describe('getEditDistance', () => {
  it.each([
    ['gboma', 'gboma', 0],
    ['gbma', 'gboma', 1],
    ['gbomma', 'gboma', 1],
    ['gbomo', 'gboma', 1],
    ['gobma', 'gboma', 1],
    ['gombo', 'gboma', 3],
    ['', 'ata', 3],
  ])('gives "%s" and "%s" the distance %d', (source, target, expectedDistance) => {
    expect(getEditDistance(source, target)).toBe(expectedDistance);
  });
});
