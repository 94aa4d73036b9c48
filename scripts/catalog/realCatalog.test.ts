import path from 'node:path';
import {parseCatalog} from '../../src/domain/catalog/catalog';
import {matchesMoment, MOMENTS} from '../../src/domain/recipe/moment';
import {HOME_CATEGORIES} from '../../src/domain/recipe/recipe';
import {buildCatalog} from './buildCatalog';

const files = buildCatalog(path.join(__dirname, '../../catalog'));
const {recipes, glossary} = parseCatalog(JSON.parse(String(files.get('catalog.json'))));

describe('the catalog', () => {
  it('has at least 120 recipes', () => {
    expect(recipes.length).toBeGreaterThanOrEqual(120);
  });

  it.each(HOME_CATEGORIES)('has at least 15 dishes in the %s row', (category) => {
    expect(recipes.filter((recipe) => recipe.category === category).length).toBeGreaterThanOrEqual(15);
  });

  it.each(MOMENTS)('has at least 15 main courses for %s', (moment) => {
    const matches = recipes.filter((recipe) =>
      matchesMoment({...recipe, totalMin: recipe.prepMin + recipe.cookMin}, moment),
    );

    expect(matches.length).toBeGreaterThanOrEqual(15);
  });

  it('explains at least 40 local ingredients', () => {
    expect(glossary.filter(({explanation}) => explanation !== null).length).toBeGreaterThanOrEqual(40);
  });

  it('serves every main sauce with a side dish', () => {
    const sideIds = new Set(recipes.filter(({course}) => course === 'side').map(({id}) => id));
    const mainSauces = recipes.filter(({category, course}) => category === 'sauce' && course === 'main');

    expect(mainSauces.filter(({servedWith}) => !servedWith.some((id) => sideIds.has(id)))).toEqual([]);
  });
});
