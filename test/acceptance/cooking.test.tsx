import {screen} from '@testing-library/react-native';
import {advanceTime, openRecipe, pressButton, pressElement, setAppState} from '../appActions';
import {renderApp} from '../renderApp';

const MINUTE_MS = 60_000;

it('acceptance 6: a notification arrives 10 minutes after the timer starts, with the app in the background', async () => {
  const {notifications} = await renderApp();
  await openRecipe('Gboma dessi');
  await pressButton('Start cooking');
  await pressButton('Next');
  await pressButton('Start timer · 10 min');
  await setAppState('background');

  await advanceTime(10 * MINUTE_MS - 1000);
  expect(notifications.delivered).toEqual([]);
  await advanceTime(1000);

  expect(notifications.delivered).toMatchObject([{title: 'Time is up', body: 'Gboma dessi, step 2'}]);
});

it('acceptance 7: Next stops the previous speech and speaks the new step', async () => {
  const {speech} = await renderApp();
  await openRecipe('Gboma dessi');
  await pressButton('Start cooking');
  await pressElement('switch', 'Read aloud');

  await pressButton('Next');

  expect(speech.calls.slice(-3)).toMatchObject([
    {type: 'speak', text: 'Lavez les feuilles de gboma.'},
    {type: 'stop'},
    {type: 'speak', text: 'Faites réduire les tomates avec les piments.'},
  ]);
});

it('acceptance 12: 500 g for 4 servings shows as 750 g for 6', async () => {
  await renderApp();
  await openRecipe('Gboma dessi');
  expect(screen.getByRole('checkbox', {name: '500 g feuilles de gboma'})).toBeOnTheScreen();

  await pressButton('More servings');
  await pressButton('More servings');

  expect(screen.getByRole('checkbox', {name: '750 g feuilles de gboma'})).toBeOnTheScreen();
});
