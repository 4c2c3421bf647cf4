import base64 from 'base-64';
import ipaddr from 'ipaddr.js';

import { parseInteger } from '../digits';
import { decodeBase64Binary } from '../encoding';
import { splitAtFirst } from '../text';
import { parseHost } from './address';
import { defineEndpointFields, splitList } from './commonFields';
import { TRANSPORT_FIELDS } from './transportFields';
import type { FieldDescriptor, ProtocolDescriptor, ValidFields } from './types';

const KEY_BYTES = 32;
const RESERVED_BYTES = 3;
const MIN_IPV4_MTU = 576;
const MIN_IPV6_MTU = 1280;
const MAX_MTU = 1500;
const MAX_KEEPALIVE_SECONDS = 65_535;

function decodeHex(text: string): string {
  return text.replace(/../g, digits =>
    String.fromCharCode(parseInt(digits, 16)),
  );
}

/** Returns padded standard base64. Xray also writes keys in hexadecimal. */
function parseKey(text: string): string | null {
  const bytes = /^[0-9a-f]{64}$/i.test(text)
    ? decodeHex(text)
    : decodeBase64Binary(text);
  return bytes?.length === KEY_BYTES ? base64.encode(bytes) : null;
}

/** Parses an IP address with an optional prefix length. */
function parseCidr(text: string): string | null {
  const [addressText, lengthText] = splitAtFirst(text, '/');
  const address = parseHost(addressText);
  if (!address || !ipaddr.isValid(address)) {
    return null;
  }
  if (!text.includes('/')) {
    return address;
  }
  const length = parseInteger(lengthText, 0, address.includes(':') ? 128 : 32);
  return length === null ? null : `${address}/${length}`;
}

function parseCidrList(text: string): string | null {
  const ranges = splitList(text, /[\s,;،，]/).map(parseCidr);
  return ranges.length === 0 || ranges.includes(null) ? null : ranges.join(',');
}

/** Accepts three decimal bytes, or the base64 in which WARP states its client id. */
function parseReserved(text: string): string | null {
  const bytes: (number | null)[] = /^[\w+/-]{4}$/.test(text)
    ? Array.from(decodeBase64Binary(text) ?? '', byte => byte.charCodeAt(0))
    : splitList(text, /[\s,[\]]/).map(byte => parseInteger(byte, 0, 255));
  return bytes.length === RESERVED_BYTES && !bytes.includes(null)
    ? bytes.join(',')
    : null;
}

/** Xray and sing-box write 0 for the default. */
function parseMtu(
  text: string,
  { localAddresses }: ValidFields,
): number | '' | null {
  const minMtu = localAddresses?.includes(':') ? MIN_IPV6_MTU : MIN_IPV4_MTU;
  return text === '0' ? '' : parseInteger(text, minMtu, MAX_MTU);
}

const KEY_FIELD: FieldDescriptor = {
  section: 'credentials',
  input: 'secret',
  parse: parseKey,
  error: 'invalid_key',
};

const CIDR_LIST_FIELD: FieldDescriptor = {
  section: 'transport',
  parse: parseCidrList,
  error: 'invalid_addresses',
};

const { tunnelDns, ...ENDPOINT_FIELDS } = defineEndpointFields('51820');

export const WIREGUARD: ProtocolDescriptor = {
  name: 'WireGuard',
  schemes: ['wireguard', 'wg'],
  userinfoFields: ['privateKey'],
  fields: {
    ...ENDPOINT_FIELDS,
    privateKey: { ...KEY_FIELD, isRequired: true },
    publicKey: {
      ...KEY_FIELD,
      input: 'address',
      linkKeys: ['publickey', 'peerPublicKey', 'peerPk'],
      isRequired: true,
    },
    presharedKey: {
      ...KEY_FIELD,
      linkKeys: ['presharedkey', 'psk'],
    },
    localAddresses: {
      ...CIDR_LIST_FIELD,
      placeholder: '10.0.0.2/32',
      linkKeys: ['address', 'localAddress', 'ip'],
      isRequired: true,
    },
    allowedIps: {
      ...CIDR_LIST_FIELD,
      placeholder: '0.0.0.0/0, ::/0',
      linkKeys: ['allowedips'],
    },
    tunnelDns: { ...tunnelDns, section: 'transport', linkKeys: ['dns'] },
    mtu: {
      section: 'advanced',
      input: 'number',
      placeholder: '1280',
      linkKeys: ['mtu'],
      parse: parseMtu,
      error: 'invalid_mtu',
    },
    keepaliveSeconds: {
      section: 'advanced',
      input: 'number',
      linkKeys: ['keepalive', 'persistentKeepalive'],
      parse: text =>
        /^off$/i.test(text) ? 0 : parseInteger(text, 0, MAX_KEEPALIVE_SECONDS),
    },
    reserved: {
      section: 'advanced',
      placeholder: '0,0,0',
      linkKeys: ['reserved'],
      parse: parseReserved,
      error: 'invalid_reserved',
    },
    finalMask: TRANSPORT_FIELDS.finalMask,
  },
};
