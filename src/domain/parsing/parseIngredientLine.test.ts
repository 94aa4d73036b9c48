import fc from 'fast-check';
import {parseIngredientLine} from './parseIngredientLine';

describe('parseIngredientLine', () => {
  it.each([
    ['6 gombos', 6, null, 'gombos'],
    ['2 litchis', 2, null, 'litchis'],
    ['3 cuillères à soupe d’égousi', 3, 'tbsp', 'égousi'],
    ['1 c. à c. de sel', 1, 'tsp', 'sel'],
    ['2 cuilleres a cafe de sucre', 2, 'tsp', 'sucre'],
    ["2 cuillères d'huile", 2, 'cuillères', 'huile'],
    ['2CÀS DE GARI', 2, 'tbsp', 'GARI'],
    ['500g de riz', 500, 'g', 'riz'],
    ['1,000 g de riz', 1000, 'g', 'riz'],
    ["1 000 ml d'eau", 1000, 'ml', 'eau'],
    ['1,250 kg de mouton', 1.25, 'kg', 'mouton'],
    ['1kg500 de mouton', 1.5, 'kg', 'mouton'],
    ['une pincée de sel', 1, 'pincée', 'sel'],
    ['un demi-citron', 0.5, null, 'citron'],
    ['un verre et demi de riz', 1.5, 'verre', 'riz'],
    ["trois quarts de litre d'eau", 0.75, 'l', 'eau'],
    ['une douzaine de crabes', 12, null, 'crabes'],
    ['une douzaine et demie d’œufs', 18, null, 'œufs'],
    ['deux cent cinquante grammes de riz', 250, 'g', 'riz'],
    ['two hundred and fifty grams rice', 250, 'g', 'rice'],
    ['quatre-vingts grammes de sucre', 80, 'g', 'sucre'],
    ['soixante-dix-huit g de sucre', 78, 'g', 'sucre'],
    ['deux mille francs de poisson', 2000, 'FCFA', 'poisson'],
    ['Poisson : mille cinq cents francs', 1500, 'FCFA', 'Poisson'],
    ['un mille-feuille', 1, null, 'mille-feuille'],
    ['Deux (2) oignons', 2, null, 'oignons'],
    ['2 oignons, finement hachés', 2, null, 'oignons, finement hachés'],
    ['2 tongolos de maïs', 2, 'tongolos', 'maïs'],
    ['200F de piment', 200, 'FCFA', 'piment'],
    ['200f de crevettes', 200, 'FCFA', 'crevettes'],
    ['1.500 F CFA de poisson', 1500, 'FCFA', 'poisson'],
    ['tomates de 500f', 500, 'FCFA', 'tomates'],
    ['1kg1/2 de riz', 1.5, 'kg', 'riz'],
    ['2 doigts de banane', 2, 'doigts', 'banane'],
    ['Gombo 100 francs', 100, 'FCFA', 'Gombo'],
    ['1 petit bol de gari', 1, 'petit bol', 'gari'],
    ['1 c. à soupe rase de sel', 1, 'tbsp', 'sel (rase)'],
    ['1 boîte de 400 g de tomates', 1, 'boîte', 'tomates (400 g)'],
    ['1 cube de bouillon', 1, null, 'cube de bouillon'],
    ['1 noix de coco', 1, null, 'noix de coco'],
    ['🌶️ 2\u00a0pi\u200bments', 2, null, 'piments'],
    ['1 pince\u0301e de sel', 1, 'pincée', 'sel'],
    ['1-1/2 teaspoons salt', 1.5, 'tsp', 'salt'],
    ['1 T butter', 1, 'tbsp', 'butter'],
    ['half a cup of palm oil', 0.5, 'cup', 'palm oil'],
    ['150g/5oz millet', 150, 'g', 'millet'],
    ['1 cup (240 ml) milk', 1, 'cup', 'milk'],
    ['2 x 400g tins tomatoes', 2, 'tin', 'tomatoes (400g)'],
    ['2 400g tins of beans', 2, 'tin', 'beans (400g)'],
    ['4 6-ounce fillets', 4, null, '6-ounce fillets'],
    ['4 cloves', 4, null, 'cloves'],
    ['Optional: 1 tsp chili', 1, 'tsp', 'chili (Optional)'],
    ['Farine : 300 g', 300, 'g', 'Farine'],
    ['Riz (2 verres) lavé', 2, 'verre', 'Riz, lavé'],
    ['Carottes : 2 coupées en dés', 2, null, 'Carottes, coupées en dés'],
    ['Citrons x2', 2, null, 'Citrons'],
    ['Beef 500g, cubed', 500, 'g', 'Beef, cubed'],
    ['Lait demi-écrémé - 40 cl', 40, 'cl', 'Lait demi-écrémé'],
    ['Semoule n° 2 : 300 g', 300, 'g', 'Semoule n° 2'],
    ['(facultatif) 2 piments', 2, null, 'piments (facultatif)'],
    ['Heaped 1/2 cup gari', 0.5, 'cup', 'gari (Heaped)'],
    ['2-2/3 cups millet', 2 + 2 / 3, 'cup', 'millet'],
    ['250 g 00 flour', 250, 'g', '00 flour'],
    ['3 cups cake flour', 3, 'cup', 'cake flour'],
    ['3 x 200 g / 7 oz tins of mackerel', 3, 'tin', 'mackerel (200 g / 7 oz)'],
    ['3 5- ounce cans tuna', 3, 'can', 'tuna (5- ounce)'],
    ['750 ml (3 t) de bouillon', 750, 'ml', 'bouillon'],
    ['1 bol (bien rempli) de gari', 1, 'bol', 'gari (bien rempli)'],
    ['2 pinch(es) potash', 2, 'pinch', 'potash'],
    ['3 tr ananas', 3, 'tr', 'ananas'],
    ['3 full cooking spoons palm oil', 3, 'full cooking spoons', 'palm oil'],
  ])('parses %p', (line, quantity, unit, name) => {
    expect(parseIngredientLine(line)).toEqual({quantity, quantityMax: null, unit, name});
  });

  it.each([
    ['3-4 crabes', 3, 4, null, 'crabes'],
    ['deux ou trois gousses d’ail', 2, 3, 'gousse', 'ail'],
    ['150 g à 200 g de gari', 150, 200, 'g', 'gari'],
    ['cent à deux cents grammes de gari', 100, 200, 'g', 'gari'],
    ['1/4-1/2 tsp cayenne', 0.25, 0.5, 'tsp', 'cayenne'],
  ])('parses the range in %p', (line, quantity, quantityMax, unit, name) => {
    expect(parseIngredientLine(line)).toEqual({quantity, quantityMax, unit, name});
  });

  it.each([
    'potasse au jugé',
    'un peu de gingembre',
    'quatre-épices',
    'Farine de type 45',
    'Poulet coupé en 8 morceaux',
    'Jus de 2 citrons',
    'Pour la sauce : 2 tomates',
    '2/3 tomates',
    '2% milk',
    '7up',
    '1 cup plus 2 tbsp flour',
    '0 g de sucre',
    '500 g',
    '½ cup +1 tbsp oil',
    '4" piece of cassava',
    '2:1 water and rice',
    '1h45',
    '3,50 €',
    '2 ½ inch thick yam slices',
    'Pintade de 1 - 2 kg',
    '3 or more cups stock',
    'increase the gari by 1/2 cup',
  ])('keeps %p whole', (line) => {
    expect(parseIngredientLine(line)).toEqual({quantity: null, quantityMax: null, unit: null, name: line});
  });

  it('gives any line either no quantity or a positive one with a name', () => {
    const fragments = '0 1 25 ½ / , . - ( ) : x à de un demi g kg c. tasse riz « »'.split(' ');
    const line = fc.array(fc.oneof(fc.constantFrom(' ', ...fragments), fc.string({unit: 'binary', maxLength: 2})));

    const isValid = (parts: string[]) => {
      const {quantity, quantityMax, name} = parseIngredientLine(parts.join(''));
      return quantity === null || (quantity > 0 && (quantityMax ?? Infinity) > quantity && name !== '');
    };

    expect(fc.check(fc.property(line, isValid), {seed: 6, numRuns: 3000}).counterexample).toBeNull();
  });
});
