import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Dimensions} from 'react-native';
import {buildSampleCatalog, SAMPLE_SAUCE} from '../../../dev/catalogHost/sampleCatalog';
import {openRecipe, pressButton, pressElement, setAppState, settleApp} from '../../../test/appActions';
import {FakeSpeechEngine} from '../../../test/fakes/FakeSpeechEngine';
import {renderApp} from '../../../test/renderApp';

const FIRST_STEP = 'Lavez les feuilles de gboma.';

const startCooking = async (options?: Parameters<typeof renderApp>[0]) => {
  const app = await renderApp(options);
  await openRecipe('Gboma dessi');
  await pressButton('Start cooking');
  return app;
};

describe('Cook mode', () => {
  it('lists only the ingredients of the step, at the chosen servings', async () => {
    await startCooking({settings: {householdSize: 6}});

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('750 g feuilles de gboma');
  });

  it('has the full list one tap away', async () => {
    await startCooking();

    await pressButton('All ingredients');

    expect(screen.getByRole('checkbox', {name: '4 tomates'})).toBeOnTheScreen();
  });

  it('goes to the next step on a swipe', async () => {
    await startCooking();

    fireEvent.scroll(screen.getByTestId('step-pager'), {
      nativeEvent: {contentOffset: {x: Dimensions.get('window').width}},
    });
    await settleApp();

    expect(screen.getByRole('heading', {name: 'Step 2 of 3'})).toBeOnTheScreen();
  });

  it('ends on the Done page, with Add note', async () => {
    await startCooking();

    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Next');

    expect(screen.getByRole('heading', {name: 'Done'})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Add note'})).toBeOnTheScreen();
  });

  it('stays on the Done page after a double tap on the last Next', async () => {
    await startCooking();
    await pressButton('Next');
    await pressButton('Next');

    await pressButton('Next');
    await pressButton('Finish');

    expect(screen.getByRole('heading', {name: 'Done'})).toBeOnTheScreen();
  });

  it('keeps the ingredients that were checked on the recipe', async () => {
    await renderApp();
    await openRecipe('Gboma dessi');
    await pressElement('checkbox', '500 g feuilles de gboma');

    await pressButton('Start cooking');

    expect(screen.getByRole('checkbox')).toBeChecked();
  });

  it('says that a quantity is the total when several steps use the ingredient', async () => {
    const steps = [{text: 'Coupez la moitié des tomates.'}, {text: 'Écrasez le reste des tomates.'}];

    await startCooking({catalog: buildSampleCatalog({recipes: [{...SAMPLE_SAUCE, steps}]})});

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('4 tomates, in all');
  });

  it('announces the new step to screen readers', async () => {
    await startCooking();

    await pressButton('Next');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Step 2 of 3');
  });

  it('shows the note on the first step', async () => {
    await startCooking({
      seedDatabase: (database) => database.run("INSERT INTO notes VALUES ('gboma-dessi', 'Un seul piment', '')"),
    });

    expect(screen.getByText('Un seul piment')).toBeOnTheScreen();
  });

  it('remembers the text size', async () => {
    const {restartApp} = await startCooking();
    await pressButton('Text size');
    await pressElement('radio', 'Large');

    await restartApp();
    await openRecipe('Gboma dessi');
    await pressButton('Start cooking');

    expect(screen.getByText(FIRST_STEP)).toHaveStyle({fontSize: 32});
  });

  it('keeps the screen awake only while it is open', async () => {
    const {screenWakeLock} = await startCooking();
    expect(screenWakeLock.isHeld).toBe(true);

    await pressButton('Close');

    expect(screenWakeLock.isHeld).toBe(false);
  });
});

describe('the voice', () => {
  it('repeats the step with the rate and language of the settings', async () => {
    const {speech} = await startCooking({settings: {voiceRate: 0.8, voiceLang: 'en'}});

    await pressButton('Repeat');

    expect(speech.calls).toEqual([{type: 'speak', text: FIRST_STEP, rate: 0.8, language: 'en'}]);
  });

  it.each([
    ['leaving Cook mode', () => pressButton('Close')],
    ['going to the background', () => setAppState('background')],
    ['turning Read aloud off', () => pressElement('switch', 'Read aloud')],
  ])('stops on %s', async (_cause, triggerCause) => {
    const {speech} = await startCooking({settings: {isReadAloudEnabled: true}});

    await triggerCause();

    expect(speech.calls).toMatchObject([{type: 'speak'}, {type: 'stop'}]);
  });

  it('reports a missing voice once', async () => {
    const speech = new FakeSpeechEngine();
    speech.missingLanguages = ['fr'];
    const {restartApp} = await startCooking({services: {speech}, settings: {isReadAloudEnabled: true}});
    expect(screen.getByText(/no French voice/)).toBeOnTheScreen();

    await restartApp();
    await openRecipe('Gboma dessi');
    await pressButton('Start cooking');

    expect(screen.queryByText(/no French voice/)).toBeNull();
  });
});
