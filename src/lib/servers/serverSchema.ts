import { z } from 'zod';

import {
  NETWORKS,
  PROTOCOLS,
  SECURITY_LAYERS,
  type Server,
  type ServerConfig,
} from '../../types/server';
import { mapInBatches } from '../batches';

const SERVERS_PER_BATCH = 200;

const optionalText = z.string().optional();

// `satisfies` makes an omitted field a compile error; parsing would drop it.
const configShape = {
  protocol: z.enum(PROTOCOLS),
  name: z.string(),
  host: z.string(),
  port: z.number(),
  user: optionalText,
  password: optionalText,
  uuid: optionalText,
  method: optionalText,
  encryption: optionalText,
  alterId: z.number().optional(),
  flow: optionalText,
  network: z.enum(NETWORKS).optional(),
  path: optionalText,
  hostHeader: optionalText,
  serviceName: optionalText,
  mode: optionalText,
  headerType: optionalText,
  xhttpOptions: optionalText,
  finalMask: optionalText,
  plugin: optionalText,
  pluginOptions: optionalText,
  prefix: optionalText,
  obfs: optionalText,
  obfsPassword: optionalText,
  portRanges: optionalText,
  security: z.enum(SECURITY_LAYERS).optional(),
  sni: optionalText,
  alpn: optionalText,
  clientHelloFingerprint: optionalText,
  allowInsecure: z.boolean().optional(),
  pinnedCertificateSha256: optionalText,
  certificateVerifyName: optionalText,
  echConfigList: optionalText,
  publicKey: optionalText,
  shortId: optionalText,
  spiderX: optionalText,
  mldsa65VerifyKey: optionalText,
  privateKey: optionalText,
  privateKeyPassphrase: optionalText,
  hostKeys: optionalText,
  udpgwPort: z.number().optional(),
  connectionPool: z.enum(['on', 'off']).optional(),
} satisfies Record<keyof ServerConfig, z.ZodType>;

const recordShape = {
  id: z.string(),
  subscriptionId: optionalText,
  expiresAt: optionalText,
  createdAt: z.string(),
  confirmedCertificateSha256: optionalText,
  confirmedHostKey: optionalText,
} satisfies Record<Exclude<keyof Server, keyof ServerConfig>, z.ZodType>;

export const serverSchema: z.ZodType<Server> = z.object({
  ...configShape,
  ...recordShape,
});

/** Rejects unless `value` is an array of servers. It yields to the event loop. */
export async function parseServers(value: unknown): Promise<Server[]> {
  const entries = z.array(z.unknown()).parse(value);
  return mapInBatches(entries, SERVERS_PER_BATCH, entry =>
    serverSchema.parse(entry),
  );
}
