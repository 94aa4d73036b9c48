import {screen} from '@testing-library/react-native';
import {advanceTime, enterText, openTab, pressButton, pressElement, settleApp} from './appActions';
import {buildIngredient, insertRecipes} from './recipeFixtures';
import {renderApp} from './renderApp';
import {buildNamedRecipe} from './searchFixtures';

const buildIngredients = (...names: string[]) => names.map((name) => buildIngredient({name}));

/** With the sample catalog's Gboma dessi (sauce, 40 min) and Pâte blanche (everyday, 25 min). */
const EXTRA_RECIPES = [
  buildNamedRecipe('Amiwo', {category: 'festive', cookMin: 75, ingredients: buildIngredients('tomates', 'poulet')}),
  buildNamedRecipe('Moyo', {cookMin: 0, ingredients: buildIngredients('tomate', 'piment vert')}),
];

export const renderSearch = async (recipes = EXTRA_RECIPES) => {
  const app = await renderApp({seedDatabase: (database) => insertRecipes(database, recipes)});
  await openTab('Search');
  return app;
};

/** Types `query` and waits past the input's debounce. */
export const enterQuery = async (query: string) => {
  await enterText('Search recipes', query);
  await advanceTime(100);
  await settleApp();
};

export const selectSortOrder = async (label: string) => {
  await pressButton(/^Sort by/);
  await pressElement('radio', label);
  await advanceTime(1000);
};

export const listResultNames = (): string[] =>
  screen
    .queryAllByRole('button', {name: /, (Easy|Medium|Hard)$/})
    .map(({props}) => String(props.accessibilityLabel ?? props['aria-label']).replace(/,.*/, ''));
