import {
  findUnusableHost,
  parseResolverInput,
} from '../../src/lib/settings/resolverInput';

test.each([
  ['0.0.0.0', '0.0.0.0'],
  ['192.0.2.53, 224.0.0.1', '224.0.0.1'],
  ['255.255.255.255:53', '255.255.255.255'],
  ['::', '::'],
  ['[ff02::fb]:5353', 'ff02::fb'],
  ['https://x', 'x'],
  ['https://0.0.0.0/dns-query', '0.0.0.0'],
  ['127.0.0.53, 192.168.1.1, fd00::1', undefined],
  ['https://dns.example.com/dns-query', undefined],
  ['https://[2001:db8::53]/dns-query', undefined],
])('the unusable host of %s is %s', (text, expectedHost) => {
  expect(findUnusableHost(parseResolverInput(text))).toBe(expectedHost);
});
