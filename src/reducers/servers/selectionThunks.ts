import {
  type Catalog,
  getAutomaticSelection,
  getGroupId,
  getManualSelection,
  hasAutomaticRow,
  type Selection,
} from '../../lib/servers/catalog';
import { canBeSelectedAutomatically } from '../../lib/servers/eligibility';
import {
  selectCatalog,
  selectSelectedServer,
  selectServerById,
} from '../../selectors/serverSelectors';
import {
  selectTunnelFailure,
  selectTunnelState,
} from '../../selectors/sessionSelectors';
import type { AppThunk, RootState } from '../../store';
import type { Server } from '../../types/server';
import { applyProfile } from '../session/profileThunks';
import { commitCatalog, runCatalogTransaction } from './catalogThunks';

/**
 * While nothing is selected or running, selects Automatic for the `servers` of a
 * subscription, and otherwise the first usable one.
 */
export function applyDefaultSelection(
  state: RootState,
  catalog: Catalog,
  servers: Server[],
): Catalog {
  if (catalog.selectedServer || selectTunnelState(state) !== 'disconnected') {
    return catalog;
  }
  const selection =
    servers[0]?.subscriptionId && hasAutomaticRow(servers)
      ? getAutomaticSelection(servers)
      : getManualSelection(servers.find(canBeSelectedAutomatically) ?? null);
  return { ...catalog, ...selection };
}

/** Selects a server without applying it to the running session. */
export function adoptActiveServer(serverId: string): AppThunk {
  return runCatalogTransaction(async (dispatch, getState) => {
    const current = selectCatalog(getState());
    const selectedServer = selectServerById(getState(), serverId);
    if (selectedServer && serverId !== current.selectedServer?.id) {
      await dispatch(
        commitCatalog({ catalog: { ...current, selectedServer } }),
      );
    }
  });
}

function changeSelection(
  getSelection: (state: RootState) => Partial<Selection>,
): AppThunk {
  return runCatalogTransaction(async (dispatch, getState) => {
    const catalog = {
      ...selectCatalog(getState()),
      ...getSelection(getState()),
    };
    await dispatch(commitCatalog({ catalog }));
    // Outside the transaction, adoptActiveServer could replace the selection first.
    await dispatch(applyProfile());
  });
}

/** Selects a server. A running tunnel reconnects through it. */
export function selectServer(serverId: string): AppThunk {
  return changeSelection(state => {
    const server = selectServerById(state, serverId);
    return server ? getManualSelection(server) : {};
  });
}

/** Selects Automatic. A running tunnel keeps a working server of that group. */
export function selectAutomatic(groupId: string): AppThunk {
  return changeSelection(state => {
    const { selectedServer, groups } = selectCatalog(state);
    const keepsServer =
      selectedServer &&
      getGroupId(selectedServer) === groupId &&
      canBeSelectedAutomatically(selectedServer);
    return keepsServer
      ? { automaticGroupId: groupId }
      : getAutomaticSelection(groups[groupId] ?? []);
  });
}

/** Selects a server that the user has just added, unless a tunnel runs without a failure. */
export function selectAddedServer(serverId: string): AppThunk {
  return async (dispatch, getState) => {
    const state = getState();
    const server = selectServerById(state, serverId);
    const maySwitch =
      selectTunnelState(state) === 'disconnected' || selectTunnelFailure(state);
    if (
      maySwitch &&
      server &&
      server.id !== selectSelectedServer(state)?.id &&
      canBeSelectedAutomatically(server)
    ) {
      await dispatch(selectServer(serverId));
    }
  };
}
