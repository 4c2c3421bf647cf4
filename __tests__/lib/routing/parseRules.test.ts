import fc from 'fast-check';
import { BlockList } from 'node:net';

import { getCountryRules } from '../../../src/lib/routing/countries';
import { MAX_LIST_RULE_COUNT } from '../../../src/lib/routing/limits';
import { parseRules } from '../../../src/lib/routing/parseRules';
import { formatRuleText } from '../../../src/lib/routing/ruleText';
import {
  formatRuleTarget,
  parseTarget,
} from '../../../src/lib/routing/targets';

const SEEDED = { seed: 17, numRuns: 200 };

const parseTyped = text => parseRules({ text, route: 'direct', isTyped: true });
const parseList = (lines, route = 'direct') =>
  parseRules({ text: lines.join('\r\n'), route, isTyped: false });
const getTargets = ({ rules }) => rules.map(rule => rule.target);

test.each([
  ['bank.example', ['bank.example']],
  ['  Bank.Example.  ', ['bank.example']],
  ['\u200fbank.example\u200e', ['bank.example']],
  ['*.bank.example', ['bank.example']],
  ['https://my.bank.example:8443/login?a=1,2#top', ['my.bank.example']],
  ['bank.example/login', ['bank.example']],
  ['a.example, b.example، c.example', ['a.example', 'b.example', 'c.example']],
  ['1. "a.example"', ['a.example']],
  ['пример.рф', ['xn--e1afmkfd.xn--p1ai']],
  ['ir', ['ir']],
  ['рф', ['xn--p1ai']],
  ['lan', ['lan']],
  ['.com', ['com']],
  ['192.0.2.7', ['192.0.2.7/32']],
  ['192.0.2.7 192.0.2.8', ['192.0.2.7/32', '192.0.2.8/32']],
  ['192.0.2.7, a.example', ['192.0.2.7/32', 'a.example']],
  ['۱۹۲.۰.۲.۰/۲۴', ['192.0.2.0/24']],
  ['192.168.1.77/24', ['192.168.1.0/24']],
  ['192.168.1.0/255.255.255.0', ['192.168.1.0/24']],
  ['192.168.1.0 255.255.255.0', ['192.168.1.0/24']],
  [
    'domain:a.example, full:b.example, geoip:ir',
    ['a.example', 'full:b.example', 'geoip:IR'],
  ],
  ['domain:a.example:@ads,@cn', ['a.example']],
  ['a.example @cn # note', ['a.example']],
  ['||a.example^', ['a.example']],
  ['server=/a.example/192.0.2.53', ['a.example']],
  ['192.0.2.4 - 192.0.2.8', ['192.0.2.4/30', '192.0.2.8/32']],
  ['http://192.168.1.1/24', ['192.168.1.1/32']],
  ['0.0.0.0/0', ['0.0.0.0/0']],
  ['2001:DB8::1/32', ['2001:db8::/32']],
  ['http://[2001:db8::1]:8080/', ['2001:db8::1/128']],
])('the typed text %j gives %j', async (text, expected) => {
  expect(getTargets(await parseTyped(text))).toEqual(expected);
});

test.each([
  'youtube',
  'my bank.example',
  '192.168.1.0/33',
  '192.168.1',
  '192.0.2.7 office',
  '192.0.2.0\t24',
  'a.example@cn',
  '192.0.2.9-192.0.2.1',
  'trojan://password@vpn.example.com:443',
])('the typed line %j is reported, and the others are kept', async line => {
  expect(await parseTyped(`a.example\n${line}`)).toEqual({
    rules: [{ route: 'direct', target: 'a.example' }],
    skippedCount: 1,
    firstSkippedLine: line,
  });
});

test('a hosts file gives its names, without its addresses and own names', async () => {
  const parsed = await parseList([
    '\ufeff# Title',
    '127.0.0.1 localhost',
    '::1 ip6-localhost ip6-loopback',
    'fe80::1%lo0 localhost',
    '0.0.0.0 0.0.0.0',
    '0.0.0.0\tads.example  more.example # note',
  ]);

  expect(getTargets(parsed)).toEqual(['full:ads.example', 'full:more.example']);
  expect(parsed.skippedCount).toBe(0);
});

test('a Clash rule list gives its domains and ranges, and counts the rest', async () => {
  const parsed = await parseList([
    'payload:',
    "  - '+.a.example'",
    '  - DOMAIN,b.example',
    '  - "DOMAIN-SUFFIX,c.example"',
    '  - IP-CIDR,192.0.2.0/24,no-resolve',
    '  - GEOIP,ir',
    '  - PROCESS-NAME,com.example.app',
  ]);

  expect(getTargets(parsed)).toEqual([
    'a.example',
    'full:b.example',
    'c.example',
    '192.0.2.0/24',
    'geoip:IR',
  ]);
  expect(parsed.skippedCount).toBe(1);
});

test.each([
  ['direct', 'direct a.example\nserver b.example\nblock c.example'],
  ['block', 'server a.example\nserver b.example\nblock c.example'],
])('Clash policies in a %s list give %j', async (route, expected) => {
  const { rules } = await parseList(
    [
      'DOMAIN-SUFFIX,a.example,DIRECT',
      'DOMAIN-SUFFIX,b.example,My proxies',
      'DOMAIN-SUFFIX,c.example,REJECT',
    ],
    route,
  );

  expect(formatRuleText(rules)).toBe(expected);
});

test.each([
  'a.example##.banner',
  '||a.example^$third-party',
  '|http://a.example/ads',
  '@@|http://a.example',
  '@@a.example',
  'a.example/ads/banner.js',
  '<a href="https://a.example/">Sign in</a>',
])('the line %j of a list gives no rule for its whole site', async line => {
  expect(await parseList([line])).toMatchObject({ rules: [], skippedCount: 1 });
});

test.each([
  'DOMAIN-SUFFIX,a.example,extended-matching',
  'DOMAIN-SUFFIX,a.example,NO-RESOLVE',
  'DOMAIN-SUFFIX,a.example,no-resolve // note',
])('the line %j of a Block list blocks', async line => {
  expect(formatRuleText((await parseList([line], 'block')).rules)).toBe(
    'block a.example',
  );
});

test.each(['@Channel', '  @Channel', ' "#1 Proxy"'])(
  'the policy %j in a Direct list goes through the server',
  async policy => {
    const { rules } = await parseList([`DOMAIN-SUFFIX,a.example,${policy}`]);

    expect(rules).toEqual([{ route: 'server', target: 'a.example' }]);
  },
);

test('a whole Clash profile gives only its rules', async () => {
  const parsed = await parseList([
    'dns:',
    '  nameserver:',
    '    - 192.0.2.53',
    'rules:',
    '- DOMAIN-SUFFIX,a.example,DIRECT',
    'proxy-groups:',
    '  - proxies:',
    '      - US',
  ]);

  expect(parsed).toEqual({
    rules: [{ route: 'direct', target: 'a.example' }],
    skippedCount: 0,
  });
});

test.each([
  [
    'JSON with routes of its own',
    ['{"outboundTag": "proxy", "domain": [', '"a.example"', ']}'],
  ],
  ['a web page', ['<!doctype html><style>', '.info,', '.menu {}']],
  ['a Clash profile without rules', ['proxy-groups:', '- proxies:', '  - US']],
])('%s gives no rule', async (_title, lines) => {
  expect((await parseList(lines)).rules).toEqual([]);
});

test('parsing stops after the rule limit', async () => {
  const lines = Array.from(
    { length: MAX_LIST_RULE_COUNT + 100 },
    (_, index) => `site${index}.example`,
  );

  const { rules, isTruncated } = await parseList(lines);

  expect([rules.length, isTruncated]).toEqual([MAX_LIST_RULE_COUNT + 1, true]);
});

test('millions of lines are refused without being parsed', async () => {
  expect(await parseTyped('?\n'.repeat(8_000_000))).toEqual({
    rules: [],
    skippedCount: 0,
    isTruncated: true,
  });
});

test('no text gives a target that breaks the one-rule-per-line format', async () => {
  const line = fc
    .tuple(
      fc.constantFrom('', 'DOMAIN,', 'DOMAIN-KEYWORD,', '0.0.0.0 ', '*.'),
      fc.oneof(fc.string({ unit: 'binary' }), fc.domain(), fc.ipV6()),
      fc.constantFrom('', '/24', ',DIRECT', '.example'),
    )
    .map(parts => parts.join(''));

  await fc.assert(
    fc.asyncProperty(fc.array(line), async lines => {
      for (const target of getTargets(await parseList(lines))) {
        expect(target).toMatch(/^[\w.:/-]+$/);
      }
    }),
    SEEDED,
  );
});

test('the CIDR ranges of first-last hold exactly its addresses', () => {
  const formatAddress = value => `10.0.${value >> 8}.${value & 255}`;
  const offset = fc.integer({ min: 1, max: 30_000 });

  fc.assert(
    fc.property(offset, offset, (first, length) => {
      const last = first + length;
      const ranges = new BlockList();
      for (const range of parseTarget(
        `${formatAddress(first)}-${formatAddress(last)}`,
      )) {
        ranges.addSubnet(range.split('/')[0], Number(range.split('/')[1]));
      }

      expect(
        [first - 1, first, (first + last) >> 1, last, last + 1].map(value =>
          ranges.check(formatAddress(value)),
        ),
      ).toEqual([false, true, true, true, false]);
    }),
    SEEDED,
  );
});

test.each([
  ['IR', '.ایران'],
  ['RU', '.рф'],
  ['CN', '.中国'],
  ['GB', '.uk'],
])('the country %s includes the domain %s', (code, domain) => {
  const targets = getCountryRules(code).map(rule => rule.target);

  expect(targets.map(formatRuleTarget)).toContain(domain);
});
