import type { ServerConfig } from '../../types/server';
import { isLocalHost } from './address';
import { type Body, readBody } from './bodies/readBody';
import { buildConfig } from './buildConfig';
import { MAX_LINK_BYTES } from './limits';
import { parseMetadata } from './metadata';
import { readEntry } from './readEntry';
import { processInBatches, type ProgressOptions } from '../batches';
import { getConfigKey } from './serverFields';
import type {
  BodyContent,
  EntryFields,
  ParsedSubscription,
  SkippedEntry,
  SkipReason,
} from './types';

const ENTRIES_PER_BATCH = 100;
const BASE64_PROGRESS_SHARE = 0.5;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const MAX_SKIPPED_NAME_LENGTH = 200;

export type ParsedServerList = Pick<
  ParsedSubscription,
  'error' | 'servers' | 'skipped'
>;

type ConfigBuilder = (
  fields: EntryFields,
) => { config: ServerConfig } | { error: SkipReason };

/** Panels send a notice as an entry that cannot be a server. Its name is the text. */
const buildSubscriptionConfig: ConfigBuilder = fields =>
  fields.port === '1' ||
  fields.uuid === NIL_UUID ||
  isLocalHost(fields.host?.replace(/[[\]]/g, '') ?? '')
    ? { error: 'placeholder' }
    : buildConfig(fields);

async function parseEntries(
  { entries, error }: BodyContent,
  buildEntryConfig: ConfigBuilder,
  options: ProgressOptions,
): Promise<ParsedServerList> {
  const serversByKey = new Map<string, ServerConfig>();
  const skipped: SkippedEntry[] = [];

  function addEntry(fields: EntryFields): void {
    const name =
      fields.name?.trim().slice(0, MAX_SKIPPED_NAME_LENGTH) || undefined;
    const result = buildEntryConfig(fields);
    if ('error' in result) {
      skipped.push({ reason: result.error, name });
      return;
    }
    const key = getConfigKey(result.config);
    if (key.length > MAX_LINK_BYTES) {
      skipped.push({ reason: 'link_too_long', name });
    } else {
      serversByKey.set(key, result.config);
    }
  }

  await processInBatches(
    entries,
    ENTRIES_PER_BATCH,
    reader => {
      const fields = readEntry(reader);
      return 'error' in fields
        ? skipped.push({ reason: fields.error })
        : addEntry(fields);
    },
    options,
  );
  if (options.signal?.aborted) {
    return { servers: [], skipped: [], error: 'cancelled' };
  }
  const servers = [...serversByKey.values()];
  return servers.length > 0
    ? { servers, skipped }
    : { servers, skipped, error: error ?? 'empty_subscription' };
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
      decodedFraction = fraction * BASE64_PROGRESS_SHARE;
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
  const messages = serverList.skipped.flatMap(({ reason, name }) =>
    reason === 'placeholder' && name ? [name] : [],
  );
  return {
    ...serverList,
    ...parseMetadata(
      [...content.headers, ...Object.entries(headers)],
      content.usage,
    ),
    providerMessages: [...new Set(messages)],
  };
}
