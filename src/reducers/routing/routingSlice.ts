import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StorageErrorCode } from '../../services/storage/storageError';
import { DEFAULT_ROUTING, type Routing } from '../../types/routing';

export interface RoutingState {
  status: 'loading' | 'ready' | StorageErrorCode;
  document: Routing;
  /** The revision of the rules in the core's blob. Empty when it holds none. */
  publishedRevision: string;
  hasPublishFailed: boolean;
}

const initialState: RoutingState = {
  status: 'loading',
  document: DEFAULT_ROUTING,
  publishedRevision: '',
  hasPublishFailed: false,
};

export const routingSlice = createSlice({
  name: 'routing',
  initialState,
  reducers: {
    setRouting(state, action: PayloadAction<Routing>): void {
      state.document = action.payload;
      state.status = 'ready';
    },
    setRoutingFailure(state, action: PayloadAction<StorageErrorCode>): void {
      state.status = action.payload;
    },
    setPublishedRevision(state, action: PayloadAction<string>): void {
      state.publishedRevision = action.payload;
    },
    setPublishFailed(state, action: PayloadAction<boolean>): void {
      state.hasPublishFailed = action.payload;
    },
  },
});

export const {
  setRouting,
  setRoutingFailure,
  setPublishedRevision,
  setPublishFailed,
} = routingSlice.actions;
