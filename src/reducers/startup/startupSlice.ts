import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StorageErrorCode } from '../../services/storage/storageError';

export type StartupStatus = 'loading' | 'ready' | StorageErrorCode;

export const startupSlice = createSlice({
  name: 'startup',
  initialState: (): StartupStatus => 'loading',
  reducers: {
    setStartupStatus: (_state, { payload }: PayloadAction<StartupStatus>) =>
      payload,
  },
});

export const { setStartupStatus } = startupSlice.actions;
