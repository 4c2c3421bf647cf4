import { once } from 'node:events';
import { createServer } from 'node:http';

export function createConfig(name, fields = {}) {
  return {
    protocol: 'trojan',
    name,
    host: `${name.toLowerCase().replaceAll(' ', '-')}.example.com`,
    port: 443,
    password: 'test-password',
    security: 'tls',
    ...fields,
  };
}

export function createConfigs(count) {
  return Array.from({ length: count }, (_, index) =>
    createConfig(`Node ${index}`),
  );
}

export function createLinkBody(...names) {
  return names
    .map(name => `trojan://test-password@${name}.example.com:443#${name}`)
    .join('\n');
}

export function getNames(servers) {
  return servers.map(({ name }) => name);
}

/** Gives each test a loopback HTTP server, whose `handleRequest` it may replace. */
export function setUpProvider() {
  const provider = {
    respondWith(body, headers = {}, status = 200) {
      provider.handleRequest = (_request, response) =>
        response.writeHead(status, headers).end(body);
    },
  };
  let server;
  beforeEach(async () => {
    provider.requests = [];
    provider.respondWith(createLinkBody('oslo', 'riga'));
    server = createServer((request, response) => {
      provider.requests.push(request);
      provider.handleRequest(request, response);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    provider.url = `http://127.0.0.1:${server.address().port}/sub/secret-token`;
  });
  afterEach(() => server.close().closeAllConnections());
  return provider;
}
