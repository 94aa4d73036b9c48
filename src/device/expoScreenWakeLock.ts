import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import type {ScreenWakeLock} from './screenWakeLock';

const WAKE_LOCK_TAG = 'cookMode';

export const expoScreenWakeLock: ScreenWakeLock = {
  acquire: () => activateKeepAwakeAsync(WAKE_LOCK_TAG),
  release: () => deactivateKeepAwake(WAKE_LOCK_TAG),
};
