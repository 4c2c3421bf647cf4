import { reactNativeModules } from '../support/nativeModules';

import { I18nManager, Linking } from 'react-native';

import ExpoLinking from '../../../node_modules/expo-linking/build/ExpoLinking';
import { system } from '../../../src/services/device/system';

const { RNCDatePicker, RNCTimePicker } = reactNativeModules;

function setLaunchUrl(url: string | null) {
  ExpoLinking.getLinkingURL = () => url;
  ExpoLinking.clearInitialURL = () => setLaunchUrl(null);
}

test.each([
  ['homeport://control', 'homeport://control'],
  ['hy2://secret@vpn.example.net', 'hy2://secret@vpn.example.net'],
  ['exp+homeport://expo-development-client', null],
])('getInitialUrl turns the launch URL %s into %s', async (url, expected) => {
  setLaunchUrl(url);

  expect(await system.getInitialUrl()).toBe(expected);
});

test('getInitialUrl returns a link only once', async () => {
  setLaunchUrl('homeport://control');

  await system.getInitialUrl();

  expect(await system.getInitialUrl()).toBeNull();
});

test('pickDateTime opens the time dialog on the picked date', async () => {
  RNCDatePicker.open.mockResolvedValueOnce({
    action: 'dateSetAction',
    timestamp: 2000,
  });
  RNCTimePicker.open.mockResolvedValueOnce({
    action: 'timeSetAction',
    timestamp: 3000,
  });

  expect(await system.pickDateTime(1000)).toBe(3000);
  expect(RNCTimePicker.open.mock.lastCall[0]).toMatchObject({ value: 2000 });
});

test('pickDateTime resolves to null on cancel', async () => {
  RNCDatePicker.open.mockResolvedValueOnce({ action: 'dismissedAction' });

  expect(await system.pickDateTime(1000)).toBeNull();
});

test('openSettings opens the main page when the VPN page is missing', async () => {
  const sendIntent = jest
    .spyOn(Linking, 'sendIntent')
    .mockRejectedValueOnce(new Error('no activity'));

  await system.openSettings('vpn');

  expect(sendIntent.mock.calls.map(([action]) => action)).toEqual([
    'android.settings.VPN_SETTINGS',
    'android.settings.SETTINGS',
  ]);
});

test('a left-to-right language also overrides a right-to-left phone', () => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');

  system.setRightToLeft(false);

  expect(allowRtl).toHaveBeenCalledWith(false);
});

test('getLanguageTags returns BCP 47 tags', () => {
  expect(system.getLanguageTags()).toEqual(['en-US']);
});
