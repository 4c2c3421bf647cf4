import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupTitle } from '../../components/ListGroup';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ToolGrid, ToolTile } from '../../components/ToolGrid';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { TOOL_ICONS } from './common/toolIcons';

const GROUPS = [
  {
    name: 'speed',
    tiles: [
      { tool: 'speedTest', route: 'SpeedTest' },
      { tool: 'ping', route: 'Ping' },
      { tool: 'dnsBenchmark', route: 'DnsBenchmark' },
    ],
  },
  {
    name: 'domains',
    tiles: [
      { tool: 'dnsLookup', route: 'DnsLookup' },
      { tool: 'whois', route: 'Whois' },
      { tool: 'sslCheck', route: 'SslCheck' },
    ],
  },
  {
    name: 'network',
    tiles: [
      { tool: 'traceroute', route: 'Traceroute' },
      { tool: 'wifi', route: 'Wifi' },
      { tool: 'ipInfo', route: 'IpInfo' },
    ],
  },
] as const;

export function ToolsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen isTabRoot title={t('tabs.Tools')}>
      <OfflineBanner />
      {GROUPS.map(({ name, tiles }) => (
        <View key={name} style={styles.group}>
          <GroupTitle title={t(`tools.groups.${name}`)} />
          <ToolGrid>
            {tiles.map(({ tool, route }) => (
              <ToolTile
                key={tool}
                {...TOOL_ICONS[tool]}
                label={t(`tools.names.${tool}`)}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </ToolGrid>
        </View>
      ))}
      <ToolTile
        isFullWidth
        icon="history"
        label={t('history.title')}
        onPress={() => navigation.navigate('History')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.sm } });
