import { type Permission, PermissionsAndroid } from 'react-native';

import { deviceModule } from '../../../modules/device';
import type { InstalledApps } from '../../types/platform';

/** Only the systems of some vendors, such as Xiaomi, Oppo and Vivo, define it. */
const VENDOR_PERMISSION =
  'com.android.permission.GET_INSTALLED_APPS' as Permission;

export const installedApps: InstalledApps = {
  hasAccess: async () =>
    !(await deviceModule.isRuntimePermission(VENDOR_PERMISSION)) ||
    PermissionsAndroid.check(VENDOR_PERMISSION),
  requestAccess: async () =>
    (await PermissionsAndroid.request(VENDOR_PERMISSION)) === 'granted',
  listApps: () => deviceModule.listApps(),
  getIconUri: packageName => deviceModule.getIconUri(packageName),
};
