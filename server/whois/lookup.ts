import { setTimeout as delay } from 'node:timers/promises';
import { parse } from 'tldts';

import { ApiError } from '../errors';
import type { Network } from './network';
import { Port43Client } from './port43';
import { fetchRegistryResponse, readRdapRegistration } from './rdap';
import { RdapBootstrap, UNLISTED_BASE_URLS } from './rdapBootstrap';
import type { Registration } from './registration';

/** Leaves port 43 most of the upstream deadline. */
const PORT_43_DELAY_MS = 1500;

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

/** Returns false as soon as `promise` rejects or `timeoutMs` elapses. */
function isFulfilledWithin(
  promise: Promise<unknown>,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<boolean> {
  return Promise.race([
    promise.then(() => true),
    delay(timeoutMs, false, { signal }),
  ]).catch(() => false);
}

/**
 * Returns a lookup that prefers RDAP. If the registry's RDAP server fails or is
 * slow, port 43 runs concurrently and the first result is used.
 */
export function createWhoisLookup(network: Network): WhoisLookup {
  const bootstrap = new RdapBootstrap(network);
  const port43 = new Port43Client(network);

  return async (hostname, signal) => {
    const domain = getRegistrableDomain(hostname);
    const tld = domain.slice(domain.lastIndexOf('.') + 1);
    const baseUrls = await bootstrap.getBaseUrls();
    const baseUrl = baseUrls?.get(tld) ?? UNLISTED_BASE_URLS.get(tld);

    async function lookupPort43(): Promise<WhoisResult> {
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
    }
    if (!baseUrl) return lookupPort43();

    const query = { domain, tld, baseUrl };
    const response = fetchRegistryResponse(network, query, signal);

    async function lookupRdap(): Promise<WhoisResult> {
      const registration = await readRdapRegistration(
        network,
        query,
        await response,
        signal,
      );
      return { domain, ...registration, source: 'rdap' };
    }
    if (await isFulfilledWithin(response, PORT_43_DELAY_MS, signal)) {
      return lookupRdap();
    }

    // If both fail, the error of port 43 is reported.
    const port43Result = lookupPort43();
    return Promise.any([lookupRdap(), port43Result]).catch(() => port43Result);
  };
}
