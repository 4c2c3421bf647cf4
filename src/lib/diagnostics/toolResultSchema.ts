import { z } from 'zod';

import {
  dnsAnswerSchema,
  ipInfoSchema,
  whoisRecordSchema,
} from '../../types/backend';
import { DNS_RECORD_TYPES } from '../../types/probes';
import {
  DIAGNOSE_MESSAGES,
  QUALITY_BANDS,
  type Tool,
  TOOL_ERROR_CODES,
  type ToolPayloads,
  type ToolResult,
} from '../../types/toolResult';
import { mapInBatches } from '../batches';

const RESULTS_PER_BATCH = 20;

const ICMP_ERRORS = [
  'network_unreachable',
  'host_unreachable',
  'prohibited',
  'ttl_exceeded',
] as const;

const measurement = z.number().nullable();
const errorCode = z.enum(TOOL_ERROR_CODES);
const points = z.array(z.tuple([z.number(), z.number()]));
const dnsOutcome = z.union([dnsAnswerSchema, z.object({ error: errorCode })]);

const transfer = z.object({
  mbps: measurement,
  loadedLatencyMs: measurement,
  isApproximate: z.boolean(),
  error: errorCode.optional(),
});

const pingReply = z.object({
  sequence: z.int(),
  address: z.string(),
  rttMs: measurement,
  ttl: measurement,
  error: z.enum([...ICMP_ERRORS, 'timeout']).optional(),
});

const hop = z.object({
  hop: z.int(),
  addresses: z.array(z.string()),
  hostname: z.string().optional(),
  rttMs: measurement,
  error: z.enum(ICMP_ERRORS).optional(),
});

const resolverTiming = z.object({
  id: z.string(),
  transport: z.enum(['doh', 'udp']),
  medianMs: measurement,
  failureCount: z.int(),
});

const certificate = z.object({
  subject: z.string(),
  issuer: z.string(),
  notBeforeMs: z.number(),
  notAfterMs: z.number(),
  alternativeNames: z.array(z.string()),
  sha256: z.string(),
});

const sslFinding = z.enum([
  'expired',
  'not_yet_valid',
  'name_mismatch',
  'self_signed',
  'unknown_issuer',
  'outdated_tls',
]);

const PAYLOAD_SCHEMAS: { [T in Tool]: z.ZodType<ToolPayloads[T]> } = {
  diagnose: z.object({
    isCaptivePortal: z.boolean(),
    ip: z.string().nullable(),
    dnsMs: measurement,
    latency: z
      .object({
        method: z.enum(['icmp', 'http', 'doh']),
        latencyMs: measurement,
        lossPct: z.number(),
      })
      .nullable(),
    verdict: z.object({
      score: z.int(),
      band: z.enum(QUALITY_BANDS),
      message: z.enum(DIAGNOSE_MESSAGES),
    }),
  }),
  speedTest: z.object({
    series: z.object({ ping: points, download: points, upload: points }),
    usedBytes: z.number(),
    summary: z.object({
      pingMs: measurement,
      jitterMs: measurement,
      download: transfer,
      upload: transfer,
    }),
  }),
  ping: z.object({
    address: z.string(),
    replies: z.array(pingReply),
    summary: z.object({
      sentCount: z.int(),
      receivedCount: z.int(),
      lossPct: z.number(),
      minMs: measurement,
      averageMs: measurement,
      medianMs: measurement,
      maxMs: measurement,
      jitterMs: measurement,
    }),
  }),
  dnsBenchmark: z.object({ ranking: z.array(resolverTiming) }),
  dnsLookup: z.object({
    recordType: z.enum(DNS_RECORD_TYPES),
    device: dnsOutcome,
    backend: dnsOutcome,
  }),
  whois: whoisRecordSchema,
  sslCheck: z.object({
    tlsVersion: z.string(),
    chain: z.array(certificate),
    findings: z.array(sslFinding),
    daysLeft: z.int(),
  }),
  traceroute: z.object({
    address: z.string(),
    hops: z.array(hop),
    isReached: z.boolean(),
  }),
  wifi: z.object({
    locationAccess: z.enum(['granted', 'denied', 'blocked', 'servicesOff']),
    ssid: z.string().nullable(),
    bssid: z.string().nullable(),
    rssi: measurement,
    linkSpeedMbps: measurement,
    frequencyMhz: measurement,
    localAddresses: z.array(z.string()),
    gateway: z.string().nullable(),
  }),
  ipInfo: ipInfoSchema,
};

const envelopesSchema = z.array(
  z.object({
    id: z.string(),
    target: z.string(),
    createdAt: z.iso.datetime(),
    route: z.enum(['direct', 'tunnel']),
    wasVpnOn: z.boolean(),
    payload: z.unknown(),
  }),
);

/** Rejects unless `value` is a list of completed results of `tool`. */
export async function parseToolResults(
  tool: Tool,
  value: unknown,
): Promise<ToolResult[]> {
  const envelopes = envelopesSchema.parse(value);
  return mapInBatches(envelopes, RESULTS_PER_BATCH, envelope => ({
    ...envelope,
    tool,
    payload: PAYLOAD_SCHEMAS[tool].parse(envelope.payload),
  }));
}
