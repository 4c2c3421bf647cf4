export const FAMILIES = ['ipv4', 'ipv6'] as const;
export type Family = (typeof FAMILIES)[number];

/** Nothing translates addresses, so a destination sees the ones listed here. */
export const ADDRESSES = {
  wifi: { ipv4: '192.0.2.2', ipv6: '2001:db8:1::2' },
  wifiGateway: { ipv4: '192.0.2.1', ipv6: '2001:db8:1::1' },
  mobile: { ipv4: '192.0.2.130', ipv6: '2001:db8:2::2' },
  mobileGateway: { ipv4: '192.0.2.129', ipv6: '2001:db8:2::1' },
  /** The private subnet on the WiFi link. */
  lan: { router: '192.168.1.1', phone: '192.168.1.2', host: '192.168.1.20' },
  server: { ipv4: '198.51.100.2', ipv6: '2001:db8:3::2' },
  ipv4Server: { ipv4: '198.51.100.130' },
  destination: { ipv4: '203.0.113.2', ipv6: '2001:db8:5::2' },
  /** Further addresses of the destination host. */
  secondDestination: { ipv4: '203.0.113.3', ipv6: '2001:db8:5::3' },
  resolver: { ipv4: '203.0.113.53', ipv6: '2001:db8:5::53' },
  secondResolver: { ipv4: '203.0.113.54', ipv6: '2001:db8:5::54' },
  thirdResolver: { ipv4: '203.0.113.55', ipv6: '2001:db8:5::55' },
  /** The destination host drops every packet to these. */
  unreachable: { ipv4: '203.0.113.66', ipv6: '2001:db8:5::66' },
};

/** Every name outside example.net and `invalid` resolves to the destination. */
export const HOSTNAMES = {
  server: 'vpn.example.net',
  ipv4Server: 'vpn4.example.net',
  destination: 'www.example.com',
  backend: 'api.example.com',
  missing: 'missing.example.net',
  /** Known only to the resolver of the phone's own network. */
  lanHost: 'printer.lan',
};

/** The HTTPS port of this address proves a server's internet access. */
export const PROBE_HOSTS = [
  {
    hostname: 'probe.example.com',
    addresses: Object.values(ADDRESSES.secondDestination),
  },
];

export function formatEndpoint(host: string, port: number): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}
