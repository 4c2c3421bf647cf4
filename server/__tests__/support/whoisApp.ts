import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { connect, createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { listenOnLoopback, startApp } from './testApp';

/** Passes the address check. Only the mock dialer ever receives it. */
export const PUBLIC_ADDRESS = '93.184.215.14';
export const NO_RESPONSE = Symbol('no response');
export const BOOTSTRAP_URL = 'https://data.iana.org/rdap/dns.json';

const DEFAULT_WHOIS_RESPONSES = {
  'whois.iana.org': 'domain: COM\n\nwhois: whois.registry.example\n',
};
const DEFAULT_HTTP_RESPONSES = {
  [BOOTSTRAP_URL]: {
    body: {
      services: [
        [
          ['org', 'uk'],
          ['http://plain.example/', 'https://rdap.registry.example/'],
        ],
      ],
    },
  },
};

function createWhoisServer(response, queries) {
  return createServer(socket =>
    socket.once('data', query => {
      queries.push(query.toString());
      if (response !== NO_RESPONSE) socket.end(response);
    }),
  );
}

function createRdapServer(responses, requestedUrls) {
  return createHttpServer(async (request, response) => {
    const url = `https://${request.headers.host}${request.url}`;
    requestedUrls.push(url);
    if (responses[url] === NO_RESPONSE) return;
    const {
      status = 200,
      headers,
      body,
      delayMs,
    } = responses[url] ?? { status: 500 };
    if (delayMs) await delay(delayMs);
    response.writeHead(status, headers).end(JSON.stringify(body));
  });
}

/**
 * Starts the API with a mock resolver and a dialer that connects only to this
 * test's loopback servers. `whois` and `addresses` are keyed by hostname and
 * `http` by URL. By default .org and .uk have RDAP.
 */
export async function startWhoisApp({ whois, http, addresses = {} } = {}) {
  const queries = [];
  const requestedUrls = [];
  const httpPort = await listenOnLoopback(
    createRdapServer({ ...DEFAULT_HTTP_RESPONSES, ...http }, requestedUrls),
  );
  const whoisResponses = { ...DEFAULT_WHOIS_RESPONSES, ...whois };

  const resolveHost = jest.fn(
    async host => addresses[host] ?? [PUBLIC_ADDRESS],
  );
  const dialAddress = jest.fn(async ({ tlsHost }, signal) => {
    const response = whoisResponses[resolveHost.mock.lastCall[0]];
    if (!tlsHost && response === undefined) throw new Error('ECONNREFUSED');
    const port = tlsHost
      ? httpPort
      : await listenOnLoopback(createWhoisServer(response, queries));
    const socket = connect({ host: '127.0.0.1', port, signal });
    await once(socket, 'connect');
    return socket;
  });

  const { sendRequest } = await startApp({
    whoisNetwork: { resolveHost, dialAddress },
  });
  return {
    queries,
    requestedUrls,
    resolveHost,
    getDialTargets: () => dialAddress.mock.calls.map(([target]) => target),
    lookupDomain: domain =>
      sendRequest(`/whois?domain=${encodeURIComponent(domain)}`),
  };
}

export function createRegistryText(referral = '') {
  return `Domain Name: EXAMPLE.COM
Registrar WHOIS Server: ${referral}
Creation Date: 2011-03-04T05:06:07Z
Registry Expiry Date: 2031-03-04T05:06:07Z
Registrar: Example Registrar
Name Server: NS2.EXAMPLE.NET
Name Server: NS1.EXAMPLE.NET
`;
}

export function createRdapEntity(role, name) {
  return { roles: [role], vcardArray: ['vcard', [['fn', {}, 'text', name]]] };
}

export function createRdapResponse({ referrals = [], ...fields } = {}) {
  return {
    body: {
      objectClassName: 'domain',
      events: [
        { eventAction: 'registration', eventDate: '2011-03-04T05:06:07Z' },
        { eventAction: 'expiration', eventDate: '2031-03-04T05:06:07Z' },
      ],
      entities: [createRdapEntity('registrar', 'Example Registrar')],
      nameservers: [
        { ldhName: 'NS2.EXAMPLE.NET.' },
        { ldhName: 'NS1.EXAMPLE.NET' },
      ],
      links: referrals.map(href => ({ rel: 'related', href })),
      ...fields,
    },
  };
}

/** What both createRegistryText and createRdapResponse describe. */
export const REGISTRY_DATA = {
  registered: true,
  registrar: 'Example Registrar',
  created: '2011-03-04T05:06:07Z',
  expires: '2031-03-04T05:06:07Z',
  nameservers: ['ns1.example.net', 'ns2.example.net'],
};
