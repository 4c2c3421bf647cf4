import { parsePortRanges } from './address';
import {
  defineEndpointFields,
  defineKeywords,
  PASSWORD_FIELD,
} from './commonFields';
import { INSECURE_FIELD, TLS_FIELDS } from './securityFields';
import { TRANSPORT_FIELDS } from './transportFields';
import type { ProtocolDescriptor } from './types';

const { clientHelloFingerprint, ...QUIC_TLS_FIELDS } = TLS_FIELDS;

export const HYSTERIA2: ProtocolDescriptor = {
  name: 'Hysteria2',
  schemes: ['hysteria2', 'hy2'],
  userinfoFields: ['password'],
  hasSlashBeforeQuery: true,
  fields: {
    ...defineEndpointFields('443'),
    password: PASSWORD_FIELD,
    obfs: {
      section: 'transport',
      linkKeys: ['obfs'],
      ...defineKeywords(['', 'salamander', 'gecko'], { none: '' }),
    },
    obfsPassword: {
      ...PASSWORD_FIELD,
      section: 'transport',
      linkKeys: ['obfs-password', 'obfsPassword', 'obfsParam'],
      isApplicable: ({ obfs }) => Boolean(obfs),
      isRequired: true,
    },
    portRanges: {
      section: 'advanced',
      linkKeys: ['mport'],
      parse: parsePortRanges,
      error: 'invalid_port_ranges',
    },
    // QUIC always has TLS, whatever a panel writes in this key.
    security: {
      section: 'transport',
      choices: ['tls'],
      defaultValue: 'tls',
      parse: () => 'tls',
    },
    ...QUIC_TLS_FIELDS,
    allowInsecure: INSECURE_FIELD,
    pinnedCertificateSha256: {
      ...TLS_FIELDS.pinnedCertificateSha256,
      linkKeys: ['pinSHA256', 'pcs'],
    },
    finalMask: TRANSPORT_FIELDS.finalMask,
  },
};
