import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { Catalog, Selection } from '../../lib/servers/catalog';
import {
  DEFAULT_LIST_OPTIONS,
  type ListOptions,
} from '../../lib/servers/listOptions';
import type { StorageErrorCode } from '../../services/storage/storageError';

export type CatalogStatus = 'loading' | 'ready' | StorageErrorCode;

interface ServersState {
  /** Until `ready`, `catalog` holds only the selected server. */
  status: CatalogStatus;
  catalog: Catalog;
  listOptions: ListOptions;
}

const initialState: ServersState = {
  status: 'loading',
  catalog: { selectedServer: null, groups: {}, subscriptions: [] },
  listOptions: DEFAULT_LIST_OPTIONS,
};

export const serversSlice = createSlice({
  name: 'servers',
  initialState,
  reducers: {
    setCatalogStatus(state, { payload }: PayloadAction<CatalogStatus>) {
      state.status = payload;
    },
    setSelection(state, { payload }: PayloadAction<Selection>) {
      Object.assign(state.catalog, payload);
    },
    setCatalog(state, { payload }: PayloadAction<Catalog>) {
      // Immer does not traverse a frozen value, which saves a pass over every server.
      state.catalog = freeze(payload);
    },
    setListOptions(state, { payload }: PayloadAction<ListOptions>) {
      state.listOptions = payload;
    },
  },
});

export const { setCatalogStatus, setSelection, setCatalog, setListOptions } =
  serversSlice.actions;
