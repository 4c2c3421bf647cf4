import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../hooks/useTheme';
import { AboutScreen } from '../screens/about/AboutScreen';
import { ControlScreen } from '../screens/control/ControlScreen';
import { DiagnoseScreen } from '../screens/diagnose/DiagnoseScreen';
import { TOOL_SCREENS } from '../screens/tools/routes';
import { ToolsScreen } from '../screens/tools/ToolsScreen';
import { ADD_SERVER_SCREENS } from '../screens/vpn/add/routes';
import { AppPickerScreen } from '../screens/vpn/apps/AppPickerScreen';
import { VpnHomeScreen } from '../screens/vpn/home/VpnHomeScreen';
import { SERVER_LIST_SCREENS } from '../screens/vpn/list/routes';
import { VpnSettingsScreen } from '../screens/vpn/settings/VpnSettingsScreen';
import type { ScreenTable, StackRoutes, TabRoutes } from './routes';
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

const SCREENS: ScreenTable<StackRoutes> = {
  Tabs: TabNavigator,
  VpnSettings: VpnSettingsScreen,
  AppPicker: AppPickerScreen,
  ...SERVER_LIST_SCREENS,
  ...ADD_SERVER_SCREENS,
  ...TOOL_SCREENS,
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
