import {screen} from '@testing-library/react-native';
import {insertFavorite} from '../../src/database/favoriteRepository';
import {advanceTime, openRecipe, openTab, pressButton} from '../appActions';
import {chooseRecipeAction, fillRequiredFields} from '../editorActions';
import {buildOwnRecipe, insertRecipes} from '../recipeFixtures';
import {renderApp} from '../renderApp';

const RECIPE_NAME = /Sauce de maman/;

it('acceptance 2: a first launch offline offers Retry, and a recipe can still be written', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await renderApp({catalog: null});
  await advanceTime(20_000);
  expect(screen.getByText('Connect once to download recipes')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();

  await pressButton('Open My recipes');
  await pressButton('Write a recipe');
  await fillRequiredFields();
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByRole('button', {name: 'Sauce de maman, Easy, My recipe'})).toBeOnTheScreen();
});

it('acceptance 11: a deleted recipe leaves My recipes, Favorites and the planner', async () => {
  await renderApp({
    seedDatabase: async (database) => {
      await insertRecipes(database, [buildOwnRecipe()]);
      await insertFavorite(database, {recipeId: 'own-recipe', createdAt: '2027-01-10T12:00:00.000Z'});
      await database.run(
        `INSERT INTO planEntries (id, date, slot, position, recipeId, servings)
         VALUES ('entry', '2027-01-11', 'lunch', 0, 'own-recipe', 4)`,
      );
    },
  });
  await openTab('Favorites');
  expect(screen.getByText(RECIPE_NAME)).toBeOnTheScreen();
  await openTab('Week');
  expect(screen.getByText(RECIPE_NAME)).toBeOnTheScreen();
  await openTab('My recipes');
  await openRecipe('Sauce de maman');

  await chooseRecipeAction('Delete');
  await pressButton('Delete recipe');
  await advanceTime(1000);

  expect(screen.getByText('The family notebook')).toBeOnTheScreen();
  await openTab('Favorites');
  expect(screen.getByText('Tap the heart on a recipe to keep it here.')).toBeOnTheScreen();
  await openTab('Week');
  expect(screen.queryByText(RECIPE_NAME, {includeHiddenElements: true})).not.toBeOnTheScreen();
});
