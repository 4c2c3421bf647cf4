import { decodeLongBase64 } from '../../encoding';
import { checkServerCount, MAX_SERVER_COUNT } from '../limits';
import type { Entry } from '../types';
import { listLinkEntries } from './linkLines';

/**
 * Whole lines of base64 that start with a scheme, whose `://` has three encoded
 * forms. After a long line of base64, they are only the rest of another block.
 */
const BASE64_BLOCK =
  /^(?=[\w+/-]{2,16}(?:Oi8v|ovL|6Ly))(?<!^(?!--|__)[\w+/-]{40,}\n)[\w+/\n-]+={0,2}$/gm;

/** Reads the base64 lists that a message or a merged file holds among other lines. */
export async function listBase64BlockEntries(
  document: string,
  signal?: AbortSignal,
): Promise<Entry[]> {
  const lists: string[] = [];
  for (const [block] of document.matchAll(BASE64_BLOCK)) {
    for (const paragraph of block.split(/\n\n+/, MAX_SERVER_COUNT + 1)) {
      lists.push((await decodeLongBase64(paragraph, { signal })) ?? '');
    }
    checkServerCount(lists);
  }
  const text = lists.join('\n');
  const entries = await listLinkEntries(text, signal);
  // A line number of the decoded text would not help to find the entry.
  return entries.map(({ readFields }) => ({ readFields }));
}
