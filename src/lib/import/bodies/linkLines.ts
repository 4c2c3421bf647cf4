import { MAX_SERVER_COUNT } from '../limits';
import { findServerLinks } from '../links/findLinks';
import { readLink } from '../links/readLink';
import { processInBatches } from '../../batches';
import type { BodyContent, EntryReader } from '../types';

const LINES_PER_BATCH = 500;

export function listLineEntries(line: string): EntryReader[] {
  return findServerLinks(line).map(link => () => readLink(link));
}

/** Returns null when `text` holds no link. */
export async function readLinkLines(
  text: string,
  signal?: AbortSignal,
): Promise<BodyContent | null> {
  const entries: EntryReader[] = [];
  await processInBatches(
    text.split(/\n+/).filter(line => line.includes('://')),
    LINES_PER_BATCH,
    line => {
      if (entries.length <= MAX_SERVER_COUNT) {
        listLineEntries(line).forEach(entry => entries.push(entry));
      }
    },
    { signal },
  );
  return entries.length > 0 ? { entries } : null;
}
