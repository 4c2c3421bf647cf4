import { createSerialQueue } from '../lib/serialQueue';
import type { NativeCore, Unsubscribe } from '../types/nativeCore';
import type { SessionProfile } from '../types/profile';
import type {
  LockdownState,
  SessionSnapshot,
  TrafficStatistics,
} from '../types/session';
import type { CoreEvents } from './coreEvents';

/** Runs the tunnel and Control, which are two modes of one session. */
export interface TunnelEngine {
  /** Requests VPN consent. Resolves to false on denial. */
  prepare: () => Promise<boolean>;
  start: (profile: SessionProfile) => Promise<void>;
  /** Applies `profile` to the running session, and never starts one. */
  update: (profile: SessionProfile) => Promise<void>;
  retry: () => Promise<void>;
  stop: () => Promise<void>;
  saveStartProfile: (profile: SessionProfile) => Promise<void>;
  writeBlob: NativeCore['writeBlob'];
  getSession: () => Promise<SessionSnapshot>;
  takeKillReport: NativeCore['takeKillReport'];
  getLockdownState: () => Promise<LockdownState>;
  onState: (listener: (session: SessionSnapshot) => void) => Unsubscribe;
  /** The core emits statistics only while there is a listener. */
  onStats: (listener: (statistics: TrafficStatistics) => void) => Unsubscribe;
}

export function createTunnelEngine(
  nativeCore: NativeCore,
  events: CoreEvents,
): TunnelEngine {
  // Native calls run on a thread pool, so only the queue keeps them in order.
  const enqueueCall = createSerialQueue();
  let statisticsListenerCount = 0;

  async function getSession(): Promise<SessionSnapshot> {
    return JSON.parse(await nativeCore.getSessionJson()) as SessionSnapshot;
  }

  async function updateSession(profile: SessionProfile): Promise<void> {
    const { mode } = await getSession();
    if (mode === 'control' || (mode === 'tunnel' && profile.tunnel)) {
      await nativeCore.startSession(JSON.stringify({ ...profile, mode }));
    }
  }

  function changeStatisticsListenerCount(difference: number): void {
    statisticsListenerCount += difference;
    void enqueueCall(() =>
      nativeCore.setStatisticsEnabled(statisticsListenerCount > 0),
    );
  }

  return {
    prepare: () => nativeCore.requestVpnConsent(),
    start: profile =>
      enqueueCall(() => nativeCore.startSession(JSON.stringify(profile))),
    update: profile => enqueueCall(() => updateSession(profile)),
    retry: () => enqueueCall(() => nativeCore.retrySession()),
    stop: () => enqueueCall(() => nativeCore.stopSession()),
    saveStartProfile: profile =>
      enqueueCall(() => nativeCore.saveStartProfile(JSON.stringify(profile))),
    writeBlob: (name, text) =>
      enqueueCall(() => nativeCore.writeBlob(name, text)),
    getSession,
    takeKillReport: () => nativeCore.takeKillReport(),
    getLockdownState: () => nativeCore.getLockdownState(),
    onState: listener =>
      events.subscribe(event => {
        if (event.type === 'state') {
          listener(event.session);
        }
      }),
    onStats: listener => {
      const unsubscribe = events.subscribe(event => {
        if (event.type === 'statistics') {
          listener(event.statistics);
        }
      });
      changeStatisticsListenerCount(1);
      return () => {
        unsubscribe();
        changeStatisticsListenerCount(-1);
      };
    },
  };
}
