import {screen} from '@testing-library/react-native';
import {Vibration} from 'react-native';
import {openRecipe, pressButton, setAppState} from '../../../test/appActions';
import {
  advanceMinutes,
  shiftClockByMinutes,
  START_TIMER,
  startTimer,
  startTimerWithoutPermission,
} from '../../../test/timerActions';

const ALERT_TITLE = 'Time is up';

describe('a timer that ends', () => {
  it('shows, vibrates and speaks on another screen, even without permission', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
    const {speech} = await startTimerWithoutPermission();
    await pressButton('Close');

    await advanceMinutes(10);

    expect(screen.getByRole('heading', {name: ALERT_TITLE})).toBeOnTheScreen();
    expect(vibrate).toHaveBeenCalledTimes(1);
    expect(speech.spokenTexts).toEqual(['Time is up. Gboma dessi, step 2']);
  });

  it('while the app is closed shows as done, silently', async () => {
    const {restartApp, speech} = await startTimer();

    await restartApp(() => shiftClockByMinutes(60));

    expect(screen.getByRole('heading', {name: ALERT_TITLE})).toBeOnTheScreen();
    expect(speech.spokenTexts).toEqual([]);
  });

  it('in the background keeps its notification on display', async () => {
    const {notifications} = await startTimer();
    await setAppState('background');

    await advanceMinutes(10);

    expect(await notifications.listIds()).toHaveLength(1);
  });

  it('in the background loses its notification on return to the foreground', async () => {
    const {notifications} = await startTimer();
    await setAppState('background');
    shiftClockByMinutes(11);
    expect(await notifications.listIds()).toHaveLength(1);

    await setAppState('active');

    expect(await notifications.listIds()).toEqual([]);
  });

  it('in the foreground keeps its notification, which plays the sound', async () => {
    const {notifications} = await startTimer();

    await advanceMinutes(10);

    expect(await notifications.listIds()).toHaveLength(1);
  });

  it('can be started again once dismissed', async () => {
    await startTimer();
    await advanceMinutes(10);

    await pressButton('Got it');

    expect(screen.getByRole('button', {name: START_TIMER})).toBeOnTheScreen();
  });

  it('does not block the app when dismissing it fails', async () => {
    const {failDatabaseWrites} = await startTimer();
    await advanceMinutes(10);
    failDatabaseWrites();

    await pressButton('Got it');

    expect(screen.queryByRole('heading', {name: ALERT_TITLE})).toBeNull();
  });

  it('does not block the app when dismissing it and a second timer both fail', async () => {
    const {failDatabaseWrites} = await startTimer();
    await pressButton('Close');
    await openRecipe('Pâte blanche');
    await pressButton('Start cooking');
    await pressButton('Next');
    await pressButton('Start timer · 15 min');
    await advanceMinutes(15);
    failDatabaseWrites();

    await pressButton('Got it');
    await pressButton('Got it');

    expect(screen.queryByRole('heading', {name: ALERT_TITLE})).toBeNull();
  });
});
