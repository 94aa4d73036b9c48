import {buildIngredient, buildOwnRecipe} from '../../../test/recipeFixtures';
import {LANGUAGES} from '../language/language';
import {parseRecipeText} from '../parsing/parseRecipeText';
import {buildBlankIngredientRow, buildBlankStepRow, buildImportedForm, buildRecipeForm} from './buildForm';
import {parseRecipeForm} from './parseRecipeForm';
import type {RecipeForm} from './recipeForm';

const RECIPE = buildOwnRecipe();
const FORM = buildRecipeForm({...RECIPE, totalMin: 40}, 'fr');

const parseForm = (overrides: Partial<RecipeForm>) =>
  parseRecipeForm({recipeId: RECIPE.id, photoPath: null, updatedAt: RECIPE.updatedAt, form: {...FORM, ...overrides}});

const withIngredient = (quantity: string, unit = '', name = 'riz') => ({
  ingredients: [{id: 'row', quantity, unit, name}],
});
const withStep = (text: string, timerMin = '') => ({steps: [{id: 'row', text, timerMin}]});
const withIngredientCount = (length: number) => ({
  ingredients: Array.from({length}, (_, index) => ({...buildBlankIngredientRow(`${index}`), name: 'sel'})),
});
const withStepCount = (length: number) => ({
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
    ['thousands of grams', withIngredient('1,000', 'g'), {ingredients: [{quantity: 1000, unit: 'g'}]}],
    ['a spelled-out unit', withIngredient('1', 'cuillère à soupe'), {ingredients: [{unit: 'tbsp'}]}],
    [
      'a whole line in the name field',
      withIngredient('', '', '2 cups flour'),
      {ingredients: [{quantity: 2, unit: 'cup', name: 'flour'}]},
    ],
    ['a number that describes the name', withIngredient('', '', 'farine type 55'), {ingredients: [{quantity: null}]}],
    ['a unit in the quantity field', withIngredient('500g'), {ingredients: [{quantity: 500, unit: 'g', name: 'riz'}]}],
    ['a unit in both fields', withIngredient('1,5 kg', 'kilos'), {ingredients: [{quantity: 1.5, unit: 'kg'}]}],
    ['a price', withIngredient('1.000', 'f'), {ingredients: [{quantity: 1000, unit: 'FCFA'}]}],
    ['a cleared timer as none', withStep('Mijoter.', ''), {steps: [{timerMin: null}]}],
    ['two lines as one step', withStep('Laver.\r\nCouper.'), {steps: [{text: 'Laver.\nCouper.'}]}],
    ['no blank row', {steps: [buildBlankStepRow('blank'), ...FORM.steps]}, {steps: RECIPE.steps}],
    ['a recipe with a link as imported', {originUrl: 'https://example.org/r/1'}, {source: 'imported'}],
    ['100 ingredients', withIngredientCount(100), {ingredients: expect.objectContaining({length: 100})}],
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
    ['ingredients', 'noIngredient', withIngredient(' ', '', '')],
    ['ingredients', 'tooManyIngredients', withIngredientCount(101)],
    ['row.quantity', 'notANumber', withIngredient('beaucoup')],
    ['row.quantity', 'notANumber', withIngredient('500g', 'kg')],
    ['row.quantity', 'reversedRange', withIngredient('3-2')],
    ['row.name', 'noIngredientName', withIngredient('2', '', ' ')],
    ['steps', 'noStep', {steps: []}],
    ['steps', 'tooManySteps', withStepCount(101)],
    ['row.text', 'noStepText', withStep('', '10')],
    ['row.text', 'stepTooLong', withStep('a'.repeat(2001))],
    ['row.timerMin', 'timerRange', withStep('Mijoter.', '0')],
    ['row.timerMin', 'timerRange', withStep('Mijoter.', '601')],
  ])('refuses %s with %s (case %#)', (fieldKey, reason, overrides) => {
    expect(parseForm(overrides)).toMatchObject({status: 'invalid', errors: [{fieldKey, reason}]});
  });

  it('lists errors in the order of the fields', () => {
    expect(parseForm({steps: [], servings: '0', name: ''})).toMatchObject({
      errors: [{fieldKey: 'name'}, {fieldKey: 'servings'}, {fieldKey: 'steps'}],
    });
  });
});

describe('the form of pasted text', () => {
  it.each([
    ['Mijoter 25 à 30 min', {steps: [{text: 'Mijoter 25 à 30 min', timerMin: '25'}]}],
    [
      "Pour la pâte :\n1. Chauffer l'eau\n2. Verser la farine",
      {steps: [{text: expect.stringMatching(/^\D*Chauffer l'eau$/)}, {text: 'Verser la farine'}]},
    ],
    ['*Ingrédients*\n🌶️ 2 piments', {name: '', ingredients: [{quantity: '2', name: 'piments'}]}],
  ])('is filled from %j', (text, expected) => {
    expect(buildImportedForm(parseRecipeText(text), 'fr')).toMatchObject(expected);
  });

  it.each([
    ['Sauce gombo de mémé', 'sauce'],
    ["Mum's stew", 'sauce'],
    ['Gboma dessi', 'sauce'],
    ['Rice and stew', 'everyday'],
    ['Spaghetti sauce tomate', 'everyday'],
    ['Poisson braisé', 'grill'],
    ['Puff puff', 'other'],
    ['Jus d’ananas', 'other'],
    ['Poulet au jus', 'everyday'],
  ])('proposes for %p the category %s', (name, category) => {
    expect(buildImportedForm(parseRecipeText(name), 'fr')).toMatchObject({name, category});
  });

  it.each([
    ['1. Frire 10 min\n2. Saler\n3. Mijoter 20 min', '30'],
    ['Cuisson : 45 min\n1. Frire 10 min', '45'],
    ['Préparation : 40 min\n1. Mariner 30 min', ''],
    ['1. Saler', ''],
    ['1. Tremper 10 h\n2. Laisser 10 h\n3. Cuire 5 h', ''],
  ])('proposes for %j the cooking time %p', (text, cookMin) => {
    expect(buildImportedForm(parseRecipeText(text), 'fr').cookMin).toBe(cookMin);
  });

  it('keeps everything beyond the limits', () => {
    const text = `Ingrédients\n${'2 piments\n'.repeat(120)}Étapes\n1. ${'Remuer '.repeat(400)}`;

    const form = buildImportedForm(parseRecipeText(text), 'fr');

    expect(form.ingredients).toHaveLength(120);
    expect(form.steps).toMatchObject([{text: 'Remuer '.repeat(400).trim()}]);
  });
});
