import {formatQuantity} from './formatQuantity';

describe('formatQuantity', () => {
  it.each([
    [750, '750', '750'],
    [1000, '1000', '1000'],
    [1125, '1125', '1125'],
    [1.25, '1,25', '1.25'],
    [1.5, '1,5', '1.5'],
    [1 / 3, '0,33', '0.33'],
    [1.005, '1,01', '1.01'],
    [0.999, '1', '1'],
    [0.1 * 3, '0,3', '0.3'],
    [0.0625, '0,063', '0.063'],
    [0.00125, '0,0013', '0.0013'],
  ])('writes %p as %p in French and %p in English', (quantity, french, english) => {
    expect([formatQuantity(quantity, 'fr'), formatQuantity(quantity, 'en')]).toEqual([french, english]);
  });
});
