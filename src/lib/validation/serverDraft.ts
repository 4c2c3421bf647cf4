import type { Protocol } from '../../types/server';
import { buildConfig, trimFieldValue } from '../import/buildConfig';
import { decodePercent, encodePercent } from '../import/encoding';
import {
  CONFIG_FIELDS,
  getFieldValues,
  isFieldApplicable,
} from '../import/serverFields';
import type { FieldValues, LinkResult } from '../import/types';
import type { ServerInput } from '../servers/catalog';

/** The editor's values as text. `prefix` is percent-encoded, as it holds control characters. */
export interface ServerDraft extends Required<FieldValues> {
  protocol: Protocol;
  /** ISO 8601 in UTC, or empty. */
  expiresAt: string;
}

export type DraftField = keyof ServerDraft;

/** The fields whose valid values depend on the protocol. */
type ProtocolValues = Pick<ServerDraft, 'port' | 'security' | 'encryption'>;

const PROTOCOL_DEFAULTS: Record<Protocol, ProtocolValues> = {
  vless: { port: '443', security: 'tls', encryption: 'none' },
  vmess: { port: '443', security: 'tls', encryption: 'auto' },
  trojan: { port: '443', security: 'tls', encryption: '' },
  shadowsocks: { port: '8388', security: 'none', encryption: '' },
  ssh: { port: '22', security: 'none', encryption: '' },
  hysteria2: { port: '443', security: 'tls', encryption: '' },
};

const NEW_SERVER: ServerInput = {
  protocol: 'vless',
  name: '',
  host: '',
  port: 443,
  security: 'tls',
};

export function createDraft(server: ServerInput = NEW_SERVER): ServerDraft {
  const { protocol } = server;
  return {
    ...getFieldValues(server),
    protocol,
    method: server.method ?? 'chacha20-ietf-poly1305',
    encryption: server.encryption ?? PROTOCOL_DEFAULTS[protocol].encryption,
    network: server.network ?? 'tcp',
    security: protocol === 'hysteria2' ? 'tls' : (server.security ?? 'none'),
    prefix: encodePercent(server.prefix ?? ''),
    expiresAt: server.expiresAt ?? '',
  };
}

/** Keeps a port that the user typed. Going back to the initial protocol restores its values. */
export function changeProtocol(
  draft: ServerDraft,
  protocol: Protocol,
  initialDraft: ServerDraft,
): ServerDraft {
  const getDefaults = (candidate: Protocol): ProtocolValues =>
    candidate === initialDraft.protocol
      ? initialDraft
      : PROTOCOL_DEFAULTS[candidate];
  if (protocol === draft.protocol) {
    return draft;
  }
  const { port, security, encryption } = getDefaults(protocol);
  const isPortEdited = draft.port !== getDefaults(draft.protocol).port;
  return {
    ...draft,
    protocol,
    security,
    encryption,
    port: isPortEdited ? draft.port : port,
  };
}

export function changeField(
  draft: ServerDraft,
  field: Exclude<DraftField, 'protocol'>,
  value: string,
): ServerDraft {
  // gRPC and XHTTP have no mode in common.
  const mode = field === 'network' && value !== draft.network ? '' : draft.mode;
  return { ...draft, mode, [field]: value };
}

/** Converts `draft` with the checks of an import only. Save uses `validateServer`. */
export function convertDraft(draft: ServerDraft): LinkResult {
  const values: FieldValues = {};
  for (const field of CONFIG_FIELDS) {
    values[field] = isFieldApplicable(field, draft)
      ? trimFieldValue(field, draft[field])
      : '';
  }
  return buildConfig({ ...values, prefix: decodePercent(draft.prefix) });
}
