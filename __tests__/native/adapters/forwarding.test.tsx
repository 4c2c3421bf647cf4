import { expoModules } from '../support/nativeModules';

import ExpoClipboard from 'expo-clipboard/build/ExpoClipboard';

import { vpnModule } from '../../../modules/vpn';
import { clipboard } from '../../../src/services/device/clipboard';
import { installedApps } from '../../../src/services/device/installedApps';
import { nativeCore } from '../../../src/services/device/nativeCore';

test('a listener receives core events until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = nativeCore.addEventListener(listener);

  vpnModule.emit('onCoreEvent', { eventJson: 'first' });
  unsubscribe();
  vpnModule.emit('onCoreEvent', { eventJson: 'second' });

  expect(listener.mock.calls).toEqual([['first']]);
});

test('startProbe passes its arguments in order', async () => {
  await nativeCore.startProbe('probe-1', '{}');

  expect(expoModules.HomeportVpn.startProbe).toHaveBeenCalledWith(
    'probe-1',
    '{}',
  );
});

test('getIconUri passes the package name', async () => {
  await installedApps.getIconUri('org.example.browser');

  expect(expoModules.HomeportDevice.getIconUri).toHaveBeenCalledWith(
    'org.example.browser',
  );
});

test('getText returns the text of the clipboard', async () => {
  ExpoClipboard.getStringAsync.mockResolvedValueOnce('copied');

  expect(await clipboard.getText()).toBe('copied');
});
