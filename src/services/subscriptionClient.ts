import { HttpStatusCode } from 'axios';

import { processInBatches } from '../lib/batches';
import { MAX_SERVER_COUNT } from '../lib/import/limits';
import { parseMetadata } from '../lib/import/metadata';
import { parseSubscription } from '../lib/import/parseSubscription';
import type { ParsedSubscription } from '../lib/import/types';
import { getConfigKey } from '../lib/protocols/fieldValues';
import type { ServerConfig } from '../types/server';
import type { SkippedEntry } from '../types/skippedEntry';
import {
  MAX_STORED_SKIPPED_COUNT,
  type SubscriptionFailureCode,
  type SubscriptionMetadata,
} from '../types/subscription';
import {
  followRedirects,
  type HttpClient,
  type HttpRequest,
  type HttpResponse,
  redirectRequest,
} from './httpRequest';
import { SubscriptionError } from './subscriptionError';

const MAX_LINKED_LIST_COUNT = 8;
const SERVERS_PER_BATCH = 500;
const REJECTED_LINK_STATUSES = [401, 403, 404, 410];
const DEVICE_LIMIT_HEADERS = [
  'x-hwid-max-devices-reached',
  'x-hwid-not-supported',
];

export interface SubscriptionRequest extends HttpRequest {
  /** Reports the parsed part of the body, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface SubscriptionResponse extends ParsedSubscription {
  /** The last request of the redirect chain. */
  finalRequest: HttpRequest;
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
): Promise<SubscriptionResponse> {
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
  return { ...content, finalRequest: response.request };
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

/** A list gets the login and the `x-hwid` only on a host that has received them. */
function getListRequest(
  url: string,
  firstRequest: HttpRequest,
  finalRequest: HttpRequest,
): HttpRequest {
  const sameHostRequest = [firstRequest, finalRequest].find(
    request =>
      URL.canParse(url) && new URL(url).host === new URL(request.url).host,
  );
  return {
    ...redirectRequest(sameHostRequest ?? finalRequest, url),
    clientId: sameHostRequest && finalRequest.clientId,
    getTargetClientId: undefined,
  };
}

/** Every list must load, so that a refresh never drops the servers of one that failed. */
async function fetchLinkedLists(
  http: HttpClient,
  requests: SubscriptionRequest[],
): Promise<
  Pick<ParsedSubscription, 'servers' | 'skipped' | 'providerMessages'>
> {
  const serversByKey = new Map<string, ServerConfig>();
  const skipped: SkippedEntry[] = [];
  const providerMessages: string[] = [];
  for (const request of requests) {
    const content = await fetchContent(http, request);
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
): Promise<SubscriptionResponse> {
  const { listUrls = [], ...content } = await fetchContent(http, request);
  if (listUrls.length === 0 || listUrls.length > MAX_LINKED_LIST_COUNT) {
    checkContent(content);
    return content;
  }
  const { servers, skipped, providerMessages } = await fetchLinkedLists(
    http,
    listUrls.map(url => getListRequest(url, request, content.finalRequest)),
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
