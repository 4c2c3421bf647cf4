import {
  getNetworkModes,
  HYSTERIA_OBFUSCATIONS,
  isFieldApplicable,
  PROTOCOL_SECURITY_LAYERS,
  SHADOWSOCKS_METHODS,
  SHADOWSOCKS_PLUGINS,
} from '../../../lib/import/serverFields';
import type { ConfigField } from '../../../lib/import/types';
import type { ServerDraft } from '../../../lib/validation/serverDraft';
import { NETWORKS } from '../../../types/server';

export const MAIN_SECTIONS = ['server', 'credentials', 'transport'] as const;
export type Section = (typeof MAIN_SECTIONS)[number] | 'advanced';

export type FormField = Exclude<ConfigField, 'protocol'>;

export type TextInputKind =
  'text' | 'address' | 'secret' | 'number' | 'multiline';

export interface FieldLayout {
  section: Section;
  /** Absent means `address`. It has no effect on a field with choices. */
  input?: TextInputKind;
  placeholder?: string;
}

/** Every field of ServerConfig, in the order of the form. */
export const FIELD_LAYOUTS: Record<FormField, FieldLayout> = {
  name: { section: 'server', input: 'text' },
  host: { section: 'server', placeholder: 'vpn.example.com' },
  port: { section: 'server', input: 'number' },

  user: { section: 'credentials' },
  uuid: { section: 'credentials', input: 'secret' },
  password: { section: 'credentials', input: 'secret' },
  privateKey: { section: 'credentials', input: 'multiline' },
  privateKeyPassphrase: { section: 'credentials', input: 'secret' },
  method: { section: 'credentials' },
  flow: { section: 'credentials' },

  plugin: { section: 'transport' },
  pluginOptions: { section: 'transport' },
  network: { section: 'transport' },
  headerType: { section: 'transport' },
  path: { section: 'transport', placeholder: '/' },
  serviceName: { section: 'transport' },
  hostHeader: { section: 'transport' },
  mode: { section: 'transport' },
  obfs: { section: 'transport' },
  obfsPassword: { section: 'transport', input: 'secret' },
  security: { section: 'transport' },
  sni: { section: 'transport' },
  publicKey: { section: 'transport' },
  shortId: { section: 'transport' },
  allowInsecure: { section: 'transport' },

  encryption: { section: 'advanced' },
  alterId: { section: 'advanced', input: 'number', placeholder: '0' },
  portRanges: { section: 'advanced' },
  udpgwPort: { section: 'advanced', input: 'number', placeholder: '7300' },
  connectionPool: { section: 'advanced' },
  hostKeys: {
    section: 'advanced',
    input: 'multiline',
    placeholder: 'ssh-ed25519 AAAA…',
  },
  clientHelloFingerprint: { section: 'advanced' },
  alpn: { section: 'advanced' },
  pinnedCertificateSha256: { section: 'advanced' },
  certificateVerifyName: { section: 'advanced' },
  echConfigList: { section: 'advanced' },
  spiderX: { section: 'advanced' },
  mldsa65VerifyKey: { section: 'advanced' },
  prefix: { section: 'advanced' },
  xhttpOptions: { section: 'advanced', input: 'multiline' },
  finalMask: { section: 'advanced', input: 'multiline' },
};

const FORM_FIELDS = Object.keys(FIELD_LAYOUTS) as FormField[];

const VMESS_CIPHERS = ['auto', 'aes-128-gcm', 'chacha20-poly1305'];

/** An empty string is the choice that leaves the field absent. */
const FIXED_CHOICES: Partial<Record<FormField, readonly string[]>> = {
  method: SHADOWSOCKS_METHODS,
  flow: ['', 'xtls-rprx-vision'],
  plugin: ['', ...SHADOWSOCKS_PLUGINS],
  network: NETWORKS,
  headerType: ['', 'http'],
  obfs: ['', ...HYSTERIA_OBFUSCATIONS],
  connectionPool: ['', 'on', 'off'],
  clientHelloFingerprint: [
    '',
    'chrome',
    'firefox',
    'safari',
    'edge',
    'ios',
    'android',
    'random',
  ],
};

/** Returns undefined for a field that takes free text. */
export function getChoices(
  field: FormField,
  draft: ServerDraft,
): readonly string[] | undefined {
  switch (field) {
    case 'security':
      return PROTOCOL_SECURITY_LAYERS[draft.protocol];
    case 'mode':
      return ['', ...getNetworkModes(draft.network)];
    case 'encryption':
      return draft.protocol === 'vmess' ? VMESS_CIPHERS : undefined;
    default:
      return FIXED_CHOICES[field];
  }
}

/** Returns the fields that apply to `draft` and leave the user a choice. */
export function listVisibleFields(draft: ServerDraft): FormField[] {
  return FORM_FIELDS.filter(
    field =>
      isFieldApplicable(field, draft) && getChoices(field, draft)?.length !== 1,
  );
}
