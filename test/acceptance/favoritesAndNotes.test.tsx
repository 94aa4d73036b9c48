import {screen} from '@testing-library/react-native';
import {enterText, openRecipe, openTab, pressButton, pressElement} from '../appActions';
import {renderApp} from '../renderApp';

it('acceptance 8: a favorite is still there after the app is killed', async () => {
  const {restartApp} = await renderApp();
  await openRecipe('Pâte blanche');
  await pressElement('switch', 'Favorite: Pâte blanche');

  await restartApp();
  await openTab('Favorites');

  expect(screen.getByRole('button', {name: /^Pâte blanche,/})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Gboma dessi,/})).toBeNull();
});

it('acceptance 9: a note of 2,001 characters is refused, and one of 50 shows on the recipe', async () => {
  const shortNote = 'n'.repeat(50);
  const {restartApp} = await renderApp();
  await openRecipe('Gboma dessi');
  await pressButton('Add note');

  await enterText('My note', 'n'.repeat(2001));
  await pressButton('Save');
  expect(screen.getByText('The note is too long: remove 1 character.')).toBeOnTheScreen();

  await enterText('My note', shortNote);
  await pressButton('Save');
  await restartApp();
  await openRecipe('Gboma dessi');
  expect(screen.getByText(shortNote)).toBeOnTheScreen();
});
