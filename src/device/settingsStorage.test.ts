import AsyncStorage from '@react-native-async-storage/async-storage';
import {DEFAULT_SETTINGS} from '../domain/settings/settings';
import {readSettings, writeSettings} from './settingsStorage';

describe('readSettings', () => {
  it('returns what was written', async () => {
    const settings = {...DEFAULT_SETTINGS, voiceRate: 1.3, householdSize: 8};
    await writeSettings(settings);

    expect(await readSettings()).toEqual(settings);
  });

  it('resets only the invalid values', async () => {
    await AsyncStorage.setItem('settings.v1', JSON.stringify({voiceRate: 9, lastWeekViewed: 'lundi', theme: 'dark'}));

    expect(await readSettings()).toEqual({...DEFAULT_SETTINGS, theme: 'dark'});
  });

  it.each(['{"theme": "da', 'null', '[]'])('returns the defaults for the stored text %s', async (storedText) => {
    await AsyncStorage.setItem('settings.v1', storedText);

    expect(await readSettings()).toEqual(DEFAULT_SETTINGS);
  });
});
