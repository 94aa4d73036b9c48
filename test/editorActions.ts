import {ScrollView} from 'react-native';
import {enterText, openRecipe, openTab, pressButton} from './appActions';
import {buildOwnRecipe, insertRecipes} from './recipeFixtures';
import type {RecipeInput} from '../src/domain/recipe/recipe';
import {renderApp} from './renderApp';

// The sortable steps follow their scroll view by its native tag, and React Native's mock has none.
beforeEach(() => {
  jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);
});

export const openMyRecipes = async (...options: Parameters<typeof renderApp>) => {
  const app = await renderApp(...options);
  await openTab('My recipes');
  return app;
};

export const openNewRecipe = async () => {
  const app = await openMyRecipes();
  await pressButton('Write a recipe');
  return app;
};

/** Launches the app on the detail screen of "Sauce de maman". */
export const openOwnRecipe = async (overrides: Partial<RecipeInput> = {}) => {
  const app = await openMyRecipes({seedDatabase: (database) => insertRecipes(database, [buildOwnRecipe(overrides)])});
  await openRecipe('Sauce de maman');
  return app;
};

export const chooseRecipeAction = async (name: string) => {
  await pressButton('More actions');
  await pressButton(name);
};

export const fillRequiredFields = async () => {
  await enterText('Name', 'Sauce de maman');
  await enterText('Ingredient 1', 'tomates');
  await enterText('Step 1', 'Écraser les tomates.');
};
