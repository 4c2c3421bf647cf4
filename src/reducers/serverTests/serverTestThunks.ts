import { isSupportedServer } from '../../lib/servers/eligibility';
import {
  filterReachable,
  sortByLatency,
  sortBySpeed,
} from '../../lib/servers/measurements';
import { selectServerById } from '../../selectors/serverSelectors';
import {
  selectIsTestRunning,
  selectLatestMeasurements,
  selectTestProgress,
} from '../../selectors/serverTestSelectors';
import { selectHasNetwork } from '../../selectors/sessionSelectors';
import { ProbeError } from '../../services/probeRunner';
import type { AppThunk, RootState } from '../../store';
import type { Server } from '../../types/server';
import { commitCatalog, runCatalogTransaction } from '../servers/catalogThunks';
import { selectServer } from '../servers/serverThunks';
import { endTest } from './serverTestsSlice';
import { runLatencyPhase, runSpeedPhase } from './testPhases';

export type TestFailure =
  | 'no_network'
  | 'network_changed'
  | 'rate_limited'
  | 'speed_unavailable'
  | 'internal_error';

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

/**
 * Measures the latency of `servers`, then the speed of those that answered,
 * lowest latency first. Results are kept however the test ends.
 */
export function testServers(
  servers: Server[],
  signal?: AbortSignal,
): AppThunk<Promise<TestOutcome>> {
  return async (dispatch, getState) => {
    if (selectIsTestRunning(getState())) {
      return 'cancelled';
    }
    if (!selectHasNetwork(getState())) {
      return 'no_network';
    }
    const supported = servers.filter(isSupportedServer);
    try {
      await dispatch(runAndSavePhase(runLatencyPhase(supported, signal)));
      const latencies = getState().serverTests.unsavedMeasurements;
      const reachable = filterReachable(supported, latencies);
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
 * Selects the fastest of `servers`, by latency when none has a speed. Resolves
 * to undefined when none has passed a test.
 */
export function selectFastestServer(
  servers: Server[],
): AppThunk<Promise<Server | undefined>> {
  return async (dispatch, getState) => {
    const measurements = selectLatestMeasurements(getState());
    const reachable = filterReachable(servers, measurements);
    const fastest = sortBySpeed(reachable, measurements).find(
      isSupportedServer,
    );
    if (fastest) {
      await dispatch(selectServer(fastest.id));
    }
    return fastest;
  };
}
