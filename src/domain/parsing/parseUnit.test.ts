import {parseUnit} from './parseUnit';

describe('parseUnit', () => {
  it.each([
    ['Grammes', 'g'],
    ['kilo', 'kg'],
    ['mL', 'ml'],
    ['L', 'l'],
    ['c. à soupe', 'tbsp'],
    ['cuillères à soupe', 'tbsp'],
    ['CàC', 'tsp'],
    ['teaspoons', 'tsp'],
  ])('gives the id of %p', (text, unit) => {
    expect(parseUnit(text)).toBe(unit);
  });

  it.each(['tongolos', 'Tas', 'gousses', 'cuillères', 'louche', 'litre de trop'])('keeps %p as typed', (text) => {
    expect(parseUnit(` ${text} `)).toBe(text);
  });

  it('gives null for a blank field', () => {
    expect(parseUnit(' ')).toBeNull();
  });
});
