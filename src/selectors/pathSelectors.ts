import { CUSTOM_RESOLVER_ID } from '../lib/settings/resolverInput';
import { isHomeOnlyServer } from '../lib/servers/homeOnly';
import { selectCurrentServer } from './serverSelectors';
import {
  selectHasNetwork,
  selectNetwork,
  selectSession,
  selectTunnelFailure,
  selectTunnelState,
} from './sessionSelectors';
import { selectControlSettings } from './settingsSelectors';
import type { RootState } from '../store';
import type { Tool } from '../types/toolResult';

/** No tunnel reports the hops of a path, and the benchmark ranks resolvers for Control. */
const DIRECT_ONLY_TOOLS: Tool[] = ['traceroute', 'dnsBenchmark'];

/** Only WireGuard carries pings. With a home-only server, the internet is reached directly. */
function selectIsDirectOnly(state: RootState, tool: Tool): boolean {
  const server = selectCurrentServer(state);
  return tool === 'ping'
    ? server?.protocol !== 'wireguard'
    : DIRECT_ONLY_TOOLS.includes(tool) || isHomeOnlyServer(server);
}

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
  if (selectIsDirectOnly(state, tool)) {
    return 'bypass';
  }
  return session.state === 'connected' ? 'tunnel' : 'unverified';
}

/** Returns a key that changes whenever the path that `tool` measures does. */
export function selectPathKey(state: RootState, tool: Tool): string {
  const networkId = selectNetwork(state).id;
  if (selectIsDirectOnly(state, tool)) {
    return networkId;
  }
  const usage = selectVpnUsage(state, tool);
  const serverId =
    usage === 'tunnel' ? selectSession(state).activeServerId : '';
  return [networkId, usage, serverId].join('/');
}

/**
 * Returns a key that changes whenever a finished result may no longer hold. It
 * also covers changes that leave the path of a running tool intact.
 */
export function selectConnectionKey(state: RootState): string {
  const { isValidated, isCaptivePortal } = selectNetwork(state);
  const isLimited =
    selectTunnelState(state) === 'connected' &&
    selectTunnelFailure(state) !== undefined;
  const pathKey = selectPathKey(state, 'diagnose');
  return [pathKey, isValidated, isCaptivePortal, isLimited].join('/');
}

/** Returns a key that changes with the resolver that Control gives to `tool`. */
export function selectControlDnsKey(state: RootState, tool: Tool): string {
  const { resolver } = selectSession(state);
  // The benchmark queries each resolver itself.
  if (!resolver || tool === 'dnsBenchmark') {
    return '';
  }
  return resolver.id === CUSTOM_RESOLVER_ID
    ? selectControlSettings(state).customDns
    : resolver.id;
}
