import type { Server } from './server';
import type { FailureCode, SessionMode } from './session';
import type { AppMode, DnsProviderId, SplitMode } from './settings';
import type { StrategySetting } from './strategy';

export interface Resolver {
  id: string;
  /**
   * IP addresses, each with an optional port (`192.0.2.1:5353`). With `dohUrl`
   * they are dialed in place of its hostname, and port 53 is the alternative to DoH.
   */
  addresses: string[];
  /** Without `addresses`, the hostname is resolved and nothing downgrades. */
  dohUrl?: string;
  /**
   * On a custom Tunnel DNS, the default one. A WireGuard server resolves no names,
   * so the core asks these for the hostname of a DoH URL, inside the tunnel.
   */
  bootstrapResolvers?: Resolver[];
}

export interface DnsProvider extends Resolver {
  id: DnsProviderId;
  name: string;
}

/** A TLS server whose verified handshake proves internet access. */
export interface ProbeHost {
  /** The name in its certificate. */
  hostname: string;
  /** 443 when absent. */
  port?: number;
  /** IP addresses. Without any, the user's server resolves `hostname`. */
  addresses: string[];
}

export interface ExpiryReminder {
  /** Epoch time at which to notify. */
  timeMs: number;
  /** Epoch time from which it is too late to notify. */
  expiryTimeMs: number;
  title: string;
  body: string;
  channelName: string;
}

export interface TunnelProfile {
  /** The core refuses a server with `unsupportedFeature`, and reports that name. */
  server: Server & { unsupportedFeature?: string };
  /** The rest of the group, best first. Empty unless Automatic or Failover is on. */
  failoverServers: Server[];
  /** The whole group is raced from the start, with `server` as the best known. */
  isAutomatic?: boolean;
  autoReconnect: boolean;
  lanBypass: boolean;
  splitMode: SplitMode;
  splitApps: string[];
  /** Tunnel DNS. The addresses of a single resolver without DoH are used in order. */
  resolvers: Resolver[];
  /** Replaces the core's default hosts. */
  probeHosts?: ProbeHost[];
  /**
   * One per `expiresAt` in the group, which is its key. The core takes that of the
   * active server, and puts the server's name in place of `{{name}}` in the body.
   */
  reminders?: Record<string, ExpiryReminder>;
  /** Absent means `automatic`. */
  strategy?: StrategySetting;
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
  /** Follows a failed attempt that will be repeated. */
  trafficHeld?: string;
  limited?: string;
  controlLimited?: string;
  /** The cause of a limited session, and the next step. */
  limitedCauses?: Partial<Record<FailureCode, string>>;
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
  /** The core reads ROUTING_RULES_BLOB when this changes. Absent means no rules. */
  routingRevision?: string;
  /** Whether a session that was running at a reboot starts again. */
  connectAfterRestart?: boolean;
  /** Always tunneled in include mode, and never blocked by Control. */
  appPackageName: string;
  backendUrl: string;
  text: SystemText;
}
