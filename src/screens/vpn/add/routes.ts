import type { ScreenTable } from '../../../navigation/routes';
import type { ServerConfig } from '../../../types/server';
import { ServerEditorScreen } from '../editor/ServerEditorScreen';
import { AddServerScreen } from './AddServerScreen';

export type AddServerRoutes = {
  /** `text` is a link from another app that the editor cannot open. */
  AddServer: { text?: string } | undefined;
  ServerEditor: { serverId: string } | { config: ServerConfig } | undefined;
};

export const ADD_SERVER_SCREENS: ScreenTable<AddServerRoutes> = {
  AddServer: AddServerScreen,
  ServerEditor: ServerEditorScreen,
};
