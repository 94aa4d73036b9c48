import Constants from 'expo-constants';
import {createWikibooksSource} from './api/wikibooks/wikibooksSource';
import {expoFileStore} from './device/expoFileStore';
import {expoLinkOpener} from './device/expoLinkOpener';
import {createExpoNotificationScheduler} from './device/expoNotificationScheduler';
import {expoPhotoPicker} from './device/expoPhotoPicker';
import {expoScreenWakeLock} from './device/expoScreenWakeLock';
import {expoSharingService} from './device/expoSharingService';
import {createExpoSpeechEngine} from './device/expoSpeechEngine';
import {openExpoSqlConnection} from './device/expoSqlConnection';
import type {Services} from './redux/services';

/** The services of a phone. */
export const createExpoServices = (catalogUrl: string): Services => ({
  openSqlConnection: openExpoSqlConnection,
  files: expoFileStore,
  notifications: createExpoNotificationScheduler(),
  speech: createExpoSpeechEngine(),
  photos: expoPhotoPicker,
  sharing: expoSharingService,
  screenWakeLock: expoScreenWakeLock,
  links: expoLinkOpener,
  catalogUrl,
  recipeSource: createWikibooksSource({
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    contactUrl: process.env.EXPO_PUBLIC_CONTACT_URL,
  }),
});
