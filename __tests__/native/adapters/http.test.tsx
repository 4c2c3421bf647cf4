import { expoModules } from '../support/nativeModules';

import { Headers, Request, Response } from 'whatwg-fetch';

import { http } from '../../../src/services/device/http';
import { fetchSubscription } from '../../../src/services/subscriptionClient';

// React Native's own classes, in place of Node's.
Object.assign(globalThis, { Headers, Request, Response });

const { sendGetRequest } = expoModules.HomeportDevice;
const RESPONSE = {
  status: 200,
  headers: {},
  text: '\uFEFFtrojan://secret@vpn.example.net:443#東京',
};

function requestSubscription(response: object, timeoutMs?: number) {
  sendGetRequest.mockResolvedValueOnce(response);
  return fetchSubscription(http, {
    url: 'https://panel.example.net/token',
    clientId: 'client',
    appVersion: '1.2.3',
    timeoutMs,
  });
}

test('a body with a byte order mark is parsed', async () => {
  const { servers } = await requestSubscription(RESPONSE);

  expect(servers).toMatchObject([{ name: '東京' }]);
});

test('the request carries the User-Agent of the app', async () => {
  await requestSubscription(RESPONSE);

  const [, headers] = sendGetRequest.mock.lastCall;
  expect(headers).toMatchObject({ 'user-agent': 'Homeport/1.2.3' });
});

test('a redirect from https to http is refused', async () => {
  const request = requestSubscription({
    status: 302,
    headers: { Location: 'http://panel.example.net/token' },
    text: '',
  });

  await expect(request).rejects.toThrow('insecure_redirect');
});

test('a body over the size limit is reported as too large', async () => {
  await expect(
    requestSubscription({ ...RESPONSE, text: null }),
  ).rejects.toThrow('body_too_large');
});

test('a stalled request times out', async () => {
  await expect(requestSubscription(new Promise(() => {}), 50)).rejects.toThrow(
    'timeout',
  );
});
