import { deviceModule } from '../../../modules/device';
import type { InstalledApps } from '../../types/platform';

export const installedApps: InstalledApps = {
  listApps: () => deviceModule.listApps(),
  getIconUri: packageName => deviceModule.getIconUri(packageName),
};
