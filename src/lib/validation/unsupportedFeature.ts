import {
  NETWORKS,
  SECURITY_LAYERS,
  type ServerConfig,
} from '../../types/server';
import {
  type JsonObject,
  parseJson,
  readObject,
  readText,
} from '../import/json';
import {
  getNetworkModes,
  HYSTERIA_OBFUSCATIONS,
  SHADOWSOCKS_METHODS,
} from '../import/serverFields';

/** The name of a feature, and whether the server uses it. */
type FeatureCheck = [feature: string, isUsed: boolean];

const VMESS_CIPHER = /^(|auto|aes-128-gcm|chacha20-poly1305|none|zero)$/i;
const VISION_FLOW = /^xtls-rprx-vision(-udp443)?$/;
const FINGERPRINT =
  /^(|chrome|firefox|safari|ios|android|edge|360|qq|random|randomized|randomizednoalpn|unsafe|hello.*)$/;
const XHTTP_OPTION_NAMES = `
  host path mode headers xmux downloadsettings nogrpcheader nosseheader
  xpaddingbytes xpaddingobfsmode xpaddingkey xpaddingheader xpaddingplacement xpaddingmethod
  sessionidplacement sessionidkey sessionidtable sessionidlength sessionplacement sessionkey
  seqplacement seqkey uplinkhttpmethod uplinkdataplacement uplinkdatakey uplinkchunksize
  scmaxeachpostbytes scminpostsintervalms scmaxbufferedposts scmaxconcurrentposts
  scstreamupserversecs servermaxheaderbytes keepaliveperiod`
  .trim()
  .split(/\s+/);
const TCP_MASK_TYPE = /^(fragment|header-custom|sudoku)$/i;
const UDP_MASK_TYPE = /^(header-custom|mkcp-legacy|noise|salamander|sudoku)$/i;

/**
 * Returns the technical name of the first feature of config that the core cannot
 * run, or null. It mirrors core/internal/outbound/proxy/features.go, and both are
 * tested against __tests__/fixtures/unsupported-features.json.
 */
export function getUnsupportedFeature(config: ServerConfig): string | null {
  return (
    getProtocolFeature(config) ??
    getTransportFeature(config) ??
    getXhttpOptionFeature(config) ??
    getSecurityFeature(config) ??
    getFinalMaskFeature(config)
  );
}

function findUsedFeature(checks: FeatureCheck[]): string | null {
  return checks.find(([, isUsed]) => isUsed)?.[0] ?? null;
}

function isEnabled(value: string | undefined): boolean {
  return Boolean(value) && value !== 'none';
}

function getProtocolFeature(config: ServerConfig): string | null {
  const { alterId = 0, encryption = '', obfs = '', privateKey = '' } = config;
  switch (config.protocol) {
    case 'vless':
      return getVlessFeature(config);
    case 'shadowsocks':
      return getCipherFeature(config) ?? getPluginFeature(config);
    case 'vmess':
      return findUsedFeature([
        ['VMess alterId', alterId > 0],
        ['VMess cipher', !VMESS_CIPHER.test(encryption)],
      ]);
    case 'trojan':
      return isEnabled(config.flow) ? 'Trojan flow' : null;
    case 'hysteria2':
      return ['', ...HYSTERIA_OBFUSCATIONS].includes(obfs)
        ? null
        : 'Hysteria2 obfs';
    case 'ssh':
      return privateKey.includes('PuTTY-User-Key-File') ? 'PuTTY key' : null;
  }
}

function getVlessFeature(config: ServerConfig): string | null {
  const { encryption = '', flow = '', network = 'tcp' } = config;
  const isEncrypted = isEnabled(encryption);
  const needsDirectTls = isEnabled(flow) && !isEncrypted;
  return findUsedFeature([
    [
      'VLESS encryption',
      isEncrypted && !encryption.startsWith('mlkem768x25519plus.'),
    ],
    ['VLESS flow', isEnabled(flow) && !VISION_FLOW.test(flow)],
    [`Vision + ${network}`, needsDirectTls && network !== 'tcp'],
    ['Vision + HTTP header', needsDirectTls && config.headerType === 'http'],
    ['Vision without TLS', needsDirectTls && !isEnabled(config.security)],
  ]);
}

function getCipherFeature({
  method = '',
  prefix = '',
}: ServerConfig): string | null {
  return findUsedFeature([
    ['Shadowsocks cipher', !SHADOWSOCKS_METHODS.includes(method)],
    ['Shadowsocks 2022 + prefix', prefix !== '' && method.startsWith('2022-')],
  ]);
}

function getPluginFeature(config: ServerConfig): string | null {
  const { plugin, pluginOptions = '', network = 'tcp' } = config;
  if (!plugin) {
    return null;
  }
  const isObfs = plugin === 'obfs-local';
  const isV2Ray = plugin === 'v2ray-plugin';
  const getOption = (name: string): string =>
    new RegExp(`(?:^|;)\\s*${name}\\s*=([^;]*)`)
      .exec(pluginOptions)?.[1]
      ?.trim() ?? '';
  return findUsedFeature([
    ['Shadowsocks plugin', !isObfs && !isV2Ray],
    [`${plugin} + ${network}`, network !== 'tcp'],
    ['obfs-local mode', isObfs && !['http', 'tls'].includes(getOption('obfs'))],
    [
      'v2ray-plugin mode',
      isV2Ray && !['', 'websocket'].includes(getOption('mode')),
    ],
    ['v2ray-plugin certRaw', isV2Ray && getOption('certRaw') !== ''],
  ]);
}

function getTransportFeature(config: ServerConfig): string | null {
  const { protocol, network = 'tcp', mode = '', headerType } = config;
  const isTcp = network === 'tcp';
  const hasUnknownMode = !['', ...getNetworkModes(network)].includes(mode);
  return findUsedFeature([
    ['Transport', !NETWORKS.includes(network)],
    [`SSH + ${network}`, protocol === 'ssh' && !isTcp],
    [`Hysteria2 + ${network}`, protocol === 'hysteria2' && !isTcp],
    ['TCP header', isTcp && isEnabled(headerType) && headerType !== 'http'],
    ['gRPC mode', network === 'grpc' && hasUnknownMode],
    ['XHTTP mode', network === 'xhttp' && hasUnknownMode],
  ]);
}

function getXhttpOptionFeature(config: ServerConfig): string | null {
  if (config.network !== 'xhttp') {
    return null;
  }
  const options = parseJsonObject(config.xhttpOptions);
  const unknownName = Object.keys(options)
    .sort()
    .find(
      name => options[name] && !XHTTP_OPTION_NAMES.includes(name.toLowerCase()),
    );
  if (unknownName !== undefined) {
    return `XHTTP ${unknownName}`;
  }
  if (!options.downloadSettings) {
    return null;
  }
  const { network, security, finalmask } = readObject(options.downloadSettings);
  const isSupported =
    (network === 'xhttp' || network === 'splithttp') &&
    SECURITY_LAYERS.some(layer => layer === (security || 'none')) &&
    !finalmask;
  return isSupported ? null : 'XHTTP downloadSettings';
}

function getSecurityFeature(config: ServerConfig): string | null {
  const { protocol, network, security } = config;
  if (!isEnabled(security)) {
    return null;
  }
  const fingerprint = config.clientHelloFingerprint?.toLowerCase() ?? '';
  const isReality = security === 'reality';
  return findUsedFeature([
    ['Security layer', !isReality && security !== 'tls'],
    [
      `REALITY + ${protocol}`,
      isReality && (protocol === 'ssh' || protocol === 'hysteria2'),
    ],
    [
      `REALITY + ${network}`,
      isReality && (network === 'ws' || network === 'httpupgrade'),
    ],
    [
      `REALITY + fingerprint ${fingerprint}`,
      isReality && ['android', '360', 'unsafe'].includes(fingerprint),
    ],
    ['TLS fingerprint', !FINGERPRINT.test(fingerprint)],
  ]);
}

function getFinalMaskFeature(config: ServerConfig): string | null {
  const { tcp, udp } = parseJsonObject(config.finalMask);
  return (
    getMaskFeature(tcp, TCP_MASK_TYPE) ?? getMaskFeature(udp, UDP_MASK_TYPE)
  );
}

function getMaskFeature(masks: unknown, supportedType: RegExp): string | null {
  const unsupportedType = (Array.isArray(masks) ? masks : [])
    .map(mask => readText(readObject(mask).type))
    .find(type => !supportedType.test(type));
  return unsupportedType === undefined
    ? null
    : `finalmask ${unsupportedType}`.trim();
}

/** Malformed JSON counts as empty: it is an invalid field, not a feature. */
function parseJsonObject(text: string | undefined): JsonObject {
  return text ? readObject(parseJson(text)) : {};
}
