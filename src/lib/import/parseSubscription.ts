import type { ServerConfig } from '../../types/server';
import type { SkippedEntry, SkipReason } from '../../types/skippedEntry';
import { processInBatches, type ProgressOptions } from '../batches';
import { isLocalHost } from '../protocols/address';
import { getConfigKey } from '../protocols/fieldValues';
import type { FormField } from '../protocols/types';
import { readHappRules } from '../routing/happProviderRules';
import { buildRuleOffer } from '../routing/ruleOffer';
import { type Body, readBody } from './bodies/readBody';
import { buildConfig } from './buildConfig';
import { MAX_LINK_BYTES } from './limits';
import { parseMetadata } from './metadata';
import { findNoticeEntries } from './noticeEntries';
import { readEntry } from './readEntry';
import type {
  BodyContent,
  Entry,
  EntryFields,
  ParsedSubscription,
} from './types';

const ENTRIES_PER_BATCH = 100;
const DECODING_PROGRESS_SHARE = 0.5;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const MAX_SKIPPED_NAME_LENGTH = 200;

export type ParsedServerList = Pick<
  ParsedSubscription,
  'error' | 'servers' | 'skipped' | 'listUrls'
>;

type ConfigBuilder = (
  fields: EntryFields,
) => { config: ServerConfig } | { error: SkipReason; field?: FormField };

/** Panels send a notice as an entry that cannot be a server. Its name is the text. */
const buildSubscriptionConfig: ConfigBuilder = fields =>
  fields.port === '1' ||
  fields.uuid === NIL_UUID ||
  isLocalHost(fields.host?.replace(/[[\]]/g, '') ?? '')
    ? { error: 'placeholder' }
    : buildConfig(fields);

async function parseEntries(
  { entries, listUrls, error }: BodyContent,
  buildEntryConfig: ConfigBuilder,
  options: ProgressOptions,
): Promise<ParsedServerList> {
  const serversByKey = new Map<string, ServerConfig>();
  const skipped: SkippedEntry[] = [];
  let entryNumber = 0;

  function addEntry({ readFields, line }: Entry): void {
    entryNumber += 1;
    const fields = readEntry(readFields);
    const skipEntry = (reason: SkipReason, field?: FormField): void => {
      const name = fields.name?.trim().slice(0, MAX_SKIPPED_NAME_LENGTH);
      const position = line ? { line } : { entryNumber };
      skipped.push({ reason, field, ...(name ? { name } : position) });
    };
    const result = buildEntryConfig(fields);
    if ('error' in result) {
      skipEntry(result.error, result.field);
      return;
    }
    const key = getConfigKey(result.config);
    if (key.length > MAX_LINK_BYTES) {
      skipEntry('link_too_long');
    } else {
      serversByKey.set(key, result.config);
    }
  }

  await processInBatches(entries, ENTRIES_PER_BATCH, addEntry, options);
  if (options.signal?.aborted) {
    return { servers: [], skipped: [], error: 'cancelled' };
  }
  const servers = [...serversByKey.values()];
  const emptyListError = skipped.every(({ reason }) => reason === 'placeholder')
    ? 'empty_subscription'
    : 'no_supported_servers';
  return servers.length > 0
    ? { servers, skipped }
    : { servers, skipped, listUrls, error: error ?? emptyListError };
}

async function parseBody(
  text: string,
  buildEntryConfig: ConfigBuilder,
  { onProgress, signal }: ProgressOptions,
): Promise<{ content: Body; serverList: ParsedServerList }> {
  let decodedFraction = 0;
  const content = await readBody(text, {
    signal,
    onProgress: fraction => {
      decodedFraction = fraction * DECODING_PROGRESS_SHARE;
      onProgress?.(decodedFraction);
    },
  });
  const serverList = await parseEntries(content, buildEntryConfig, {
    signal,
    onProgress: fraction =>
      onProgress?.(decodedFraction + fraction * (1 - decodedFraction)),
  });
  return { content, serverList };
}

/** Parses a file or pasted text, in which no entry counts as a placeholder. */
export async function parseServerList(
  text: string,
  options: ProgressOptions = {},
): Promise<ParsedServerList> {
  return (await parseBody(text, buildConfig, options)).serverList;
}

/** Parses a provider's response. It yields to the event loop and never rejects. */
export async function parseSubscription(
  body: string,
  headers: Record<string, string> = {},
  options: ProgressOptions = {},
): Promise<ParsedSubscription> {
  const { content, serverList } = await parseBody(
    body,
    buildSubscriptionConfig,
    options,
  );
  const notices = await findNoticeEntries(serverList.servers);
  const placeholders = serverList.skipped.filter(
    ({ reason }) => reason === 'placeholder',
  );
  const messages = [...notices, ...placeholders].flatMap(
    ({ name }) => name ?? [],
  );
  const headerList = [...content.headers, ...Object.entries(headers)];
  return {
    ...serverList,
    servers: serverList.servers.filter(config => !notices.has(config)),
    ...parseMetadata(headerList, content.usage),
    providerMessages: [...new Set(messages), ...(content.messages ?? [])],
    ruleOffer:
      buildRuleOffer((await content.readRules?.()) ?? []) ??
      buildRuleOffer(readHappRules(headerList)),
  };
}
