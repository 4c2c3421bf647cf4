import type { Buffer } from 'node:buffer';
import type * as NodeCrypto from 'node:crypto';

import type { Cipher } from '../../types/platform';

const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const IV_LENGTH = 12;
const TAG_LENGTH = 16;
/** 32 MiB of memory: one of the parameter sets that OWASP recommends. */
const SCRYPT_OPTIONS = { N: 2 ** 15, r: 8, p: 3, maxmem: 64 * 1024 * 1024 };

/** The part of Node's API that react-native-quick-crypto also implements. */
export type CryptoLibrary = Pick<
  typeof NodeCrypto,
  | 'createCipheriv'
  | 'createDecipheriv'
  | 'createHmac'
  | 'randomBytes'
  | 'randomUUID'
  | 'scrypt'
> & { Buffer: typeof Buffer };

/** A ciphertext is the base64 of the IV, the encrypted UTF-8 text and the tag. */
export function createCipher(crypto: CryptoLibrary): Cipher {
  const decodeBase64 = (text: string): Buffer =>
    crypto.Buffer.from(text, 'base64');

  function encryptText(key: string, plaintext: string): string {
    const iv = crypto.randomBytes(IV_LENGTH);
    const encryptor = crypto.createCipheriv(ALGORITHM, decodeBase64(key), iv);
    return crypto.Buffer.concat([
      iv,
      encryptor.update(plaintext, 'utf8'),
      encryptor.final(),
      encryptor.getAuthTag(),
    ]).toString('base64');
  }

  function decryptText(key: string, ciphertext: string): string {
    const bytes = decodeBase64(ciphertext);
    const decryptor = crypto.createDecipheriv(
      ALGORITHM,
      decodeBase64(key),
      bytes.subarray(0, IV_LENGTH),
      { authTagLength: TAG_LENGTH },
    );
    decryptor.setAuthTag(bytes.subarray(-TAG_LENGTH));
    return crypto.Buffer.concat([
      decryptor.update(bytes.subarray(IV_LENGTH, -TAG_LENGTH)),
      decryptor.final(),
    ]).toString('utf8');
  }

  function deriveKey(passphrase: string, salt: string): Promise<string> {
    return new Promise((resolve, reject) => {
      crypto.scrypt(
        passphrase.normalize('NFKC'),
        decodeBase64(salt),
        KEY_LENGTH,
        SCRYPT_OPTIONS,
        (error, key) =>
          error ? reject(error) : resolve(key.toString('base64')),
      );
    });
  }

  return {
    generateKey: () => crypto.randomBytes(KEY_LENGTH).toString('base64'),
    generateUuid: () => crypto.randomUUID(),
    computeHmac: (key, text) =>
      crypto
        .createHmac('sha256', decodeBase64(key))
        .update(text, 'utf8')
        .digest('hex'),
    deriveKey,
    encryptText,
    decryptText,
  };
}
