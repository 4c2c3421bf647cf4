import type { ServerConfig } from '../../types/server';
import { processInBatches } from '../batches';
import { getConfigKey } from '../protocols/fieldValues';

const CONFIGS_PER_BATCH = 500;

/** "Label：value", or a word for remaining data, expiry, reset, website or omitted servers. */
const NOTICE_NAME =
  /：|剩余|到期|过期|重置|官网|(过滤|去除).{0,8}条|\b(remaining|expir\w{1,5}|resets?)\b|\b(traffic|website) ?:/i;

/** Xboard picks the TLS fingerprint at random for each link. */
function getConnectionKey(config: ServerConfig): string {
  return getConfigKey({
    ...config,
    name: '',
    clientHelloFingerprint: undefined,
  });
}

/**
 * Returns the notices among `configs`. Xboard and V2Board prepend them as copies
 * of the first server. One entry of each connection always remains a server.
 */
export async function findNoticeEntries(
  configs: ServerConfig[],
): Promise<Set<ServerConfig>> {
  const notices = new Set(configs.filter(({ name }) => NOTICE_NAME.test(name)));
  const hosts = new Set(Array.from(notices, ({ host }) => host));
  const serversByKey = new Map<string, ServerConfig>();
  await processInBatches(
    configs.filter(({ host }) => hosts.has(host)),
    CONFIGS_PER_BATCH,
    config => {
      const key = getConnectionKey(config);
      const server = serversByKey.get(key);
      if (!server || notices.has(server)) {
        serversByKey.set(key, config);
      }
    },
  );
  serversByKey.forEach(server => notices.delete(server));
  return notices;
}
