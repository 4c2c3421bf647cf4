import { APP_PACKAGE_NAME } from '../../src/constants/app';
import type {
  ControlProfile,
  SessionProfile,
  SystemText,
  TunnelProfile,
} from '../../src/types/profile';
import type { Server } from '../../src/types/server';
import { HOSTNAMES, PROBE_HOSTS } from './addresses';
import type { TestNetwork } from './testNetwork';

export const SYSTEM_TEXT: SystemText = {
  appName: 'Homeport',
  channelName: 'VPN status',
  disconnected: 'Disconnected',
  connecting: 'Connecting',
  connected: 'Connected',
  reconnecting: 'Reconnecting',
  error: 'Error',
  trafficBlocked: 'Traffic is blocked',
  connectionFrozen: 'The network freezes connections',
  confirmFingerprint: 'Confirm the fingerprint',
  failedOver: 'Switched to',
  controlOn: 'Control is on',
  controlSummary: 'DNS and app rules apply',
  disconnect: 'Disconnect',
  retry: 'Retry',
  turnOff: 'Turn off',
  online: 'Online',
  offline: 'Offline',
};

/** Returns a Control profile with the network's DoH resolver and no app rule. */
export function createControlProfile(
  network: TestNetwork,
  settings: Partial<ControlProfile> = {},
): SessionProfile {
  return {
    formatVersion: 1,
    mode: 'control',
    tunnel: null,
    control: {
      resolvers: [network.resolver.doh],
      appMode: 'off',
      apps: [],
      ...settings,
    },
    appPackageName: APP_PACKAGE_NAME,
    backendUrl: `https://${HOSTNAMES.missing}`,
    text: SYSTEM_TEXT,
  };
}

/** Returns a tunnel profile with the app's defaults and the network's resolver. */
export function createTunnelProfile(
  network: TestNetwork,
  server: Server,
  settings: Partial<TunnelProfile> = {},
): SessionProfile {
  return {
    ...createControlProfile(network),
    mode: 'tunnel',
    tunnel: {
      server,
      failoverServers: [],
      autoReconnect: true,
      lanBypass: false,
      splitMode: 'off',
      splitApps: [],
      resolvers: [network.resolver.plain],
      probeHosts: PROBE_HOSTS,
      ...settings,
    },
  };
}
