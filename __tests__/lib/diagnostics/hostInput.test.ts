import fc from 'fast-check';
import { isIPv6 } from 'node:net';
import { domainToASCII, URL } from 'node:url';

import { parseHostInput } from '../../../src/lib/diagnostics/hostInput';
import cases from '../../fixtures/host-input.json';

fc.configureGlobal({ seed: 6, numRuns: 500 });

const port = fc.integer({ min: 1, max: 65535 });
const createText = alphabet =>
  fc.string({
    unit: fc.constantFrom(...alphabet),
    minLength: 1,
    maxLength: 14,
  });

test.each(cases)('case $id', ({ input, expected, expectedError }) => {
  expect(parseHostInput(input)).toStrictEqual(
    expected ?? { error: expectedError },
  );
});

test.each([
  ['an upper-case scheme', 'HTTPS://Example.com', { host: 'example.com' }],
  ['a URL inside the query', 'example.com/?u=ss://a', { host: 'example.com' }],
  [
    'a password that holds @',
    'https://a:b@c@example.com',
    { host: 'example.com' },
  ],
  ['Myanmar digits', '၁၉၂.၀.၂.၁:၈၀', { host: '192.0.2.1', port: 80 }],
  ['a soft hyphen', 'exam\u00adple.com', { host: 'example.com' }],
  [
    'a quoted server link',
    '"vless://id@example.com:443"',
    { error: 'unsupported_scheme' },
  ],
  ['a hexadecimal last label', 'example.0x1f', { error: 'invalid_host' }],
  [
    'an octal octet inside IPv6',
    '::ffff:192.0.2.010',
    { error: 'invalid_host' },
  ],
  ['a hostname in brackets', '[example.com]', { error: 'invalid_host' }],
  ['a trailing hyphen in an IDN', 'bü-.example', { error: 'invalid_host' }],
  ['an option and a command', 'example.com;-c', { error: 'invalid_host' }],
  ['an empty port', 'example.com:', { error: 'invalid_port' }],
  ['253 characters', `${'a.'.repeat(126)}b`, { host: `${'a.'.repeat(126)}b` }],
  ['254 characters', `${'a.'.repeat(126)}bc`, { error: 'invalid_host' }],
  ['a megabyte of text', 'ü'.repeat(1_000_000), { error: 'invalid_host' }],
])('parseHostInput handles %s', (_description, input, expected) => {
  expect(parseHostInput(input)).toStrictEqual(expected);
});

test('a Persian name keeps its zero-width non-joiner and its digits', () => {
  const name = 'می\u200cخواهم۱.example';

  expect(parseHostInput(name)).toEqual({ host: domainToASCII(name) });
});

test("international names agree with Node's UTS 46 implementation", () => {
  const label = fc.oneof(
    ...['aZüÉßİ', 'ΣσςΟΆ', 'яЁї', '例えﾃ한'].map(createText),
  );
  fc.assert(
    fc.property(label, text => {
      const name = `${text}.example`;
      expect(parseHostInput(name)).toEqual({ host: domainToASCII(name) });
    }),
  );
});

test("IPv6 output agrees with Node's URL serializer", () => {
  const groups = fc.array(fc.constantFrom('0', '0000', '01', 'DB8'), {
    minLength: 8,
    maxLength: 8,
  });
  fc.assert(
    fc.property(groups, parts => {
      const address = parts.join(':');
      const { hostname } = new URL(`http://[${address}]`);
      expect(parseHostInput(address)).toEqual({ host: hostname.slice(1, -1) });
    }),
  );
});

test('text with several colons is accepted exactly when Node calls it IPv6', () => {
  fc.assert(
    fc.property(createText([':', ':', '1:', '0', 'abc']), text => {
      fc.pre(text.split(':').length > 2);
      expect('host' in parseHostInput(text)).toBe(isIPv6(text));
    }),
    { numRuns: 3000 },
  );
});

test('a URL yields only its host and port', () => {
  const host = fc.oneof(fc.domain(), fc.ipV4());
  fc.assert(
    fc.property(host, port, fc.webPath(), (name, number, path) => {
      const url = `https://user:secret@${name}:${number}${path}`;
      expect(parseHostInput(url)).toEqual({ host: name, port: number });
    }),
  );
});

test('arbitrary text is refused or yields a host that parses to itself', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    createText('a1۲ü.-_:/@[]'),
  );
  fc.assert(
    fc.property(text, input => {
      const { host } = parseHostInput(input);
      return host === undefined || parseHostInput(host).host === host;
    }),
  );
});
