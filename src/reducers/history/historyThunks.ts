import { MAX_RESULTS_PER_TOOL } from '../../lib/diagnostics/historyRules';
import { parseToolResults } from '../../lib/diagnostics/toolResultSchema';
import {
  classifyErrors,
  StorageError,
} from '../../services/storage/storageError';
import type { AppThunk } from '../../store';
import { type Tool, type ToolResult, TOOLS } from '../../types/toolResult';
import { resetHistory, setHistoryStatus, setToolResults } from './historySlice';

/** Each tool has a document, so that a save reads and writes only that one. */
function getDocumentName(tool: Tool): string {
  return `history.${tool}`;
}

/** Must run inside a transaction. */
function readResults(tool: Tool): AppThunk<Promise<ToolResult[]>> {
  return async (dispatch, getState, { documents }) => {
    const loadedResults = getState().history.resultsByTool[tool];
    if (loadedResults) {
      return loadedResults;
    }
    const storedResults = await documents.readDocument(
      getDocumentName(tool),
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
      await documents.writeDocuments({ [getDocumentName(tool)]: results });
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

export function addResult(result: ToolResult): AppThunk {
  return async dispatch => {
    // One result that fails the schema would make its whole document unreadable.
    const newResults = await classifyErrors('write_failed', () =>
      parseToolResults(result.tool, [result]),
    );
    await dispatch(
      updateResults(result.tool, results =>
        [...newResults, ...results].slice(0, MAX_RESULTS_PER_TOOL),
      ),
    );
  };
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
          TOOLS.map(tool => [getDocumentName(tool), undefined]),
        ),
      );
      dispatch(resetHistory());
    });
}
