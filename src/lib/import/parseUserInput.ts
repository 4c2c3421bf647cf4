import { MAX_LINK_BYTES } from './limits';
import { findSubscriptionUrls } from './links/findLinks';
import { parseLink } from './parseLink';
import { type ParsedServerList, parseServerList } from './parseSubscription';
import type { ProgressOptions } from '../batches';
import type { BodyErrorCode } from './types';

export type InputErrorCode =
  | Exclude<BodyErrorCode, 'empty_subscription' | 'not_a_subscription'>
  | 'no_servers'
  | 'several_urls';

export type UserInput =
  | ({ kind: 'entries' } & Omit<ParsedServerList, 'error'>)
  | { kind: 'subscription'; url: string }
  | { kind: 'error'; error: InputErrorCode };

/** JSON and markup, in which a URL is a setting and not a subscription. */
const DOCUMENT_START = /^\s*(\{|\[\s*\{|<(?!http|ssconf))/i;

function parseSubscriptionInput(text: string): UserInput {
  const isMessage = text.length <= MAX_LINK_BYTES && !DOCUMENT_START.test(text);
  const [url, ...otherUrls] = isMessage ? findSubscriptionUrls(text) : [];
  if (url === undefined) {
    return { kind: 'error', error: 'no_servers' };
  }
  return otherUrls.length > 0
    ? { kind: 'error', error: 'several_urls' }
    : { kind: 'subscription', url };
}

/** Parses text that the user pasted, scanned or opened as a file. */
export async function parseUserInput(
  text: string,
  options?: ProgressOptions,
): Promise<UserInput> {
  const { servers, skipped, error } = await parseServerList(text, options);
  if (servers.length === 0 && skipped.length === 1) {
    // Mail programs wrap a long base64 link over several lines.
    const result = parseLink(text);
    if ('config' in result) {
      return { kind: 'entries', servers: [result.config], skipped: [] };
    }
  }
  if (error === undefined || skipped.length > 0) {
    return { kind: 'entries', servers, skipped };
  }
  if (error === 'not_a_subscription') {
    return parseSubscriptionInput(text);
  }
  return {
    kind: 'error',
    error: error === 'empty_subscription' ? 'no_servers' : error,
  };
}
