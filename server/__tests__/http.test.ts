import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { expectError } from './support/responses';
import { startApp } from './support/testApp';

test('/ping returns an empty, uncacheable 204 that any origin can read', async () => {
  const { sendRequest } = await startApp();

  expect(await sendRequest('/ping')).toMatchObject({
    status: 204,
    body: { length: 0 },
    headers: {
      'cache-control': 'no-store, no-transform',
      'access-control-allow-origin': '*',
    },
  });
});

test.each([
  ['an unknown path', '/traceroute', {}, 404, 'not_found'],
  ['a wrong method', '/ip', { method: 'POST', body: '{' }, 404, 'not_found'],
  ['invalid percent-encoding', '/%E0%A4', {}, 400, 'invalid_input'],
  ['an oversized URL', `/${'a'.repeat(20_000)}`, {}, 413, 'payload_too_large'],
])('%s is refused', async (_title, path, options, status, code) => {
  const { sendRequest } = await startApp();

  expectError(await sendRequest(path, options), status, code);
});

test('bytes that are not HTTP get a JSON error', async () => {
  const { port } = await startApp();
  const socket = connect(port, '127.0.0.1');
  socket.write('not http\r\n\r\n');

  expect(await text(socket)).toMatch(/^HTTP\/1.1 400 .*"invalid_input"/s);
});

test.each([
  ['/dns', 60],
  ['/whois', 10],
  ['/ip', 60],
  ['/ping', 600],
])('%s admits %i requests per minute by default', async (path, limit) => {
  const { sendRequest } = await startApp();
  for (let count = 0; count < limit; count++) {
    expect((await sendRequest(path)).status).not.toBe(429);
  }

  const response = await sendRequest(path);

  expectError(response, 429, 'rate_limited');
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('an exhausted limit does not affect another endpoint', async () => {
  const { sendRequest } = await startApp({
    environment: { RATE_LIMIT_IP: '1', RATE_LIMIT_PING: '1' },
  });
  await sendRequest('/ip');

  expect((await sendRequest('/ip')).status).toBe(429);
  expect((await sendRequest('/ping')).status).toBe(204);
});

test('an internal error is logged and answered without request data', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const { sendRequest } = await startApp({
    lookupIp: address => {
      throw new Error(`no record for ${address}`);
    },
  });

  const response = await sendRequest('/ip');

  expectError(response, 500, 'internal_error');
  expect(logError).toHaveBeenCalledTimes(1);
  expect(JSON.stringify([logError.mock.calls, response.body])).not.toContain(
    '127.0.0.1',
  );
});
