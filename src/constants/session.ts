import type { SessionSnapshot } from '../types/session';

export const DISCONNECTED_SESSION: SessionSnapshot = {
  state: 'disconnected',
  lastMode: 'tunnel',
  isTunOpen: false,
  isRevoked: false,
  network: {
    id: '',
    isValidated: false,
    isCaptivePortal: false,
    isMetered: false,
    dnsServers: [],
    searchDomains: [],
    privateDnsName: '',
  },
  statistics: { bytesIn: 0, bytesOut: 0, rateIn: 0, rateOut: 0, elapsedMs: 0 },
};
