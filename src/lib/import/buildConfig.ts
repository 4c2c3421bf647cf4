import { DESCRIPTORS, findProtocol } from '../protocols/descriptors';
import type { FieldErrorCode, FormField } from '../protocols/types';
import { truncateAt } from '../text';
import { validateFields } from '../validation/validateFields';
import type { EntryFields, LinkError, LinkResult } from './types';

const PLAIN_LAYER = /^(|none|tcp|raw)$/i;

function getLinkError(field: FormField, code?: FieldErrorCode): LinkError {
  if (field === 'host' || field === 'port' || field === 'portRanges') {
    return { error: field === 'host' ? 'invalid_host' : 'invalid_port' };
  }
  if (field === 'method') {
    return { error: 'unsupported_cipher' };
  }
  if (code === 'unsupported_value') {
    return { error: 'unsupported_transport' };
  }
  return code === 'required' && (field === 'uuid' || field === 'password')
    ? { error: `missing_${field}` }
    : { error: 'invalid_field', field };
}

/** Validates the fields of an entry in any format, and names its first error. */
export function buildConfig(fields: EntryFields): LinkResult {
  if (fields.refusal) {
    return { error: fields.refusal };
  }
  const protocol = findProtocol(fields.protocol ?? '');
  if (!protocol) {
    return { error: 'unsupported_protocol' };
  }
  const { port, portRanges, network = '', security = '' } = fields;
  const { config, errors } = validateFields(
    protocol,
    portRanges && !port
      ? { ...fields, port: truncateAt(portRanges, /\D/) }
      : fields,
  );
  const invalidField = (Object.keys(errors) as FormField[]).find(
    field => !DESCRIPTORS[protocol].loginFields?.includes(field),
  );
  if (invalidField) {
    return getLinkError(invalidField, errors[invalidField]);
  }
  const hasLayerUnderPlugin =
    config.plugin && !(PLAIN_LAYER.test(network) && PLAIN_LAYER.test(security));
  return fields.hasUnsupportedOption || hasLayerUnderPlugin
    ? { error: 'unsupported_transport' }
    : { config };
}
