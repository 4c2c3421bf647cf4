import {
  defineEndpointFields,
  defineKeywords,
  PASSWORD_FIELD,
  PORT_FORMAT,
  splitList,
} from './commonFields';
import { isPrivateKeyEncrypted, parsePrivateKey } from './privateKey';
import { defineSecurityField, TLS_FIELDS } from './securityFields';
import { HTTP_PROXY_FIELDS, TRANSPORT_FIELDS } from './transportFields';
import type { FieldErrors, ProtocolDescriptor, ValidFields } from './types';

const HOST_KEY = /^\S+ +AAAA[\w+/=]+( |$)/;

function parseHostKeys(text: string): string | null {
  const keys = splitList(text, /[\r\n,]/);
  return keys.every(key => HOST_KEY.test(key)) ? keys.join('\n') : null;
}

function findErrors(config: ValidFields): FieldErrors {
  if (!config.privateKey) {
    return config.password ? {} : { password: 'password_or_key_required' };
  }
  return isPrivateKeyEncrypted(config.privateKey) &&
    !config.privateKeyPassphrase
    ? { privateKeyPassphrase: 'required' }
    : {};
}

export const SSH: ProtocolDescriptor = {
  name: 'SSH',
  schemes: ['ssh'],
  userinfoFields: ['user', 'password'],
  fields: {
    ...defineEndpointFields('22'),
    user: { section: 'credentials', isRequired: true },
    password: PASSWORD_FIELD,
    privateKey: {
      section: 'credentials',
      input: 'keyFile',
      linkKeys: ['pk'],
      parse: parsePrivateKey,
      error: 'invalid_private_key',
    },
    privateKeyPassphrase: {
      ...PASSWORD_FIELD,
      linkKeys: ['passphrase'],
      isApplicable: ({ privateKey }) => Boolean(privateKey),
    },
    // An SSH server on plain TCP is stored without a network.
    network: {
      ...TRANSPORT_FIELDS.network,
      ...defineKeywords(['tcp', 'ws', 'httpupgrade', 'httpconnect'], {
        tcp: '',
        raw: '',
        none: '',
        websocket: 'ws',
      }),
    },
    path: TRANSPORT_FIELDS.path,
    hostHeader: TRANSPORT_FIELDS.hostHeader,
    headers: TRANSPORT_FIELDS.headers,
    ...HTTP_PROXY_FIELDS,
    // As a choice, "Security: None" would suggest that SSH itself is not encrypted.
    security: { ...defineSecurityField(['none', 'tls']), input: 'tlsSwitch' },
    ...TLS_FIELDS,
    udpgwPort: {
      section: 'advanced',
      ...PORT_FORMAT,
      placeholder: '7300',
      linkKeys: ['udpgw'],
    },
    connectionPool: {
      section: 'advanced',
      linkKeys: ['pool'],
      ...defineKeywords(['', 'on', 'off']),
    },
    hostKeys: {
      section: 'advanced',
      input: 'multiline',
      placeholder: 'ssh-ed25519 AAAA…',
      linkKeys: ['hk'],
      parse: parseHostKeys,
      error: 'invalid_key',
    },
  },
  loginFields: ['user', 'password', 'privateKeyPassphrase'],
  findErrors,
};
