jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({randomUUID: jest.requireActual('node:crypto').randomUUID}));
jest.mock('expo-font', () => ({loadAsync: () => Promise.resolve(), isLoaded: () => true}));
jest.mock('expo-localization', () => ({getLocales: jest.fn(() => [{languageCode: 'en'}])}));

// react-native-modal reads this deprecated API, and React Native warns on each test file's first sheet.
const printWarning = console.warn;
console.warn = (...parts: unknown[]) => {
  if (!String(parts[0]).startsWith('InteractionManager has been deprecated')) {
    printWarning(...parts);
  }
};
