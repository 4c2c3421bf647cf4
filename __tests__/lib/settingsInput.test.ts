import fc from 'fast-check';

import { parseInteger } from '../../src/lib/digits';
import {
  formatResolverInput,
  parseResolverInput,
} from '../../src/lib/settings/resolverInput';
import { parseBackendUrl } from '../../src/lib/settings/urlInput';

test.each([
  [' 192.0.2.1 ', '192.0.2.1'],
  ['192.0.2.1,192.0.2.2;\n2001:DB8::1', '192.0.2.1, 192.0.2.2, 2001:db8::1'],
  ['۱۹۲.۰.۲.۱، ۱۹۲.۰.۲.۲', '192.0.2.1, 192.0.2.2'],
  ['[2001:db8::1]:5353', '[2001:db8::1]:5353'],
  ['HTTPS://DNS.example.com', 'https://dns.example.com/dns-query'],
  ['https://dns.example.com:8443/AbC12', 'https://dns.example.com:8443/AbC12'],
])('the resolver input %j is read as %s', (input, expected) => {
  expect(formatResolverInput(parseResolverInput(input))).toBe(expected);
});

test.each([
  '',
  '192.0.2',
  'dns.example.com',
  'http://192.0.2.1/dns-query',
  'tls://192.0.2.1',
  '192.0.2.1, oops',
  'https://user:secret@dns.example.com/',
])('the resolver input %j is refused', input => {
  expect(parseResolverInput(input)).toBeNull();
});

test('a parsed resolver survives formatting and parsing again', () => {
  const input = fc.oneof(
    fc.webUrl({ validSchemes: ['https'] }),
    fc.ipV4(),
    fc.ipV6(),
    fc.string(),
  );
  fc.assert(
    fc.property(input, text => {
      const resolver = parseResolverInput(text);
      expect(
        resolver && parseResolverInput(formatResolverInput(resolver)),
      ).toEqual(resolver);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['api.example.com', 'https://api.example.com'],
  [
    ' https://API.example.com:8443/homeport/ ',
    'https://api.example.com:8443/homeport',
  ],
  ['http://api.example.com', null],
  ['https://api.example.com/?key=1', null],
  ['', null],
])('the backend address %j is read as %s', (input, expected) => {
  expect(parseBackendUrl(input)).toBe(expected);
});

test.each([
  [' 15 ', 15],
  ['۱۵', 15],
  ['١٥', 15],
  ['१५', 15],
  ['0', null],
  ['61', null],
  ['1.5', null],
  ['1e1', null],
  ['', null],
])('the number %j in the range 1-60 is read as %s', (input, expected) => {
  expect(parseInteger(input, 1, 60)).toBe(expected);
});
