import {
  type NavigatorScreenParams,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { ToolRoutes } from '../screens/tools/routes';
import type { AddServerRoutes } from '../screens/vpn/add/routes';
import type { ServerListRoutes } from '../screens/vpn/list/routes';
import type { AppMode, SplitMode } from '../types/settings';

export type TabRoutes = {
  Vpn: undefined;
  Diagnose: undefined;
  Tools: undefined;
  Control: undefined;
  About: undefined;
};

/** The rule that the app picker saves together with the selection. */
export type AppRule =
  { section: 'vpn'; mode: SplitMode } | { section: 'control'; mode: AppMode };

export type StackRoutes = AddServerRoutes &
  ServerListRoutes &
  ToolRoutes & {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    VpnSettings: undefined;
    AppPicker: AppRule;
  };

export type ScreenTable<Routes> = Record<keyof Routes, ComponentType>;

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}

export function useRouteParams<
  Name extends keyof StackRoutes,
>(): StackRoutes[Name] {
  return useRoute<RouteProp<StackRoutes>>().params as StackRoutes[Name];
}
