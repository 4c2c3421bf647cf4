import type { Protocol, ServerInput } from '../../types/server';
import { decodePercent, encodePercent } from '../encoding';
import { DESCRIPTORS, forEachField } from '../protocols/descriptors';
import { getFieldValues } from '../protocols/fieldValues';
import type { FieldValues, FormField } from '../protocols/types';
import { removeNameNumber } from '../servers/uniqueNames';
import { formatHostPort } from '../settings/urlInput';
import { validateFields, type Validation } from './validateFields';

/** The editor's values as text. `prefix` is percent-encoded, as it holds control characters. */
export interface ServerDraft extends FieldValues {
  protocol: Protocol;
  /** ISO 8601 in UTC, or empty. */
  expiresAt: string;
}

function getDefaultValues(protocol: Protocol): FieldValues {
  const values: FieldValues = {};
  forEachField(protocol, (field, { defaultValue }) => {
    values[field] = typeof defaultValue === 'string' ? defaultValue : '';
  });
  return values;
}

function getNewServerValues(protocol: Protocol): FieldValues {
  return {
    ...getDefaultValues(protocol),
    ...DESCRIPTORS[protocol].editorDefaults,
  };
}

export function createDraft(server?: ServerInput): ServerDraft {
  if (!server) {
    return { ...getNewServerValues('vless'), protocol: 'vless', expiresAt: '' };
  }
  return {
    ...getDefaultValues(server.protocol),
    ...getFieldValues(server),
    protocol: server.protocol,
    // An empty name follows the address, where a generated one would outlive it.
    name:
      removeNameNumber(server).name === formatHostPort(server.host, server.port)
        ? ''
        : server.name,
    security: server.security ?? 'none',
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
  const getDefaults = (candidate: Protocol): FieldValues =>
    candidate === initialDraft.protocol
      ? initialDraft
      : getNewServerValues(candidate);
  if (protocol === draft.protocol) {
    return draft;
  }
  const { port, network, security, encryption, method } = getDefaults(protocol);
  const isPortEdited = draft.port !== getDefaults(draft.protocol).port;
  return {
    ...draft,
    protocol,
    network,
    security,
    encryption,
    method,
    port: isPortEdited ? draft.port : port,
  };
}

export function changeField(
  draft: ServerDraft,
  field: FormField | 'expiresAt',
  value: string,
): ServerDraft {
  const changedDraft = { ...draft, [field]: value };
  // gRPC and XHTTP have no mode in common.
  return draft.mode && changedDraft.network !== draft.network
    ? { ...changedDraft, mode: '' }
    : changedDraft;
}

export function validateDraft(draft: ServerDraft): Validation {
  const prefix = decodePercent(draft.prefix ?? '');
  return validateFields(draft.protocol, { ...draft, prefix });
}

/** Returns the server to save, or an error for each invalid field that applies. */
export function validateServer(
  draft: ServerDraft,
): Pick<Validation, 'errors'> & { server?: ServerInput } {
  const { config, errors } = validateDraft(draft);
  const { expiresAt } = draft;
  return Object.keys(errors).length > 0
    ? { errors }
    : { errors, server: expiresAt ? { ...config, expiresAt } : config };
}
