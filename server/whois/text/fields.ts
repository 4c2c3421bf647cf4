/** Longer lines are legal notices. Skipping them also bounds regex backtracking. */
const MAX_LINE_LENGTH = 300;
/** Bounds the time for which one response blocks the event loop. */
const MAX_LINE_COUNT = 1000;

const COMMENT_PATTERN = /^([%#*]|>>>|[-=]{2})/;
const COMMENTED_HEADING_PATTERN = /^% (?=[a-z ]{1,30}:$)/i;
const BARE_HEADING_PATTERN =
  /^(registrant|registrar|holder|name ?servers|organization using domain name|\w+ contacts?)$/i;
const FIELD_PATTERNS = [
  /^(?:[a-z]\. )?\[(\w[^\]]*)\](.*)$/, // a. [Key]  value
  /^(record (?:created|expires) on|registered on) (.*)$/i, // Key value
  /^([^:.\t]+)[.\s]*:(?!\/\/)(.*)$/, // Key....: value
  /^([a-z ]+)\t(.*)$/i, // Key<tab>value
];

export interface Field {
  /** Lower case, without a parenthesized remark, with spaces for `-` and `_`. */
  key: string;
  value: string;
  /** The key of the enclosing heading, or an empty string. */
  section: string;
  paragraphIndex: number;
}

export function splitLines(text: string): string[] {
  return text
    .split('\n', MAX_LINE_COUNT)
    .filter(line => line.length <= MAX_LINE_LENGTH)
    .map(line => line.trim());
}

function normalizeKey(key: string): string {
  return key
    .toLowerCase()
    .replace(/\(.*/, '')
    .replace(/[\s_-]+/g, ' ')
    .trim();
}

/** A heading has no value, and a continuation line has no key. */
function parseLine(line: string): { key: string; value: string } {
  if (BARE_HEADING_PATTERN.test(line)) {
    return { key: normalizeKey(line), value: '' };
  }
  for (const pattern of FIELD_PATTERNS) {
    const [, key, value = ''] = pattern.exec(line) ?? [];
    if (key) return { key: normalizeKey(key), value: value.trim() };
  }
  return { key: '', value: line };
}

/**
 * Splits a port 43 response into fields. A continuation line takes the previous
 * key. A section lasts until the first blank line after its content.
 */
export function parseFields(text: string): Field[] {
  const fields: Field[] = [];
  let section = '';
  let key = '';
  let paragraphIndex = 0;
  let isAfterHeading = false;
  for (const rawLine of splitLines(text)) {
    const line = rawLine.replace(COMMENTED_HEADING_PATTERN, '');
    if (line === '' && !isAfterHeading) {
      section = '';
      key = '';
      paragraphIndex += 1;
    }
    if (line === '' || COMMENT_PATTERN.test(line)) continue;

    const { key: lineKey, value } = parseLine(line);
    key = lineKey || key;
    isAfterHeading = value === '';
    if (isAfterHeading) section = key;
    else if (key) fields.push({ key, value, section, paragraphIndex });
  }
  return fields;
}

/** Tests the field's key, alone and prefixed with its section. */
export function hasKey({ section, key }: Field, keys: string[]): boolean {
  return keys.includes(key) || keys.includes(`${section} ${key}`);
}

/** Returns the first value of each key that is present, in the order of `keys`. */
export function findValues(fields: Field[], keys: string[]): string[] {
  return keys.flatMap(
    key => fields.find(field => hasKey(field, [key]))?.value ?? [],
  );
}

export function findValue(fields: Field[], keys: string[]): string | null {
  return findValues(fields, keys)[0] ?? null;
}
