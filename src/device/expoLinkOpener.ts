import {openSettings, openURL} from 'expo-linking';
import {assertHttpsUrl, type LinkOpener} from './linkOpener';

export const expoLinkOpener: LinkOpener = {
  openSystemSettings: () => openSettings(),

  openWebPage: async (url) => {
    assertHttpsUrl(url);
    await openURL(url);
  },
};
