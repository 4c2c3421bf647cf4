import type {
  ConnectionFailure,
  SessionSnapshot,
  SessionState,
} from '../../src/types/session';
// The state in which each failure leaves a first connection. The Go tests check
// this table against the core's state machine.
import ATTEMPT_STATES from './attemptStates.json';

type ScriptStep = Pick<
  SessionSnapshot,
  'state' | 'failure' | 'isTunOpen' | 'activeServerId' | 'hasGroupFailed'
>;

/** Consecutive snapshots of the core. A script ends before the backoff does. */
export type SessionScript = ScriptStep[];

export interface ScriptInput {
  hasConnected: boolean;
  autoReconnect: boolean;
}

function getPendingState({ hasConnected }: ScriptInput): SessionState {
  return hasConnected ? 'reconnecting' : 'connecting';
}

function getOutcomeStep(
  failure: ConnectionFailure | null,
  input: ScriptInput,
): ScriptStep {
  if (!failure) {
    return { state: 'connected', failure: undefined, isTunOpen: true };
  }
  if (failure.code === 'tun_failed' || failure.code === 'no_installed_app') {
    return { state: 'error', failure, isTunOpen: false };
  }
  let state = ATTEMPT_STATES[failure.code] as SessionState;
  if (state === 'connecting') {
    state = input.autoReconnect ? getPendingState(input) : 'error';
  }
  return { state, failure, isTunOpen: true };
}

/** Returns an attempt that ends with `failure`, or succeeds when that is null. */
export function getAttemptScript(
  failure: ConnectionFailure | null,
  input: ScriptInput,
): SessionScript {
  return [
    { state: getPendingState(input), failure: undefined, isTunOpen: true },
    getOutcomeStep(failure, input),
  ];
}

/** Returns a race of Automatic that `serverId` wins, or loses with `failure`. */
export function getRaceScript(
  failure: ConnectionFailure | null,
  input: ScriptInput,
  serverId: string,
): SessionScript {
  return getAttemptScript(failure, input).map((step, index) => ({
    ...step,
    activeServerId: index === 0 ? undefined : serverId,
    hasGroupFailed: index > 0 && step.state !== 'connected',
  }));
}

/** Returns a lost connection and, with auto-reconnect, the attempt that follows. */
export function getDropScript(
  failure: ConnectionFailure | null,
  input: ScriptInput,
): SessionScript {
  const lostStep = getOutcomeStep(
    { code: 'connection_lost', stage: 'traffic' },
    input,
  );
  return input.autoReconnect
    ? [lostStep, getOutcomeStep(failure, input)]
    : [lostStep];
}
