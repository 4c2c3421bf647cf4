import { parseSubscription } from '../../../src/lib/import/parseSubscription';
import { refreshAcceptedRules } from '../../../src/lib/routing/acceptedRules';
import {
  formatClashBody,
  formatHappHeader,
} from '../../support/routingFixtures';

const LINK = 'trojan://password@vpn.example.com:443#Oslo';

async function getClashOffer(rules, otherText = '') {
  const body = formatClashBody(rules) + otherText;
  return (await parseSubscription(body)).ruleOffer;
}

describe('Clash rules', () => {
  test('the plain direct rules are offered', async () => {
    const offer = await getClashOffer([
      'DOMAIN,a.example,DIRECT',
      "'DOMAIN-SUFFIX,b.example,DIRECT'",
      'IP-CIDR,192.0.2.0/24,DIRECT,no-resolve',
      'IP-CIDR6,2001:db8::/32,DIRECT',
      'GEOIP,CN,DIRECT',
      'MATCH,Proxy',
      'DOMAIN,unreachable.example,DIRECT',
    ]);

    expect(offer).toEqual({
      rules: [
        'direct full:a.example',
        'direct b.example',
        'direct 192.0.2.0/24',
        'direct 2001:db8::/32',
        'direct geoip:CN',
      ].join('\n'),
      directCount: 5,
      skippedCount: 0,
      refusedCount: 0,
    });
  });

  test('are read from a profile that is written as JSON', async () => {
    const body = JSON.stringify({
      proxies: [LINK],
      'proxy-groups': [{ name: 'Local', type: 'select', proxies: ['DIRECT'] }],
      rules: ['DOMAIN-SUFFIX,google.cn,Proxy', 'DOMAIN-SUFFIX,cn,Local'],
    });

    const { ruleOffer } = await parseSubscription(body);

    expect(ruleOffer?.rules).toBe('server google.cn\ndirect cn');
  });

  test('only the other rules before a direct one are exceptions', async () => {
    const offer = await getClashOffer([
      'DOMAIN-SUFFIX,google.cn,Proxy',
      'DOMAIN-KEYWORD,youtube,Proxy',
      'DOMAIN-SUFFIX,ads.cn,REJECT',
      'DOMAIN-SUFFIX,cn,DIRECT',
      'DOMAIN-SUFFIX,later.cn,Proxy',
    ]);

    expect(offer.rules).toBe(
      'server google.cn\nserver keyword:youtube\nserver ads.cn\ndirect cn',
    );
  });

  test('rules that need other data are counted as not understood', async () => {
    const offer = await getClashOffer([
      'GEOSITE,cn,DIRECT',
      'RULE-SET,local,DIRECT',
      'DOMAIN-KEYWORD,a,DIRECT',
      'IP-CIDR,10.0.0.0/8,DIRECT,src',
      'DOMAIN,a.example,DIRECT',
    ]);

    expect(offer).toMatchObject({ directCount: 1, skippedCount: 4 });
  });

  test.each([
    ['DOMAIN-SUFFIX,com', 1],
    ['DOMAIN-SUFFIX,.ORG.', 1],
    ['DOMAIN-SUFFIX,онлайн', 1],
    ['IP-CIDR,0.0.0.0/0', 1],
    ['IP-CIDR,10.0.0.0/7', 1],
    ['IP-CIDR6,2400::/15', 1],
    ['DOMAIN-SUFFIX,рф', 0],
    ['DOMAIN-SUFFIX,local', 0],
    ['IP-CIDR,17.0.0.0/8', 0],
    ['IP-CIDR6,2400::/16', 0],
    ['IP-CIDR6,fc00::/7', 0],
  ])('%s,DIRECT adds %d to the refused rules', async (rule, refusedCount) => {
    expect(await getClashOffer([`${rule},DIRECT`])).toMatchObject({
      directCount: 1 - refusedCount,
      refusedCount,
    });
  });

  test('a group is direct only when it starts with DIRECT selected', async () => {
    const offer = await getClashOffer(
      ['DOMAIN-SUFFIX,a.example,Abroad', 'DOMAIN-SUFFIX,b.example,Media'],
      `
proxy-groups:
  - { name: Abroad, type: select, proxies: [Oslo, DIRECT] }
  - { name: Media, type: select, proxies: [Local, Oslo] }
  - name: Local
    type: select
    proxies:
      - DIRECT
      - Oslo`,
    );

    expect(offer.rules).toBe('server a.example\ndirect b.example');
  });

  test('rules in flow style are read', async () => {
    const body = formatClashBody([]).replace(
      'rules:',
      "rules: ['GEOIP,IR,DIRECT']",
    );

    expect((await parseSubscription(body)).ruleOffer.directCount).toBe(1);
  });

  test('a configuration without direct rules offers nothing', async () => {
    expect(await getClashOffer(['MATCH,Proxy'])).toBeUndefined();
  });
});

describe("Happ's routing header", () => {
  const getOffer = async routing =>
    (await parseSubscription(LINK, { routing })).ruleOffer;

  test('direct entries follow the proxied ones', async () => {
    const offer = await getOffer(
      formatHappHeader({
        DirectSites: ['domain:ru', 'full:a.example', 'geosite:category-ru'],
        DirectIp: ['geoip:ru', 'fd00::/8'],
        ProxySites: ['news.ru'],
      }),
    );

    expect(offer).toEqual({
      rules:
        'server news.ru\ndirect ru\ndirect full:a.example\ndirect geoip:RU\ndirect fd00::/8',
      directCount: 4,
      skippedCount: 1,
      refusedCount: 0,
    });
  });

  test('RouteOrder can put the direct entries first', async () => {
    const offer = await getOffer(
      formatHappHeader({
        RouteOrder: 'block-direct-proxy',
        DirectSites: ['domain:ru'],
        ProxySites: ['news.ru'],
      }),
    );

    expect(offer.rules).toBe('direct ru');
  });

  test.each(['happ://routing/off', 'happ://routing/add/W10=', '%'])(
    '%j offers nothing',
    async header => {
      expect(await getOffer(header)).toBeUndefined();
    },
  );
});

describe('after a refresh', () => {
  const accepted = {
    revision: 'old',
    rules: 'server a.cn\ndirect cn\ndirect ir',
  };

  test.each([
    [
      'an added direct rule waits for agreement',
      'server a.cn\ndirect cn\ndirect ir\ndirect ru',
      accepted.rules,
    ],
    ['a removed exception stays', 'direct cn\ndirect ir', accepted.rules],
    [
      'an exception that moved after its direct rule stays before it',
      'direct cn\nserver a.cn\ndirect ir',
      accepted.rules,
    ],
    [
      'an added exception applies',
      'server a.cn\nserver b.cn\ndirect cn\ndirect ir',
      'server a.cn\nserver b.cn\ndirect cn\ndirect ir',
    ],
    [
      'a withdrawn direct rule ends while an added one waits',
      'server a.cn\ndirect cn\ndirect ru',
      'server a.cn\ndirect cn',
    ],
  ])('%s', (_title, offered, expected) => {
    expect(refreshAcceptedRules(accepted, offered, () => 'new')).toEqual({
      revision: expected === accepted.rules ? 'old' : 'new',
      rules: expected,
    });
  });
});
