import type { Server } from '../../types/server';
import type { Subscription } from '../../types/subscription';
import { getSearchWords, normalizeSearchText } from '../searchText';
import { sortByKey } from '../sortByKey';
import {
  type Catalog,
  getGroupId,
  hasAutomaticRow,
  isAutomaticSelected,
  MANUAL_GROUP_ID,
  type Selection,
} from './catalog';
import type { SortOrder } from './listOptions';
import { type Measurements, sortByLatency, sortBySpeed } from './measurements';

const NUMBER_WIDTH = 10;

export interface ServerGroup {
  id: string;
  /** Absent for Manual. */
  subscription?: Subscription;
  servers: Server[];
}

export type ListItem =
  | { type: 'group'; key: string; group: ServerGroup; isCollapsed: boolean }
  | { type: 'automatic'; key: string; groupId: string }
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

// On Hermes, Intl.Collator and normalize call into ICU through JNI, so each
// server's keys are computed once and then compared as plain strings.
const textKeysCache = new WeakMap<Server, TextKeys>();

function getTextKeys(server: Server): TextKeys {
  let keys = textKeysCache.get(server);
  if (!keys) {
    const name = normalizeSearchText(server.name);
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
  const words = getSearchWords(query);
  if (words.length === 0) {
    return groups;
  }
  const isMatch = (server: Server): boolean =>
    words.every(word => getTextKeys(server).searchText.includes(word));
  return groups
    .map(group => ({ ...group, servers: group.servers.filter(isMatch) }))
    .filter(group => group.servers.length > 0);
}

function getGroupItems(
  group: ServerGroup,
  isCollapsed: boolean,
  showsAutomatic: boolean,
): ListItem[] {
  const { id, servers } = group;
  const items: ListItem[] = [{ type: 'group', key: id, group, isCollapsed }];
  if (isCollapsed) {
    return items;
  }
  if (showsAutomatic) {
    items.push({ type: 'automatic', key: `automatic.${id}`, groupId: id });
  }
  return items.concat(
    servers.map((server, index) => ({
      type: 'server',
      key: server.id,
      server,
      isFirst: index === 0 && !showsAutomatic,
      isLast: index === servers.length - 1,
    })),
  );
}

/** The group `automaticGroupId` keeps its Automatic row with a single server too. */
export function getListItems(
  groups: ServerGroup[],
  collapsedGroupIds: string[],
  automaticGroupId?: string,
): ListItem[] {
  return groups.flatMap(group =>
    getGroupItems(
      group,
      collapsedGroupIds.includes(group.id),
      group.id === automaticGroupId || hasAutomaticRow(group.servers),
    ),
  );
}

/** A search result has no Automatic row, which would cover more than the result. */
export function getSearchItems(groups: ServerGroup[]): ListItem[] {
  return groups.flatMap(group => getGroupItems(group, false, false));
}

/** Returns the index of the selected row or else of its group's header, or -1. */
export function findSelectedIndex(
  items: ListItem[],
  selection: Selection,
): number {
  const { selectedServer } = selection;
  if (!selectedServer) {
    return -1;
  }
  const rowIndex = items.findIndex(({ key }) => key === selectedServer.id);
  return rowIndex < 0 || isAutomaticSelected(selection)
    ? items.findIndex(({ key }) => key === getGroupId(selectedServer))
    : rowIndex;
}
