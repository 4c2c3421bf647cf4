import { parseLink } from '../../../src/lib/import/parseLink';
import { parseUserInput } from '../../../src/lib/import/parseUserInput';
import linkCases from '../../fixtures/links.json';
import subscriptionCases from '../../fixtures/subscriptions.json';

const NAMED_LINK = 'trojan://fake@a.example.com:443?type=ws#Home%20server';
const UNNAMED_LINK = 'vless://fake-id@b.example.com:8443?type=ws&path=/ws';
const EXPECTED_INPUT = {
  kind: 'entries',
  servers: [NAMED_LINK, UNNAMED_LINK].map(link => parseLink(link).config),
  skipped: [],
};

describe.each([
  'sub-mixed-lines-1',
  'sub-base64-wrapped-crlf-1',
  'sub-clash-block-1',
  'sub-xray-config-1',
  'sub-json-link-array-1',
])('the file %s imports like the clean one', id => {
  const { body } = subscriptionCases.find(candidate => candidate.id === id);

  test.each([
    ['a BOM', `\ufeff${body}`],
    ['CRLF', body.replaceAll('\n', '\r\n')],
    ['CR', body.replaceAll('\n', '\r')],
    ['blank lines', `\n \n${body.replaceAll('\n', '\n\n')}\n\n`],
    ['trailing spaces', body.replaceAll('\n', '  \n')],
    ['no-break spaces', body.replaceAll(' ', '\u00a0')],
    ['a Markdown fence', ['```text', body, '```'].join('\n')],
    ['a title line', `My servers\n${body}`],
    [
      'upper-case schemes',
      body.replace(/\w+:\/\//g, scheme => scheme.toUpperCase()),
    ],
  ])('with %s', async (_, variant) => {
    const expected = await parseUserInput(body);

    expect(await parseUserInput(variant)).toEqual({
      ...expected,
      kind: 'entries',
    });
  });
});

test.each([
  [
    'in the middle of a sentence',
    `Use ${NAMED_LINK} or else ${UNNAMED_LINK} if it is slow`,
  ],
  ['followed by punctuation', `First: ${NAMED_LINK}. Second: ${UNNAMED_LINK}!`],
  ['in a numbered list', `Servers:\n1. ${NAMED_LINK}\n2)${UNNAMED_LINK}`],
  ['after bullets and emoji', `• ${NAMED_LINK}\n🇩🇪${UNNAMED_LINK}`],
  ['in quotes', `"${NAMED_LINK}" and «${UNNAMED_LINK}»`],
  ['in a quoted reply', `> ${NAMED_LINK}\n>${UNNAMED_LINK}`],
  ['in brackets', `[home](${NAMED_LINK}) <${UNNAMED_LINK}>`],
  [
    'at the end of a parenthesis',
    `One (at ${NAMED_LINK}) and another (at ${UNNAMED_LINK}).`,
  ],
  ['in Markdown', `\`\`\`${NAMED_LINK}\`\`\` **${UNNAMED_LINK}**`],
  [
    'in a chat export',
    `[07/01/2030, 10:00] Sam: ${NAMED_LINK}\n[07/01/2030, 10:01] Sam: ${UNNAMED_LINK} #vpn`,
  ],
  ['in Chinese text', `节点：${NAMED_LINK}，备用：${UNNAMED_LINK}。谢谢`],
  [
    'before a web address',
    `${NAMED_LINK}\n${UNNAMED_LINK} help: https://example.com/a?b=1&c=2#faq`,
  ],
  ['separated by commas', `${NAMED_LINK},${UNNAMED_LINK},`],
  [
    'in spreadsheet rows',
    `Home\t${NAMED_LINK}\tfast\nSpare\t${UNNAMED_LINK}\tslow`,
  ],
])('finds links %s', async (_, message) => {
  expect(await parseUserInput(message)).toEqual(EXPECTED_INPUT);
});

test('keeps the raw spaces in the name of a numbered link', async () => {
  const { servers } = await parseUserInput(
    '1. trojan://fake@a.example.com#Office (backup) 2',
  );

  expect(servers[0].name).toBe('Office (backup) 2');
});

test('keeps punctuation at the end of a password when the link stands alone', async () => {
  const { servers } = await parseUserInput(
    'hy2://a.example.com?obfs=salamander&obfs-password=fake!',
  );

  expect(servers[0].obfsPassword).toBe('fake!');
});

test('joins a base64 link that was wrapped over several lines', async () => {
  const { input } = linkCases.find(({ id }) => id === 'vmess-json-ws-1');

  const { servers } = await parseUserInput(input.replace(/.{72}/g, '$&\n'));

  expect(servers).toEqual([parseLink(input).config]);
});

describe.each([
  'trojan://fake@c.example.com:443#C',
  'vless://fake-id@c.example.com:443?security=tls#C',
  'ss://aes-128-gcm:fake@c.example.com:443#C',
  'hysteria2://fake@c.example.com:443#C',
  'ssh://user:fake@c.example.com:22#C',
])('a base64 list that starts with %s', firstLink => {
  const block = Buffer.from(`${firstLink}\r\n${UNNAMED_LINK}`).toString(
    'base64',
  );

  test.each([
    ['above a link', `${block}\n${NAMED_LINK}`],
    ['below a link', `${NAMED_LINK}\n${block}`],
    ['below a line of hyphens', `${NAMED_LINK}\n\n${'-'.repeat(50)}\n${block}`],
    [
      'wrapped, above a link',
      `${block.replace(/.{76}/g, '$&\n')}\n${NAMED_LINK}`,
    ],
    [
      'unpadded, in a message',
      `Use ${NAMED_LINK} or:\n\n${block.replaceAll('=', '')}\n\nEnjoy`,
    ],
  ])('is read %s', async (_description, text) => {
    const { servers } = await parseUserInput(text);

    expect(servers).toEqual(
      [NAMED_LINK, firstLink, UNNAMED_LINK].map(link => parseLink(link).config),
    );
  });
});

test('a wrapped base64 list with a header is read whole under a title', async () => {
  const links = Array.from(
    { length: 20 },
    (_, index) => `trojan://fake@node${index}.example.com:443`,
  );
  const block = btoa(['#profile-title: Plan', ...links].join('\n'));

  expect(
    await parseUserInput(`My servers:\n${block.replace(/.{76}/g, '$&\n')}`),
  ).toEqual(await parseUserInput(links.join('\n')));
});

test.each(['udp://192.0.2.53:53', 'h2c://192.0.2.53:80/dns-query'])(
  'the ECH resolver %s after a raw space stays part of its link',
  async resolver => {
    const link = `trojan://fake@a.example.com:443?ech=ech.example.com ${resolver}&sni=b.example.com#A`;

    expect(await parseUserInput(link)).toMatchObject({
      servers: [{ name: 'A', sni: 'b.example.com' }],
      skipped: [],
    });
  },
);

test('accepts a loopback server, which only a subscription treats as a placeholder', async () => {
  const { servers } = await parseUserInput('trojan://fake@127.0.0.1:8443');

  expect(servers).toHaveLength(1);
});

test.each([
  [
    ' https://panel.example.com/sub/token\n',
    'https://panel.example.com/sub/token',
  ],
  [
    'ssconf://panel.example.com/key#Plan',
    'ssconf://panel.example.com/key#Plan',
  ],
  [
    'Your plan: http://panel.example.com/sub?token=a. Enjoy',
    'http://panel.example.com/sub?token=a',
  ],
  [
    'https://panel.example.com/sub?url=trojan://a@b',
    'https://panel.example.com/sub?url=trojan://a@b',
  ],
])('offers %j as a subscription', async (text, url) => {
  expect(await parseUserInput(text)).toEqual({ kind: 'subscription', url });
});

test.each([
  ['Here is your server', 'no_servers'],
  ['[General]\ntest-url = http://probe.example.com/204', 'no_servers'],
  ['<html><a href="https://example.com/">Sign in</a></html>', 'no_servers'],
  [
    'Plan: https://a.example.com/sub Help: https://b.example.com/',
    'several_urls',
  ],
])('refuses %j with %s', async (text, error) => {
  expect(await parseUserInput(text)).toEqual({ kind: 'error', error });
});

test('Arabic letter marks around a link are ignored', async () => {
  const link = 'trojan://password@vpn.example.com:443?sni=cdn.example.com';

  expect(await parseUserInput(`\u061c${link}\u061c`)).toEqual(
    await parseUserInput(link),
  );
});

test('a direction mark between a link and the prose after it is ignored', async () => {
  const link = 'trojan://password@vpn.example.com:443?type=ws&path=%2Fws';

  expect(await parseUserInput(`سرور: \u200e${link}\u200f ممنون`)).toEqual(
    await parseUserInput(link),
  );
});

test("a proxy's link cannot set the Tunnel DNS", async () => {
  const { servers } = await parseUserInput(
    'trojan://password@vpn.example.com:443?tunnelDns=192.0.2.53',
  );

  expect(servers[0].tunnelDns).toBeUndefined();
});
