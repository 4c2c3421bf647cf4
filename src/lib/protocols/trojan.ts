import {
  defineEndpointFields,
  isEnabled,
  PASSWORD_FIELD,
} from './commonFields';
import { defineSecurityField, TLS_FIELDS } from './securityFields';
import { TRANSPORT_FIELDS } from './transportFields';
import type { ProtocolDescriptor } from './types';

export const TROJAN: ProtocolDescriptor = {
  name: 'Trojan',
  schemes: ['trojan'],
  userinfoFields: ['password'],
  fields: {
    ...defineEndpointFields('443'),
    password: { ...PASSWORD_FIELD, isRequired: true },
    // An imported flow is kept, so that the server is marked as unsupported.
    flow: {
      section: 'credentials',
      choices: ({ flow }) => (flow ? ['', flow] : ['']),
      linkKeys: ['flow'],
    },
    ...TRANSPORT_FIELDS,
    security: defineSecurityField(['tls', 'reality', 'none']),
    ...TLS_FIELDS,
  },
  sendsPlaintext: () => true,
  listUnsupportedFeatures: ({ flow }) => [['Trojan flow', isEnabled(flow)]],
};
