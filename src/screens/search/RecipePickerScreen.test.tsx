import {screen} from '@testing-library/react-native';
import {openRecipe, openTab, pressButton} from '../../../test/appActions';
import {renderApp} from '../../../test/renderApp';
import {enterQuery} from '../../../test/searchActions';

const openPicker = async () => {
  await openTab('Week');
  await pressButton('Add a dish: Dinner, Monday, January 11');
};

const queryTitle = () => screen.queryByRole('heading', {name: 'Dinner · Mon 11'});

it('adds the pressed recipe to the slot and goes back', async () => {
  await renderApp();
  await openPicker();
  await enterQuery('gboma');

  await openRecipe('Gboma dessi');

  expect(queryTitle()).not.toBeOnTheScreen();
  expect(screen.getByText('Gboma dessi')).toBeOnTheScreen();
});

it('stays open when the write fails', async () => {
  const {failDatabaseWrites} = await renderApp();
  await openPicker();
  failDatabaseWrites();

  await openRecipe('Gboma dessi');

  expect(queryTitle()).toBeOnTheScreen();
  expect(screen.getByText(/phone is full/)).toBeOnTheScreen();
});
