import { createEmitter } from '../../src/lib/emitter';
import type { Unsubscribe } from '../../src/types/nativeCore';
import type { LocationAccess } from '../../src/types/platform';
import type { ConnectionFailure } from '../../src/types/session';

/** The switches that every fake reads. */
export interface SimulationOptions {
  /** Multiplies every simulated delay. Tests use 0. */
  delayScale: number;
  isConsentDenied: boolean;
  isOffline: boolean;
  isMetered: boolean;
  isLockdownOn: boolean;
  wasSessionKilled: boolean;
  areExactAlarmsDenied: boolean;
  isAppListDenied: boolean;
  isCameraDenied: boolean;
  areNotificationsDenied: boolean;
  locationAccess: LocationAccess;
  privateDnsName: string;
  /** The outcome of each connection attempt. Null succeeds. */
  failure: ConnectionFailure | null;
  /** `real` uses the backend that `npm run dev` starts. */
  backendMode: 'real' | 'fake' | 'delayed' | 'refused';
}

export interface Simulation {
  getOptions: () => SimulationOptions;
  setOptions: (changes: Partial<SimulationOptions>) => void;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Resolves after `durationMs`, scaled by `delayScale`. */
  waitFor: (durationMs: number) => Promise<void>;
}

const DEFAULT_OPTIONS: SimulationOptions = {
  delayScale: 1,
  isConsentDenied: false,
  isOffline: false,
  isMetered: false,
  isLockdownOn: false,
  wasSessionKilled: false,
  areExactAlarmsDenied: false,
  isAppListDenied: false,
  isCameraDenied: false,
  areNotificationsDenied: false,
  locationAccess: 'denied',
  privateDnsName: '',
  failure: null,
  backendMode: 'fake',
};

export function createSimulation(
  initialOptions: Partial<SimulationOptions> = {},
): Simulation {
  const changes = createEmitter();
  let options = { ...DEFAULT_OPTIONS, ...initialOptions };
  return {
    getOptions: () => options,
    setOptions: changedOptions => {
      options = { ...options, ...changedOptions };
      changes.emit();
    },
    subscribe: changes.subscribe,
    waitFor: durationMs =>
      new Promise(resolve =>
        setTimeout(resolve, durationMs * options.delayScale),
      ),
  };
}
