import { ADDRESSES } from './addresses';
import { createHost, type Host } from './host';
import type { Sandbox } from './sandbox';

/**
 * phone ─ wlan0 ─┬─ router ─ wan0 ─ backbone ─┬─ server
 *   │     lan ───┘    │                       ├─ ipv4Server
 *   └──── rmnet0 ─────┘                       └─ destination
 */
const HOST_NAMES = [
  'phone',
  'lan',
  'router',
  'backbone',
  'server',
  'ipv4Server',
  'destination',
] as const;

export type Hosts = Record<(typeof HOST_NAMES)[number], Host>;

/** Android's algorithm, and that of most servers, whatever the machine's default. */
export const ROUTE_OPTIONS = 'congctl cubic';

const { lan, wifiGateway, mobileGateway, server, ipv4Server } = ADDRESSES;

const DESTINATION_HOST_ADDRESSES = [
  ADDRESSES.destination,
  ADDRESSES.secondDestination,
  ADDRESSES.resolver,
  ADDRESSES.secondResolver,
  ADDRESSES.thirdResolver,
  ADDRESSES.unreachable,
].flatMap(({ ipv4, ipv6 }) => [`${ipv4}/25`, `${ipv6}/64`]);

const LINK_COMMANDS = `
link add lan0 netns router type bridge mcast_snooping 0
link add wlan0 netns phone type veth peer name wifi0 netns router
link add eth0 netns lan type veth peer name wired0 netns router
link add rmnet0 netns phone type veth peer name cell0 netns router
link add wan0 netns router type veth peer name wan0 netns backbone
link add eth0 netns server type veth peer name server0 netns backbone
link add eth0 netns ipv4Server type veth peer name server1 netns backbone
link add eth0 netns destination type veth peer name destination0 netns backbone
`;

function configureLink(device: string, ...prefixes: string[]): string[] {
  return [
    ...prefixes.map(prefix => `address add ${prefix} dev ${device}`),
    `link set ${device} up`,
  ];
}

/** The metric leaves room for the routes of the delay relay. */
function addRoute(prefix: string, gateway: string): string {
  return `route add ${prefix} via ${gateway} metric 100 ${ROUTE_OPTIONS}`;
}

const HOST_COMMANDS: Record<keyof Hosts, string[]> = {
  phone: [...configureLink('wlan0'), ...configureLink('rmnet0')],
  lan: [
    ...configureLink('eth0', `${lan.host}/24`),
    addRoute('0.0.0.0/0', lan.router),
  ],
  router: [
    'link set wifi0 master lan0 up',
    'link set wired0 master lan0 up',
    ...configureLink('lan0', `${lan.router}/24`),
    ...configureLink(
      'lan0',
      `${wifiGateway.ipv4}/25`,
      `${wifiGateway.ipv6}/64`,
    ),
    ...configureLink(
      'cell0',
      `${mobileGateway.ipv4}/25`,
      `${mobileGateway.ipv6}/64`,
    ),
    ...configureLink('wan0', '203.0.113.254/30', '2001:db8:6::2/64'),
    addRoute('0.0.0.0/0', '203.0.113.253'),
    addRoute('::/0', '2001:db8:6::1'),
  ],
  backbone: [
    ...configureLink('wan0', '203.0.113.253/30', '2001:db8:6::1/64'),
    ...configureLink('server0', '198.51.100.1/25', '2001:db8:3::1/64'),
    ...configureLink('server1', '198.51.100.129/25'),
    ...configureLink('destination0', '203.0.113.1/25', '2001:db8:5::1/64'),
    addRoute('192.0.2.0/24', '203.0.113.254'),
    addRoute('2001:db8:1::/64', '2001:db8:6::2'),
    addRoute('2001:db8:2::/64', '2001:db8:6::2'),
  ],
  server: [
    ...configureLink('eth0', `${server.ipv4}/25`, `${server.ipv6}/64`),
    addRoute('0.0.0.0/0', '198.51.100.1'),
    addRoute('::/0', '2001:db8:3::1'),
  ],
  ipv4Server: [
    ...configureLink('eth0', `${ipv4Server.ipv4}/25`),
    addRoute('0.0.0.0/0', '198.51.100.129'),
  ],
  destination: [
    ...configureLink('eth0', ...DESTINATION_HOST_ADDRESSES),
    addRoute('0.0.0.0/0', '203.0.113.1'),
    addRoute('::/0', '2001:db8:5::1'),
  ],
};

export async function createHosts(sandbox: Sandbox): Promise<Hosts> {
  const entries = await Promise.all(
    HOST_NAMES.map(async name => [name, await createHost(sandbox, name)]),
  );
  const hosts = Object.fromEntries(entries) as Hosts;
  await hosts.backbone.run(['ip', '-batch', '-'], { input: LINK_COMMANDS });
  await Promise.all([
    ...HOST_NAMES.map(name =>
      hosts[name].run(['ip', '-batch', '-'], {
        input: HOST_COMMANDS[name].join('\n'),
      }),
    ),
    hosts.phone.runScript(
      'sysctl -q net.ipv4.ip_forward=0 net.ipv6.conf.all.forwarding=0',
    ),
    hosts.destination.addFirewallRules('input', [
      `ip daddr ${ADDRESSES.unreachable.ipv4} drop`,
      // Hop limit 255 marks neighbor discovery, which must keep working.
      `ip6 daddr ${ADDRESSES.unreachable.ipv6} ip6 hoplimit != 255 drop`,
    ]),
  ]);
  return hosts;
}
