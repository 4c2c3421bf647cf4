import { SECURITY_LAYERS, type SecurityLayer } from '../../types/server';
import { countBase64Bytes } from '../encoding';
import { parseBoolean } from '../text';
import {
  defineFormat,
  defineKeywords,
  isEnabled,
  splitList,
} from './commonFields';
import type { FieldDescriptor, FieldDescriptors, ValidFields } from './types';

const REALITY_KEY_BYTES = 32;
const MLDSA65_KEY_BYTES = 1952;
const SHORT_ID = /^([0-9a-f]{2}){1,8}$/i;
const SHA256 = /^([0-9a-f]{2}:?){32}$/i;

const hasHandshake = ({ security }: ValidFields): boolean =>
  isEnabled(security);
const hasReality = ({ security }: ValidFields): boolean =>
  security === 'reality';

export function hasCertificate({
  security,
  plugin,
  pluginOptions = '',
}: ValidFields): boolean {
  return (
    security === 'tls' ||
    (plugin === 'v2ray-plugin' && /(^|;)tls\b/.test(pluginOptions))
  );
}

/** The first of `layers` is the default of an entry that names none. */
export function defineSecurityField(
  layers: readonly SecurityLayer[] = SECURITY_LAYERS,
): FieldDescriptor {
  return {
    section: 'transport',
    linkKeys: ['security'],
    defaultValue: layers[0],
    ...defineKeywords(layers),
  };
}

/** The options of TLS and REALITY. They follow the `security` field. */
export const TLS_FIELDS = {
  sni: {
    section: 'transport',
    linkKeys: ['sni', 'peer'],
    isApplicable: hasHandshake,
    ...defineFormat('invalid_host', text => !/[\s/]/.test(text)),
  },
  publicKey: {
    section: 'transport',
    linkKeys: ['pbk'],
    isApplicable: hasReality,
    isRequired: true,
    ...defineFormat(
      'invalid_key',
      text => countBase64Bytes(text) === REALITY_KEY_BYTES,
    ),
  },
  shortId: {
    section: 'transport',
    linkKeys: ['sid'],
    isApplicable: hasReality,
    ...defineFormat('invalid_short_id', text => SHORT_ID.test(text)),
  },
  allowInsecure: {
    section: 'transport',
    input: 'switch',
    linkKeys: ['allowInsecure', 'insecure'],
    isApplicable: hasCertificate,
    defaultValue: '0',
    parse: parseBoolean,
  },
  clientHelloFingerprint: {
    section: 'advanced',
    choices: [
      '',
      'chrome',
      'firefox',
      'safari',
      'edge',
      'ios',
      'android',
      'random',
    ],
    linkKeys: ['fp'],
    isApplicable: hasHandshake,
    parse: text => text.toLowerCase(),
  },
  cipherSuites: {
    section: 'advanced',
    linkKeys: ['cs'],
    isApplicable: previous => previous.clientHelloFingerprint === 'unsafe',
    parse: text => splitList(text, /[\s,:]/).join(':'),
  },
  alpn: {
    section: 'advanced',
    linkKeys: ['alpn'],
    isApplicable: hasHandshake,
    parse: text => splitList(text).join(','),
  },
  pinnedCertificateSha256: {
    section: 'advanced',
    linkKeys: ['pcs', 'pinSHA256'],
    isApplicable: hasCertificate,
    ...defineFormat('invalid_pin', text =>
      splitList(text).every(pin => SHA256.test(pin)),
    ),
  },
  certificateVerifyName: {
    section: 'advanced',
    linkKeys: ['vcn'],
    isApplicable: hasCertificate,
  },
  echConfigList: {
    section: 'advanced',
    linkKeys: ['ech'],
    isApplicable: ({ security }) => security === 'tls',
  },
  spiderX: { section: 'advanced', linkKeys: ['spx'], isApplicable: hasReality },
  mldsa65VerifyKey: {
    section: 'advanced',
    linkKeys: ['pqv'],
    isApplicable: hasReality,
    ...defineFormat(
      'invalid_key',
      text => countBase64Bytes(text) === MLDSA65_KEY_BYTES,
    ),
  },
} satisfies FieldDescriptors;

/** `allowInsecure` in the URI schemes that name it `insecure`. */
export const INSECURE_FIELD: FieldDescriptor = {
  ...TLS_FIELDS.allowInsecure,
  linkKeys: ['insecure', 'allowInsecure'],
};
