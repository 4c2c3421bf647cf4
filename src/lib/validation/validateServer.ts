import { parsePort } from '../diagnostics/hostInput';
import { parseInteger } from '../digits';
import { parseHost, parsePortRanges } from '../import/address';
import { MAX_ALTER_ID, trimFieldValue } from '../import/buildConfig';
import { decodeBase64Bytes, decodePercent } from '../import/encoding';
import { isObject, parseJson } from '../import/json';
import { exceedsByteLimit, MAX_LINK_BYTES } from '../import/limits';
import { isPrivateKeyEncrypted, parsePrivateKey } from '../import/privateKey';
import { CONFIG_FIELDS, isFieldApplicable } from '../import/serverFields';
import type { ConfigField } from '../import/types';
import type { ServerInput } from '../servers/catalog';
import { convertDraft, type DraftField, type ServerDraft } from './serverDraft';

export type FieldErrorCode =
  | 'required'
  | 'too_long'
  | 'invalid_value'
  | 'invalid_host'
  | 'invalid_port'
  | 'invalid_port_ranges'
  | 'invalid_uuid'
  | 'invalid_key'
  | 'invalid_short_id'
  | 'invalid_pin'
  | 'invalid_json'
  | 'invalid_private_key'
  | 'password_or_key_required';

export type FieldErrors = Partial<Record<DraftField, FieldErrorCode>>;

type FormatRule = [
  error: FieldErrorCode,
  isValid: (text: string, draft: ServerDraft) => boolean,
];

/** Xray derives a UUID from any other id of at most this length. */
const MAX_CUSTOM_ID_BYTES = 30;
const REALITY_KEY_BYTES = 32;
const MLDSA65_KEY_BYTES = 1952;
const UUID = /^[0-9a-f]{8}(-?[0-9a-f]{4}){3}-?[0-9a-f]{12}$/i;
const SHORT_ID = /^([0-9a-f]{2}){1,8}$/i;
const SHA256 = /^([0-9a-f]{2}:?){32}$/i;
const HOST_KEY = /^\S+ +AAAA[\w+/=]+( |$)/;
const SALT_PREFIX = /^[^\u0100-\uffff]{1,16}$/;

function isKeyOfLength(text: string, byteCount: number): boolean {
  return decodeBase64Bytes(text)?.length === byteCount;
}

/** A Shadowsocks 2022 password is a list of base64 keys. Any other is free text. */
function isPasswordValid(
  text: string,
  { protocol, method }: ServerDraft,
): boolean {
  const isKeyList = protocol === 'shadowsocks' && method.startsWith('2022-');
  const keyBytes = method.includes('-128-') ? 16 : 32;
  return (
    !isKeyList || text.split(':').every(key => isKeyOfLength(key, keyBytes))
  );
}

function isListOf(
  text: string,
  separator: RegExp,
  itemPattern: RegExp,
): boolean {
  return text
    .split(separator)
    .map(item => item.trim())
    .every(item => item === '' || itemPattern.test(item));
}

const PORT_RULE: FormatRule = [
  'invalid_port',
  text => parsePort(text) !== null,
];
const JSON_RULE: FormatRule = [
  'invalid_json',
  text => isObject(parseJson(text)),
];

const FORMAT_RULES: Partial<Record<ConfigField, FormatRule>> = {
  host: ['invalid_host', text => parseHost(text) !== null],
  port: PORT_RULE,
  password: ['invalid_key', isPasswordValid],
  uuid: [
    'invalid_uuid',
    text => UUID.test(text) || !exceedsByteLimit(text, MAX_CUSTOM_ID_BYTES),
  ],
  alterId: [
    'invalid_value',
    text => parseInteger(text, 0, MAX_ALTER_ID) !== null,
  ],
  xhttpOptions: JSON_RULE,
  finalMask: JSON_RULE,
  prefix: ['invalid_value', text => SALT_PREFIX.test(decodePercent(text))],
  portRanges: ['invalid_port_ranges', text => parsePortRanges(text) !== null],
  sni: ['invalid_host', text => !/[\s/]/.test(text)],
  pinnedCertificateSha256: [
    'invalid_pin',
    text => isListOf(text, /[\s,]/, SHA256),
  ],
  publicKey: ['invalid_key', text => isKeyOfLength(text, REALITY_KEY_BYTES)],
  shortId: ['invalid_short_id', text => SHORT_ID.test(text)],
  mldsa65VerifyKey: [
    'invalid_key',
    text => isKeyOfLength(text, MLDSA65_KEY_BYTES),
  ],
  privateKey: ['invalid_private_key', text => parsePrivateKey(text) !== null],
  hostKeys: ['invalid_key', text => isListOf(text, /[\n,]/, HOST_KEY)],
  udpgwPort: PORT_RULE,
};

function getMissingValueError(
  field: ConfigField,
  draft: ServerDraft,
): FieldErrorCode | null {
  switch (field) {
    case 'host':
    case 'port':
    case 'user':
    case 'uuid':
    case 'publicKey':
    case 'obfsPassword':
      return 'required';
    case 'privateKeyPassphrase':
      return isPrivateKeyEncrypted(draft.privateKey) ? 'required' : null;
    case 'password':
      if (draft.protocol === 'ssh') {
        return draft.privateKey.trim() ? null : 'password_or_key_required';
      }
      return draft.protocol === 'hysteria2' ? null : 'required';
    default:
      return null;
  }
}

function getFieldError(
  field: ConfigField,
  draft: ServerDraft,
): FieldErrorCode | null {
  const text = trimFieldValue(field, draft[field]);
  if (text === '') {
    return getMissingValueError(field, draft);
  }
  if (exceedsByteLimit(text, MAX_LINK_BYTES)) {
    return 'too_long';
  }
  const [error = null, isValid] = FORMAT_RULES[field] ?? [];
  return isValid?.(text, draft) ? null : error;
}

/** Returns the server to save, or an error for each invalid field that applies. */
export function validateServer(draft: ServerDraft): {
  server?: ServerInput;
  errors: FieldErrors;
} {
  const errors: FieldErrors = {};
  for (const field of CONFIG_FIELDS) {
    const error =
      isFieldApplicable(field, draft) && getFieldError(field, draft);
    if (error) {
      errors[field] = error;
    }
  }
  if (Object.keys(errors).length > 0) {
    return { errors };
  }
  const result = convertDraft(draft);
  if ('error' in result) {
    return { errors: { protocol: 'invalid_value' } };
  }
  const { expiresAt } = draft;
  return {
    server: expiresAt ? { ...result.config, expiresAt } : result.config,
    errors,
  };
}
