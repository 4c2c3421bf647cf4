import type {
  CertificateDetails,
  ProbeErrorCode,
  ProbeKind,
  ProbeRequest,
  ProbeResult,
  ProbeSample,
  SpeedPhase,
  SpeedSample,
  TracerouteHop,
  ServerLatency,
} from '../../src/types/probes';
import type { Server } from '../../src/types/server';
import { createSampleDnsAnswer } from './sampleDns';
import { createSampleRouteCheck } from './sampleRouting';

/** The simulated host that never answers. */
export const UNREACHABLE_RESOLVER = '192.0.2.66';
export const UNREACHABLE_HOST = '192.0.2.1';

const MILLISECONDS_PER_DAY = 86_400_000;
const PING_RTTS_MS = [23.1, 25.3];
const RESOLVER_MEDIANS_MS = [14.2, 11.8, 23.5, 41, null, 29.4, 35.1];
const SAMPLE_COUNT_PER_PHASE = 12;
const SPEED_SAMPLE_INTERVAL_MS = 250;

const HOPS: TracerouteHop[] = [
  { hop: 1, addresses: ['192.168.1.1'], hostname: 'router.lan', rttMs: 1.8 },
  {
    hop: 2,
    addresses: ['203.0.113.1'],
    hostname: 'gw.osl.example.net',
    rttMs: 7.4,
  },
  { hop: 3, addresses: [], rttMs: null },
  { hop: 4, addresses: ['198.51.100.1', '198.51.100.2'], rttMs: 19.6 },
  { hop: 5, addresses: ['198.51.100.10'], rttMs: 24.2 },
];

/** What a fake probe emits: each sample, then the outcome, `intervalMs` apart. */
export interface ProbeScript<K extends ProbeKind> {
  intervalMs: number;
  samples?: ProbeSample<K>[];
  outcome: ProbeResult<K> | ProbeErrorCode;
}

function createPingScript({
  host,
  count,
}: ProbeRequest<'ping'>): ProbeScript<'ping'> {
  if (host.endsWith('.invalid')) {
    return { intervalMs: 200, outcome: 'name_not_found' };
  }
  const isLost = host === UNREACHABLE_HOST;
  const address = isLost ? host : '198.51.100.10';
  const keepUnlessLost = (value = 0): number | null => (isLost ? null : value);
  const replies = Array.from({ length: count }, (_, index) => ({
    sequence: index + 1,
    address,
    rttMs: keepUnlessLost(PING_RTTS_MS[index % PING_RTTS_MS.length]),
    ttl: keepUnlessLost(56),
    error: isLost ? ('timeout' as const) : undefined,
  }));
  const summary = {
    sentCount: count,
    receivedCount: isLost ? 0 : count,
    lossPct: isLost ? 100 : 0,
    minMs: keepUnlessLost(23.1),
    averageMs: keepUnlessLost(24.2),
    medianMs: keepUnlessLost(24.2),
    maxMs: keepUnlessLost(25.3),
    jitterMs: keepUnlessLost(2.2),
  };
  return {
    intervalMs: 1000,
    samples: replies,
    outcome: { address, replies, summary },
  };
}

function createDnsBenchmarkScript({
  resolvers,
  includesSystemResolver,
}: ProbeRequest<'dnsBenchmark'>): ProbeScript<'dnsBenchmark'> {
  const baseline = includesSystemResolver
    ? [{ id: 'system', dohUrl: undefined }]
    : [];
  const samples = [...resolvers, ...baseline].map(({ id, dohUrl }, index) => {
    const medianMs = RESOLVER_MEDIANS_MS[index] ?? null;
    const transport = dohUrl ? ('doh' as const) : ('udp' as const);
    return { id, transport, medianMs, failureCount: medianMs === null ? 5 : 0 };
  });
  const ranking = [...samples].sort(
    (left, right) => (left.medianMs ?? Infinity) - (right.medianMs ?? Infinity),
  );
  return { intervalMs: 300, samples, outcome: { ranking } };
}

function createCertificate(
  subject: string,
  issuer: string,
  daysLeft: number,
): CertificateDetails {
  const notAfterMs = Date.now() + (daysLeft + 0.5) * MILLISECONDS_PER_DAY;
  return {
    subject,
    issuer,
    notBeforeMs: Date.now() - 100 * MILLISECONDS_PER_DAY,
    notAfterMs,
    alternativeNames: [],
    sha256: Array(8).fill('5E:A1:0C:D7').join(':'),
  };
}

function createSslCheckScript({
  host,
}: ProbeRequest<'sslCheck'>): ProbeScript<'sslCheck'> {
  if (host === UNREACHABLE_HOST) {
    return { intervalMs: 5000, outcome: 'timeout' };
  }
  const isExpired = host.startsWith('expired.');
  const issuer = 'CN=Example CA R3,O=Example Trust';
  const leaf = createCertificate(`CN=${host}`, issuer, isExpired ? -3 : 61);
  return {
    intervalMs: 600,
    outcome: {
      tlsVersion: isExpired ? 'TLS 1.1' : 'TLS 1.3',
      chain: [
        { ...leaf, alternativeNames: [host, `www.${host}`] },
        createCertificate(issuer, 'CN=Example Root,O=Example Trust', 900),
      ],
      findings: isExpired ? ['expired', 'outdated_tls'] : [],
    },
  };
}

function createSpeedSamples(
  phase: SpeedPhase,
  finalValue: number,
): Omit<SpeedSample, 'usedBytes'>[] {
  return Array.from({ length: SAMPLE_COUNT_PER_PHASE }, (_, index) => {
    const rampFraction = phase === 'ping' ? 1 : 1 - 0.5 ** (index + 1);
    return {
      phase,
      elapsedMs: (index + 1) * SPEED_SAMPLE_INTERVAL_MS,
      value: finalValue * rampFraction * (1 + Math.sin(index * 2) / 20),
    };
  });
}

/** Returns a number from 0 to 99 that depends only on `text`. */
function hashText(text: string): number {
  return [...text].reduce(
    (hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 100,
    0,
  );
}

function createSpeedTestScript({
  server,
  maxDownloadBytes = Infinity,
}: ProbeRequest<'speedTest'>): ProbeScript<'speedTest'> {
  if (server?.host === UNREACHABLE_HOST) {
    return { intervalMs: 5000, outcome: 'timeout' };
  }
  const downloadMbps = server ? 10 + hashText(server.name) : 94.2;
  const getUsedBytes = (sampleCount: number): number =>
    Math.min(maxDownloadBytes, sampleCount * 1_400_000);
  const samples = [
    ...createSpeedSamples('ping', 24),
    ...createSpeedSamples('download', downloadMbps),
    ...(server ? [] : createSpeedSamples('upload', 38.6)),
  ].map((sample, index) => ({ ...sample, usedBytes: getUsedBytes(index) }));
  return {
    intervalMs: SPEED_SAMPLE_INTERVAL_MS,
    samples,
    outcome: {
      pingMs: 24,
      jitterMs: 1.6,
      download: {
        mbps: downloadMbps,
        loadedLatencyMs: 46,
        isApproximate: maxDownloadBytes < Infinity,
      },
      upload: server
        ? null
        : { mbps: 38.6, loadedLatencyMs: 182, isApproximate: false },
      usedBytes: getUsedBytes(samples.length),
    },
  };
}

function measureServer({ id, host, name, tunnelDns }: Server): ServerLatency {
  const failed = { serverId: id, latencyMs: null };
  if (host === UNREACHABLE_HOST) {
    return { ...failed, failure: { code: 'timeout', stage: 'port' } };
  }
  return tunnelDns === UNREACHABLE_RESOLVER
    ? { ...failed, failure: { code: 'tunnel_dns_failed', stage: 'traffic' } }
    : { serverId: id, latencyMs: 30 + 3 * hashText(name) };
}

function createServerLatencyScript({
  servers,
}: ProbeRequest<'serverLatency'>): ProbeScript<'serverLatency'> {
  return {
    intervalMs: Math.min(200, 3000 / servers.length),
    samples: servers.map(measureServer),
    outcome: { testedCount: servers.length },
  };
}

export const PROBE_SCRIPTS: {
  [K in ProbeKind]: (request: ProbeRequest<K>) => ProbeScript<K>;
} = {
  ping: createPingScript,
  traceroute: ({ maxHops }) => {
    const hops = HOPS.slice(0, maxHops);
    const isReached = maxHops >= HOPS.length;
    return {
      intervalMs: 400,
      samples: hops,
      outcome: { address: '198.51.100.10', hops, isReached },
    };
  },
  dnsLookup: ({ name, recordType }) => ({
    intervalMs: 200,
    outcome: createSampleDnsAnswer(name, recordType, '198.51.100.11'),
  }),
  dnsBenchmark: createDnsBenchmarkScript,
  sslCheck: createSslCheckScript,
  speedTest: createSpeedTestScript,
  dnsCheck: () => ({ intervalMs: 400, outcome: { dnsMs: 21 } }),
  latencyCheck: ({ backendUrl, route }) => {
    const backendMethod = route === 'tunnel' ? 'http' : 'icmp';
    const method = backendUrl ? backendMethod : 'doh';
    return { intervalMs: 2000, outcome: { method, latencyMs: 24, lossPct: 0 } };
  },
  serverLatency: createServerLatencyScript,
  routeCheck: ({ url }) => ({
    intervalMs: 600,
    outcome: createSampleRouteCheck(url),
  }),
  directRequest: () => ({ intervalMs: 400, outcome: 'unreachable' }),
};
