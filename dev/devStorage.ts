import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';

import type { Platform } from '../src/types/platform';

/** Survives a reload. In a browser, AsyncStorage is localStorage. */
export const devStorage: Pick<Platform, 'keyValueStore' | 'secureStore'> = {
  keyValueStore: AsyncStorage,
  secureStore: {
    get: key => AsyncStorage.getItem(`secure.${key}`),
    set: (key, value) => AsyncStorage.setItem(`secure.${key}`, value),
    delete: key => AsyncStorage.removeItem(`secure.${key}`),
  },
};

/** Restarts the dev entry as a fresh install. */
export async function eraseDevStorage(): Promise<void> {
  await AsyncStorage.clear();
  await reloadAppAsync();
}
