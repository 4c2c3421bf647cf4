import {
  type Catalog,
  recoverOrphanedServers,
} from '../../lib/servers/catalog';
import type { Measurements } from '../../lib/servers/measurements';
import {
  selectCatalog,
  selectCatalogStatus,
} from '../../selectors/serverSelectors';
import { MEASUREMENTS_DOCUMENT } from '../../services/storage/documentFormats';
import { StorageError } from '../../services/storage/storageError';
import type { AppThunk } from '../../store';
import { setMeasurements } from '../serverTests/serverTestsSlice';
import {
  getChangedDocuments,
  readSelection,
  readServerList,
} from './catalogDocuments';
import {
  setCatalog,
  setCatalogStatus,
  setListOptions,
  setSelection,
} from './serversSlice';

/** Resolves to the thunk that undoes the deletion. */
export type DeletionThunk = AppThunk<Promise<AppThunk>>;

interface CatalogCommit {
  catalog?: Catalog;
  measurements?: Measurements;
  /** Further documents for the same atomic write. */
  otherDocuments?: Record<string, unknown>;
}

export function loadSelectedServer(): AppThunk {
  return async (dispatch, _getState, { documents }) => {
    dispatch(setSelection(await readSelection(documents)));
  };
}

/** Writes what changed, then dispatches it. It must run inside a transaction. */
export function commitCatalog({
  catalog,
  measurements,
  otherDocuments,
}: CatalogCommit): AppThunk {
  return async (dispatch, getState, { documents }) => {
    await documents.writeDocuments({
      ...(catalog && getChangedDocuments(selectCatalog(getState()), catalog)),
      ...(measurements && { [MEASUREMENTS_DOCUMENT]: measurements }),
      ...otherDocuments,
    });
    if (measurements) {
      dispatch(setMeasurements(measurements));
    }
    if (catalog) {
      dispatch(setCatalog(catalog));
    }
  };
}

function readCatalog(): AppThunk {
  return async (dispatch, getState, { documents }) => {
    const { measurements, listOptions, ...lists } =
      await readServerList(documents);
    const storedCatalog = { ...selectCatalog(getState()), ...lists };
    dispatch(setMeasurements(measurements));
    dispatch(setListOptions(listOptions));
    dispatch(setCatalog(storedCatalog));
    const catalog = recoverOrphanedServers(storedCatalog);
    if (catalog !== storedCatalog) {
      await dispatch(commitCatalog({ catalog }));
    }
  };
}

/** Loads the list unless it is loaded. A failure becomes the catalog's status. */
export function loadServers(): AppThunk {
  return (dispatch, getState, { runTransaction }) =>
    runTransaction(async () => {
      if (selectCatalogStatus(getState()) === 'ready') {
        return;
      }
      try {
        await dispatch(readCatalog());
        dispatch(setCatalogStatus('ready'));
      } catch (error) {
        const code = error instanceof StorageError ? error.code : 'read_failed';
        dispatch(setCatalogStatus(code));
      }
    });
}

/** Runs `thunk` as a transaction. Rejects with a StorageError unless the list loads. */
export function runCatalogTransaction<Result>(
  thunk: AppThunk<Promise<Result>>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { runTransaction }) => {
    await dispatch(loadServers());
    const status = selectCatalogStatus(getState());
    if (status !== 'ready') {
      throw new StorageError(status === 'loading' ? 'read_failed' : status);
    }
    return runTransaction(() => dispatch(thunk));
  };
}

export function changeCatalog(
  getNextCatalog: (catalog: Catalog) => Catalog,
): AppThunk {
  return runCatalogTransaction((dispatch, getState) =>
    dispatch(
      commitCatalog({ catalog: getNextCatalog(selectCatalog(getState())) }),
    ),
  );
}
