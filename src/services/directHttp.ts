import axios, {
  AxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { SearchOptions } from '../types/probes';
import type { ProbeRunner } from './probeRunner';

export interface DirectRequestConfig extends AxiosRequestConfig {
  search?: SearchOptions;
}

const DEFAULT_TIMEOUT_MS = 5000;
const DEFAULT_MAX_BYTES = 1_000_000;

/**
 * Returns an axios instance whose GET requests bypass an open TUN, on the core's
 * protected sockets. It follows no redirect. A transport failure is a ProbeError.
 */
export function createDirectHttp(probes: ProbeRunner): AxiosInstance {
  async function sendRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse<string>> {
    const { status, headers, body } = await probes.runProbe(
      'directRequest',
      {
        url: axios.getUri(config),
        headers: config.headers.toJSON(true),
        timeoutMs: config.timeout ?? DEFAULT_TIMEOUT_MS,
        maxBytes: config.maxContentLength ?? DEFAULT_MAX_BYTES,
        search: (config as DirectRequestConfig).search,
      },
      { signal: config.signal as AbortSignal | undefined },
    );
    const response = { status, statusText: '', headers, data: body, config };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(
        `request failed with status ${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        undefined,
        response,
      );
    }
    return response;
  }

  return axios.create({
    adapter: sendRequest,
    timeout: DEFAULT_TIMEOUT_MS,
    maxContentLength: DEFAULT_MAX_BYTES,
  });
}
