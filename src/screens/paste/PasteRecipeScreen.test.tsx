import {fireEvent, screen} from '@testing-library/react-native';
import {enterText, pressButton} from '../../../test/appActions';
import {openMyRecipes} from '../../../test/editorActions';

const RECIPE_TEXT = '*Ablo*\nIngrédients\n500 g de riz\nÉtapes\n1. Cuire 20 min à la vapeur.';

const pasteText = async (text: string) => {
  await openMyRecipes();
  await pressButton('Paste a recipe');
  await enterText('Recipe text', text);
};

describe('pasted text', () => {
  it('opens as one draft, even after a double tap', async () => {
    await pasteText(RECIPE_TEXT);

    fireEvent.press(screen.getByRole('button', {name: 'Create the recipe'}));
    await pressButton('Create the recipe');

    expect(screen.getByLabelText('Timer of step 1, in minutes')).toHaveDisplayValue('20');
    await pressButton('Close');
    expect(screen.getAllByRole('button', {name: 'Draft: Ablo'})).toHaveLength(1);
  });

  it('is not lost without a question', async () => {
    await pasteText(RECIPE_TEXT);

    await pressButton('Close');
    expect(screen.getByText('The pasted text is not a recipe yet: it will be lost.')).toBeOnTheScreen();
    await pressButton('Leave without saving');

    expect(screen.getByText('The family notebook')).toBeOnTheScreen();
  });

  it('is refused above 50,000 characters', async () => {
    await pasteText('a'.repeat(50_001));

    expect(screen.getByRole('alert')).toHaveTextContent(/over 50,000 characters/);
    expect(screen.getByRole('button', {name: 'Create the recipe'})).toBeDisabled();
  });

  it('keeps a step that is too long, which Save refuses', async () => {
    const stepText = 'Remuer '.repeat(300).trim();
    await pasteText(`${RECIPE_TEXT}\n2. ${stepText}`);
    await pressButton('Create the recipe');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/has 2,099 characters, and the limit is 2,000/);
    expect(screen.getByLabelText('Step 2')).toHaveDisplayValue(stepText);
  });
});
