import {buildPlannedIngredient} from '../../../test/planFixtures';
import type {Glossary} from '../glossary/glossary';
import {mergeIngredients, type PlannedIngredient} from './mergeIngredients';
import {buildShoppingSections, type ShoppingCheck} from './shoppingList';

const GLOSSARY: Glossary = {
  tomate: {singular: 'tomate', plural: 'tomates', aisle: 'vegetables', explanation: null, substitute: null},
  gari: {singular: 'gari', plural: 'gari', aisle: 'grains', explanation: null, substitute: null},
};

const buildIngredients = (lines: string[]) => lines.map((line) => buildPlannedIngredient(line));

const buildSections = (ingredients: PlannedIngredient[], checks: ShoppingCheck[] = []) =>
  buildShoppingSections(mergeIngredients(ingredients, GLOSSARY), {checks, items: []}, 'fr');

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
    {recipeServings: 6, plannedServings: 5, expectedText: 'Riz 333 g'},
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
    const checks = mergeIngredients(buildIngredients(checkedLines), GLOSSARY).map(({key, totals}) => ({
      lineKey: key,
      totals,
    }));

    expect(buildSections(buildIngredients(lines), checks)).toMatchObject([{lines: [{isChecked}]}]);
  });
});
