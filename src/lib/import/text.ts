import { INVISIBLE_MARK } from '../invisibleMarks';

/** Whitespace, the zero-width joiners and the invisible marks. */
const BLANK_CHARACTER = new RegExp(
  `\\s|\u200c|\u200d|${INVISIBLE_MARK.source}`,
);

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

export function isCommentLine(line: string): boolean {
  return line.startsWith('#') || line.startsWith('//');
}
