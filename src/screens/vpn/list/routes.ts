import type { ScreenTable } from '../../../navigation/routes';

export type ServerListRoutes = Record<never, never>;

export const SERVER_LIST_SCREENS: ScreenTable<ServerListRoutes> = {};
