import type { Protocol } from '../../../types/server';
import { decodeBase64 } from '../../encoding';
import { isObject, parseJson, readObject } from '../../json';
import type { FieldValues } from '../../protocols/types';
import { parseBoolean, splitAtFirst } from '../../text';
import { readPluginOptions } from '../bodies/pluginOptions';
import { readCustomHeaders, readHostHeader } from '../bodies/transportOptions';
import { normalizeKey, type Query } from './linkParts';

const XTLS_FLOWS = ['', 'xtls-rprx-direct', 'xtls-rprx-vision'];
/** Each is a query key, with the plugin's options as base64 JSON. */
const PLUGIN_KEYS = ['v2ray-plugin', 'shadow-tls', 'gost', 'kcptun', 'cloak'];

/** `hostText` is a hostname or a JSON object of headers. */
function readTransport(name: string, hostText = '', path = ''): FieldValues {
  const headers = parseJson(hostText);
  return {
    ...(name === 'http'
      ? { network: 'tcp', headerType: 'http' }
      : { network: name }),
    path,
    serviceName: path,
    hostHeader: isObject(headers) ? readHostHeader(headers) : hostText,
    headers: readCustomHeaders(headers),
  };
}

/** The transport is named in the options of `plugin`, in `obfs`, or by subconverter's `ws=1`. */
function readObfuscation(query: Query): FieldValues {
  const plugin = query.get('plugin') ?? '';
  if (plugin.includes('obfs=websocket') && !plugin.startsWith('v2ray-plugin')) {
    const options = new Map(
      plugin.split(';').map(option => splitAtFirst(option, '=')),
    );
    return {
      ...readTransport('ws', options.get('obfs-host'), options.get('obfs-uri')),
      plugin: '',
    };
  }
  const obfs = parseBoolean(query.get('ws')) ? 'ws' : query.get('obfs');
  return obfs && (query.get('type') ?? 'none') === 'none'
    ? readTransport(
        obfs,
        query.get('obfsparam') ?? query.get('host'),
        query.get('path') ?? query.get('wspath'),
      )
    : {};
}

function readSecurity(query: Query): FieldValues {
  if (query.has('security') || !parseBoolean(query.get('tls'))) {
    return {};
  }
  return {
    security: query.has('pbk') ? 'reality' : 'tls',
    flow: query.get('flow') ?? XTLS_FLOWS[Number(query.get('xtls'))],
    clientHelloFingerprint: query.get('fp') ?? query.get('fingerprint'),
  };
}

function readShadowsocksPlugin(query: Query): FieldValues | null {
  const plugin = PLUGIN_KEYS.find(key => query.has(normalizeKey(key)));
  if (plugin) {
    const options = parseJson(
      decodeBase64(query.get(normalizeKey(plugin)) ?? '') ?? '',
    );
    return readPluginOptions(plugin, readObject(options));
  }
  const mode = query.get('obfs');
  return mode === 'http' || mode === 'tls'
    ? readPluginOptions('obfs', { mode, host: query.get('obfsparam') })
    : null;
}

/** Returns the fields that `query` states with Shadowrocket's keys. */
export function readShadowrocketKeys(
  protocol: Protocol,
  query: Query,
): FieldValues | null {
  const readStream = (): FieldValues =>
    Object.assign(readObfuscation(query), readSecurity(query));
  switch (protocol) {
    case 'vless':
    case 'vmess':
    case 'trojan':
      return readStream();
    case 'shadowsocks':
      return readShadowsocksPlugin(query) ?? readStream();
    default:
      return null;
  }
}
