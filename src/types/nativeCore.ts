import type { ProbeErrorCode } from './probes';
import type {
  LockdownState,
  SessionSnapshot,
  TrafficStatistics,
} from './session';

export type Unsubscribe = () => void;

/** Each probe ends with exactly one `probeResult` or `probeError`. */
export type CoreEvent =
  | { type: 'state'; session: SessionSnapshot }
  | { type: 'statistics'; statistics: TrafficStatistics }
  | { type: 'probeSample'; probeId: string; sample: unknown }
  | { type: 'probeResult'; probeId: string; result: unknown }
  | { type: 'probeError'; probeId: string; code: ProbeErrorCode };

/** The Go core and its host. Structured values cross as JSON text. */
export interface NativeCore {
  /** Starts a SessionProfile, or applies it to the running session. */
  startSession: (profileJson: string) => Promise<void>;
  retrySession: () => Promise<void>;
  stopSession: () => Promise<void>;
  /** Returns a SessionSnapshot. */
  getSessionJson: () => Promise<string>;
  setStatisticsEnabled: (isEnabled: boolean) => Promise<void>;
  /** `requestJson` is a ProbeRequest with its ProbeKind in the field `kind`. */
  startProbe: (probeId: string, requestJson: string) => Promise<void>;
  cancelProbe: (probeId: string) => Promise<void>;
  /** Shows the system dialog when needed. Resolves to false on denial. */
  requestVpnConsent: () => Promise<boolean>;
  /** Stores the SessionProfile that a start without JavaScript uses. */
  saveStartProfile: (profileJson: string) => Promise<void>;
  /** Replaces the encrypted blob that the core reads as `name`. Empty `text` deletes it. */
  writeBlob: (name: string, text: string) => Promise<void>;
  /** Resolves to true, once, after Android has killed a running session. */
  takeKillReport: () => Promise<boolean>;
  getLockdownState: () => Promise<LockdownState>;
  /** `listener` receives each CoreEvent, in order. */
  addEventListener: (listener: (eventJson: string) => void) => Unsubscribe;
}
