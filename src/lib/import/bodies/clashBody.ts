import { FAILSAFE_SCHEMA, load, mergeTag, nullCoreTag } from 'js-yaml';

import { isObject, readList } from '../json';
import { MAX_BODY_BYTES, MAX_SERVER_COUNT } from '../limits';
import { truncateAt } from '../text';
import type {
  BodyContent,
  EntryFields,
  EntryReader,
  LinkError,
} from '../types';
import { readClashProxy } from './clashProxy';

const PROXIES_KEY = /^["']?proxies["']? *:/m;
const PROXIES_BLOCK_START = /^proxies: *(?:#.*)?\n/m;
const TOP_LEVEL_KEY = /^[^\s#\]}-]/m;
const ALIAS = /[\s[{,]\*\S/;
/** Fewer bytes than any key or list item takes in YAML text. */
const MIN_BYTES_PER_NODE = 4;
const MAX_MERGED_KEYS_PER_SERVER = 50;

const ITEMS_PER_PARSE = 100;

const LOAD_OPTIONS = {
  // Scalars stay strings, so that `00123456` and `12e345` keep their text.
  schema: FAILSAFE_SCHEMA.withTags(mergeTag, nullCoreTag),
  maxTotalMergeKeys: MAX_SERVER_COUNT * MAX_MERGED_KEYS_PER_SERVER,
  // The last of several equal keys wins.
  json: true,
};

/** Returns undefined when `text` is not YAML. */
function parseYaml(text: string): unknown {
  try {
    // subconverter marks numeric passwords with this non-standard tag.
    return load(text.replaceAll(': !<str> ', ': !!str '), LOAD_OPTIONS);
  } catch {
    return undefined;
  }
}

function readProxy(proxy: unknown): EntryFields | LinkError {
  return isObject(proxy)
    ? readClashProxy(proxy)
    : { error: 'unrecognized_link' };
}

/** Returns whether `root`, with every alias written out, exceeds MAX_BODY_BYTES. */
function exceedsLimitWhenExpanded(root: unknown): boolean {
  const pendingNodes = [root];
  let byteCount = 0;
  while (pendingNodes.length > 0 && byteCount <= MAX_BODY_BYTES) {
    const node = pendingNodes.pop();
    if (typeof node === 'string') {
      byteCount += node.length;
    } else {
      const children = isObject(node)
        ? Object.entries(node).flat()
        : readList(node);
      byteCount += children.length * MIN_BYTES_PER_NODE;
      children.forEach(child => pendingNodes.push(child));
    }
  }
  return byteCount > MAX_BODY_BYTES;
}

/**
 * Returns the YAML text of each proxy, so that a long list is parsed in batches
 * and a syntax error fails one entry. Returns null unless `proxies` is a block
 * sequence without aliases.
 */
function splitProxies(text: string): string[] | null {
  const start = PROXIES_BLOCK_START.exec(text);
  if (!start) {
    return null;
  }
  const block = truncateAt(
    text.slice(start.index + start[0].length),
    TOP_LEVEL_KEY,
  );
  const firstItem = /^ *-(?=\s)/m.exec(block);
  if (!firstItem || ALIAS.test(block)) {
    return null;
  }
  const indentWidth = firstItem[0].length - 1;
  return block
    .slice(firstItem.index)
    .split(new RegExp(`\\n(?= {${indentWidth}}-\\s)`), MAX_SERVER_COUNT + 1);
}

/** Parses `items` in one call, and one by one only when some are malformed. */
function parseItems(items: string[]): unknown[] {
  const proxies = readList(parseYaml(items.join('\n')));
  return proxies.length === items.length
    ? proxies
    : items.map(item => readList(parseYaml(item))[0]);
}

function listItemEntries(items: string[]): EntryReader[] {
  const entries: EntryReader[] = [];
  for (let start = 0; start < items.length; start += ITEMS_PER_PARSE) {
    const batch = items.slice(start, start + ITEMS_PER_PARSE);
    let proxies: unknown[] | undefined;
    batch.forEach((_, index) =>
      entries.push(() => {
        proxies ??= parseItems(batch);
        return readProxy(proxies[index]);
      }),
    );
  }
  return entries;
}

/** Returns null when `text` is not a YAML document with a top-level `proxies` list. */
export function readClashBody(text: string): BodyContent | null {
  if (!PROXIES_KEY.test(text)) {
    return null;
  }
  const items = splitProxies(text);
  if (items) {
    return {
      entries: listItemEntries(items),
    };
  }
  const document = parseYaml(text);
  if (!isObject(document) || typeof document.proxies === 'string') {
    return null;
  }
  if (exceedsLimitWhenExpanded(document.proxies)) {
    return { entries: [], error: 'body_too_large' };
  }
  return {
    entries: readList(document.proxies).map(proxy => () => readProxy(proxy)),
  };
}
