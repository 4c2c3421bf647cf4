import type { Server } from '../../types/server';
import { processInBatches } from '../batches';
import { hasSameConnection } from '../protocols/fieldValues';
import { hasSameAddress } from './destination';
import type { Measurements } from './measurements';

const SERVERS_PER_BATCH = 1000;

function hasSameConnectionAndExpiry(left: Server, right: Server): boolean {
  return left.expiresAt === right.expiresAt && hasSameConnection(left, right);
}

/**
 * Returns `measurements` without those that no longer describe their server, or
 * undefined when all still do. A failure ends with a renewal or any change of the
 * connection, and a latency with a change of the address.
 */
export async function dropOutdatedMeasurements(
  measurements: Measurements,
  previousServers: Server[],
  servers: Server[],
): Promise<Measurements | undefined> {
  const serversById = new Map(servers.map(server => [server.id, server]));
  const measuredServers = previousServers.filter(({ id }) => measurements[id]);
  let remaining: Measurements | undefined;
  await processInBatches(measuredServers, SERVERS_PER_BATCH, previous => {
    const server = serversById.get(previous.id);
    const isUnchanged = measurements[previous.id]?.failureCode
      ? hasSameConnectionAndExpiry
      : hasSameAddress;
    if (!server || !isUnchanged(previous, server)) {
      remaining ??= { ...measurements };
      delete remaining[previous.id];
    }
  });
  return remaining;
}
