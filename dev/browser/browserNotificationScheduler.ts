import type {NotificationScheduler} from '../../src/device/notificationScheduler';
import {runAsync} from '../../src/domain/concurrency/runAsync';

/** Set this `localStorage` item to `denied` to preview the app with notifications refused. */
export const NOTIFICATION_PERMISSION_KEY = 'preview.notificationPermission';

const getPermission: NotificationScheduler['getPermission'] = () =>
  Promise.resolve(localStorage.getItem(NOTIFICATION_PERMISSION_KEY) === 'denied' ? 'denied' : 'granted');

/** Tracks ids and shows nothing: a closed page cannot notify, and an open one has the app's own alert. */
export const createBrowserNotificationScheduler = (): NotificationScheduler => {
  const ids = new Set<string>();
  return {
    getPermission,
    requestPermission: getPermission,
    schedule: ({id}) =>
      runAsync(() => {
        ids.add(id);
      }),
    listIds: () => Promise.resolve([...ids]),
    cancel: (id) =>
      runAsync(() => {
        ids.delete(id);
      }),
    subscribeToTaps: () => () => undefined,
  };
};
