import { addListener, removeListener } from '@reduxjs/toolkit';

import {
  canBeSelectedAutomatically,
  canBeTested,
} from '../../lib/servers/eligibility';
import {
  filterReachable,
  rankServers,
  sortByLatency,
} from '../../lib/servers/measurements';
import { selectServerById } from '../../selectors/serverSelectors';
import {
  selectIsTestRunning,
  selectLatestMeasurements,
  selectTestProgress,
} from '../../selectors/serverTestSelectors';
import {
  selectHasNetwork,
  selectNetwork,
} from '../../selectors/sessionSelectors';
import { ProbeError } from '../../services/probeRunner';
import type { AppThunk, RootState } from '../../store';
import type { Server } from '../../types/server';
import { commitCatalog, runCatalogTransaction } from '../servers/catalogThunks';
import { selectServer } from '../servers/selectionThunks';
import {
  endTest,
  setTestFailure,
  stopTest,
  type TestFailure,
} from './serverTestsSlice';
import { runLatencyPhase, runSpeedPhase } from './testPhases';

export type TestOutcome = 'completed' | 'cancelled' | TestFailure;

/** Stores the latest results, without those of servers that no longer exist. */
function saveMeasurements(): AppThunk {
  return runCatalogTransaction((dispatch, getState) => {
    const state = getState();
    const measurements = Object.fromEntries(
      Object.entries(selectLatestMeasurements(state)).filter(([serverId]) =>
        selectServerById(state, serverId),
      ),
    );
    return dispatch(commitCatalog({ measurements }));
  });
}

function runAndSavePhase(phase: AppThunk): AppThunk {
  return async dispatch => {
    try {
      await dispatch(phase);
    } finally {
      await dispatch(saveMeasurements());
    }
  };
}

function getErrorOutcome({ code }: ProbeError, state: RootState): TestOutcome {
  switch (code) {
    case 'cancelled':
    case 'no_network':
    case 'rate_limited':
      return code;
    case 'network_changed':
      return selectHasNetwork(state) ? code : 'no_network';
    default:
      return selectTestProgress(state)?.phase === 'speed'
        ? 'speed_unavailable'
        : 'internal_error';
  }
}

function runPhases(
  servers: Server[],
  signal: AbortSignal,
): AppThunk<Promise<TestOutcome>> {
  return async (dispatch, getState) => {
    if (!selectHasNetwork(getState())) {
      return 'no_network';
    }
    const testable = servers.filter(canBeTested);
    try {
      await dispatch(runAndSavePhase(runLatencyPhase(testable, signal)));
      const latencies = getState().serverTests.unsavedMeasurements;
      const reachable = filterReachable(testable, latencies);
      const queue = sortByLatency(reachable, latencies);
      await dispatch(runAndSavePhase(runSpeedPhase(queue, signal)));
      return 'completed';
    } catch (error) {
      if (!(error instanceof ProbeError)) {
        throw error;
      }
      return getErrorOutcome(error, getState());
    } finally {
      dispatch(endTest());
    }
  };
}

/**
 * Measures the latency of `servers`, then the speed of those that answered,
 * lowest latency first, until `stopTest`. Results are kept however it ends.
 */
export function testServers(servers: Server[]): AppThunk<Promise<TestOutcome>> {
  return async (dispatch, getState) => {
    if (selectIsTestRunning(getState())) {
      return 'cancelled';
    }
    const abortController = new AbortController();
    const stopListener = {
      actionCreator: stopTest,
      effect: () => abortController.abort(),
    };
    dispatch(addListener(stopListener));
    dispatch(setTestFailure(null));
    const outcome = await dispatch(
      runPhases(servers, abortController.signal),
    ).finally(() => dispatch(removeListener(stopListener)));
    if (outcome !== 'completed' && outcome !== 'cancelled') {
      dispatch(setTestFailure(outcome));
    }
    return outcome;
  };
}

/**
 * Selects the fastest of `servers`, by latency when none has a speed. Resolves
 * to undefined when none has passed a test.
 */
export function selectFastestServer(
  servers: Server[],
): AppThunk<Promise<Server | undefined>> {
  return async (dispatch, getState) => {
    const measurements = selectLatestMeasurements(getState());
    const reachable = filterReachable(servers, measurements);
    const networkId = selectNetwork(getState()).id;
    const fastest = rankServers(reachable, measurements, networkId).find(
      canBeSelectedAutomatically,
    );
    if (fastest) {
      await dispatch(selectServer(fastest.id));
    }
    return fastest;
  };
}
