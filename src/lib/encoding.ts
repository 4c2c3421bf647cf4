import base64 from 'base-64';

import { processInBatches, type ProgressOptions } from './batches';
import { mapChunks, splitText } from './splitText';
import { trimTrailing } from './text';

/** A multiple of 4, so that each chunk holds whole bytes. */
const BASE64_CHUNK_LENGTH = 65_536;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

const utf8Decoder = new TextDecoder();

/** Returns unpadded standard base64, or null when `text` is not base64. */
function normalizeBase64(text: string): string | null {
  if (/[^\w+/=\s-]/.test(text)) {
    return null;
  }
  const paddedDigits = mapChunks(text, chunk =>
    chunk.split(/\s+/).join('').split('-').join('+').split('_').join('/'),
  );
  const digits = trimTrailing(paddedDigits, /=/);
  return digits.includes('=') || digits.length % 4 === 1 ? null : digits;
}

function decodeDigits(digits: string): Uint8Array {
  const binary = base64.decode(digits);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < bytes.length; index += 1) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}

/** Accepts both alphabets, any padding and inner whitespace. Null if invalid. */
export function decodeBase64(text: string): string | null {
  const digits = normalizeBase64(text);
  return digits === null ? null : utf8Decoder.decode(decodeDigits(digits));
}

/** Like `decodeBase64`, with one character in U+0000-U+00FF per byte. */
export function decodeBase64Binary(text: string): string | null {
  const digits = normalizeBase64(text);
  return digits === null ? null : base64.decode(digits);
}

/** Returns the decoded length of `text`, or 0 when it is not base64. */
export function countBase64Bytes(text: string): number {
  return Math.floor(((normalizeBase64(text)?.length ?? 0) * 3) / 4);
}

/** Like `decodeBase64`, and yields to the event loop between chunks. */
export async function decodeLongBase64(
  text: string,
  options: ProgressOptions,
): Promise<string | null> {
  const digits = normalizeBase64(text);
  if (digits === null) {
    return null;
  }
  const decoder = new TextDecoder();
  const parts: string[] = [];
  await processInBatches(
    splitText(digits, BASE64_CHUNK_LENGTH),
    1,
    chunk => parts.push(decoder.decode(decodeDigits(chunk), { stream: true })),
    options,
  );
  return parts.join('');
}

export function encodeBase64(text: string): string {
  const bytes = new TextEncoder().encode(text);
  return base64.encode(
    Array.from(bytes, byte => String.fromCharCode(byte)).join(''),
  );
}

export function encodeBase64Url(text: string): string {
  return encodeBase64(text)
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

/** Decodes once. `+`, a stray `%` and escapes that are not UTF-8 stay as written. */
export function decodePercent(text: string): string {
  if (!text.includes('%')) {
    return text;
  }
  return text.replace(/(?:%[0-9a-f]{2})+/gi, escapes => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

/** Also escapes the punctuation that chat apps take for the end of a link. */
export function encodePercent(text: string): string {
  // encodeURIComponent throws on a lone surrogate, which JSON input can hold.
  const wellFormedText = text.replace(SURROGATES, match =>
    match.length === 2 ? match : '\ufffd',
  );
  return encodeURIComponent(wellFormedText).replace(
    /[!'()*]|\.$/g,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}
