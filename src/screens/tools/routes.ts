import type { ScreenTable } from '../../navigation/routes';

export type ToolRoutes = Record<never, never>;

export const TOOL_SCREENS: ScreenTable<ToolRoutes> = {};
