import AsyncStorage from '@react-native-async-storage/async-storage';
import {DEFAULT_SETTINGS, parseSettings, type Settings} from '../domain/settings/settings';

// The suffix is the format version.
const STORAGE_KEY = 'settings.v1';

/** Unreadable settings give the defaults: they must not keep the user from their recipes. */
export const readSettings = async (): Promise<Settings> => {
  try {
    return parseSettings(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
};

export const writeSettings = (settings: Settings): Promise<void> =>
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
