import type { NativeCore } from '../../src/types/nativeCore';
import type { LockdownState } from '../../src/types/session';
import type { CallHost, HostMethod } from './linuxHost';

/** Consent is always granted. */
export function createNativeCore(
  callHost: CallHost,
  addEventListener: NativeCore['addEventListener'],
): NativeCore {
  const bindMethod =
    (method: HostMethod) =>
    async (...values: (string | boolean)[]): Promise<void> => {
      await callHost(method, ...values.map(String));
    };
  return {
    startSession: bindMethod('startSession'),
    retrySession: bindMethod('retrySession'),
    stopSession: bindMethod('stopSession'),
    getSessionJson: () => callHost('getSessionJson'),
    setStatisticsEnabled: bindMethod('setStatisticsEnabled'),
    startProbe: bindMethod('startProbe'),
    cancelProbe: bindMethod('cancelProbe'),
    requestVpnConsent: () => Promise.resolve(true),
    saveStartProfile: bindMethod('saveStartProfile'),
    writeBlob: bindMethod('writeBlob'),
    takeKillReport: async () => (await callHost('takeKillReport')) === 'true',
    getLockdownState: () =>
      callHost('getLockdownState') as Promise<LockdownState>,
    addEventListener,
  };
}
