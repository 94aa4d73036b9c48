import {openRecipe, pressButton, setAppState} from '../../../test/appActions';
import {renderApp} from '../../../test/renderApp';

const MINUTE_MS = 60_000;

it('cancels the notification of a timer that ended in the background, on return to the foreground', async () => {
  const {notifications} = await renderApp();
  await openRecipe('Gboma dessi');
  await pressButton('Start cooking');
  await pressButton('Next');
  await pressButton('Start timer · 10 min');
  await setAppState('background');
  jest.setSystemTime(Date.now() + 11 * MINUTE_MS);
  expect(await notifications.listIds()).toHaveLength(1);

  await setAppState('active');

  expect(await notifications.listIds()).toEqual([]);
});
