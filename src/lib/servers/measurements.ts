import { z } from 'zod';

import type { Server } from '../../types/server';
import { FAILURE_CODES } from '../../types/session';
import { sortByKey } from '../sortByKey';

const measurementSchema = z.object({
  latencyMs: z.number().optional(),
  speedMbps: z.number().optional(),
  isSpeedApproximate: z.literal(true).optional(),
  hasDownloadFailed: z.literal(true).optional(),
  /** The id of the network on which the test ran. */
  networkId: z.string().optional(),
  failureCode: z.enum(FAILURE_CODES).optional(),
});

export const measurementsSchema = z.record(z.string(), measurementSchema);

/** A server's latest test: a latency with an optional speed, or a failure. */
export type Measurement = z.infer<typeof measurementSchema>;

/** Keyed by server id. */
export type Measurements = Record<string, Measurement>;

const UNTESTED_RANK = Number.MAX_SAFE_INTEGER - 1;
const FAILED_RANK = Number.MAX_SAFE_INTEGER;

function getLatencyRank(measurement: Measurement | undefined): number {
  return measurement ? (measurement.latencyMs ?? FAILED_RANK) : UNTESTED_RANK;
}

/** Lowest latency first, then untested servers, then failed ones. */
export function sortByLatency(
  servers: Server[],
  measurements: Measurements,
): Server[] {
  return sortByKey(servers, ({ id }) => getLatencyRank(measurements[id]));
}

/** Highest speed first. Servers without a speed follow in latency order. */
export function sortBySpeed(
  servers: Server[],
  measurements: Measurements,
): Server[] {
  return sortByKey(
    sortByLatency(servers, measurements),
    ({ id }) => -(measurements[id]?.speedMbps ?? 0),
  );
}

function getEvidenceRank(
  measurement: Measurement | undefined,
  networkId: string,
): number {
  const isCurrent = measurement?.networkId === networkId;
  if (measurement?.latencyMs !== undefined && !measurement.hasDownloadFailed) {
    return isCurrent ? 0 : 1;
  }
  return isCurrent ? 3 : 2;
}

/**
 * Best first: servers that passed a test on the network `networkId`, those that
 * passed elsewhere, those without a result here, and those that failed here.
 */
export function rankServers(
  servers: Server[],
  measurements: Measurements,
  networkId: string,
): Server[] {
  return sortByKey(sortBySpeed(servers, measurements), ({ id }) =>
    getEvidenceRank(measurements[id], networkId),
  );
}

/** Returns the servers whose latest test succeeded. */
export function filterReachable(
  servers: Server[],
  measurements: Measurements,
): Server[] {
  return servers.filter(({ id }) => measurements[id]?.latencyMs !== undefined);
}
