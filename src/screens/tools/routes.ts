import type { ScreenTable } from '../../navigation/routes';
import type { Tool } from '../../types/toolResult';
import { DnsBenchmarkScreen } from './dnsBenchmark/DnsBenchmarkScreen';
import { DnsLookupScreen } from './dnsLookup/DnsLookupScreen';
import { HistoryScreen } from './history/HistoryScreen';
import { IpInfoScreen } from './ipInfo/IpInfoScreen';
import { PingScreen } from './ping/PingScreen';
import { SpeedTestScreen } from './speedTest/SpeedTestScreen';
import { SslCheckScreen } from './sslCheck/SslCheckScreen';
import { TracerouteScreen } from './traceroute/TracerouteScreen';
import { WhoisScreen } from './whois/WhoisScreen';
import { WifiScreen } from './wifi/WifiScreen';

export type ToolRoutes = {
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

export const TOOL_SCREENS: ScreenTable<ToolRoutes> = {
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
