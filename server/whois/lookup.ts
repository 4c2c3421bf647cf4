import { parse } from 'tldts';

import { ApiError } from '../errors';
import type { Network } from './network';
import { Port43Client } from './port43';
import { lookupRdap } from './rdap';
import { RdapBootstrap } from './rdapBootstrap';
import type { Registration } from './registration';

export interface WhoisResult extends Registration {
  domain: string;
  source: 'rdap' | 'whois';
}

/** Looks up the registrable domain of a normalized hostname. */
export type WhoisLookup = (
  hostname: string,
  signal: AbortSignal,
) => Promise<WhoisResult>;

function getRegistrableDomain(hostname: string): string {
  const { domain, isIcann } = parse(hostname, { extractHostname: false });
  if (!isIcann) {
    throw new ApiError('unsupported_tld', 'the top-level domain is unknown');
  }
  if (!domain) {
    throw new ApiError('invalid_input', 'domain must not be a public suffix');
  }
  return domain;
}

/** Returns a lookup that tries RDAP first and port 43 second. */
export function createWhoisLookup(network: Network): WhoisLookup {
  const bootstrap = new RdapBootstrap(network);
  const port43 = new Port43Client(network);

  return async (hostname, signal) => {
    const domain = getRegistrableDomain(hostname);
    const tld = domain.slice(domain.lastIndexOf('.') + 1);

    const baseUrls = await bootstrap.getBaseUrls();
    const baseUrl = baseUrls?.get(tld);
    if (baseUrl) {
      const query = { domain, tld, baseUrl };
      const registration = await lookupRdap(network, query, signal);
      if (registration) return { domain, ...registration, source: 'rdap' };
    }

    const server = await port43.findServer(tld, signal);
    if (server) {
      const registration = await port43.lookupDomain(domain, server, signal);
      return { domain, ...registration, source: 'whois' };
    }
    if (baseUrls && !baseUrl) {
      const message = 'the registry offers neither RDAP nor WHOIS';
      throw new ApiError('unsupported_tld', message);
    }
    const message = 'RDAP failed and the registry offers no WHOIS';
    throw new ApiError('upstream_failure', message);
  };
}
