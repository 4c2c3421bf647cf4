import { splitText } from '../../lib/splitText';

/**
 * async-storage cannot read back a value above about 2 MB. A UTF-16 code unit
 * takes at most 4 bytes as base64 of UTF-8, so a chunk stays under 1 MB.
 */
const MAX_CHUNK_LENGTH = 240_000;
const ITEMS_PER_SLICE = 500;

/**
 * Yields the JSON text of `document` in consecutive chunks. A long array is
 * serialised a slice at a time, so that input is handled between the writes.
 */
export function* generateJsonChunks(document: unknown): Generator<string> {
  if (!Array.isArray(document) || document.length === 0) {
    yield* splitText(JSON.stringify(document), MAX_CHUNK_LENGTH);
    return;
  }
  for (let start = 0; start < document.length; start += ITEMS_PER_SLICE) {
    const end = start + ITEMS_PER_SLICE;
    const prefix = start === 0 ? '[' : ',';
    const items = JSON.stringify(document.slice(start, end)).slice(1, -1);
    const suffix = end >= document.length ? ']' : '';
    yield* splitText(prefix + items + suffix, MAX_CHUNK_LENGTH);
  }
}
