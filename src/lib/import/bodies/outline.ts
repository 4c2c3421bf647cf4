import {
  isObject,
  type JsonObject,
  readList,
  readObject,
  readText,
} from '../../json';
import { parseUrlInput } from '../../settings/urlInput';
import { MAX_LINK_BYTES } from '../limits';
import { splitAuthority } from '../links/linkParts';
import { readLink } from '../links/readLink';
import type { BodyContent, EntryFields } from '../types';
import { createYamlParser } from '../yaml/parseYaml';

const TOP_LEVEL_KEY = /^(transport|error|secret|server_port) *:/m;
const MAX_MESSAGE_LENGTH = 1000;
const MAX_OPTION_COUNT = 16;

export function readSip008Server(server: JsonObject): EntryFields {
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

/** Reads `host:port`, or its long form with `$type: dial`. */
function readDialEndpoint(endpoint: unknown): EntryFields {
  const { address = endpoint, dialer, $type = 'dial' } = readObject(endpoint);
  const { host, port } = splitAuthority(readText(address));
  return dialer || $type !== 'dial'
    ? { refusal: 'unsupported_transport' }
    : { host, port };
}

function readEndpoint(value: unknown): EntryFields {
  const { $type, url, endpoint } = readObject(value);
  if ($type !== 'websocket') {
    return readDialEndpoint(value);
  }
  const parsedUrl = parseUrlInput(readText(url).replace(/^ws/i, 'http'));
  if (!parsedUrl) {
    return { refusal: 'invalid_host' };
  }
  const { isSecure, origin, path } = parsedUrl;
  const { host, port } = splitAuthority(origin.replace(/^\w+:\/\//, ''));
  return {
    host,
    port: port || (isSecure ? '443' : '80'),
    network: 'ws',
    path,
    security: isSecure ? 'tls' : 'none',
    ...(endpoint
      ? { ...readDialEndpoint(endpoint), hostHeader: host, sni: host }
      : {}),
  };
}

/** Reads the TCP half of a transport. UDP uses the same server. */
function readTransport(value: unknown): EntryFields {
  if (typeof value === 'string') {
    return readLink(value);
  }
  const transport = readObject(value);
  switch (transport.$type ?? 'shadowsocks') {
    case 'tcpudp':
      return readTransport(transport.tcp);
    case 'first-supported':
      return (
        readList(transport.options)
          .slice(0, MAX_OPTION_COUNT)
          .map(readTransport)
          .find(({ refusal }) => !refusal) ?? {
          refusal: 'unsupported_transport',
        }
      );
    case 'shadowsocks':
      return 'server' in transport
        ? readSip008Server(transport)
        : {
            protocol: 'shadowsocks',
            method: readText(transport.cipher),
            password: readText(transport.secret),
            prefix: readText(transport.prefix),
            ...readEndpoint(transport.endpoint),
          };
    default:
      return { refusal: 'unsupported_transport' };
  }
}

/** Reads an Outline access key or its error. Returns null for any other document. */
export function readOutlineConfig(document: JsonObject): BodyContent | null {
  const { message, details } = readObject(document.error);
  if (message) {
    return {
      entries: [],
      messages: [message, details]
        .map(text => readText(text).slice(0, MAX_MESSAGE_LENGTH))
        .filter(Boolean),
    };
  }
  const isBareTransport =
    ('endpoint' in document && 'secret' in document) ||
    ('server' in document && 'method' in document);
  const transport = isBareTransport ? document : document.transport;
  return isObject(transport) || readText(transport).startsWith('ss://')
    ? { entries: [{ readFields: () => readTransport(transport) }] }
    : null;
}

export function readOutlineBody(text: string): BodyContent | null {
  if (text.length > MAX_LINK_BYTES || !TOP_LEVEL_KEY.test(text)) {
    return null;
  }
  const document = createYamlParser()(text);
  return document === undefined && text.includes('$type:')
    ? { entries: [{ readFields: () => ({ refusal: 'unrecognized_link' }) }] }
    : readOutlineConfig(readObject(document));
}
