import axios from 'axios';
import { inspect } from 'node:util';
import { gzipSync } from 'node:zlib';

import { MAX_BODY_BYTES, MAX_SERVER_COUNT } from '../../src/lib/import/limits';
import { createDirectHttp } from '../../src/services/directHttp';
import { ProbeError } from '../../src/services/probeRunner';
import { fetchSubscription } from '../../src/services/subscriptionClient';
import {
  createLinkBody,
  getNames,
  setUpProvider,
} from '../support/serverFixtures';

const PLACEHOLDER_LINK =
  'vless://00000000-0000-0000-0000-000000000000@0.0.0.0:1#Limit%20reached';
const provider = setUpProvider();

function requestSubscription({
  http = axios.create({ adapter: 'fetch' }),
  ...request
} = {}) {
  return fetchSubscription(http, {
    url: provider.url,
    clientId: 'client-id-1',
    appVersion: '1.2.3',
    ...request,
  });
}

function expectFailure(expectedFailure, request) {
  return expect(requestSubscription(request)).rejects.toMatchObject({
    failure: expectedFailure,
  });
}

test('sends the user agent, Accept and x-hwid that panels expect', async () => {
  await requestSubscription();

  expect(provider.requests[0].headers).toMatchObject({
    'user-agent': 'Homeport/1.2.3',
    accept: '*/*',
    'x-hwid': 'client-id-1',
  });
});

test('reads the plan from the response headers', async () => {
  provider.respondWith(createLinkBody('oslo'), {
    'Subscription-Userinfo':
      'upload=1; download=2; total=10; expire=1893456000',
    'Profile-Title': 'Plan',
  });

  expect(await requestSubscription()).toMatchObject({
    usedBytes: 3,
    totalBytes: 10,
    expiresAt: '2030-01-01T00:00:00.000Z',
    title: 'Plan',
  });
});

test('decompresses a gzip body', async () => {
  provider.respondWith(gzipSync(createLinkBody('oslo')), {
    'Content-Encoding': 'gzip',
  });

  expect(getNames((await requestSubscription()).servers)).toEqual(['oslo']);
});

test('passes a JSON response to the parser as text', async () => {
  provider.respondWith(JSON.stringify([createLinkBody('oslo')]), {
    'Content-Type': 'application/json',
  });

  expect(getNames((await requestSubscription()).servers)).toEqual(['oslo']);
});

describe('redirects', () => {
  test.each([301, 302, 303, 307, 308])(
    'follows status %i with the same headers',
    async status => {
      provider.handleRequest = (request, response) =>
        request.url === '/sub/moved'
          ? response.end(createLinkBody('oslo'))
          : response.writeHead(status, { Location: 'moved' }).end();

      expect(getNames((await requestSubscription()).servers)).toEqual(['oslo']);
      expect(provider.requests[1].headers).toEqual(
        provider.requests[0].headers,
      );
    },
  );

  test('ends a loop after five redirects', async () => {
    provider.respondWith('', { Location: provider.url }, 302);

    await expectFailure({ code: 'invalid_redirect' });
    expect(provider.requests).toHaveLength(6);
  });

  test.each([{}, { Location: 'data:,text' }, { Location: 'http://[' }])(
    'rejects the headers %j',
    async headers => {
      provider.respondWith('', headers, 302);

      await expectFailure({ code: 'invalid_redirect' });
    },
  );

  test('never follows https to http', async () => {
    // The interceptor terminates TLS in place of the loopback server.
    const http = axios.create({ adapter: 'fetch' });
    http.interceptors.request.use(config => ({
      ...config,
      url: config.url.replace('https:', 'http:'),
    }));
    provider.respondWith('', { Location: provider.url }, 302);

    await expectFailure(
      { code: 'insecure_redirect' },
      { http, url: provider.url.replace('http:', 'https:') },
    );
    expect(provider.requests).toHaveLength(1);
  });
});

describe('failures', () => {
  test('times out without a response', async () => {
    provider.handleRequest = () => {};

    await expectFailure({ code: 'timeout' }, { timeoutMs: 100 });
  });

  test('times out when the body stalls', async () => {
    provider.handleRequest = (_request, response) =>
      response.write(createLinkBody('oslo'));

    await expectFailure({ code: 'timeout' }, { timeoutMs: 300 });
  });

  test.each([
    [403, 'link_rejected'],
    [404, 'link_rejected'],
    [206, 'http_status'],
    [429, 'http_status'],
    [502, 'http_status'],
  ])('reports status %i as %s, whatever the body', async (httpStatus, code) => {
    provider.respondWith(createLinkBody('oslo'), {}, httpStatus);

    await expectFailure({ code, httpStatus });
  });

  test.each([{ 'Content-Length': 5000 }, { 'Transfer-Encoding': 'chunked' }])(
    'rejects a truncated body with %j',
    async headers => {
      provider.handleRequest = (_request, response) =>
        response
          .writeHead(200, headers)
          .write(createLinkBody('oslo'), () => response.socket.end());

      await expectFailure({ code: 'unreachable' });
    },
  );

  test('rejects an oversized Content-Length before the body arrives', async () => {
    provider.handleRequest = (_request, response) =>
      response
        .writeHead(200, { 'Content-Length': MAX_BODY_BYTES + 1 })
        .flushHeaders();

    await expectFailure({ code: 'body_too_large' });
  });

  test('applies the size limit to the decompressed body', async () => {
    provider.respondWith(gzipSync(Buffer.alloc(MAX_BODY_BYTES + 1, 'a')), {
      'Content-Encoding': 'gzip',
    });

    await expectFailure({ code: 'body_too_large' });
  });

  test.each([
    ['empty_subscription', ''],
    ['not_a_subscription', '<!doctype html><h1>Sign in</h1>'],
    [
      'too_many_servers',
      createLinkBody(
        ...Array.from(
          { length: MAX_SERVER_COUNT + 1 },
          (_, index) => `node${index}`,
        ),
      ),
    ],
  ])('reports %s', async (code, body) => {
    provider.respondWith(body);

    await expectFailure({ code });
  });

  test('reports a device limit with the text of the placeholder node', async () => {
    provider.respondWith(PLACEHOLDER_LINK, {
      'x-hwid-max-devices-reached': 'true',
    });

    await expectFailure({
      code: 'device_limit',
      providerMessages: ['Limit reached'],
    });
  });

  test('keeps the URL out of the error', async () => {
    provider.handleRequest = request => request.socket.destroy();

    const error = await requestSubscription().catch(reason => reason);

    expect(error.failure).toEqual({ code: 'unreachable' });
    expect(inspect(error, { depth: null })).not.toContain('secret-token');
  });

  test.each([
    ['timeout', 'timeout'],
    ['response_too_large', 'body_too_large'],
    ['refused', 'unreachable'],
  ])('reports the direct request error %s as %s', async (probeCode, code) => {
    const http = createDirectHttp({
      runProbe: () => Promise.reject(new ProbeError(probeCode)),
    });

    await expectFailure({ code }, { http });
  });
});
