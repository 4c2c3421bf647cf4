import { expoModules } from '../support/nativeModules';

import { PermissionsAndroid } from 'react-native';

import { installedApps } from '../../../src/services/device/installedApps';
import { readModuleFiles } from '../support/sourceFiles';

test.each([
  { isDefined: false, isGranted: false, expected: true },
  { isDefined: true, isGranted: false, expected: false },
  { isDefined: true, isGranted: true, expected: true },
])(
  'hasAccess follows the permission: %j',
  async ({ isDefined, isGranted, expected }) => {
    expoModules.HomeportDevice.isPermissionDefined.mockResolvedValueOnce(
      isDefined,
    );
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);

    expect(await installedApps.hasAccess()).toBe(expected);
  },
);

test('requestAccess requests a permission that the manifest declares', async () => {
  const request = jest
    .spyOn(PermissionsAndroid, 'request')
    .mockResolvedValue('granted');

  await installedApps.requestAccess();

  expect(readModuleFiles('AndroidManifest.xml')).toContain(
    `<uses-permission android:name="${request.mock.lastCall[0]}" />`,
  );
});
