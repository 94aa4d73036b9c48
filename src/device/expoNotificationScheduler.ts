import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';
import type {LocalNotification, NotificationPermission, NotificationScheduler} from './notificationScheduler';

// Android freezes a channel's importance and sound when it is created: changing them takes a new id.
const CHANNEL_ID = 'timers-v1';
const FIRST_API_LEVEL_WITH_CHANNELS = 26;
const SECOND_MS = 1000;

const supportsChannels = () => Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_CHANNELS;

const getPermission = async (): Promise<NotificationPermission> => {
  // Android's status cannot tell whether the user was asked: 13+ reports "denied" before the first request, and
  // earlier versions "granted". The channel can, because `requestPermission` creates it.
  if (supportsChannels() && (await Notifications.getNotificationChannelAsync(CHANNEL_ID)) === null) {
    return 'undetermined';
  }
  // On Android 13+, the `granted` field stays true when notifications are switched off.
  return (await Notifications.getPermissionsAsync()).status;
};

const requestPermission = async (channelName: string): Promise<NotificationPermission> => {
  if (supportsChannels()) {
    // Omitting `sound` selects the default one: a string is a file name, and `null` is silence.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
  const {status} = await Notifications.requestPermissionsAsync({ios: {allowAlert: true, allowSound: true}});
  return status;
};

const scheduleNotification = async ({id, title, body, date}: LocalNotification) => {
  // iOS rejects a date that has passed by the time it reads it. A notification already set for it stays.
  if (date.getTime() - Date.now() < SECOND_MS) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS is silent without `sound`. `priority` serves the Android versions that have no channels.
    content: {title, body, sound: true, priority: Notifications.AndroidNotificationPriority.HIGH},
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // iOS truncates to whole seconds, which would deliver before the timer ends.
      date: Math.ceil(date.getTime() / SECOND_MS) * SECOND_MS,
      channelId: CHANNEL_ID,
    },
  });
};

const listIds = async () => {
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  const presented = await Notifications.getPresentedNotificationsAsync();
  return [...new Set([...scheduled, ...presented.map(({request}) => request)].map(({identifier}) => identifier))];
};

const cancelNotification = async (id: string) => {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
};

const subscribeToTaps = (onTap: (id: string) => void) => {
  let lastTapKey: string | null = null;
  const reportTap = ({notification}: Notifications.NotificationResponse) => {
    // The module keeps the last response until it is cleared, and the next subscriber would read it again.
    Notifications.clearLastNotificationResponse();
    // The tap that starts the app can arrive both as the last response and as an event.
    const tapKey = `${notification.request.identifier}@${notification.date}`;
    if (tapKey === lastTapKey) return;
    lastTapKey = tapKey;
    onTap(notification.request.identifier);
  };

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
};

export const createExpoNotificationScheduler = (): NotificationScheduler => {
  // In the foreground the app shows its own alert, so the system only plays the sound.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({shouldPlaySound: true, shouldShowBanner: false, shouldShowList: false, shouldSetBadge: false}),
  });
  return {
    getPermission,
    requestPermission,
    schedule: scheduleNotification,
    listIds,
    cancel: cancelNotification,
    subscribeToTaps,
  };
};
