import ipaddr from 'ipaddr.js';

import type { Resolver } from '../../types/profile';
import { parseHostInput } from '../diagnostics/hostInput';
import { LIST_SEPARATOR } from '../text';
import { formatHostPort, parseUrlInput } from './urlInput';

export const CUSTOM_RESOLVER_ID = 'custom';

const MAX_ADDRESS_COUNT = 8;
const UNUSABLE_RANGES = ['unspecified', 'multicast', 'broadcast'];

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
    .split(LIST_SEPARATOR)
    .filter(Boolean)
    .map(parseResolverAddress);
  const isValid =
    addresses.length > 0 &&
    addresses.length <= MAX_ADDRESS_COUNT &&
    addresses.every(address => address !== null);
  return isValid ? { id: CUSTOM_RESOLVER_ID, addresses } : null;
}

/** Returns the DoH URL, or each address. */
export function listResolverEntries(resolver: Resolver): string[] {
  return resolver.dohUrl ? [resolver.dohUrl] : resolver.addresses;
}

/** Returns the text that `parseResolverInput` reads back as `resolver`. */
export function formatResolverInput(resolver: Resolver): string {
  return listResolverEntries(resolver).join(', ');
}

/** Returns a host of `resolver` at which no DNS server can be reached. */
export function findUnusableHost(resolver: Resolver): string | undefined {
  return listResolverEntries(resolver)
    .map(parseHostInput)
    .flatMap(parsed => ('error' in parsed ? [] : [parsed.host]))
    .find(host =>
      ipaddr.isValid(host)
        ? UNUSABLE_RANGES.includes(ipaddr.process(host).range())
        : // No public authority certifies a name without a dot.
          !host.includes('.'),
    );
}
