import axios from 'axios';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { createBackendClient } from '../../src/services/backendClient';
import { createDirectHttp } from '../../src/services/directHttp';

const IP_INFO = {
  ip: '203.0.113.7',
  isp: 'ExampleNet',
  asn: 64500,
  city: 'Oslo',
  country: 'NO',
};

const runProbe = jest.fn();
const handleRequest = jest.fn();
const client = createBackendClient(
  axios.create({ adapter: 'fetch' }),
  createDirectHttp({ runProbe }),
);
let server;
let backendUrl;

function respondWith(status, body, headers = {}) {
  handleRequest.mockImplementation((_request, response) =>
    response
      .writeHead(status, headers)
      .end(typeof body === 'string' ? body : JSON.stringify(body)),
  );
}

function stopServer() {
  server.closeAllConnections();
  return new Promise(resolve => server.close(resolve));
}

beforeEach(async () => {
  jest.resetAllMocks();
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  backendUrl = `http://127.0.0.1:${server.address().port}`;
});
afterEach(stopServer);

test('a response without the optional fields is accepted', async () => {
  const records = [{ type: 'A', value: '192.0.2.1', ttl: 60 }];
  respondWith(200, { records });

  expect(await client.lookupDns('example.com', 'A', { backendUrl })).toEqual({
    rcode: 'NOERROR',
    records,
  });
});

test('a request keeps the path of the backend URL', async () => {
  respondWith(200, { records: [] });

  await client.lookupDns('example.com', 'MX', {
    backendUrl: `${backendUrl}/api/`,
  });

  expect(handleRequest.mock.calls[0][0].url).toBe(
    '/api/dns?name=example.com&type=MX',
  );
});

test.each([
  [400, 'invalid_input', 'invalid_domain'],
  [422, 'unsupported_tld', 'unsupported_tld'],
  [429, 'rate_limited', 'rate_limited'],
  [504, 'upstream_timeout', 'upstream_failure'],
  [404, 'not_found', 'backend_bad_response'],
])('status %d with %s fails as %s', async (status, code, expected) => {
  respondWith(status, { error: { code, message: '' } });

  await expect(
    client.lookupWhois('example.com', { backendUrl }),
  ).rejects.toMatchObject({ code: expected });
});

test.each([
  ["a captive portal's page", '<html>Sign in</html>'],
  ['an address that is none', { ...IP_INFO, ip: 'unknown' }],
  [
    'an attribution link that is not https',
    {
      ...IP_INFO,
      attribution: { text: 'Data', url: 'trojan://a@example.com' },
    },
  ],
])('%s is a bad response', async (_description, body) => {
  respondWith(200, body);

  await expect(client.getIpInfo({ backendUrl })).rejects.toMatchObject({
    code: 'backend_bad_response',
  });
});

test('a redirect is not followed', async () => {
  respondWith(302, '', { location: `${backendUrl}/portal` });

  await expect(client.getIpInfo({ backendUrl })).rejects.toMatchObject({
    code: 'backend_bad_response',
  });
  expect(handleRequest).toHaveBeenCalledTimes(1);
});

test('a body that never ends fails as a timeout', async () => {
  handleRequest.mockImplementation((_request, response) => response.write('{'));

  await expect(client.getIpInfo({ backendUrl })).rejects.toMatchObject({
    code: 'backend_timeout',
  });
});

test('a closed port fails as unreachable', async () => {
  await stopServer();

  await expect(client.getIpInfo({ backendUrl })).rejects.toMatchObject({
    code: 'backend_unreachable',
  });
});

test('a request that bypasses the TUN goes through the core alone', async () => {
  runProbe.mockResolvedValue({
    status: 200,
    headers: {},
    body: JSON.stringify(IP_INFO),
  });

  expect(await client.getIpInfo({ backendUrl, bypassesTun: true })).toEqual(
    IP_INFO,
  );
  expect(runProbe.mock.calls[0][1].url).toBe(`${backendUrl}/ip`);
  expect(handleRequest).not.toHaveBeenCalled();
});

test.each([
  [429, 'rate_limited'],
  [502, 'backend_error'],
])("a load balancer's %d page fails as %s", async (status, expected) => {
  respondWith(status, '<html>nginx</html>');

  await expect(client.getIpInfo({ backendUrl })).rejects.toMatchObject({
    code: expected,
  });
});
