import { replaceGroup } from '../../lib/servers/catalog';
import { mayNeedPin } from '../../lib/servers/eligibility';
import { applyFingerprint } from '../../lib/servers/confirmations';
import type { Measurements } from '../../lib/servers/measurements';
import {
  selectCatalog,
  selectGroups,
  selectStoredMeasurements,
} from '../../selectors/serverSelectors';
import { selectNetwork } from '../../selectors/sessionSelectors';
import { ProbeError } from '../../services/probeRunner';
import type { AppThunk } from '../../store';
import type { ServerLatency } from '../../types/probes';
import type { Server } from '../../types/server';
import { verifyServers } from '../serverTests/verificationThunks';
import { applyProfile } from '../session/profileThunks';
import { commitCatalog, runCatalogTransaction } from './catalogThunks';

export interface TrustCounts {
  trustedCount: number;
  totalCount: number;
}

type Samples = Map<string, ServerLatency>;

/** Returns the results of the servers that work or show a first fingerprint. */
function collectSamples(servers: Server[]): AppThunk<Promise<Samples>> {
  return async dispatch => {
    const samples: Samples = new Map();

    function onSample(sample: ServerLatency): void {
      const { code } = sample.failure ?? {};
      if (sample.latencyMs !== null || code === 'fingerprint_unconfirmed') {
        samples.set(sample.serverId, sample);
      }
    }

    try {
      await dispatch(verifyServers(servers, onSample));
    } catch (error) {
      if (!(error instanceof ProbeError)) {
        throw error;
      }
    }
    return samples;
  };
}

function storeSamples(groupId: string, samples: Samples): AppThunk {
  return runCatalogTransaction((dispatch, getState) => {
    const state = getState();
    const servers = (selectGroups(state)[groupId] ?? []).map(server => {
      const fingerprint = samples.get(server.id)?.failure?.fingerprint;
      return fingerprint ? applyFingerprint(server, fingerprint) : server;
    });
    const measurements: Measurements = { ...selectStoredMeasurements(state) };
    const networkId = selectNetwork(state).id;
    for (const { serverId, latencyMs } of samples.values()) {
      if (latencyMs === null) {
        delete measurements[serverId];
      } else {
        measurements[serverId] = { latencyMs, networkId };
      }
    }
    const catalog = replaceGroup(selectCatalog(state), groupId, servers);
    return dispatch(commitCatalog({ catalog, measurements }));
  });
}

/**
 * Pins the fingerprint that each unpinned server of a group shows now. A changed
 * fingerprint is never pinned. Dispatch this only after the user has confirmed it.
 */
export function trustGroup(groupId: string): AppThunk<Promise<TrustCounts>> {
  return async (dispatch, getState) => {
    const measurements = selectStoredMeasurements(getState());
    const servers = (selectGroups(getState())[groupId] ?? []).filter(server =>
      mayNeedPin(server, measurements[server.id]),
    );
    const samples = await dispatch(collectSamples(servers));
    await dispatch(storeSamples(groupId, samples));
    await dispatch(applyProfile());
    return { trustedCount: samples.size, totalCount: servers.length };
  };
}
