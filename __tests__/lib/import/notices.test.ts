import {
  parseServerList,
  parseSubscription,
} from '../../../src/lib/import/parseSubscription';
import { createLinkBody, getNames } from '../../support/serverFixtures';

const NOTICES = [
  '剩余流量：98.5 GB',
  '距离下次重置剩余：12 天',
  '套餐到期：长期有效',
  '过滤掉3条线路',
];

const formatLinks = names =>
  names.map(name => `trojan://p@a.test:443#${name}`).join('\n');
const formatClash = names =>
  `proxies:\n${names.map(name => `  - { name: "${name}", type: trojan, server: a.test, port: 443, password: p }`).join('\n')}`;
const formatSingBox = names =>
  JSON.stringify({
    outbounds: names.map(tag => ({
      tag,
      type: 'hysteria2',
      server: 'a.test',
      server_port: 443,
      password: 'p',
      tls: { enabled: true },
    })),
  });

test.each([
  ['links', formatLinks],
  ['Clash', formatClash],
  ['sing-box', formatSingBox],
])(
  'copies of a server that state the plan are messages in %s',
  async (_format, formatBody) => {
    const content = await parseSubscription(
      formatBody([...NOTICES, '香港 01']),
    );

    expect(content).toMatchObject({
      servers: [{ name: '香港 01' }],
      providerMessages: NOTICES,
    });
  },
);

test('a notice may have another TLS fingerprint than its server', async () => {
  const { servers } = await parseSubscription(
    `trojan://p@a.test?fp=ios#${NOTICES[0]}\ntrojan://p@a.test?fp=edge#A`,
  );

  expect(getNames(servers)).toEqual(['A']);
});

test.each([
  [
    'an entry with a connection of its own',
    `trojan://p@b.test#${NOTICES[0]}\n${formatLinks(['A'])}`,
    [NOTICES[0], 'A'],
  ],
  ['copies with ordinary names', formatLinks(['A', 'B']), ['A', 'B']],
  [
    'the last copy when all read as notices',
    formatLinks([NOTICES[0], '香港：01']),
    ['香港：01'],
  ],
])('keeps as servers %s', async (_title, body, expectedNames) => {
  expect(getNames((await parseSubscription(body)).servers)).toEqual(
    expectedNames,
  );
});

test('a pasted list has no notices', async () => {
  const { servers } = await parseServerList(formatLinks([NOTICES[0], 'A']));

  expect(servers).toHaveLength(2);
});

test.each([
  ['Maintenance on Friday', 'Maintenance on Friday'],
  [
    `base64:${Buffer.from('Новые серверы\n🇫🇮').toString('base64')}`,
    'Новые серверы\n🇫🇮',
  ],
  ['base64:', undefined],
])('announce %j reads %j', async (announce, expectedText) => {
  const content = await parseSubscription(createLinkBody('oslo'), { announce });

  expect(content.announcement).toBe(expectedText);
});

test.each([
  ['https://example.com/help', true],
  ['tg://resolve?domain=example', true],
  ['intent://example#Intent;end', false],
  ['javascript:alert(1)', false],
  ['trojan://p@a.test', false],
])('support-url %s is offered: %s', async (url, isOffered) => {
  const content = await parseSubscription(
    `#support-url: ${url}\n${createLinkBody('oslo')}`,
  );

  expect(content.supportUrl).toBe(isOffered ? url : undefined);
});
