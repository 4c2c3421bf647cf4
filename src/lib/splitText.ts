const MAX_BMP_CODE_POINT = 0xffff;
const CHUNK_LENGTH = 65_536;

/**
 * Splits `text` into parts of at most `maxLength` code units (2 or more). No part
 * ends inside a surrogate pair, which UTF-8 could not encode.
 */
export function splitText(text: string, maxLength: number): string[] {
  const parts: string[] = [];
  let start = 0;
  while (start < text.length) {
    const lastCodePoint = text.codePointAt(start + maxLength - 1) ?? 0;
    const end =
      start + maxLength - (lastCodePoint > MAX_BMP_CODE_POINT ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/**
 * Converts a long `text` within a small heap. `mapChunk` should use `split` and
 * `join`, because the result of `replace` can retain an object for each match.
 */
export function mapChunks(
  text: string,
  mapChunk: (chunk: string, nextChunk?: string) => string,
): string {
  return splitText(text, CHUNK_LENGTH)
    .map((chunk, index, chunks) => mapChunk(chunk, chunks[index + 1]))
    .join('');
}
