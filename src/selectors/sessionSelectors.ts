import type { RootState } from '../store';
import type {
  ConnectionFailure,
  NetworkState,
  SessionSnapshot,
  SessionState,
  TrafficStatistics,
} from '../types/session';

export function selectSession(state: RootState): SessionSnapshot {
  return state.session.snapshot;
}

export function selectStatistics(state: RootState): TrafficStatistics {
  return state.session.statistics;
}

export function selectNetwork(state: RootState): NetworkState {
  return selectSession(state).network;
}

export function selectHasNetwork(state: RootState): boolean {
  return selectNetwork(state).id !== '';
}

/** The own-server VPN counts as disconnected while Control runs. */
export function selectTunnelState(state: RootState): SessionState {
  const session = selectSession(state);
  return session.mode === 'tunnel' ? session.state : 'disconnected';
}

export function selectIsControlOn(state: RootState): boolean {
  return selectSession(state).mode === 'control';
}

/** Stays true across a drop, so that a reconnect does not repeat the reminder. */
export function selectIsReminderActive(state: RootState): boolean {
  const tunnelState = selectTunnelState(state);
  const wasConnected = selectSession(state).statistics.elapsedMs > 0;
  return (
    tunnelState === 'connected' ||
    (tunnelState !== 'disconnected' && wasConnected)
  );
}

export function selectTunnelFailure(
  state: RootState,
): ConnectionFailure | undefined {
  const session = selectSession(state);
  return session.mode === 'tunnel' ? session.failure : undefined;
}
