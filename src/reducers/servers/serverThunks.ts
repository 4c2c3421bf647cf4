import { mapInBatches, processInBatches } from '../../lib/batches';
import {
  getConfigKey,
  hasSameConnection,
} from '../../lib/protocols/fieldValues';
import {
  appendManualServers,
  type Catalog,
  getAutomaticSelection,
  getGroupId,
  getManualSelection,
  hasAutomaticRow,
  MANUAL_GROUP_ID,
  replaceServer,
  type Selection,
} from '../../lib/servers/catalog';
import { applyFingerprint } from '../../lib/servers/confirmations';
import { removeServer, undoServerDeletion } from '../../lib/servers/deletions';
import { canBeSelectedAutomatically } from '../../lib/servers/eligibility';
import { isUnencrypted } from '../../lib/servers/encryption';
import type { ListOptions } from '../../lib/servers/listOptions';
import {
  applyServerEdit,
  resetServerEdits,
} from '../../lib/servers/serverEdits';
import { removeNameNumber } from '../../lib/servers/uniqueNames';
import { selectIsRequiredServer } from '../../selectors/groupSelectors';
import {
  selectCatalog,
  selectIsActiveServer,
  selectListOptions,
  selectServerById,
  selectStoredMeasurements,
} from '../../selectors/serverSelectors';
import { selectTunnelState } from '../../selectors/sessionSelectors';
import { LIST_OPTIONS_DOCUMENT } from '../../services/storage/documentFormats';
import type { AppThunk, RootState } from '../../store';
import type { Cipher } from '../../types/platform';
import type { Server, ServerConfig, ServerInput } from '../../types/server';
import type { ObservedFingerprint } from '../../types/session';
import { applyProfile, applyServerChange } from '../session/profileThunks';
import { stopSession } from '../session/sessionThunks';
import {
  changeCatalog,
  commitCatalog,
  type DeletionThunk,
  runCatalogTransaction,
} from './catalogThunks';
import { setListOptions } from './serversSlice';

export { loadSelectedServer, loadServers } from './catalogThunks';

const SERVERS_PER_BATCH = 200;

export interface ImportCounts {
  addedCount: number;
  duplicateCount: number;
}

function createManualServer(input: ServerInput, cipher: Cipher): Server {
  const createdAt = new Date().toISOString();
  return { ...input, id: cipher.generateUuid(), createdAt };
}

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

/** Adds a server to Manual, and selects it unless it is unencrypted or a tunnel runs. */
export function addServer(input: ServerInput): AppThunk<Promise<Server>> {
  return runCatalogTransaction(async (dispatch, getState, { cipher }) => {
    const server = createManualServer(input, cipher);
    const isSelected =
      selectTunnelState(getState()) === 'disconnected' &&
      !isUnencrypted(server);
    const catalog = appendManualServers(
      {
        ...selectCatalog(getState()),
        ...(isSelected && getManualSelection(server)),
      },
      [server],
    );
    await dispatch(commitCatalog({ catalog }));
    return server;
  });
}

/** Returns the distinct `configs` that are not among `storedServers`. */
async function filterNewConfigs(
  configs: ServerConfig[],
  storedServers: Server[],
): Promise<ServerConfig[]> {
  const configsByKey = new Map<string, ServerConfig>();
  await processInBatches(configs, SERVERS_PER_BATCH, config =>
    configsByKey.set(getConfigKey(config), config),
  );
  await processInBatches(storedServers, SERVERS_PER_BATCH, server =>
    configsByKey.delete(getConfigKey(removeNameNumber(server))),
  );
  return [...configsByKey.values()];
}

/** Adds to Manual each of `configs` that is not there yet. */
export function importServers(
  configs: ServerConfig[],
): AppThunk<Promise<ImportCounts>> {
  return runCatalogTransaction(async (dispatch, getState, { cipher }) => {
    const current = selectCatalog(getState());
    const newConfigs = await filterNewConfigs(
      configs,
      current.groups[MANUAL_GROUP_ID] ?? [],
    );
    const servers = await mapInBatches(newConfigs, SERVERS_PER_BATCH, config =>
      createManualServer(config, cipher),
    );
    if (servers.length > 0) {
      const catalog = appendManualServers(
        applyDefaultSelection(getState(), current, servers),
        servers,
      );
      await dispatch(commitCatalog({ catalog }));
    }
    return {
      addedCount: servers.length,
      duplicateCount: configs.length - servers.length,
    };
  });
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

/** Stores a changed server, and drops a measurement that no longer describes it. */
function changeServer(
  serverId: string,
  getChangedServer: (server: Server) => Server,
): AppThunk {
  return applyServerChange(async (dispatch, getState) => {
    const server = selectServerById(getState(), serverId);
    if (!server) {
      return;
    }
    const changedServer = getChangedServer(server);
    const { [serverId]: measurement, ...otherMeasurements } =
      selectStoredMeasurements(getState());
    const isSameConnection = hasSameConnection(changedServer, server);
    const isOutdated =
      measurement && (!isSameConnection || measurement.failureCode);
    await dispatch(
      commitCatalog({
        catalog: replaceServer(selectCatalog(getState()), changedServer),
        measurements: isOutdated ? otherMeasurements : undefined,
      }),
    );
  });
}

export function updateServer(serverId: string, input: ServerInput): AppThunk {
  return changeServer(serverId, server => applyServerEdit(server, input));
}

/** Replaces the user's edits with what the subscription states. */
export function resetServer(serverId: string): AppThunk {
  return changeServer(serverId, resetServerEdits);
}

export function confirmFingerprint(
  serverId: string,
  fingerprint: ObservedFingerprint,
): AppThunk {
  return changeServer(serverId, server =>
    applyFingerprint(server, fingerprint),
  );
}

/** Confirms the `allowedIps` that the user saw, whatever a refresh has stored since. */
export function confirmHomeOnly({ id, allowedIps }: Server): AppThunk {
  return changeServer(id, server => ({
    ...server,
    confirmedAllowedIps: allowedIps,
  }));
}

export function confirmUnencrypted(serverId: string): AppThunk {
  return changeServer(serverId, server => ({
    ...server,
    isUnencryptedConfirmed: true,
  }));
}

/** Deletes a server. A tunnel through it disconnects, unless Automatic has another. */
export function deleteServer(serverId: string): DeletionThunk {
  return runCatalogTransaction(async (dispatch, getState) => {
    const server = selectServerById(getState(), serverId);
    const previous = selectCatalog(getState());
    const isRequired = selectIsRequiredServer(getState(), serverId);
    const isActive = selectIsActiveServer(getState(), serverId);
    if (server) {
      await dispatch(
        commitCatalog({ catalog: removeServer(previous, server) }),
      );
    }
    if (isActive) {
      await dispatch(isRequired ? stopSession() : applyProfile());
    }
    return changeCatalog(catalog =>
      undoServerDeletion(catalog, previous, serverId),
    );
  });
}

export function updateListOptions(changes: Partial<ListOptions>): AppThunk {
  return runCatalogTransaction(async (dispatch, getState, { documents }) => {
    const listOptions = { ...selectListOptions(getState()), ...changes };
    await documents.writeDocuments({ [LIST_OPTIONS_DOCUMENT]: listOptions });
    dispatch(setListOptions(listOptions));
  });
}
