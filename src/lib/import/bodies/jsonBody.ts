import JSON5 from 'json5';

import {
  type JsonObject,
  parseJson,
  readList,
  readObject,
  readText,
} from '../json';
import { parseQuantity } from '../metadata';
import type {
  BodyContent,
  EntryReader,
  FieldValues,
  PlanUsage,
} from '../types';
import { readClashProxy } from './clashProxy';
import { listLineEntries } from './linkLines';
import { listSingBoxEntries } from './singBox';
import { listXrayEntries } from './xray';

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

function readSip008Server(server: JsonObject): FieldValues {
  return {
    protocol: 'shadowsocks',
    name: readText(server.remarks) || readText(server.tag),
    host: readText(server.server),
    port: readText(server.server_port),
    method: readText(server.method),
    password: readText(server.password),
    plugin: readText(server.plugin),
    pluginOptions: readText(server.plugin_opts),
    prefix: readText(server.prefix),
  };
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
function listItemEntries(item: unknown): EntryReader[] | null {
  if (typeof item === 'string') {
    const entries = listLineEntries(item);
    return entries.length > 0 ? entries : null;
  }
  const document = readObject(item);
  const isOutbound =
    ('type' in document && 'server' in document) ||
    ('protocol' in document && 'settings' in document);
  if (isOutbound || Array.isArray(document.outbounds)) {
    const outbounds = readList(document.outbounds ?? document).map(readObject);
    return [
      ...listSingBoxEntries(outbounds),
      ...listXrayEntries(outbounds, readText(document.remarks)),
    ];
  }
  if (Array.isArray(document.proxies)) {
    return document.proxies.map(
      proxy => () => readClashProxy(readObject(proxy)),
    );
  }
  if (Array.isArray(document.servers)) {
    return document.servers.map(
      server => () => readSip008Server(readObject(server)),
    );
  }
  return 'server' in document && 'method' in document
    ? [() => readSip008Server(document)]
    : null;
}

/** Reads links, sing-box, Xray, Clash or SIP008. Null when `text` is not JSON-like. */
export function readJsonBody(text: string): BodyContent | null {
  // A chat export also starts with `[`, followed by a date.
  if (!/^(\{|\[\s*["{\]])/.test(text)) {
    return null;
  }
  const json = parseJson(text) ?? parseEditedJson(text);
  const entryLists = readList(json)
    .map(listItemEntries)
    .filter(entries => entries !== null);
  const isEmpty = /^(\{\s*\}|\[\s*\])$/.test(text);
  if (entryLists.length === 0 && !isEmpty) {
    return { entries: [], error: 'not_a_subscription' };
  }
  return {
    entries: entryLists.flat(),
    usage: readSip008Usage(readObject(json)),
  };
}
