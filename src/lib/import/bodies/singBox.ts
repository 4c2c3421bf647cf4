import {
  type JsonObject,
  readBoolean,
  readJoinedText,
  readObject,
  readText,
} from '../json';
import type { EntryFields, EntryReader, FieldValues } from '../types';
import {
  addEarlyData,
  hasCustomHeaders,
  readEchConfigList,
  readHostHeader,
} from './transportOptions';

const NON_SERVER_TYPES = ['', 'selector', 'urltest', 'direct', 'block', 'dns'];

function readTls(tls: JsonObject): FieldValues {
  if (!readBoolean(tls.enabled)) {
    return { security: 'none' };
  }
  const reality = readObject(tls.reality);
  const ech = readObject(tls.ech);
  const hasOwnCertificate = Boolean(
    readJoinedText(tls.certificate ?? tls.certificate_public_key_sha256),
  );
  return {
    security: readBoolean(reality.enabled) ? 'reality' : 'tls',
    sni: readText(tls.server_name),
    allowInsecure: String(hasOwnCertificate || readBoolean(tls.insecure)),
    alpn: readJoinedText(tls.alpn),
    clientHelloFingerprint: readText(readObject(tls.utls).fingerprint),
    echConfigList: readBoolean(ech.enabled)
      ? readEchConfigList(ech.config, ech.query_server_name)
      : '',
    publicKey: readText(reality.public_key),
    shortId: readText(reality.short_id),
  };
}

function readTransport(transport: JsonObject): FieldValues {
  return {
    network: readText(transport.type),
    path: addEarlyData(
      readText(transport.path),
      transport.max_early_data,
      transport.early_data_header_name,
    ),
    hostHeader:
      readJoinedText(transport.host) || readHostHeader(transport.headers),
    serviceName: readText(transport.service_name),
    mode: readText(transport.mode),
  };
}

function readOutbound(
  outbound: JsonObject,
  directTags: Set<unknown>,
): EntryFields {
  const obfs = readObject(outbound.obfs);
  const tls = readObject(outbound.tls);
  const transport = readObject(outbound.transport);
  const isChained =
    Boolean(outbound.detour) && !directTags.has(outbound.detour);
  return {
    protocol: readText(outbound.type),
    name: readText(outbound.tag),
    host: readText(outbound.server),
    port: readText(outbound.server_port),
    portRanges: readJoinedText(outbound.server_ports),
    user: readText(outbound.user),
    password: readText(outbound.password),
    uuid: readText(outbound.uuid),
    method: readText(outbound.method),
    encryption: readText(outbound.security ?? outbound.encryption),
    alterId: readText(outbound.alter_id),
    flow: readText(outbound.flow),
    plugin: readText(outbound.plugin),
    pluginOptions: readText(outbound.plugin_opts),
    obfs: readText(obfs.type),
    obfsPassword: readText(obfs.password),
    privateKey: readJoinedText(outbound.private_key, '\n'),
    privateKeyPassphrase: readText(outbound.private_key_passphrase),
    hostKeys: readJoinedText(outbound.host_key),
    hasUnsupportedOption:
      isChained ||
      hasCustomHeaders(transport.headers) ||
      Boolean(tls.client_certificate),
    ...readTls(tls),
    ...readTransport(transport),
  };
}

export function listSingBoxEntries(outbounds: JsonObject[]): EntryReader[] {
  const directTags = new Set(
    outbounds.filter(({ type }) => type === 'direct').map(({ tag }) => tag),
  );
  return outbounds
    .filter(({ type }) => !NON_SERVER_TYPES.includes(readText(type)))
    .map(outbound => () => readOutbound(outbound, directTags));
}
