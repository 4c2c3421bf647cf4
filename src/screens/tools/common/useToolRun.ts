import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../../../contexts/ServicesContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { shouldSaveResult } from '../../../lib/diagnostics/historyRules';
import { addResult } from '../../../reducers/history/historyThunks';
import type { ToolTask } from '../../../services/tools/toolContext';
import { getToolErrorCode } from '../../../services/tools/toolError';
import type {
  Tool,
  ToolErrorCode,
  ToolPayloads,
  ToolResult,
} from '../../../types/toolResult';
import { useTextContext } from './presenter';
import { formatResultSummary } from './presenters';
import {
  selectConnectionKey,
  selectControlDnsKey,
  selectPathKey,
} from '../../../selectors/pathSelectors';
import { useRunPreparation } from './useRunPreparation';

interface RunState<T extends Tool> {
  status: 'idle' | 'running' | 'completed' | 'stopped' | 'failed';
  /** Partial unless `status` is `completed`. */
  result?: ToolResult<T>;
  errorCode?: ToolErrorCode;
  /** True once the network or the tunnel has changed after the run. */
  isOutdated?: boolean;
}

export interface ToolRun<T extends Tool> extends RunState<T> {
  tool: T;
  isRunning: boolean;
  /** Does nothing while a run is active. `target` is the host to record. */
  startRun: (task: ToolTask<T>, target?: string) => Promise<void>;
  stopRun: () => void;
  /** Cancels any run and clears its outcome, for a change of the input. */
  resetRun: () => void;
}

/**
 * Runs one task of `tool` at a time, and saves a completed result to History.
 * Leaving the screen cancels the run, and a change of its path fails it.
 */
export function useToolRun<T extends Tool>(tool: T): ToolRun<T> {
  const { cipher } = useServices();
  const text = useTextContext();
  const save = useSave();
  const prepareRun = useRunPreparation(tool);
  const pathKey = useAppSelector(rootState => selectPathKey(rootState, tool));
  const connectionKey = useAppSelector(selectConnectionKey);
  const controlDnsKey = useAppSelector(rootState =>
    selectControlDnsKey(rootState, tool),
  );
  const [state, setState] = useState<RunState<T>>({ status: 'idle' });
  const activeController = useRef<AbortController | null>(null);

  function endRun(changes: RunState<T>): void {
    if (activeController.current) {
      activeController.current.abort();
      activeController.current = null;
      setState(current => ({ ...current, ...changes }));
    }
  }

  function completeRun(result: ToolResult<T>): void {
    endRun({ status: 'completed', result });
    void notificationAsync(NotificationFeedbackType.Success);
    if (shouldSaveResult(result)) {
      void save(addResult(result));
    }
  }

  function failRun(error: unknown): void {
    endRun({ status: 'failed', errorCode: getToolErrorCode(error) });
    void notificationAsync(NotificationFeedbackType.Error);
  }

  async function startRun(task: ToolTask<T>, target = ''): Promise<void> {
    const preparation = await prepareRun();
    if (!preparation || activeController.current) {
      return;
    }
    activeController.current = new AbortController();
    const { signal } = activeController.current;
    const { route, wasVpnOn } = preparation;
    const id = cipher.generateUuid();
    const createdAt = new Date().toISOString();
    const header = { id, tool, target, createdAt, route, wasVpnOn };
    const onProgress = (
      payload: ToolPayloads[T],
      actualRoute = route,
    ): void => {
      header.route = actualRoute;
      if (!signal.aborted) {
        const result = { ...header, payload, isPartial: true };
        setState({ status: 'running', result });
      }
    };
    setState({ status: 'running' });
    try {
      const payload = await task({ ...preparation, signal, onProgress });
      if (!signal.aborted) {
        completeRun({ ...header, payload });
      }
    } catch (error) {
      if (!signal.aborted) {
        failRun(error);
      }
    }
  }

  function resetRun(): void {
    endRun({ status: 'stopped' });
    setState({ status: 'idle' });
  }

  const markOutdated = useEffectEvent(() =>
    setState(current =>
      current.status === 'running' || !current.result
        ? current
        : { ...current, isOutdated: true },
    ),
  );
  useEffect(() => () => markOutdated(), [connectionKey, controlDnsKey]);

  const interruptRun = useEffectEvent(() =>
    endRun({ status: 'failed', errorCode: 'network_changed' }),
  );
  useEffect(() => () => interruptRun(), [pathKey]);

  useAnnouncement(
    state.status === 'completed' && state.result
      ? formatResultSummary(state.result, text)
      : null,
  );

  return {
    ...state,
    tool,
    isRunning: state.status === 'running',
    startRun,
    resetRun,
    stopRun: () => endRun({ status: 'stopped' }),
  };
}
