import {buildIngredient} from '../../../test/recipeFixtures';
import type {GlossaryEntry} from '../glossary/glossary';
import {parseIngredientLine} from '../parsing/parseIngredientLine';
import {formatAmount, inflectIngredientName, scaleAmount} from './amount';

const TOMATO: GlossaryEntry = {
  singular: 'tomate',
  plural: 'tomates',
  aisle: 'vegetables',
  explanation: null,
  substitute: null,
};

describe('scaleAmount', () => {
  it.each([
    ["0,75 l d'huile rouge", 4, 8, 'fr', '1,5 l'],
    ['1 kg de gari', 4, 5, 'fr', '1,25 kg'],
    ['1 kg de gari', 4, 5, 'en', '1.25 kg'],
    ['500 g de riz', 4, 6, 'fr', '750 g'],
    ['¾ verre de niébé', 4, 8, 'fr', '1,5 verre'],
    ['2 1/2 bols de riz', 4, 8, 'fr', '5 bols'],
    ['1½ oignon', 4, 4, 'fr', '1,5'],
    ['1/3 botte de crincrin', 2, 6, 'fr', '1 botte'],
    ['3-4 crabes', 4, 8, 'fr', '6 à 8'],
    ['3-4 crabes', 4, 8, 'en', '6–8'],
    ["0,1 kg d'afitin", 2, 6, 'fr', '0,3 kg'],
    ['0,125 kg de crevettes', 1, 8, 'fr', '1 kg'],
    ['potasse au jugé', 4, 8, 'fr', ''],
  ] as const)(
    'shows %p, from %p to %p servings in %p, as %p',
    (line, recipeServings, chosenServings, language, expected) => {
      const amount = scaleAmount(parseIngredientLine(line), recipeServings, chosenServings);

      expect(formatAmount(amount, language)).toBe(expected);
    },
  );

  it('leaves the quantity unrounded', () => {
    expect(scaleAmount(buildIngredient({quantity: 1}), 3, 1).quantity).toBe(1 / 3);
  });
});

describe('formatAmount', () => {
  it.each([
    [2, 'tbsp', 'fr', '2 c. à soupe'],
    [2, 'tsp', 'en', '2 tsp'],
    [1, 'gousses', 'fr', '1 gousse'],
    [1.5, 'gousse', 'en', '1.5 gousse'],
    [1.999, 'morceau', 'fr', '2 morceaux'],
    [1.5, 'clove', 'en', '1.5 cloves'],
    [2, 'tongolo', 'fr', '2 tongolo'],
    [null, 'pincée', 'fr', 'pincée'],
  ] as const)('writes %p %p in %p as %p', (quantity, unit, language, expected) => {
    expect(formatAmount({quantity, quantityMax: null, unit}, language)).toBe(expected);
  });

  it('makes the unit agree with the upper end of a range', () => {
    expect(formatAmount({quantity: 1, quantityMax: 2, unit: 'gousse'}, 'fr')).toBe('1 à 2 gousses');
  });
});

describe('inflectIngredientName', () => {
  it.each([
    [{quantity: 1, name: 'tomates'}, 'tomate'],
    [{quantity: 3, name: 'tomate'}, 'tomates'],
    [{quantity: 1, unit: 'kg', name: 'tomates'}, 'tomates'],
    [{quantity: null, name: 'tomates'}, 'tomates'],
    [{quantity: 1, name: 'Tomates'}, 'Tomates'],
  ])('names %j %p', (ingredient, expected) => {
    expect(inflectIngredientName(buildIngredient(ingredient), TOMATO)).toBe(expected);
  });
});
