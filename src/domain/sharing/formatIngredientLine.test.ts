import fc from 'fast-check';
import {buildIngredient} from '../../../test/recipeFixtures';
import {LANGUAGES} from '../language/language';
import {parseIngredientLine} from '../parsing/parseIngredientLine';
import {STANDARD_UNITS} from '../quantity/units';
import {formatIngredientLine} from './formatIngredientLine';

describe('formatIngredientLine', () => {
  it.each([
    [{quantity: 500, unit: 'g', name: 'riz'}, 'fr', '500 g de riz'],
    [{quantity: 500, unit: 'g', name: 'rice'}, 'en', '500 g rice'],
    [{quantity: 500, unit: 'g', name: 'de riz'}, 'fr', '500 g de riz'],
    [{quantity: 2, unit: 'gousse', name: 'ail'}, 'fr', '2 gousses d’ail'],
    [{quantity: 2, unit: 'gousse', name: 'ail'}, 'en', '2 gousses d’ail'],
    [{quantity: 2, unit: 'cup', name: 'rice'}, 'fr', '2 cups rice'],
    [{quantity: 1.5, unit: 'tbsp', name: 'huile'}, 'fr', '1,5 c. à soupe d’huile'],
    [{quantity: 1, unit: 'kg', name: 'haricots'}, 'fr', '1 kg de haricots'],
    [{quantity: 3, quantityMax: 4, name: 'crabes'}, 'fr', '3 à 4 crabes'],
    [{name: 'sel'}, 'fr', 'sel'],
    [{quantity: 2, unit: 'agoué', name: 'gari'}, 'fr', '2 « agoué » de gari'],
    [{quantity: 2, name: 'tranches napolitaines'}, 'fr', '2 × tranches napolitaines'],
  ] as const)('writes %j in %p as %p', (ingredient, language, expected) => {
    expect(formatIngredientLine(buildIngredient(ingredient), {language, glossary: {}})).toBe(expected);
  });

  it('makes a glossary ingredient agree in number', () => {
    const tomate = {
      singular: 'tomate',
      plural: 'tomates',
      aisle: 'vegetables',
      explanation: null,
      substitute: null,
    } as const;

    const line = formatIngredientLine(buildIngredient({quantity: 1, name: 'tomates'}), {
      language: 'fr',
      glossary: {tomate},
    });

    expect(line).toBe('1 tomate');
  });

  it('writes a line that parses back', () => {
    const ingredients = fc
      .record({
        hundredths: fc.integer({min: 10, max: 300_000}),
        isRange: fc.boolean(),
        unit: fc.constantFrom(null, ...STANDARD_UNITS, 'gousse', 'cube', 'cup', 'tongolos', 'agoué', 'petit tas'),
        name: fc.constantFrom(
          'riz',
          'œufs',
          'huile rouge',
          'bouillon',
          'feuilles de gboma',
          'ail, pilé',
          'lait (2 %)',
          '4 épices',
          'cloves',
          'demi-glace',
          'gros sel',
          'thé',
          'dés de jambon',
        ),
      })
      .map(({hundredths, isRange, ...rest}) => ({
        quantity: hundredths / 100,
        quantityMax: isRange ? (hundredths + 100) / 100 : null,
        ...rest,
      }));

    fc.assert(
      fc.property(ingredients, fc.constantFrom(...LANGUAGES), (ingredient, language) => {
        expect(parseIngredientLine(formatIngredientLine(ingredient, {language, glossary: {}}))).toEqual(ingredient);
      }),
      {seed: 6, numRuns: 2000},
    );
  });
});
