import { z } from 'zod';

import { type Server, serverSchema } from '../../types/server';
import { mapInBatches } from '../batches';

const SERVERS_PER_BATCH = 200;

/** Servers are immutable, so a write that changes one validates only that one. */
const validServers = new WeakSet<Server>();

function parseServer(entry: unknown): Server {
  if (validServers.has(entry as Server)) {
    return entry as Server;
  }
  const server = serverSchema.parse(entry);
  validServers.add(server).add(entry as Server);
  return server;
}

/** Rejects unless `value` is an array of servers. It yields to the event loop. */
export async function parseServers(value: unknown): Promise<Server[]> {
  const entries = z.array(z.unknown()).parse(value);
  return mapInBatches(entries, SERVERS_PER_BATCH, parseServer);
}
