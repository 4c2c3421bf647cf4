import { createSelector } from '@reduxjs/toolkit';

import { type Catalog, getGroupId } from '../lib/servers/catalog';
import { canRunUnattended } from '../lib/servers/eligibility';
import type { ListOptions } from '../lib/servers/listOptions';
import { type Measurements, sortBySpeed } from '../lib/servers/measurements';
import type { CatalogStatus } from '../reducers/servers/serversSlice';
import type { RootState } from '../store';
import type { Server } from '../types/server';
import { selectSession } from './sessionSelectors';

const MAX_FAILOVER_SERVER_COUNT = 10;

export function selectCatalog(state: RootState): Catalog {
  return state.servers.catalog;
}

export function selectCatalogStatus(state: RootState): CatalogStatus {
  return state.servers.status;
}

export function selectListOptions(state: RootState): ListOptions {
  return state.servers.listOptions;
}

export function selectGroups(state: RootState): Catalog['groups'] {
  return selectCatalog(state).groups;
}

export function selectSelectedServer(state: RootState): Server | null {
  return selectCatalog(state).selectedServer;
}

export function selectStoredMeasurements(state: RootState): Measurements {
  return state.serverTests.measurements;
}

export const selectAllServers = createSelector([selectGroups], groups =>
  Object.values(groups).flat(),
);

const selectServersById = createSelector(
  [selectAllServers],
  servers => new Map(servers.map(server => [server.id, server])),
);

/** Before the list has loaded, it finds only the selected server. */
export function selectServerById(
  state: RootState,
  serverId: string,
): Server | undefined {
  const selectedServer = selectSelectedServer(state);
  return selectedServer?.id === serverId
    ? selectedServer
    : selectServersById(state).get(serverId);
}

/** An unreadable list counts as having servers, so it never reads as empty. */
export function selectHasServers(state: RootState): boolean {
  const status = selectCatalogStatus(state);
  return (
    selectSelectedServer(state) !== null ||
    selectAllServers(state).length > 0 ||
    (status !== 'loading' && status !== 'ready')
  );
}

/** Returns whether the tunnel, in any of its states, runs through the server. */
export function selectIsActiveServer(
  state: RootState,
  serverId: string,
): boolean {
  const { mode, activeServerId } = selectSession(state);
  return mode === 'tunnel' && activeServerId === serverId;
}

/** The server that the tunnel runs through, or the selected one while it is off. */
export function selectCurrentServer(state: RootState): Server | null {
  const { activeServerId } = selectSession(state);
  return activeServerId
    ? (selectServerById(state, activeServerId) ?? null)
    : selectSelectedServer(state);
}

/** A refresh can remove the server of a running tunnel. */
export function selectIsActiveServerRemoved(state: RootState): boolean {
  return (
    selectSession(state).mode === 'tunnel' &&
    selectCatalogStatus(state) === 'ready' &&
    selectCurrentServer(state) === null
  );
}

function selectSelectedGroup(state: RootState): Server[] | undefined {
  const server = selectSelectedServer(state);
  return server ? selectGroups(state)[getGroupId(server)] : undefined;
}

const selectRankedGroup = createSelector(
  [selectSelectedGroup, selectStoredMeasurements],
  (servers = [], measurements) => sortBySpeed(servers, measurements),
);

/** The other servers of the selected server's group, best first. */
export const selectFailoverServers = createSelector(
  [selectRankedGroup, selectSelectedServer, selectStoredMeasurements],
  (servers, selectedServer, measurements) => {
    const candidates: Server[] = [];
    for (const server of servers) {
      if (candidates.length === MAX_FAILOVER_SERVER_COUNT) {
        break;
      }
      if (
        server.id !== selectedServer?.id &&
        canRunUnattended(server, measurements[server.id])
      ) {
        candidates.push(server);
      }
    }
    return candidates;
  },
);
