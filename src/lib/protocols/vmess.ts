import { parseInteger } from '../digits';
import { defineEndpointFields, UUID_FIELD } from './commonFields';
import { defineSecurityField, TLS_FIELDS } from './securityFields';
import { TRANSPORT_FIELDS } from './transportFields';
import type { ProtocolDescriptor } from './types';

const MAX_ALTER_ID = 65_535;
const CIPHER = /^(auto|aes-128-gcm|chacha20-poly1305|none|zero)$/i;

export const VMESS: ProtocolDescriptor = {
  name: 'VMess',
  schemes: ['vmess'],
  userinfoFields: ['uuid'],
  editorDefaults: { port: '443', security: 'tls' },
  fields: {
    ...defineEndpointFields(),
    uuid: UUID_FIELD,
    encryption: {
      section: 'advanced',
      choices: ['auto', 'aes-128-gcm', 'chacha20-poly1305'],
      linkKeys: ['encryption'],
      defaultValue: 'auto',
    },
    alterId: {
      section: 'advanced',
      input: 'number',
      linkKeys: ['alterId', 'aid'],
      defaultValue: '0',
      parse: text => parseInteger(text, 0, MAX_ALTER_ID),
    },
    ...TRANSPORT_FIELDS,
    security: defineSecurityField(),
    ...TLS_FIELDS,
  },
  sendsPlaintext: ({ encryption = '' }) => /^(none|zero)$/i.test(encryption),
  listUnsupportedFeatures: ({ alterId = 0, encryption = 'auto' }) => [
    ['VMess alterId', alterId > 0],
    ['VMess cipher', !CIPHER.test(encryption)],
  ],
};
