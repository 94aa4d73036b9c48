import {act, screen} from '@testing-library/react-native';
import {doublePressButton, openRecipe, pressButton, setAppState, settleApp} from '../../../test/appActions';
import {renderApp} from '../../../test/renderApp';
import {
  advanceMinutes,
  MINUTE_MS,
  openTimedStep,
  shiftClockByMinutes,
  START_TIMER,
  startTimer,
  startTimerWithoutPermission,
} from '../../../test/timerActions';

const RUNNING_TIMER = 'Timer running: Gboma dessi, step 2';

describe('a timer', () => {
  it('asks for no permission before it starts', async () => {
    const {notifications} = await openTimedStep();

    expect(notifications.permissionRequestCount).toBe(0);
  });

  it('starts once on a double tap', async () => {
    const {notifications} = await openTimedStep();

    await doublePressButton(START_TIMER);

    expect(notifications.scheduled).toHaveLength(1);
  });

  it.each(['Pause', 'Cancel timer'])('has no notification after %s', async (buttonName) => {
    const {notifications} = await startTimer();

    await pressButton(buttonName);

    expect(notifications.scheduled).toEqual([]);
  });

  it('resumes where it was paused', async () => {
    await startTimer();
    await advanceMinutes(4);
    await pressButton('Pause');
    await advanceMinutes(30);

    await pressButton('Resume');

    expect(screen.getByRole('timer')).toHaveTextContent('06:00');
  });

  it('moves its notification when a minute is added', async () => {
    const {notifications} = await startTimer();

    await pressButton('Add a minute');

    expect(Math.round((Number(notifications.scheduled[0]?.date) - Date.now()) / MINUTE_MS)).toBe(11);
  });

  it('runs beside a timer of another recipe', async () => {
    await startTimer();
    await pressButton('Close');
    await openRecipe('Pâte blanche');
    await pressButton('Start cooking');
    await pressButton('Next');

    await pressButton('Start timer · 15 min');

    expect(screen.getAllByRole('button', {name: /^Timer running/})).toHaveLength(2);
  });

  it('survives a restart, and opens its step from the tabs', async () => {
    const {restartApp} = await startTimer();
    await restartApp(() => shiftClockByMinutes(3));

    await pressButton(RUNNING_TIMER);

    expect(screen.getByRole('timer')).toHaveTextContent('07:00');
  });

  it('asks for the permission only once', async () => {
    const {notifications} = await startTimerWithoutPermission();
    await pressButton('Cancel timer');

    await pressButton(START_TIMER);

    expect(notifications.permissionRequestCount).toBe(1);
  });

  it('brings Start cooking back to its step', async () => {
    await startTimer();
    await pressButton('Close');

    await pressButton('Start cooking');

    expect(screen.getByRole('heading', {name: 'Step 2 of 3'})).toBeOnTheScreen();
  });

  it('keeps the screen awake when it is opened from the Cook mode of another recipe', async () => {
    const {screenWakeLock} = await startTimer();
    await pressButton('Close');
    await openRecipe('Pâte blanche');
    await pressButton('Start cooking');

    await pressButton(RUNNING_TIMER);

    expect(screenWakeLock.isHeld).toBe(true);
  });

  it('explains a refused permission', async () => {
    await startTimerWithoutPermission();

    expect(screen.getByText(/Without notifications/)).toBeOnTheScreen();
  });

  it('gets its notification once the permission is granted in the system settings', async () => {
    const {notifications} = await startTimerWithoutPermission();
    await setAppState('background');
    notifications.permission = 'granted';

    await setAppState('active');

    expect(notifications.scheduled).toHaveLength(1);
  });
});

describe('a tap on a notification', () => {
  it('starts the app on the step of its timer', async () => {
    const {notifications, restartApp} = await startTimer();
    const [notificationId = ''] = await notifications.listIds();

    await restartApp(() => notifications.tap(notificationId));

    expect(screen.getByRole('heading', {name: 'Step 2 of 3'})).toBeOnTheScreen();
  });

  it('closes the sheet of the screen that it covers', async () => {
    const {notifications} = await startTimer();
    const [notificationId = ''] = await notifications.listIds();
    await pressButton('Close');
    await pressButton('More actions');

    act(() => notifications.tap(notificationId));
    await settleApp();

    expect(screen.getByRole('heading', {name: 'Step 2 of 3'})).toBeOnTheScreen();
  });

  it('stays on the current screen when its timer is gone', async () => {
    const {notifications} = await renderApp();

    act(() => notifications.tap('deleted-timer'));
    await settleApp();

    expect(screen.getByText('What shall we cook?')).toBeOnTheScreen();
  });
});
