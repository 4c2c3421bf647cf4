import { trimBlanks } from '../text';

/** OkHttp refuses any other character in a header value. */
const HEADER_VALUE = /^[ -~]{0,300}$/;

/** Returns '' for the default, and null for text that cannot be a header value. */
export function parseUserAgent(text: string): string | null {
  const userAgent = trimBlanks(text);
  return HEADER_VALUE.test(userAgent) ? userAgent : null;
}
