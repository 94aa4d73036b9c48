import {buildIngredient, buildOwnRecipe} from '../../../test/recipeFixtures';
import {LANGUAGES} from '../language/language';
import {buildBlankIngredientRow, buildBlankStepRow, buildRecipeForm} from './buildForm';
import {parseRecipeForm} from './parseRecipeForm';
import type {RecipeForm} from './recipeForm';

const RECIPE = buildOwnRecipe();
const FORM = buildRecipeForm({...RECIPE, totalMin: 40}, 'fr');

const parseForm = (overrides: Partial<RecipeForm>) =>
  parseRecipeForm({recipeId: RECIPE.id, photoPath: null, updatedAt: RECIPE.updatedAt, form: {...FORM, ...overrides}});

const buildIngredientOverrides = (quantity: string, unit = '', name = 'riz') => ({
  ingredients: [{id: 'row', quantity, unit, name}],
});
const buildStepOverrides = (text: string, timerMin = '') => ({steps: [{id: 'row', text, timerMin}]});
const buildIngredientCountOverrides = (length: number) => ({
  ingredients: Array.from({length}, (_, index) => ({...buildBlankIngredientRow(`${index}`), name: 'sel'})),
});
const buildStepCountOverrides = (length: number) => ({
  steps: Array.from({length}, (_, index) => ({...buildBlankStepRow(`${index}`), text: 'Remuer.'})),
});

describe('parseRecipeForm', () => {
  it.each(LANGUAGES)('gives back an unedited recipe unchanged in %s', (language) => {
    const recipe = buildOwnRecipe({
      description: 'Celle du dimanche.\nSans cube.',
      region: 'Mono',
      country: 'Bénin',
      course: 'condiment',
      servedWith: ['pate-blanche'],
      moodTags: ['spicy'],
      ingredients: [
        buildIngredient({quantity: 1 / 3, unit: 'botte', name: 'crincrin'}),
        buildIngredient({quantity: 2, quantityMax: 3, unit: 'tbsp', name: 'huile'}),
        buildIngredient({quantity: 1.125, unit: 'g', name: 'potasse'}),
        buildIngredient({quantity: 2, unit: 'tongolos', name: 'maïs'}),
      ],
    });

    expect(parseForm(buildRecipeForm({...recipe, totalMin: 40}, language))).toEqual({status: 'valid', recipe});
  });

  it.each<[string, Partial<RecipeForm>, object]>([
    ['a padded name', {name: ' Sauce\u00a0 de maman\n'}, {name: 'Sauce de maman'}],
    ['a name of 80 emoji', {name: '🌶'.repeat(80)}, {name: '🌶'.repeat(80)}],
    ['blank times as 0', {prepMin: '', cookMin: ' '}, {prepMin: 0, cookMin: 0}],
    ['the longest time', {prepMin: '1440'}, {prepMin: 1440}],
    ['blank optional fields as null', {region: ' ', description: '\n'}, {region: null, description: null}],
    ['thousands of grams', buildIngredientOverrides('1,000', 'g'), {ingredients: [{quantity: 1000, unit: 'g'}]}],
    ['a spelled-out unit', buildIngredientOverrides('1', 'cuillère à soupe'), {ingredients: [{unit: 'tbsp'}]}],
    [
      'a whole line in the name field',
      buildIngredientOverrides('', '', '2 cups flour'),
      {ingredients: [{quantity: 2, unit: 'cup', name: 'flour'}]},
    ],
    [
      'a number that describes the name',
      buildIngredientOverrides('', '', 'farine type 55'),
      {ingredients: [{quantity: null}]},
    ],
    [
      'a unit in the quantity field',
      buildIngredientOverrides('500g'),
      {ingredients: [{quantity: 500, unit: 'g', name: 'riz'}]},
    ],
    [
      'a unit in both fields',
      buildIngredientOverrides('1,5 kg', 'kilos'),
      {ingredients: [{quantity: 1.5, unit: 'kg'}]},
    ],
    ['a price', buildIngredientOverrides('1.000', 'f'), {ingredients: [{quantity: 1000, unit: 'FCFA'}]}],
    ['a cleared timer as none', buildStepOverrides('Mijoter.', ''), {steps: [{timerMin: null}]}],
    ['two lines as one step', buildStepOverrides('Laver.\r\nCouper.'), {steps: [{text: 'Laver.\nCouper.'}]}],
    ['no blank row', {steps: [buildBlankStepRow('blank'), ...FORM.steps]}, {steps: RECIPE.steps}],
    ['a recipe with a link as imported', {originUrl: 'https://example.org/r/1'}, {source: 'imported'}],
    ['100 ingredients', buildIngredientCountOverrides(100), {ingredients: expect.objectContaining({length: 100})}],
  ])('saves %s', (_title, overrides, recipe) => {
    expect(parseForm(overrides)).toMatchObject({status: 'valid', recipe});
  });

  it.each([
    ['sauce', null, 'main'],
    ['other', null, 'side'],
    ['everyday', 'everyday', 'snack'],
    ['grill', 'everyday', 'main'],
  ] as const)('gives category %s, copied from a snack of category %s, the course %s', (category, base, course) => {
    const baseRecipe = base && {category: base, course: 'snack' as const, country: null, servedWith: []};

    expect(parseForm({category, baseRecipe})).toMatchObject({recipe: {course}});
  });

  it.each<[string, string, Partial<RecipeForm>]>([
    ['name', 'nameLength', {name: ' a '}],
    ['name', 'nameLength', {name: 'a'.repeat(81)}],
    ['prepMin', 'prepMinRange', {prepMin: '1441'}],
    ['prepMin', 'prepMinRange', {prepMin: '1e2'}],
    ['cookMin', 'cookMinRange', {cookMin: '1,5'}],
    ['servings', 'servingsRange', {servings: ''}],
    ['servings', 'servingsRange', {servings: '21'}],
    ['ingredients', 'noIngredient', buildIngredientOverrides(' ', '', '')],
    ['ingredients', 'tooManyIngredients', buildIngredientCountOverrides(101)],
    ['row.quantity', 'notANumber', buildIngredientOverrides('beaucoup')],
    ['row.quantity', 'notANumber', buildIngredientOverrides('500g', 'kg')],
    ['row.quantity', 'reversedRange', buildIngredientOverrides('3-2')],
    ['row.name', 'noIngredientName', buildIngredientOverrides('2', '', ' ')],
    ['steps', 'noStep', {steps: []}],
    ['steps', 'tooManySteps', buildStepCountOverrides(101)],
    ['row.text', 'noStepText', buildStepOverrides('', '10')],
    ['row.text', 'stepTooLong', buildStepOverrides('a'.repeat(2001))],
    ['row.timerMin', 'timerRange', buildStepOverrides('Mijoter.', '0')],
    ['row.timerMin', 'timerRange', buildStepOverrides('Mijoter.', '601')],
  ])('refuses %s with %s (case %#)', (fieldKey, reason, overrides) => {
    expect(parseForm(overrides)).toMatchObject({status: 'invalid', errors: [{fieldKey, reason}]});
  });

  it('lists errors in the order of the fields', () => {
    expect(parseForm({steps: [], servings: '0', name: ''})).toMatchObject({
      errors: [{fieldKey: 'name'}, {fieldKey: 'servings'}, {fieldKey: 'steps'}],
    });
  });
});
