import type { Server } from '../../types/server';
import type { HiddenServer, Subscription } from '../../types/subscription';
import {
  type Catalog,
  findSubscription,
  getGroupId,
  replaceGroup,
  upsertSubscription,
} from './catalog';

/** Has no effect without a subscription of that id. */
function updateHiddenServers(
  catalog: Catalog,
  subscriptionId: string | undefined,
  getEntries: (entries: HiddenServer[]) => HiddenServer[],
): Catalog {
  const subscription = findSubscription(catalog, subscriptionId);
  return subscription
    ? upsertSubscription(catalog, {
        ...subscription,
        hiddenServers: getEntries(subscription.hiddenServers ?? []),
      })
    : catalog;
}

/** A subscription records the deletion, so that no refresh adds `server` again. */
export function removeServer(catalog: Catalog, server: Server): Catalog {
  const groupId = getGroupId(server);
  const servers = (catalog.groups[groupId] ?? []).filter(
    ({ id }) => id !== server.id,
  );
  return updateHiddenServers(
    replaceGroup(catalog, groupId, servers),
    server.subscriptionId,
    entries => [...entries, { server, isDeleted: true }],
  );
}

/** Returns the deleted servers that the provider still lists. */
export function getDeletedServers({
  hiddenServers = [],
}: Subscription): Server[] {
  return hiddenServers
    .filter(({ isWithdrawn }) => !isWithdrawn)
    .map(({ server }) => server);
}

export function restoreDeletedServers(catalog: Catalog, id: string): Catalog {
  const subscription = findSubscription(catalog, id);
  if (!subscription) {
    return catalog;
  }
  const servers = (catalog.groups[id] ?? []).concat(
    getDeletedServers(subscription),
  );
  return updateHiddenServers(replaceGroup(catalog, id, servers), id, entries =>
    entries.filter(({ isDeleted }) => !isDeleted),
  );
}

/** Restores a selection of `previous` that ended with the deletion of `servers`. */
function restoreSelection(
  catalog: Catalog,
  previous: Catalog,
  servers: Server[],
): Catalog {
  const { selectedServer, automaticGroupId } = previous;
  const wasSelected = servers.some(({ id }) => id === selectedServer?.id);
  return wasSelected && !catalog.selectedServer
    ? { ...catalog, selectedServer, automaticGroupId }
    : catalog;
}

/** Puts a server back as it was in `previous`, and keeps every later change. */
export function undoServerDeletion(
  catalog: Catalog,
  previous: Catalog,
  serverId: string,
): Catalog {
  const server = Object.values(previous.groups)
    .flat()
    .find(({ id }) => id === serverId);
  if (!server) {
    return catalog;
  }
  const groupId = getGroupId(server);
  const servers = catalog.groups[groupId];
  if (!servers || servers.some(({ id }) => id === serverId)) {
    return catalog;
  }
  const index = previous.groups[groupId]?.indexOf(server);
  return updateHiddenServers(
    replaceGroup(restoreSelection(catalog, previous, [server]), groupId, [
      ...servers.slice(0, index),
      server,
      ...servers.slice(index),
    ]),
    server.subscriptionId,
    entries => entries.filter(entry => entry.server.id !== serverId),
  );
}

/** Puts a subscription back as it was in `previous`, unless its URL was added again. */
export function undoSubscriptionDeletion(
  catalog: Catalog,
  previous: Catalog,
  subscriptionId: string,
): Catalog {
  const subscription = findSubscription(previous, subscriptionId);
  if (
    !subscription ||
    catalog.subscriptions.some(({ url }) => url === subscription.url)
  ) {
    return catalog;
  }
  const subscriptions = [...catalog.subscriptions];
  subscriptions.splice(
    previous.subscriptions.indexOf(subscription),
    0,
    subscription,
  );
  const servers = previous.groups[subscriptionId] ?? [];
  return replaceGroup(
    restoreSelection({ ...catalog, subscriptions }, previous, servers),
    subscriptionId,
    servers,
  );
}
