import { nanoid } from '@reduxjs/toolkit';

import type { Cipher } from '../../src/types/platform';

function computeChecksum(text: string): string {
  const checksum = [...text].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 2 ** 40,
    0,
  );
  return checksum.toString(16).padStart(10, '0');
}

/** Checks the key and encrypts nothing: Expo Go has no native cipher. */
export const fakeCipher: Cipher = {
  generateKey: () => nanoid(),
  generateUuid: () => nanoid().replaceAll('_', '-'),
  computeHmac: (key, text) => computeChecksum(key + text),
  deriveKey: (passphrase, salt) => Promise.resolve(passphrase + salt),
  encryptText: (key, plaintext) => `${key}:${plaintext}`,
  decryptText: (key, ciphertext) => {
    if (!ciphertext.startsWith(`${key}:`)) {
      throw new Error('ciphertext was not produced with key');
    }
    return ciphertext.slice(key.length + 1);
  },
};
