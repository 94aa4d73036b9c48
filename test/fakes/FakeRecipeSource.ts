import type {RecipeSource} from '../../src/api/recipeSource';
import type {RecipeDraft} from '../../src/domain/recipe/recipe';

const FIXED_DRAFT: RecipeDraft = {
  name: 'Gboma dessi',
  description: null,
  servings: 4,
  prepMin: 15,
  cookMin: 25,
  ingredients: [
    {quantity: 500, quantityMax: null, unit: 'g', name: 'feuilles de gboma'},
    {quantity: 4, quantityMax: null, unit: null, name: 'tomates'},
  ],
  steps: [
    {text: 'Lavez les feuilles de gboma.', timerMin: null},
    {text: 'Faites mijoter avec les tomates.', timerMin: 10},
  ],
  originUrl: 'https://example.org/r/1',
};

export class FakeRecipeSource implements RecipeSource {
  readonly searchedTexts: string[] = [];
  results: RecipeDraft[] = [FIXED_DRAFT];
  /** While false, `search` rejects. */
  isReachable = true;

  search(text: string) {
    this.searchedTexts.push(text);
    return this.isReachable ? Promise.resolve(this.results) : Promise.reject(new Error('Recipe source is unreachable'));
  }
}
