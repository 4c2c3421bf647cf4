import { parseBoolean } from './text';

export type JsonObject = Record<string, unknown>;

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns an empty object for any other type. */
export function readObject(value: unknown): JsonObject {
  return isObject(value) ? value : {};
}

/** Returns a single value as a list of one, and null or undefined as an empty list. */
export function readList(value: unknown): unknown[] {
  if (Array.isArray(value)) {
    return value;
  }
  return value === undefined || value === null ? [] : [value];
}

/** Returns a scalar as text, and an empty string for any other type. */
export function readText(value: unknown): string {
  return typeof value === 'string' ||
    typeof value === 'number' ||
    typeof value === 'boolean'
    ? String(value)
    : '';
}

export function readBoolean(value: unknown): boolean {
  return parseBoolean(readText(value));
}

/** Joins a scalar or a list of scalars. */
export function readJoinedText(value: unknown, separator = ','): string {
  return readList(value).map(readText).join(separator);
}

/** Returns an object as JSON text, and text as it is. An empty object is absent. */
export function readJsonText(value: unknown): string {
  const text = isObject(value) ? JSON.stringify(value) : readText(value);
  return text === '{}' ? '' : text;
}
