import { z } from 'zod';

import type { Server } from '../../types/server';
import { FAILURE_CODES } from '../../types/session';
import { sortByKey } from '../sortByKey';

const measurementSchema = z.object({
  latencyMs: z.number().optional(),
  speedMbps: z.number().optional(),
  isSpeedApproximate: z.literal(true).optional(),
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

/** Returns the servers whose latest test succeeded. */
export function filterReachable(
  servers: Server[],
  measurements: Measurements,
): Server[] {
  return servers.filter(({ id }) => measurements[id]?.latencyMs !== undefined);
}
