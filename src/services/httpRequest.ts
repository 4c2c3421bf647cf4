import {
  AxiosHeaders,
  type AxiosRequestConfig,
  type AxiosResponse,
  type HttpStatusCode,
} from 'axios';

import { APP_NAME } from '../constants/app';
import { MAX_BODY_BYTES } from '../lib/import/limits';
import { isSameProvider } from '../lib/subscriptions/provider';
import { extractLogin } from '../lib/subscriptions/subscriptionUrl';
import {
  getTransportFailureCode,
  SubscriptionError,
} from './subscriptionError';

const DEFAULT_TIMEOUT_MS = 30_000;
const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

export interface HttpClient {
  get: (
    url: string,
    config: AxiosRequestConfig,
  ) => Promise<AxiosResponse<string>>;
}

export interface HttpRequest {
  url: string;
  /** Absent for a request that is not to a provider. */
  clientId?: string;
  /** Gives the `clientId` for a redirect to another provider. Without it, `clientId` follows. */
  getTargetClientId?: (url: string) => string;
  appVersion: string;
  /** Absent means Homeport's name and `appVersion`. */
  userAgent?: string;
  /** The value of the Authorization header, for the origin of `url` only. */
  authorization?: string;
  /** Limits each request of a redirect chain, its body included. */
  timeoutMs?: number;
  /** After an abort, the code of the rejection has no meaning. */
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: HttpStatusCode;
  /** Names are lower case. */
  headers: Record<string, string>;
  body: string;
  request: HttpRequest;
}

async function sendRequest(
  http: HttpClient,
  request: HttpRequest,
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
      request,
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
export function redirectRequest(
  request: HttpRequest,
  location?: string,
): HttpRequest {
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
  const targetClientId = isSameProvider(currentUrl, target.href)
    ? undefined
    : request.getTargetClientId?.(target.href);
  return {
    ...request,
    url: target.href,
    clientId: targetClientId ?? request.clientId,
    authorization: isSameServer ? authorization : undefined,
  };
}

/** Every rejection is a SubscriptionError. */
export async function followRedirects(
  http: HttpClient,
  request: HttpRequest,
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
