import {buildPlannedIngredient} from '../../../test/planFixtures';
import type {Glossary} from '../glossary/glossary';
import {formatShoppingText} from '../sharing/formatShoppingText';
import {mergeIngredients, type PlannedIngredient} from './mergeIngredients';
import {buildShoppingSections, type ShoppingCheck} from './shoppingList';

const GLOSSARY: Glossary = {
  tomate: {singular: 'tomate', plural: 'tomates', aisle: 'vegetables', explanation: null, substitute: null},
  gari: {singular: 'gari', plural: 'gari', aisle: 'grains', explanation: null, substitute: null},
};

const buildIngredients = (lines: string[]) => lines.map((line) => buildPlannedIngredient(line));

const buildSections = (ingredients: PlannedIngredient[], checks: ShoppingCheck[] = []) =>
  buildShoppingSections(mergeIngredients(ingredients, GLOSSARY), {checks, items: []}, 'fr');

const buildChecks = (lines: string[]) =>
  mergeIngredients(buildIngredients(lines), GLOSSARY).map(({key, totals}) => ({lineKey: key, totals}));

const listLineTexts = (ingredients: PlannedIngredient[]) =>
  buildSections(ingredients).flatMap(({lines}) => lines.map(({name, amountText}) => `${name} ${amountText}`.trim()));

describe('the shopping list', () => {
  it.each([
    [['1 piment vert', '3 piments verts'], ['Piments verts 4']],
    [['250 g de gari', '1 kg de gari', '1 bol de gari'], ['Gari 1,25 kg + 1 bol']],
    [
      ['ail', 'volaille', 'œuf', 'bœuf'],
      ['Ail', 'Bœuf', 'Œuf', 'Volaille'],
    ],
    [['1 tomate', '1 TOMATE'], ['Tomates 2']],
    [['200 g de boeuf', '300 g de bœuf'], ['Boeuf 500 g']],
    [['8 cl d’huile', '0,5 l d’huile'], ['Huile 58 cl']],
    [['750 ml de lait', '5 dl de lait'], ['Lait 1,25 l']],
    [['2 à 3 crabes', '2 crabes'], ['Crabes 4 à 5']],
    [['1 gousse d’ail', '2 gousses d’ail'], ['Ail 3 gousses']],
    [['1 c. à café de sel', 'sel'], ['Sel 1 c. à café']],
    [['1/3 botte de crincrin', '1/3 botte de crincrin', '1/3 botte de crincrin'], ['Crincrin 1 botte']],
    [['1/2 oignon', '1/2 oignon'], ['Oignon 1']],
    [['1,2 tomate'], ['Tomates 2']],
    [['45,83 c. à café de sel'], ['Sel 46 c. à café']],
    [['8,2 c. à soupe de sel'], ['Sel 9 c. à soupe']],
    [['67,3 cl d’huile'], ['Huile 68 cl']],
    [['533 g de kpanman'], ['Kpanman 540 g']],
    [['2,82 kg de gari'], ['Gari 2,9 kg']],
    [['1001 g de gari'], ['Gari 1,05 kg']],
    [['0,1 kg de gari', '0,2 kg de gari'], ['Gari 0,3 kg']],
    [['7 g de levure'], ['Levure 7 g']],
    [['0.29 cup oil'], ['Oil 0,5 cup']],
    [['200f de crevettes', '133 francs de crevettes'], ['Crevettes 350 FCFA']],
    [['2 cubes Maggi', '3 Maggi cubes'], ['Maggi 5 cubes']],
    [['2 large onions', '1 onion, finely chopped'], ['Onions 3']],
    [['2 grosses tomates', '1 tomate moyenne'], ['Tomates 3']],
    [['Un peu de potasse', 'potasse au jugé'], ['Potasse']],
    [['salt to taste', '1 tsp salt'], ['Salt 1 c. à café']],
    [
      ['gros sel', 'sel'],
      ['Gros sel', 'Sel'],
    ],
    [
      ['2 gros piments', '3 petits piments'],
      ['Gros piments 2', 'Petits piments 3'],
    ],
    [
      ['1 kg de viande hachée', '1 kg de viande'],
      ['Viande 1 kg', 'Viande hachée 1 kg'],
    ],
    [['1,5 bol de riz'], ['Riz 1,5 bol']],
    [['1 l d’eau', 'Eau tiède', 'un peu d’eau', 'eau pour la cuisson', '2 cups warm water'], []],
    [
      ['eau de coco', 'watermelon'],
      ['Eau de coco', 'Watermelon'],
    ],
  ])('turns %j into %j', (lines, expectedTexts) => {
    expect(listLineTexts(buildIngredients(lines))).toEqual(expectedTexts);
  });

  it.each([
    {recipeServings: 4, plannedServings: 10, expectedText: 'Riz 1 kg'},
    {recipeServings: 6, plannedServings: 5, expectedText: 'Riz 340 g'},
  ])('scales 400 g for $recipeServings to $plannedServings servings', ({expectedText, ...servings}) => {
    expect(listLineTexts([buildPlannedIngredient('400 g de riz', servings)])).toEqual([expectedText]);
  });

  it('groups lines by aisle and names their dishes once each', () => {
    const sections = buildSections([
      buildPlannedIngredient('savon noir'),
      buildPlannedIngredient('1 kg de gari', {recipeName: 'Ébà'}),
      ...['Moyo', 'Atassi', 'Moyo'].map((recipeName) => buildPlannedIngredient('2 tomates', {recipeName})),
    ]);

    expect(sections).toMatchObject([
      {id: 'vegetables', lines: [{name: 'Tomates', recipeNamesText: 'Moyo, Atassi'}]},
      {id: 'grains', lines: [{name: 'Gari'}]},
      {id: 'other', lines: [{name: 'Savon noir'}]},
    ]);
  });

  it.each([
    {checkedLines: ['1 kg de gari'], lines: ['1000 g de gari'], isChecked: true},
    {checkedLines: ['1 kg de gari'], lines: ['500 g de gari'], isChecked: true},
    {checkedLines: ['1 kg de gari'], lines: ['1,1 kg de gari'], isChecked: false},
    {checkedLines: ['1 kg de gari'], lines: ['1 kg de gari', '1 bol de gari'], isChecked: false},
    {checkedLines: ['1,2 tomate'], lines: ['2 tomates'], isChecked: true},
    {checkedLines: ['gari'], lines: ['gari', 'gari'], isChecked: true},
  ])('checked at $checkedLines, has isChecked $isChecked at $lines', ({checkedLines, lines, isChecked}) => {
    const checks = buildChecks(checkedLines);

    expect(buildSections(buildIngredients(lines), checks)).toMatchObject([{lines: [{isChecked}]}]);
  });

  it.each([
    [['48 tomates'], ['56 tomates'], {boughtText: '48', remainingText: '8'}],
    [['250 g de gari'], ['1,25 kg de gari'], {boughtText: '250 g', remainingText: '1 kg'}],
    [['50 cl d’huile'], ['68 cl d’huile'], {boughtText: '50 cl', remainingText: '18 cl'}],
    [['1,1 kg de gari'], ['1,1 kg de gari', '1 bol de gari'], {boughtText: '1,1 kg', remainingText: '1 bol'}],
    [['gari'], ['1 kg de gari'], null],
    [['1 kg de gari'], ['1 kg de gari'], null],
  ])('checked at %j, has at %j the partial purchase %j', (checkedLines, lines, partialPurchase) => {
    const sections = buildSections(buildIngredients(lines), buildChecks(checkedLines));

    expect(sections).toMatchObject([{lines: [{partialPurchase}]}]);
  });

  it('shares only the remainder of a line that has grown', () => {
    const sections = buildSections(buildIngredients(['56 tomates']), buildChecks(['48 tomates']));

    const text = formatShoppingText(sections, {language: 'fr', title: 'Courses', getHeading: (id) => id});

    expect(text).toContain('• Tomates (8)');
  });
});
