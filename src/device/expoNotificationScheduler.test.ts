import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';
import {createExpoNotificationScheduler} from './expoNotificationScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {HIGH: 'highImportance'},
  AndroidNotificationPriority: {HIGH: 'highPriority'},
  SchedulableTriggerInputTypes: {DATE: 'date'},
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const NOW = Date.parse('2027-01-11T12:00:00.000Z');
const removeListener = jest.fn();

const setPlatform = (os: 'android' | 'ios', version: number) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
};
const buildNotification = (delayMs: number) => ({
  id: 'timer',
  title: 'Amiwo',
  body: 'Étape 2',
  date: new Date(NOW + delayMs),
});
const buildResponse = (identifier: string, date = NOW) => ({notification: {date, request: {identifier}}});
const emitResponse = (response: object) =>
  (native.addNotificationResponseReceivedListener.mock.lastCall[0] as (response: object) => void)(response);

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  setPlatform('android', 34);
  native.addNotificationResponseReceivedListener.mockReturnValue({remove: removeListener});
  native.requestPermissionsAsync.mockResolvedValue({status: 'granted'});
});

afterEach(() => jest.restoreAllMocks());

it('plays the sound without a banner in the foreground', async () => {
  createExpoNotificationScheduler();

  const handler: {handleNotification: () => Promise<object>} = native.setNotificationHandler.mock.lastCall[0];

  expect(await handler.handleNotification()).toMatchObject({
    shouldPlaySound: true,
    shouldShowBanner: false,
    shouldShowList: false,
  });
});

describe('permission', () => {
  it.each([
    ['Android 14 before the first request', 'android', 34, null, 'denied', 'undetermined'],
    ['Android 12 before its channel exists', 'android', 31, null, 'granted', 'undetermined'],
    ['Android 14 with notifications switched off', 'android', 34, {}, 'denied', 'denied'],
    ['Android 14 after a grant', 'android', 34, {}, 'granted', 'granted'],
    ['Android 7, which has no channels', 'android', 24, null, 'granted', 'granted'],
    ['iOS before the first request', 'ios', 26, null, 'undetermined', 'undetermined'],
    ['iOS after a refusal', 'ios', 26, null, 'denied', 'denied'],
  ] as const)('reads the state of %s', async (_description, os, version, channel, status, expected) => {
    setPlatform(os, version);
    native.getNotificationChannelAsync.mockResolvedValue(channel);
    native.getPermissionsAsync.mockResolvedValue({status, granted: true});

    expect(await createExpoNotificationScheduler().getPermission()).toBe(expected);
  });

  it('creates a high-importance channel with the default sound before it asks', async () => {
    await createExpoNotificationScheduler().requestPermission('Minuteurs');

    expect(native.setNotificationChannelAsync.mock.calls).toStrictEqual([
      ['timers-v1', {name: 'Minuteurs', importance: 'highImportance', enableVibrate: true}],
    ]);
    expect(native.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Math.min(...native.requestPermissionsAsync.mock.invocationCallOrder),
    );
  });

  it('reports a refusal from the status, not from the granted field', async () => {
    native.requestPermissionsAsync.mockResolvedValue({status: 'denied', granted: true});

    expect(await createExpoNotificationScheduler().requestPermission('Minuteurs')).toBe('denied');
  });
});

describe('scheduling', () => {
  it('uses the id as identifier, a sound, and a date trigger on the channel', async () => {
    await createExpoNotificationScheduler().schedule(buildNotification(600_000));

    expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'timer',
      content: {title: 'Amiwo', body: 'Étape 2', sound: true, priority: 'highPriority'},
      trigger: {type: 'date', date: NOW + 600_000, channelId: 'timers-v1'},
    });
  });

  it('rounds the date up to a whole second', async () => {
    await createExpoNotificationScheduler().schedule(buildNotification(1001));

    expect(native.scheduleNotificationAsync.mock.lastCall[0].trigger.date).toBe(NOW + 2000);
  });

  it.each([-60_000, 0, 999])('leaves the earlier notification alone for a date %i ms ahead', async (delayMs) => {
    await createExpoNotificationScheduler().schedule(buildNotification(delayMs));

    expect(native.scheduleNotificationAsync).not.toHaveBeenCalled();
    expect(native.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
  });

  it('lists each scheduled or displayed id once', async () => {
    native.getAllScheduledNotificationsAsync.mockResolvedValue([{identifier: 'a'}, {identifier: 'b'}]);
    native.getPresentedNotificationsAsync.mockResolvedValue([
      {request: {identifier: 'b'}},
      {request: {identifier: 'c'}},
    ]);

    expect(await createExpoNotificationScheduler().listIds()).toEqual(['a', 'b', 'c']);
  });

  it('unschedules and dismisses on cancel', async () => {
    await createExpoNotificationScheduler().cancel('timer');

    expect(native.cancelScheduledNotificationAsync).toHaveBeenCalledWith('timer');
    expect(native.dismissNotificationAsync).toHaveBeenCalledWith('timer');
  });
});

describe('taps', () => {
  const onTap = jest.fn();

  it('reports and clears the tap that started the app', () => {
    native.getLastNotificationResponse.mockReturnValue(buildResponse('timer'));

    createExpoNotificationScheduler().subscribeToTaps(onTap);

    expect(onTap.mock.calls).toEqual([['timer']]);
    expect(native.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports once a launch tap that also arrives as an event', () => {
    native.getLastNotificationResponse.mockReturnValue(buildResponse('timer'));
    createExpoNotificationScheduler().subscribeToTaps(onTap);

    emitResponse(buildResponse('timer'));

    expect(onTap).toHaveBeenCalledTimes(1);
  });

  it('reports a tap on a later notification with the same id', () => {
    createExpoNotificationScheduler().subscribeToTaps(onTap);

    emitResponse(buildResponse('timer'));
    emitResponse(buildResponse('timer', NOW + 60_000));

    expect(onTap.mock.calls).toEqual([['timer'], ['timer']]);
  });

  it('removes its listener on unsubscribe', () => {
    const unsubscribe = createExpoNotificationScheduler().subscribeToTaps(onTap);

    unsubscribe();

    expect(removeListener).toHaveBeenCalledTimes(1);
  });
});
