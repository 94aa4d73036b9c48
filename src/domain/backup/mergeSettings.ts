import {DEFAULT_SETTINGS, type Settings} from '../settings/settings';

// These record what happened on one phone, not what its user prefers.
const DEVICE_SETTING_NAMES: (keyof Settings)[] = ['voiceNoticeLanguages', 'hasSkippedDownload'];

/** The changes to apply: a setting takes the backup's value unless the user has changed it on this phone. */
export const mergeSettings = (phone: Settings, backup: Settings): Partial<Settings> =>
  Object.fromEntries(
    (Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[])
      .filter((name) => !DEVICE_SETTING_NAMES.includes(name))
      .filter((name) => phone[name] === DEFAULT_SETTINGS[name] && backup[name] !== phone[name])
      .map((name) => [name, backup[name]]),
  );
