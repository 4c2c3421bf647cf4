import type { Server } from './server';
import type { SessionMode } from './session';
import type { AppMode, DnsProviderId, SplitMode } from './settings';

export interface Resolver {
  id: string;
  /**
   * IP addresses, each with an optional port (`192.0.2.1:5353`). With `dohUrl`
   * they are dialed in place of its hostname, and are Control's port 53 fallback.
   */
  addresses: string[];
  /** Without `addresses`, the hostname is resolved and nothing downgrades. */
  dohUrl?: string;
}

export interface DnsProvider extends Resolver {
  id: DnsProviderId;
  name: string;
}

export interface ExpiryReminder {
  /** Epoch time at which to notify. */
  timeMs: number;
  title: string;
  body: string;
  channelName: string;
}

export interface TunnelProfile {
  server: Server;
  /** At most 10, best first. Empty while failover is off. */
  failoverServers: Server[];
  autoReconnect: boolean;
  lanBypass: boolean;
  splitMode: SplitMode;
  splitApps: string[];
  /** Tunnel DNS. Any one of them answering verifies the connection. */
  resolvers: Resolver[];
  reminder: ExpiryReminder | null;
}

export interface ControlProfile {
  /** One entry is the user's choice. Several mean Auto-fastest. */
  resolvers: Resolver[];
  appMode: AppMode;
  apps: string[];
}

/** Translated text for the notification, the tile and the widget. */
export interface SystemText {
  appName: string;
  channelName: string;
  disconnected: string;
  connecting: string;
  connected: string;
  reconnecting: string;
  error: string;
  trafficBlocked: string;
  connectionFrozen: string;
  confirmFingerprint: string;
  /** Precedes the name of the server that failover moved to. */
  failedOver: string;
  controlOn: string;
  controlSummary: string;
  disconnect: string;
  retry: string;
  turnOff: string;
  online: string;
  offline: string;
}

/** The argument of startSession, and the stored start profile. */
export interface SessionProfile {
  formatVersion: 1;
  /** The mode to start. In the stored profile, the mode that ran last. */
  mode: SessionMode;
  /** Null while no server is selected. */
  tunnel: TunnelProfile | null;
  control: ControlProfile;
  /** Always tunneled in include mode, and never blocked by Control. */
  appPackageName: string;
  backendUrl: string;
  text: SystemText;
}
