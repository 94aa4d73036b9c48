import type {RecipeSource} from '../../src/api/recipeSource';
import {runAsync} from '../../src/domain/concurrency/runAsync';
import type {IngredientContent, RecipeDraft} from '../../src/domain/recipe/recipe';
import {getNameKey} from '../../src/domain/text/normalizeText';

const createIngredient = (quantity: number | null, unit: string | null, name: string): IngredientContent => ({
  quantity,
  quantityMax: null,
  unit,
  name,
});

// Model-written sample results.
const DRAFTS: RecipeDraft[] = [
  {
    name: 'Riz au lait de coco',
    description: null,
    servings: 4,
    prepMin: 5,
    cookMin: 20,
    ingredients: [
      createIngredient(300, 'g', 'riz'),
      createIngredient(400, 'ml', 'lait de coco'),
      createIngredient(200, 'ml', 'eau'),
      createIngredient(null, null, 'sel'),
    ],
    steps: [
      {text: 'Rincez le riz, puis faites frémir le lait de coco avec l’eau et le sel.', timerMin: null},
      {text: 'Versez le riz, couvrez et laissez cuire 18 minutes à feu doux.', timerMin: 18},
    ],
    originUrl: 'https://example.org/recipes/riz-au-lait-de-coco',
  },
  {
    name: 'Poulet au gingembre et au riz',
    description: null,
    servings: 4,
    prepMin: 15,
    cookMin: 40,
    ingredients: [
      createIngredient(4, null, 'cuisses de poulet'),
      createIngredient(30, 'g', 'gingembre râpé'),
      createIngredient(2, 'tbsp', 'huile'),
      createIngredient(250, 'g', 'riz'),
      createIngredient(500, 'ml', 'bouillon'),
    ],
    steps: [
      {text: 'Frottez le poulet de gingembre et dorez-le 15 minutes dans l’huile.', timerMin: 15},
      {text: 'Ajoutez le riz et le bouillon, puis laissez cuire 25 minutes à couvert.', timerMin: 25},
    ],
    originUrl: 'https://example.org/recipes/poulet-au-gingembre',
  },
  {
    name: 'Baked plantain',
    description: null,
    servings: 2,
    prepMin: null,
    cookMin: null,
    ingredients: [createIngredient(2, null, 'ripe plantains'), createIngredient(1, 'tbsp', 'peanut oil')],
    steps: [
      {text: 'Peel the plantains, halve them lengthwise and brush them with the oil.', timerMin: null},
      {text: 'Bake at 200 °C for 25 minutes, turning them once.', timerMin: 25},
    ],
    originUrl: 'https://example.org/recipes/baked-plantain',
  },
];

/** Answers from the sample results, so that the preview needs no internet. Fails while the browser is offline. */
export const stubRecipeSource: RecipeSource = {
  search: (text) =>
    runAsync(() => {
      if (!navigator.onLine) throw new Error('Recipe source is unreachable: navigator.onLine is false');
      const words = getNameKey(text).split(' ');
      return DRAFTS.filter(({name}) => words.every((word) => word !== '' && getNameKey(name).includes(word)));
    }),
};
