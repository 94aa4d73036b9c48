import {screen} from '@testing-library/react-native';
import {enterText, openRecipe, openTab, pressButton, pressElement} from '../../../test/appActions';
import {chooseRecipeAction, openOwnRecipe} from '../../../test/editorActions';
import {renderApp} from '../../../test/renderApp';

describe('the recipe screen', () => {
  it('starts from the household size', async () => {
    await renderApp({settings: {householdSize: 8}});

    await openRecipe('Gboma dessi');

    expect(screen.getByRole('checkbox', {name: '2–4 piments'})).toBeOnTheScreen();
  });

  it('makes a counted ingredient agree with its quantity', async () => {
    await renderApp({settings: {householdSize: 1}});

    await openRecipe('Gboma dessi');

    expect(screen.getByRole('checkbox', {name: '1 tomate'})).toBeOnTheScreen();
  });

  it('writes quantities in the interface language', async () => {
    await renderApp({settings: {language: 'fr'}});

    await openRecipe('Pâte blanche');

    expect(screen.getByRole('checkbox', {name: '1,2 l eau'})).toBeOnTheScreen();
  });

  it.each([
    [1, 'Fewer servings'],
    [20, 'More servings'],
  ])('stops the stepper at %d', async (householdSize, buttonName) => {
    await renderApp({settings: {householdSize}});

    await openRecipe('Gboma dessi');

    expect(screen.getByRole('button', {name: buttonName})).toBeDisabled();
  });

  it('checks off an ingredient', async () => {
    await renderApp();
    await openRecipe('Gboma dessi');

    await pressElement('checkbox', '4 tomates');

    expect(screen.getByRole('checkbox', {name: '4 tomates'})).toBeChecked();
  });

  it('gives the substitute of a local ingredient', async () => {
    await renderApp();
    await openRecipe('Gboma dessi');

    await pressButton('About feuilles de gboma');

    expect(screen.getByText('Des épinards.')).toBeOnTheScreen();
  });

  it('opens a side dish at the chosen servings', async () => {
    await renderApp();
    await openRecipe('Gboma dessi');
    await pressButton('More servings');

    await openRecipe('Pâte blanche');

    expect(screen.getByRole('checkbox', {name: '500 g farine de maïs'})).toBeOnTheScreen();
  });

  it('leads to the unsaved changes of an own recipe', async () => {
    await openOwnRecipe();
    await chooseRecipeAction('Edit');
    await enterText('Name', 'Sauce de mémé');
    await pressButton('Close');

    await pressButton('Finish my changes');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sauce de mémé');
  });

  it('shows the banner on an archived favorite', async () => {
    await renderApp({
      seedDatabase: (database) =>
        database.execute(`UPDATE recipes SET archivedAt = '2027-01-05T00:00:00.000Z' WHERE id = 'gboma-dessi';
          INSERT INTO favorites VALUES ('gboma-dessi', '2027-01-01T00:00:00.000Z')`),
    });
    await openTab('Favorites');

    await openRecipe('Gboma dessi');

    expect(screen.getByText(/This recipe has left the catalog/)).toBeOnTheScreen();
  });
});
