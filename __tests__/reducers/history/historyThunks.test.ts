import {
  createFakeKeyValueStore,
  createFakeSecureStore,
} from '../../../dev/fakes/fakeStorage';
import { createSerialQueue } from '../../../src/lib/serialQueue';
import {
  addResult,
  clearHistory,
  loadHistory,
} from '../../../src/reducers/history/historyThunks';
import { selectHistory } from '../../../src/selectors/historySelectors';
import { validateDocument } from '../../../src/services/storage/documentFormats';
import { createDocumentStore } from '../../../src/services/storage/documentStore';
import { createStore } from '../../../src/store';
import { nodeCipher } from '../../support/nodeCipher';
import {
  createBenchmarkResult,
  createToolResult,
} from '../../support/toolResults';

let keyValueStore;
let documents;
let unvalidatedDocuments;
let store;

const openStore = () =>
  createStore({ documents, runTransaction: createSerialQueue() });

async function readAfterRestart() {
  const restartedStore = openStore();
  await restartedStore.dispatch(loadHistory());
  return selectHistory(restartedStore.getState());
}

beforeEach(() => {
  keyValueStore = createFakeKeyValueStore();
  const platform = {
    keyValueStore,
    secureStore: createFakeSecureStore(),
    cipher: nodeCipher,
  };
  documents = createDocumentStore(platform, validateDocument);
  unvalidatedDocuments = createDocumentStore(platform);
  store = openStore();
});

test("a save reads only its own tool's document", async () => {
  const readDocument = jest.spyOn(documents, 'readDocument');

  await store.dispatch(addResult(createToolResult()));

  expect(readDocument.mock.calls.map(([name]) => name)).toEqual([
    'history.traceroute',
  ]);
});

test("the 201st result drops only that tool's oldest", async () => {
  const benchmark = createBenchmarkResult({
    createdAt: '2020-01-01T00:00:00Z',
  });
  const stored = Array.from({ length: 200 }, () =>
    createToolResult({ createdAt: '2021-01-01T00:00:00Z' }),
  );
  await documents.writeDocuments({
    'history.traceroute': stored,
    'history.dnsBenchmark': [benchmark],
  });
  const newest = createToolResult();

  await store.dispatch(addResult(newest));

  expect(await readAfterRestart()).toEqual([
    newest,
    ...stored.slice(0, 199),
    benchmark,
  ]);
});

test('concurrent saves keep every result', async () => {
  await Promise.all(
    [1, 2, 3].map(() => store.dispatch(addResult(createToolResult()))),
  );

  expect(await readAfterRestart()).toHaveLength(3);
});

test('a failed write adds nothing to the list', async () => {
  jest
    .spyOn(keyValueStore, 'setItem')
    .mockRejectedValue(new Error('disk full'));

  await expect(
    store.dispatch(addResult(createToolResult())),
  ).rejects.toMatchObject({ code: 'write_failed' });
  expect(selectHistory(store.getState())).toEqual([]);
});

test('a malformed result is refused and leaves its document readable', async () => {
  const result = createToolResult();
  await store.dispatch(addResult(result));

  await expect(
    store.dispatch(addResult(createToolResult({ payload: {} }))),
  ).rejects.toMatchObject({ code: 'write_failed' });
  expect(await readAfterRestart()).toEqual([result]);
});

test('a save never overwrites an unreadable document', async () => {
  await unvalidatedDocuments.writeDocuments({
    'history.traceroute': 'unknown',
  });

  await expect(
    store.dispatch(addResult(createToolResult())),
  ).rejects.toMatchObject({ code: 'corrupt_data' });
  expect(await documents.readDocument('history.traceroute', String)).toBe(
    'unknown',
  );
});

test('clearHistory deletes the stored documents', async () => {
  await store.dispatch(addResult(createToolResult()));

  await store.dispatch(clearHistory());

  expect(await documents.listDocuments()).toEqual([]);
});
