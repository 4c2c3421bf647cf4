import { screen } from '@testing-library/react-native';

import {
  EXPIRING_SUBSCRIPTION_URL,
  SAMPLE_SUBSCRIPTION_URL,
} from '../../dev/fakes/fakeHttp';
import { startSession } from '../../src/reducers/session/sessionThunks';
import { addSubscription } from '../../src/reducers/subscriptions/subscriptionThunks';
import { renderApp } from '../support/renderApp';
import { createLinkBody } from '../support/serverFixtures';

let app;
beforeEach(async () => {
  app = await renderApp();
});

function mockResponse(http, status, data = '') {
  return jest
    .spyOn(http, 'get')
    .mockResolvedValue({ status, headers: {}, data });
}

describe('Add subscription', () => {
  async function submitUrl(url) {
    await app.press('Add');
    await app.press(/Add subscription/);
    await app.enterText('Subscription URL', url);
    await app.press('Add');
  }

  test("lists the servers under the provider's title", async () => {
    await submitUrl(SAMPLE_SUBSCRIPTION_URL);

    expect(
      await screen.findByRole('button', { name: /^Example Provider/ }),
    ).toHaveTextContent(/10 servers/);
  });

  test('names an invalid port', async () => {
    await submitUrl('https://provider.example.com:99999/sub');

    expect(screen.getByText(/^The port must be/)).toBeOnTheScreen();
  });

  test('cancels the request when the URL is corrected', async () => {
    const sendRequest = jest
      .spyOn(app.services.http, 'get')
      .mockImplementation(
        (_url, { signal }) =>
          new Promise((_resolve, reject) =>
            signal.addEventListener('abort', reject),
          ),
      );
    await submitUrl('https://provider.example.com/sbu');

    await app.enterText('Subscription URL', 'https://provider.example.com/sub');

    expect(sendRequest.mock.lastCall[1].signal.aborted).toBe(true);
  });

  test('requests an http:// URL only after confirmation', async () => {
    const sendRequest = mockResponse(
      app.services.http,
      200,
      createLinkBody('oslo'),
    );
    await submitUrl('http://provider.example.com/sub');
    await screen.findByText('Use an unencrypted link?');
    expect(sendRequest).not.toHaveBeenCalled();

    await app.pressInDialog('Add anyway');

    expect(await screen.findByRole('radio', { name: /oslo/ })).toBeChecked();
  });

  test('stays open after a failure and retries with the same x-hwid', async () => {
    const sendRequest = mockResponse(app.services.http, 502);
    await submitUrl(SAMPLE_SUBSCRIPTION_URL);
    await screen.findByText(/HTTP 502/);

    mockResponse(app.services.http, 503);
    await app.press('Add');

    await screen.findByText(/HTTP 503/);
    expect(sendRequest.mock.calls[1][1].headers).toEqual(
      sendRequest.mock.calls[0][1].headers,
    );
  });
});

describe('with a plan that is about to end', () => {
  beforeEach(() =>
    app.dispatch(addSubscription({ url: EXPIRING_SUBSCRIPTION_URL, name: '' })),
  );

  test('VPN home warns of the expiry and the quota', async () => {
    expect(
      await screen.findByText(/Your plan expires in 2 days.*7 GB left/s),
    ).toBeOnTheScreen();
  });

  test('the detail screen shows the URL only after Show', async () => {
    await app.press('Details');
    await screen.findByText('93 GB of 100 GB used');
    expect(screen.queryByText(EXPIRING_SUBSCRIPTION_URL)).toBeNull();

    await app.press('Show');

    expect(screen.getByText(EXPIRING_SUBSCRIPTION_URL)).toBeOnTheScreen();
  });

  test('a failed refresh names its cause, and offers no bypass while disconnected', async () => {
    mockResponse(app.services.http, 200, '<html></html>');
    await app.press('Details');

    await app.press('Refresh');

    await screen.findByText(/returned a web page/);
    expect(screen.queryByText('Refresh without VPN')).toBeNull();
  });

  test('Refresh without VPN repeats a failed request outside the tunnel', async () => {
    await app.dispatch(startSession('tunnel'));
    mockResponse(app.services.http, 502);
    mockResponse(app.services.directHttp, 200, createLinkBody('oslo'));
    await app.press('Details');
    await app.press('Refresh');

    await app.press('Refresh without VPN');

    await screen.findByLabelText('Servers, 1');
    expect(screen.queryByText('Refresh failed')).toBeNull();
  });

  test('Delete states how many servers it removes', async () => {
    await app.press('Details');
    await app.press('Delete');
    await screen.findByText('This removes 10 servers from this phone.');

    await app.pressInDialog('Delete');

    expect(
      await screen.findByText('No servers yet. Add one you own'),
    ).toBeOnTheScreen();
  });
});
