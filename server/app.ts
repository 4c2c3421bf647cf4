import rateLimit from '@fastify/rate-limit';
import Fastify, {
  type FastifyInstance,
  type RouteShorthandOptions,
} from 'fastify';
import { z } from 'zod';

import { createProxyCheck, getClientKey } from './clientAddress';
import type { Config } from './config';
import { runWithDeadline } from './deadline';
import { lookupDns } from './dns/lookup';
import { RECORD_TYPES } from './dns/records';
import { ApiError } from './errors';
import { createIpHandler } from './geoip/handler';
import type { IpLookup } from './geoip/lookup';
import { domainNameSchema, parseQuery } from './query';
import { COMMON_HEADERS, sendError, sendParserError } from './responses';
import { registerSpeedRoutes } from './speed/routes';
import { createWhoisLookup } from './whois/lookup';
import type { Network } from './whois/network';

const IDLE_TIMEOUT_MS = 30_000;
const REQUEST_TIMEOUT_MS = 120_000;
const RATE_LIMIT_WINDOW_MS = 60_000;
const RATE_LIMIT_CLIENT_COUNT = 100_000;

const dnsQuerySchema = z.object({
  name: domainNameSchema,
  type: z
    .string('must be given once')
    .toUpperCase()
    .pipe(z.enum(RECORD_TYPES, `must be one of ${RECORD_TYPES.join(', ')}`)),
});

const whoisQuerySchema = z.object({ domain: domainNameSchema });

export interface AppDependencies {
  config: Config;
  lookupIp: IpLookup;
  whoisNetwork: Network;
}

function limitPerMinute(max: number): RouteShorthandOptions {
  return { config: { rateLimit: { max, cache: RATE_LIMIT_CLIENT_COUNT } } };
}

async function registerRateLimit(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    timeWindow: RATE_LIMIT_WINDOW_MS,
    keyGenerator: getClientKey,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { max }) =>
      new ApiError('rate_limited', `the limit is ${max} requests per minute`),
  });
}

function registerLookupRoutes(
  app: FastifyInstance,
  { config, lookupIp, whoisNetwork }: AppDependencies,
): void {
  const lookupWhois = createWhoisLookup(whoisNetwork);

  app.get(
    '/ping',
    limitPerMinute(config.RATE_LIMIT_PING),
    (_request, reply) => {
      reply.code(204).send();
    },
  );
  app.get(
    '/ip',
    limitPerMinute(config.RATE_LIMIT_IP),
    createIpHandler(lookupIp),
  );
  app.get('/dns', limitPerMinute(config.RATE_LIMIT_DNS), request => {
    const question = parseQuery(dnsQuerySchema, request.query);
    return runWithDeadline(signal =>
      lookupDns(question, config.DNS_RESOLVERS, signal),
    );
  });
  app.get('/whois', limitPerMinute(config.RATE_LIMIT_WHOIS), request => {
    const { domain } = parseQuery(whoisQuerySchema, request.query);
    return runWithDeadline(signal => lookupWhois(domain, signal));
  });
}

/** Builds the API. The caller starts listening. */
export async function createApp(
  dependencies: AppDependencies,
): Promise<FastifyInstance> {
  const { config } = dependencies;
  const app = Fastify({
    logger: false,
    trustProxy:
      config.TRUSTED_PROXIES.length > 0 &&
      createProxyCheck(config.TRUSTED_PROXIES),
    connectionTimeout: IDLE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    exposeHeadRoutes: false,
    forceCloseConnections: false,
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: sendParserError,
  });

  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(COMMON_HEADERS);
    done();
  });
  // No body is buffered: /speed/up reads the raw stream.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'no endpoint has this method and path');
  });

  await registerRateLimit(app);
  registerLookupRoutes(app, dependencies);
  registerSpeedRoutes(app, config);
  return app;
}
