import axios from 'axios';

import { parseSubscriptionUrl } from '../../src/lib/subscriptions/subscriptionUrl';
import { fetchSubscription } from '../../src/services/subscriptionClient';
import {
  createLinkBody,
  getNames,
  setUpProvider,
} from '../support/serverFixtures';

const AUTHORIZATION = `Basic ${Buffer.from('anna:p@ß:1').toString('base64')}`;

const provider = setUpProvider();
const otherServer = setUpProvider();

function requestWithLogin(login = 'anna:p@ß:1') {
  const { url } = parseSubscriptionUrl(
    provider.url.replace('//', `//${login}@`),
  );
  return fetchSubscription(axios.create({ adapter: 'fetch' }), {
    url,
    clientId: 'client-id-1',
    appVersion: '1.2.3',
  });
}

function redirectOnce(location, server = provider) {
  server.handleRequest = (_request, response) => {
    response.writeHead(302, { location }).end();
    server.respondWith(createLinkBody('oslo'));
  };
}

function getHeaderValues({ requests }, name) {
  return requests.map(({ headers }) => headers[name]);
}

describe('a login in the URL', () => {
  test.each(['anna:p@ß:1', 'anna:p%40%C3%9F%3A1'])(
    'written as %s is sent as Basic authentication',
    async login => {
      await requestWithLogin(login);

      expect(getHeaderValues(provider, 'authorization')).toEqual([
        AUTHORIZATION,
      ]);
    },
  );

  test('follows a redirect on the same server', async () => {
    redirectOnce(`${provider.url}/moved`);

    await requestWithLogin();

    expect(getHeaderValues(provider, 'authorization')).toEqual([
      AUTHORIZATION,
      AUTHORIZATION,
    ]);
  });

  test('is not sent to another server', async () => {
    redirectOnce(otherServer.url);

    await requestWithLogin();

    expect(getHeaderValues(otherServer, 'authorization')).toEqual([undefined]);
  });

  test('is not sent after a relative redirect on another server', async () => {
    redirectOnce(otherServer.url);
    redirectOnce('moved', otherServer);

    await requestWithLogin();

    expect(getHeaderValues(otherServer, 'authorization')).toEqual([
      undefined,
      undefined,
    ]);
  });
});

describe('a profile with only a remote provider', () => {
  beforeEach(() =>
    provider.respondWith(
      `proxy-providers:\n  main: {type: http, url: "${otherServer.url}"}`,
      { 'profile-title': 'Family' },
    ),
  );

  test('gives that list’s servers under its own title', async () => {
    const { servers, skipped, title } = await requestWithLogin();

    expect([getNames(servers), skipped, title]).toEqual([
      ['oslo', 'riga'],
      [],
      'Family',
    ]);
  });

  test.each(['authorization', 'x-hwid'])(
    'sends no %s to another server',
    async name => {
      await requestWithLogin();

      expect(getHeaderValues(otherServer, name)).toEqual([undefined]);
    },
  );

  test('sends the x-hwid and no login to a list on the mirror that served it', async () => {
    redirectOnce(otherServer.url);
    otherServer.handleRequest = (_request, response) => {
      response.end(
        `proxy-providers:\n  main: {url: "${otherServer.url}/list"}`,
      );
      otherServer.respondWith(createLinkBody('oslo'));
    };

    await requestWithLogin();

    const { headers } = otherServer.requests[1];
    expect([headers['x-hwid'], headers.authorization]).toEqual([
      'client-id-1',
      undefined,
    ]);
  });

  test('fails when that list fails', async () => {
    otherServer.respondWith('', {}, 500);

    await expect(requestWithLogin()).rejects.toMatchObject({
      failure: { code: 'http_status', httpStatus: 500 },
    });
  });
});
