import { z } from 'zod';

import { mapInBatches } from '../../lib/batches';
import { createSerialQueue } from '../../lib/serialQueue';
import type { Platform } from '../../types/platform';
import { generateJsonChunks } from './jsonChunks';
import { classifyErrors, StorageError } from './storageError';

const FORMAT_VERSION = 1;
const ENCRYPTION_KEY_NAME = 'homeport.encryptionKey';
const INDEX_KEY = 'homeport.index';
const CHUNK_KEY_PREFIX = 'homeport.chunk.';

/** Maps each document name to the keys of its chunks, in order. */
const indexSchema = z.record(z.string(), z.array(z.string()));
type Index = z.infer<typeof indexSchema>;

const envelopeSchema = z.looseObject({ formatVersion: z.number() });

export interface ReadOptions {
  /** The app can recreate the document, so a corrupt one counts as absent. */
  isDisposable?: boolean;
}

/** Named JSON documents, encrypted at rest. Every rejection is a StorageError. */
export interface DocumentStore {
  listDocuments: () => Promise<string[]>;
  /**
   * Resolves to undefined when the document does not exist. `parseDocument`
   * throws on a wrong shape. A document that was found corrupt cannot be written.
   */
  readDocument: <T>(
    name: string,
    parseDocument: (value: unknown) => T | Promise<T>,
    options?: ReadOptions,
  ) => Promise<T | undefined>;
  /** Writes all of `documents` or none. An undefined value deletes its document. */
  writeDocuments: (documents: Record<string, unknown>) => Promise<void>;
  /** Deletes what cannot be read. Call it only after the user has agreed. */
  eraseUnreadableDocuments: () => Promise<void>;
}

/** A write fails, and changes nothing, when `validateDocument` rejects. */
export function createDocumentStore(
  {
    keyValueStore,
    secureStore,
    cipher,
  }: Pick<Platform, 'keyValueStore' | 'secureStore' | 'cipher'>,
  validateDocument?: (name: string, value: unknown) => Promise<void>,
): DocumentStore {
  const enqueueTask = createSerialQueue();
  const corruptNames = new Set<string>();
  let encryptionKey: string | null = null;

  async function readIndex(): Promise<Index> {
    const indexJson = await keyValueStore.getItem(INDEX_KEY);
    if (indexJson === null) {
      return {};
    }
    return classifyErrors('corrupt_data', () => {
      const envelope = envelopeSchema.parse(JSON.parse(indexJson));
      if (envelope.formatVersion > FORMAT_VERSION) {
        throw new StorageError('newer_format');
      }
      return indexSchema.parse(envelope.documents);
    });
  }

  /** This single write is the commit point of every change. */
  function writeIndex(documents: Index): Promise<void> {
    return keyValueStore.setItem(
      INDEX_KEY,
      JSON.stringify({ formatVersion: FORMAT_VERSION, documents }),
    );
  }

  /** Creates a key only while no stored document depends on an earlier one. */
  async function getEncryptionKey(index: Index): Promise<string> {
    if (Object.keys(index).length === 0) {
      const newKey = cipher.generateKey();
      await secureStore.set(ENCRYPTION_KEY_NAME, newKey);
      encryptionKey = newKey;
    }
    // Only null means that the key is lost. A rejection can be temporary.
    encryptionKey ??= await secureStore.get(ENCRYPTION_KEY_NAME);
    if (encryptionKey === null) {
      throw new StorageError('missing_key');
    }
    return encryptionKey;
  }

  async function readDocument<T>(
    name: string,
    parseDocument: (value: unknown) => T | Promise<T>,
    { isDisposable }: ReadOptions = {},
  ): Promise<T | undefined> {
    const index = await readIndex();
    if (!index[name]) {
      return undefined;
    }
    const key = await getEncryptionKey(index);
    const chunks = await Promise.all(
      index[name].map(chunkKey => keyValueStore.getItem(chunkKey)),
    );
    try {
      corruptNames.delete(name);
      const parts = await mapInBatches(chunks, 1, chunk =>
        cipher.decryptText(key, chunk ?? ''),
      );
      return await parseDocument(JSON.parse(parts.join('')));
    } catch {
      if (isDisposable) {
        return undefined;
      }
      corruptNames.add(name);
      throw new StorageError('corrupt_data');
    }
  }

  async function writeChunks(
    key: string,
    document: unknown,
  ): Promise<string[]> {
    const chunkKeys: string[] = [];
    for (const part of generateJsonChunks(document)) {
      const chunkKey = CHUNK_KEY_PREFIX + cipher.generateUuid();
      await keyValueStore.setItem(chunkKey, cipher.encryptText(key, part));
      chunkKeys.push(chunkKey);
    }
    return chunkKeys;
  }

  async function deleteUnreferencedChunks(): Promise<void> {
    const referencedKeys = new Set(Object.values(await readIndex()).flat());
    const unreferencedKeys = (await keyValueStore.getAllKeys()).filter(
      key => key.startsWith(CHUNK_KEY_PREFIX) && !referencedKeys.has(key),
    );
    if (unreferencedKeys.length > 0) {
      await keyValueStore.multiRemove(unreferencedKeys);
    }
  }

  async function writeDocuments(
    documents: Record<string, unknown>,
  ): Promise<void> {
    const index = await readIndex();
    const key = await getEncryptionKey(index);
    if (Object.keys(documents).some(name => corruptNames.has(name))) {
      throw new StorageError('corrupt_data');
    }
    try {
      for (const [name, document] of Object.entries(documents)) {
        if (document === undefined) {
          delete index[name];
        } else {
          await validateDocument?.(name, document);
          index[name] = await writeChunks(key, document);
        }
      }
      await writeIndex(index);
    } finally {
      // The next write deletes whatever this attempt leaves behind.
      await deleteUnreferencedChunks().catch(() => undefined);
    }
  }

  /** Returns the entries of the index whose documents may still be readable. */
  async function getReadableIndex(): Promise<Index> {
    try {
      const index = await readIndex();
      await getEncryptionKey(index);
      return Object.fromEntries(
        Object.entries(index).filter(([name]) => !corruptNames.has(name)),
      );
    } catch (error) {
      if (error instanceof StorageError && error.code !== 'newer_format') {
        return {};
      }
      throw error;
    }
  }

  async function eraseUnreadableDocuments(): Promise<void> {
    await writeIndex(await getReadableIndex());
    corruptNames.clear();
    await deleteUnreferencedChunks();
  }

  const runRead = <T>(task: () => Promise<T>): Promise<T> =>
    enqueueTask(() => classifyErrors('read_failed', task));
  const runWrite = (task: () => Promise<void>): Promise<void> =>
    enqueueTask(() => classifyErrors('write_failed', task));

  return {
    listDocuments: () => runRead(async () => Object.keys(await readIndex())),
    readDocument: (name, parseDocument, options) =>
      runRead(() => readDocument(name, parseDocument, options)),
    writeDocuments: documents => runWrite(() => writeDocuments(documents)),
    eraseUnreadableDocuments: () => runWrite(eraseUnreadableDocuments),
  };
}
