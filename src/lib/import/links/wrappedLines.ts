import { countLineBreaks, trimBlanks, truncateAt } from '../../text';

const MIN_WRAP_WIDTH = 20;
const MAX_WRAP_WIDTH = 200;
const MAX_ROW_COUNT = 100;
/** The widths of PEM, MIME, mail programs and terminals. */
const COMMON_WRAP_WIDTHS = [64, 70, 72, 76, 78, 80];

const QUOTE_PREFIX = /^[\s>]+/;
const URL_CHARACTERS = /^[\w.~:/?#[\]@!$&'()*+,;=%-]+$/;
const PERCENT_ESCAPE = /%[0-9a-f]{2}/i;
/** A query pair, the start of a fragment or an address. */
const LINK_SYNTAX = /[&?][\w-]+=|^[^#]*\w#|\w@[\w.-]+:\d/;
/** Prose with such syntax: `Server#2`, or a web address without its scheme. */
const PROSE_WITH_SYNTAX = /^([A-Z][a-z]{2,}#|[\w.-]+\.[a-z]{2,}\/\w)/;
/** A word, a mention, a hashtag or a rule, which may follow a link that has a common width by chance. */
const HEADING = /^([A-Z][a-z]{2,}\W?|[@#]\w+|[-=*_]{3,})$/;

function continuesLinkSyntax(rows: string[], word: string): boolean {
  const isInName = rows.some(
    row => row.lastIndexOf('#') > row.lastIndexOf('://'),
  );
  return (
    !PROSE_WITH_SYNTAX.test(word) &&
    (PERCENT_ESCAPE.test(word) || (!isInName && LINK_SYNTAX.test(word)))
  );
}

/** Decides whether `next` continues the link at the end of the last of `rows`. */
function isContinuation(rows: string[], next: string): boolean {
  const width = rows.at(-1)?.length ?? 0;
  if (
    width < MIN_WRAP_WIDTH ||
    width > MAX_WRAP_WIDTH ||
    next.includes('://')
  ) {
    return false;
  }
  const text = trimBlanks(next.replace(QUOTE_PREFIX, ''));
  if (
    continuesLinkSyntax(rows, truncateAt(text.slice(0, MAX_WRAP_WIDTH), /\s/))
  ) {
    return true;
  }
  const isRowFull =
    width === rows.at(-2)?.length ||
    ((width === next.length || COMMON_WRAP_WIDTHS.includes(width)) &&
      !HEADING.test(text));
  return isRowFull && next.length <= width && URL_CHARACTERS.test(text);
}

function findRowEnd(document: string, start: number): number {
  const end = document.indexOf('\n', start);
  return end < 0 ? document.length : end;
}

/**
 * Yields each line of `document` that holds `://`, with its number. A link that a
 * mail program or a terminal wrapped is joined with the rows that continue it.
 */
export function* iterateLinkLines(
  document: string,
): Generator<{ text: string; line: number }> {
  let line = 1;
  let start = 0;
  let schemeEnd = document.indexOf('://');
  while (schemeEnd >= 0) {
    const previousStart = start;
    start = document.lastIndexOf('\n', schemeEnd) + 1;
    line += countLineBreaks(document.slice(previousStart, start));
    let end = findRowEnd(document, schemeEnd);
    let text = document.slice(start, end).trimEnd();
    const rows = [text];
    while (end < document.length && rows.length < MAX_ROW_COUNT) {
      const nextEnd = findRowEnd(document, end + 1);
      const next = document.slice(end + 1, nextEnd).trimEnd();
      if (!isContinuation(rows, next)) {
        break;
      }
      rows.push(next);
      text += next.replace(QUOTE_PREFIX, '');
      end = nextEnd;
    }
    yield { text, line };
    schemeEnd = document.indexOf('://', end);
  }
}
