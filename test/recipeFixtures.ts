import type {Database} from '../src/database/database';
import {upsertRecipes} from '../src/database/recipeWrites';
import type {IngredientContent, RecipeInput} from '../src/domain/recipe/recipe';

export const buildIngredient = (overrides: Partial<IngredientContent> = {}): IngredientContent => ({
  quantity: null,
  quantityMax: null,
  unit: null,
  name: 'sel',
  ...overrides,
});

export const buildRecipe = (overrides: Partial<RecipeInput> = {}): RecipeInput => ({
  id: 'gboma-dessi',
  source: 'catalog',
  name: 'Gboma dessi',
  description: null,
  aliases: [],
  country: 'Bénin',
  region: 'Sud',
  category: 'sauce',
  course: 'main',
  moodTags: [],
  difficulty: 1,
  prepMin: 15,
  cookMin: 25,
  servings: 4,
  servedWith: [],
  photoPath: null,
  originUrl: null,
  catalogVersion: 1,
  updatedAt: '2027-01-01T00:00:00.000Z',
  archivedAt: null,
  ingredients: [
    buildIngredient({quantity: 500, unit: 'g', name: 'feuilles de gboma'}),
    buildIngredient({quantity: 4, name: 'tomates'}),
    buildIngredient({name: 'sel'}),
  ],
  steps: [
    {id: 'step-1', text: 'Lavez les feuilles de gboma.', timerMin: null},
    {id: 'step-2', text: 'Faites réduire les tomates.', timerMin: 10},
    {id: 'step-3', text: 'Ajoutez le sel et servez.', timerMin: null},
  ],
  ...overrides,
});

export const buildOwnRecipe = (overrides: Partial<RecipeInput> = {}): RecipeInput =>
  buildRecipe({
    id: 'own-recipe',
    source: 'user',
    name: 'Sauce de maman',
    country: null,
    region: null,
    catalogVersion: null,
    ...overrides,
  });

export const insertRecipes = (database: Database, recipes: RecipeInput[]): Promise<void> =>
  database.runTransaction((transaction) => upsertRecipes(transaction, recipes));
