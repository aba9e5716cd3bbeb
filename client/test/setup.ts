jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The app does not use it, but Expo Router's testing library would load its 270 modules.
jest.mock('react-native-reanimated', () => ({}));

jest.mock('expo-sqlite', () => jest.requireActual('./phone').sqlite);
jest.mock('expo-secure-store', () => jest.requireActual('./phone').secureStore);
jest.mock('expo-network', () => jest.requireActual('./phone').network);
jest.mock('expo-sqlite/kv-store', () => jest.requireActual('./phone').keyValueStore);

// Only Metro has `require.context`.
jest.mock('@/i18n/catalogue-files', () => ({
  catalogueFiles: async (name: string) => ({
    default: jest.requireActual(`../../domain/locales/${name}`),
  }),
}));

jest.mock('@maplibre/maplibre-react-native', () => jest.requireActual('./maplibre'));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  ...jest.requireActual('./location').location,
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// Node has these and a phone's Hermes does not. Lint keeps our code off them, and this the libraries'.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
]) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(globalThis, 'crypto');

beforeAll(() => jest.requireActual('@/i18n/language').setLanguage('en'));
