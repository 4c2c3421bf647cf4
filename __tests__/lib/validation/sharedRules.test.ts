import { formatLink } from '../../../src/lib/import/formatLink';
import { parseSubscription } from '../../../src/lib/import/parseSubscription';
import { parseUserInput } from '../../../src/lib/import/parseUserInput';
import { isSupportedServer } from '../../../src/lib/servers/eligibility';
import { parseServers } from '../../../src/lib/servers/parseServers';
import {
  createDraft,
  validateServer,
} from '../../../src/lib/validation/serverDraft';
import { getServerProblem } from '../../../src/lib/validation/serverProblem';
import { createConfig } from '../../support/serverFixtures';

const UUID = 'aaaaaaaa-bbbb-4ccc-8ddd-000000000001';

describe.each([
  ['REALITY without a key', 'publicKey', { security: 'reality' }],
  [
    'a UUID without its last digit',
    'uuid',
    { protocol: 'vless', uuid: UUID.slice(0, -1) },
  ],
  [
    'a UUID cut to the length of a custom id',
    'uuid',
    { protocol: 'vmess', uuid: UUID.slice(0, 23) },
  ],
  [
    'a UUID without its first group',
    'uuid',
    { protocol: 'vless', uuid: UUID.slice(9) },
  ],
  [
    'a short Shadowsocks 2022 key',
    'password',
    {
      protocol: 'shadowsocks',
      method: '2022-blake3-aes-256-gcm',
      password: Buffer.alloc(16).toString('base64'),
    },
  ],
  [
    'a 9-byte prefix with aes-128-gcm',
    'prefix',
    { protocol: 'shadowsocks', method: 'aes-128-gcm', prefix: '123456789' },
  ],
])('%s', (_, field, fields) => {
  const config = createConfig('Oslo', fields);

  test.each([
    ['an import', parseUserInput],
    ['a refresh', parseSubscription],
  ])('is skipped by %s', async (_, parseText) => {
    expect(await parseText(formatLink(config))).toMatchObject({
      servers: [],
      skipped: [{ reason: 'invalid_field', field, name: 'Oslo' }],
    });
  });

  test('is refused by the editor', () => {
    const { errors } = validateServer(createDraft(config));

    expect(Object.keys(errors)).toEqual([field]);
  });

  test('loads from storage, marked as invalid', async () => {
    const [server] = await parseServers([
      { ...config, id: '1', createdAt: '2030-01-01T00:00:00Z' },
    ]);

    expect(getServerProblem(server)).toEqual({ invalidField: field });
  });
});

test.each([
  ['ssh://home.example.org', 'user'],
  ['ssh://sam@home.example.org', 'password'],
])('%s is imported, marked for its missing %s', async (link, field) => {
  const { servers } = await parseUserInput(link);

  expect(getServerProblem(servers[0])).toEqual({ invalidField: field });
  expect(isSupportedServer(servers[0])).toBe(false);
});
