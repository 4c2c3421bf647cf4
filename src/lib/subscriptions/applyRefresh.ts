import type { Server } from '../../types/server';
import {
  MAX_STORED_SKIPPED_COUNT,
  type Subscription,
} from '../../types/subscription';
import type { ParsedSubscription } from '../import/types';
import { refreshAcceptedRules } from '../routing/acceptedRules';
import {
  type Catalog,
  findSubscription,
  replaceGroup,
  upsertSubscription,
} from '../servers/catalog';
import { findSameConnection } from '../servers/replacements';
import { isSameProvider } from './provider';
import { refreshServers } from './refreshServers';

/** The fields of a subscription that do not come from a response's content. */
export type SubscriptionSource = Pick<
  Subscription,
  'id' | 'name' | 'url' | 'clientId' | 'finalHost' | 'userAgent'
>;

interface Refresh {
  source: SubscriptionSource;
  content: ParsedSubscription;
  /** ISO 8601 in UTC. */
  refreshedAt: string;
  generateId: () => string;
}

function buildSubscription(
  { source, content, refreshedAt, generateId }: Refresh,
  acceptedRules: Subscription['acceptedRules'],
): Subscription {
  return {
    id: source.id,
    name: source.name,
    url: source.url,
    clientId: source.clientId,
    finalHost: source.finalHost,
    userAgent: source.userAgent,
    title: content.title,
    lastRefreshAt: refreshedAt,
    updateIntervalHours: content.updateIntervalHours,
    usedBytes: content.usedBytes,
    totalBytes: content.totalBytes,
    expiresAt: content.expiresAt,
    announcement: content.announcement,
    supportUrl: content.supportUrl,
    skippedCount: content.skipped.length,
    skipped: content.skipped.slice(0, MAX_STORED_SKIPPED_COUNT),
    providerMessages: content.providerMessages,
    ruleOffer: content.ruleOffer,
    acceptedRules:
      acceptedRules &&
      refreshAcceptedRules(
        acceptedRules,
        content.ruleOffer?.rules ?? '',
        generateId,
      ),
  };
}

/** A selected entry that turns out to be a notice gives way to the server that it copied. */
function moveSelectionToCopy(catalog: Catalog, servers: Server[]): Catalog {
  const { selectedServer } = catalog;
  const isRemoved =
    selectedServer !== null &&
    selectedServer.subscriptionId === servers[0]?.subscriptionId &&
    !servers.some(({ id }) => id === selectedServer.id);
  const copy = isRemoved && findSameConnection(servers, selectedServer);
  return copy ? { ...catalog, selectedServer: copy } : catalog;
}

/** Adds or updates a subscription and its servers from a successful response. */
export async function applyRefresh(
  catalog: Catalog,
  refresh: Refresh,
): Promise<Catalog> {
  const { source, content, refreshedAt, generateId } = refresh;
  const stored = findSubscription(catalog, source.id);
  const { servers, hiddenServers } = await refreshServers(
    {
      servers: catalog.groups[source.id] ?? [],
      hiddenServers: stored?.hiddenServers ?? [],
    },
    {
      configs: content.servers,
      expiresAt: content.expiresAt,
      isSameProvider: isSameProvider(stored?.url ?? source.url, source.url),
      createServer: input => ({
        ...input,
        id: generateId(),
        subscriptionId: source.id,
        createdAt: refreshedAt,
      }),
    },
  );
  const subscription = {
    ...buildSubscription(refresh, stored?.acceptedRules),
    hiddenServers,
  };
  return replaceGroup(
    moveSelectionToCopy(upsertSubscription(catalog, subscription), servers),
    source.id,
    servers,
  );
}
