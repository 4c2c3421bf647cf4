import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import QuickCrypto from 'react-native-quick-crypto';

import type { SecureStore } from '../../types/platform';
import { createCipher, type CryptoLibrary } from '../storage/cipher';

export const secureStore: SecureStore = {
  get: getItemAsync,
  set: setItemAsync,
  delete: deleteItemAsync,
};

// The library declares Node's functions with a Buffer class of its own.
export const cipher = createCipher(QuickCrypto as unknown as CryptoLibrary);
