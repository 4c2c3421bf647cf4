import type { FailureInterference, Workaround } from './strategy';

export type SessionState =
  'disconnected' | 'connecting' | 'connected' | 'reconnecting' | 'error';

export type SessionMode = 'tunnel' | 'control';

export const CONNECTION_STAGES = [
  'network',
  'name',
  'port',
  'tls',
  'login',
  'traffic',
] as const;
export type ConnectionStage = (typeof CONNECTION_STAGES)[number];

export const FAILURE_CODES = [
  'no_network',
  'captive_portal',
  // The network works again, and auto-reconnect is off.
  'network_restored',
  'name_not_found',
  'port_refused',
  'timeout',
  'handshake_reset',
  'tls_failed',
  'certificate_expired',
  'certificate_name_mismatch',
  'certificate_unknown_issuer',
  'certificate_pin_mismatch',
  'reality_rejected',
  'fingerprint_unconfirmed',
  'fingerprint_changed',
  // The HTTP-based transport was refused: a wrong path or a CDN error.
  'http_status',
  // The peer does not speak the configured protocol.
  'protocol_mismatch',
  // An SSH server offers only obsolete or unknown algorithms.
  'algorithm_unsupported',
  // An SSH server refuses connections for a while.
  'server_throttled',
  // An explicit refusal of the credential.
  'login_rejected',
  'private_key_invalid',
  'passphrase_incorrect',
  'forwarding_disabled',
  // Silence or a close after the credential was sent. The protocol cannot tell a
  // wrong credential from a wrong clock or a server without internet access.
  'no_response',
  // The login is proven, and no probe host is reachable from the server.
  'server_offline',
  // The internet is reachable through the server, and the tunnel DNS is not.
  'tunnel_dns_failed',
  // The certificates of the probe hosts are not valid at the phone's time.
  'clock_incorrect',
  // The resolver of Control does not answer.
  'resolver_failed',
  // A verified connection stopped answering.
  'connection_lost',
  // The network stalls each connection after about 16 KB.
  'connection_frozen',
  'plan_expired',
  'unsupported_feature',
  'invalid_configuration',
  'no_installed_app',
  'tun_failed',
  'internal_error',
] as const;
export type FailureCode = (typeof FAILURE_CODES)[number];

export interface ObservedFingerprint {
  kind: 'certificate' | 'hostKey';
  /** The value to store in `confirmedCertificateSha256` or `confirmedHostKey`. */
  pin: string;
  /** For display: `SHA256:...` as OpenSSH prints it, or colon-separated hex. */
  observed: string;
  /** The pinned value in the same display format, when it differs. */
  expected?: string;
}

/** Never contains an address or a credential. */
export interface ConnectionFailure {
  code: FailureCode;
  /** Absent when the failure precedes every stage. */
  stage?: ConnectionStage;
  httpStatus?: number;
  /** The unsupported feature, or the ServerConfig field that is invalid. */
  feature?: string;
  fingerprint?: ObservedFingerprint;
  /** What the network did to every way of connecting that was tried. */
  interference?: FailureInterference;
}

/** The underlying network, never the VPN interface. */
export interface NetworkState {
  /** Changes whenever the network does. Empty when there is none. */
  id: string;
  isValidated: boolean;
  isCaptivePortal: boolean;
  isMetered: boolean;
  dnsServers: string[];
  searchDomains: string[];
  /** Hostname of strict Private DNS. Empty in the off and automatic modes. */
  privateDnsName: string;
  gateways?: string[];
  /** The MCC and MNC of a mobile network. */
  operatorCode?: string;
}

export interface TrafficStatistics {
  bytesIn: number;
  bytesOut: number;
  /** Bytes per second. */
  rateIn: number;
  rateOut: number;
  /** Time since the session's first verification, suspend included. */
  elapsedMs: number;
}

export interface SessionSnapshot {
  state: SessionState;
  /** Absent while disconnected. */
  mode?: SessionMode;
  /** The mode that always-on would start. */
  lastMode: SessionMode;
  /** Absent while Automatic looks for a server. */
  activeServerId?: string;
  /** Automatic found no server. `activeServerId` is then the one of `failure`. */
  hasGroupFailed?: boolean;
  /** Set once failover has moved the session away from this server. */
  failedServerId?: string;
  /** In `connected`, it means that the connection is limited. */
  failure?: ConnectionFailure;
  /** With a `failure`, the stack of the latest panic that the core recovered from. */
  panicFrames?: string[];
  /** True while the core tries other addresses or strategies. */
  isSearching?: boolean;
  /** In `connected`, when the server's own settings did not get through. */
  workaround?: Workaround;
  isTunOpen: boolean;
  /** The tunnel runs without the routing rules, which could not be read. */
  hasRoutingFailure?: boolean;
  /** True in `disconnected` when Android gave the VPN to another app. */
  isRevoked: boolean;
  sshBanner?: string;
  /** The resolver that Control uses. Absent while Auto-fastest measures. */
  resolver?: { id: string; isEncrypted: boolean };
  network: NetworkState;
  statistics: TrafficStatistics;
}

export type LockdownState = 'on' | 'off' | 'unknown';
