import type { SearchOptions } from '../types/probes';
import type { DirectRequestConfig } from './directHttp';
import type { HttpClient } from './httpRequest';
import { ProbeError } from './probeRunner';
import type { Services } from './services';

/**
 * Returns the client for subscription requests. While the tunnel runs they go
 * through it, unless `bypassesTunnel`. Outside it, the core finds a way to the host.
 */
export function createProviderHttp(
  { http, directHttp, tunnel }: Services,
  search: SearchOptions,
  bypassesTunnel = false,
): HttpClient {
  return {
    get: async (url, config) => {
      // The store's snapshot can lag behind a session that the tile started.
      if (!bypassesTunnel && (await tunnel.getSession()).mode === 'tunnel') {
        return http.get(url, config);
      }
      try {
        const directConfig: DirectRequestConfig = { ...config, search };
        return await directHttp.get(url, directConfig);
      } catch (error) {
        const isUnreachable =
          error instanceof ProbeError && error.code === 'unreachable';
        if (bypassesTunnel || !isUnreachable) {
          throw error;
        }
        // Only Android's own client knows the network's HTTP proxy.
        return http.get(url, config);
      }
    },
  };
}
