import { createSelector } from '@reduxjs/toolkit';

import { getGroupId, isAutomaticSelected } from '../lib/servers/catalog';
import {
  canBeSelectedAutomatically,
  canRunUnattended,
} from '../lib/servers/eligibility';
import { isHomeOnlyServer } from '../lib/servers/homeOnly';
import { rankServers } from '../lib/servers/measurements';
import { sortByKey } from '../lib/sortByKey';
import type { RootState } from '../store';
import type { Server } from '../types/server';
import {
  selectCatalog,
  selectCatalogStatus,
  selectGroups,
  selectIsActiveServer,
  selectSelectedServer,
  selectStoredMeasurements,
} from './serverSelectors';
import { selectNetwork } from './sessionSelectors';

interface ProfileServers {
  server: Server | null;
  failoverServers: Server[];
  isAutomatic?: true;
}

export function selectIsAutomatic(state: RootState): boolean {
  return isAutomaticSelected(selectCatalog(state));
}

/** Returns whether the session may use other servers than the selected one. */
export function selectUsesGroup(state: RootState): boolean {
  return selectIsAutomatic(state) || state.settings.vpn.failover;
}

/**
 * Returns whether Connect need not wait for the list. The start profile then brings
 * the failover servers to the session, in time for its next attempt.
 */
export function selectCanStartBeforeLoad(state: RootState): boolean {
  return (
    selectCatalogStatus(state) === 'loading' &&
    !selectIsAutomatic(state) &&
    state.settings.vpn.autoReconnect
  );
}

export function selectSelectedGroup(state: RootState): Server[] | undefined {
  const server = selectSelectedServer(state);
  return server ? selectGroups(state)[getGroupId(server)] : undefined;
}

/** Returns whether the running tunnel has no other server to continue with. */
export function selectIsRequiredServer(
  state: RootState,
  serverId: string,
): boolean {
  if (!selectIsActiveServer(state, serverId)) {
    return false;
  }
  const group = selectIsAutomatic(state) ? selectSelectedGroup(state) : [];
  return !group?.some(
    server => server.id !== serverId && canBeSelectedAutomatically(server),
  );
}

/** Best first. Among servers that rank alike, the one used last leads. */
const selectRaceCandidates = createSelector(
  [
    selectSelectedGroup,
    selectSelectedServer,
    selectStoredMeasurements,
    (state: RootState) => selectNetwork(state).id,
  ],
  (servers = [], selectedServer, measurements, networkId) =>
    rankServers(
      sortByKey(servers, ({ id }) => Number(id !== selectedServer?.id)),
      measurements,
      networkId,
    ).filter(server => canRunUnattended(server, measurements[server.id])),
);

/** The other servers of the selected server's group, best first. */
export function selectFailoverServers(state: RootState): Server[] {
  const selectedId = selectSelectedServer(state)?.id;
  return selectRaceCandidates(state).filter(({ id }) => id !== selectedId);
}

export function selectProfileServers(state: RootState): ProfileServers {
  const selectedServer = selectSelectedServer(state);
  if (!selectIsAutomatic(state)) {
    // No other server leads to the network of a home-only one.
    const hasFailover =
      state.settings.vpn.failover && !isHomeOnlyServer(selectedServer);
    const failoverServers = hasFailover ? selectFailoverServers(state) : [];
    return { server: selectedServer, failoverServers };
  }
  const [server, ...failoverServers] = selectRaceCandidates(state);
  // Without a candidate, the selected server's failure tells the user what to fix.
  return server
    ? { server, failoverServers, isAutomatic: true }
    : { server: selectedServer, failoverServers };
}
