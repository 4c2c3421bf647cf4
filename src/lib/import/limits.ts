export const MAX_BODY_BYTES = 16_000_000;
export const MAX_LINK_BYTES = 64_000;
export const MAX_SERVER_COUNT = 20_000;

const MAX_BYTES_PER_CODE_UNIT = 3;

/** Returns whether `text` takes more than `maxBytes` in UTF-8. */
export function exceedsByteLimit(text: string, maxBytes: number): boolean {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= maxBytes) {
    return false;
  }
  return (
    text.length > maxBytes || new TextEncoder().encode(text).length > maxBytes
  );
}
