const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode encodes each script's digits as a contiguous range from 0 to 9. */
function getDigitValue(codePoint: number): number {
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return offset % 10;
}

/** Replaces the decimal digits of other scripts with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/(?!\d)\p{Nd}/gu, digit =>
    String(getDigitValue(digit.codePointAt(0) ?? 0)),
  );
}

/** Returns null unless `text` is a whole number in the range `min` to `max`. */
export function parseInteger(
  text: string,
  min: number,
  max: number,
): number | null {
  const digits = normalizeDigits(text.trim());
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= min && value <= max ? value : null;
}
