import type { ProbeHost, Resolver } from './profile';
import type { RouteDecision } from './routing';
import type { Server } from './server';
import type { ConnectionFailure } from './session';
import type { StrategySetting } from './strategy';

export type Route = 'direct' | 'tunnel';

export type ProbeErrorCode =
  | 'cancelled'
  | 'no_network'
  | 'network_changed'
  // The request names the tunnel route, and the tunnel is not verified.
  | 'tunnel_unavailable'
  | 'name_not_found'
  // The resolver failed or did not answer, which says nothing about the name.
  | 'dns_failure'
  | 'timeout'
  | 'refused'
  | 'unreachable'
  | 'not_tls'
  | 'certificate_invalid'
  | 'rate_limited'
  | 'bad_response'
  | 'response_too_large'
  | 'invalid_request'
  | 'internal_error';

export interface LatencySummary {
  sentCount: number;
  receivedCount: number;
  lossPct: number;
  minMs: number | null;
  averageMs: number | null;
  medianMs: number | null;
  maxMs: number | null;
  jitterMs: number | null;
}

export type IcmpError =
  'network_unreachable' | 'host_unreachable' | 'prohibited' | 'ttl_exceeded';

export interface PingReply {
  /** Starts at 1. */
  sequence: number;
  address: string;
  rttMs: number | null;
  ttl: number | null;
  error?: IcmpError | 'timeout';
}

/** A hop is sampled again when its replies or hostname arrive. */
export interface TracerouteHop {
  hop: number;
  addresses: string[];
  hostname?: string;
  rttMs: number | null;
  error?: IcmpError;
}

export const DNS_RECORD_TYPES = [
  'A',
  'AAAA',
  'CNAME',
  'MX',
  'TXT',
  'NS',
] as const;
export type DnsRecordType = (typeof DNS_RECORD_TYPES)[number];

export interface DnsRecord {
  type: DnsRecordType;
  value: string;
  ttl: number;
}

export interface DnsAnswer {
  /** Mnemonic such as NOERROR, NXDOMAIN or SERVFAIL. */
  rcode: string;
  records: DnsRecord[];
}

export interface ResolverTiming {
  /** A Resolver id, or `system` for the network's own resolver. */
  id: string;
  transport: 'doh' | 'udp';
  medianMs: number | null;
  failureCount: number;
}

export interface CertificateDetails {
  subject: string;
  issuer: string;
  notBeforeMs: number;
  notAfterMs: number;
  alternativeNames: string[];
  /** Upper-case, colon-separated hex. */
  sha256: string;
}

export type SslFinding =
  | 'expired'
  | 'not_yet_valid'
  | 'name_mismatch'
  | 'self_signed'
  | 'unknown_issuer'
  | 'outdated_tls';

export type SpeedPhase = 'ping' | 'download' | 'upload';

export interface SpeedSample {
  phase: SpeedPhase;
  /** Time since the phase began. */
  elapsedMs: number;
  /** Milliseconds in the ping phase, otherwise Mbps. */
  value: number;
  /** Bytes transferred by the whole probe so far. */
  usedBytes: number;
}

export interface TransferResult {
  mbps: number | null;
  loadedLatencyMs: number | null;
  isApproximate: boolean;
  error?: ProbeErrorCode;
}

export interface ServerLatency {
  serverId: string;
  latencyMs: number | null;
  failure?: ConnectionFailure;
}

export interface SearchOptions {
  /** Those with a DoH URL are asked for the host's name after a failure. */
  resolvers: Resolver[];
  strategy: StrategySetting;
}

/** The request, streamed sample and final result of each probe. */
export interface ProbeMessages {
  ping: {
    /** Only a WireGuard server can serve the route `tunnel`. The default is `direct`. */
    request: { host: string; count: number; route?: Route };
    /** `summary` covers the requests that have ended, for a run that is stopped. */
    sample: PingReply & {
      summary?: LatencySummary;
      /** A home-only server does not cover the host. */
      isOutsideTunnel?: boolean;
    };
    result: { address: string; replies: PingReply[]; summary: LatencySummary };
  };
  traceroute: {
    request: { host: string; maxHops: number };
    sample: TracerouteHop;
    result: { address: string; hops: TracerouteHop[]; isReached: boolean };
  };
  dnsLookup: {
    request: { name: string; recordType: DnsRecordType; route: Route };
    sample: never;
    result: DnsAnswer;
  };
  dnsBenchmark: {
    request: { resolvers: Resolver[]; includesSystemResolver: boolean };
    sample: ResolverTiming;
    result: { ranking: ResolverTiming[] };
  };
  sslCheck: {
    request: { host: string; port: number; route: Route };
    sample: never;
    result: {
      /** Such as `TLS 1.3`. */
      tlsVersion: string;
      chain: CertificateDetails[];
      findings: SslFinding[];
    };
  };
  speedTest: {
    request: {
      backendUrl: string;
      route: Route;
      maxDownloadBytes?: number;
      maxUploadBytes?: number;
      /** Measures download only, through this server; `route` is ignored. */
      server?: Server;
      strategy?: StrategySetting;
    };
    sample: SpeedSample;
    result: {
      pingMs: number | null;
      jitterMs: number | null;
      download: TransferResult;
      upload: TransferResult | null;
      usedBytes: number;
    };
  };
  /** The DNS check of Diagnose. */
  dnsCheck: {
    request: { route: Route };
    sample: never;
    result: { dnsMs: number | null };
  };
  /** The latency check of Diagnose. Without an answering backend it uses `resolvers`. */
  latencyCheck: {
    request: { route: Route; backendUrl?: string; resolvers: Resolver[] };
    sample: never;
    result: {
      method: 'icmp' | 'http' | 'doh';
      latencyMs: number | null;
      lossPct: number;
    };
  };
  /** Times a DNS query to `resolvers` on a verified flow through each server. */
  serverLatency: {
    request: {
      servers: Server[];
      resolvers: Resolver[];
      probeHosts?: ProbeHost[];
      strategy?: StrategySetting;
    };
    sample: ServerLatency;
    result: { testedCount: number };
  };
  /** Resolves and loads `url` by the route that the tunnel's policy gives it. */
  routeCheck: {
    request: { url: string };
    sample: never;
    /** Without `address`, only the name was matched against the rules. */
    result: RouteDecision & {
      address?: string;
      httpStatus?: number;
      error?: ProbeErrorCode;
    };
  };
  /** One GET on the underlying network. It never follows a redirect. */
  directRequest: {
    request: {
      url: string;
      headers: Record<string, string>;
      timeoutMs: number;
      maxBytes: number;
      /** Reaches the host as the tunnel reaches a server on a filtered network. */
      search?: SearchOptions;
    };
    sample: never;
    /** Header names are lower case. */
    result: { status: number; headers: Record<string, string>; body: string };
  };
}

export type ProbeKind = keyof ProbeMessages;
export type ProbeRequest<K extends ProbeKind> = ProbeMessages[K]['request'];
export type ProbeSample<K extends ProbeKind> = ProbeMessages[K]['sample'];
export type ProbeResult<K extends ProbeKind> = ProbeMessages[K]['result'];
