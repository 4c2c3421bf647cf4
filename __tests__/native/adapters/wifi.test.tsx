import '../support/nativeModules';

import ExpoLocation from 'expo-location/build/ExpoLocation';

import { createWifi } from '../../../src/services/device/wifi';

test.each([
  { accuracy: 'fine', canAskAgain: true, isEnabled: true, expected: 'granted' },
  {
    accuracy: 'fine',
    canAskAgain: true,
    isEnabled: false,
    expected: 'servicesOff',
  },
  {
    accuracy: 'coarse',
    canAskAgain: true,
    isEnabled: true,
    expected: 'blocked',
  },
  { accuracy: 'none', canAskAgain: true, isEnabled: true, expected: 'denied' },
  {
    accuracy: 'none',
    canAskAgain: false,
    isEnabled: true,
    expected: 'blocked',
  },
])(
  'location access with accuracy $accuracy can be $expected',
  async ({ accuracy, canAskAgain, isEnabled, expected }) => {
    ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue({
      granted: accuracy !== 'none',
      canAskAgain,
      android: { accuracy },
    });
    ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(isEnabled);

    expect(await createWifi().getLocationAccess()).toBe(expected);
  },
);

test('listening for changes sends no reachability request', async () => {
  const fetch = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ status: 204 });

  await new Promise(resolve => createWifi().addChangeListener(resolve));

  expect(fetch).not.toHaveBeenCalled();
});
