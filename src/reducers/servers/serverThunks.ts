import { mapInBatches, processInBatches } from '../../lib/batches';
import { getConfigKey } from '../../lib/import/serverFields';
import {
  appendManualServers,
  applyServerEdit,
  type Catalog,
  MANUAL_GROUP_ID,
  removeServer,
  replaceServer,
  type ServerInput,
} from '../../lib/servers/catalog';
import { isSupportedServer } from '../../lib/servers/eligibility';
import type { ListOptions } from '../../lib/servers/listOptions';
import {
  selectCatalog,
  selectIsActiveServer,
  selectListOptions,
  selectSelectedServer,
  selectServerById,
  selectStoredMeasurements,
} from '../../selectors/serverSelectors';
import { selectTunnelState } from '../../selectors/sessionSelectors';
import type { AppThunk, RootState } from '../../store';
import type { Cipher } from '../../types/platform';
import type { Server, ServerConfig } from '../../types/server';
import type { ObservedFingerprint } from '../../types/session';
import { applyProfile } from '../session/profileThunks';
import { stopSession } from '../session/sessionThunks';
import { LIST_OPTIONS_DOCUMENT } from './catalogDocuments';
import { commitCatalog, runCatalogTransaction } from './catalogThunks';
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

/** Selects the first usable one of `servers` while nothing is selected or running. */
export function applyDefaultSelection(
  state: RootState,
  catalog: Catalog,
  servers: Server[],
): Catalog {
  return catalog.selectedServer || selectTunnelState(state) !== 'disconnected'
    ? catalog
    : { ...catalog, selectedServer: servers.find(isSupportedServer) ?? null };
}

/** Adds a server to Manual, and selects it unless a tunnel is running. */
export function addServer(input: ServerInput): AppThunk<Promise<Server>> {
  return runCatalogTransaction(async (dispatch, getState, { cipher }) => {
    const server = createManualServer(input, cipher);
    const catalog = appendManualServers(selectCatalog(getState()), [server]);
    if (selectTunnelState(getState()) === 'disconnected') {
      catalog.selectedServer = server;
    }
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
    configsByKey.delete(getConfigKey(server)),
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
      const extended = appendManualServers(current, servers);
      const catalog = applyDefaultSelection(getState(), extended, servers);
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

/** Selects a server. A running tunnel reconnects through it. */
export function selectServer(serverId: string): AppThunk {
  return async dispatch => {
    await dispatch(adoptActiveServer(serverId));
    await dispatch(applyProfile());
  };
}

/** Stores a changed server, and drops a measurement that no longer describes it. */
function storeServerChange(
  serverId: string,
  getChangedServer: (server: Server) => Server,
): AppThunk {
  return runCatalogTransaction(async (dispatch, getState) => {
    const server = selectServerById(getState(), serverId);
    if (!server) {
      return;
    }
    const changedServer = getChangedServer(server);
    const { [serverId]: measurement, ...otherMeasurements } =
      selectStoredMeasurements(getState());
    const isSameConnection =
      getConfigKey({ ...changedServer, name: server.name }) ===
      getConfigKey(server);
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

function changeServer(
  serverId: string,
  getChangedServer: (server: Server) => Server,
): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(storeServerChange(serverId, getChangedServer));
    if (selectSelectedServer(getState())?.id === serverId) {
      await dispatch(applyProfile());
    }
  };
}

export function updateServer(serverId: string, input: ServerInput): AppThunk {
  return changeServer(serverId, server => applyServerEdit(server, input));
}

export function confirmFingerprint(
  serverId: string,
  { kind, pin }: ObservedFingerprint,
): AppThunk {
  const field =
    kind === 'hostKey' ? 'confirmedHostKey' : 'confirmedCertificateSha256';
  return changeServer(serverId, server => ({ ...server, [field]: pin }));
}

/** Deletes a server, and disconnects a tunnel that runs through it. */
export function deleteServer(serverId: string): AppThunk {
  return runCatalogTransaction(async (dispatch, getState) => {
    const server = selectServerById(getState(), serverId);
    if (server) {
      const catalog = removeServer(selectCatalog(getState()), server);
      await dispatch(commitCatalog({ catalog }));
    }
    if (selectIsActiveServer(getState(), serverId)) {
      await dispatch(stopSession());
    }
  });
}

export function updateListOptions(changes: Partial<ListOptions>): AppThunk {
  return runCatalogTransaction(async (dispatch, getState, { documents }) => {
    const listOptions = { ...selectListOptions(getState()), ...changes };
    await documents.writeDocuments({ [LIST_OPTIONS_DOCUMENT]: listOptions });
    dispatch(setListOptions(listOptions));
  });
}
