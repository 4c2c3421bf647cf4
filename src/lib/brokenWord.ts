/** Latin, Cyrillic, Arabic, Devanagari and apostrophes. Chinese and Japanese wrap anywhere. */
const LETTER = '[A-Za-z\\u00c0-\\u097f\\u1e00-\\u1eff’]';
/** Needs two letters, because a hidden view without a width has one per line. */
const WORD_START = new RegExp(`(^|[\\s«“„(-])${LETTER}{2,}$`);
const WORD_END = new RegExp(`^${LETTER}*[.,:;!?»”“)]*($|[\\s-])`);
const ADDRESS_SEPARATOR = /[.:/@=&](?=\w)/g;
const ZERO_WIDTH_SPACE = '\u200b';

/** Returns whether a word continues from one of `lines` to the next. An address is no word. */
export function hasBrokenWord(lines: string[]): boolean {
  return lines.some((line, index) => {
    const nextLine = lines[index + 1] ?? '';
    return (
      WORD_START.test(line) && /^\S/.test(nextLine) && WORD_END.test(nextLine)
    );
  });
}

/** Returns whether a line break divides a label or a number of an address. */
export function hasBrokenAddress(lines: string[]): boolean {
  return lines.some(
    (line, index) => /\S\w$/.test(line) && /^\w/.test(lines[index + 1] ?? ''),
  );
}

/** Lets `text` wrap between the parts of a hostname, an IP address or a URL. */
export function addAddressBreaks(text: string): string {
  return text.replace(ADDRESS_SEPARATOR, `$&${ZERO_WIDTH_SPACE}`);
}
