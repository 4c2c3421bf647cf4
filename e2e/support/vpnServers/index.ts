import type { TestNetwork } from '../testNetwork';
import { startAnyTlsServer } from './anytls';
import {
  startShadowsocksServer,
  startTrojanServer,
  startVlessServer,
  startVmessServer,
} from './proxies';
import { startSshServer } from './ssh';
import { startSshBehindHttpProxy, startSshBehindWebSocket } from './sshFronts';
import type { LinkedVpnServer, VpnServerOptions } from './vpnServer';
import { startWireGuardServer } from './wireguard';

export * from './proxies';
export * from './ssh';
export * from './sshFronts';
export * from './vpnServer';
export * from './wireguard';
export * from './xray';

const DEBIAN_STARTERS = {
  vless: startVlessServer,
  vmess: startVmessServer,
  trojan: startTrojanServer,
  shadowsocks: startShadowsocksServer,
  ssh: startSshServer,
};

export type DebianProtocol = keyof typeof DEBIAN_STARTERS;

/** The proxy protocols that Debian has a server for. */
export const DEBIAN_PROTOCOLS = Object.keys(
  DEBIAN_STARTERS,
) as DebianProtocol[];

const SERVER_STARTERS = {
  ...DEBIAN_STARTERS,
  wireguard: startWireGuardServer,
  anytls: startAnyTlsServer,
  'ssh+ws': startSshBehindWebSocket,
  'ssh+httpconnect': startSshBehindHttpProxy,
};

export type ServerKind = keyof typeof SERVER_STARTERS;

/** Every server that `startVpnServer` runs. We wrote none of them. */
export const SERVER_KINDS = Object.keys(SERVER_STARTERS) as ServerKind[];

export function startVpnServer(
  network: TestNetwork,
  kind: ServerKind,
  options?: VpnServerOptions,
): Promise<LinkedVpnServer> {
  return SERVER_STARTERS[kind](network, options);
}
