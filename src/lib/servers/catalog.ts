import type { Server, ServerConfig } from '../../types/server';
import type { Subscription } from '../../types/subscription';

export const MANUAL_GROUP_ID = 'manual';

/** The user's servers and subscriptions. Unchanged parts keep their identity. */
export interface Catalog {
  /** A copy of one server of `groups`, which is available before they load. */
  selectedServer: Server | null;
  /** Keyed by subscription id or MANUAL_GROUP_ID. */
  groups: Record<string, Server[]>;
  subscriptions: Subscription[];
}

/** What the user can state about a server. */
export type ServerInput = ServerConfig & Pick<Server, 'expiresAt'>;

export function getGroupId(server: Server): string {
  return server.subscriptionId ?? MANUAL_GROUP_ID;
}

/** The selection follows its server's new version, or ends with its removal. */
export function replaceGroup(
  catalog: Catalog,
  groupId: string,
  servers: Server[],
): Catalog {
  const { selectedServer } = catalog;
  return {
    ...catalog,
    groups: { ...catalog.groups, [groupId]: servers },
    selectedServer:
      selectedServer && getGroupId(selectedServer) === groupId
        ? (servers.find(({ id }) => id === selectedServer.id) ?? null)
        : selectedServer,
  };
}

export function appendManualServers(
  catalog: Catalog,
  servers: Server[],
): Catalog {
  const manualServers = catalog.groups[MANUAL_GROUP_ID] ?? [];
  return replaceGroup(catalog, MANUAL_GROUP_ID, manualServers.concat(servers));
}

export function replaceServer(catalog: Catalog, server: Server): Catalog {
  const groupId = getGroupId(server);
  const servers = (catalog.groups[groupId] ?? []).map(current =>
    current.id === server.id ? server : current,
  );
  return replaceGroup(catalog, groupId, servers);
}

export function removeServer(catalog: Catalog, server: Server): Catalog {
  const groupId = getGroupId(server);
  const servers = (catalog.groups[groupId] ?? []).filter(
    ({ id }) => id !== server.id,
  );
  return replaceGroup(catalog, groupId, servers);
}

/** Replaces the subscription that has the same id, or appends `subscription`. */
export function upsertSubscription(
  catalog: Catalog,
  subscription: Subscription,
): Catalog {
  const subscriptionsById = new Map(
    [...catalog.subscriptions, subscription].map(entry => [entry.id, entry]),
  );
  return { ...catalog, subscriptions: [...subscriptionsById.values()] };
}

export function removeSubscription(
  catalog: Catalog,
  subscriptionId: string,
): Catalog {
  const { [subscriptionId]: removedServers, ...groups } = catalog.groups;
  return {
    ...replaceGroup(catalog, subscriptionId, []),
    groups,
    subscriptions: catalog.subscriptions.filter(
      ({ id }) => id !== subscriptionId,
    ),
  };
}

/** A confirmed fingerprint belongs to one host and port, and ends with them. */
export function applyServerEdit(server: Server, input: ServerInput): Server {
  const isSameEndpoint =
    input.host === server.host && input.port === server.port;
  const confirmed = isSameEndpoint ? server : undefined;
  return {
    ...input,
    id: server.id,
    subscriptionId: server.subscriptionId,
    createdAt: server.createdAt,
    confirmedCertificateSha256: confirmed?.confirmedCertificateSha256,
    confirmedHostKey: confirmed?.confirmedHostKey,
  };
}

/**
 * Moves to Manual the servers whose subscription or group was erased as
 * unreadable. Returns `catalog` itself when there are none.
 */
export function recoverOrphanedServers(catalog: Catalog): Catalog {
  const { selectedServer, subscriptions } = catalog;
  const groupIds = [MANUAL_GROUP_ID, ...subscriptions.map(({ id }) => id)];
  const servers = Object.values(catalog.groups).flat();
  const orphans = servers.filter(
    server => !groupIds.includes(getGroupId(server)),
  );
  if (selectedServer && !servers.some(({ id }) => id === selectedServer.id)) {
    orphans.push(selectedServer);
  }
  if (orphans.length === 0) {
    return catalog;
  }
  const recovered = orphans.map(({ subscriptionId, ...server }) => server);
  return appendManualServers(
    {
      subscriptions,
      groups: Object.fromEntries(
        groupIds.map(groupId => [groupId, catalog.groups[groupId] ?? []]),
      ),
      selectedServer:
        recovered.find(({ id }) => id === selectedServer?.id) ?? selectedServer,
    },
    recovered,
  );
}
