import {
  type JsonObject,
  readBoolean,
  readJoinedText,
  readJsonText,
  readList,
  readObject,
  readText,
} from '../../json';
import type { FieldValues } from '../../protocols/types';
import { checkServerCount } from '../limits';
import { appendMasks, type FreedomSettings } from '../masks';
import type { EntryFields, Entry } from '../types';
import {
  addEarlyData,
  readCustomHeaders,
  readHostHeader,
} from './transportOptions';
import { readXrayWireGuard } from './wireGuard';

const NON_SERVER_PROTOCOLS = [
  '',
  'freedom',
  'direct',
  'blackhole',
  'block',
  'dns',
  'loopback',
];

function readSecurity(stream: JsonObject): FieldValues {
  const security = readText(stream.security).toLowerCase() || 'none';
  const settings = readObject(stream[`${security}Settings`]);
  return {
    security,
    sni: readText(settings.serverName),
    clientHelloFingerprint: readText(settings.fingerprint),
    cipherSuites: readText(settings.cipherSuites),
    alpn: readJoinedText(settings.alpn),
    allowInsecure: readText(settings.allowInsecure),
    pinnedCertificateSha256: readJoinedText(settings.pinnedPeerCertSha256),
    certificateVerifyName: readJoinedText(
      settings.verifyPeerCertByName ?? settings.verifyPeerCertInNames,
    ),
    echConfigList: readText(settings.echConfigList),
    publicKey: readText(settings.password) || readText(settings.publicKey),
    shortId: readText(settings.shortId),
    spiderX: readText(settings.spiderX),
    mldsa65VerifyKey: readText(settings.mldsa65Verify),
  };
}

function readTcpSettings(settings: JsonObject): FieldValues {
  const header = readObject(settings.header);
  const request = readObject(header.request);
  return {
    headerType: readText(header.type),
    path: readJoinedText(request.path),
    hostHeader: readHostHeader(request.headers),
  };
}

function readUpgradeSettings(settings: JsonObject): FieldValues {
  return {
    path: addEarlyData(
      readText(settings.path),
      settings.maxEarlyData,
      settings.earlyDataHeaderName,
    ),
    hostHeader: readText(settings.host) || readHostHeader(settings.headers),
    headers: readCustomHeaders(settings.headers),
  };
}

function readGrpcSettings(settings: JsonObject): FieldValues {
  return {
    serviceName: readText(settings.serviceName),
    hostHeader: readText(settings.authority),
    mode: readBoolean(settings.multiMode) ? 'multi' : '',
  };
}

function readXhttpSettings({
  path,
  host,
  mode,
  extra,
  ...options
}: JsonObject): FieldValues {
  // Xray refuses a Host entry among the XHTTP headers.
  const headers = Object.entries(readObject(options.headers)).filter(
    ([name]) => name.toLowerCase() !== 'host',
  );
  return {
    path: readText(path),
    hostHeader: readText(host) || readHostHeader(options.headers),
    mode: readText(mode),
    xhttpOptions: readJsonText(
      extra ?? {
        ...options,
        headers: headers.length > 0 ? Object.fromEntries(headers) : undefined,
      },
    ),
  };
}

function readNetworkSettings(stream: JsonObject, network: string): FieldValues {
  switch (network) {
    case 'ws':
    case 'websocket':
      return readUpgradeSettings(readObject(stream.wsSettings));
    case 'httpupgrade':
      return readUpgradeSettings(readObject(stream.httpupgradeSettings));
    case 'grpc':
      return readGrpcSettings(readObject(stream.grpcSettings));
    case 'xhttp':
    case 'splithttp':
      return readXhttpSettings(
        readObject(stream.xhttpSettings ?? stream.splithttpSettings),
      );
    case 'hysteria':
      return {
        protocol: 'hysteria2',
        password: readText(readObject(stream.hysteriaSettings).auth),
      };
    default:
      return readTcpSettings(
        readObject(stream.rawSettings ?? stream.tcpSettings),
      );
  }
}

function listServers({ settings }: JsonObject): unknown[] {
  const { vnext, servers } = readObject(settings);
  const listedServers = readList(vnext ?? servers);
  return listedServers.length > 0 ? listedServers : [settings];
}

function readOutbound(
  outbound: JsonObject,
  server: JsonObject,
  remarks: string,
  directSettingsByTag: Map<unknown, FreedomSettings>,
): EntryFields {
  const settings = readObject(outbound.settings);
  const user = readObject(readList(server.users)[0] ?? server);
  const stream = readObject(outbound.streamSettings);
  const network = readText(stream.method ?? stream.network).toLowerCase();
  const dialerTag =
    readObject(stream.sockopt).dialerProxy ||
    readObject(outbound.proxySettings).tag;
  const dialerSettings = dialerTag ? directSettingsByTag.get(dialerTag) : {};
  return {
    protocol: readText(outbound.protocol),
    name: remarks || readText(outbound.tag),
    host: readText(server.address),
    port: readText(server.port),
    password: readText(server.password),
    method: readText(server.method),
    uuid: readText(user.id),
    flow: readText(user.flow),
    encryption: readText(
      outbound.protocol === 'vmess' ? user.security : user.encryption,
    ),
    alterId: readText(user.alterId),
    network,
    finalMask: appendMasks(
      readJsonText(stream.finalmask),
      dialerSettings ?? {},
    ),
    ...readSecurity(stream),
    ...readNetworkSettings(stream, network),
    ...(outbound.protocol === 'wireguard' && readXrayWireGuard(settings)),
    // Any dialer but a direct one makes a proxy chain.
    hasUnsupportedOption: !dialerSettings,
  };
}

export function listXrayEntries(
  outbounds: JsonObject[],
  remarks: string,
): Entry[] {
  const isServer = ({ protocol }: JsonObject): boolean =>
    !NON_SERVER_PROTOCOLS.includes(readText(protocol));
  const directSettingsByTag = new Map(
    outbounds
      .filter(outbound => !isServer(outbound))
      .map(({ tag, settings }) => [tag, readObject(settings)]),
  );
  const serverOutbounds = outbounds.filter(isServer);
  checkServerCount(serverOutbounds.flatMap(listServers));
  return serverOutbounds.flatMap(outbound =>
    listServers(outbound).map(server => ({
      readFields: () =>
        readOutbound(
          outbound,
          readObject(server),
          remarks,
          directSettingsByTag,
        ),
    })),
  );
}
