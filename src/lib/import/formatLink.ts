import type { ServerConfig } from '../../types/server';
import { formatHostPort } from '../settings/urlInput';
import { encodeBase64, encodeBase64Url, encodePercent } from './encoding';
import {
  defineKey,
  getUriKeys,
  HYSTERIA_KEYS,
  listQueryPairs,
  type QueryKeys,
  SSH_KEYS,
  VMESS_JSON_KEYS,
} from './links/queryKeys';
import { getFieldValues } from './serverFields';

function formatUri(
  scheme: string,
  userinfo: string,
  config: ServerConfig,
  queryKeys: QueryKeys,
): string {
  const query = listQueryPairs(getFieldValues(config), queryKeys)
    .map(([key, value]) => `${key}=${encodePercent(value)}`)
    .join('&');
  // SIP002 and the Hysteria2 URI scheme put a slash before the query.
  const querySeparator = scheme === 'ss' || scheme === 'hysteria2' ? '/?' : '?';
  return [
    `${scheme}://`,
    userinfo && `${userinfo}@`,
    formatHostPort(config.host, config.port),
    query && `${querySeparator}${query}`,
    `#${encodePercent(config.name)}`,
  ].join('');
}

function formatVmessLink(config: ServerConfig): string {
  const values = getFieldValues({
    ...config,
    headerType: config.headerType ?? config.mode ?? 'none',
    path: config.serviceName ?? config.path,
  });
  const json = {
    v: '2',
    ...Object.fromEntries(listQueryPairs(values, VMESS_JSON_KEYS)),
  };
  return `vmess://${encodeBase64(JSON.stringify(json))}`;
}

function formatShadowsocksLink(config: ServerConfig): string {
  const { method = '', password = '' } = config;
  // SIP002 forbids base64 userinfo with the 2022 ciphers.
  const userinfo = method.startsWith('2022-')
    ? `${method}:${encodePercent(password)}`
    : encodeBase64Url(`${method}:${password}`);
  const plugin = [config.plugin, config.pluginOptions]
    .filter(Boolean)
    .join(';');
  // `type` and `security` are not part of SIP002, so their defaults are left out.
  const network = config.network === 'tcp' ? undefined : config.network;
  const security = config.security === 'none' ? undefined : config.security;
  return formatUri('ss', userinfo, { ...config, plugin, network, security }, [
    defineKey('plugin', 'plugin'),
    ...getUriKeys(config.network),
  ]);
}

function formatSshLink(config: ServerConfig): string {
  const user = encodePercent(config.user ?? '');
  const userinfo = config.password
    ? `${user}:${encodePercent(config.password)}`
    : user;
  const hostKeys = config.hostKeys?.replaceAll('\n', ',');
  return formatUri('ssh', userinfo, { ...config, hostKeys }, SSH_KEYS);
}

/** Returns the link that `parseLink` reads back as `config`, credentials included. */
export function formatLink(config: ServerConfig): string {
  const { protocol, uuid = '', password = '', network } = config;
  switch (protocol) {
    case 'vless':
      return formatUri(
        protocol,
        encodePercent(uuid),
        config,
        getUriKeys(network),
      );
    case 'trojan':
      return formatUri(
        protocol,
        encodePercent(password),
        config,
        getUriKeys(network),
      );
    case 'hysteria2':
      return formatUri(
        protocol,
        encodePercent(password),
        config,
        HYSTERIA_KEYS,
      );
    case 'vmess':
      return formatVmessLink(config);
    case 'shadowsocks':
      return formatShadowsocksLink(config);
    case 'ssh':
      return formatSshLink(config);
  }
}
