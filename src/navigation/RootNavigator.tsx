import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../hooks/useTheme';
import { AboutScreen } from '../screens/about/AboutScreen';
import { AppPickerScreen } from '../screens/appPicker/AppPickerScreen';
import { ControlScreen } from '../screens/control/ControlScreen';
import { DiagnoseScreen } from '../screens/diagnose/DiagnoseScreen';
import { DnsBenchmarkScreen } from '../screens/tools/dnsBenchmark/DnsBenchmarkScreen';
import { DnsLookupScreen } from '../screens/tools/dnsLookup/DnsLookupScreen';
import { HistoryScreen } from '../screens/tools/history/HistoryScreen';
import { IpInfoScreen } from '../screens/tools/ipInfo/IpInfoScreen';
import { PingScreen } from '../screens/tools/ping/PingScreen';
import { SpeedTestScreen } from '../screens/tools/speedTest/SpeedTestScreen';
import { SslCheckScreen } from '../screens/tools/sslCheck/SslCheckScreen';
import { ToolsScreen } from '../screens/tools/ToolsScreen';
import { TracerouteScreen } from '../screens/tools/traceroute/TracerouteScreen';
import { WhoisScreen } from '../screens/tools/whois/WhoisScreen';
import { WifiScreen } from '../screens/tools/wifi/WifiScreen';
import { AddServerScreen } from '../screens/vpn/add/AddServerScreen';
import { BackupScreen } from '../screens/vpn/backup/BackupScreen';
import { ServerEditorScreen } from '../screens/vpn/editor/ServerEditorScreen';
import { VpnHomeScreen } from '../screens/vpn/home/VpnHomeScreen';
import { ServerListScreen } from '../screens/vpn/list/ServerListScreen';
import { CountryPickerScreen } from '../screens/vpn/routing/CountryPickerScreen';
import { RouteCheckScreen } from '../screens/vpn/routing/RouteCheckScreen';
import { RoutingScreen } from '../screens/vpn/routing/RoutingScreen';
import { StrategyScreen } from '../screens/vpn/settings/StrategyScreen';
import { VpnSettingsScreen } from '../screens/vpn/settings/VpnSettingsScreen';
import { SubscriptionDetailScreen } from '../screens/vpn/subscription/SubscriptionDetailScreen';
import type { StackRoutes, TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { useIncomingLinks } from './useIncomingLinks';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

function TabNavigator(): ReactNode {
  useIncomingLinks();
  return (
    <Tab.Navigator
      tabBar={tabBarProps => <TabBar {...tabBarProps} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Vpn" component={VpnHomeScreen} />
      <Tab.Screen name="Diagnose" component={DiagnoseScreen} />
      <Tab.Screen name="Tools" component={ToolsScreen} />
      <Tab.Screen name="Control" component={ControlScreen} />
      <Tab.Screen name="About" component={AboutScreen} />
    </Tab.Navigator>
  );
}

const SCREENS: Record<keyof StackRoutes, ComponentType> = {
  Tabs: TabNavigator,
  ServerList: ServerListScreen,
  AddServer: AddServerScreen,
  ServerEditor: ServerEditorScreen,
  SubscriptionDetail: SubscriptionDetailScreen,
  VpnSettings: VpnSettingsScreen,
  Routing: RoutingScreen,
  CountryPicker: CountryPickerScreen,
  RouteCheck: RouteCheckScreen,
  Strategy: StrategyScreen,
  Backup: BackupScreen,
  AppPicker: AppPickerScreen,
  SpeedTest: SpeedTestScreen,
  Ping: PingScreen,
  DnsBenchmark: DnsBenchmarkScreen,
  DnsLookup: DnsLookupScreen,
  Whois: WhoisScreen,
  SslCheck: SslCheckScreen,
  Traceroute: TracerouteScreen,
  Wifi: WifiScreen,
  IpInfo: IpInfoScreen,
  History: HistoryScreen,
};

export function RootNavigator(): ReactNode {
  const { isDark, colors } = useTheme();
  const { system } = useServices();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      direction={system.isRightToLeft() ? 'rtl' : 'ltr'}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof StackRoutes}
            component={component}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
