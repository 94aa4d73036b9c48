import {screen} from '@testing-library/react-native';
import {openTab, pressButton, pressElement} from '../../../test/appActions';
import {renderApp} from '../../../test/renderApp';

const openTwoFavorites = async () => {
  const app = await renderApp({
    seedDatabase: (database) =>
      database.run(
        "INSERT INTO favorites VALUES ('gboma-dessi', '2027-01-01T00:00:00.000Z'), ('pate-blanche', '2027-01-02T00:00:00.000Z')",
      ),
  });
  await openTab('Favorites');
  return app;
};

const listNames = () => screen.getAllByText(/^(Gboma dessi|Pâte blanche)$/).map(({props}) => props.children);

describe('Favorites', () => {
  it('says how to add one when there is none', async () => {
    await renderApp();

    await openTab('Favorites');

    expect(screen.getByText('Tap the heart on a recipe to keep it here.')).toBeOnTheScreen();
  });

  it('lists the newest first', async () => {
    await openTwoFavorites();

    expect(listNames()).toEqual(['Pâte blanche', 'Gboma dessi']);
  });

  it('removes one with its heart', async () => {
    await openTwoFavorites();

    await pressElement('switch', 'Favorite: Gboma dessi');

    expect(listNames()).toEqual(['Pâte blanche']);
  });

  it('puts a removed one back at its position on Undo', async () => {
    await openTwoFavorites();
    await pressElement('switch', 'Favorite: Gboma dessi');

    await pressButton('Undo');

    expect(listNames()).toEqual(['Pâte blanche', 'Gboma dessi']);
  });

  it('keeps the favorite, with a message, when the write fails', async () => {
    const {failDatabaseWrites} = await openTwoFavorites();
    failDatabaseWrites();

    await pressElement('switch', 'Favorite: Gboma dessi');

    expect(screen.getByRole('switch', {name: 'Favorite: Gboma dessi'})).toBeChecked();
    expect(screen.getByText(/The phone is full/)).toBeOnTheScreen();
  });
});
