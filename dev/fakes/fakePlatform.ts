import { DNS_PROVIDERS } from '../../src/constants/dnsProviders';
import type {
  Clipboard,
  Notifications,
  Platform,
  System,
} from '../../src/types/platform';
import { createFakeApps } from './fakeApps';
import { createFakeCamera } from './fakeCamera';
import { fakeCipher } from './fakeCipher';
import { createFakeFiles } from './fakeFiles';
import { createFakeHttp } from './fakeHttp';
import { createFakeNativeCore, type FakeNativeCore } from './fakeNativeCore';
import { createFakeKeyValueStore, createFakeSecureStore } from './fakeStorage';
import { createFakeWifi } from './fakeWifi';
import type { Simulation } from './simulation';

export interface FakePlatform extends Platform {
  nativeCore: FakeNativeCore;
}

function createFakeClipboard(): Clipboard {
  let clipboardText = '';
  return {
    getText: () => Promise.resolve(clipboardText),
    setText: text => {
      clipboardText = text;
      return Promise.resolve();
    },
  };
}

function createFakeNotifications(simulation: Simulation): Notifications {
  const hasPermission = (): Promise<boolean> =>
    Promise.resolve(!simulation.getOptions().areNotificationsDenied);
  return {
    hasPermission,
    requestPermission: hasPermission,
    hasExactAlarmPermission: () =>
      Promise.resolve(!simulation.getOptions().areExactAlarmsDenied),
    openExactAlarmSettings: () => Promise.resolve(),
  };
}

function createFakeSystem(): System {
  return {
    appVersion: '1.0.0',
    getLanguageTags: () => ['en-US'],
    isRightToLeft: () => false,
    setRightToLeft: () => {},
    restartApp: () => Promise.resolve(),
    openSettings: () => Promise.resolve(),
    openUrl: () => Promise.resolve(),
    pickDateTime: initialTimeMs => Promise.resolve(initialTimeMs),
    getInitialUrl: () => Promise.resolve(null),
    addUrlListener: () => () => {},
    addSharedTextListener: () => () => {},
    addFatalErrorListener: () => () => {},
  };
}

/** Returns a platform that lives in memory and needs no native module. */
export function createFakePlatform(simulation: Simulation): FakePlatform {
  return {
    nativeCore: createFakeNativeCore(simulation),
    keyValueStore: createFakeKeyValueStore(),
    secureStore: createFakeSecureStore(),
    cipher: fakeCipher,
    http: createFakeHttp(simulation),
    defaultBackendUrl: 'http://127.0.0.1:8080',
    dnsProviders: DNS_PROVIDERS,
    clipboard: createFakeClipboard(),
    files: createFakeFiles(),
    camera: createFakeCamera(simulation),
    notifications: createFakeNotifications(simulation),
    installedApps: createFakeApps(simulation),
    wifi: createFakeWifi(simulation),
    system: createFakeSystem(),
  };
}
