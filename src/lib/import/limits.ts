export const MAX_BODY_BYTES = 16_000_000;
export const MAX_LINK_BYTES = 64_000;
export const MAX_SERVER_COUNT = 20_000;
/** A parsed JSON or YAML value takes up to 50 times the memory of its text. */
export const MAX_VALUE_COUNT = 1_000_000;

export type LimitErrorCode =
  'body_too_large' | 'too_many_servers' | 'too_many_values';

/** Refuses a whole body. */
export class LimitError extends Error {
  constructor(readonly code: LimitErrorCode) {
    super(`body was refused with code ${code}`);
  }
}

/** Returns `entries`, or throws when they are too many. */
export function checkServerCount<T>(entries: T[]): T[] {
  if (entries.length > MAX_SERVER_COUNT) {
    throw new LimitError('too_many_servers');
  }
  return entries;
}

/** Throws before parsing. A match of the global `separators` starts `valuesPerMatch` values. */
export function checkValueCount(
  text: string,
  separators: RegExp,
  valuesPerMatch = 1,
): void {
  if (text.length * valuesPerMatch <= MAX_VALUE_COUNT) {
    return;
  }
  const pattern = new RegExp(separators);
  for (let count = 1; pattern.test(text); count += 1) {
    if (count * valuesPerMatch > MAX_VALUE_COUNT) {
      throw new LimitError('too_many_values');
    }
  }
}
