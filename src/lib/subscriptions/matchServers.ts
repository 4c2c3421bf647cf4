import type { Server, ServerConfig } from '../../types/server';
import { processInBatches } from '../batches';

const CONFIGS_PER_BATCH = 1000;

interface MatchPass {
  fields: (keyof ServerConfig)[];
  /** Matches only when one server on each side has these field values. */
  requiresUniqueness?: boolean;
}

const HOSTLESS_ENDPOINT_FIELDS = [
  'protocol',
  'port',
  'network',
  'security',
  'path',
  'serviceName',
  'user',
  'uuid',
  'password',
] as const;
const ENDPOINT_FIELDS = [...HOSTLESS_ENDPOINT_FIELDS, 'host'] as const;

/** Panels vary the name, SNI, short id, Host header and address per request. */
const MATCH_PASSES: MatchPass[] = [
  { fields: [...ENDPOINT_FIELDS], requiresUniqueness: true },
  { fields: [...ENDPOINT_FIELDS, 'name'] },
  { fields: [...ENDPOINT_FIELDS, 'hostHeader', 'sni'] },
  { fields: [...ENDPOINT_FIELDS, 'hostHeader'] },
  { fields: [...ENDPOINT_FIELDS, 'sni'] },
  { fields: [...ENDPOINT_FIELDS] },
  { fields: ['protocol', 'name'], requiresUniqueness: true },
  { fields: [...HOSTLESS_ENDPOINT_FIELDS], requiresUniqueness: true },
];

async function groupByFields<T extends ServerConfig>(
  configs: Set<T>,
  fields: (keyof ServerConfig)[],
): Promise<Map<string, T[]>> {
  const groups = new Map<string, T[]>();
  await processInBatches([...configs], CONFIGS_PER_BATCH, config => {
    const key = JSON.stringify(fields.map(field => config[field]));
    const group = groups.get(key) ?? [];
    group.push(config);
    groups.set(key, group);
  });
  return groups;
}

/** Maps refreshed `configs`, one-to-one, to the `storedServers` that they replace. */
export async function matchServers(
  storedServers: Server[],
  configs: ServerConfig[],
): Promise<Map<ServerConfig, Server>> {
  const matches = new Map<ServerConfig, Server>();
  const unmatchedServers = new Set(storedServers);
  const unmatchedConfigs = new Set(configs);

  function pairInOrder(servers: Server[], candidates: ServerConfig[]): void {
    servers.forEach((server, index) => {
      const config = candidates[index];
      if (config) {
        matches.set(config, server);
        unmatchedServers.delete(server);
        unmatchedConfigs.delete(config);
      }
    });
  }

  for (const { fields, requiresUniqueness } of MATCH_PASSES) {
    if (unmatchedServers.size === 0) {
      break;
    }
    const configGroups = await groupByFields(unmatchedConfigs, fields);
    const serverGroups = await groupByFields(unmatchedServers, fields);
    for (const [key, servers] of serverGroups) {
      const candidates = configGroups.get(key) ?? [];
      const isUnique = servers.length === 1 && candidates.length === 1;
      if (isUnique || !requiresUniqueness) {
        pairInOrder(servers, candidates);
      }
    }
  }
  return matches;
}
