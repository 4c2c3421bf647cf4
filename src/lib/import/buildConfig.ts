import {
  NETWORKS,
  type Protocol,
  PROTOCOLS,
  type ServerConfig,
} from '../../types/server';
import { parsePort } from '../diagnostics/hostInput';
import { parseInteger } from '../digits';
import { formatHostPort } from '../settings/urlInput';
import { parseHost, parsePortRanges } from './address';
import { parsePrivateKey } from './privateKey';
import {
  CONFIG_FIELDS,
  DEFAULT_PORTS,
  getDefaultPath,
  getNetworkModes,
  HYSTERIA_OBFUSCATIONS,
  isFieldApplicable,
  PROTOCOL_SECURITY_LAYERS,
  SHADOWSOCKS_METHODS,
  SHADOWSOCKS_PLUGINS,
} from './serverFields';
import { parseBoolean, trimBlanks, truncateAt } from './text';
import type {
  ConfigField,
  EntryFields,
  LinkErrorCode,
  LinkResult,
} from './types';

export const MAX_ALTER_ID = 65_535;

const KEYWORD_ALIASES = new Map([
  ['ss', 'shadowsocks'],
  ['hy2', 'hysteria2'],
  ['raw', 'tcp'],
  ['websocket', 'ws'],
  ['splithttp', 'xhttp'],
  ['simple-obfs', 'obfs-local'],
  ['chacha20-poly1305', 'chacha20-ietf-poly1305'],
  ['xchacha20-poly1305', 'xchacha20-ietf-poly1305'],
]);

/** Whitespace at the ends of these fields is significant. */
const VERBATIM_FIELDS: ConfigField[] = [
  'password',
  'obfsPassword',
  'privateKeyPassphrase',
  'prefix',
];

export function trimFieldValue(field: ConfigField, text: string): string {
  return VERBATIM_FIELDS.includes(field) ? text : trimBlanks(text);
}

function normalizeKeyword(text = ''): string {
  const keyword = text.trim().toLowerCase();
  return KEYWORD_ALIASES.get(keyword) ?? keyword;
}

function normalizeOptionalKeyword(text?: string): string {
  const keyword = normalizeKeyword(text);
  return keyword === 'none' ? '' : keyword;
}

/** Resolves aliases and defaults. */
function normalizeFields(fields: EntryFields, protocol: Protocol): EntryFields {
  const network = normalizeOptionalKeyword(fields.network) || 'tcp';
  const mode = normalizeKeyword(fields.mode);
  // Object.assign is several times as fast as spread syntax on entries of many shapes.
  const values = Object.assign({}, fields, {
    protocol,
    network,
    security:
      normalizeKeyword(fields.security) ||
      PROTOCOL_SECURITY_LAYERS[protocol][0],
    encryption:
      trimBlanks(fields.encryption ?? '') ||
      (protocol === 'vmess' ? 'auto' : 'none'),
    method: normalizeKeyword(fields.method),
    mode: getNetworkModes(network).includes(mode) ? mode : '',
    headerType: normalizeKeyword(fields.headerType) === 'http' ? 'http' : '',
    plugin: normalizeOptionalKeyword(fields.plugin),
    obfs: normalizeOptionalKeyword(fields.obfs),
    alterId: fields.alterId || '0',
    allowInsecure: fields.allowInsecure || '0',
    port:
      fields.port ||
      truncateAt(fields.portRanges ?? '', /\D/) ||
      DEFAULT_PORTS[protocol],
  });
  values.path = trimBlanks(fields.path ?? '') || getDefaultPath(values);
  // Hysteria2 is always QUIC with TLS, whatever a panel writes in these keys.
  return protocol === 'hysteria2'
    ? { ...values, network: 'tcp', headerType: '', security: 'tls' }
    : values;
}

function isTransportSupported(
  values: EntryFields,
  protocol: Protocol,
): boolean {
  const isAllowed = (
    field: ConfigField,
    allowedValues: readonly string[],
  ): boolean =>
    !values[field] ||
    !isFieldApplicable(field, values) ||
    allowedValues.includes(values[field]);

  return (
    !values.hasUnsupportedOption &&
    (values.network === 'tcp' || isFieldApplicable('network', values)) &&
    (values.security === 'none' || isFieldApplicable('security', values)) &&
    PROTOCOL_SECURITY_LAYERS[protocol].some(
      layer => layer === values.security,
    ) &&
    isAllowed('network', NETWORKS) &&
    isAllowed('plugin', SHADOWSOCKS_PLUGINS) &&
    isAllowed('obfs', HYSTERIA_OBFUSCATIONS)
  );
}

function findFieldError(
  values: EntryFields,
  protocol: Protocol,
): LinkErrorCode | null {
  if (isFieldApplicable('uuid', values) && !trimBlanks(values.uuid ?? '')) {
    return 'missing_uuid';
  }
  if (
    (protocol === 'trojan' || protocol === 'shadowsocks') &&
    !values.password
  ) {
    return 'missing_password';
  }
  if (
    protocol === 'shadowsocks' &&
    !SHADOWSOCKS_METHODS.includes(values.method ?? '')
  ) {
    return 'unsupported_cipher';
  }
  return isTransportSupported(values, protocol)
    ? null
    : 'unsupported_transport';
}

/** Returns the typed value of `field`. Null and an empty string mean absent. */
function convertField(
  field: ConfigField,
  text: string,
): string | number | boolean | null {
  switch (field) {
    case 'alterId':
      return parseInteger(text, 0, MAX_ALTER_ID) ?? 0;
    case 'allowInsecure':
      return parseBoolean(text);
    case 'alpn':
      return text
        .split(/[\s,]+/)
        .filter(Boolean)
        .join(',');
    case 'clientHelloFingerprint':
      return text.toLowerCase();
    case 'connectionPool':
      return text === 'on' || text === 'off' ? text : null;
    case 'host':
      return parseHost(text);
    case 'hostKeys':
      return text
        .split(/[\r\n,]/)
        .map(trimBlanks)
        .filter(Boolean)
        .join('\n');
    case 'port':
    case 'udpgwPort':
      return parsePort(text);
    case 'portRanges':
      return parsePortRanges(text);
    case 'privateKey':
      return parsePrivateKey(text) ?? text;
    default:
      return text;
  }
}

function convertFields(values: EntryFields): Partial<ServerConfig> {
  const config: Record<string, unknown> = {};
  for (const field of CONFIG_FIELDS) {
    const text = values[field];
    const value =
      text && isFieldApplicable(field, values)
        ? convertField(field, trimFieldValue(field, text))
        : null;
    if (value !== null && value !== '') {
      config[field] = value;
    }
  }
  return config;
}

/**
 * Applies the aliases, defaults and checks that every format shares, and omits
 * the fields that have no effect on this kind of server.
 */
export function buildConfig(fields: EntryFields): LinkResult {
  const protocolName = normalizeKeyword(fields.protocol);
  const protocol = PROTOCOLS.find(candidate => candidate === protocolName);
  if (!protocol) {
    return { error: 'unsupported_protocol' };
  }
  const values = normalizeFields(fields, protocol);

  const config = convertFields(values);
  const { host, port } = config;
  if (!host) {
    return { error: 'invalid_host' };
  }
  if (
    !port ||
    (protocol === 'hysteria2' && values.portRanges && !config.portRanges)
  ) {
    return { error: 'invalid_port' };
  }
  const error = findFieldError(values, protocol);
  if (error) {
    return { error };
  }
  const name = config.name ?? formatHostPort(host, port);
  return { config: Object.assign(config, { protocol, name, host, port }) };
}
