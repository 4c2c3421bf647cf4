import type { Server } from '../../types/server';
import type { Subscription } from '../../types/subscription';
import { mapInBatches } from '../batches';
import type { ParsedSubscription } from '../import/types';
import {
  type Catalog,
  replaceGroup,
  upsertSubscription,
} from '../servers/catalog';
import { matchServers } from './matchServers';

const SERVERS_PER_BATCH = 500;

/** The fields of a subscription that no response changes. */
export type SubscriptionSource = Pick<
  Subscription,
  'id' | 'name' | 'url' | 'clientId'
>;

interface Refresh {
  source: SubscriptionSource;
  content: ParsedSubscription;
  /** ISO 8601 in UTC. */
  refreshedAt: string;
  generateId: () => string;
}

function buildSubscription({
  source,
  content,
  refreshedAt,
}: Refresh): Subscription {
  return {
    id: source.id,
    name: source.name,
    url: source.url,
    clientId: source.clientId,
    title: content.title,
    lastRefreshAt: refreshedAt,
    updateIntervalHours: content.updateIntervalHours,
    usedBytes: content.usedBytes,
    totalBytes: content.totalBytes,
    expiresAt: content.expiresAt,
    skippedCount: content.skipped.length,
    providerMessages: content.providerMessages,
  };
}

async function buildServers(
  storedServers: Server[],
  { source, content, refreshedAt, generateId }: Refresh,
): Promise<Server[]> {
  const matches = await matchServers(storedServers, content.servers);
  return mapInBatches(content.servers, SERVERS_PER_BATCH, config => {
    const stored = matches.get(config);
    return {
      ...config,
      id: stored?.id ?? generateId(),
      subscriptionId: source.id,
      expiresAt: content.expiresAt,
      createdAt: stored?.createdAt ?? refreshedAt,
      confirmedCertificateSha256: stored?.confirmedCertificateSha256,
      confirmedHostKey: stored?.confirmedHostKey,
    };
  });
}

/** Adds or updates a subscription and its servers from a successful response. */
export async function applyRefresh(
  catalog: Catalog,
  refresh: Refresh,
): Promise<Catalog> {
  const groupId = refresh.source.id;
  return replaceGroup(
    upsertSubscription(catalog, buildSubscription(refresh)),
    groupId,
    await buildServers(catalog.groups[groupId] ?? [], refresh),
  );
}
