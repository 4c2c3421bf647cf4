import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The subscriptions themselves are in the catalog, with their servers. */
interface SubscriptionsState {
  refreshingIds: string[];
}

const initialState: SubscriptionsState = { refreshingIds: [] };

export const subscriptionsSlice = createSlice({
  name: 'subscriptions',
  initialState,
  reducers: {
    startRefresh(state, { payload }: PayloadAction<string>) {
      state.refreshingIds.push(payload);
    },
    endRefresh(state, { payload }: PayloadAction<string>) {
      state.refreshingIds = state.refreshingIds.filter(id => id !== payload);
    },
  },
});

export const { startRefresh, endRefresh } = subscriptionsSlice.actions;
