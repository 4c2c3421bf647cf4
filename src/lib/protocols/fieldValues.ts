import { CONFIG_FIELDS, type ServerConfig } from '../../types/server';
import type { FieldValues, ValidFields } from './types';

/** Returns the value of a descriptor property that may be a function of `fields`. */
export function resolveProperty<
  Value extends string | readonly string[],
  Fields,
>(
  property: Value | ((fields: Fields) => Value) | undefined,
  fields: Fields,
): Value | undefined {
  return typeof property === 'function' ? property(fields) : property;
}

/** Returns the fields that `config` has, as text. */
export function getFieldValues(config: ValidFields): FieldValues {
  const values: FieldValues = {};
  for (const field of CONFIG_FIELDS) {
    const value = config[field];
    if (value !== undefined && value !== false) {
      values[field] = value === true ? '1' : String(value);
    }
  }
  return values;
}

/** Returns text that is equal for configs that are equal in every field. */
export function getConfigKey(config: ServerConfig): string {
  const fields = CONFIG_FIELDS.filter(field => config[field] !== undefined);
  return JSON.stringify([fields, fields.map(field => config[field])]);
}

/** Returns whether two configs differ in their name at most. */
export function hasSameConnection(
  left: ServerConfig,
  right: ServerConfig,
): boolean {
  return CONFIG_FIELDS.every(
    field => field === 'name' || left[field] === right[field],
  );
}
