import type { Route } from '../../types/probes';
import type { DnsProvider } from '../../types/profile';
import type { NetworkState } from '../../types/session';
import type { Tool, ToolPayloads } from '../../types/toolResult';
import type { BackendClient, BackendOptions } from '../backendClient';
import type { ProbeRunner } from '../probeRunner';

/** The services and the connection that one run of a tool uses. */
export interface ToolContext<T extends Tool> extends Required<BackendOptions> {
  probes: ProbeRunner;
  backend: BackendClient;
  dnsProviders: DnsProvider[];
  network: NetworkState;
  route: Route;
  /** Receives the whole payload so far, each time it grows, and any other route that it took. */
  onProgress: (payload: ToolPayloads[T], actualRoute?: Route) => void;
}

export type ToolTask<T extends Tool> = (
  context: ToolContext<T>,
) => Promise<ToolPayloads[T]>;
