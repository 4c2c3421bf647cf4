import type { Protocol, ServerConfig } from '../../types/server';
import { DESCRIPTORS, forEachField } from '../protocols/descriptors';
import { resolveProperty } from '../protocols/fieldValues';
import type { FieldErrors, FieldValues, FormField } from '../protocols/types';
import { formatHostPort } from '../settings/urlInput';
import { exceedsByteLimit, trimBlanks } from '../text';

const MAX_FIELD_BYTES = 64_000;

export interface Validation {
  /** Complete only while `errors` is empty. */
  config: ServerConfig;
  errors: FieldErrors;
}

/**
 * Applies the defaults, aliases and rules of the protocol's descriptor. Import,
 * refresh, the editor and the check of stored servers all use this function.
 */
export function validateFields(
  protocol: Protocol,
  values: FieldValues,
): Validation {
  const config: ServerConfig = { protocol, name: '', host: '', port: 0 };
  const errors: FieldErrors = {};

  forEachField(protocol, (field, descriptor) => {
    if (descriptor.isApplicable?.(config) === false) {
      return;
    }
    const input = values[field];
    const text =
      (input && !descriptor.isVerbatim ? trimBlanks(input) : input) ||
      resolveProperty(descriptor.defaultValue, config);
    if (!text) {
      if (descriptor.isRequired) {
        errors[field] = 'required';
      }
      return;
    }
    if (exceedsByteLimit(text, MAX_FIELD_BYTES)) {
      errors[field] = 'too_long';
      return;
    }
    const value = descriptor.parse ? descriptor.parse(text, config) : text;
    if (value === null) {
      errors[field] = descriptor.error ?? 'invalid_value';
    } else if (value !== '') {
      (config as Record<FormField, unknown>)[field] = value;
    }
  });

  config.name ||= formatHostPort(config.host, config.port);
  Object.assign(errors, DESCRIPTORS[protocol].findErrors?.(config));
  return { config, errors };
}
