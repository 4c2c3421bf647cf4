import { z } from 'zod';

import type { Catalog, Selection } from '../../lib/servers/catalog';
import {
  DEFAULT_LIST_OPTIONS,
  type ListOptions,
  listOptionsSchema,
} from '../../lib/servers/listOptions';
import {
  type Measurements,
  measurementsSchema,
} from '../../lib/servers/measurements';
import { parseServers } from '../../lib/servers/parseServers';
import {
  AUTOMATIC_GROUP_DOCUMENT,
  GROUP_DOCUMENT_PREFIX,
  LIST_OPTIONS_DOCUMENT,
  MEASUREMENTS_DOCUMENT,
  SELECTED_SERVER_DOCUMENT,
  SUBSCRIPTIONS_DOCUMENT,
} from '../../services/storage/documentFormats';
import type { DocumentStore } from '../../services/storage/documentStore';
import { type Server, serverSchema } from '../../types/server';
import { subscriptionsSchema } from '../../types/subscription';

interface StoredServerList extends Omit<Catalog, keyof Selection> {
  measurements: Measurements;
  listOptions: ListOptions;
}

export async function readSelection(
  documents: DocumentStore,
): Promise<Selection> {
  const [selectedServer = null, automaticGroupId] = await Promise.all([
    documents.readDocument(SELECTED_SERVER_DOCUMENT, value =>
      serverSchema.parse(value),
    ),
    documents.readDocument(AUTOMATIC_GROUP_DOCUMENT, value =>
      z.string().parse(value),
    ),
  ]);
  return { selectedServer, automaticGroupId };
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
    documents.readDocument(
      MEASUREMENTS_DOCUMENT,
      value => measurementsSchema.parse(value),
      { isDisposable: true },
    ),
    documents.readDocument(
      LIST_OPTIONS_DOCUMENT,
      value => listOptionsSchema.parse(value),
      { isDisposable: true },
    ),
  ]);
  return { groups, subscriptions, measurements, listOptions };
}

function getDocuments(catalog: Catalog): Record<string, unknown> {
  return {
    [SELECTED_SERVER_DOCUMENT]: catalog.selectedServer ?? undefined,
    [AUTOMATIC_GROUP_DOCUMENT]: catalog.automaticGroupId,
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
