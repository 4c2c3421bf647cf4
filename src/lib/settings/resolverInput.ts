import ipaddr from 'ipaddr.js';

import type { Resolver } from '../../types/profile';
import { parseHostInput } from '../diagnostics/hostInput';
import { formatHostPort, parseUrlInput } from './urlInput';

export const CUSTOM_RESOLVER_ID = 'custom';

const MAX_ADDRESS_COUNT = 8;
/** Whitespace, and the Latin, Arabic and CJK commas and semicolons. */
const ADDRESS_SEPARATOR = /[\s,;،؛，；、]+/;

function parseResolverAddress(text: string): string | null {
  const parsed = parseHostInput(text);
  if (text.includes('/') || 'error' in parsed || !ipaddr.isValid(parsed.host)) {
    return null;
  }
  return parsed.port ? formatHostPort(parsed.host, parsed.port) : parsed.host;
}

/** Parses a list of IP addresses or one DoH URL. Returns null for anything else. */
export function parseResolverInput(text: string): Resolver | null {
  const url = parseUrlInput(text);
  if (url?.isSecure) {
    return {
      id: CUSTOM_RESOLVER_ID,
      addresses: [],
      dohUrl: url.origin + (url.path || '/dns-query'),
    };
  }
  const addresses = text
    .split(ADDRESS_SEPARATOR)
    .filter(Boolean)
    .map(parseResolverAddress);
  const isValid =
    addresses.length > 0 &&
    addresses.length <= MAX_ADDRESS_COUNT &&
    addresses.every(address => address !== null);
  return isValid ? { id: CUSTOM_RESOLVER_ID, addresses } : null;
}

/** Returns the text that `parseResolverInput` reads back as `resolver`. */
export function formatResolverInput(resolver: Resolver): string {
  return resolver.dohUrl ?? resolver.addresses.join(', ');
}
