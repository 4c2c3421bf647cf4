import {
  AxiosHeaders,
  type AxiosRequestConfig,
  type AxiosResponse,
  HttpStatusCode,
} from 'axios';

import { APP_NAME } from '../constants/app';
import { processInBatches } from '../lib/batches';
import { MAX_BODY_BYTES, MAX_SERVER_COUNT } from '../lib/import/limits';
import { parseMetadata } from '../lib/import/metadata';
import { parseSubscription } from '../lib/import/parseSubscription';
import type { ParsedSubscription } from '../lib/import/types';
import { getConfigKey } from '../lib/protocols/fieldValues';
import { extractLogin } from '../lib/subscriptions/subscriptionUrl';
import type { ServerConfig } from '../types/server';
import type { SkippedEntry } from '../types/skippedEntry';
import {
  MAX_STORED_SKIPPED_COUNT,
  type SubscriptionFailureCode,
  type SubscriptionMetadata,
} from '../types/subscription';
import {
  getTransportFailureCode,
  SubscriptionError,
} from './subscriptionError';

const DEFAULT_TIMEOUT_MS = 30_000;
const MAX_REDIRECT_COUNT = 5;
const MAX_LINKED_LIST_COUNT = 8;
const SERVERS_PER_BATCH = 500;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const REJECTED_LINK_STATUSES = [401, 403, 404, 410];
const DEVICE_LIMIT_HEADERS = [
  'x-hwid-max-devices-reached',
  'x-hwid-not-supported',
];

export interface HttpClient {
  get: (
    url: string,
    config: AxiosRequestConfig,
  ) => Promise<AxiosResponse<string>>;
}

export interface SubscriptionRequest {
  url: string;
  /** Absent for a request that is not to a provider. */
  clientId?: string;
  appVersion: string;
  /** Absent means Homeport's name and `appVersion`. */
  userAgent?: string;
  /** The value of the Authorization header, for the origin of `url` only. */
  authorization?: string;
  /** Limits each request of a redirect chain, its body included. */
  timeoutMs?: number;
  /** After an abort, the code of the rejection has no meaning. */
  signal?: AbortSignal;
  /** Reports the parsed part of the body, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

interface HttpResponse {
  status: HttpStatusCode;
  /** Names are lower case. */
  headers: Record<string, string>;
  body: string;
}

async function sendRequest(
  http: HttpClient,
  request: SubscriptionRequest,
): Promise<HttpResponse> {
  const { timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  // React Native's AbortController drops the reason by which axios marks a timeout.
  let hasTimedOut = false;
  const timer = setTimeout(() => (hasTimedOut = true), timeoutMs);
  try {
    const { status, headers, data } = await http.get(request.url, {
      headers: {
        Accept: '*/*',
        'User-Agent': request.userAgent ?? `${APP_NAME}/${request.appVersion}`,
        Authorization: request.authorization,
        'x-hwid': request.clientId,
      },
      responseType: 'text',
      maxRedirects: 0,
      maxContentLength: MAX_BODY_BYTES,
      timeout: timeoutMs,
      signal: request.signal,
      validateStatus: () => true,
    });
    return {
      status,
      headers: AxiosHeaders.from(headers as AxiosHeaders).toJSON(true),
      body: data,
    };
  } catch (error) {
    throw new SubscriptionError({
      code: hasTimedOut ? 'timeout' : getTransportFailureCode(error),
    });
  } finally {
    clearTimeout(timer);
  }
}

/** Returns the request for `location`. A login goes only to its own server. */
function redirectRequest(
  request: SubscriptionRequest,
  location?: string,
): SubscriptionRequest {
  const { url: currentUrl, authorization } = {
    ...request,
    ...extractLogin(request.url),
  };
  const target =
    location && URL.canParse(location, currentUrl)
      ? new URL(location, currentUrl)
      : null;
  if (target?.protocol !== 'https:' && target?.protocol !== 'http:') {
    throw new SubscriptionError({ code: 'invalid_redirect' });
  }
  if (currentUrl.startsWith('https:') && target.protocol === 'http:') {
    throw new SubscriptionError({ code: 'insecure_redirect' });
  }
  const isSameServer = target.host === new URL(currentUrl).host;
  return {
    ...request,
    url: target.href,
    authorization: isSameServer ? authorization : undefined,
  };
}

/** Every rejection is a SubscriptionError. */
export async function followRedirects(
  http: HttpClient,
  request: SubscriptionRequest,
): Promise<HttpResponse> {
  let current = request;
  for (let count = 0; count <= MAX_REDIRECT_COUNT; count++) {
    const response = await sendRequest(http, {
      ...current,
      ...extractLogin(current.url),
    });
    if (!REDIRECT_STATUSES.includes(response.status)) {
      return response;
    }
    current = redirectRequest(current, response.headers.location);
  }
  throw new SubscriptionError({ code: 'invalid_redirect' });
}

/** Returns the cause that the status or a header states, if any. */
function getRefusalCode({
  status,
  headers,
}: HttpResponse): SubscriptionFailureCode | null {
  if (DEVICE_LIMIT_HEADERS.some(name => headers[name] === 'true')) {
    return 'device_limit';
  }
  return REJECTED_LINK_STATUSES.includes(status) ? 'link_rejected' : null;
}

/** Returns what a response without servers tells the user, if anything. */
function getFailureMetadata({
  usedBytes,
  totalBytes,
  expiresAt,
  announcement,
  supportUrl,
}: SubscriptionMetadata): SubscriptionMetadata | undefined {
  const metadata = {
    usedBytes,
    totalBytes,
    expiresAt,
    announcement,
    supportUrl,
  };
  return Object.values(metadata).some(value => value !== undefined)
    ? metadata
    : undefined;
}

async function fetchContent(
  http: HttpClient,
  request: SubscriptionRequest,
): Promise<ParsedSubscription> {
  const response = await followRedirects(http, request);
  const refusalCode = getRefusalCode(response);
  if (response.status !== HttpStatusCode.Ok) {
    throw new SubscriptionError({
      code: refusalCode ?? 'http_status',
      httpStatus: response.status,
      metadata: getFailureMetadata(
        parseMetadata(Object.entries(response.headers)),
      ),
    });
  }
  const content = await parseSubscription(response.body, response.headers, {
    signal: request.signal,
    onProgress: request.onProgress,
  });
  if (content.error && refusalCode) {
    throw new SubscriptionError({
      code: refusalCode,
      providerMessages: content.providerMessages,
      metadata: getFailureMetadata(content),
    });
  }
  return content;
}

function checkContent(content: ParsedSubscription): void {
  const { error, providerMessages, skipped } = content;
  if (error) {
    throw new SubscriptionError({
      code: error === 'cancelled' ? 'unreachable' : error,
      providerMessages,
      metadata: getFailureMetadata(content),
      skipped:
        error === 'no_supported_servers'
          ? skipped.slice(0, MAX_STORED_SKIPPED_COUNT)
          : undefined,
    });
  }
}

/** Every list must load, so that a refresh never drops the servers of one that failed. */
async function fetchLinkedLists(
  http: HttpClient,
  request: SubscriptionRequest,
  listUrls: string[],
): Promise<
  Pick<ParsedSubscription, 'servers' | 'skipped' | 'providerMessages'>
> {
  const serversByKey = new Map<string, ServerConfig>();
  const skipped: SkippedEntry[] = [];
  const providerMessages: string[] = [];
  for (const url of listUrls) {
    const isSameHost =
      URL.canParse(url) && new URL(url).host === new URL(request.url).host;
    const content = await fetchContent(http, {
      ...redirectRequest(request, url),
      clientId: isSameHost ? request.clientId : undefined,
    });
    checkContent(content);
    await processInBatches(content.servers, SERVERS_PER_BATCH, server =>
      serversByKey.set(getConfigKey(server), server),
    );
    skipped.push(...content.skipped);
    providerMessages.push(...content.providerMessages);
    if (serversByKey.size > MAX_SERVER_COUNT) {
      throw new SubscriptionError({ code: 'too_many_servers' });
    }
  }
  return { servers: [...serversByKey.values()], skipped, providerMessages };
}

/** Resolves to at least one server. Every rejection is a SubscriptionError. */
export async function fetchSubscription(
  http: HttpClient,
  request: SubscriptionRequest,
): Promise<ParsedSubscription> {
  const { listUrls = [], ...content } = await fetchContent(http, request);
  if (listUrls.length === 0 || listUrls.length > MAX_LINKED_LIST_COUNT) {
    checkContent(content);
    return content;
  }
  const { servers, skipped, providerMessages } = await fetchLinkedLists(
    http,
    request,
    listUrls,
  );
  const ownSkipped = content.skipped.filter(
    ({ reason }) => reason !== 'linked_list',
  );
  return {
    ...content,
    error: undefined,
    servers,
    skipped: ownSkipped.concat(skipped),
    providerMessages: content.providerMessages.concat(providerMessages),
  };
}
