import { decodeBase64, decodePercent } from '../encoding';
import { exceedsByteLimit, MAX_LINK_BYTES } from '../limits';
import { DEFAULT_PORTS } from '../serverFields';
import { splitAtFirst, trimBlanks } from '../text';
import type { FieldValues, LinkError } from '../types';
import {
  type Authority,
  type LinkParts,
  splitAuthority,
  splitLink,
} from './linkParts';
import {
  getUriKeys,
  HYSTERIA_KEYS,
  readQueryFields,
  SSH_KEYS,
} from './queryKeys';
import { LINK_SCHEMES } from './schemes';
import { readEncodedVmessLink } from './vmessLink';

function readUriLink({ payload, query }: LinkParts): FieldValues {
  const { userinfo, host, port } = splitAuthority(payload);
  const credential = decodePercent(userinfo);
  const values = readQueryFields(query, getUriKeys(query.get('type')));
  return { host, port, uuid: credential, password: credential, ...values };
}

function readHysteriaLink({ payload, query }: LinkParts): FieldValues {
  const { userinfo, host, port } = splitAuthority(payload);
  return {
    ...readQueryFields(query, HYSTERIA_KEYS),
    ...(/[,-]/.test(port)
      ? { portRanges: port }
      : { port: port || DEFAULT_PORTS.hysteria2 }),
    host,
    password: decodePercent(userinfo),
  };
}

function readSshLink({ payload, query }: LinkParts): FieldValues {
  const { userinfo, host, port } = splitAuthority(payload);
  const [user, password] = splitAtFirst(userinfo, ':').map(decodePercent);
  return { ...readQueryFields(query, SSH_KEYS), host, port, user, password };
}

/** Returns the authority of a SIP002 or a legacy link, with its userinfo decoded. */
function decodeShadowsocksAuthority(payload: string): Authority {
  if (!payload.includes('@')) {
    return splitAuthority(decodeBase64(decodePercent(payload))?.trim() ?? '');
  }
  const authority = splitAuthority(payload);
  const userinfo = decodePercent(authority.userinfo);
  return {
    ...authority,
    userinfo: userinfo.includes(':')
      ? userinfo
      : (decodeBase64(userinfo) ?? ''),
  };
}

function readShadowsocksLink({
  payload,
  query,
}: LinkParts): FieldValues | null {
  const { userinfo, host, port } = decodeShadowsocksAuthority(payload);
  if (!userinfo.includes(':')) {
    return null;
  }
  const [method, password] = splitAtFirst(userinfo, ':');
  const [plugin, pluginOptions] = splitAtFirst(query.get('plugin') ?? '', ';');
  const values = readQueryFields(query, getUriKeys(query.get('type')));
  return { host, port, method, password, plugin, pluginOptions, ...values };
}

function readSchemeFields(parts: LinkParts): FieldValues | null {
  switch (parts.scheme) {
    case 'vmess':
      return parts.payload.includes('@')
        ? readUriLink(parts)
        : readEncodedVmessLink(parts);
    case 'ss':
      return readShadowsocksLink(parts);
    case 'ssh':
      return readSshLink(parts);
    case 'hysteria2':
    case 'hy2':
      return readHysteriaLink(parts);
    default:
      return readUriLink(parts);
  }
}

/** Reads the fields of one link, without checking them. */
export function readLink(text: string): FieldValues | LinkError {
  if (exceedsByteLimit(text, MAX_LINK_BYTES)) {
    return { error: 'link_too_long' };
  }
  const parts = splitLink(trimBlanks(text));
  const values =
    LINK_SCHEMES.includes(parts.scheme) && parts.payload
      ? readSchemeFields(parts)
      : null;
  return values
    ? { protocol: parts.scheme, name: parts.name, ...values }
    : { error: 'unrecognized_link' };
}
