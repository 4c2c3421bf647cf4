import { type AxiosInstance, type AxiosResponse, isAxiosError } from 'axios';
import { z } from 'zod';

import {
  dnsAnswerSchema,
  type IpInfo,
  ipInfoSchema,
  type WhoisRecord,
  whoisRecordSchema,
} from '../types/backend';
import type { DnsAnswer, DnsRecordType } from '../types/probes';
import type { ToolErrorCode } from '../types/toolResult';
import { ProbeError } from './probeRunner';
import { convertBackendErrorCode, ToolError } from './tools/toolError';

export const BACKEND_TIMEOUT_MS = 5000;
const MAX_RESPONSE_BYTES = 1_000_000;
const TOO_MANY_REQUESTS_STATUS = 429;
const MIN_SERVER_ERROR_STATUS = 500;

const errorBodySchema = z.object({ error: z.object({ code: z.string() }) });

const API_ERROR_CODES = new Map<string | undefined, ToolErrorCode>([
  ['invalid_input', 'invalid_domain'],
  ['unsupported_tld', 'unsupported_tld'],
  ['upstream_failure', 'upstream_failure'],
  ['upstream_timeout', 'upstream_failure'],
]);

export interface BackendOptions {
  backendUrl: string;
  /** Sends the request on the underlying network while a TUN is open. */
  bypassesTun?: boolean;
  signal?: AbortSignal;
}

/** Each call settles within BACKEND_TIMEOUT_MS. A rejection is a ToolError. */
export interface BackendClient {
  getIpInfo: (options: BackendOptions) => Promise<IpInfo>;
  lookupDns: (
    name: string,
    type: DnsRecordType,
    options: BackendOptions,
  ) => Promise<DnsAnswer>;
  lookupWhois: (
    domain: string,
    options: BackendOptions,
  ) => Promise<WhoisRecord>;
}

/** A load balancer in front of the backend sends a status without an error body. */
function classifyResponse({
  status,
  data,
}: AxiosResponse<unknown>): ToolErrorCode {
  if (status === TOO_MANY_REQUESTS_STATUS) {
    return 'rate_limited';
  }
  const body = errorBodySchema.safeParse(data).data;
  return (
    API_ERROR_CODES.get(body?.error.code) ??
    (status >= MIN_SERVER_ERROR_STATUS
      ? 'backend_error'
      : 'backend_bad_response')
  );
}

function classifyError(error: unknown): ToolErrorCode {
  if (error instanceof ProbeError) {
    return convertBackendErrorCode(error.code);
  }
  if (isAxiosError(error) && error.response) {
    return classifyResponse(error.response);
  }
  return error instanceof z.ZodError
    ? 'backend_bad_response'
    : 'backend_unreachable';
}

export function createBackendClient(
  http: AxiosInstance,
  directHttp: AxiosInstance,
): BackendClient {
  async function getJson<T>(
    path: string,
    params: Record<string, string>,
    schema: z.ZodType<T>,
    { backendUrl, bypassesTun, signal }: BackendOptions,
  ): Promise<T> {
    // One deadline covers the name lookup, the connection and the whole body.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, BACKEND_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    try {
      const client = bypassesTun ? directHttp : http;
      const response = await client.get<unknown>(path, {
        baseURL: backendUrl,
        params,
        fetchOptions: { redirect: 'manual' },
        maxContentLength: MAX_RESPONSE_BYTES,
        signal: controller.signal,
      });
      return schema.parse(response.data);
    } catch (error) {
      throw new ToolError(
        controller.signal.aborted ? 'backend_timeout' : classifyError(error),
      );
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    getIpInfo: options => getJson('/ip', {}, ipInfoSchema, options),
    lookupDns: (name, type, options) =>
      getJson('/dns', { name, type }, dnsAnswerSchema, options),
    lookupWhois: (domain, options) =>
      getJson('/whois', { domain }, whoisRecordSchema, options),
  };
}
