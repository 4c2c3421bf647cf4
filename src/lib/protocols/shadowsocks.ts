import { countBase64Bytes } from '../encoding';
import {
  defineEndpointFields,
  defineFormat,
  defineKeywords,
  PASSWORD_FIELD,
} from './commonFields';
import {
  defineSecurityField,
  hasCertificate,
  TLS_FIELDS,
} from './securityFields';
import { TRANSPORT_FIELDS } from './transportFields';
import type {
  FeatureCheck,
  FieldErrors,
  ProtocolDescriptor,
  ValidFields,
} from './types';

export const SHADOWSOCKS_METHODS = [
  'aes-128-gcm',
  'aes-256-gcm',
  'chacha20-ietf-poly1305',
  'xchacha20-ietf-poly1305',
  '2022-blake3-aes-128-gcm',
  '2022-blake3-aes-256-gcm',
  '2022-blake3-chacha20-poly1305',
];

/** The salt has the length of the key. */
function getKeyBytes(method: string): number {
  return method.includes('-128-') ? 16 : 32;
}

/** A Shadowsocks 2022 password is a list of base64 keys. Any other is free text. */
function isPasswordValid(text: string, { method = '' }: ValidFields): boolean {
  return (
    !method.startsWith('2022-') ||
    text.split(':').every(key => countBase64Bytes(key) === getKeyBytes(method))
  );
}

/** Half of the salt stays random, since a repeated salt breaks the encryption. */
function isPrefixValid(text: string, { method = '' }: ValidFields): boolean {
  return (
    !/[\u0100-\uffff]/.test(text) && text.length <= getKeyBytes(method) / 2
  );
}

const hasNoPlugin = ({ plugin }: ValidFields): boolean => !plugin;

function findErrors(config: ValidFields): FieldErrors {
  const hasTls = hasCertificate(config) || config.security === 'reality';
  return config.method === 'none' && !hasTls ? { method: 'tls_required' } : {};
}

function listUnsupportedFeatures(config: ValidFields): FeatureCheck[] {
  const { method = '', prefix = '', plugin, pluginOptions = '' } = config;
  const isObfs = plugin === 'obfs-local';
  const isV2Ray = plugin === 'v2ray-plugin';
  const getOption = (name: string): string =>
    new RegExp(`(?:^|;)\\s*${name}\\s*=([^;]*)`)
      .exec(pluginOptions)?.[1]
      ?.trim() ?? '';
  return [
    ['Shadowsocks 2022 + prefix', prefix !== '' && method.startsWith('2022-')],
    ['obfs-local mode', isObfs && !['http', 'tls'].includes(getOption('obfs'))],
    ['v2ray-plugin mode', isV2Ray && !/^(websocket)?$/.test(getOption('mode'))],
    ['v2ray-plugin certRaw', isV2Ray && getOption('certRaw') !== ''],
  ];
}

export const SHADOWSOCKS: ProtocolDescriptor = {
  name: 'Shadowsocks',
  schemes: ['ss'],
  userinfoFields: ['method', 'password'],
  hasSlashBeforeQuery: true,
  editorDefaults: { port: '8388', method: 'chacha20-ietf-poly1305' },
  fields: {
    ...defineEndpointFields(),
    method: {
      section: 'credentials',
      isRequired: true,
      ...defineKeywords([...SHADOWSOCKS_METHODS, 'none'], {
        plain: 'none',
        'chacha20-poly1305': 'chacha20-ietf-poly1305',
        'xchacha20-poly1305': 'xchacha20-ietf-poly1305',
      }),
    },
    password: {
      ...PASSWORD_FIELD,
      isRequired: true,
      ...defineFormat('invalid_key', isPasswordValid),
    },
    prefix: {
      section: 'advanced',
      linkKeys: ['prefix'],
      isApplicable: ({ method }) => method !== 'none',
      isVerbatim: true,
      ...defineFormat('invalid_prefix', isPrefixValid),
    },
    plugin: {
      section: 'transport',
      linkKeys: ['plugin'],
      ...defineKeywords(['', 'obfs-local', 'v2ray-plugin'], {
        none: '',
        'simple-obfs': 'obfs-local',
      }),
    },
    pluginOptions: {
      section: 'transport',
      isApplicable: ({ plugin }) => Boolean(plugin),
    },
    ...TRANSPORT_FIELDS,
    network: { ...TRANSPORT_FIELDS.network, isApplicable: hasNoPlugin },
    security: { ...defineSecurityField(), isApplicable: hasNoPlugin },
    ...TLS_FIELDS,
  },
  findErrors,
  listUnsupportedFeatures,
};
