import { INVISIBLE_MARK } from './invisibleMarks';

/** Whitespace, and the Latin, Arabic and CJK commas and semicolons. */
export const LIST_SEPARATOR = /[\s,;،؛，；、]+/;

/** Whitespace, the zero-width joiners and the invisible marks. */
const BLANK_CHARACTER = new RegExp(
  `\\s|\u200c|\u200d|${INVISIBLE_MARK.source}`,
);

const MAX_BYTES_PER_CODE_UNIT = 3;

/** Returns the text around the first `separator`, or `[text, '']` without one. */
export function splitAtFirst(
  text: string,
  separator: string,
): [string, string] {
  const index = text.indexOf(separator);
  return index < 0
    ? [text, '']
    : [text.slice(0, index), text.slice(index + separator.length)];
}

/** Returns `text` up to the first match of `pattern`, or all of it without one. */
export function truncateAt(text: string, pattern: RegExp): string {
  const index = text.search(pattern);
  return index < 0 ? text : text.slice(0, index);
}

/** Removes trailing matches of `character`. A `+$` pattern takes quadratic time. */
export function trimTrailing(text: string, character: RegExp): string {
  let end = text.length;
  while (end > 0 && character.test(text.charAt(end - 1))) {
    end -= 1;
  }
  return text.slice(0, end);
}

export function trimBlanks(text: string): string {
  let start = 0;
  while (BLANK_CHARACTER.test(text.charAt(start))) {
    start += 1;
  }
  return trimTrailing(text.slice(start), BLANK_CHARACTER);
}

export function parseBoolean(text: string | undefined): boolean {
  return text === '1' || text?.toLowerCase() === 'true';
}

export function countLineBreaks(text: string): number {
  let count = 0;
  for (
    let index = text.indexOf('\n');
    index >= 0;
    index = text.indexOf('\n', index + 1)
  ) {
    count += 1;
  }
  return count;
}

/** Returns whether `text` takes more than `maxBytes` in UTF-8. */
export function exceedsByteLimit(text: string, maxBytes: number): boolean {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= maxBytes) {
    return false;
  }
  return (
    text.length > maxBytes || new TextEncoder().encode(text).length > maxBytes
  );
}
