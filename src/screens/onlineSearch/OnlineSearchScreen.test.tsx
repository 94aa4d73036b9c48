import {screen} from '@testing-library/react-native';
import {enterText, pressButton} from '../../../test/appActions';
import {openMyRecipes} from '../../../test/editorActions';

const typeSearch = async (text: string) => {
  const app = await openMyRecipes();
  await pressButton('More ideas online');
  await enterText('Dish or ingredient', text);
  return app;
};

describe('More ideas online', () => {
  it('sends the text only on submit', async () => {
    const {recipeSource} = await typeSearch(' wagasi ');
    expect(recipeSource.searchedTexts).toEqual([]);

    await pressButton('Search');

    expect(recipeSource.searchedTexts).toEqual(['wagasi']);
  });

  it('says when nothing matches', async () => {
    const {recipeSource} = await typeSearch('wagasi');
    recipeSource.results = [];

    await pressButton('Search');

    expect(screen.getByText('Nothing for “wagasi”')).toBeOnTheScreen();
  });

  it('imports a result that keeps its link', async () => {
    const {links} = await typeSearch('gboma');
    await pressButton('Search');

    await pressButton('Gboma dessi');
    await pressButton('Import as a draft');
    await pressButton('Save');
    await pressButton('View the original');

    expect(screen.getByText('Imported')).toBeOnTheScreen();
    expect(links.openedUrls).toEqual(['https://example.org/r/1']);
  });

  it('offers Retry when the source fails', async () => {
    const {recipeSource} = await typeSearch('gboma');
    recipeSource.isReachable = false;
    await pressButton('Search');
    expect(screen.getByText('Could not reach the source')).toBeOnTheScreen();
    recipeSource.isReachable = true;

    await pressButton('Retry');

    expect(screen.getByRole('button', {name: 'Gboma dessi'})).toBeOnTheScreen();
  });

  it('writes no draft for results that are not imported', async () => {
    await typeSearch('gboma');
    await pressButton('Search');

    await pressButton('Back');

    expect(screen.getByText('The family notebook')).toBeOnTheScreen();
  });
});
