import { defineEndpointFields, isEnabled, UUID_FIELD } from './commonFields';
import { defineSecurityField, TLS_FIELDS } from './securityFields';
import { TRANSPORT_FIELDS } from './transportFields';
import type { FeatureCheck, ProtocolDescriptor, ValidFields } from './types';

const VISION_FLOW = /^xtls-rprx-vision(-udp443)?$/;

function listUnsupportedFeatures(config: ValidFields): FeatureCheck[] {
  const { encryption = '', flow = '', network = 'tcp' } = config;
  const isEncrypted = isEnabled(encryption);
  const needsDirectTls = isEnabled(flow) && !isEncrypted;
  return [
    [
      'VLESS encryption',
      isEncrypted && !encryption.startsWith('mlkem768x25519plus.'),
    ],
    ['VLESS flow', isEnabled(flow) && !VISION_FLOW.test(flow)],
    [`Vision + ${network}`, needsDirectTls && network !== 'tcp'],
    ['Vision + HTTP header', needsDirectTls && config.headerType === 'http'],
    ['Vision without TLS', needsDirectTls && !isEnabled(config.security)],
  ];
}

export const VLESS: ProtocolDescriptor = {
  name: 'VLESS',
  schemes: ['vless'],
  userinfoFields: ['uuid'],
  editorDefaults: { port: '443', security: 'tls' },
  fields: {
    ...defineEndpointFields(),
    uuid: UUID_FIELD,
    flow: {
      section: 'credentials',
      choices: ['', 'xtls-rprx-vision'],
      linkKeys: ['flow'],
    },
    encryption: {
      section: 'advanced',
      linkKeys: ['encryption'],
      defaultValue: 'none',
    },
    ...TRANSPORT_FIELDS,
    security: defineSecurityField(),
    ...TLS_FIELDS,
  },
  sendsPlaintext: ({ encryption }) => !isEnabled(encryption),
  listUnsupportedFeatures,
};
