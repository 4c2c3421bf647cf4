import JSON5 from 'json5';

import type { PlanUsage } from '../../../types/subscription';
import {
  isObject,
  type JsonObject,
  parseJson,
  readList,
  readObject,
  readText,
} from '../../json';
import { readClashRules } from '../../routing/clashProviderRules';
import { checkServerCount, checkValueCount } from '../limits';
import { parseQuantity } from '../metadata';
import type { BodyContent, Entry } from '../types';
import { listClashEntries, readClashProviders } from './clashBody';
import { listLineEntries } from './linkLines';
import { readOutlineConfig, readSip008Server } from './outline';
import { listSingBoxEntries } from './singBox';
import { listXrayEntries } from './xray';

const VALUE_SEPARATORS = /[,[{]/g;
const UNKNOWN_ITEM: Entry = {
  readFields: () => ({ refusal: 'unrecognized_link' }),
};

/** JSON5 is too slow for a long body, and nobody edits one by hand. */
const MAX_EDITED_JSON_LENGTH = 256_000;

/** Accepts the comments and trailing commas of a configuration that was edited by hand. */
function parseEditedJson(text: string): unknown {
  try {
    return text.length <= MAX_EDITED_JSON_LENGTH
      ? JSON5.parse(text)
      : undefined;
  } catch {
    return undefined;
  }
}

function readSip008Usage(document: JsonObject): PlanUsage {
  const usedBytes = parseQuantity(readText(document.bytes_used));
  const remainingBytes = parseQuantity(readText(document.bytes_remaining));
  return {
    usedBytes,
    totalBytes:
      remainingBytes === undefined
        ? undefined
        : (usedBytes ?? 0) + remainingBytes,
  };
}

/** Returns null when `item` belongs to no known format. */
function readItem(item: unknown): BodyContent | null {
  if (typeof item === 'string') {
    const entries = listLineEntries(item);
    return entries.length > 0 ? { entries } : null;
  }
  const document = readObject(item);
  const isOutbound =
    ('type' in document && ('server' in document || 'peers' in document)) ||
    ('protocol' in document && 'settings' in document);
  if (isOutbound || Array.isArray(document.outbounds ?? document.endpoints)) {
    const lists = isOutbound
      ? [document]
      : [document.outbounds, document.endpoints];
    const outbounds = lists.flatMap(readList).filter(isObject);
    return {
      entries: [
        ...listSingBoxEntries(outbounds),
        ...listXrayEntries(outbounds, readText(document.remarks)),
      ],
    };
  }
  if (Array.isArray(document.proxies) || 'proxy-providers' in document) {
    const { entries, listUrls } = readClashProviders(
      document['proxy-providers'],
    );
    return {
      entries: listClashEntries(document.proxies).concat(entries),
      listUrls,
      readRules: () =>
        readClashRules(readList(document.rules), () =>
          Promise.resolve(readList(document['proxy-groups'])),
        ),
    };
  }
  if (Array.isArray(document.servers)) {
    return {
      entries: checkServerCount(document.servers).map(server => ({
        readFields: () => readSip008Server(readObject(server)),
      })),
    };
  }
  return readOutlineConfig(document);
}

/** Reads links, sing-box, Xray, Clash, Outline or SIP008. Null when `text` is not JSON-like. */
export function readJsonBody(text: string): BodyContent | null {
  // A chat export also starts with `[`, followed by a date.
  if (!/^(\{|\[\s*["{\]])/.test(text)) {
    return null;
  }
  checkValueCount(text, VALUE_SEPARATORS);
  const json = parseJson(text) ?? parseEditedJson(text);
  const items = checkServerCount(readList(json));
  const contents: BodyContent[] = [];
  const entries: Entry[] = [];
  for (const item of items) {
    const content = readItem(item);
    if (content) {
      contents.push(content);
      entries.push(...checkServerCount(content.entries));
    } else if (typeof item !== 'string') {
      entries.push(UNKNOWN_ITEM);
    }
    checkServerCount(entries);
  }
  const isEmpty = /^(\{\s*\}|\[\s*\])$/.test(text);
  if (contents.length === 0) {
    return { entries: [], error: isEmpty ? undefined : 'not_a_subscription' };
  }
  return { ...contents[0], entries, usage: readSip008Usage(readObject(json)) };
}
