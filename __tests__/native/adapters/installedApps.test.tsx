import { expoModules } from '../support/nativeModules';

import { PermissionsAndroid } from 'react-native';

import { installedApps } from '../../../src/services/device/installedApps';
import { readModuleFiles } from '../support/sourceFiles';

test.each([
  { isRuntime: false, isGranted: false, expected: true },
  { isRuntime: true, isGranted: false, expected: false },
  { isRuntime: true, isGranted: true, expected: true },
])(
  'hasAccess follows the permission: %j',
  async ({ isRuntime, isGranted, expected }) => {
    expoModules.HomeportDevice.isRuntimePermission.mockResolvedValueOnce(
      isRuntime,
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
