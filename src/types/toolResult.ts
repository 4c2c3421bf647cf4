import type { IpInfo, WhoisRecord } from './backend';
import type { LocationAccess } from './platform';
import type {
  DnsAnswer,
  DnsRecordType,
  LatencySummary,
  PingReply,
  ProbeResult,
  Route,
  SpeedPhase,
  TracerouteHop,
} from './probes';

export const TOOLS = [
  'diagnose',
  'speedTest',
  'ping',
  'dnsBenchmark',
  'dnsLookup',
  'whois',
  'sslCheck',
  'traceroute',
  'wifi',
  'ipInfo',
] as const;
export type Tool = (typeof TOOLS)[number];

export const TOOL_ERROR_CODES = [
  'no_network',
  'network_changed',
  'name_not_found',
  'dns_failure',
  'timeout',
  'refused',
  'unreachable',
  'not_tls',
  'bad_response',
  'internal_error',
  // The remaining codes concern the backend.
  'backend_timeout',
  'backend_unreachable',
  'backend_error',
  'backend_bad_response',
  'rate_limited',
  'upstream_failure',
  'invalid_domain',
  'unsupported_tld',
  'private_name',
] as const;
export type ToolErrorCode = (typeof TOOL_ERROR_CODES)[number];

export const QUALITY_BANDS = ['good', 'fair', 'poor', 'offline'] as const;
export type QualityBand = (typeof QUALITY_BANDS)[number];

/** The causes of a missing public IP that do not show the phone to be offline. */
export const UNSCORED_MESSAGES = [
  'dns_outage',
  'only_dns',
  'backend_unreachable',
  'backend_error',
  'rate_limited',
] as const;

export const DIAGNOSE_MESSAGES = [
  'none',
  'dns_failure',
  'loss',
  'latency',
  'dns_slow',
  'offline',
  ...UNSCORED_MESSAGES,
] as const;
export type DiagnoseMessage = (typeof DIAGNOSE_MESSAGES)[number];

// In every payload, null is a failed measurement and an absent field is pending.

export interface DiagnosePayload {
  isCaptivePortal: boolean;
  ip?: string | null;
  dnsMs?: number | null;
  /** Null when the check was skipped for lack of a network. */
  latency?: ProbeResult<'latencyCheck'> | null;
  verdict?: { score: number; band: QualityBand; message: DiagnoseMessage };
}

export type ChartPoint = [elapsedMs: number, value: number];

export interface Transfer {
  mbps: number | null;
  loadedLatencyMs: number | null;
  isApproximate: boolean;
  error?: ToolErrorCode;
}

export interface SpeedTestPayload {
  series: Record<SpeedPhase, ChartPoint[]>;
  usedBytes: number;
  summary?: {
    pingMs: number | null;
    jitterMs: number | null;
    download: Transfer;
    upload: Transfer;
  };
}

export interface PingPayload {
  address?: string;
  replies: PingReply[];
  summary?: LatencySummary;
}

export interface TraceroutePayload {
  address?: string;
  hops: TracerouteHop[];
  isReached?: boolean;
}

export type DnsOutcome = DnsAnswer | { error: ToolErrorCode };

export interface DnsLookupPayload {
  recordType: DnsRecordType;
  device?: DnsOutcome;
  backend?: DnsOutcome;
}

export type DnsBenchmarkPayload = ProbeResult<'dnsBenchmark'>;

export interface SslCheckPayload extends ProbeResult<'sslCheck'> {
  /** Of the leaf certificate at the time of the check. Negative after expiry. */
  daysLeft: number;
}

export interface WifiPayload {
  locationAccess: LocationAccess;
  ssid: string | null;
  bssid: string | null;
  rssi: number | null;
  linkSpeedMbps: number | null;
  frequencyMhz: number | null;
  localAddresses: string[];
  gateway: string | null;
}

export interface ToolPayloads {
  diagnose: DiagnosePayload;
  speedTest: SpeedTestPayload;
  ping: PingPayload;
  dnsBenchmark: DnsBenchmarkPayload;
  dnsLookup: DnsLookupPayload;
  whois: WhoisRecord;
  sslCheck: SslCheckPayload;
  traceroute: TraceroutePayload;
  wifi: WifiPayload;
  ipInfo: IpInfo;
}

/** Holds codes and no sentences, so that its text follows the app's language. */
export interface ToolResult<T extends Tool = Tool> {
  id: string;
  tool: T;
  /** The parsed host. Empty for a tool without input. */
  target: string;
  createdAt: string;
  route: Route;
  /** Whether the own-server VPN was on, which makes `route` worth showing. */
  wasVpnOn: boolean;
  /** True unless the run finished. Such a result is never stored. */
  isPartial?: boolean;
  payload: ToolPayloads[T];
}
