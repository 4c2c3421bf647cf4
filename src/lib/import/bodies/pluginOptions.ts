import { type JsonObject, readBoolean, readText } from '../../json';
import type { EntryFields } from '../types';
import { readCustomHeaders, readHostHeader } from './transportOptions';

/** Returns SIP003 options. True is an option without a value; false and '' are omitted. */
function formatPluginOptions(
  options: Record<string, string | boolean>,
): string {
  return Object.entries(options)
    .filter(([, value]) => value)
    .map(([key, value]) =>
      typeof value === 'string'
        ? `${key}=${value.replace(/[\\;=]/g, '\\$&')}`
        : key,
    )
    .join(';');
}

/** Reads a Shadowsocks plugin's options as Clash and Shadowrocket write them. */
export function readPluginOptions(
  plugin: string,
  options: JsonObject,
): EntryFields {
  const mode = readText(options.mode);
  const host = readText(options.host);
  if (plugin !== 'v2ray-plugin') {
    return {
      plugin: plugin === 'obfs' ? 'obfs-local' : plugin,
      pluginOptions: formatPluginOptions({ obfs: mode, 'obfs-host': host }),
    };
  }
  return {
    plugin,
    pluginOptions: formatPluginOptions({
      mode: mode !== 'websocket' && mode,
      tls: readBoolean(options.tls),
      host: host || readHostHeader(options.headers),
      path: readText(options.path),
      mux: 'mux' in options && !readBoolean(options.mux) && '0',
    }),
    allowInsecure: readText(
      options['skip-cert-verify'] ?? options.allowInsecure,
    ),
    pinnedCertificateSha256: readText(options.fingerprint),
    headers: readCustomHeaders(options.headers),
    hasUnsupportedOption: readBoolean(options['v2ray-http-upgrade']),
  };
}
