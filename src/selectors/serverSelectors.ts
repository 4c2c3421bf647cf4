import { createSelector } from '@reduxjs/toolkit';

import type { Catalog } from '../lib/servers/catalog';
import type { ListOptions } from '../lib/servers/listOptions';
import type { Measurements } from '../lib/servers/measurements';
import type { CatalogStatus } from '../reducers/servers/serversSlice';
import type { RootState } from '../store';
import type { Server } from '../types/server';
import { selectSession } from './sessionSelectors';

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

/**
 * Returns whether the tunnel, in any of its states, runs through the server. A
 * race counts as running through the selected one.
 */
export function selectIsActiveServer(
  state: RootState,
  serverId: string,
): boolean {
  const { mode, activeServerId = selectSelectedServer(state)?.id } =
    selectSession(state);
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
