import { parseConfig } from '../config';

test('an empty environment listens on loopback and trusts no proxy', () => {
  expect(parseConfig({ PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8080,
    TRUSTED_PROXIES: [],
    RATE_LIMIT_SPEED: 16,
    SPEED_BYTES_PER_HOUR: 10_000_000_000,
  });
});

test('DNS_RESOLVERS accepts both address families, with or without a port', () => {
  const DNS_RESOLVERS = '192.0.2.1, 192.0.2.2:54,2001:db8::1 [2001:db8::2]:55';

  expect(parseConfig({ DNS_RESOLVERS }).DNS_RESOLVERS).toEqual([
    { address: '192.0.2.1', port: 53 },
    { address: '192.0.2.2', port: 54 },
    { address: '2001:db8::1', port: 53 },
    { address: '2001:db8::2', port: 55 },
  ]);
});

test.each([
  ['PORT', '65536'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '10.0.0.0/33'],
  ['DNS_RESOLVERS', 'dns.example'],
  ['DNS_RESOLVERS', '192.0.2.1:0'],
  ['RATE_LIMIT_DNS', '0'],
  ['SPEED_BYTES_PER_HOUR', '10GB'],
])('%s=%s is rejected by name', (name, value) => {
  expect(() => parseConfig({ [name]: value })).toThrow(name);
});
