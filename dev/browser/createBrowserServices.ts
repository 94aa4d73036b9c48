import {Appearance} from 'react-native';
import {openExpoSqlConnection} from '../../src/device/expoSqlConnection';
import type {Services} from '../../src/redux/services';
import {openBlobStore} from './blobStore';
import {createBrowserFileStore} from './browserFileStore';
import {browserLinkOpener} from './browserLinkOpener';
import {createBrowserNotificationScheduler} from './browserNotificationScheduler';
import {createBrowserPhotoPicker} from './browserPhotoPicker';
import {createBrowserScreenWakeLock} from './browserScreenWakeLock';
import {createBrowserSharingService} from './browserSharingService';
import {browserSpeechEngine} from './browserSpeechEngine';
import {stubRecipeSource} from './stubRecipeSource';

// react-native-web lacks this method, and a browser draws no system control that would need it.
if (!('setColorScheme' in Appearance)) {
  Object.assign(Appearance, {setColorScheme: () => undefined});
}

/** The app's own SQLite adapter, and a stand-in for each capability that a browser lacks. */
export const createBrowserServices = async (): Promise<Services> => {
  const blobs = await openBlobStore();
  return {
    openSqlConnection: openExpoSqlConnection,
    files: createBrowserFileStore(blobs),
    notifications: createBrowserNotificationScheduler(),
    speech: browserSpeechEngine,
    photos: createBrowserPhotoPicker(blobs),
    sharing: createBrowserSharingService(blobs),
    screenWakeLock: createBrowserScreenWakeLock(),
    links: browserLinkOpener,
    catalogUrl: location.origin,
    recipeSource: stubRecipeSource,
  };
};
