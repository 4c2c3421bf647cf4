import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { request } from 'node:https';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';

import {
  expectError,
  readResponse,
} from '../server/__tests__/support/responses';
import {
  BACKEND_ENTRY_PATH,
  startServerProcess,
} from '../server/__tests__/support/serverProcess';

const SITE_CONFIG_PATH = path.join(__dirname, '../server/deploy/nginx.conf');
const IP_LIMIT = 3;
const LARGE_BYTES = 100_000_000;
const CLIENT_ADDRESSES = Array.from(
  { length: 32 },
  (_value, index) => `127.0.${index}.2`,
);
const [CLIENT_ADDRESS] = CLIENT_ADDRESSES;

/** Like a distribution's nginx.conf, this enables logs and compression. */
const MAIN_CONFIG = `
daemon off;
master_process off;
pid nginx.pid;
error_log error.log warn;
events {}
http {
  access_log access.log;
  gzip on;
  gzip_types *;
  client_body_temp_path temp;
  fastcgi_temp_path temp;
  proxy_temp_path temp;
  scgi_temp_path temp;
  uwsgi_temp_path temp;
  include homeport.conf;
}`;

let directory;
let replicas = [];
let nginx;
let nginxPort;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function readFile(name) {
  return fs.readFileSync(path.join(directory, name), 'utf8');
}

/** Installs the deployment's configuration. Only its addresses are replaced. */
function writeNginxFiles() {
  const siteConfig = fs
    .readFileSync(SITE_CONFIG_PATH, 'utf8')
    .replace('listen 443', `listen 127.0.0.1:${nginxPort}`)
    .replace('listen [::]:443', `listen 127.0.0.3:${nginxPort}`)
    .replace('127.0.0.1:8081', new URL(replicas[0].url).host)
    .replace('127.0.0.1:8082', new URL(replicas[1].url).host);
  fs.writeFileSync(path.join(directory, 'homeport.conf'), siteConfig);
  fs.writeFileSync(path.join(directory, 'nginx.conf'), MAIN_CONFIG);

  fs.mkdirSync(path.join(directory, 'homeport'));
  const opensslArguments =
    `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256
    -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1
    -keyout homeport/privkey.pem -out homeport/fullchain.pem`.split(/\s+/);
  execFileSync('openssl', opensslArguments, { cwd: directory, stdio: 'pipe' });
}

async function startNginx() {
  nginx = spawn(
    'nginx',
    ['-p', directory, '-c', 'nginx.conf', '-e', 'stderr'],
    {
      env: { PATH: `${process.env.PATH}:/usr/sbin` },
      stdio: 'inherit',
    },
  );
  await once(nginx, 'spawn').catch(() => {
    throw new Error('nginx is not installed');
  });
  // nginx writes its pid file after it has bound its sockets.
  while (!fs.existsSync(path.join(directory, 'nginx.pid'))) {
    if (nginx.exitCode !== null || nginx.killed) {
      throw new Error(`nginx exited with code ${nginx.exitCode}`);
    }
    await delay(10);
  }
}

function openRequest(localAddress, requestPath, options = {}) {
  return request(`https://127.0.0.1:${nginxPort}${requestPath}`, {
    localAddress,
    ca: readFile('homeport/fullchain.pem'),
    agent: false,
    ...options,
  }).on('error', () => {});
}

function sendRequest(localAddress, requestPath, { body, ...options } = {}) {
  return readResponse(
    openRequest(localAddress, requestPath, options).end(body),
  );
}

async function getStatuses(localAddresses, requestPath, options) {
  const statuses = [];
  for (const address of localAddresses) {
    statuses.push((await sendRequest(address, requestPath, options)).status);
  }
  return statuses;
}

beforeEach(async () => {
  directory = fs.mkdtempSync(path.join(tmpdir(), 'homeport-nginx-'));
  nginxPort = await findFreePort();
  const environment = {
    TRUSTED_PROXIES: '127.0.0.1',
    RATE_LIMIT_IP: String(IP_LIMIT),
    // No test resolves a name. This keeps the system's resolver out of reach.
    DNS_RESOLVERS: `127.0.0.1:${nginxPort}`,
  };
  replicas = await Promise.all([
    startServerProcess(BACKEND_ENTRY_PATH, environment),
    startServerProcess(BACKEND_ENTRY_PATH, environment),
  ]);
  writeNginxFiles();
  await startNginx();
});

afterEach(async () => {
  nginx?.kill('SIGKILL');
  await Promise.all(replicas.map(replica => replica.stopProcess('SIGKILL')));
  fs.rmSync(directory, { recursive: true });
});

test("/ip reports each client's real address, whatever it forwards", async () => {
  const headers = { 'x-forwarded-for': '203.0.113.7' };

  for (const address of CLIENT_ADDRESSES) {
    const { body } = await sendRequest(address, '/ip', { headers });
    expect(body.ip).toBe(address);
  }
});

test('each client has one limit across connections and replicas', async () => {
  for (const address of CLIENT_ADDRESSES) {
    const statuses = await getStatuses(
      Array(IP_LIMIT + 1).fill(address),
      '/ip',
    );
    expect(statuses).toEqual([200, 200, 200, 429]);
  }
});

test("losing a replica resets only its own clients' limits", async () => {
  for (let count = 0; count < IP_LIMIT; count++) {
    await getStatuses(CLIENT_ADDRESSES, '/ip');
  }

  await replicas[0].stopProcess('SIGKILL');

  const statuses = await getStatuses(CLIENT_ADDRESSES, '/ip');
  expect(new Set(statuses)).toEqual(new Set([200, 429]));
});

test.each([
  ['/ip', 0, {}],
  ['/speed/up', 1, { method: 'POST', body: Buffer.alloc(1_000_000) }],
])(
  '%s serves every client after replica %i is killed',
  async (requestPath, index, options) => {
    await getStatuses(CLIENT_ADDRESSES, '/ping');

    await replicas[index].stopProcess('SIGKILL');

    const statuses = await getStatuses(CLIENT_ADDRESSES, requestPath, options);
    expect(new Set(statuses)).toEqual(new Set([200]));
  },
);

test('on SIGTERM a replica finishes its download and exits with 0', async () => {
  const download = openRequest(
    CLIENT_ADDRESS,
    `/speed/down?bytes=${LARGE_BYTES}`,
  );
  const [response] = await once(download.end(), 'response');

  const exitCodes = replicas.map(replica => replica.stopProcess('SIGTERM'));
  await Promise.race(exitCodes);

  expect((await buffer(response)).length).toBe(LARGE_BYTES);
  expect(await Promise.all(exitCodes)).toEqual([0, 0]);
});

test('stalled uploads take no replica out of service', async () => {
  const uploads = CLIENT_ADDRESSES.map(address => {
    const upload = openRequest(address, '/speed/up', { method: 'POST' });
    upload.setHeader('content-length', 2).write('a');
    return upload;
  });
  // Each replica closes these connections at its idle timeout.
  await Promise.all(uploads.map(readResponse));

  const statuses = await getStatuses(CLIENT_ADDRESSES, '/ping');
  expect(new Set(statuses)).toEqual(new Set([204]));
});

test('a download is not compressed', async () => {
  const { headers } = await sendRequest(
    CLIENT_ADDRESS,
    '/speed/down?bytes=9000',
    {
      headers: { 'accept-encoding': 'gzip' },
    },
  );

  expect(headers['content-encoding']).toBeUndefined();
  expect(headers['content-length']).toBe('9000');
});

test('an upload of 50 MB is accepted', async () => {
  const upload = { method: 'POST', body: Buffer.alloc(50_000_000) };

  const { body } = await sendRequest(CLIENT_ADDRESS, '/speed/up', upload);

  expect(body).toEqual({ bytes: 50_000_000 });
});

test("a larger upload is refused in the API's format", async () => {
  const upload = openRequest(CLIENT_ADDRESS, '/speed/up', { method: 'POST' });
  upload.setHeader('content-length', 50_000_001).flushHeaders();

  expectError(await readResponse(upload), 413, 'payload_too_large');
});

test("the loss of every replica is reported in the API's format", async () => {
  await Promise.all(replicas.map(replica => replica.stopProcess('SIGKILL')));

  expectError(
    await sendRequest(CLIENT_ADDRESS, '/ip'),
    502,
    'upstream_failure',
  );
});

test('requests, refusals and failover leave nothing in any log', async () => {
  await getStatuses(CLIENT_ADDRESSES, '/ip');
  await replicas[0].stopProcess('SIGKILL');
  await getStatuses(CLIENT_ADDRESSES, '/dns?name=printer.lan&type=A');
  await replicas[1].stopProcess('SIGTERM');

  expect(readFile('access.log') + readFile('error.log')).toBe('');
  for (const { getOutput, url } of replicas) {
    expect(getOutput()).toBe(`Homeport backend listening on ${url}\n`);
  }
});
