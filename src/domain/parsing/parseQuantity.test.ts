import {parseQuantity} from './parseQuantity';

describe('parseQuantity', () => {
  it.each([
    ['1,5', '', 1.5],
    ['1.5', '', 1.5],
    [',5', '', 0.5],
    ['1/2', '', 0.5],
    ['1 1/2', '', 1.5],
    ['½', '', 0.5],
    ['1 ½', '', 1.5],
    [' 2\u00a0', null, 2],
    ['deux', '', 2],
    ['2-2', '', 2],
    ['1,000', 'g', 1000],
    ['1.500', 'grammes', 1500],
    ['1\u202f000', 'ml', 1000],
    ['0,125', 'g', 0.125],
    ['1,250', 'kg', 1.25],
  ])('reads %p with unit %p as %p', (text, unit, quantity) => {
    expect(parseQuantity(text, unit)).toEqual({status: 'parsed', quantity, quantityMax: null});
  });

  it.each(['2 à 3', '2à3', '2-3', '2 – 3', '2 to 3', '2 ou 3'])('reads the range %p', (text) => {
    expect(parseQuantity(text, '')).toEqual({status: 'parsed', quantity: 2, quantityMax: 3});
  });

  it.each(['1/2 à 1', '½ à 1', 'un demi à un'])('reads the range %p, which starts with a fraction', (text) => {
    expect(parseQuantity(text, '')).toEqual({status: 'parsed', quantity: 0.5, quantityMax: 1});
  });

  it.each(['', '  ', '\u200b'])('reports %j as empty', (text) => {
    expect(parseQuantity(text, 'g')).toEqual({status: 'empty'});
  });

  it.each([
    ['beaucoup', 'notANumber'],
    ['2 kg', 'notANumber'],
    ['1,2,3', 'notANumber'],
    ['1/0', 'notANumber'],
    ['-2', 'notANumber'],
    ['1e3', 'notANumber'],
    ['0', 'notPositive'],
    ['3-2', 'reversedRange'],
    ['100001', 'tooLarge'],
  ])('refuses %p as %s', (text, error) => {
    expect(parseQuantity(text, '')).toEqual({status: 'invalid', error});
  });
});
