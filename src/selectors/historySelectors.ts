import { createSelector } from '@reduxjs/toolkit';

import { sortByKey } from '../lib/sortByKey';
import type { HistoryStatus } from '../reducers/history/historySlice';
import type { RootState } from '../store';
import type { ToolResult } from '../types/toolResult';

export function selectHistoryStatus(state: RootState): HistoryStatus {
  return state.history.status;
}

/** Selects the results of every tool, newest first. */
export const selectHistory = createSelector(
  (state: RootState) => state.history.resultsByTool,
  (resultsByTool): ToolResult[] =>
    sortByKey(
      Object.values(resultsByTool).flat(),
      ({ createdAt }) => -Date.parse(createdAt),
    ),
);
