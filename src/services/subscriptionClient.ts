import { AxiosHeaders, type AxiosInstance, HttpStatusCode } from 'axios';

import { APP_NAME } from '../constants/app';
import { MAX_BODY_BYTES } from '../lib/import/limits';
import { parseSubscription } from '../lib/import/parseSubscription';
import type { ParsedSubscription } from '../lib/import/types';
import type { SubscriptionFailureCode } from '../types/subscription';
import {
  getTransportFailureCode,
  SubscriptionError,
} from './subscriptionError';

const DEFAULT_TIMEOUT_MS = 30_000;
const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const REJECTED_LINK_STATUSES = [401, 403, 404, 410];
const DEVICE_LIMIT_HEADERS = [
  'x-hwid-max-devices-reached',
  'x-hwid-not-supported',
];

export interface SubscriptionRequest {
  url: string;
  clientId: string;
  appVersion: string;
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
  http: AxiosInstance,
  request: SubscriptionRequest,
): Promise<HttpResponse> {
  const { timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  // React Native's AbortController drops the reason by which axios marks a timeout.
  let hasTimedOut = false;
  const timer = setTimeout(() => (hasTimedOut = true), timeoutMs);
  try {
    const { status, headers, data } = await http.get<string>(request.url, {
      headers: {
        Accept: '*/*',
        'User-Agent': `${APP_NAME}/${request.appVersion}`,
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

function resolveRedirect(currentUrl: string, location?: string): string {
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
  return target.href;
}

async function followRedirects(
  http: AxiosInstance,
  request: SubscriptionRequest,
): Promise<HttpResponse> {
  let { url } = request;
  for (let count = 0; count <= MAX_REDIRECT_COUNT; count++) {
    const response = await sendRequest(http, { ...request, url });
    if (!REDIRECT_STATUSES.includes(response.status)) {
      return response;
    }
    url = resolveRedirect(url, response.headers.location);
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

/** Resolves to at least one server. Every rejection is a SubscriptionError. */
export async function fetchSubscription(
  http: AxiosInstance,
  request: SubscriptionRequest,
): Promise<ParsedSubscription> {
  const response = await followRedirects(http, request);
  if (response.status !== HttpStatusCode.Ok) {
    throw new SubscriptionError({
      code: getRefusalCode(response) ?? 'http_status',
      httpStatus: response.status,
    });
  }
  const content = await parseSubscription(response.body, response.headers, {
    signal: request.signal,
    onProgress: request.onProgress,
  });
  if (content.error) {
    const bodyCode =
      content.error === 'cancelled' ? 'unreachable' : content.error;
    throw new SubscriptionError({
      code: getRefusalCode(response) ?? bodyCode,
      providerMessages: content.providerMessages,
    });
  }
  return content;
}
