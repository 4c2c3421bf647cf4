import {
  defineEndpointFields,
  defineKeywords,
  PASSWORD_FIELD,
} from './commonFields';
import {
  defineSecurityField,
  INSECURE_FIELD,
  TLS_FIELDS,
} from './securityFields';
import { TRANSPORT_FIELDS } from './transportFields';
import type { ProtocolDescriptor } from './types';

export const ANYTLS: ProtocolDescriptor = {
  name: 'AnyTLS',
  schemes: ['anytls'],
  userinfoFields: ['password'],
  hasSlashBeforeQuery: true,
  fields: {
    ...defineEndpointFields('443'),
    password: { ...PASSWORD_FIELD, isRequired: true },
    // Never stored: it only refuses an entry that names another transport.
    network: {
      ...TRANSPORT_FIELDS.network,
      ...defineKeywords(['tcp'], { tcp: '', raw: '', none: '' }),
    },
    security: defineSecurityField(['tls', 'reality']),
    ...TLS_FIELDS,
    allowInsecure: INSECURE_FIELD,
    finalMask: TRANSPORT_FIELDS.finalMask,
  },
};
