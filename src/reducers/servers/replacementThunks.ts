import { MANUAL_GROUP_ID, replaceGroup } from '../../lib/servers/catalog';
import {
  applyReplacement,
  matchReplacements,
  type Replacement,
} from '../../lib/servers/replacements';
import { sortByKey } from '../../lib/sortByKey';
import {
  selectCatalog,
  selectStoredMeasurements,
} from '../../selectors/serverSelectors';
import type { AppThunk } from '../../store';
import type { ServerInput } from '../../types/server';
import { applyServerChange } from '../session/profileThunks';
import { commitCatalog, runCatalogTransaction } from './catalogThunks';

/** Finds the Manual servers of which `inputs` hold new versions. The selected one is preferred. */
export function findReplacements(
  inputs: ServerInput[],
): AppThunk<Promise<Replacement[]>> {
  return runCatalogTransaction((_dispatch, getState) => {
    const { groups, selectedServer } = selectCatalog(getState());
    const servers = sortByKey(groups[MANUAL_GROUP_ID] ?? [], ({ id }) =>
      Number(id === selectedServer?.id),
    );
    return matchReplacements(servers, inputs);
  });
}

/** A tunnel that runs through a replaced server reconnects through its new version. */
export function replaceServers(replacements: Replacement[]): AppThunk {
  return applyServerChange(async (dispatch, getState) => {
    if (replacements.length === 0) {
      return;
    }
    const inputsById = new Map(
      replacements.map(({ server, input }) => [server.id, input]),
    );
    const catalog = selectCatalog(getState());
    const servers = (catalog.groups[MANUAL_GROUP_ID] ?? []).map(server => {
      const input = inputsById.get(server.id);
      return input ? applyReplacement({ server, input }, Date.now()) : server;
    });
    const measurements = Object.entries(
      selectStoredMeasurements(getState()),
    ).filter(([id]) => !inputsById.has(id));
    await dispatch(
      commitCatalog({
        catalog: replaceGroup(catalog, MANUAL_GROUP_ID, servers),
        measurements: Object.fromEntries(measurements),
      }),
    );
  });
}
