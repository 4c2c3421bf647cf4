import type { RouteHandlerMethod } from 'fastify';

import { getClientAddress } from '../clientAddress';
import { memoizeByAddress } from '../memoize';
import { JSON_HEADERS } from '../responses';
import type { IpLookup } from './lookup';

const HEADER_LIST = Object.entries(JSON_HEADERS).flat();

/**
 * Returns the handler of /ip. It writes cached responses directly, because the
 * lookup and Fastify's serialization cost as much as the rest of the request.
 */
export function createIpHandler(lookupIp: IpLookup): RouteHandlerMethod {
  const getResponse = memoizeByAddress(address => {
    const body = JSON.stringify(lookupIp(address));
    const length = String(Buffer.byteLength(body));
    return { body, headers: [...HEADER_LIST, 'content-length', length] };
  });
  return (request, reply) => {
    const { body, headers } = getResponse(getClientAddress(request));
    reply.hijack().raw.writeHead(200, headers).end(body);
  };
}
