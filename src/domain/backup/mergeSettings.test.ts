import {DEFAULT_SETTINGS, type Settings} from '../settings/settings';
import {mergeSettings} from './mergeSettings';

const BACKUP_SETTINGS: Settings = {
  ...DEFAULT_SETTINGS,
  theme: 'dark',
  householdSize: 7,
  voiceNoticeLanguages: ['fr'],
  hasSkippedDownload: true,
};

it('brings the preferences to a new phone, without the notices of the old one', () => {
  expect(mergeSettings(DEFAULT_SETTINGS, BACKUP_SETTINGS)).toEqual({theme: 'dark', householdSize: 7});
});

it('keeps what the user has changed on this phone', () => {
  const phoneSettings: Settings = {...DEFAULT_SETTINGS, theme: 'light', voiceRate: 1.2};

  expect(mergeSettings(phoneSettings, BACKUP_SETTINGS)).toEqual({householdSize: 7});
});
