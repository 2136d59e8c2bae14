import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import '@/locales/i18n';
import { resetNetwork } from './fakeNetwork';
import { secrets } from './fakeSecureStore';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// The router's test library installs this same module as its mock, so it is completed in place.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-simple-toast', () => ({
  __esModule: true,
  default: { show: jest.fn(), SHORT: 0, LONG: 1 },
}));
jest.mock('@rnmapbox/maps', () => jest.requireActual('./fakeMapbox'));
jest.mock('expo-network', () => jest.requireActual('./fakeNetwork').expoNetwork);
jest.mock('expo-secure-store', () => jest.requireActual('./fakeSecureStore').expoSecureStore);
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

// FlashList draws only the rows that fit, and nothing has a size without a screen.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(80),
  };
});

beforeEach(async () => {
  resetNetwork();
  secrets.clear();
  await AsyncStorage.clear();
  // Loaded this late so that a suite's own mocks apply to it.
  await jest.requireActual('@/stores/identity').loadIdentity();
});
