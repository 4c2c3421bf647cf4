import { splitAtFirst } from '../text';
import { splitList } from './commonFields';

/** A token, a colon, and a value without control characters. */
const HEADER_LINE = /^[\w!#$%&'*+.^`|~-]+ *:[\t -~\u0080-\uffff]*$/;
/** The core writes these itself. */
const HANDSHAKE_HEADER =
  /^(connection|upgrade|sec-websocket-(key|version|extensions)|content-length|transfer-encoding) *:/i;

/** Returns `Name: value` lines. Null for any other line, and for Host, which has its own field. */
export function parseHttpHeaders(text: string): string | null {
  const lines = splitList(text, /[\r\n]/);
  if (lines.some(line => !HEADER_LINE.test(line) || /^host *:/i.test(line))) {
    return null;
  }
  return lines
    .filter(line => !HANDSHAKE_HEADER.test(line))
    .map(line => {
      const [name, value] = splitAtFirst(line, ':');
      return `${name.trim()}: ${value.trim()}`.trim();
    })
    .join('\n');
}
