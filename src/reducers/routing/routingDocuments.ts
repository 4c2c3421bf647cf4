import { z } from 'zod';

import {
  PUBLISHED_REVISION_DOCUMENT,
  ROUTING_DOCUMENT,
  RULE_LIST_DOCUMENT_PREFIX,
} from '../../services/storage/documentFormats';
import type {
  DocumentStore,
  ReadOptions,
} from '../../services/storage/documentStore';
import {
  DEFAULT_ROUTING,
  type Routing,
  routingSchema,
  type RuleText,
} from '../../types/routing';

/** The rules of each imported list, by its id. */
export type ListTexts = Record<string, RuleText>;

async function readText(
  documents: DocumentStore,
  name: string,
  options?: ReadOptions,
): Promise<string> {
  const text = await documents.readDocument(
    name,
    value => z.string().parse(value),
    options,
  );
  return text ?? '';
}

export function readPublishedRevision(
  documents: DocumentStore,
): Promise<string> {
  return readText(documents, PUBLISHED_REVISION_DOCUMENT, {
    isDisposable: true,
  });
}

export async function readRouting(documents: DocumentStore): Promise<Routing> {
  const routing = await documents.readDocument(ROUTING_DOCUMENT, value =>
    routingSchema.parse(value),
  );
  return routing ?? DEFAULT_ROUTING;
}

export async function readListTexts(
  documents: DocumentStore,
  { lists }: Routing,
): Promise<ListTexts> {
  const entries = lists.map(async ({ id }): Promise<[string, RuleText]> => [
    id,
    await readText(documents, RULE_LIST_DOCUMENT_PREFIX + id),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Returns the argument of `writeDocuments` that turns `previous` into `next`. */
export function getRoutingDocuments(
  previous: Routing,
  next: Routing,
  changedTexts: ListTexts,
): Record<string, unknown> {
  const documents: Record<string, unknown> = { [ROUTING_DOCUMENT]: next };
  for (const { id } of [...previous.lists, ...next.lists]) {
    const isKept = next.lists.some(list => list.id === id);
    if (!isKept || id in changedTexts) {
      documents[RULE_LIST_DOCUMENT_PREFIX + id] = isKept
        ? changedTexts[id]
        : undefined;
    }
  }
  return documents;
}
