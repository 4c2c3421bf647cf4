import type { ServerConfig } from '../../types/server';
import { encodeBase64Url, encodePercent } from '../encoding';
import { DESCRIPTORS } from '../protocols/descriptors';
import { getFieldValues } from '../protocols/fieldValues';
import { formatHostPort } from '../settings/urlInput';
import { listQueryPairs } from './links/queryKeys';
import { formatVmessLink } from './links/vmessLink';

function formatUserinfo(config: ServerConfig): string {
  return DESCRIPTORS[config.protocol].userinfoFields
    .map(field => encodePercent(String(config[field] ?? '')))
    .join(':')
    .replace(/:$/, '');
}

function formatUri(config: ServerConfig, userinfo: string): string {
  const { schemes, hasSlashBeforeQuery } = DESCRIPTORS[config.protocol];
  const query = listQueryPairs(config.protocol, getFieldValues(config))
    .map(([key, value]) => `${key}=${encodePercent(value)}`)
    .join('&');
  return [
    `${schemes[0]}://`,
    userinfo && `${userinfo}@`,
    formatHostPort(config.host, config.port),
    query && `${hasSlashBeforeQuery ? '/?' : '?'}${query}`,
    `#${encodePercent(config.name)}`,
  ].join('');
}

function formatShadowsocksLink(config: ServerConfig): string {
  const { method = '', password = '' } = config;
  // SIP002 forbids base64 userinfo with the 2022 ciphers.
  const userinfo = method.startsWith('2022-')
    ? formatUserinfo(config)
    : encodeBase64Url(`${method}:${password}`);
  const plugin = [config.plugin, config.pluginOptions]
    .filter(Boolean)
    .join(';');
  // `type` and `security` are not part of SIP002, so their defaults are left out.
  const network = config.network === 'tcp' ? undefined : config.network;
  const security = config.security === 'none' ? undefined : config.security;
  return formatUri({ ...config, plugin, network, security }, userinfo);
}

/** Returns the link that `parseLink` reads back as `config`, credentials included. */
export function formatLink(config: ServerConfig): string {
  switch (config.protocol) {
    case 'vmess':
      return formatVmessLink(config);
    case 'shadowsocks':
      return formatShadowsocksLink(config);
    default:
      return formatUri(config, formatUserinfo(config));
  }
}
