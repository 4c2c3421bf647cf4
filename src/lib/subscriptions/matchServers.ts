import type { Server, ServerConfig } from '../../types/server';
import { processInBatches } from '../batches';
import { getVirtualHost } from '../servers/destination';
import { removeNameNumber } from '../servers/uniqueNames';

const CONFIGS_PER_BATCH = 1000;

/** The remaining data, days or date that a panel writes into a name. */
const PLAN_FIGURES =
  /\d{1,4}([-/.]\d{1,4}){2}|\d[\d.,]{0,12} ?([KMGT]i?B\b|[dhm]\b|days?|hours?|[МГТ]Б|д[не][а-я]*|天|روز)/gi;

interface MatchPass {
  getValues: (config: ServerConfig) => unknown[];
  /** Matches only when one server on each side has these values. */
  requiresUniqueness?: boolean;
  /** Two providers can use the same name for different servers. */
  requiresSameProvider?: boolean;
}

const SERVICE_FIELDS = [
  'protocol',
  'port',
  'network',
  'security',
  'path',
  'serviceName',
  'user',
  'uuid',
  'password',
  'privateKey',
] as const;

/** All servers of a plan can share these values, so they identify none. */
function getService(config: ServerConfig): unknown[] {
  return SERVICE_FIELDS.map(field => config[field]);
}

function getEndpoint(config: ServerConfig): unknown[] {
  return [getService(config), config.host, getVirtualHost(config)];
}

/** A relay can select its backend by this name. REALITY's SNI names a third party. */
function getRoutingSni({
  security,
  hostHeader,
  sni,
}: ServerConfig): string | undefined {
  return security === 'tls' && !hostHeader ? sni : undefined;
}

function getStableName({ name }: ServerConfig): string {
  return name.replace(PLAN_FIGURES, '');
}

/**
 * Panels vary the name, SNI, short id, Host header and address per request.
 * Every pass still requires either the same endpoint or the same name.
 */
const MATCH_PASSES: MatchPass[] = [
  { getValues: config => [getEndpoint(config), config.name, config.sni] },
  { getValues: config => [getEndpoint(config), getStableName(config)] },
  {
    getValues: config => [
      getService(config),
      config.host,
      getStableName(config),
    ],
  },
  { getValues: config => [getEndpoint(config), config.sni] },
  { getValues: config => [getEndpoint(config), getRoutingSni(config)] },
  {
    getValues: config => [
      config.protocol,
      config.host,
      config.port,
      getVirtualHost(config),
      getStableName(config),
    ],
  },
  {
    getValues: config => [getService(config), getStableName(config)],
    requiresUniqueness: true,
  },
  {
    getValues: ({ protocol, name }) => [protocol, name],
    requiresUniqueness: true,
    requiresSameProvider: true,
  },
];

/** Returns `server` as its provider stated it. */
function getProviderConfig(server: Server): ServerConfig {
  return server.providerVersion ?? removeNameNumber(server);
}

async function groupByValues<T>(
  configs: Set<T>,
  getValues: (config: T) => unknown[],
): Promise<Map<string, T[]>> {
  const groups = new Map<string, T[]>();
  await processInBatches([...configs], CONFIGS_PER_BATCH, config => {
    const key = JSON.stringify(getValues(config));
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
  isSameProvider: boolean,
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

  const passes = MATCH_PASSES.filter(
    pass => isSameProvider || !pass.requiresSameProvider,
  );
  for (const { getValues, requiresUniqueness } of passes) {
    if (unmatchedServers.size === 0 || unmatchedConfigs.size === 0) {
      break;
    }
    const configGroups = await groupByValues(unmatchedConfigs, getValues);
    const serverGroups = await groupByValues(unmatchedServers, server =>
      getValues(getProviderConfig(server)),
    );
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
