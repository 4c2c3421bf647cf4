import { ApiError } from '../errors';
import { domainNameSchema } from '../query';
import type { Network } from './network';
import { queryWhoisServer } from './publicTransport';
import { MAX_REFERRAL_COUNT, type Registration } from './registration';
import { findValue, parseFields } from './text/fields';
import { parseWhoisResponse, type WhoisResponse } from './text/response';

const IANA_SERVER = 'whois.iana.org';
const SERVER_CACHE_TTL_MS = 86_400_000;

function formatQuery(server: string, domain: string): string {
  // Without these flags, DENIC omits nameservers and JPRS answers in Japanese.
  if (server === 'whois.denic.de') return `-T dn,ace ${domain}`;
  if (server === 'whois.jprs.jp') return `${domain}/e`;
  return domain;
}

/** Returns the hostname, or null if `text` is an address or names another port. */
function parseServerName(text: string): string | null {
  const hostname = text.replace(/^(whois|https?):\/\/|(:43)?\/?$/gi, '');
  return domainNameSchema.safeParse(hostname).data ?? null;
}

/** The registry's values take precedence; the referral fills in missing ones. */
function mergeRegistrations(
  registry: Registration,
  referral: Registration,
): Registration {
  const registrant = registry.registrant ?? referral.registrant;
  const { nameservers } = registry.nameservers.length > 0 ? registry : referral;
  return {
    ...registry,
    registrar: registry.registrar ?? referral.registrar,
    registrant,
    redacted: !registrant && (registry.redacted || referral.redacted),
    created: registry.created ?? referral.created,
    expires: registry.expires ?? referral.expires,
    nameservers,
  };
}

/**
 * WHOIS over port 43. rdapper's client is not used because it accepts no
 * dialer and does not limit the response size.
 */
export class Port43Client {
  private readonly serverCache = new Map<
    string,
    { server: string | null; expiresAtMs: number }
  >();

  constructor(private readonly network: Network) {}

  /** Returns the registry's server according to IANA, or null if it has none. */
  async findServer(tld: string, signal: AbortSignal): Promise<string | null> {
    const cached = this.serverCache.get(tld);
    if (cached && cached.expiresAtMs > Date.now()) return cached.server;

    const text = await queryWhoisServer(this.network, IANA_SERVER, tld, signal);
    const fields = parseFields(text);
    if (!findValue(fields, ['domain']) && !text.includes('0 objects')) {
      throw new ApiError(
        'upstream_failure',
        'the IANA response is unparseable',
      );
    }
    const server = parseServerName(findValue(fields, ['whois']) ?? '');
    const expiresAtMs = Date.now() + SERVER_CACHE_TTL_MS;
    this.serverCache.set(tld, { server, expiresAtMs });
    return server;
  }

  /** Queries registryServer and follows its referrals. */
  async lookupDomain(
    domain: string,
    registryServer: string,
    signal: AbortSignal,
  ): Promise<Registration> {
    const visitedServers = [registryServer];
    let { registration, referral } = await this.queryServer(
      registryServer,
      domain,
      signal,
    );
    while (referral && visitedServers.length <= MAX_REFERRAL_COUNT) {
      const server = parseServerName(referral);
      if (!server) return { ...registration, partial: true };
      if (visitedServers.includes(server)) break;
      visitedServers.push(server);

      const response = await this.queryServer(server, domain, signal).catch(
        () => null,
      );
      if (!response?.registration.registered) {
        return { ...registration, partial: true };
      }
      registration = mergeRegistrations(registration, response.registration);
      referral = response.referral;
    }
    return registration;
  }

  private async queryServer(
    server: string,
    domain: string,
    signal: AbortSignal,
  ): Promise<WhoisResponse> {
    const query = formatQuery(server, domain);
    const text = await queryWhoisServer(this.network, server, query, signal);
    return parseWhoisResponse(text, domain);
  }
}
