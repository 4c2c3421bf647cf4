const MAX_BMP_CODE_POINT = 0xffff;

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
