import type { Measurement, Measurements } from '../../lib/servers/measurements';
import { selectServerById } from '../../selectors/serverSelectors';
import {
  selectMeasurement,
  selectTestProgress,
} from '../../selectors/serverTestSelectors';
import {
  selectHasNetwork,
  selectNetwork,
} from '../../selectors/sessionSelectors';
import {
  selectBackendUrl,
  selectVpnSettings,
} from '../../selectors/settingsSelectors';
import { ProbeError } from '../../services/probeRunner';
import type { AppThunk, RootState } from '../../store';
import type { ProbeErrorCode, ServerLatency } from '../../types/probes';
import type { Server } from '../../types/server';
import {
  addTestResults,
  discardTestResults,
  setActiveServers,
  setUsedBytes,
  startTestPhase,
} from './serverTestsSlice';
import { verifyServers } from './verificationThunks';

export const METERED_SERVER_COUNT = 10;
export const METERED_BUDGET_BYTES = 30_000_000;
/** Leaves a tenth of the budget for handshakes, framing and data in flight. */
const METERED_DOWNLOAD_BYTES =
  (0.9 * METERED_BUDGET_BYTES) / METERED_SERVER_COUNT;

/** Latency results arrive by the hundred per second, so they are batched. */
const RESULT_BATCH_INTERVAL_MS = 200;

/** Errors that say nothing about the server under test, and end the whole test. */
const INTERRUPTION_CODES: ProbeErrorCode[] = [
  'cancelled',
  'no_network',
  'network_changed',
  'rate_limited',
];

/** Times a request through all of `servers`. Rejects with a ProbeError. */
export function runLatencyPhase(
  servers: Server[],
  signal?: AbortSignal,
): AppThunk {
  return async (dispatch, getState) => {
    const networkId = selectNetwork(getState()).id;
    let batch: Measurements = {};

    function addSample({ serverId, latencyMs, failure }: ServerLatency): void {
      if (latencyMs !== null) {
        const earlier = selectMeasurement(getState(), serverId);
        const { speedMbps, isSpeedApproximate } =
          earlier?.networkId === networkId ? earlier : {};
        batch[serverId] = {
          latencyMs,
          speedMbps,
          isSpeedApproximate,
          networkId,
        };
      } else if (failure?.stage !== 'network' && selectHasNetwork(getState())) {
        batch[serverId] = {
          failureCode: failure?.code ?? 'timeout',
          networkId,
        };
      }
    }

    function flushBatch(): void {
      if (Object.keys(batch).length > 0) {
        dispatch(addTestResults(batch));
        batch = {};
      }
    }

    dispatch(startTestPhase({ phase: 'latency', totalCount: servers.length }));
    dispatch(setActiveServers(servers.map(({ id }) => id)));
    const timer = setInterval(flushBatch, RESULT_BATCH_INTERVAL_MS);
    try {
      await dispatch(verifyServers(servers, addSample, signal));
    } finally {
      clearInterval(timer);
      flushBatch();
    }
  };
}

/** Resolves to a speed, or to `hasDownloadFailed`. */
function measureSpeed(
  server: Server,
  signal?: AbortSignal,
): AppThunk<Promise<Measurement>> {
  return async (dispatch, getState, { probes, defaultBackendUrl }) => {
    const state = getState();
    const earlierBytes = state.serverTests.progress?.usedBytes ?? 0;
    const reportUsage = ({ usedBytes }: { usedBytes: number }): void =>
      void dispatch(setUsedBytes(earlierBytes + usedBytes));
    try {
      const result = await probes.runProbe(
        'speedTest',
        {
          server,
          strategy: selectVpnSettings(state).strategy,
          route: 'direct',
          backendUrl: selectBackendUrl(state, defaultBackendUrl),
          maxDownloadBytes: selectNetwork(state).isMetered
            ? METERED_DOWNLOAD_BYTES
            : undefined,
        },
        { onSample: reportUsage, signal },
      );
      reportUsage(result);
      if (result.download.error) {
        throw new ProbeError(result.download.error);
      }
      return {
        speedMbps: result.download.mbps ?? undefined,
        isSpeedApproximate: result.download.isApproximate || undefined,
      };
    } catch (error) {
      if (
        error instanceof ProbeError &&
        !INTERRUPTION_CODES.includes(error.code)
      ) {
        return { hasDownloadFailed: true };
      }
      throw error;
    }
  };
}

function isMeteredBudgetUsed(state: RootState, successCount: number): boolean {
  const usedBytes = selectTestProgress(state)?.usedBytes ?? 0;
  return (
    successCount === METERED_SERVER_COUNT ||
    usedBytes + METERED_DOWNLOAD_BYTES > METERED_BUDGET_BYTES
  );
}

/**
 * Downloads through each of `servers` in order; on a metered network, until ten
 * have a speed. Rejects with a ProbeError, also when no download succeeds.
 */
export function runSpeedPhase(
  servers: Server[],
  signal?: AbortSignal,
): AppThunk {
  return async (dispatch, getState) => {
    const { id: networkId, isMetered } = selectNetwork(getState());
    const totalCount = isMetered
      ? Math.min(servers.length, METERED_SERVER_COUNT)
      : servers.length;
    let successCount = 0;
    let failureCount = 0;
    dispatch(startTestPhase({ phase: 'speed', totalCount }));
    for (const { id } of servers) {
      if (selectNetwork(getState()).id !== networkId) {
        throw new ProbeError('network_changed');
      }
      if (isMetered && isMeteredBudgetUsed(getState(), successCount)) {
        break;
      }
      // A queued server can be deleted, or edited, which drops its measurement.
      const server = selectServerById(getState(), id);
      const latencyMs = selectMeasurement(getState(), id)?.latencyMs;
      if (!server || latencyMs === undefined) {
        continue;
      }
      dispatch(setActiveServers([id]));
      const speed = await dispatch(measureSpeed(server, signal));
      dispatch(addTestResults({ [id]: { latencyMs, networkId, ...speed } }));
      if (speed.hasDownloadFailed) {
        failureCount++;
      } else {
        successCount++;
      }
    }
    if (successCount === 0 && failureCount > 0) {
      // The backend may be the cause, so no failure is attributed to a server.
      dispatch(discardTestResults());
      throw new ProbeError('unreachable');
    }
  };
}
