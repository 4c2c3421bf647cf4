import '../support/nativeModules';

import { cipher, secureStore } from '../../../src/services/device/encryption';
import { nodeCipher } from '../../support/nodeCipher';

const PLAINTEXT = 'пароль 密码 🔑';

test('Node decrypts what the device cipher encrypts', () => {
  const key = cipher.generateKey();

  expect(nodeCipher.decryptText(key, cipher.encryptText(key, PLAINTEXT))).toBe(
    PLAINTEXT,
  );
});

test('the device cipher decrypts what Node encrypts', () => {
  const key = cipher.generateKey();

  expect(cipher.decryptText(key, nodeCipher.encryptText(key, PLAINTEXT))).toBe(
    PLAINTEXT,
  );
});

test('decryptText throws for a wrong key', () => {
  const ciphertext = cipher.encryptText(cipher.generateKey(), PLAINTEXT);

  expect(() => cipher.decryptText(cipher.generateKey(), ciphertext)).toThrow(
    /authenticate/,
  );
});

test('deriveKey agrees with Node', async () => {
  const salt = cipher.generateKey();

  expect(await cipher.deriveKey(PLAINTEXT, salt)).toBe(
    await nodeCipher.deriveKey(PLAINTEXT, salt),
  );
});

test('generateUuid returns a version 4 UUID', () => {
  expect(cipher.generateUuid()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f-]{21}$/,
  );
});

test('secureStore returns a stored secret', async () => {
  await secureStore.set('storage.key', 'secret');

  expect(await secureStore.get('storage.key')).toBe('secret');
});
