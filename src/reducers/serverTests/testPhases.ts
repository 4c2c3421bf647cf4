import type { Measurement, Measurements } from '../../lib/servers/measurements';
import { getTunnelResolvers } from '../../lib/session/buildProfile';
import { selectServerById } from '../../selectors/serverSelectors';
import { selectMeasurement } from '../../selectors/serverTestSelectors';
import {
  selectHasNetwork,
  selectNetwork,
} from '../../selectors/sessionSelectors';
import {
  selectBackendUrl,
  selectVpnSettings,
} from '../../selectors/settingsSelectors';
import { ProbeError } from '../../services/probeRunner';
import type { AppThunk } from '../../store';
import type { ProbeErrorCode, ServerLatency } from '../../types/probes';
import type { Server } from '../../types/server';
import {
  addTestResults,
  setActiveServers,
  setUsedBytes,
  startTestPhase,
} from './serverTestsSlice';

export const METERED_SERVER_COUNT = 10;
export const METERED_BUDGET_BYTES = 30_000_000;
/** Leaves a tenth of the budget for handshakes, framing and data in flight. */
const METERED_DOWNLOAD_BYTES =
  (0.9 * METERED_BUDGET_BYTES) / METERED_SERVER_COUNT;

/** Latency results arrive by the hundred per second, so they are batched. */
const RESULT_BATCH_INTERVAL_MS = 200;
/** This many failed downloads without a success point at the backend. */
const MAX_INITIAL_FAILURE_COUNT = 5;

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
  return async (dispatch, getState, { probes, dnsProviders }) => {
    let batch: Measurements = {};

    function addSample({ serverId, latencyMs, failure }: ServerLatency): void {
      if (latencyMs !== null) {
        const { speedMbps } = selectMeasurement(getState(), serverId) ?? {};
        batch[serverId] = { latencyMs, speedMbps };
      } else if (failure?.stage !== 'network' && selectHasNetwork(getState())) {
        batch[serverId] = { failureCode: failure?.code ?? 'timeout' };
      }
    }

    function flushBatch(): void {
      if (Object.keys(batch).length > 0) {
        dispatch(addTestResults(batch));
        batch = {};
      }
    }

    const { tunnelDns } = selectVpnSettings(getState());
    dispatch(startTestPhase({ phase: 'latency', totalCount: servers.length }));
    dispatch(setActiveServers(servers.map(({ id }) => id)));
    const timer = setInterval(flushBatch, RESULT_BATCH_INTERVAL_MS);
    try {
      await probes.runProbe(
        'serverLatency',
        { servers, resolvers: getTunnelResolvers(tunnelDns, dnsProviders) },
        { onSample: addSample, signal },
      );
    } finally {
      clearInterval(timer);
      flushBatch();
    }
  };
}

type Speed = Pick<Measurement, 'speedMbps' | 'isSpeedApproximate'>;

const NO_SPEED: Speed = { speedMbps: undefined, isSpeedApproximate: undefined };

/** Resolves to NO_SPEED when the download failed. */
function measureSpeed(
  server: Server,
  signal?: AbortSignal,
): AppThunk<Promise<Speed>> {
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
        return NO_SPEED;
      }
      throw error;
    }
  };
}

/**
 * Downloads through each of `servers` in order; on a metered network, through
 * the first ten. Rejects with a ProbeError, also when no download succeeds.
 */
export function runSpeedPhase(
  servers: Server[],
  signal?: AbortSignal,
): AppThunk {
  return async (dispatch, getState) => {
    const network = selectNetwork(getState());
    const queue = network.isMetered
      ? servers.slice(0, METERED_SERVER_COUNT)
      : servers;
    const failureLimit = Math.min(MAX_INITIAL_FAILURE_COUNT, queue.length);
    let hasSucceeded = false;
    let batch: Measurements = {};
    dispatch(startTestPhase({ phase: 'speed', totalCount: queue.length }));
    for (const [index, { id }] of queue.entries()) {
      if (selectNetwork(getState()).id !== network.id) {
        throw new ProbeError('network_changed');
      }
      // A queued server can be deleted, or edited, which drops its measurement.
      const server = selectServerById(getState(), id);
      if (!server || !selectMeasurement(getState(), id)) {
        continue;
      }
      dispatch(setActiveServers([server.id]));
      const speed = await dispatch(measureSpeed(server, signal));
      const measurement = selectMeasurement(getState(), server.id);
      batch[server.id] = { ...measurement, ...speed };
      // A failure replaces an earlier speed only once the backend is known to work.
      hasSucceeded ||= speed.speedMbps !== undefined;
      if (hasSucceeded) {
        dispatch(addTestResults(batch));
        batch = {};
      } else if (index + 1 >= failureLimit) {
        throw new ProbeError('unreachable');
      }
    }
  };
}
