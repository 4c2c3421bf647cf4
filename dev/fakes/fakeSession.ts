import { DISCONNECTED_SESSION } from '../../src/constants/session';
import type { SessionProfile } from '../../src/types/profile';
import type {
  ConnectionFailure,
  SessionSnapshot,
  TrafficStatistics,
} from '../../src/types/session';
import {
  getAttemptScript,
  getDropScript,
  getRaceScript,
  type ScriptInput,
  type SessionScript,
} from './sessionScripts';
import type { Simulation } from './simulation';

const ATTEMPT_DURATION_MS = 1200;
const RATE_IN = 2_400_000;
const RATE_OUT = 180_000;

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

/** Plays the scripts of sessionScripts.ts. No traffic passes through it. */
export function createFakeSession(
  simulation: Simulation,
  onChange: (session: SessionSnapshot) => void,
): FakeSession {
  let session = DISCONNECTED_SESSION;
  let profile: SessionProfile | null = null;
  let connectedAtMs: number | null = null;
  let scriptCount = 0;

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

  function getScriptInput(): ScriptInput {
    return {
      hasConnected: connectedAtMs !== null,
      autoReconnect: Boolean(profile?.tunnel?.autoReconnect),
    };
  }

  /** Emits the steps of `script` one attempt apart, until another script starts. */
  async function playScript(script: SessionScript): Promise<void> {
    const scriptNumber = ++scriptCount;
    for (const [index, step] of script.entries()) {
      if (index > 0) {
        await simulation.waitFor(ATTEMPT_DURATION_MS);
      }
      if (scriptNumber !== scriptCount || session.mode !== 'tunnel') {
        return;
      }
      if (step.state === 'connected') {
        connectedAtMs ??= Date.now();
      }
      update(step);
    }
  }

  function retry(): void {
    const tunnel = profile?.tunnel;
    void playScript(
      tunnel?.isAutomatic
        ? getRaceScript(getFailure(), getScriptInput(), tunnel.server.id)
        : getAttemptScript(getFailure(), getScriptInput()),
    );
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
      session = {
        ...session,
        mode: 'tunnel',
        activeServerId: profile.tunnel?.server.id,
        failedServerId: undefined,
      };
      retry();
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
    drop: () => void playScript(getDropScript(getFailure(), getScriptInput())),
  };
}
