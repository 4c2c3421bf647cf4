// Import this file first. It replaces native code only, so each library's JavaScript runs.
import { NativeModules } from 'react-native';

import { DISCONNECTED_SESSION } from '../../../src/constants/session';

jest.mock('react-native-nitro-modules', () =>
  jest.requireActual('./nativeCrypto'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

const createAsyncMock = (result?: unknown) => jest.fn(async () => result);
const eventEmitter = { addListener: jest.fn(), removeListeners: jest.fn() };
const secrets = new Map();

export const expoModules = {
  HomeportVpn: {
    getSessionJson: createAsyncMock(JSON.stringify(DISCONNECTED_SESSION)),
    getLockdownState: createAsyncMock('unknown'),
    saveStartProfile: createAsyncMock(),
    setStatisticsEnabled: createAsyncMock(),
    startProbe: createAsyncMock(),
    takeKillReport: createAsyncMock(false),
    writeBlob: createAsyncMock(),
  },
  HomeportDevice: {
    getIconUri: createAsyncMock(null),
    isRuntimePermission: createAsyncMock(false),
    scanImage: createAsyncMock([]),
    sendGetRequest: createAsyncMock(),
  },
  ExpoCamera: { requestCameraPermissionsAsync: createAsyncMock() },
  ExpoDocumentPicker: { getDocumentAsync: createAsyncMock() },
  ExpoSharing: {
    clearSharedPayloads: jest.fn(),
    getSharedPayloads: jest.fn(() => []),
    shareAsync: createAsyncMock(),
  },
  ExpoSecureStore: {
    getValueWithKeyAsync: async key => secrets.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => secrets.set(key, value),
    deleteValueWithKeyAsync: async key => secrets.delete(key),
  },
};

export const reactNativeModules = {
  NotifeeApiModule: {
    ...eventEmitter,
    ANDROID_API_LEVEL: 36,
    getNotificationSettings: createAsyncMock({
      authorizationStatus: 1,
      android: { alarm: 0 },
    }),
    isChannelBlocked: createAsyncMock(false),
  },
  QuickBase64: {},
  RNCDatePicker: { open: createAsyncMock() },
  RNCTimePicker: { open: createAsyncMock() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCNetInfo: {
    ...eventEmitter,
    configure: jest.fn(),
    getCurrentState: createAsyncMock({ type: 'wifi', isConnected: true }),
  },
};

Object.assign(globalThis.expo.modules, expoModules);
for (const [name, value] of Object.entries(reactNativeModules)) {
  Object.defineProperty(NativeModules, name, { value });
}

afterEach(() => jest.clearAllMocks());
