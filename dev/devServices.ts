import { reloadAppAsync } from 'expo';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import { createServices, type Services } from '../src/services/services';
import { createFakeBackend } from './fakes/fakeBackend';
import type { FakePlatform } from './fakes/fakePlatform';
import type { Simulation } from './fakes/simulation';

/** The backend runs on the computer that serves the bundle. */
function getBackendUrl(): string {
  const [host] = (Constants.expoConfig?.hostUri ?? '127.0.0.1').split(':');
  return `http://${host}:8080`;
}

/** Adds the real clipboard, language and layout direction to the fakes. */
export function createDevServices(
  platform: FakePlatform,
  simulation: Simulation,
): Services {
  const services = createServices({
    ...platform,
    defaultBackendUrl: getBackendUrl(),
    clipboard: {
      getText: () => getStringAsync(),
      setText: async text => void (await setStringAsync(text)),
    },
    system: {
      ...platform.system,
      getLanguageTags: () => getLocales().map(locale => locale.languageTag),
      isRightToLeft: () => I18nManager.isRTL,
      setRightToLeft: isRightToLeft => I18nManager.forceRTL(isRightToLeft),
      restartApp: () => reloadAppAsync(),
    },
  });
  return {
    ...services,
    backend: createFakeBackend(simulation, services.backend),
  };
}
