import proxyAddr from '@fastify/proxy-addr';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { isIPv4, isIPv6 } from 'node:net';

import { ApiError } from './errors';
import { memoizeByAddress } from './memoize';

const IPV6_CLIENT_PREFIX_GROUP_COUNT = 4;

/** Returns Fastify's `trustProxy` predicate, which runs for every hop of a request. */
export function createProxyCheck(
  trustedProxies: string[],
): (address: string) => boolean {
  const isTrusted = proxyAddr.compile(trustedProxies);
  return memoizeByAddress(address => isTrusted(address, 0));
}

/** Returns the client's canonical address. An IPv4-mapped address is unmapped. */
export function getClientAddress(request: FastifyRequest): string {
  const address = request.ip;
  if (isIPv4(address)) return address;
  if (isIPv6(address)) return ipaddr.process(address).toString();
  throw new ApiError('invalid_input', 'X-Forwarded-For must list IP addresses');
}

/** Returns the key for per-client limits: the IPv4 address or the IPv6 /64. */
export function getClientKey(request: FastifyRequest): string {
  const address = getClientAddress(request);
  if (!address.includes(':')) return address;
  const { parts } = ipaddr.IPv6.parse(address);
  return parts.slice(0, IPV6_CLIENT_PREFIX_GROUP_COUNT).join(':');
}
