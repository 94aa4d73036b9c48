import fc from 'fast-check';
import {LANGUAGES} from '../language/language';
import {parseQuantity} from '../parsing/parseQuantity';
import {formatQuantityInput} from './formatQuantityInput';

describe('formatQuantityInput', () => {
  it.each([
    [null, null, 'fr', ''],
    [500, null, 'fr', '500'],
    [1.5, null, 'fr', '1,5'],
    [1.5, null, 'en', '1.5'],
    [1 / 3, null, 'fr', '1/3'],
    [2 + 2 / 3, null, 'en', '2 2/3'],
    [2, 3, 'fr', '2-3'],
    [1 / 3, 1, 'fr', '1/3-1'],
  ] as const)('writes %p to %p in %s as "%s"', (quantity, quantityMax, language, expected) => {
    expect(formatQuantityInput({quantity, quantityMax, unit: null}, language)).toBe(expected);
  });

  it('does not write three decimals of grams, which would be read as thousands', () => {
    expect(formatQuantityInput({quantity: 1.001, quantityMax: null, unit: 'g'}, 'fr')).toBe('1,0010');
  });

  it('writes a range that parses back to the same numbers', () => {
    const quantity = fc.oneof(
      fc.double({min: 0.001, max: 40_000, noNaN: true}),
      fc.integer({min: 1, max: 99_999}).map((thousandths) => thousandths / 1000),
      fc
        .tuple(fc.integer({min: 1, max: 99}), fc.integer({min: 1, max: 99}))
        .map(([numerator, denominator]) => numerator / denominator),
    );
    const unit = fc.constantFrom(null, 'g', 'kg');

    fc.assert(
      fc.property(quantity, quantity, unit, fc.constantFrom(...LANGUAGES), (min, difference, unit, language) => {
        const range = {quantity: min, quantityMax: min + difference};

        const text = formatQuantityInput({...range, unit}, language);

        expect(parseQuantity(text, unit)).toEqual({status: 'parsed', ...range});
      }),
      {seed: 6, numRuns: 1000},
    );
  });
});
