import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, enterText, openTab, pressButton, setAppState} from '../../../test/appActions';
import {chooseRecipeAction, fillRequiredFields, openNewRecipe, openOwnRecipe} from '../../../test/editorActions';
import {buildIngredient} from '../../../test/recipeFixtures';

const editOwnRecipe = async (...overrides: Parameters<typeof openOwnRecipe>) => {
  const app = await openOwnRecipe(...overrides);
  await chooseRecipeAction('Edit');
  await advanceTime(1000);
  return app;
};

const typeName = (text: string) => fireEvent.changeText(screen.getByLabelText('Name'), text);

it('renders no string directly in a View, which a phone rejects', async () => {
  await openNewRecipe();

  const viewChildren = screen.UNSAFE_root.findAll(({type}) => String(type) === 'View').flatMap(
    ({children}) => children,
  );

  expect(viewChildren.filter((child) => typeof child === 'string')).toEqual([]);
});

describe('Save', () => {
  it('shows each error until its field changes', async () => {
    await openNewRecipe();
    await pressButton('Save');
    expect(screen.getAllByRole('alert')).toHaveLength(3);

    await enterText('Name', 'Ablo');

    expect(screen.queryByText('Give a name of 2 to 80 characters.')).not.toBeOnTheScreen();
    expect(screen.getByText('Add at least one ingredient.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one step.')).toBeOnTheScreen();
  });

  it('stores one recipe and no draft after a double tap', async () => {
    await openNewRecipe();
    await fillRequiredFields();
    await enterText('Prep, in minutes', '1440');
    await enterText('Cook, in minutes', '30');

    fireEvent.press(screen.getByRole('button', {name: 'Save'}));
    await pressButton('Save');
    await advanceTime(1000);
    await pressButton('Back');

    expect(screen.getByRole('button', {name: 'Sauce de maman, 24 h 30, Easy, My recipe'})).toBeOnTheScreen();
    expect(screen.queryByText(/Drafts|Unsaved changes/)).not.toBeOnTheScreen();
  });

  it('keeps a third unrounded', async () => {
    await editOwnRecipe({servings: 1, ingredients: [buildIngredient({quantity: 1 / 3, unit: 'kg', name: 'gari'})]});
    expect(screen.getByLabelText('Quantity 1')).toHaveDisplayValue('1/3');

    await pressButton('Save');
    await pressButton('More servings');
    await pressButton('More servings');

    expect(screen.getByRole('checkbox', {name: '1 kg gari'})).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  it('has every keystroke typed before Back', async () => {
    await openNewRecipe();

    typeName('Sauce de');
    await pressButton('Close');
    await pressButton('Draft: Sauce de');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sauce de');
  });

  it('has all but the last second of continuous typing after a kill', async () => {
    const {restartApp} = await openNewRecipe();
    typeName('Sa');
    await advanceTime(300);
    typeName('Sau');
    await advanceTime(300);
    typeName('Sauc');
    await advanceTime(300);
    typeName('Sauce');

    await restartApp();
    await openTab('My recipes');

    expect(screen.getByRole('button', {name: 'Draft: Sauc'})).toBeOnTheScreen();
  });

  it('is written at once when the app goes to the background', async () => {
    const {restartApp} = await openNewRecipe();
    typeName('Sauce');

    await setAppState('background');
    await restartApp();
    await openTab('My recipes');

    expect(screen.getByRole('button', {name: 'Draft: Sauce'})).toBeOnTheScreen();
  });

  it('does not exist for a form that only gained a blank row', async () => {
    await openNewRecipe();
    await pressButton('Add an ingredient');

    await pressButton('Close');

    expect(screen.getByText('The family notebook')).toBeOnTheScreen();
  });

  it('of a saved recipe is marked in My recipes', async () => {
    await editOwnRecipe();
    typeName('Sauce de mamie');

    await pressButton('Close');
    await pressButton('Back');

    expect(screen.getByRole('button', {name: /^Sauce de maman,/})).toHaveTextContent(/Unsaved changes/);
  });

  it('of a saved recipe can be discarded, which keeps the recipe', async () => {
    await editOwnRecipe();
    typeName('Sauce de mamie');

    await pressButton('Discard draft');
    await pressButton('Delete');
    await chooseRecipeAction('Edit');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sauce de maman');
  });

  it('is not lost without a question when it cannot be written', async () => {
    const {failDatabaseWrites} = await openNewRecipe();
    failDatabaseWrites();
    typeName('Sauce');

    await pressButton('Close');
    await pressButton('Keep writing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sauce');
  });
});

describe('rows', () => {
  it('move a step from its menu', async () => {
    await editOwnRecipe();

    await pressButton('Move or remove step 2');
    await pressButton('Move up');

    expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Faites réduire les tomates.');
    expect(screen.getByLabelText('Timer of step 1, in minutes')).toHaveDisplayValue('10');
  });

  it('come back in position after Undo', async () => {
    await editOwnRecipe();
    await pressButton('Remove ingredient 2');
    expect(screen.getByLabelText('Ingredient 2')).toHaveDisplayValue('sel');

    await pressButton('Undo');

    expect(screen.getByLabelText('Ingredient 2')).toHaveDisplayValue('tomates');
  });

  it('grow by one when Next is pressed on the last ingredient', async () => {
    await editOwnRecipe();

    fireEvent(screen.getByLabelText('Ingredient 3'), 'submitEditing');

    expect(screen.getByLabelText('Quantity 4')).toHaveProp('autoFocus', true);
  });

  it('render only the edited field after a keystroke, with 100 ingredients', async () => {
    await editOwnRecipe({ingredients: Array.from({length: 100}, () => buildIngredient())});
    const previousProps = screen.getAllByDisplayValue(/.*/).map(({props}) => props);

    fireEvent.changeText(screen.getByLabelText('Ingredient 50'), 'poivre');
    await advanceTime(1000);

    const renderedInputs = screen.getAllByDisplayValue(/.*/).filter(({props}, index) => props !== previousProps[index]);
    expect(renderedInputs.map(({props}) => props.value)).toEqual(['poivre']);
  });
});
