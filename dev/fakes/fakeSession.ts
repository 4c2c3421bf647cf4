import { DISCONNECTED_SESSION } from '../../src/constants/session';
import type { SessionProfile } from '../../src/types/profile';
import type {
  ConnectionFailure,
  SessionSnapshot,
  TrafficStatistics,
} from '../../src/types/session';
import type { Simulation } from './simulation';

const ATTEMPT_DURATION_MS = 1200;
const RATE_IN = 2_400_000;
const RATE_OUT = 180_000;

const TUN_FAILURE_CODES = ['tun_failed', 'no_installed_app'];

const UNCONFIRMED_HOST_KEY: ConnectionFailure = {
  code: 'fingerprint_unconfirmed',
  stage: 'login',
  fingerprint: {
    kind: 'hostKey',
    pin: 'ssh-ed25519 c2ltdWxhdGVk',
    observed: 'SHA256:c2ltdWxhdGVkIGhvc3Qga2V5IGZpbmdlcnByaW50ISE',
  },
};

export interface FakeSession {
  getSnapshot: () => SessionSnapshot;
  start: (profile: SessionProfile) => void;
  retry: () => void;
  stop: () => void;
  /** Drops the connection, as a server that stops answering would. */
  drop: () => void;
  /** Overrides fields of the snapshot and emits it. */
  update: (changes: Partial<SessionSnapshot>) => void;
}

/** The core reconnects only when one of these values changes. */
function getConnectionKey(profile: SessionProfile | null): string {
  const { server, resolvers } = profile?.tunnel ?? {};
  return JSON.stringify({ ...server, name: '', expiresAt: '', resolvers });
}

/** Imitates the core's state machine. No traffic passes through it. */
export function createFakeSession(
  simulation: Simulation,
  onChange: (session: SessionSnapshot) => void,
): FakeSession {
  let session = DISCONNECTED_SESSION;
  let profile: SessionProfile | null = null;
  let connectedAtMs: number | null = null;
  let attemptCount = 0;

  function getStatistics(): TrafficStatistics {
    const elapsedMs = connectedAtMs === null ? 0 : Date.now() - connectedAtMs;
    const load =
      session.state === 'connected' ? 1 + Math.sin(elapsedMs / 2000) / 2 : 0;
    return {
      bytesIn: (RATE_IN * elapsedMs) / 1000,
      bytesOut: (RATE_OUT * elapsedMs) / 1000,
      rateIn: RATE_IN * load,
      rateOut: RATE_OUT * load,
      elapsedMs,
    };
  }

  function getSnapshot(): SessionSnapshot {
    const { isOffline, isMetered, privateDnsName } = simulation.getOptions();
    return {
      ...session,
      network: {
        ...session.network,
        id: isOffline ? '' : 'simulated',
        isValidated: !isOffline,
        isMetered,
        privateDnsName,
      },
      statistics: getStatistics(),
    };
  }

  function update(changes: Partial<SessionSnapshot>): void {
    session = { ...session, ...changes };
    onChange(getSnapshot());
  }

  function getFailure(): ConnectionFailure | null {
    const { isOffline, failure } = simulation.getOptions();
    const server = profile?.tunnel?.server;
    if (isOffline) {
      return { code: 'no_network', stage: 'network' };
    }
    const isUnconfirmed =
      server?.protocol === 'ssh' && !server.confirmedHostKey;
    return failure ?? (isUnconfirmed ? UNCONFIRMED_HOST_KEY : null);
  }

  async function attemptConnection(): Promise<void> {
    const attemptNumber = ++attemptCount;
    update({
      state: connectedAtMs === null ? 'connecting' : 'reconnecting',
      mode: 'tunnel',
      activeServerId: profile?.tunnel?.server.id,
      isTunOpen: true,
      failedServerId: undefined,
      failure: undefined,
    });
    await simulation.waitFor(ATTEMPT_DURATION_MS);
    if (attemptNumber !== attemptCount || session.mode !== 'tunnel') {
      return;
    }
    const failure = getFailure();
    if (failure) {
      // The backoff is skipped, so only a missing network stays in `reconnecting`.
      const isRetried =
        failure.code === 'no_network' && profile?.tunnel?.autoReconnect;
      update({
        state: isRetried ? 'reconnecting' : 'error',
        isTunOpen: !TUN_FAILURE_CODES.includes(failure.code),
        failure,
      });
    } else {
      connectedAtMs ??= Date.now();
      update({ state: 'connected' });
    }
  }

  function start(nextProfile: SessionProfile): void {
    const isSameConnection =
      session.mode === 'tunnel' &&
      getConnectionKey(nextProfile) === getConnectionKey(profile);
    profile = nextProfile;
    if (session.mode !== profile.mode) {
      session = { ...DISCONNECTED_SESSION, lastMode: profile.mode };
      connectedAtMs = null;
    }
    if (profile.mode === 'control') {
      const [resolver] = profile.control.resolvers;
      update({
        state: 'connected',
        mode: 'control',
        isTunOpen: true,
        failure: undefined,
        resolver: resolver && {
          id: resolver.id,
          isEncrypted: Boolean(resolver.dohUrl),
        },
      });
    } else if (!isSameConnection || !session.isTunOpen) {
      void attemptConnection();
    }
  }

  function retry(): void {
    if (session.mode === 'tunnel') {
      void attemptConnection();
    }
  }

  simulation.subscribe(() => {
    const wasOffline = session.failure?.code === 'no_network';
    update({});
    if (wasOffline !== simulation.getOptions().isOffline) {
      retry();
    }
  });

  return {
    getSnapshot,
    start,
    retry,
    update,
    stop: () => {
      session = { ...DISCONNECTED_SESSION, lastMode: session.lastMode };
      connectedAtMs = null;
      update({});
    },
    drop: () => {
      if (profile?.tunnel?.autoReconnect) {
        retry();
      } else if (session.mode === 'tunnel') {
        update({
          state: 'error',
          failure: { code: 'connection_lost', stage: 'traffic' },
        });
      }
    },
  };
}
