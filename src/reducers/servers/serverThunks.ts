import { mapInBatches, processInBatches } from '../../lib/batches';
import {
  getConfigKey,
  hasSameConnection,
} from '../../lib/protocols/fieldValues';
import {
  appendManualServers,
  getManualSelection,
  MANUAL_GROUP_ID,
  replaceServer,
} from '../../lib/servers/catalog';
import { removeServer, undoServerDeletion } from '../../lib/servers/deletions';
import { isUnencrypted } from '../../lib/servers/encryption';
import {
  applyServerEdit,
  resetServerEdits,
} from '../../lib/servers/serverEdits';
import { removeNameNumber } from '../../lib/servers/uniqueNames';
import { selectIsRequiredServer } from '../../selectors/groupSelectors';
import {
  selectCatalog,
  selectIsActiveServer,
  selectServerById,
  selectStoredMeasurements,
} from '../../selectors/serverSelectors';
import { selectTunnelState } from '../../selectors/sessionSelectors';
import type { AppThunk } from '../../store';
import type { Cipher } from '../../types/platform';
import type { Server, ServerConfig, ServerInput } from '../../types/server';
import { applyProfile, applyServerChange } from '../session/profileThunks';
import { stopSession } from '../session/sessionThunks';
import {
  changeCatalog,
  commitCatalog,
  type DeletionThunk,
  runCatalogTransaction,
} from './catalogThunks';
import { applyDefaultSelection } from './selectionThunks';

export { loadServers } from './catalogThunks';

const SERVERS_PER_BATCH = 200;

export interface ImportCounts {
  addedCount: number;
  duplicateCount: number;
}

function createManualServer(input: ServerInput, cipher: Cipher): Server {
  const createdAt = new Date().toISOString();
  return { ...input, id: cipher.generateUuid(), createdAt };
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

/** Stores a changed server, and drops a measurement that no longer describes it. */
export function changeServer(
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
