import { writeFileSync } from 'node:fs';

import { APP_PACKAGE_NAME } from '../../src/constants/app';
import type { Runner } from './host';
import type { VpnInterface } from './linuxHost';
import { HOMEPORT_UID } from './phoneSystem';
import type { TestNetwork } from './testNetwork';

/** The installed apps. Root, as in `hosts.phone.run`, is outside every VPN. */
export const APPS = {
  homeport: { packageName: APP_PACKAGE_NAME, uid: HOMEPORT_UID },
  browser: { packageName: 'org.example.browser', uid: 10001 },
  game: { packageName: 'org.example.game', uid: 10002 },
  mail: { packageName: 'org.example.mail', uid: 10003 },
};

export type AppName = keyof typeof APPS;

/** Longer than any nameserver line. */
const RESOLV_CONF_LENGTH = 64;

export interface InstalledApps {
  runners: Record<AppName, Runner>;
  /** Gives each app the DNS server of its default network, as Android does. */
  assignDnsServers: (networkDnsServer: string, vpn?: VpnInterface) => void;
}

export function installApps(network: TestNetwork): InstalledApps {
  const apps = Object.entries(APPS).map(([name, { uid }]) => {
    const resolvConfPath = network.writeFile('resolv.conf', '');
    const bindMounts = { '/etc/resolv.conf': resolvConfPath };
    const runner = network.hosts.phone.createRunner({ uid, bindMounts });
    return { name, uid, resolvConfPath, runner };
  });
  return {
    runners: Object.fromEntries(
      apps.map(({ name, runner }) => [name, runner]),
    ) as InstalledApps['runners'],
    assignDnsServers: (networkDnsServer, vpn) => {
      for (const { uid, resolvConfPath } of apps) {
        const address = vpn?.uidRanges.some(
          ({ first, last }) => first <= uid && uid <= last,
        )
          ? vpn.config.dnsServers[0]
          : networkDnsServer;
        // Overwriting without truncation never shows a running app an empty file.
        const content = `nameserver ${address}`.padEnd(
          RESOLV_CONF_LENGTH,
          '\n',
        );
        writeFileSync(resolvConfPath, content, { flag: 'r+' });
      }
    },
  };
}
