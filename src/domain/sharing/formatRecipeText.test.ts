import fc from 'fast-check';
import path from 'node:path';
import {buildCatalog} from '../../../scripts/catalog/buildCatalog';
import {buildRecipe} from '../../../test/recipeFixtures';
import {parseCatalog} from '../catalog/catalog';
import {LANGUAGES, type Language} from '../language/language';
import {parseRecipeText} from '../parsing/parseRecipeText';
import {getNameKey} from '../text/normalizeText';
import {formatRecipeText, type SharedRecipe} from './formatRecipeText';

const WIKIBOOKS_URL = 'https://fr.wikibooks.org/wiki/Livre_de_cuisine/Gboma';

const catalog = parseCatalog(
  JSON.parse(String(buildCatalog(path.join(__dirname, '../../../catalog')).get('catalog.json'))),
);
const glossary = Object.fromEntries(catalog.glossary.map((entry) => [getNameKey(entry.singular), entry]));

const shareRecipe = (recipe: SharedRecipe, language: Language) =>
  formatRecipeText(recipe, {servings: recipe.servings, language, glossary});

const toDraft = ({name, description, servings, prepMin, cookMin, ingredients, steps, originUrl}: SharedRecipe) => ({
  ...{name, description, servings, prepMin, cookMin, ingredients, originUrl},
  steps: steps.map(({text, timerMin}) => ({text, timerMin})),
});

describe('formatRecipeText', () => {
  it('lays out a French message at the chosen servings', () => {
    const text = formatRecipeText(buildRecipe({description: 'Une sauce.'}), {servings: 6, language: 'fr', glossary});

    expect(text).toBe(`*Gboma dessi*
Une sauce.

Pour 6 personnes · Préparation : 15 min · Cuisson : 25 min

*Ingrédients*
• 750 g de feuilles de gboma
• 6 tomates
• sel

*Étapes*
1. Lavez les feuilles de gboma.

2. Faites réduire les tomates.
⏰ 10 min

3. Ajoutez le sel et servez.

Partagé depuis Wadunu`);
  });

  it('gives the link and credit of an imported recipe', () => {
    const text = shareRecipe(buildRecipe({originUrl: WIKIBOOKS_URL}), 'en');

    expect(text).toContain(
      `Source: ${WIKIBOOKS_URL}\nBy Wikibooks contributors; the text may have been adapted. License CC BY-SA 4.0: https://`,
    );
  });
});

describe('a shared recipe, pasted back', () => {
  it.each(LANGUAGES)('is the same for every catalog recipe in %p', (language) => {
    const recipes = catalog.recipes.map((recipe) => ({...recipe, originUrl: null}));

    const drafts = recipes.map((recipe) => parseRecipeText(shareRecipe(recipe, language)));

    expect(drafts).toEqual(recipes.map(toDraft));
  });

  it('gets no timer from a duration in a step that had none', () => {
    const recipe = buildRecipe({steps: [{id: 'step-1', text: 'Cuire 20 min.', timerMin: null}]});

    expect(parseRecipeText(shareRecipe(recipe, 'fr')).steps).toEqual([{text: 'Cuire 20 min.', timerMin: null}]);
  });

  it('keeps the words around the message in the description', () => {
    const text = `[10/01/2027 12:30] Afi : Tiens !\n${shareRecipe(buildRecipe(), 'fr')}\nBises`;

    expect(parseRecipeText(text)).toEqual(toDraft(buildRecipe({description: 'Tiens !\nBises'})));
  });

  it('is the same whatever its texts say', () => {
    const line = fc.constantFrom(
      ...[
        'Cuire 20 min.',
        '2. Remuer',
        '- sel',
        '> 70 °C',
        '⏰ 5 min',
        '*Étapes*',
        '*Ingrédients*',
        'Pour 2 personnes',
      ],
      ...['Partagé depuis Wadunu', 'Source : https://example.org/', 'Ɖoko 🌶️', '*Très* chaud'],
    );
    const text = fc
      .tuple(line, fc.array(fc.tuple(fc.constantFrom('\n', '\n\n'), line), {maxLength: 3}))
      .map((parts) => parts.flat(2).join(''));
    const recipes = fc.record({
      name: line,
      description: fc.option(text),
      servings: fc.integer({min: 1, max: 20}),
      prepMin: fc.integer({min: 0, max: 1440}),
      cookMin: fc.integer({min: 0, max: 1440}),
      ingredients: fc.subarray(buildRecipe().ingredients, {minLength: 1}),
      steps: fc.array(fc.record({text, timerMin: fc.option(fc.integer({min: 1, max: 600}))}), {minLength: 1}),
      originUrl: fc.constantFrom(null, WIKIBOOKS_URL, 'https://example.org/r/1'),
    });

    fc.assert(
      fc.property(recipes, fc.constantFrom(...LANGUAGES), (recipe, language) => {
        expect(parseRecipeText(shareRecipe(recipe, language))).toEqual(toDraft(recipe));
      }),
      {seed: 6, numRuns: 500},
    );
  });
});
