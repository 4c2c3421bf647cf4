import type { SessionSnapshot, SessionState } from '../../types/session';

export type ShownState = SessionState | 'limited';

/** A connected session with a failure carries flows, but is never shown as working. */
export function getShownState({
  state,
  failure,
}: Pick<SessionSnapshot, 'state' | 'failure'>): ShownState {
  return state === 'connected' && failure ? 'limited' : state;
}
