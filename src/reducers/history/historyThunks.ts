import {
  isRepeatedResult,
  MAX_RESULTS_PER_TOOL,
} from '../../lib/diagnostics/historyRules';
import { parseToolResults } from '../../lib/diagnostics/toolResultSchema';
import { getHistoryDocumentName } from '../../services/storage/documentFormats';
import { StorageError } from '../../services/storage/storageError';
import type { AppThunk } from '../../store';
import { type Tool, type ToolResult, TOOLS } from '../../types/toolResult';
import { resetHistory, setHistoryStatus, setToolResults } from './historySlice';

/** Must run inside a transaction. */
function readResults(tool: Tool): AppThunk<Promise<ToolResult[]>> {
  return async (dispatch, getState, { documents }) => {
    const loadedResults = getState().history.resultsByTool[tool];
    if (loadedResults) {
      return loadedResults;
    }
    const storedResults = await documents.readDocument(
      getHistoryDocumentName(tool),
      value => parseToolResults(tool, value),
    );
    const results = storedResults ?? [];
    dispatch(setToolResults({ [tool]: results }));
    return results;
  };
}

function updateResults(
  tool: Tool,
  applyChange: (results: ToolResult[]) => ToolResult[],
): AppThunk {
  return (dispatch, _getState, { documents, runTransaction }) =>
    runTransaction(async () => {
      const results = applyChange(await dispatch(readResults(tool)));
      await documents.writeDocuments({
        [getHistoryDocumentName(tool)]: results,
      });
      dispatch(setToolResults({ [tool]: results }));
    });
}

/** Reports a failed read in the status, and never rejects. */
export function loadHistory(): AppThunk {
  return (dispatch, _getState, { runTransaction }) =>
    runTransaction(async () => {
      const outcomes = await Promise.allSettled(
        TOOLS.map(tool => dispatch(readResults(tool))),
      );
      const failure = outcomes.find(outcome => outcome.status === 'rejected');
      const code =
        failure?.reason instanceof StorageError
          ? failure.reason.code
          : 'read_failed';
      dispatch(setHistoryStatus(failure ? code : 'ready'));
    });
}

/** A result that repeats the latest one of its tool replaces it. */
export function addResult(result: ToolResult): AppThunk {
  return updateResults(result.tool, results => {
    const isRepeated = results[0] && isRepeatedResult(result, results[0]);
    const olderResults = isRepeated ? results.slice(1) : results;
    return [result, ...olderResults].slice(0, MAX_RESULTS_PER_TOOL);
  });
}

export function deleteResult({ tool, id }: ToolResult): AppThunk {
  return updateResults(tool, results =>
    results.filter(result => result.id !== id),
  );
}

export function clearHistory(): AppThunk {
  return (dispatch, _getState, { documents, runTransaction }) =>
    runTransaction(async () => {
      await documents.writeDocuments(
        Object.fromEntries(
          TOOLS.map(tool => [getHistoryDocumentName(tool), undefined]),
        ),
      );
      dispatch(resetHistory());
    });
}
