import ipaddr from 'ipaddr.js';
import { get, type IncomingMessage } from 'node:http';
import { isIP, type Socket } from 'node:net';
import type { Readable } from 'node:stream';

import type { Network } from './network';

const WHOIS_PORT = 43;
const HTTPS_PORT = 443;
const MAX_RESPONSE_BYTES = 1_000_000;
const MAX_REDIRECT_COUNT = 3;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

const GLOBAL_IPV6_RANGE = ipaddr.IPv6.parseCIDR('2000::/3');
const IPV4_EMBEDDINGS = [
  { range: ipaddr.IPv6.parseCIDR('::ffff:0:0/96'), byteOffset: 12 }, // mapped
  { range: ipaddr.IPv6.parseCIDR('64:ff9b::/96'), byteOffset: 12 }, // NAT64
  { range: ipaddr.IPv6.parseCIDR('2002::/16'), byteOffset: 2 }, // 6to4
];

/** An IPv6 address that embeds an IPv4 address is judged by that address. */
function isGlobalUnicast(text: string): boolean {
  const address = ipaddr.parse(text);
  if (address instanceof ipaddr.IPv4) return address.range() === 'unicast';
  const embedding = IPV4_EMBEDDINGS.find(({ range }) => address.match(range));
  if (!embedding) {
    return address.match(GLOBAL_IPV6_RANGE) && address.range() === 'unicast';
  }
  const { byteOffset } = embedding;
  const octets = address.toByteArray().slice(byteOffset, byteOffset + 4);
  return isGlobalUnicast(octets.join('.'));
}

/** Resolves `host` once and dials only addresses that passed the check. */
async function connectToPublicHost(
  network: Network,
  host: string,
  port: typeof WHOIS_PORT | typeof HTTPS_PORT,
  signal: AbortSignal,
): Promise<Socket> {
  const addresses = isIP(host)
    ? [host]
    : await network.resolveHost(host, signal);
  if (!addresses.every(isGlobalUnicast)) {
    throw new Error('host has an address that is not global unicast');
  }
  const tlsHost = port === HTTPS_PORT ? host : undefined;
  for (const address of addresses) {
    signal.throwIfAborted();
    const socket = await network
      .dialAddress({ address, port, tlsHost }, signal)
      .catch(() => null);
    if (socket) return socket;
  }
  throw new Error('host has no reachable address');
}

async function readText(stream: Readable): Promise<string> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new Error(`response exceeds ${MAX_RESPONSE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString('utf8');
}

/** Sends one RFC 3912 query to port 43 of a public host. */
export async function queryWhoisServer(
  network: Network,
  host: string,
  query: string,
  signal: AbortSignal,
): Promise<string> {
  const socket = await connectToPublicHost(network, host, WHOIS_PORT, signal);
  socket.write(`${query}\r\n`);
  return readText(socket);
}

async function sendHttpsRequest(
  network: Network,
  url: URL,
  signal: AbortSignal,
): Promise<IncomingMessage> {
  if (url.protocol !== 'https:' || url.port !== '') {
    throw new Error(`url must use https on port ${HTTPS_PORT}`);
  }
  const host = url.hostname.replace(/^\[|[\].]$/g, '');
  const socket = await connectToPublicHost(network, host, HTTPS_PORT, signal);
  const options = {
    createConnection: (): Socket => socket,
    path: url.pathname + url.search,
    headers: {
      host: url.host,
      accept: 'application/rdap+json, application/json',
      'user-agent': 'Homeport',
    },
  };
  return new Promise((resolve, reject) => {
    get(options, resolve).on('error', reject);
  });
}

export interface HttpResponse {
  status: number;
  contentType: string;
  body: string;
}

/** Gets `url` from port 443 of a public host. Each redirect is checked again. */
export async function fetchPublicUrl(
  network: Network,
  url: URL,
  signal: AbortSignal,
): Promise<HttpResponse> {
  let currentUrl = url;
  for (let count = 0; count <= MAX_REDIRECT_COUNT; count++) {
    const response = await sendHttpsRequest(network, currentUrl, signal);
    const { statusCode: status = 0, headers } = response;
    const body = await readText(response);
    if (!REDIRECT_STATUSES.includes(status) || !headers.location) {
      return { status, contentType: headers['content-type'] ?? '', body };
    }
    currentUrl = new URL(headers.location, currentUrl);
  }
  throw new Error(`more than ${MAX_REDIRECT_COUNT} redirects`);
}
