import type { Catalog } from '../../lib/servers/catalog';
import {
  DEFAULT_LIST_OPTIONS,
  type ListOptions,
  listOptionsSchema,
} from '../../lib/servers/listOptions';
import {
  type Measurements,
  measurementsSchema,
} from '../../lib/servers/measurements';
import { parseServers, serverSchema } from '../../lib/servers/serverSchema';
import { subscriptionsSchema } from '../../lib/subscriptions/subscriptionSchema';
import type { DocumentStore } from '../../services/storage/documentStore';
import type { Server } from '../../types/server';

const SELECTED_SERVER_DOCUMENT = 'selectedServer';
const SUBSCRIPTIONS_DOCUMENT = 'subscriptions';
const GROUP_DOCUMENT_PREFIX = 'servers.';
export const MEASUREMENTS_DOCUMENT = 'measurements';
export const LIST_OPTIONS_DOCUMENT = 'serverListOptions';

interface StoredServerList extends Omit<Catalog, 'selectedServer'> {
  measurements: Measurements;
  listOptions: ListOptions;
}

export async function readSelectedServer(
  documents: DocumentStore,
): Promise<Server | null> {
  const server = await documents.readDocument(SELECTED_SERVER_DOCUMENT, value =>
    serverSchema.parse(value),
  );
  return server ?? null;
}

async function readGroups(
  documents: DocumentStore,
): Promise<Catalog['groups']> {
  const names = await documents.listDocuments();
  const entries = names
    .filter(name => name.startsWith(GROUP_DOCUMENT_PREFIX))
    .map(async (name): Promise<[string, Server[]]> => {
      const servers = await documents.readDocument(name, parseServers);
      return [name.slice(GROUP_DOCUMENT_PREFIX.length), servers ?? []];
    });
  return Object.fromEntries(await Promise.all(entries));
}

export async function readServerList(
  documents: DocumentStore,
): Promise<StoredServerList> {
  const [
    groups,
    subscriptions = [],
    measurements = {},
    listOptions = DEFAULT_LIST_OPTIONS,
  ] = await Promise.all([
    readGroups(documents),
    documents.readDocument(SUBSCRIPTIONS_DOCUMENT, value =>
      subscriptionsSchema.parse(value),
    ),
    documents.readDocument(MEASUREMENTS_DOCUMENT, value =>
      measurementsSchema.parse(value),
    ),
    documents.readDocument(LIST_OPTIONS_DOCUMENT, value =>
      listOptionsSchema.parse(value),
    ),
  ]);
  return { groups, subscriptions, measurements, listOptions };
}

function getDocuments(catalog: Catalog): Record<string, unknown> {
  return {
    [SELECTED_SERVER_DOCUMENT]: catalog.selectedServer ?? undefined,
    [SUBSCRIPTIONS_DOCUMENT]: catalog.subscriptions,
    ...Object.fromEntries(
      Object.entries(catalog.groups).map(([groupId, servers]) => [
        GROUP_DOCUMENT_PREFIX + groupId,
        servers,
      ]),
    ),
  };
}

/** Returns the argument of `writeDocuments` that turns `previous` into `next`. */
export function getChangedDocuments(
  previous: Catalog,
  next: Catalog,
): Record<string, unknown> {
  const previousDocuments = getDocuments(previous);
  const nextDocuments = getDocuments(next);
  return Object.fromEntries(
    Object.keys({ ...previousDocuments, ...nextDocuments })
      .filter(name => previousDocuments[name] !== nextDocuments[name])
      .map(name => [name, nextDocuments[name]]),
  );
}
