import {screen} from '@testing-library/react-native';
import {getLocales} from 'expo-localization';
import {pressButton} from '../test/appActions';
import {FakeFileStore} from '../test/fakes/FakeFileStore';
import {openTestConnection} from '../test/openTestDatabase';
import {buildOwnRecipe, insertRecipes} from '../test/recipeFixtures';
import {renderApp} from '../test/renderApp';

describe('App', () => {
  it.each([
    [['yo'], 'Qu’est-ce qu’on cuisine ?'],
    [['yo', 'en', 'fr'], 'What shall we cook?'],
  ])('on a device in %j asks "%s"', async (languageCodes, expectedText) => {
    const locales = languageCodes.map((languageCode) => ({languageCode}));
    jest.mocked(getLocales).mockReturnValueOnce(locales as ReturnType<typeof getLocales>);

    await renderApp();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens on Retry after the database failed to open', async () => {
    const openSqlConnection = jest
      .fn()
      .mockRejectedValueOnce(new Error('unable to open database file'))
      .mockResolvedValueOnce(openTestConnection());
    await renderApp({services: {openSqlConnection}});
    expect(screen.getByText('Could not open your data')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.getByText('Connect once to download recipes')).toBeOnTheScreen();
  });

  it('asks for an update when the database is from a later release', async () => {
    await renderApp({seedDatabase: (database) => database.execute('PRAGMA user_version = 99')});

    expect(screen.getByText(/newer version of Wadunu/)).toBeOnTheScreen();
  });

  it('shows the error screen when a render throws', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const files = new FakeFileStore();
    files.getUri = () => {
      throw new Error('Simulated render failure');
    };

    await renderApp({
      services: {files},
      seedDatabase: (database) => insertRecipes(database, [buildOwnRecipe({photoPath: 'photos/a.jpg'})]),
    });
    consoleError.mockRestore();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });
});
