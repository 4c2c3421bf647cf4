import {
  type JsonObject,
  readBoolean,
  readJoinedText,
  readObject,
  readText,
} from '../json';
import type { EntryFields, FieldValues } from '../types';
import { readClashXhttpOptions } from './clashXhttp';
import {
  addEarlyData,
  hasCustomHeaders,
  readEchConfigList,
  readHostHeader,
} from './transportOptions';

function readTls(proxy: JsonObject): FieldValues {
  const reality = readObject(proxy['reality-opts']);
  const ech = readObject(proxy['ech-opts']);
  const security = readBoolean(proxy.tls) ? 'tls' : '';
  return {
    security: reality['public-key'] ? 'reality' : security,
    sni: readText(proxy.servername) || readText(proxy.sni),
    alpn: readJoinedText(proxy.alpn),
    clientHelloFingerprint: readText(proxy['client-fingerprint']),
    allowInsecure: readText(proxy['skip-cert-verify']),
    pinnedCertificateSha256: readText(proxy.fingerprint),
    certificateVerifyName: readText(proxy['name-cert-verify']),
    echConfigList: readBoolean(ech.enable)
      ? readEchConfigList(ech.config, ech['query-server-name'])
      : '',
    publicKey: readText(reality['public-key']),
    shortId: readText(reality['short-id']),
  };
}

function readWebSocketOptions(proxy: JsonObject): EntryFields {
  const options = readObject(proxy['ws-opts']);
  const headers = options.headers ?? proxy['ws-headers'];
  return {
    network: readBoolean(options['v2ray-http-upgrade'])
      ? 'httpupgrade'
      : readText(proxy.network),
    path: addEarlyData(
      readText(options.path ?? proxy['ws-path']),
      options['max-early-data'],
      options['early-data-header-name'],
    ),
    hostHeader: readHostHeader(headers),
    hasUnsupportedOption: hasCustomHeaders(headers),
  };
}

function readNetwork(proxy: JsonObject): EntryFields {
  const network = readText(proxy.network).toLowerCase();
  const options = readObject(proxy[`${network}-opts`]);
  switch (network) {
    case 'ws':
    case 'websocket':
    case 'httpupgrade':
      return readWebSocketOptions(proxy);
    case 'grpc':
      return { network, serviceName: readText(options['grpc-service-name']) };
    case 'xhttp':
      return readClashXhttpOptions(options);
    case 'http':
      return {
        network: 'tcp',
        headerType: 'http',
        path: readJoinedText(options.path),
        hostHeader: readHostHeader(options.headers),
      };
    default:
      return { network };
  }
}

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

function readPlugin(proxy: JsonObject): EntryFields {
  const plugin = readText(proxy.plugin);
  const options = readObject(proxy['plugin-opts']);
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
    allowInsecure: readText(options['skip-cert-verify']),
    pinnedCertificateSha256: readText(options.fingerprint),
    hasUnsupportedOption:
      hasCustomHeaders(options.headers) ||
      readBoolean(options['v2ray-http-upgrade']),
  };
}

export function readClashProxy(proxy: JsonObject): EntryFields {
  const protocol = readText(proxy.type).toLowerCase();
  const transport: EntryFields =
    protocol === 'ss'
      ? readPlugin(proxy)
      : { ...readTls(proxy), ...readNetwork(proxy) };
  return {
    protocol,
    name: readText(proxy.name),
    host: readText(proxy.server),
    port: readText(proxy.port),
    portRanges: readText(proxy.ports),
    user: readText(proxy.username),
    password: readText(proxy.password),
    uuid: readText(proxy.uuid),
    method: readText(proxy.cipher),
    encryption: readText(
      protocol === 'vmess' ? proxy.cipher : proxy.encryption,
    ),
    alterId: readText(proxy.alterId),
    flow: readText(proxy.flow),
    obfs: readText(proxy.obfs),
    obfsPassword: readText(proxy['obfs-password']),
    privateKey: readText(proxy['private-key']),
    privateKeyPassphrase: readText(proxy['private-key-passphrase']),
    hostKeys: readJoinedText(proxy['host-key']),
    ...transport,
    hasUnsupportedOption:
      transport.hasUnsupportedOption ||
      Boolean(proxy['dialer-proxy'] || proxy.certificate) ||
      readBoolean(readObject(proxy['ss-opts']).enabled),
  };
}
