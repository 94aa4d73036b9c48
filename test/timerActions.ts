import {advanceTime, openRecipe, pressButton, settleApp} from './appActions';
import {FakeNotificationScheduler} from './fakes/FakeNotificationScheduler';
import {renderApp} from './renderApp';

export const MINUTE_MS = 60_000;
export const START_TIMER = 'Start timer · 10 min';

export const openTimedStep = async (options?: Parameters<typeof renderApp>[0]) => {
  const app = await renderApp(options);
  await openRecipe('Gboma dessi');
  await pressButton('Start cooking');
  await pressButton('Next');
  return app;
};

export const startTimer = async (options?: Parameters<typeof renderApp>[0]) => {
  const app = await openTimedStep(options);
  await pressButton(START_TIMER);
  return app;
};

export const startTimerWithoutPermission = () => {
  const notifications = new FakeNotificationScheduler();
  notifications.permissionAnswer = 'denied';
  return startTimer({services: {notifications}});
};

export const advanceMinutes = async (minutes: number) => {
  await advanceTime(minutes * MINUTE_MS);
  await settleApp();
};

export const shiftClockByMinutes = (minutes: number) => jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
