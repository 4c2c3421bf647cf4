/** Longer lines are legal notices. Skipping them also bounds regex backtracking. */
const MAX_LINE_LENGTH = 300;
/** Bounds the time for which one response blocks the event loop. */
const MAX_LINE_COUNT = 1000;

const COMMENT_PATTERN = /^([%#*]|>>>|[-=]{2})/;
/** The marker before "% heading:", "** Heading:" or "- list item". */
const LINE_MARKER_PATTERN = /^(% (?=[a-z ]{1,30}:$)|\*+ (?=[a-z ]{1,30}:)|- )/i;
const BARE_HEADING_PATTERN =
  /^(\S+ \/ )?(registrant|registrar|holder|(name|dns|domain) ?servers|organization using domain name|\w+ contacts?)$/i;
const FIELD_PATTERNS = [
  /^(?:[a-z]\.? )?\[(\p{L}[^\]]*)\](.*)$/u, // a. [Key]  value
  /^((?:record |domain )?(?:created|expires|registered) on) +(\w.*)$/i, // Key value
  /^([^:.\t]+)(?:[.\t][.\s]*)?:(?!\/\/|\d\d:\d\d)(?:\.{2,})?(.*)$/, // Key....: value, Key:....value
  /^([a-z ]+)\t([^@]*)$/i, // Key<tab>value, but not Name<tab>email
];

export interface Field {
  /** As returned by normalizeKey. */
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
    .map(line => line.trimEnd());
}

/** Returns the words of `text` in lower case, without accents or punctuation. */
export function normalizeWords(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

/** Reduces "Servidor / Name_Server 2 (remark)" to "name server". */
function normalizeKey(key: string): string {
  const lastName = key.replace(/\([^)]*\)?/g, '').replace(/^.* \/ /, '');
  return normalizeWords(lastName).replace(/(?<=\p{L}) ?\d+$/u, '');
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
    const line = rawLine.trimStart().replace(LINE_MARKER_PATTERN, '');
    if (line === '' && !isAfterHeading) {
      section = '';
      key = '';
      paragraphIndex += 1;
    }
    if (line === '' || COMMENT_PATTERN.test(line)) continue;

    const { key: lineKey, value } = parseLine(line);
    key = lineKey || key;
    // An unindented key without a value that ends a paragraph is an empty field.
    const isIndented = /^\s/.test(rawLine);
    const isParagraphStart = fields.at(-1)?.paragraphIndex !== paragraphIndex;
    isAfterHeading = value === '' && (isIndented || isParagraphStart);
    if (value === '') section = key;
    else if (key) fields.push({ key, value, section, paragraphIndex });
  }
  return fields;
}

/** Returns the field's key, alone and prefixed with its section. */
export function getKeyVariants({ section, key }: Field): string[] {
  return [key, `${section} ${key}`];
}

/** Returns the first value of each key that is present, in the order of `keys`. */
export function findValues(fields: Field[], keys: string[]): string[] {
  return keys.flatMap(
    key =>
      fields.find(field => getKeyVariants(field).includes(key))?.value ?? [],
  );
}

export function findValue(fields: Field[], keys: string[]): string | null {
  return findValues(fields, keys)[0] ?? null;
}
