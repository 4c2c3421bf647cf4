import type { ScreenTable } from '../../../navigation/routes';

export type AddServerRoutes = Record<never, never>;

export const ADD_SERVER_SCREENS: ScreenTable<AddServerRoutes> = {};
