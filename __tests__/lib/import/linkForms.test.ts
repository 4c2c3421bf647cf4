import fc from 'fast-check';

import { parseLink } from '../../../src/lib/import/parseLink';
import { parseUserInput } from '../../../src/lib/import/parseUserInput';
import { PROPERTY_OPTIONS } from './serverArbitrary';

const UUID = 'aaaaaaaa-bbbb-4ccc-8ddd-000000000001';
const PUBLIC_KEY = Buffer.alloc(32, 7).toString('base64url');
const ADDRESS = 'node.example.com:443';
const TROJAN_LINK = `trojan://fake@${ADDRESS}`;
const REALITY_LINK = `vless://${UUID}@${ADDRESS}?type=tcp&security=reality&pbk=${PUBLIC_KEY}&sni=www.example.com&sid=ab12&fp=safari&flow=xtls-rprx-vision#Oslo%201`;
const PLAN_URL = 'https://panel.example.com:2096/sub/token?format=json&a=1';

function expectServers(text, ...links) {
  return expect(parseUserInput(text)).resolves.toEqual({
    kind: 'entries',
    servers: links.map(link => parseLink(link).config),
    skipped: [],
  });
}

function wrapText(text, width, lineBreak = '\n') {
  return text.match(new RegExp(`.{1,${width}}`, 'g')).join(lineBreak);
}

describe('another client’s link', () => {
  const encodedUrl = encodeURIComponent(PLAN_URL);

  test.each([
    `sing-box://import-remote-profile?url=${encodedUrl}#Family`,
    `clash://install-config?name=Family&url=${encodedUrl}`,
    `v2box://install-sub?url=${PLAN_URL}&name=Family`,
    `hiddify://import/${PLAN_URL}#Family`,
    `streisand://import/${encodedUrl}#Family`,
    `shadowrocket://add/sub://${btoa(PLAN_URL)}?remark=Family`,
    `Copy ${PLAN_URL} or open happ://add/${PLAN_URL}#Family.`,
  ])('%s gives the subscription URL and its name', async text => {
    expect(await parseUserInput(text)).toEqual({
      kind: 'subscription',
      url: `${PLAN_URL}#Family`,
    });
  });

  test('around a server link gives the server', () =>
    expectServers(
      `v2rayng://install-config?url=${encodeURIComponent(REALITY_LINK)}`,
      REALITY_LINK,
    ));

  test.each(['crypt', 'crypt4'])(
    'happ://%s is reported as locked',
    async version => {
      const { skipped } = await parseUserInput(`happ://${version}/ZmFrZQ==`);

      expect(skipped).toEqual([{ reason: 'locked_link', line: 1 }]);
    },
  );
});

describe('a line that starts with #', () => {
  test.each([
    `#vless #germany ${REALITY_LINK}`,
    `#Germany: ${REALITY_LINK}`,
    `#vless👉${REALITY_LINK}`,
    `#announce: ${TROJAN_LINK}\n#profile-title: ${TROJAN_LINK}\n#vless ${REALITY_LINK}`,
    `#آلمان ${REALITY_LINK}\nEnjoy it`,
    `#vless ${REALITY_LINK}\n#${TROJAN_LINK}\n# ${TROJAN_LINK}`,
  ])('gives the link after a hashtag only: %j', text =>
    expectServers(text, REALITY_LINK),
  );

  test('gives the subscription URL after a hashtag', async () => {
    expect(await parseUserInput(`#vpn ${PLAN_URL}`)).toEqual({
      kind: 'subscription',
      url: PLAN_URL,
    });
  });
});

describe('a wrapped link', () => {
  test('is joined at any width', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 20, max: 200 }),
        fc.constantFrom('\n', '\r\n', ' \n'),
        (width, lineBreak) =>
          expectServers(
            `Hello,\n${wrapText(REALITY_LINK, width, lineBreak)}\n${TROJAN_LINK}\nThanks`,
            REALITY_LINK,
            TROJAN_LINK,
          ),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('is joined in a quoted reply', () =>
    expectServers(`> ${wrapText(REALITY_LINK, 74, '\n> ')}`, REALITY_LINK));

  test.each(['Server#2', 'chat.example.com/bot?start=1'])(
    'is not assumed when %j follows a link',
    nextLine => expectServers(`${TROJAN_LINK}\n${nextLine}`, TROJAN_LINK),
  );

  test('keeps a key whose line break became a space', () =>
    expectServers(REALITY_LINK.replace('security', 'secu rity'), REALITY_LINK));

  test.each(['Thanks', '--------', '@channel', '#germany', 'see you soon'])(
    'is not assumed when %j follows a link of 76 characters',
    nextLine => {
      const link = `${TROJAN_LINK}?type=ws&path=/`.padEnd(76, 'a');

      return expectServers(`${link}\n${nextLine}`, link);
    },
  );
});

test('an unknown scheme is listed with its name or its line', async () => {
  const { skipped } = await parseUserInput(
    [
      '',
      'My servers',
      `vles://${UUID}@${ADDRESS}#Riga`,
      TROJAN_LINK,
      `snell://${ADDRESS}?psk=fake`,
      'tg://resolve?domain=help',
    ].join('\r\n'),
  );

  expect(skipped).toEqual([
    { reason: 'unsupported_protocol', name: 'Riga' },
    { reason: 'unsupported_protocol', line: 5 },
  ]);
});

test('an unknown scheme after a link on the same line is listed', async () => {
  expect(
    await parseUserInput(`${TROJAN_LINK}#A snell://${ADDRESS}#B`),
  ).toMatchObject({
    servers: [{ name: 'A' }],
    skipped: [{ reason: 'unsupported_protocol', name: 'B' }],
  });
});

test('a link that directly follows the name of another is read', () =>
  expectServers(
    `${TROJAN_LINK}#Riga${REALITY_LINK}`,
    `${TROJAN_LINK}#Riga`,
    REALITY_LINK,
  ));

test.each([
  ['ssh://sam:', '1234#ab'],
  ['hy2://', 'ab?cd#ef'],
])('%s with the raw password %s keeps its host', async (prefix, password) => {
  expect(
    await parseUserInput(`${prefix}${password}@${ADDRESS}#A`),
  ).toMatchObject({
    servers: [{ host: 'node.example.com', password, name: 'A' }],
  });
});

test.each([`ss://${btoa(`aes-128-gcm:fake@${ADDRESS}`)}`, `hy2://${ADDRESS}`])(
  'an address in the name of %s is not its host',
  link => {
    expect(parseLink(`${link}#me@other.example.com:80`).config).toMatchObject({
      host: 'node.example.com',
      name: 'me@other.example.com:80',
    });
  },
);

test('an unknown item of a JSON array is listed with its number', async () => {
  const { skipped } = await parseUserInput(
    JSON.stringify([TROJAN_LINK, { a: 1 }]),
  );

  expect(skipped).toEqual([{ reason: 'unrecognized_link', entryNumber: 2 }]);
});

describe('Shadowrocket’s form', () => {
  const shadowsocks = `ss://${btoa(`aes-128-gcm:fake@${ADDRESS}`)}`;

  test.each([
    [
      `vless://${btoa(`auto:${UUID}@${ADDRESS}`)}?remarks=Oslo%201&obfs=none&tls=1&peer=www.example.com&xtls=2&pbk=${PUBLIC_KEY}&sid=ab12&fingerprint=safari`,
      REALITY_LINK,
    ],
    [
      `vless://${btoa(`:${UUID}@${ADDRESS}`)}?remark=A&obfs=websocket&obfsParam=cdn.example.com&path=/w&tls=1`,
      `vless://${UUID}@${ADDRESS}?type=ws&host=cdn.example.com&path=/w&security=tls#A`,
    ],
    [
      `vless://${UUID}@${ADDRESS}?tls=1`,
      `vless://${UUID}@${ADDRESS}?security=tls`,
    ],
    [
      `vmess://${btoa(`none:${UUID}@${ADDRESS}`)}?obfs=http&obfsParam=cdn.example.com`,
      `vmess://${UUID}@${ADDRESS}?encryption=none&headerType=http&host=cdn.example.com`,
    ],
    [
      `vmess://${btoa(`auto:custom-id@${ADDRESS}`)}`,
      `vmess://custom-id@${ADDRESS}`,
    ],
    [
      `${TROJAN_LINK}?plugin=obfs-local;obfs=websocket;obfs-host={"Host":"cdn.example.com","X-A":"b"};obfs-uri=/w`,
      `${TROJAN_LINK}?type=ws&host=cdn.example.com&path=/w&httpHeaders=X-A:b`,
    ],
    [
      `${TROJAN_LINK}?obfs=grpc&path=tunnel`,
      `${TROJAN_LINK}?type=grpc&serviceName=tunnel`,
    ],
    [
      `${shadowsocks}?v2ray-plugin=${btoa('{"mode":"websocket","tls":true,"host":"cdn.example.com","mux":false}')}`,
      `${shadowsocks}?plugin=v2ray-plugin;tls;host=cdn.example.com;mux=0`,
    ],
    [
      `${shadowsocks}?obfs=tls&obfsParam=cdn.example.com`,
      `${shadowsocks}?plugin=obfs-local;obfs=tls;obfs-host=cdn.example.com`,
    ],
    [
      `hysteria2://fake@${ADDRESS}?obfs=salamander&obfsParam=b`,
      `hysteria2://fake@${ADDRESS}?obfs=salamander&obfs-password=b`,
    ],
    [
      `ssh://${btoa(`sam:a%41@b@${ADDRESS}`)}?remarks=A`,
      `ssh://sam:a%2541%40b@${ADDRESS}#A`,
    ],
  ])('%s equals the standard link', (link, standardLink) =>
    expectServers(link, standardLink),
  );

  test('with an unsupported plugin is refused, not stored without it', () => {
    expect(parseLink(`${shadowsocks}?shadow-tls=${btoa('{}')}`)).toEqual({
      error: 'unsupported_transport',
    });
  });
});
