import {
  type JsonObject,
  readBoolean,
  readJoinedText,
  readObject,
  readText,
} from '../../json';
import type { FieldValues } from '../../protocols/types';
import { appendMasks } from '../masks';
import type { EntryFields, Entry } from '../types';
import {
  addEarlyData,
  readCustomHeaders,
  readEchConfigList,
  readHostHeader,
} from './transportOptions';
import { readSingBoxWireGuard } from './wireGuard';

const NON_SERVER_TYPES = ['', 'selector', 'urltest', 'direct', 'block', 'dns'];

/** sing-box states no sizes, so these are v2rayNG's defaults. */
function readFragment(tls: JsonObject): JsonObject | undefined {
  const splitsSegments = readBoolean(tls.fragment);
  const splitsRecords = readBoolean(tls.record_fragment);
  if (!splitsSegments && !splitsRecords) {
    return undefined;
  }
  return {
    packets: splitsRecords ? 'tlshello' : '1-1',
    length: '50-100',
    // Without a delay, the records share one TCP segment.
    interval: splitsSegments ? '10-20' : '0',
  };
}

function readTls(tls: JsonObject): FieldValues {
  if (!readBoolean(tls.enabled)) {
    return { security: 'none' };
  }
  const reality = readObject(tls.reality);
  const ech = readObject(tls.ech);
  const hasOwnCertificate = Boolean(
    readJoinedText(
      tls.certificate ??
        tls.certificate_sha256 ??
        tls.certificate_public_key_sha256,
    ),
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
    finalMask: appendMasks('', { fragment: readFragment(tls) }),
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
    headers: readCustomHeaders(transport.headers),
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
    hasUnsupportedOption: isChained || Boolean(tls.client_certificate),
    ...readTls(tls),
    ...readTransport(transport),
    ...(outbound.type === 'wireguard' && readSingBoxWireGuard(outbound)),
  };
}

export function listSingBoxEntries(outbounds: JsonObject[]): Entry[] {
  const directTags = new Set(
    outbounds.filter(({ type }) => type === 'direct').map(({ tag }) => tag),
  );
  return outbounds
    .filter(({ type }) => !NON_SERVER_TYPES.includes(readText(type)))
    .map(outbound => ({
      readFields: () => readOutbound(outbound, directTags),
    }));
}
