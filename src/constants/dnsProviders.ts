import type { DnsProvider } from '../types/profile';
import type { DnsProviderId } from '../types/settings';

/** The unfiltered endpoints of each provider. The order breaks ranking ties. */
export const DNS_PROVIDERS: DnsProvider[] = [
  {
    id: 'cloudflare',
    name: 'Cloudflare',
    addresses: [
      '1.1.1.1',
      '1.0.0.1',
      '2606:4700:4700::1111',
      '2606:4700:4700::1001',
    ],
    dohUrl: 'https://cloudflare-dns.com/dns-query',
  },
  {
    id: 'google',
    name: 'Google',
    addresses: [
      '8.8.8.8',
      '8.8.4.4',
      '2001:4860:4860::8888',
      '2001:4860:4860::8844',
    ],
    dohUrl: 'https://dns.google/dns-query',
  },
  {
    id: 'quad9',
    name: 'Quad9',
    addresses: ['9.9.9.10', '149.112.112.10', '2620:fe::10', '2620:fe::fe:10'],
    dohUrl: 'https://dns10.quad9.net/dns-query',
  },
  {
    id: 'controld',
    name: 'Control D',
    addresses: ['76.76.2.0', '76.76.10.0', '2606:1a40::', '2606:1a40:1::'],
    dohUrl: 'https://freedns.controld.com/p0',
  },
  {
    id: 'adguard',
    name: 'AdGuard',
    addresses: [
      '94.140.14.140',
      '94.140.14.141',
      '2a10:50c0::1:ff',
      '2a10:50c0::2:ff',
    ],
    dohUrl: 'https://unfiltered.adguard-dns.com/dns-query',
  },
];

/** Two providers, because some servers cannot reach one of them. */
export const DEFAULT_TUNNEL_PROVIDER_IDS: DnsProviderId[] = [
  'cloudflare',
  'google',
];
