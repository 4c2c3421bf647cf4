import {
  type JsonObject,
  readBoolean,
  readJoinedText,
  readObject,
  readText,
} from '../../json';
import type { FieldValues } from '../../protocols/types';
import type { EntryFields } from '../types';
import { readClashXhttpOptions } from './clashXhttp';
import { readPluginOptions } from './pluginOptions';
import {
  addEarlyData,
  readCustomHeaders,
  readEchConfigList,
  readHostHeader,
} from './transportOptions';
import { readClashWireGuard } from './wireGuard';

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
    pinnedCertificateSha256: readText(
      proxy.fingerprint ?? proxy['server-cert-fingerprint'],
    ),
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
    headers: readCustomHeaders(headers),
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

export function readClashProxy(proxy: JsonObject): EntryFields {
  const protocol = readText(proxy.type).toLowerCase();
  const transport: EntryFields =
    protocol === 'ss'
      ? readPluginOptions(
          readText(proxy.plugin),
          readObject(proxy['plugin-opts']),
        )
      : { ...readTls(proxy), ...readNetwork(proxy) };
  return {
    protocol,
    name: readText(proxy.name),
    host: readText(proxy.server),
    port: readText(proxy.port),
    portRanges: readText(proxy.ports),
    user: readText(proxy.username ?? proxy.user),
    password: readText(proxy.password ?? proxy.auth),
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
    ...(protocol === 'wireguard' && readClashWireGuard(proxy)),
    hasUnsupportedOption:
      transport.hasUnsupportedOption ||
      Boolean(proxy['dialer-proxy'] || proxy.certificate) ||
      readBoolean(readObject(proxy['ss-opts']).enabled),
  };
}
