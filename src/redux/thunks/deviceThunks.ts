import {createAppThunk} from './createAppThunk';

export const setScreenAwake = createAppThunk('device/setScreenAwake', (isAwake: boolean, {extra}) =>
  isAwake ? extra.screenWakeLock.acquire() : extra.screenWakeLock.release(),
);

export const openSystemSettings = createAppThunk('device/openSystemSettings', (_: void, {extra}) =>
  extra.links.openSystemSettings(),
);

export const openWebPage = createAppThunk('device/openWebPage', (url: string, {extra}) => extra.links.openWebPage(url));

export const shareText = createAppThunk('device/shareText', (text: string, {extra}) => extra.sharing.shareText(text));
