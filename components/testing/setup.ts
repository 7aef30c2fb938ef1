jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// react-native-deck-swiper uses the deprecated InteractionManager.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
  default: (key, message) => key !== 'interaction-manager-deprecated' && console.warn(message),
  __esModule: true,
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Circle: 'MapCircle' }));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: () => {} }) }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('react-native-passkeys', () => ({
  isSupported: jest.fn(() => true),
  create: jest.fn(),
  get: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => {} })),
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: Object.assign(new (jest.requireActual('expo').EventEmitter)(), {
    isRecognitionAvailable: () => true,
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: jest.fn(async () => ({ installedLocales: ['en-US'] })),
    getPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    start: jest.fn(),
    abort: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
  }),
}));
jest.mock('expo-constants', () => {
  const { default: constants, ...rest } = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'kannwas', version: '1.0.0', extra: { apiUrl: 'https://kannwas.example' } };
  return { ...rest, __esModule: true, default: { ...constants, expoConfig } };
});
jest.mock('socket.io-client', () => ({ io: () => new (jest.requireActual('./fake-server').FakeSocket)() }));
jest.mock('@/lib/api/create-client', () => ({
  createClient: () => jest.requireActual('./fake-server').answer,
}));

// React records a stack for each element that it makes, and Jest would have those a hundred frames deep.
Error.stackTraceLimit = 10;

// In the app, the root layout does this.
beforeAll(() => import('@/lib/translations/i18n'));

// Phones have no Buffer. With Node's, the library would take Expo's TextDecoder for a complete one.
jest.mock('@exodus/bytes/encoding-browser.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const asOnPhones = jest.requireActual('@exodus/bytes/encoding-browser.js');
  globalThis.Buffer = Buffer;
  return asOnPhones;
});
