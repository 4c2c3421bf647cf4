import type { Server } from '../../types/server';
import type { Subscription } from '../../types/subscription';
import { canBeSelectedAutomatically } from './eligibility';
import { numberDuplicateNames } from './uniqueNames';

export const MANUAL_GROUP_ID = 'manual';

/** The part of the catalog that is available before the groups load. */
export interface Selection {
  /** A copy of one server of `groups`. Under Automatic, the one used last. */
  selectedServer: Server | null;
  /** The group whose Automatic row the user selected. */
  automaticGroupId?: string;
}

/** The user's servers and subscriptions. Unchanged parts keep their identity. */
export interface Catalog extends Selection {
  /** Keyed by subscription id or MANUAL_GROUP_ID. */
  groups: Record<string, Server[]>;
  subscriptions: Subscription[];
}

export function getGroupId(server: Server): string {
  return server.subscriptionId ?? MANUAL_GROUP_ID;
}

export function isAutomaticSelected({
  selectedServer,
  automaticGroupId,
}: Selection): boolean {
  return (
    selectedServer !== null && getGroupId(selectedServer) === automaticGroupId
  );
}

/** Returns whether Automatic has a choice among `servers`. */
export function hasAutomaticRow(servers: Server[]): boolean {
  return servers.length > 1 && servers.some(canBeSelectedAutomatically);
}

export function getManualSelection(selectedServer: Server | null): Selection {
  return { selectedServer, automaticGroupId: undefined };
}

/** `servers` belong to one group. */
export function getAutomaticSelection(servers: Server[]): Selection {
  const server = servers.find(canBeSelectedAutomatically);
  return {
    selectedServer: server ?? null,
    automaticGroupId: server && getGroupId(server),
  };
}

/**
 * Makes the names of `newServers` unique. The selection follows its server's new
 * version. It ends with that server's removal, unless it is Automatic.
 */
export function replaceGroup(
  catalog: Catalog,
  groupId: string,
  newServers: Server[],
): Catalog {
  const { selectedServer } = catalog;
  const servers = numberDuplicateNames(
    newServers,
    catalog.groups[groupId] ?? [],
  );
  const groups = { ...catalog.groups, [groupId]: servers };
  if (!selectedServer || getGroupId(selectedServer) !== groupId) {
    return { ...catalog, groups };
  }
  const newVersion = servers.find(({ id }) => id === selectedServer.id) ?? null;
  const needsOtherServer =
    isAutomaticSelected(catalog) &&
    !(newVersion && canBeSelectedAutomatically(newVersion));
  return needsOtherServer
    ? { ...catalog, groups, ...getAutomaticSelection(servers) }
    : { ...catalog, groups, selectedServer: newVersion };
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

export function findSubscription(
  { subscriptions }: Catalog,
  subscriptionId?: string,
): Subscription | undefined {
  return subscriptions.find(({ id }) => id === subscriptionId);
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
  const recovered = orphans.map(
    ({ subscriptionId, providerVersion, ...server }) => server,
  );
  return appendManualServers(
    {
      ...catalog,
      groups: Object.fromEntries(
        groupIds.map(groupId => [groupId, catalog.groups[groupId] ?? []]),
      ),
      selectedServer:
        recovered.find(({ id }) => id === selectedServer?.id) ?? selectedServer,
    },
    recovered,
  );
}
