import type { ProgressOptions } from '../batches';
import { isClashProfile } from './bodies/clashBody';
import { MAX_LINK_BYTES } from './limits';
import { findSubscriptionUrls } from './links/findLinks';
import { unwrapLinks } from './links/wrapperLinks';
import { parseLink } from './parseLink';
import { type ParsedServerList, parseServerList } from './parseSubscription';
import type { BodyErrorCode } from './types';

export type InputErrorCode =
  | Exclude<
      BodyErrorCode,
      'empty_subscription' | 'no_supported_servers' | 'not_a_subscription'
    >
  | 'no_servers'
  | 'several_urls';

export type UserInput =
  | ({ kind: 'entries' } & Pick<ParsedServerList, 'servers' | 'skipped'>)
  | { kind: 'subscription'; url: string }
  | { kind: 'error'; error: InputErrorCode };

/** JSON and markup, in which a URL is a setting and not a subscription. */
const DOCUMENT_START = /^\s*(\{|\[\s*\{|<(?!http|ssconf))/i;
/** The same holds for the profiles of Surge, Loon and Quantumult X. */
const INI_SECTION = /^\[general\]/im;
const BASE64_LINK = /^\s*\w+:\/\/[\w+/=\s-]+(#|$)/;

function parseSubscriptionInput([url, ...otherUrls]: string[]): UserInput {
  if (url === undefined) {
    return { kind: 'error', error: 'no_servers' };
  }
  return otherUrls.length > 0
    ? { kind: 'error', error: 'several_urls' }
    : { kind: 'subscription', url };
}

/** Parses text that the user pasted, scanned or opened as a file. */
export async function parseUserInput(
  input: string,
  options?: ProgressOptions,
): Promise<UserInput> {
  const isMessage =
    input.length <= MAX_LINK_BYTES &&
    !DOCUMENT_START.test(input) &&
    !INI_SECTION.test(input) &&
    !isClashProfile(input);
  const text = isMessage ? unwrapLinks(input) : input;
  const { servers, skipped, listUrls, error } = await parseServerList(
    text,
    options,
  );
  if (servers.length === 0 && listUrls?.length === 1) {
    return parseSubscriptionInput(listUrls);
  }
  if (servers.length === 0 && skipped.length === 1 && BASE64_LINK.test(text)) {
    // A base64 link that was wrapped at an unusual width has no syntax to join it by.
    const result = parseLink(text);
    if ('config' in result) {
      return { kind: 'entries', servers: [result.config], skipped: [] };
    }
  }
  switch (error) {
    case undefined:
    case 'no_supported_servers':
      return { kind: 'entries', servers, skipped };
    case 'empty_subscription':
    case 'not_a_subscription':
      return parseSubscriptionInput(
        isMessage ? findSubscriptionUrls(text) : [],
      );
    default:
      return { kind: 'error', error };
  }
}
