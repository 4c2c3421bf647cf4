import { listXrayEntries } from '../../../src/lib/import/bodies/xray';
import {
  MAX_BODY_BYTES,
  MAX_LINK_BYTES,
  MAX_SERVER_COUNT,
} from '../../../src/lib/import/limits';
import { parseLink } from '../../../src/lib/import/parseLink';
import { parseSubscription } from '../../../src/lib/import/parseSubscription';

const LINK = 'trojan://fake@node.example.com';

function createLinkList(serverCount) {
  return Array.from(
    { length: serverCount },
    (_, index) => `${LINK}#Сервер ${index}`,
  ).join('\n');
}

test('refuses a link above MAX_LINK_BYTES', () => {
  expect(parseLink(`${LINK}#${'a'.repeat(MAX_LINK_BYTES)}`)).toEqual({
    error: 'link_too_long',
  });
});

test('counts the body limit in bytes, not characters', async () => {
  const { error } = await parseSubscription('я'.repeat(MAX_BODY_BYTES / 2 + 1));

  expect(error).toBe('body_too_large');
});

test('accepts MAX_SERVER_COUNT servers', async () => {
  const { servers } = await parseSubscription(createLinkList(MAX_SERVER_COUNT));

  expect(servers).toHaveLength(MAX_SERVER_COUNT);
});

test('refuses one server more than MAX_SERVER_COUNT', async () => {
  const result = await parseSubscription(createLinkList(MAX_SERVER_COUNT + 1));

  expect(result).toMatchObject({ error: 'too_many_servers', servers: [] });
});

test('decodes characters that span two base64 chunks', async () => {
  const names = ['a', 'b', 'c', 'd'].map(
    letter => letter + '東'.repeat(15_000),
  );
  const body = Buffer.from(
    names.map(name => `${LINK}#${name}`).join('\n'),
  ).toString('base64');

  const { servers } = await parseSubscription(body);

  expect(servers.map(({ name }) => name)).toEqual(names);
});

test('refuses YAML whose aliases expand beyond the body limit', async () => {
  const levels = Array.from(
    { length: 12 },
    (_, level) =>
      `k${level + 1}: &a${level + 1} [${`*a${level}, `.repeat(10)}]`,
  );
  const body = [
    `k0: &a0 ${'x'.repeat(1000)}`,
    ...levels,
    'proxies:',
    '- {xhttp-opts: {headers: {a: *a12}}}',
  ].join('\n');

  expect((await parseSubscription(body)).error).toBe('body_too_large');
});

test('refuses YAML with a circular alias', async () => {
  const body = `proxies:\n- &proxy {name: ${'x'.repeat(1000)}, ws-opts: *proxy}`;

  expect((await parseSubscription(body)).error).toBe('body_too_large');
});

test('skips an entry whose options are nested too deeply to serialise', async () => {
  const options = `${'{"a":'.repeat(100_000)}1${'}'.repeat(100_000)}`;
  const body = `["${LINK}", {"outbounds": [{"protocol": "vless", "streamSettings": {"finalmask": ${options}}}]}]`;

  const { servers, skipped } = await parseSubscription(body);

  expect([servers.length, skipped.length]).toEqual([1, 1]);
});

test('lets other tasks run while it parses a long list', async () => {
  const events = [];
  setTimeout(() => events.push('timer'), 0);

  await parseSubscription(createLinkList(300));
  events.push('parsed');

  expect(events).toEqual(['timer', 'parsed']);
});

test('reports progress after each batch', async () => {
  const onProgress = jest.fn();

  await parseSubscription(createLinkList(400), {}, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

test('stops at the next batch once the signal is aborted', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  const result = await parseSubscription(
    createLinkList(400),
    {},
    { onProgress, signal: controller.signal },
  );

  expect(result).toMatchObject({ error: 'cancelled', servers: [] });
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('the servers of all Xray outbounds are counted before their entries are created', () => {
  const servers = Array(MAX_SERVER_COUNT).fill({});
  const outbound = { protocol: 'trojan', settings: { servers } };

  expect(() => listXrayEntries([outbound, outbound], '')).toThrow(
    'too_many_servers',
  );
});
