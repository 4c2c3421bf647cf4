import type { TestNetwork } from '../testNetwork';
import {
  startShadowsocksServer,
  startTrojanServer,
  startVlessServer,
  startVmessServer,
} from './proxies';
import { startSshServer } from './ssh';
import type { LinkedVpnServer, VpnServerOptions } from './vpnServer';

export * from './proxies';
export * from './ssh';
export * from './vpnServer';
export * from './xray';

const SERVER_STARTERS = {
  vless: startVlessServer,
  vmess: startVmessServer,
  trojan: startTrojanServer,
  shadowsocks: startShadowsocksServer,
  ssh: startSshServer,
};

export type DebianProtocol = keyof typeof SERVER_STARTERS;

/** The protocols that Debian has a server for. */
export const DEBIAN_PROTOCOLS = Object.keys(
  SERVER_STARTERS,
) as DebianProtocol[];

export function startVpnServer(
  network: TestNetwork,
  protocol: DebianProtocol,
  options?: VpnServerOptions,
): Promise<LinkedVpnServer> {
  return SERVER_STARTERS[protocol](network, options);
}
