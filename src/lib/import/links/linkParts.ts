import { decodePercent } from '../../encoding';
import { isObject, parseJson } from '../../json';
import { splitAtFirst } from '../../text';

/** Userinfo with a raw `?` or `#`. The text before that is neither a host nor a base64 link. */
const RAW_USERINFO =
  /^(?![\w+/=%-]{24})[^@.[?#]+[?#]\S*?(?=@[\w.:[\]-]+:\d{1,5}(?:[/?#]|$))/;

/** No item of these lists holds a `+`, so one is a form-encoded space. */
const LIST_KEYS = new Set([
  'address',
  'allowedips',
  'alpn',
  'dns',
  'ip',
  'localaddress',
  'reserved',
]);

/** Decoded, non-empty values by normalised key. */
export type Query = Map<string, string>;

export interface LinkParts {
  scheme: string;
  /** The text between `://` and the query, not decoded. */
  payload: string;
  query: Query;
  name: string;
}

export interface Authority {
  /** Not decoded. */
  userinfo: string;
  host: string;
  port: string;
}

/** Marzban form-encodes `extra`, so a `+` in it can stand for a space. */
function decodeExtra(encodedValue: string): string {
  const value = decodePercent(encodedValue);
  if (value === 'null') {
    return '';
  }
  return isObject(parseJson(value))
    ? value
    : decodePercent(encodedValue.replaceAll('+', ' '));
}

function decodeValue(key: string, encodedValue: string): string {
  if (key === 'extra') {
    return decodeExtra(encodedValue);
  }
  return decodePercent(
    LIST_KEYS.has(key) ? encodedValue.replaceAll('+', ' ') : encodedValue,
  );
}

/**
 * Clients spell a key as `presharedKey`, `pre_shared_key` or `pre-shared-key`. A
 * space in one was a line break.
 */
export function normalizeKey(key: string): string {
  return key.toLowerCase().replace(/\s|(?!^)[_-]/g, '');
}

function parseQuery(text: string): Query {
  const query: Query = new Map();
  for (const pair of text.split(/&(?:amp;)?/i)) {
    const [encodedKey, encodedValue] = splitAtFirst(pair, '=');
    const key = normalizeKey(encodedKey);
    if (encodedValue) {
      query.set(key, decodeValue(key, encodedValue));
    }
  }
  return query;
}

/** Splits before decoding, because `URL` rejects or misreads many real links. */
export function splitLink(link: string): LinkParts {
  const [scheme, remainder] = splitAtFirst(link, '://');
  const [address, fragment] = splitAtFirst(
    remainder.replace(RAW_USERINFO, userinfo =>
      userinfo.replace(/[?#]/g, encodeURIComponent),
    ),
    '#',
  );
  const [payload, queryText] = splitAtFirst(address, '?');
  return {
    scheme: scheme.toLowerCase(),
    payload,
    query: parseQuery(queryText),
    name: decodePercent(fragment),
  };
}

/** Splits `userinfo@host:port/`. The userinfo may hold raw `/`, `:` and `@`. */
export function splitAuthority(text: string): Authority {
  const atIndex = text.lastIndexOf('@');
  const userinfo = text.slice(0, Math.max(atIndex, 0));
  const address = text.slice(atIndex + 1).replace(/\/$/, '');
  const colonIndex = address.lastIndexOf(':');
  if (colonIndex < 0 || address.endsWith(']')) {
    return { userinfo, host: address, port: '' };
  }
  return {
    userinfo,
    host: address.slice(0, colonIndex),
    port: address.slice(colonIndex + 1),
  };
}
