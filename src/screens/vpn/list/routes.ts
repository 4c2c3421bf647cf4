import type { ScreenTable } from '../../../navigation/routes';
import { BackupScreen } from '../backup/BackupScreen';
import { SubscriptionDetailScreen } from '../subscription/SubscriptionDetailScreen';
import { ServerListScreen } from './ServerListScreen';

export type ServerListRoutes = {
  ServerList: undefined;
  SubscriptionDetail: { subscriptionId: string };
  Backup: undefined;
};

export const SERVER_LIST_SCREENS: ScreenTable<ServerListRoutes> = {
  ServerList: ServerListScreen,
  SubscriptionDetail: SubscriptionDetailScreen,
  Backup: BackupScreen,
};
