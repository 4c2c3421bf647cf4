export const PROTOCOLS = [
  'vless',
  'vmess',
  'trojan',
  'shadowsocks',
  'ssh',
  'hysteria2',
] as const;
export type Protocol = (typeof PROTOCOLS)[number];

export const NETWORKS = ['tcp', 'ws', 'grpc', 'httpupgrade', 'xhttp'] as const;
export type Network = (typeof NETWORKS)[number];

export const SECURITY_LAYERS = ['none', 'tls', 'reality'] as const;
export type SecurityLayer = (typeof SECURITY_LAYERS)[number];

/** Everything that a link, a subscription entry or the editor can state. */
export interface ServerConfig {
  protocol: Protocol;
  name: string;
  /** Lower-case ASCII hostname, IPv4 address, or IPv6 address without brackets. */
  host: string;
  port: number;

  user?: string;
  password?: string;
  uuid?: string;
  /** Shadowsocks cipher. */
  method?: string;
  /** VLESS encryption or VMess cipher. */
  encryption?: string;
  alterId?: number;
  flow?: string;

  /** Absent means tcp. */
  network?: Network;
  path?: string;
  hostHeader?: string;
  serviceName?: string;
  mode?: string;
  headerType?: string;
  /** JSON text of the XHTTP `extra` object. */
  xhttpOptions?: string;
  /** JSON text of the `finalmask` object. */
  finalMask?: string;
  plugin?: string;
  pluginOptions?: string;
  /** Outline salt prefix: one character in U+0000-U+00FF per byte. */
  prefix?: string;
  obfs?: string;
  obfsPassword?: string;
  /** Hysteria2 port hopping, such as `443,5000-6000`. */
  portRanges?: string;

  /** Absent means none. SSH with `tls` runs inside a TLS connection. */
  security?: SecurityLayer;
  sni?: string;
  /** Comma-joined protocol list, such as `h2,http/1.1`. */
  alpn?: string;
  clientHelloFingerprint?: string;
  /** Permits a certificate that the user confirms. Never disables verification. */
  allowInsecure?: boolean;
  pinnedCertificateSha256?: string;
  certificateVerifyName?: string;
  echConfigList?: string;
  publicKey?: string;
  shortId?: string;
  spiderX?: string;
  mldsa65VerifyKey?: string;

  /** SSH private key in OpenSSH or PEM format. */
  privateKey?: string;
  privateKeyPassphrase?: string;
  /** Trusted SSH host keys from the link, one `type base64` key per line. */
  hostKeys?: string;
  /** Port of udpgw on the SSH server's loopback address. Absent means 7300. */
  udpgwPort?: number;
  /** Permits up to four SSH logins. Absent means on only for key logins. */
  connectionPool?: 'on' | 'off';
}

export interface Server extends ServerConfig {
  id: string;
  /** Absent for the Manual group. */
  subscriptionId?: string;
  /** ISO 8601 in UTC. */
  expiresAt?: string;
  /** ISO 8601 in UTC. */
  createdAt: string;
  /** Lower-case hex SHA-256 of the leaf certificate that the user confirmed. */
  confirmedCertificateSha256?: string;
  /** SSH host key that the user confirmed, as `type base64`. */
  confirmedHostKey?: string;
}
