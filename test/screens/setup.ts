import { configure } from '@testing-library/react-native';

// Native modules have no implementation under Jest.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-linking', () => ({ useLinkingURL: jest.fn(), createURL: () => 'tallykin://' }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' }],
  getCalendars: () => [{ timeZone: 'UTC', firstWeekday: 1 }],
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});
// FlashList renders only what it can measure, and Jest has no layout.
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));

configure({ asyncUtilTimeout: 15_000 });

// Fake timers keep animations and polling from running after a test ends. Testing Library advances them as it waits.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());
