import type { Server } from '../../types/server';
import type { Subscription } from '../../types/subscription';
import { normalizeDigits } from '../digits';
import { sortByKey } from '../sortByKey';
import { type Catalog, MANUAL_GROUP_ID } from './catalog';
import type { SortOrder } from './listOptions';
import { type Measurements, sortByLatency, sortBySpeed } from './measurements';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NUMBER_WIDTH = 10;

export interface ServerGroup {
  id: string;
  /** Absent for Manual. */
  subscription?: Subscription;
  servers: Server[];
}

export type ListItem =
  | { type: 'group'; key: string; group: ServerGroup; isCollapsed: boolean }
  | {
      type: 'server';
      key: string;
      server: Server;
      isFirst: boolean;
      isLast: boolean;
    };

interface TextKeys {
  searchText: string;
  sortKey: string;
}

/** Ignores case, accents, character width and the script of digits. */
function normalizeText(text: string): string {
  return normalizeDigits(text.normalize('NFKD'))
    .replace(COMBINING_MARKS, '')
    .toLowerCase();
}

// On Hermes, Intl.Collator and normalize call into ICU through JNI, so each
// server's keys are computed once and then compared as plain strings.
const textKeysCache = new WeakMap<Server, TextKeys>();

function getTextKeys(server: Server): TextKeys {
  let keys = textKeysCache.get(server);
  if (!keys) {
    const name = normalizeText(server.name);
    keys = {
      searchText: `${name} ${server.host} ${server.protocol}`,
      sortKey: name.replace(/\d+/g, digits =>
        digits.padStart(NUMBER_WIDTH, '0'),
      ),
    };
    textKeysCache.set(server, keys);
  }
  return keys;
}

function sortByName(servers: Server[]): Server[] {
  return sortByKey(servers, server => getTextKeys(server).sortKey);
}

const SORT_FUNCTIONS: Record<
  SortOrder,
  (servers: Server[], measurements: Measurements) => Server[]
> = {
  added: servers => servers,
  name: sortByName,
  latency: sortByLatency,
  speed: sortBySpeed,
};

/** Returns Manual, unless it is empty, and then every subscription. */
export function getSortedGroups(
  { groups, subscriptions }: Omit<Catalog, 'selectedServer'>,
  sortOrder: SortOrder,
  measurements: Measurements,
): ServerGroup[] {
  const createGroup = (
    id: string,
    subscription?: Subscription,
  ): ServerGroup => ({
    id,
    subscription,
    servers: SORT_FUNCTIONS[sortOrder](groups[id] ?? [], measurements),
  });
  return [
    createGroup(MANUAL_GROUP_ID),
    ...subscriptions.map(entry => createGroup(entry.id, entry)),
  ].filter(group => group.subscription || group.servers.length > 0);
}

/** Keeps the servers whose name, host or protocol holds every word of `query`. */
export function searchGroups(
  groups: ServerGroup[],
  query: string,
): ServerGroup[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return groups;
  }
  const isMatch = (server: Server): boolean =>
    words.every(word => getTextKeys(server).searchText.includes(word));
  return groups
    .map(group => ({ ...group, servers: group.servers.filter(isMatch) }))
    .filter(group => group.servers.length > 0);
}

export function getListItems(
  groups: ServerGroup[],
  collapsedGroupIds: string[],
): ListItem[] {
  return groups.flatMap((group): ListItem[] => {
    const isCollapsed = collapsedGroupIds.includes(group.id);
    const servers = isCollapsed ? [] : group.servers;
    return [
      { type: 'group', key: group.id, group, isCollapsed },
      ...servers.map((server, index) => ({
        type: 'server' as const,
        key: server.id,
        server,
        isFirst: index === 0,
        isLast: index === servers.length - 1,
      })),
    ];
  });
}
