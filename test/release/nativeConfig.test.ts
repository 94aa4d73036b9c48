import * as z from 'zod';
import englishLocale from '../../assets/locales/en.json';
import frenchLocale from '../../assets/locales/fr.json';
import {runExpoConfig} from './runExpoConfig';

const elementsSchema = z.array(z.object({$: z.record(z.string(), z.string())}));
const manifestSchema = z.object({'uses-permission': elementsSchema, application: elementsSchema});
const introspectionSchema = z.object({
  _internal: z.object({
    modResults: z.object({
      android: z.object({manifest: z.object({manifest: manifestSchema})}),
      ios: z.object({infoPlist: z.record(z.string(), z.unknown())}),
    }),
  }),
});

let manifest: z.infer<typeof manifestSchema>;
let infoPlist: Record<string, unknown>;

const getPermissions = ({isBlocked}: {isBlocked: boolean}) =>
  manifest['uses-permission']
    .filter(({$: attributes}) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(({$: attributes}) => attributes['android:name'])
    .sort();

const getUsageDescriptionKeys = (strings: object) =>
  Object.keys(strings)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

beforeAll(() => {
  const {stdout} = runExpoConfig('https://catalog.invalid');
  const {android, ios} = introspectionSchema.parse(JSON.parse(stdout))._internal.modResults;
  manifest = android.manifest.manifest;
  infoPlist = ios.infoPlist;
});

// Introspection omits the permissions that Gradle merges from libraries; docs/releasing.md covers those.
describe('Android manifest', () => {
  it('requests exactly the expected permissions, including both for exact alarms', () => {
    expect(getPermissions({isBlocked: false})).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('blocks libraries from adding the storage read, microphone and overlay permissions', () => {
    expect(getPermissions({isBlocked: true})).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('disables system backup', () => {
    expect(manifest.application).toMatchObject([{$: {'android:allowBackup': 'false'}}]);
  });
});

describe('Info.plist', () => {
  it('requests the camera and the photo library, and no microphone', () => {
    expect(getUsageDescriptionKeys(infoPlist)).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  it('disallows arbitrary loads', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true});
  });

  it('declares no background mode', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('defaults to the French usage descriptions', () => {
    expect(infoPlist).toMatchObject(frenchLocale.ios);
  });

  it.each([
    ['French', frenchLocale],
    ['English', englishLocale],
  ])('has every usage description in %s', (_language, locale) => {
    expect(getUsageDescriptionKeys(locale.ios)).toEqual(getUsageDescriptionKeys(infoPlist));
  });
});
