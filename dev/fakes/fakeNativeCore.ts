import { createEmitter } from '../../src/lib/emitter';
import type { CoreEvent, NativeCore } from '../../src/types/nativeCore';
import type { SessionProfile } from '../../src/types/profile';
import type { LockdownState } from '../../src/types/session';
import { createFakeProbes } from './fakeProbes';
import { createFakeSession, type FakeSession } from './fakeSession';
import type { Simulation } from './simulation';

const STATISTICS_INTERVAL_MS = 1000;

export interface FakeNativeCore extends NativeCore {
  session: FakeSession;
  getStartProfile: () => SessionProfile | null;
  /** Returns an empty string when no blob has `name`. */
  readBlob: (name: string) => string;
}

export function createFakeNativeCore(simulation: Simulation): FakeNativeCore {
  const events = createEmitter<string>();
  const emitEvent = (event: CoreEvent): void =>
    events.emit(JSON.stringify(event));
  const session = createFakeSession(simulation, snapshot =>
    emitEvent({ type: 'state', session: snapshot }),
  );
  const blobs = new Map<string, string>();
  let startProfile: SessionProfile | null = null;
  let statisticsTimer: ReturnType<typeof setInterval> | undefined;

  function setStatisticsEnabled(isEnabled: boolean): void {
    clearInterval(statisticsTimer);
    if (isEnabled) {
      statisticsTimer = setInterval(
        () =>
          emitEvent({
            type: 'statistics',
            statistics: session.getSnapshot().statistics,
          }),
        STATISTICS_INTERVAL_MS,
      );
    }
  }

  function getLockdownState(): LockdownState {
    if (!session.getSnapshot().isTunOpen) {
      return 'unknown';
    }
    return simulation.getOptions().isLockdownOn ? 'on' : 'off';
  }

  return {
    ...createFakeProbes(simulation, emitEvent),
    session,
    getStartProfile: () => startProfile,
    startSession: profileJson =>
      Promise.resolve(session.start(JSON.parse(profileJson) as SessionProfile)),
    retrySession: () => Promise.resolve(session.retry()),
    stopSession: () => Promise.resolve(session.stop()),
    getSessionJson: () =>
      Promise.resolve(JSON.stringify(session.getSnapshot())),
    setStatisticsEnabled: isEnabled =>
      Promise.resolve(setStatisticsEnabled(isEnabled)),
    requestVpnConsent: () =>
      Promise.resolve(!simulation.getOptions().isConsentDenied),
    saveStartProfile: profileJson => {
      startProfile = JSON.parse(profileJson) as SessionProfile;
      return Promise.resolve();
    },
    readBlob: name => blobs.get(name) ?? '',
    writeBlob: (name, text) => {
      blobs.set(name, text);
      return Promise.resolve();
    },
    takeKillReport: () =>
      Promise.resolve(simulation.getOptions().wasSessionKilled),
    getLockdownState: () => Promise.resolve(getLockdownState()),
    addEventListener: events.subscribe,
  };
}
