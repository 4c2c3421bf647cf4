import { screen } from '@testing-library/react-native';

import { updateSettings } from '../src/reducers/settings/settingsThunks';
import { addSubscription } from '../src/reducers/subscriptions/subscriptionThunks';
import { setUpFixture } from './jest/fixture';
import { renderOnPhone } from './jest/renderOnPhone';
import {
  ADDRESSES,
  getExitAddress,
  serveHttp,
  startVpnServer,
} from './support';

const fixture = setUpFixture();

describe('in Error with the kill switch on, after the provider replaced its server', () => {
  let app;
  let requestCount;

  beforeEach(async () => {
    const { network, phone } = fixture;
    const oldServer = await startVpnServer(network, 'trojan');
    const newServer = await startVpnServer(network, 'trojan', {
      hostName: 'ipv4Server',
    });
    let publishedServer = oldServer;
    const provider = await serveHttp(network, (request, response) => {
      requestCount++;
      if (request.url === '/sub') {
        response.writeHead(302, { Location: '/links' }).end();
      } else {
        response.end(publishedServer.link.replace(/#.*/, '#Oslo'));
      }
    });
    app = await renderOnPhone(fixture);
    await app.dispatch(
      addSubscription({ url: `${provider.url}/sub`, name: 'Plan' }),
    );
    await app.dispatch(updateSettings('vpn', { autoReconnect: false }));
    await oldServer.stop();
    await phone.setLockdown(true);
    publishedServer = newServer;
    requestCount = 0;

    await app.press('Connect');
    await screen.findByText('Error');
    await app.press(/Oslo/);
    await app.press(/^Plan/);
    await app.press('Refresh');
    await screen.findByText('Refresh without VPN');
  });

  test('Refresh and other apps send nothing outside the tunnel', async () => {
    expect(requestCount).toBe(0);
    await expect(getExitAddress(fixture.phone.apps.browser)).rejects.toThrow();
  });

  test('Refresh without VPN restores the connection through the new server', async () => {
    await app.press('Refresh without VPN');
    await screen.findByText('Subscription updated');
    await app.press('Back');
    await app.press('Back');

    await screen.findByText('Connected');
    expect(await getExitAddress(fixture.phone.apps.browser)).toBe(
      ADDRESSES.ipv4Server.ipv4,
    );
  });
});
