import { nanoid } from '@reduxjs/toolkit';

import type { Cipher } from '../../src/types/platform';

/** Checks the key and encrypts nothing: Expo Go has no native cipher. */
export const fakeCipher: Cipher = {
  generateKey: () => nanoid(),
  generateUuid: () => nanoid().replaceAll('_', '-'),
  deriveKey: (passphrase, salt) => Promise.resolve(passphrase + salt),
  encryptText: (key, plaintext) => `${key}:${plaintext}`,
  decryptText: (key, ciphertext) => {
    if (!ciphertext.startsWith(`${key}:`)) {
      throw new Error('ciphertext was not produced with key');
    }
    return ciphertext.slice(key.length + 1);
  },
};
