import { getTunnelResolvers } from '../../lib/session/buildProfile';
import { listResolverEntries } from '../../lib/settings/resolverInput';
import { selectVpnSettings } from '../../selectors/settingsSelectors';
import type { AppThunk } from '../../store';
import type { ServerLatency } from '../../types/probes';
import type { Resolver } from '../../types/profile';
import type { Server } from '../../types/server';
import type { FailureCode } from '../../types/session';

interface TunnelResolverProblem {
  code: 'unreachableInTunnel' | 'notChecked';
  /** The address or DoH URL that got no answer. */
  host: string;
}

/** Verifies `servers` with the settings of a session. Rejects with a ProbeError. */
export function verifyServers(
  servers: Server[],
  onSample: (sample: ServerLatency) => void,
  signal?: AbortSignal,
): AppThunk {
  return async (_dispatch, getState, { probes, dnsProviders, probeHosts }) => {
    const { tunnelDns, strategy } = selectVpnSettings(getState());
    const resolvers = getTunnelResolvers(tunnelDns, dnsProviders);
    await probes.runProbe(
      'serverLatency',
      { servers, resolvers, probeHosts, strategy },
      { onSample, signal },
    );
  };
}

function getFailureCode(
  server: Server,
  signal?: AbortSignal,
): AppThunk<Promise<FailureCode | undefined>> {
  return dispatch => {
    let failureCode: FailureCode | undefined;
    const onSample = ({ failure }: ServerLatency): void => {
      failureCode = failure?.code;
    };
    return dispatch(verifyServers([server], onSample, signal)).then(
      () => failureCode,
      () => 'no_network',
    );
  };
}

/** Resolves to null when each entry of `resolver` answers through `server`. */
export function checkTunnelResolver(
  server: Server,
  resolver: Resolver,
  signal?: AbortSignal,
): AppThunk<Promise<TunnelResolverProblem | null>> {
  return async dispatch => {
    // In sequence, because providers lock accounts for simultaneous logins.
    for (const host of listResolverEntries(resolver)) {
      const failureCode = await dispatch(
        getFailureCode({ ...server, tunnelDns: host }, signal),
      );
      if (failureCode) {
        const isDnsFailure = failureCode === 'tunnel_dns_failed';
        return {
          code: isDnsFailure ? 'unreachableInTunnel' : 'notChecked',
          host,
        };
      }
    }
    return null;
  };
}
