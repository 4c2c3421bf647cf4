import { lookup, type DomainRecord, type FetchLike } from 'rdapper';
import { z } from 'zod';

import type { Network } from './network';
import { fetchPublicUrl, type HttpResponse } from './publicTransport';
import {
  MAX_REFERRAL_COUNT,
  normalizeNameservers,
  selectRegistrant,
  type Registration,
} from './registration';

/** Half of the upstream deadline, so that port 43 can still be tried. */
const REQUEST_TIMEOUT_MS = 2000;

const domainObjectSchema = z.object({ objectClassName: z.literal('domain') });

export interface RdapQuery {
  domain: string;
  tld: string;
  baseUrl: string;
}

/** rdapper would read any JSON as "registered" and any 404 as "not registered". */
function assertRdapResponse({ status, contentType, body }: HttpResponse): void {
  if (status === 404 && !contentType.includes('html')) return;
  if (status !== 200) throw new Error(`RDAP server returned status ${status}`);
  domainObjectSchema.parse(JSON.parse(body));
}

/** Returns a fetch for one lookup: the registry's request, then the referrals. */
function createRdapFetch(network: Network, deadline: AbortSignal): FetchLike {
  let requestCount = 0;
  return async url => {
    requestCount += 1;
    if (requestCount > 1 + MAX_REFERRAL_COUNT) {
      throw new Error(`more than ${MAX_REFERRAL_COUNT} referrals`);
    }
    const response = await fetchPublicUrl(network, new URL(url), deadline);
    assertRdapResponse(response);
    return new Response(response.body, { status: response.status });
  };
}

function convertRecord(record: DomainRecord, partial: boolean): Registration {
  const { registrant, redacted } = selectRegistrant(
    (record.contacts ?? [])
      .filter(contact => contact.type === 'registrant')
      .flatMap(contact => contact.organization || contact.name || []),
  );
  const created = record.creationDate ?? null;
  const nameservers = normalizeNameservers(
    (record.nameservers ?? []).map(nameserver => nameserver.host),
  );
  return {
    registered:
      record.isRegistered || created !== null || nameservers.length > 0,
    registrar: record.registrar?.name ?? null,
    registrant,
    redacted: redacted || (!registrant && record.privacyEnabled === true),
    created,
    expires: record.expirationDate ?? null,
    nameservers,
    partial,
  };
}

/** Returns null if the registry's RDAP server gives no usable response. */
export async function lookupRdap(
  network: Network,
  { domain, tld, baseUrl }: RdapQuery,
  signal: AbortSignal,
): Promise<Registration | null> {
  // `signal` goes to the transport only. Given to rdapper, it would discard
  // the registry's data when the deadline interrupts a referral.
  const { record, attempts } = await lookup(domain, {
    rdapOnly: true,
    timeoutMs: REQUEST_TIMEOUT_MS,
    maxRdapLinkHops: MAX_REFERRAL_COUNT,
    rdapLinkRels: ['related'],
    customFetch: createRdapFetch(network, signal),
    customBootstrapData: {
      version: '1.0',
      publication: '',
      services: [[[tld], [baseUrl]]],
    },
  });
  const partial = attempts.some(attempt => !attempt.ok);
  return record ? convertRecord(record, partial) : null;
}
