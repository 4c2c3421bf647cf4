import { ADDRESSES, HOSTNAMES } from './addresses';
import { OTHER_APP_UIDS, PROTECTED_MARK, UPLINKS } from './phoneSystem';
import type { TestNetwork } from './testNetwork';

export interface Leaks {
  /** Packets from any app but Homeport. */
  appPacketCount: number;
  /** Other packets, except the core's to a VPN server or the network's resolver. */
  otherPacketCount: number;
  /** What the network's resolver was asked, except the names of the VPN servers. */
  queriedNames: string[];
}

export const NO_LEAKS: Leaks = {
  appPacketCount: 0,
  otherPacketCount: 0,
  queriedNames: [],
};

export interface LeakCounter {
  /** Returns what has left the phone on WiFi or mobile data since the start. */
  getLeaks: () => Promise<Leaks>;
}

const { server, ipv4Server } = ADDRESSES;
const { wifi, mobile } = UPLINKS;

const RULES = [
  `oifname != { ${wifi.device}, ${mobile.device} } accept`,
  'icmpv6 type { nd-neighbor-solicit, nd-neighbor-advert, mld2-listener-report } accept',
  `meta skuid ${OTHER_APP_UIDS} counter accept`,
  `ip daddr { ${server.ipv4}, ${ipv4Server.ipv4} } accept`,
  `ip6 daddr ${server.ipv6} accept`,
  `meta mark ${PROTECTED_MARK} ip daddr { ${wifi.dnsServer}, ${mobile.dnsServer} } th dport 53 accept`,
];

/** `directFlows` holds nftables matches for what routing rules let the core send. */
export async function startLeakCounter(
  network: TestNetwork,
  directFlows: string[] = [],
): Promise<LeakCounter> {
  const rules = await network.hosts.phone.addFirewallRules('postrouting', [
    ...RULES,
    ...directFlows.map(match => `${match} accept`),
    'counter',
  ]);
  const earlierQueryCount = network.networkResolver.getQueriedNames().length;
  return {
    getLeaks: async () => {
      const [appPacketCount = NaN, otherPacketCount = NaN] =
        await rules.getPacketCounts();
      const queriedNames = network.networkResolver
        .getQueriedNames()
        .slice(earlierQueryCount)
        .filter(
          name => name !== HOSTNAMES.server && name !== HOSTNAMES.ipv4Server,
        );
      return { appPacketCount, otherPacketCount, queriedNames };
    },
  };
}
