import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { StorageErrorCode } from '../../services/storage/storageError';
import type { Tool, ToolResult } from '../../types/toolResult';

/** Each list is newest first. A tool is absent until its document has been read. */
export type ResultsByTool = Partial<Record<Tool, ToolResult[]>>;

export type HistoryStatus = 'loading' | 'ready' | StorageErrorCode;

interface HistoryState {
  status: HistoryStatus;
  resultsByTool: ResultsByTool;
}

const initialState: HistoryState = { status: 'loading', resultsByTool: {} };

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    setToolResults(state, { payload }: PayloadAction<ResultsByTool>) {
      // Immer does not traverse a frozen list, which can hold 40,000 chart points.
      Object.values(payload).forEach(results => freeze(results));
      Object.assign(state.resultsByTool, payload);
    },
    setHistoryStatus(state, { payload }: PayloadAction<HistoryStatus>) {
      state.status = payload;
    },
    resetHistory: (): HistoryState => ({ status: 'ready', resultsByTool: {} }),
  },
});

export const { setToolResults, setHistoryStatus, resetHistory } =
  historySlice.actions;
