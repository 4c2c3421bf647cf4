import type { Server, ServerConfig, ServerInput } from '../../types/server';
import type { HiddenServer } from '../../types/subscription';
import { processInBatches } from '../batches';
import { applyProviderUpdate } from '../servers/serverEdits';
import { matchServers } from './matchServers';

const SERVERS_PER_BATCH = 500;
/** A public list replaces its servers daily, so its withdrawn ones need a limit. */
const MAX_WITHDRAWN_COUNT = 200;

export interface SubscriptionServers {
  servers: Server[];
  hiddenServers: HiddenServer[];
}

interface ServerUpdate {
  configs: ServerConfig[];
  /** The plan's expiry, which each server inherits. */
  expiresAt?: string;
  /** False after the subscription's URL was changed to another provider's. */
  isSameProvider: boolean;
  createServer: (input: ServerInput) => Server;
}

/** Withdrawn servers match last, so that they never take a listed server's place. */
async function matchStoredServers(
  entries: HiddenServer[],
  { configs, isSameProvider }: ServerUpdate,
): Promise<Map<ServerConfig, Server>> {
  const getServers = (areWithdrawn: boolean): Server[] =>
    entries
      .filter(({ isWithdrawn = false }) => isWithdrawn === areWithdrawn)
      .map(({ server }) => server);
  const matches = await matchServers(
    getServers(false),
    configs,
    isSameProvider,
  );
  const otherConfigs = configs.filter(config => !matches.has(config));
  const lateMatches = await matchServers(
    getServers(true),
    otherConfigs,
    isSameProvider,
  );
  lateMatches.forEach((server, config) => matches.set(config, server));
  return matches;
}

/**
 * Replaces `stored` with the provider's new list. The user's edits and deletions
 * stay in force, also for a server that the provider omits for a while.
 */
export async function refreshServers(
  stored: SubscriptionServers,
  update: ServerUpdate,
): Promise<SubscriptionServers> {
  const entries: HiddenServer[] = [
    ...stored.servers.map(server => ({ server })),
    ...stored.hiddenServers,
  ];
  const matches = await matchStoredServers(entries, update);
  const deletedServers = new Set(
    entries.filter(({ isDeleted }) => isDeleted).map(({ server }) => server),
  );

  const servers: Server[] = [];
  const hiddenServers: HiddenServer[] = [];
  await processInBatches(update.configs, SERVERS_PER_BATCH, config => {
    const input = { ...config, expiresAt: update.expiresAt };
    const match = matches.get(config);
    const server = match
      ? applyProviderUpdate(match, input)
      : update.createServer(input);
    if (match && deletedServers.has(match)) {
      hiddenServers.push({ server, isDeleted: true });
    } else {
      servers.push(server);
    }
  });
  if (!update.isSameProvider) {
    return { servers, hiddenServers };
  }

  const matchedServers = new Set(matches.values());
  const withdrawnEntries = entries
    .filter(({ server, isDeleted }) => isDeleted || server.providerVersion)
    .filter(({ server }) => !matchedServers.has(server))
    .slice(0, MAX_WITHDRAWN_COUNT)
    .map((entry): HiddenServer => ({ ...entry, isWithdrawn: true }));
  return { servers, hiddenServers: hiddenServers.concat(withdrawnEntries) };
}
