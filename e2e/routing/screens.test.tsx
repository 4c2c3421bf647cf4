import { screen } from '@testing-library/react-native';

import { addServer } from '../../src/reducers/servers/serverThunks';
import { setUpFixture } from '../jest/fixture';
import { renderOnPhone } from '../jest/renderOnPhone';
import {
  ADDRESSES,
  FAMILIES,
  formatCurlCommand,
  getPeerUrl,
  getTcpPeerAddress,
  getUdpPeerAddress,
  HOSTNAMES,
  startVpnServer,
} from '../support';
import {
  LOCAL_SITE,
  LOCAL_SITE_RECORDS,
  startLocalSite,
} from '../support/routing';

/** Under Iran's IDN top-level domain, on the address of every other test site. */
const LOCAL_HOSTNAME = 'bank.xn--mgba3a4f16a';
const { wifi, server, destination } = ADDRESSES;
const fixture = setUpFixture({ dnsRecords: LOCAL_SITE_RECORDS });

/** Connects under the kill switch, and opens the Routing screen. */
async function openRouting() {
  const { network, phone } = fixture;
  const [vpnServer] = await Promise.all([
    startVpnServer(network, 'trojan'),
    startLocalSite(network),
    phone.setLockdown(true),
  ]);
  const app = await renderOnPhone(fixture);
  await app.dispatch(addServer(vpnServer.server));
  await app.press('Connect');
  await screen.findByText('Connected');
  await app.press('VPN settings');
  await app.press(/^Routing rules/);
  return app;
}

async function sendIranDirect(app) {
  await app.press(/^Local sites go direct/, 'switch');
  await app.enterText('Search countries', 'iran');
  await app.press('Iran', 'checkbox');
  await app.press('Save');
  await screen.findByRole('switch', { name: /^Local sites/, checked: true });
}

test('a site that refuses the server loads directly, without a reconnect', async () => {
  const app = await openRouting();
  const { browser } = fixture.phone.apps;
  await expect(getTcpPeerAddress(browser, LOCAL_SITE.ipv4)).rejects.toThrow();

  await sendIranDirect(app);

  for (const family of FAMILIES) {
    for (const getPeerAddress of [getTcpPeerAddress, getUdpPeerAddress]) {
      expect(await getPeerAddress(browser, LOCAL_SITE[family])).toBe(
        wifi[family],
      );
      expect(await getPeerAddress(browser, destination[family])).toBe(
        server[family],
      );
    }
  }
  expect(fixture.phone.getStateChanges()).toEqual(['connecting', 'connected']);
});

test('an app with its own DoH reaches a local name directly on a shared address', async () => {
  await sendIranDirect(await openRouting());
  const { network, phone } = fixture;
  const { dohUrl } = network.resolver.doh;

  for (const family of FAMILIES) {
    const getPeerAddress = url =>
      phone.apps.browser.run(
        formatCurlCommand(
          `--${family}`,
          '--insecure',
          '--doh-url',
          dohUrl,
          url,
        ),
      );

    expect(await getPeerAddress(`https://${LOCAL_HOSTNAME}/peer`)).toBe(
      wifi[family],
    );
    expect(await getPeerAddress(getPeerUrl(LOCAL_HOSTNAME))).toBe(wifi[family]);
    expect(await getPeerAddress(`https://${HOSTNAMES.destination}/peer`)).toBe(
      server[family],
    );
  }
});

test('Check a site explains a failure, and its rule makes the site load', async () => {
  const app = await openRouting();
  await app.press(/^Check a site/);
  await app.enterText('Site or address', `http://${LOCAL_SITE.hostname}/peer`);
  await app.press('Check');
  await screen.findByText(/^The site doesn’t load by this route/);
  expect(screen.getByLabelText('Route, Through the server')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Decided by, No rule matches'),
  ).toBeOnTheScreen();

  await app.press('Add rule');
  await app.press('Save');

  await screen.findByText('The site loads by this route.');
  expect(screen.getByLabelText('Route, Direct')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(`Rule, ${LOCAL_SITE.hostname}`),
  ).toBeOnTheScreen();
});

test('an imported list applies after a start from the tile', async () => {
  const app = await openRouting();
  const { phone } = fixture;
  await app.platform.files.shareFile('list.txt', LOCAL_SITE.hostname);
  await app.press('Import a list');
  await app.press('Choose file');
  await screen.findByText('Rules saved: 1');
  app.unmount();

  await phone.restartProcess();
  await phone.connectWithoutApp('tile');

  expect(
    await getTcpPeerAddress(phone.apps.browser, LOCAL_SITE.hostname),
  ).toMatch(new RegExp(`^(${wifi.ipv4}|${wifi.ipv6})$`));
});
