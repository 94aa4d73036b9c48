import {fireEvent, screen} from '@testing-library/react-native';
import {buildSampleCatalog, buildSampleFiles, SAMPLE_SAUCE} from '../../../dev/catalogHost/sampleCatalog';
import {openRecipe, openTab, pressButton, pressElement, settleApp} from '../../../test/appActions';
import {buildOwnRecipe, insertRecipes} from '../../../test/recipeFixtures';
import {renderApp} from '../../../test/renderApp';
import {startTestHost, waitForNetwork} from '../../../test/testHost';
import {darkColors} from '../../styles/colors';

const openSettings = async (options?: Parameters<typeof renderApp>[0]) => {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
};

const checkForUpdate = async () => {
  await pressButton('Check for catalog update');
  await waitForNetwork(() => screen.queryByRole('button', {name: 'Check for catalog update', disabled: false}));
};

describe('a setting', () => {
  it('changes the language at once', async () => {
    await openSettings();
    await pressButton(/^Language/);

    await pressElement('radio', 'Français');

    expect(screen.getByRole('heading', {name: 'Réglages'})).toBeOnTheScreen();
  });

  it('changes the theme at once', async () => {
    await openSettings();
    await pressButton(/^Theme/);

    await pressElement('radio', 'Dark');

    expect(screen.getByText('Voice speed')).toHaveStyle({color: darkColors.onSurface});
  });

  it('persists across a restart', async () => {
    const {restartApp} = await openSettings();
    await pressButton(/^Household size/);
    await pressElement('radio', '8 servings');

    await restartApp();
    await openRecipe('Gboma dessi');

    expect(screen.getByText('8 servings')).toBeOnTheScreen();
  });

  it('speaks a sample at the new voice speed, in the language of the voice', async () => {
    const {speech} = await openSettings();

    fireEvent(screen.getByLabelText('Voice speed'), 'valueChange', 1.2000000477);
    fireEvent(screen.getByLabelText('Voice speed'), 'slidingComplete', 1.2000000477);
    await settleApp();

    expect(speech.calls).toEqual([
      {type: 'speak', text: expect.stringContaining('mijoter'), language: 'fr', rate: 1.2},
    ]);
  });
});

describe('the catalog update', () => {
  const nextCatalog = buildSampleCatalog({
    version: 2,
    recipes: [
      {...SAMPLE_SAUCE, servedWith: []},
      {...SAMPLE_SAUCE, id: 'moyo', name: 'Moyo', aliases: [], servedWith: []},
    ],
  });

  it('says that the catalog is up to date', async () => {
    await openSettings({services: {catalogUrl: (await startTestHost()).url}});

    await checkForUpdate();

    expect(screen.getByText('The catalog is up to date.')).toBeOnTheScreen();
  });

  it('says what changed', async () => {
    await openSettings({services: {catalogUrl: (await startTestHost(buildSampleFiles(nextCatalog))).url}});

    await checkForUpdate();

    expect(screen.getByText(/1 new recipe\s1 recipe changed\s1 recipe removed/)).toBeOnTheScreen();
  });

  it('shows the new recipes on Home', async () => {
    await openSettings({services: {catalogUrl: (await startTestHost(buildSampleFiles(nextCatalog))).url}});

    await checkForUpdate();
    await pressButton('Back');

    expect(screen.getAllByText('Moyo')).not.toHaveLength(0);
  });

  it('says that the current catalog is kept when the phone is offline', async () => {
    await openSettings();

    await checkForUpdate();

    expect(screen.getByText(/cannot be reached.*current catalog is kept/)).toBeOnTheScreen();
  });
});

describe('Delete all my data', () => {
  const openConfirmation = async () => {
    await openSettings({seedDatabase: (database) => insertRecipes(database, [buildOwnRecipe()])});
    await pressButton('Delete all my data');
  };

  it('counts what it will erase', async () => {
    await openConfirmation();

    expect(screen.getByText(/erases for good: 1 recipe, your timers/)).toBeOnTheScreen();
  });

  it.each([
    ['Delete everything', 0],
    ['Cancel', 1],
  ])('after %s leaves %d own recipe', async (buttonName, expectedCount) => {
    await openConfirmation();

    await pressButton(buttonName);
    await pressButton('Back');
    await openTab('My recipes');

    expect(screen.queryAllByText('Sauce de maman')).toHaveLength(expectedCount);
  });

  it('ignores the second tap of a double tap, which lands on the dialog', async () => {
    await openConfirmation();

    fireEvent.press(screen.getByRole('button', {name: 'Delete everything'}));
    await settleApp();

    expect(screen.getByRole('heading', {name: 'Delete everything?'})).toBeOnTheScreen();
  });

  it('hides the screen from screen readers while it asks', async () => {
    await openConfirmation();

    expect(screen.queryByRole('heading', {name: 'Settings'})).toBeNull();
  });

  it('cancels the notification of a running timer', async () => {
    const {notifications, restartApp} = await renderApp();
    await openRecipe('Gboma dessi');
    await pressButton('Start cooking');
    await pressButton('Next');
    await pressButton(/^Start timer/);
    await restartApp();
    await pressButton('Settings');

    await pressButton('Delete all my data');
    expect(notifications.scheduled).toHaveLength(1);

    await pressButton('Delete everything');

    expect(notifications.scheduled).toEqual([]);
  });
});
