import { vpnModule } from '../../../modules/vpn';
import type { NativeCore } from '../../types/nativeCore';

export const nativeCore: NativeCore = {
  startSession: profileJson => vpnModule.startSession(profileJson),
  retrySession: () => vpnModule.retrySession(),
  stopSession: () => vpnModule.stopSession(),
  getSessionJson: () => vpnModule.getSessionJson(),
  setStatisticsEnabled: isEnabled => vpnModule.setStatisticsEnabled(isEnabled),
  startProbe: (probeId, requestJson) =>
    vpnModule.startProbe(probeId, requestJson),
  cancelProbe: probeId => vpnModule.cancelProbe(probeId),
  requestVpnConsent: () => vpnModule.requestVpnConsent(),
  saveStartProfile: profileJson => vpnModule.saveStartProfile(profileJson),
  writeBlob: (name, text) => vpnModule.writeBlob(name, text),
  takeKillReport: () => vpnModule.takeKillReport(),
  getLockdownState: () => vpnModule.getLockdownState(),
  addEventListener: listener => {
    const subscription = vpnModule.addListener('onCoreEvent', ({ eventJson }) =>
      listener(eventJson),
    );
    return () => subscription.remove();
  },
};
