import { randomUUID } from 'node:crypto';

import { buildRoutingRules } from '../../src/lib/routing/buildRoutingRules';
import type { SessionProfile } from '../../src/types/profile';
import {
  DEFAULT_ROUTING,
  type Routing,
  ROUTING_RULES_BLOB,
} from '../../src/types/routing';
import { ADDRESSES } from './addresses';
import { startDestination } from './destination';
import type { Phone } from './phone';
import type { TestNetwork } from './testNetwork';

/** The country data places these addresses in Iran. Here they exist only in the test network. */
export const LOCAL_SITE = {
  hostname: 'bank.example.net',
  ipv4: '5.112.0.2',
  ipv6: '2a01:5ec0::2',
};

export const LOCAL_SITE_RECORDS = [
  `${LOCAL_SITE.hostname}. A ${LOCAL_SITE.ipv4}`,
  `${LOCAL_SITE.hostname}. AAAA ${LOCAL_SITE.ipv6}`,
];

/** Serves DESTINATION_PORTS on LOCAL_SITE, to every host but the VPN server. */
export async function startLocalSite(network: TestNetwork): Promise<void> {
  const { backbone, destination } = network.hosts;
  const { ipv4, ipv6 } = LOCAL_SITE;
  await Promise.all([
    destination.runScript(`
      ip address add ${ipv4} dev eth0
      ip address add ${ipv6} dev eth0 nodad`),
    backbone.runScript(`
      ip route add ${ipv4} via ${ADDRESSES.destination.ipv4}
      ip route add ${ipv6} via ${ADDRESSES.destination.ipv6}`),
    destination.addFirewallRules('input', [
      `ip saddr ${ADDRESSES.server.ipv4} ip daddr ${ipv4} reject`,
      `ip6 saddr ${ADDRESSES.server.ipv6} ip6 daddr ${ipv6} reject`,
    ]),
  ]);
  await startDestination(network, destination, [ipv4, ipv6]);
}

export function formatRulesBlob(routing: Partial<Routing>): string {
  return JSON.stringify(
    buildRoutingRules({ ...DEFAULT_ROUTING, ...routing }, {}, []),
  );
}

/** Stores `rulesBlob` as the app does, and returns `profile` with its revision. */
export async function storeRules(
  phone: Phone,
  profile: SessionProfile,
  rulesBlob: string,
): Promise<SessionProfile> {
  await phone.nativeCore.writeBlob(ROUTING_RULES_BLOB, rulesBlob);
  return { ...profile, routingRevision: randomUUID() };
}
