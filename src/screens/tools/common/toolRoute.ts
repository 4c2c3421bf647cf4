import {
  selectHasNetwork,
  selectNetwork,
  selectSession,
} from '../../../selectors/sessionSelectors';
import type { RootState } from '../../../store';
import type { Tool } from '../../../types/toolResult';

/** The tunnel carries no ICMP, and the benchmark ranks resolvers for Control. */
const DIRECT_ONLY_TOOLS: Tool[] = ['ping', 'traceroute', 'dnsBenchmark'];

/**
 * How a tool relates to the own-server VPN. `unverified` means that the TUN is
 * open and passes no traffic, so the tool can run only by bypassing it.
 */
export type VpnUsage = 'off' | 'tunnel' | 'bypass' | 'unverified';

export function selectVpnUsage(state: RootState, tool: Tool): VpnUsage {
  const session = selectSession(state);
  const isTunnelOpen = session.mode === 'tunnel' && session.isTunOpen;
  // Without a network nothing is sent, so there is no route to ask about or show.
  if (!isTunnelOpen || !selectHasNetwork(state)) {
    return 'off';
  }
  if (DIRECT_ONLY_TOOLS.includes(tool)) {
    return 'bypass';
  }
  return session.state === 'connected' ? 'tunnel' : 'unverified';
}

/** Returns a key that changes whenever the path that `tool` measures does. */
export function selectPathKey(state: RootState, tool: Tool): string {
  const networkId = selectNetwork(state).id;
  if (DIRECT_ONLY_TOOLS.includes(tool)) {
    return networkId;
  }
  const usage = selectVpnUsage(state, tool);
  const serverId =
    usage === 'tunnel' ? selectSession(state).activeServerId : '';
  return [networkId, usage, serverId].join('/');
}
