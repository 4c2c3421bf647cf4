import { lookup, type DomainRecord, type FetchLike } from 'rdapper';
import { z } from 'zod';

import type { Network } from './network';
import { fetchPublicUrl } from './publicTransport';
import {
  MAX_REFERRAL_COUNT,
  normalizeNameservers,
  selectName,
  selectRegistrant,
  type Registration,
} from './registration';

/** Bounds the time for which a silent registrar delays the registry's data. */
const REFERRAL_TIMEOUT_MS = 2000;

const domainObjectSchema = z.object({ objectClassName: z.literal('domain') });

export interface RdapQuery {
  domain: string;
  tld: string;
  baseUrl: string;
}

/** rdapper would read any JSON as "registered" and any 404 as "not registered". */
async function fetchRdapUrl(
  network: Network,
  url: URL,
  signal: AbortSignal,
): Promise<Response> {
  const { status, contentType, body } = await fetchPublicUrl(
    network,
    url,
    signal,
  );
  if (status === 200) {
    domainObjectSchema.parse(JSON.parse(body));
  } else if (status !== 404 || contentType.includes('html')) {
    throw new Error(`RDAP server returned status ${status}`);
  }
  return new Response(body, { status });
}

/** Rejects unless the registry returns a domain object or "not found". */
export async function fetchRegistryResponse(
  network: Network,
  { domain, baseUrl }: RdapQuery,
  signal: AbortSignal,
): Promise<Response> {
  const url = new URL(`${baseUrl.replace(/\/$/, '')}/domain/${domain}`);
  return fetchRdapUrl(network, url, signal);
}

/** Returns a fetch for one lookup: `registryResponse` first, then the referrals. */
function createRdapFetch(
  network: Network,
  registryResponse: Response,
  signal: AbortSignal,
): FetchLike {
  let requestCount = 0;
  return async url => {
    requestCount += 1;
    if (requestCount === 1) return registryResponse;
    if (requestCount > 1 + MAX_REFERRAL_COUNT) {
      throw new Error(`more than ${MAX_REFERRAL_COUNT} referrals`);
    }
    return fetchRdapUrl(network, new URL(url), signal);
  };
}

/**
 * rdapper converts a date without a time, which .ch sends, to midnight UTC.
 * That is the previous day west of Greenwich, so the date alone is returned.
 */
function restoreEventDate(
  record: DomainRecord,
  timestamp: string | undefined,
): string | null {
  if (!timestamp) return null;
  const date = timestamp.slice(0, 10);
  const isDateOnly = JSON.stringify(record.rawRdap).includes(
    `"eventDate":"${date}"`,
  );
  return isDateOnly ? date : timestamp;
}

function convertRecord(record: DomainRecord, partial: boolean): Registration {
  const { registrant, redacted } = selectRegistrant(
    (record.contacts ?? [])
      .filter(contact => contact.type === 'registrant')
      .flatMap(contact => contact.organization || contact.name || []),
  );
  const created = restoreEventDate(record, record.creationDate);
  const nameservers = normalizeNameservers(
    (record.nameservers ?? []).map(nameserver => nameserver.host),
  );
  return {
    registered:
      record.isRegistered || created !== null || nameservers.length > 0,
    registrar: selectName([record.registrar?.name ?? '']),
    registrant,
    redacted: redacted || (!registrant && record.privacyEnabled === true),
    created,
    expires: restoreEventDate(record, record.expirationDate),
    nameservers,
    partial,
  };
}

/** Parses `registryResponse` and follows its referrals. */
export async function readRdapRegistration(
  network: Network,
  { domain, tld, baseUrl }: RdapQuery,
  registryResponse: Response,
  signal: AbortSignal,
): Promise<Registration> {
  // `signal` goes to the transport only. Given to rdapper, it would discard
  // the registry's data when the deadline interrupts a referral.
  const { record, attempts } = await lookup(domain, {
    rdapOnly: true,
    includeRaw: true,
    timeoutMs: REFERRAL_TIMEOUT_MS,
    maxRdapLinkHops: MAX_REFERRAL_COUNT,
    rdapLinkRels: ['related'],
    customFetch: createRdapFetch(network, registryResponse, signal),
    customBootstrapData: {
      version: '1.0',
      publication: '',
      services: [[[tld], [baseUrl]]],
    },
  });
  if (!record) throw new Error('the RDAP response is unparseable');
  const partial = attempts.some(attempt => !attempt.ok);
  return convertRecord(record, partial);
}
