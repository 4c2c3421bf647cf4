import {
  type NavigatorScreenParams,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { ServerConfig } from '../types/server';
import type { AppRule } from '../types/settings';
import type { Tool } from '../types/toolResult';

export type TabRoutes = {
  Vpn: undefined;
  Diagnose: undefined;
  Tools: undefined;
  Control: undefined;
  About: undefined;
};

/** The parameters of each route. RootNavigator maps the routes to screens. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ServerList: undefined;
  /** `text` is a link from another app that the editor cannot open. */
  AddServer: { text?: string } | undefined;
  ServerEditor: { serverId: string } | { config: ServerConfig } | undefined;
  SubscriptionDetail: { subscriptionId: string };
  VpnSettings: undefined;
  Routing: undefined;
  CountryPicker: undefined;
  RouteCheck: undefined;
  Strategy: undefined;
  Backup: undefined;
  AppPicker: AppRule;
  SpeedTest: undefined;
  Ping: undefined;
  DnsBenchmark: undefined;
  DnsLookup: undefined;
  Whois: undefined;
  SslCheck: undefined;
  Traceroute: undefined;
  Wifi: undefined;
  IpInfo: undefined;
  /** `tool` is the initial filter. */
  History: { tool: Tool } | undefined;
};

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}

export function useRouteParams<
  Name extends keyof StackRoutes,
>(): StackRoutes[Name] {
  return useRoute<RouteProp<StackRoutes>>().params as StackRoutes[Name];
}
