import { yieldToEventLoop } from '../../batches';
import { MAX_SERVER_COUNT } from '../limits';
import { findServerLinks } from '../links/findLinks';
import { readLink } from '../links/readLink';
import { iterateLinkLines } from '../links/wrappedLines';
import type { Entry } from '../types';

const LINES_PER_BATCH = 500;

export function listLineEntries(text: string, line?: number): Entry[] {
  return findServerLinks(text).map(link => ({
    line,
    readFields: () => readLink(link),
  }));
}

export async function listLinkEntries(
  document: string,
  signal?: AbortSignal,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  let lineCount = 0;
  for (const { text, line } of iterateLinkLines(document)) {
    listLineEntries(text, line).forEach(entry => entries.push(entry));
    if (entries.length > MAX_SERVER_COUNT || signal?.aborted) {
      break;
    }
    lineCount += 1;
    if (lineCount % LINES_PER_BATCH === 0) {
      await yieldToEventLoop();
    }
  }
  return entries;
}
