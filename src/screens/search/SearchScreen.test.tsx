import {fireEvent, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {
  advanceTime,
  enterText,
  openRecipe,
  openTab,
  pressButton,
  pressElement,
  settleApp,
} from '../../../test/appActions';
import {renderApp} from '../../../test/renderApp';
import {enterQuery, listResultNames, renderSearch} from '../../../test/searchActions';
import {buildNamedRecipe} from '../../../test/searchFixtures';
import * as recipeCardModule from '../../components/RecipeCard';
import * as queryRecipesModule from '../../database/search/queryRecipes';

const getField = () => screen.getByLabelText('Search recipes');

const applyCategoryFilter = async (category: string) => {
  await pressButton('Filters');
  await pressElement('checkbox', category);
  await pressButton('Close');
  await advanceTime(1000);
};

afterEach(() => {
  jest.restoreAllMocks();
});

describe('typing', () => {
  it('renders no card until the debounce ends', async () => {
    const recipeCardSpy = jest.spyOn(recipeCardModule, 'RecipeCard');
    await renderSearch();
    expect(recipeCardSpy).toHaveBeenCalled();
    recipeCardSpy.mockClear();

    await enterText('Search recipes', 'moy');

    expect(recipeCardSpy).not.toHaveBeenCalled();
  });

  it('keeps the previous results during a slow query, and ignores its late answer', async () => {
    await renderSearch();
    const {queryRecipes} = queryRecipesModule;
    jest.spyOn(queryRecipesModule, 'queryRecipes').mockImplementationOnce(async (...parameters) => {
      await new Promise((resolve) => setTimeout(resolve, 5000));
      return queryRecipes(...parameters);
    });

    await enterQuery('amiwo');
    expect(listResultNames()).toHaveLength(4);
    await enterQuery('moyo');
    await advanceTime(5000);

    expect(listResultNames()).toEqual(['Moyo']);
  });

  it('names the alias that matched', async () => {
    await renderSearch();

    await enterQuery('sauce gboma');

    expect(screen.getByText('Also called Sauce gboma')).toBeOnTheScreen();
  });

  it('completes the last ingredient', async () => {
    await renderSearch();
    await pressElement('radio', 'Ingredient');
    await enterQuery('tomate, pim');

    await pressButton('Add ingredient: piment vert');

    expect(getField()).toHaveDisplayValue('tomate, piment vert, ');
  });

  it('names the ingredients that matched', async () => {
    await renderSearch();
    await pressElement('radio', 'Ingredient');

    await enterQuery('tomate, piment vert');

    expect(screen.getByText('tomate · piment vert')).toBeOnTheScreen();
  });

  it('writes the checked cravings in the query', async () => {
    await renderSearch();
    await pressElement('radio', 'Craving');
    await enterQuery('hot');

    await pressElement('checkbox', 'Mild');

    expect(getField()).toHaveDisplayValue('Spicy, Mild');
    expect(listResultNames()).toEqual(['Gboma dessi', 'Pâte blanche']);
  });
});

describe('filters', () => {
  it('shows the live count', async () => {
    await renderSearch();
    await pressButton('Filters');

    await pressElement('radio', /^30\smin$/);

    expect(screen.getByRole('button', {name: 'Show 2 recipes'})).toBeOnTheScreen();
  });

  it('disables the options without results', async () => {
    await renderSearch();
    await pressButton('Filters');

    await pressElement('radio', /^30\smin$/);

    expect(screen.getByRole('checkbox', {name: 'Festive'})).toBeDisabled();
    expect(screen.getByRole('switch', {name: 'Favorites only'})).toBeDisabled();
    expect(screen.getByRole('checkbox', {name: 'Sauces'})).toBeEnabled();
  });

  it('keeps the query when Clear filters is pressed on an empty result', async () => {
    await renderSearch();
    await applyCategoryFilter('Festive');
    await enterQuery('moyo');
    expect(screen.getByRole('heading', {name: 'No recipe found'})).toBeOnTheScreen();

    await pressButton('Clear filters');

    expect(listResultNames()).toEqual(['Moyo']);
  });

  it('applies the same "See all" category again after its chip is removed', async () => {
    await renderApp();
    await pressButton('See all: Sauces');
    await pressButton('Remove filter: Sauces');
    await enterQuery('pate');
    expect(listResultNames()).toEqual(['Pâte blanche']);
    await openTab('Home');

    await pressButton('See all: Sauces');

    expect(getField()).toHaveDisplayValue('');
    expect(listResultNames()).toEqual(['Gboma dessi']);
  });
});

describe('the list', () => {
  it('keeps its query, filters and scroll position after a recipe is opened and favorited', async () => {
    await renderSearch();
    await applyCategoryFilter('Sauces');
    await enterQuery('mo');
    const scrollToMock = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await openRecipe('Moyo');
    await pressElement('switch', /Moyo/);
    await pressButton('Back');

    expect(listResultNames()).toEqual(['Moyo']);
    expect(screen.getByRole('button', {name: 'Remove filter: Sauces'})).toBeOnTheScreen();
    expect(scrollToMock).not.toHaveBeenCalled();
  });

  it('scrolls to the top for a new search', async () => {
    await renderSearch();
    const scrollToMock = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await enterQuery('mo');

    expect(scrollToMock).toHaveBeenCalledWith(expect.objectContaining({y: 0}));
  });

  it('reads the next page near the end', async () => {
    await renderSearch(Array.from({length: 40}, (_, index) => buildNamedRecipe(`Akassa ${index}`)));
    const querySpy = jest.spyOn(queryRecipesModule, 'queryRecipes');

    fireEvent(screen.getByTestId('search-results'), 'endReached');
    await settleApp();

    expect(querySpy.mock.calls.map(([, {offset}]) => offset)).toEqual([30]);
  });
});

describe('without results', () => {
  it.each([
    ['gbma', /^Search for “gboma”/i, ['Gboma dessi']],
    ['poulet', 'Search by ingredient (1)', ['Amiwo']],
    ['zzzz', 'Show all recipes', ['Amiwo', 'Gboma dessi', 'Moyo', 'Pâte blanche']],
  ])('offers a way from "%s" to results', async (query, buttonName, expectedNames) => {
    await renderSearch();
    await enterQuery(query);

    await pressButton(buttonName);

    expect(listResultNames()).toEqual(expectedNames);
  });

  it('offers the time filter for a quick craving', async () => {
    await renderSearch();
    await enterQuery('something quick');

    await pressButton(/30\smin/);

    expect(listResultNames().sort()).toEqual(['Moyo', 'Pâte blanche']);
  });

  it('offers the download when the phone has no recipe', async () => {
    await renderApp({catalog: null});
    await pressButton('Open My recipes');

    await openTab('Search');

    expect(screen.getByRole('heading', {name: 'No recipes yet'})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Download recipes'})).toBeOnTheScreen();
  });
});
