import crypto from 'node:crypto';

const toArrayBuffer = (bytes: Uint8Array) => Uint8Array.from(bytes).buffer;

function createNativeCipher({ isCipher, cipherType, cipherKey, iv }) {
  const createCipher = isCipher
    ? crypto.createCipheriv
    : crypto.createDecipheriv;
  const cipher = createCipher(
    cipherType,
    new Uint8Array(cipherKey),
    new Uint8Array(iv),
  );
  return {
    update: data => toArrayBuffer(cipher.update(new Uint8Array(data))),
    final: () => toArrayBuffer(cipher.final()),
    getAuthTag: () => toArrayBuffer(cipher.getAuthTag()),
    setAuthTag: tag => Boolean(cipher.setAuthTag(new Uint8Array(tag))),
  };
}

/** The C++ objects of react-native-quick-crypto, on Node's OpenSSL. */
const HYBRID_OBJECTS = {
  Cipher: { getCipherInfo: name => crypto.getCipherInfo(name) },
  CipherFactory: { createCipher: createNativeCipher },
  Random: {
    randomFillSync: (buffer, offset, size) =>
      crypto.randomFillSync(new Uint8Array(buffer), offset, size).buffer,
  },
  Scrypt: {
    deriveKey: async (password, salt, N, r, p, maxmem, keyLength) =>
      toArrayBuffer(
        crypto.scryptSync(
          new Uint8Array(password),
          new Uint8Array(salt),
          keyLength,
          { N, r, p, maxmem },
        ),
      ),
  },
  Utils: {
    stringToBuffer: (text, encoding) =>
      toArrayBuffer(Buffer.from(text, encoding)),
  },
};

export const NitroModules = {
  createHybridObject: name => HYBRID_OBJECTS[name] ?? {},
};
