import type { Resolver } from '../../src/types/profile';
import { ADDRESSES, HOSTNAMES } from './addresses';
import type { Host } from './host';
import type { Service } from './service';
import type { NetworkBase } from './networkBase';

export interface DnsService extends Service {
  /** Returns the name of each query since the last start, without the final dot. */
  getQueriedNames: () => string[];
}

/** A DNS provider on the destination host, with port 53 and DoH. */
export interface PublicResolver extends DnsService {
  plain: Resolver;
  doh: Resolver & { dohUrl: string };
}

export type ResolverName = 'resolver' | 'secondResolver' | 'thirdResolver';

const { destination, server, ipv4Server } = ADDRESSES;

const BASE_SETTINGS = `
server:
username: ""
chroot: ""
pidfile: ""
use-syslog: no
log-queries: yes
module-config: "iterator"
incoming-num-tcp: 1000
access-control: 0.0.0.0/0 allow
access-control: ::/0 allow
local-zone: "." redirect
local-zone: "example.net." static`;

const BASE_RECORDS = [
  `. A ${destination.ipv4}`,
  `. AAAA ${destination.ipv6}`,
  'example.net. SOA ns.example.net. admin.example.net. 1 3600 600 86400 300',
  `${HOSTNAMES.server}. A ${server.ipv4}`,
  `${HOSTNAMES.server}. AAAA ${server.ipv6}`,
  `${HOSTNAMES.ipv4Server}. A ${ipv4Server.ipv4}`,
  `resolver.example.net. A ${ADDRESSES.resolver.ipv4}`,
  `secondresolver.example.net. A ${ADDRESSES.secondResolver.ipv4}`,
  `thirdresolver.example.net. A ${ADDRESSES.thirdResolver.ipv4}`,
];

export async function startUnbound(
  network: NetworkBase,
  host: Host,
  settings: string[],
): Promise<DnsService> {
  const records = [...BASE_RECORDS, ...network.dnsRecords].map(
    record => `local-data: '${record}'`,
  );
  const configPath = network.writeFile(
    'unbound.conf',
    [BASE_SETTINGS, ...settings, ...records].join('\n'),
  );
  const service = await host.startService(['unbound', '-d', '-c', configPath], {
    readyText: 'start of service',
  });
  return {
    ...service,
    getQueriedNames: () =>
      service.getOutput().match(/\S+(?=\. \S+ IN$)/gm) ?? [],
  };
}

/** Every network already runs `resolver`. The other two start on request. */
export async function startPublicResolver(
  network: NetworkBase,
  name: ResolverName,
): Promise<PublicResolver> {
  const addresses = Object.values(ADDRESSES[name]);
  const service = await startUnbound(network, network.hosts.destination, [
    ...addresses.map(address => `interface: ${address}@53`),
    ...addresses.map(address => `interface: ${address}@443`),
    `tls-service-pem: ${network.certificate.certificatePath}`,
    `tls-service-key: ${network.certificate.keyPath}`,
    'local-zone: "lan." static',
  ]);
  const plain = { id: name, addresses };
  const dohUrl = `https://${name.toLowerCase()}.example.net/dns-query`;
  return { ...service, plain, doh: { ...plain, dohUrl } };
}

/** Starts the resolver that WiFi and mobile data assign to the phone. */
export function startNetworkResolver(
  network: NetworkBase,
  extraSettings: string[] = [],
): Promise<DnsService> {
  return startUnbound(network, network.hosts.router, [
    ...extraSettings,
    `interface: ${ADDRESSES.lan.router}`,
    `interface: ${ADDRESSES.mobileGateway.ipv4}`,
    'local-zone: "lan." static',
    `local-data: '${HOSTNAMES.lanHost}. A ${ADDRESSES.lan.host}'`,
  ]);
}
