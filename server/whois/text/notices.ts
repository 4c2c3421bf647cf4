import { normalizeWords } from './fields';

const REFUSAL_PATTERN =
  /(limit|quota|rate|queries) (exceeded|reached)|exceeded .{0,30}(limit|quota|maximum)|too many (quer|request|connection)|try again later|access denied|client are not permitted/i;

const CLAUSE_SEPARATOR_PATTERN = /[.!] |\//;
/** A hostname or a quoted label, which stands for the queried domain. */
const DOMAIN_REFERENCE_PATTERN =
  /(?<![\p{L}\d-])[\p{L}\d-]+(\.[\p{L}\d-]+)+|["'][\p{L}\d-]+["']/gu;

/**
 * The words that can precede a "not found" phrase. Any other word makes the
 * clause a condition ("if a record is not found") or gives it another subject
 * ("your address is not registered").
 */
const SUBJECT_WORDS = [
  '(error|status)( code)?( \\d+)?|sorry|but|invalid query or|there|we',
  'the|this|that|above|requested|queried|specified|you (have )?(requested|searched for)',
  'domain|name|object|data|record|entry|query|registration|el|dominio',
  'is|are|was|has|have|do|does|currently|still',
].join('|');

const NOT_FOUND_PHRASES = [
  '(not|cannot be|could not be|nothing|no( \\w+){0,3}) found',
  'no (\\w+ )?match(es|ed|ing)?|no such domain',
  'no (entries|records?|results?|information)( is)?( available)?$',
  'no (entry|entries|records?|results?|information)( .*)? (on|for|about) (\\w+ )?(domain|query)',
  'not (exists?|find|known|have an entry|(been |yet )?registered)',
  'unknown domain( name)?$|domain( name)? (is )?unknown|returned 0 objects',
  'no existe|no se encuentra registrado',
].join('|');

const NOT_FOUND_PATTERNS = [
  new RegExp(`^((${SUBJECT_WORDS}) )*(${NOT_FOUND_PHRASES})\\b`),
  new RegExp(
    `^(?=.*(domain|status))((${SUBJECT_WORDS}) )+(free|available)($| for (registration|purchase))`,
  ),
];
/** Case-sensitive, because a wrapped notice can end with the line "available." */
const AVAILABLE_LINE_PATTERN = /^\s*(Available|AVAILABLE)(:\s*[Yy]es)?$/;

export function isRefusalLine(line: string): boolean {
  return REFUSAL_PATTERN.test(line);
}

/** Tests whether a clause of `line` states that the domain is not registered. */
export function isNotFoundLine(line: string): boolean {
  if (AVAILABLE_LINE_PATTERN.test(line)) return true;
  return line
    .replace(DOMAIN_REFERENCE_PATTERN, 'domain')
    .split(CLAUSE_SEPARATOR_PATTERN)
    .map(normalizeWords)
    .some(clause => NOT_FOUND_PATTERNS.some(pattern => pattern.test(clause)));
}
