import { screen } from '@testing-library/react-native';

import { openFakeTool } from '../../support/openTool';

test('acceptance 11: with location denied, WiFi shows its other fields and the grant button', async () => {
  await openFakeTool('WiFi', { locationAccess: 'denied' });

  expect(
    await screen.findByRole('button', { name: 'Grant location' }),
  ).toBeOnTheScreen();
  for (const label of [
    'Name (SSID), Location needed to show name',
    'BSSID, Location needed',
    'Signal, -58 dBm',
    'Link speed, 866 Mbps',
    'Frequency, 5180 MHz',
    'Band, 5 GHz',
    'Local IP, 192.168.1.23',
    'Gateway, 192.168.1.1',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('granting location shows the name', async () => {
  const app = await openFakeTool('WiFi', { locationAccess: 'denied' });

  await app.press('Grant location');

  expect(await screen.findByText('Harbour 5G')).toBeOnTheScreen();
});

test.each([
  ['blocked', 'app'],
  ['servicesOff', 'location'],
])(
  'the location access %s leads to the %s settings',
  async (locationAccess, expectedPage) => {
    const app = await openFakeTool('WiFi', { locationAccess });
    const openSettings = jest.spyOn(app.platform.system, 'openSettings');

    await app.press('Open settings');

    expect(openSettings).toHaveBeenCalledWith(expectedPage);
  },
);

test('mobile data shows that there is no WiFi, and saves nothing', async () => {
  const app = await openFakeTool('WiFi', { isMetered: true });

  expect(await screen.findByText('Not connected to WiFi')).toBeOnTheScreen();
  expect(await app.readHistory()).toEqual([]);
});
