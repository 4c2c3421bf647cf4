import type { Protocol } from '../../../types/server';
import { decodeBase64, decodePercent } from '../../encoding';
import { DESCRIPTORS, findProtocol } from '../../protocols/descriptors';
import { exceedsByteLimit, splitAtFirst, trimBlanks } from '../../text';
import { getWireGuardRefusal } from '../bodies/wireGuard';
import { MAX_LINK_BYTES } from '../limits';
import type { EntryFields } from '../types';
import {
  type LinkParts,
  type Query,
  splitAuthority,
  splitLink,
} from './linkParts';
import { readQueryFields } from './queryKeys';
import { isLockedLink, isSubscriptionUrl } from './schemes';
import { readShadowrocketKeys } from './shadowrocket';
import { readVmessJson } from './vmessLink';

/** Shadowrocket puts a cipher, which VLESS ignores, before the UUID. */
const CIPHER_AND_UUID = /^(|auto|none|zero|aes-[\w-]+|chacha20[\w-]*):(.+)$/i;
const USERINFO_AND_PORT = /@.*:\d+\/?$/;

function splitUserinfo(protocol: Protocol, userinfo: string): string[] {
  return DESCRIPTORS[protocol].userinfoFields.length > 1
    ? splitAtFirst(userinfo, ':')
    : [userinfo];
}

/** SIP002 userinfo is `method:password`, percent-encoded or in base64. */
function decodeShadowsocksUserinfo(userinfo: string): string[] | null {
  const text = decodePercent(userinfo);
  const decodedText = text.includes(':') ? text : decodeBase64(text);
  return decodedText?.includes(':') ? splitAtFirst(decodedText, ':') : null;
}

/** Reads `userinfo@host:port?query`. `decodedPayload` is its base64 form, decoded. */
function readUri(
  protocol: Protocol,
  { payload, query }: LinkParts,
  decodedPayload: string,
): EntryFields {
  const isEncoded = USERINFO_AND_PORT.test(
    decodedPayload.slice(decodedPayload.lastIndexOf('@')),
  );
  const { userinfo, host, port } = splitAuthority(
    isEncoded ? decodedPayload : payload,
  );
  let credentials: string[] | null = splitUserinfo(protocol, userinfo);
  if (!isEncoded) {
    credentials =
      protocol === 'shadowsocks'
        ? decodeShadowsocksUserinfo(userinfo)
        : credentials.map(decodePercent);
  }
  if (!credentials || (protocol === 'vmess' && !userinfo)) {
    return { refusal: 'unrecognized_link' };
  }
  const values = readQueryFields(protocol, query);
  for (const [index, field] of DESCRIPTORS[protocol].userinfoFields.entries()) {
    values[field] = credentials[index];
  }
  return Object.assign(
    values,
    { host, port },
    readShadowrocketKeys(protocol, query),
  );
}

/** Returns the changes to `values` that the descriptor cannot express. */
function readSchemeVariants(
  protocol: Protocol,
  values: EntryFields,
  query: Query,
): EntryFields | null {
  const { port = '', uuid = '' } = values;
  switch (protocol) {
    case 'vless':
    case 'vmess': {
      const [, cipher, id] = CIPHER_AND_UUID.exec(uuid) ?? [];
      return id
        ? {
            uuid: id,
            encryption: protocol === 'vmess' ? cipher : values.encryption,
          }
        : null;
    }
    case 'shadowsocks': {
      const [plugin, pluginOptions] = splitAtFirst(values.plugin ?? '', ';');
      return pluginOptions ? { plugin, pluginOptions } : { plugin };
    }
    case 'hysteria2':
      // The scheme's default port also holds beside `mport`.
      return /[,-]/.test(port)
        ? { port: '', portRanges: port }
        : { port: port || '443' };
    case 'wireguard': {
      const privateKey = query.get('privatekey') ?? query.get('pk');
      return {
        // With the private key in the query, the userinfo is the peer's public key.
        ...(privateKey && {
          privateKey,
          publicKey: values.publicKey ?? values.privateKey,
        }),
        refusal: getWireGuardRefusal([
          ...query.keys(),
          query.get('obfs') ?? '',
        ]),
      };
    }
    default:
      return null;
  }
}

function readProtocolFields(protocol: Protocol, parts: LinkParts): EntryFields {
  const { payload, query } = parts;
  const decodedPayload = payload.includes('@')
    ? ''
    : (decodeBase64(decodePercent(payload))?.trim() ?? '');
  if (protocol === 'vmess' && decodedPayload.startsWith('{')) {
    return readVmessJson(decodedPayload);
  }
  const values = readUri(protocol, parts, decodedPayload);
  return Object.assign(values, readSchemeVariants(protocol, values, query));
}

/** Reads the fields of one link, without checking them. */
export function readLink(text: string): EntryFields {
  if (exceedsByteLimit(text, MAX_LINK_BYTES)) {
    return { refusal: 'link_too_long' };
  }
  const link = trimBlanks(text);
  const parts = splitLink(link);
  const { scheme, payload, query } = parts;
  const protocol = findProtocol(scheme);
  const name = parts.name || (query.get('remarks') ?? query.get('remark'));
  if (protocol && payload) {
    const values = readProtocolFields(protocol, parts);
    return Object.assign(values, { protocol, name: values.name ?? name });
  }
  if (isLockedLink(link)) {
    return { refusal: 'locked_link' };
  }
  if (!payload || /[^\w+.-]/.test(scheme) || isSubscriptionUrl(link)) {
    return { refusal: 'unrecognized_link' };
  }
  // The address shows whether the entry is a provider's notice.
  const { host, port } = splitAuthority(payload);
  return {
    name,
    host,
    port,
    refusal: scheme === 'awg' ? 'amnezia_wireguard' : 'unsupported_protocol',
  };
}
