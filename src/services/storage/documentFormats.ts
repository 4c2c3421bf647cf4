import { z } from 'zod';

import { parseToolResults } from '../../lib/diagnostics/toolResultSchema';
import { listOptionsSchema } from '../../lib/servers/listOptions';
import { measurementsSchema } from '../../lib/servers/measurements';
import { parseServers } from '../../lib/servers/parseServers';
import { routingSchema } from '../../types/routing';
import { serverSchema } from '../../types/server';
import { settingsSchema } from '../../types/settings';
import { clientIdsSchema, subscriptionsSchema } from '../../types/subscription';
import { type Tool, TOOLS } from '../../types/toolResult';

export const SETTINGS_DOCUMENT = 'settings';
export const SELECTED_SERVER_DOCUMENT = 'selectedServer';
export const AUTOMATIC_GROUP_DOCUMENT = 'automaticGroupId';
export const SUBSCRIPTIONS_DOCUMENT = 'subscriptions';
export const CLIENT_IDS_DOCUMENT = 'clientIds';
export const MEASUREMENTS_DOCUMENT = 'measurements';
export const LIST_OPTIONS_DOCUMENT = 'serverListOptions';
export const GROUP_DOCUMENT_PREFIX = 'servers.';
export const ROUTING_DOCUMENT = 'routing';
export const PUBLISHED_REVISION_DOCUMENT = 'routingRevision';
export const RULE_LIST_DOCUMENT_PREFIX = 'ruleList.';

/** Each tool has a document, so that a save reads and writes only that one. */
export function getHistoryDocumentName(tool: Tool): string {
  return `history.${tool}`;
}

/** A key that ends in a dot applies to every name with that prefix. */
const DOCUMENT_PARSERS: Record<string, (value: unknown) => unknown> = {
  [SETTINGS_DOCUMENT]: value => settingsSchema.parse(value),
  [SELECTED_SERVER_DOCUMENT]: value => serverSchema.parse(value),
  [AUTOMATIC_GROUP_DOCUMENT]: value => z.string().parse(value),
  [SUBSCRIPTIONS_DOCUMENT]: value => subscriptionsSchema.parse(value),
  [CLIENT_IDS_DOCUMENT]: value => clientIdsSchema.parse(value),
  [MEASUREMENTS_DOCUMENT]: value => measurementsSchema.parse(value),
  [LIST_OPTIONS_DOCUMENT]: value => listOptionsSchema.parse(value),
  [GROUP_DOCUMENT_PREFIX]: parseServers,
  [ROUTING_DOCUMENT]: value => routingSchema.parse(value),
  [PUBLISHED_REVISION_DOCUMENT]: value => z.string().parse(value),
  [RULE_LIST_DOCUMENT_PREFIX]: value => z.string().parse(value),
  ...Object.fromEntries(
    TOOLS.map(tool => [
      getHistoryDocumentName(tool),
      (value: unknown) => parseToolResults(tool, value),
    ]),
  ),
};

/** Rejects unless a later read of the document `name` would accept `value`. */
export async function validateDocument(
  name: string,
  value: unknown,
): Promise<void> {
  const prefix = name.slice(0, name.indexOf('.') + 1);
  const parseDocument = DOCUMENT_PARSERS[name] ?? DOCUMENT_PARSERS[prefix];
  if (!parseDocument) {
    throw new Error(`DOCUMENT_PARSERS has no entry for the name ${name}`);
  }
  await parseDocument(value);
}
