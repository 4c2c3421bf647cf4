import type { ComponentProps } from 'react';

import type { IconTile } from '../../../components/IconTile';
import type { Tool } from '../../../types/toolResult';

export const TOOL_ICONS: Record<Tool, ComponentProps<typeof IconTile>> = {
  diagnose: { icon: 'monitor-heart', gradient: 'cyan' },
  speedTest: { icon: 'speed', gradient: 'cyan' },
  ping: { icon: 'network-ping', gradient: 'cyan' },
  dnsBenchmark: { icon: 'leaderboard', gradient: 'cyan' },
  dnsLookup: { icon: 'dns', gradient: 'blue' },
  whois: { icon: 'badge', gradient: 'blue' },
  sslCheck: { icon: 'lock', gradient: 'blue' },
  traceroute: { icon: 'route', gradient: 'teal' },
  wifi: { icon: 'wifi', gradient: 'teal' },
  ipInfo: { icon: 'public', gradient: 'teal' },
};
