import { z } from 'zod';

export const PROTOCOLS = [
  'vless',
  'vmess',
  'trojan',
  'shadowsocks',
  'ssh',
  'hysteria2',
  'wireguard',
  'anytls',
] as const;
export type Protocol = (typeof PROTOCOLS)[number];

const NETWORKS = [
  'tcp',
  'ws',
  'grpc',
  'httpupgrade',
  'xhttp',
  'httpconnect',
] as const;

export const SECURITY_LAYERS = ['none', 'tls', 'reality'] as const;
export type SecurityLayer = (typeof SECURITY_LAYERS)[number];

const serverConfigSchema = z.object({
  protocol: z.enum(PROTOCOLS),
  name: z.string(),
  /** Lower-case ASCII hostname, IPv4 address, or IPv6 address without brackets. */
  host: z.string(),
  port: z.number(),
  /** Replaces the Tunnel DNS setting, in the same format, for this server. */
  tunnelDns: z.string().optional(),

  user: z.string().optional(),
  password: z.string().optional(),
  uuid: z.string().optional(),
  /** Shadowsocks cipher. */
  method: z.string().optional(),
  /** VLESS encryption or VMess cipher. */
  encryption: z.string().optional(),
  alterId: z.number().optional(),
  flow: z.string().optional(),

  /** Absent means tcp. */
  network: z.enum(NETWORKS).optional(),
  path: z.string().optional(),
  hostHeader: z.string().optional(),
  /** Further request headers, one `Name: value` per line. */
  headers: z.string().optional(),
  /** The proxy of `httpconnect`, to which `security` then applies. */
  httpProxyHost: z.string().optional(),
  httpProxyPort: z.number().optional(),
  httpProxyUser: z.string().optional(),
  httpProxyPassword: z.string().optional(),
  serviceName: z.string().optional(),
  mode: z.string().optional(),
  headerType: z.string().optional(),
  /** JSON text of the XHTTP `extra` object. */
  xhttpOptions: z.string().optional(),
  /** JSON text of the `finalmask` object. */
  finalMask: z.string().optional(),
  plugin: z.string().optional(),
  pluginOptions: z.string().optional(),
  /** Outline salt prefix: one character in U+0000-U+00FF per byte. */
  prefix: z.string().optional(),
  obfs: z.string().optional(),
  obfsPassword: z.string().optional(),
  /** Hysteria2 port hopping, such as `443,5000-6000`. */
  portRanges: z.string().optional(),

  /** Absent means none. SSH with `tls` runs inside a TLS connection. */
  security: z.enum(SECURITY_LAYERS).optional(),
  sni: z.string().optional(),
  /** Comma-joined protocol list, such as `h2,http/1.1`. */
  alpn: z.string().optional(),
  clientHelloFingerprint: z.string().optional(),
  /** IANA names joined by colons, for the fingerprint `unsafe`. */
  cipherSuites: z.string().optional(),
  /** Permits a certificate that the user confirms. Never disables verification. */
  allowInsecure: z.boolean().optional(),
  pinnedCertificateSha256: z.string().optional(),
  certificateVerifyName: z.string().optional(),
  echConfigList: z.string().optional(),
  /** Of the REALITY server or the WireGuard peer. */
  publicKey: z.string().optional(),
  shortId: z.string().optional(),
  spiderX: z.string().optional(),
  mldsa65VerifyKey: z.string().optional(),

  /** In OpenSSH or PEM format for SSH, and in base64 for WireGuard. */
  privateKey: z.string().optional(),
  privateKeyPassphrase: z.string().optional(),
  /** Trusted SSH host keys from the link, one `type base64` key per line. */
  hostKeys: z.string().optional(),
  /** Port of udpgw on the SSH server's loopback address. Absent means 7300. */
  udpgwPort: z.number().optional(),
  /** Permits up to four SSH logins. Absent means on only for key logins. */
  connectionPool: z.enum(['on', 'off']).optional(),

  presharedKey: z.string().optional(),
  /** WireGuard's Address: comma-joined IP addresses with optional prefix lengths. */
  localAddresses: z.string().optional(),
  /** In the format of `localAddresses`. Absent means every address. */
  allowedIps: z.string().optional(),
  /** Absent means 1280. */
  mtu: z.number().optional(),
  keepaliveSeconds: z.number().optional(),
  /** The three reserved bytes of each WireGuard message, such as `1,2,3`. */
  reserved: z.string().optional(),
});

/** Everything that a link, a subscription entry or the editor can state. */
export type ServerConfig = z.infer<typeof serverConfigSchema>;

export const CONFIG_FIELDS = serverConfigSchema.keyof().options;

const serverInputSchema = serverConfigSchema.extend({
  /** ISO 8601 in UTC. */
  expiresAt: z.string().optional(),
});

/** What the user can state about a server. */
export type ServerInput = z.infer<typeof serverInputSchema>;

export const serverSchema = serverInputSchema.extend({
  id: z.string(),
  /** Absent for the Manual group. */
  subscriptionId: z.string().optional(),
  /** What the subscription states. Present only while the user's version differs. */
  providerVersion: serverInputSchema.optional(),
  /** Present when `name` has a number appended to make it unique in its group. */
  unnumberedName: z.string().optional(),
  /** ISO 8601 in UTC. */
  createdAt: z.string(),
  /** Lower-case hex SHA-256 of the leaf certificate that the user confirmed. */
  confirmedCertificateSha256: z.string().optional(),
  /** SSH host key that the user confirmed, as `type base64`. */
  confirmedHostKey: z.string().optional(),
  /** The user agreed to send the credential over a connection without encryption. */
  isUnencryptedConfirmed: z.literal(true).optional(),
  /** The home-only `allowedIps` for which the user let everything else go direct. */
  confirmedAllowedIps: z.string().optional(),
});

export type Server = z.infer<typeof serverSchema>;
