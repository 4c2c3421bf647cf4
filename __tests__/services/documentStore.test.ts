import {
  createFakeKeyValueStore,
  createFakeSecureStore,
} from '../../dev/fakes/fakeStorage';
import { createDocumentStore } from '../../src/services/storage/documentStore';
import { nodeCipher } from '../support/nodeCipher';

const INDEX_KEY = 'homeport.index';

function createDevice() {
  const entries = new Map();
  const secrets = new Map();
  const keyValueStore = createFakeKeyValueStore(entries);
  const openStore = () =>
    createDocumentStore({
      keyValueStore,
      secureStore: createFakeSecureStore(secrets),
      cipher: nodeCipher,
    });
  const corruptDocument = name => {
    const [chunkKey] = JSON.parse(entries.get(INDEX_KEY)).documents[name];
    entries.set(chunkKey, `AAAA${entries.get(chunkKey)}`);
  };
  return { entries, secrets, keyValueStore, openStore, corruptDocument };
}

const readDocument = (store, name) => store.readDocument(name, value => value);
const ignoreError = () => {};

test('a document opens after a restart', async () => {
  const { openStore } = createDevice();
  await openStore().writeDocuments({ note: { text: 'hello' } });

  expect(await readDocument(openStore(), 'note')).toEqual({ text: 'hello' });
});

test('the stored bytes hold no plaintext', async () => {
  const { entries, openStore } = createDevice();
  await openStore().writeDocuments({ note: 'secret-password' });

  const decoded = [...entries.values()].flatMap(value => [
    value,
    Buffer.from(value, 'base64').toString('latin1'),
  ]);
  expect(decoded.join()).not.toContain('secret-password');
});

test('a document above the row limit keeps its emoji across chunks', async () => {
  const { openStore } = createDevice();
  const text = '🇩🇪'.repeat(400_000);
  await openStore().writeDocuments({ note: text });

  expect((await readDocument(openStore(), 'note')) === text).toBe(true);
});

test('replacing a document deletes its old chunks', async () => {
  const { entries, openStore } = createDevice();
  await openStore().writeDocuments({ note: 1 });
  await openStore().writeDocuments({ note: 2 });

  expect(entries.size).toBe(2);
});

test.each([0, 1, 2])(
  'a failure of write %i keeps both old documents',
  async failingIndex => {
    const { keyValueStore, openStore } = createDevice();
    await openStore().writeDocuments({ first: 'old', second: 'old' });
    const { setItem } = keyValueStore;
    let writeIndex = 0;
    keyValueStore.setItem = (key, value) =>
      writeIndex++ === failingIndex
        ? Promise.reject(new Error('disk full'))
        : setItem(key, value);

    await expect(
      openStore().writeDocuments({ first: 'new', second: 'new' }),
    ).rejects.toMatchObject({ code: 'write_failed' });

    expect(await readDocument(openStore(), 'first')).toBe('old');
    expect(await readDocument(openStore(), 'second')).toBe('old');
  },
);

describe.each([
  [
    'a modified chunk',
    'corrupt_data',
    device => device.corruptDocument('note'),
  ],
  [
    'a truncated index',
    'corrupt_data',
    device => device.entries.set(INDEX_KEY, '{"form'),
  ],
  ['a lost key', 'missing_key', device => device.secrets.clear()],
  [
    'a later format',
    'newer_format',
    device => device.entries.set(INDEX_KEY, '{"formatVersion":2}'),
  ],
])('with %s', (_description, code, damageDevice) => {
  async function createDamagedDevice() {
    const device = createDevice();
    await device.openStore().writeDocuments({ note: 'old' });
    damageDevice(device);
    return device;
  }

  test(`a read reports ${code}`, async () => {
    const { openStore } = await createDamagedDevice();

    await expect(readDocument(openStore(), 'note')).rejects.toMatchObject({
      code,
    });
  });

  test('a write changes nothing', async () => {
    const { entries, secrets, openStore } = await createDamagedDevice();
    const storedBefore = [...entries, ...secrets];
    const store = openStore();
    await readDocument(store, 'note').catch(ignoreError);

    await expect(store.writeDocuments({ note: 'new' })).rejects.toMatchObject({
      code,
    });

    expect([...entries, ...secrets]).toEqual(storedBefore);
  });
});

test('erasing unreadable documents keeps the readable ones', async () => {
  const { openStore, corruptDocument } = createDevice();
  await openStore().writeDocuments({ damaged: 1, intact: 2 });
  corruptDocument('damaged');
  const store = openStore();
  await readDocument(store, 'damaged').catch(ignoreError);

  await store.eraseUnreadableDocuments();

  expect(await store.listDocuments()).toEqual(['intact']);
  expect(await readDocument(store, 'intact')).toBe(2);
});

test('erasing keeps a document whose read failed only temporarily', async () => {
  const { keyValueStore, openStore } = createDevice();
  const store = openStore();
  await store.writeDocuments({ note: 1 });
  jest.spyOn(keyValueStore, 'getItem').mockRejectedValueOnce(new Error('busy'));
  await readDocument(store, 'note').catch(ignoreError);

  await store.eraseUnreadableDocuments();

  expect(await readDocument(store, 'note')).toBe(1);
});

test('erasing after a lost key permits new documents', async () => {
  const { secrets, openStore } = createDevice();
  await openStore().writeDocuments({ note: 'old' });
  secrets.clear();
  const store = openStore();

  await store.eraseUnreadableDocuments();
  await store.writeDocuments({ note: 'new' });

  expect(await readDocument(openStore(), 'note')).toBe('new');
});

test.each([0, 1, 500, 501, 1000])(
  'an array of %i items reads back unchanged',
  async length => {
    const { openStore } = createDevice();
    const items = Array.from({ length }, (_, index) => [`🇩🇪 ${index}`]);
    await openStore().writeDocuments({ items });

    expect(await readDocument(openStore(), 'items')).toEqual(items);
  },
);

test('a document whose parser rejects cannot be overwritten', async () => {
  const store = createDevice().openStore();
  await store.writeDocuments({ note: 1 });
  await store
    .readDocument('note', () => Promise.reject(new Error('wrong shape')))
    .catch(ignoreError);

  await expect(store.writeDocuments({ note: 2 })).rejects.toMatchObject({
    code: 'corrupt_data',
  });
});

describe('while the Keystore fails', () => {
  async function createFailingStore() {
    const { keyValueStore, openStore } = createDevice();
    await openStore().writeDocuments({ note: 1 });
    const failingStore = createDocumentStore({
      keyValueStore,
      secureStore: { get: () => Promise.reject(new Error('busy')) },
      cipher: nodeCipher,
    });
    return { failingStore, openStore };
  }

  test('a read reports read_failed', async () => {
    const { failingStore } = await createFailingStore();

    await expect(readDocument(failingStore, 'note')).rejects.toMatchObject({
      code: 'read_failed',
    });
  });

  test('erasing deletes nothing', async () => {
    const { failingStore, openStore } = await createFailingStore();

    await failingStore.eraseUnreadableDocuments().catch(ignoreError);

    expect(await readDocument(openStore(), 'note')).toBe(1);
  });
});
