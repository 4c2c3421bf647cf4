import { ApiError } from '../../errors';
import {
  normalizeNameservers,
  selectRegistrant,
  UNREGISTERED,
  type Registration,
} from '../registration';
import { parseWhoisDate } from './dates';
import {
  findValue,
  findValues,
  hasKey,
  parseFields,
  splitLines,
  type Field,
} from './fields';
import * as keys from './keys';

const CONTACT_SECTION_PATTERN = /^(registrant|registrar|holder|\w+ contacts?)$/;
const REGISTRAR_SUFFIX_PATTERN = / ?(\( ?https?:[^)]*\)|\[Tag = [^\]]*\])$/i;
const REGISTERED_STATUS_PATTERN =
  /^(200 )?(ok|active|connect|registered|client|server|redemption|pendingdelete)/i;
const YEAR_PATTERN = /(19|20)\d\d/;
const THROTTLED_PATTERN =
  /(limit|quota) (exceeded|reached)|exceeded .{0,30}(limit|quota)|too many (quer|request|connection)|try again later|access denied|client are not permitted/i;
const NOT_FOUND_PATTERNS = [
  /^\W*(error\W+\d*\W*)?(no match|not? found|nothing found|no (entries|data|object) found)/i,
  /^\W*(the )?(requested )?domain( name)?( \S+)? (was |is |has )?not (found|(been )?registered)/i,
  /^\W*(the queried )?object does not exist/i,
  /^\W*(domain )?\S+ is (free|available for registration)$/i,
  /^(domain |query_)?status:\s*(220 )?(free|available|no object found)/i,
  /^no information available about domain/i,
  /(domain is not|domain name has not been) registered/i,
  /\/ no match$|returned 0 objects|domain name not known/i,
];

export interface WhoisResponse {
  registration: Registration;
  /** The registrar's server, as the response spells it. */
  referral: string | null;
}

/** Excludes contacts, which have their own creation dates and organizations. */
function getDomainFields(fields: Field[]): Field[] {
  const contactParagraphs = new Set(
    fields
      .filter(field => keys.HANDLE_KEYS.includes(field.key))
      .map(field => field.paragraphIndex),
  );
  return fields.filter(
    ({ paragraphIndex, section, key }) =>
      !contactParagraphs.has(paragraphIndex) &&
      !(
        CONTACT_SECTION_PATTERN.test(section) &&
        (key === 'created' || keys.OWNER_KEYS.includes(key))
      ),
  );
}

/** If `value` is the handle of a contact's paragraph, returns that contact's name. */
function resolveHandle(fields: Field[], value: string): string {
  const definition = fields.findLast(
    (field, index) =>
      field.value === value &&
      (keys.HANDLE_KEYS.includes(field.key) ||
        (hasKey(field, ['registrar', 'domain registrant']) &&
          fields[index - 1]?.paragraphIndex !== field.paragraphIndex)),
  );
  const paragraph = fields.filter(
    field => field.paragraphIndex === definition?.paragraphIndex,
  );
  return findValue(paragraph, keys.CONTACT_NAME_KEYS) ?? value;
}

function readRegistrar(fields: Field[]): string | null {
  const value = findValue(fields, keys.REGISTRAR_KEYS);
  if (!value) return null;
  return resolveHandle(fields, value).replace(REGISTRAR_SUFFIX_PATTERN, '');
}

function readRegistrantNames(fields: Field[]): string[] {
  const values = findValues(fields, keys.REGISTRANT_KEYS);
  return values.length > 0
    ? values.map(value => resolveHandle(fields, value))
    : findValues(getDomainFields(fields), keys.OWNER_KEYS);
}

function readNameservers(fields: Field[], domain: string): string[] {
  const hostnames = fields
    .filter(field => hasKey(field, keys.NAMESERVER_KEYS))
    // The .dk registry repeats the domain itself under "DNS".
    .filter(field => field.key !== 'dns' || field.value !== domain)
    .map(field => field.value.replace(/\s.*/, ''));
  return normalizeNameservers(hostnames);
}

function readRegistration(fields: Field[], domain: string): Registration {
  const domainFields = getDomainFields(fields);
  const readDate = (dateKeys: string[]): string | null => {
    const field = domainFields.find(candidate => hasKey(candidate, dateKeys));
    return field ? parseWhoisDate(field.value, domain) : null;
  };
  return {
    registered: true,
    registrar: readRegistrar(fields),
    ...selectRegistrant(readRegistrantNames(fields)),
    created: readDate(keys.CREATED_KEYS),
    expires: readDate(keys.EXPIRES_KEYS),
    nameservers: readNameservers(fields, domain),
    partial: false,
  };
}

/** A date counts even if it is ambiguous and therefore reported as null. */
function provesRegistration(field: Field): boolean {
  if (hasKey(field, keys.STATUS_KEYS)) {
    return REGISTERED_STATUS_PATTERN.test(field.value);
  }
  const isDate =
    hasKey(field, keys.CREATED_KEYS) || hasKey(field, keys.EXPIRES_KEYS);
  return isDate && YEAR_PATTERN.test(field.value);
}

/**
 * Parses a port 43 response. Registration data outranks any notice in the text.
 * Throws `upstream_failure` if the response is throttled or unparseable.
 */
export function parseWhoisResponse(
  text: string,
  domain: string,
): WhoisResponse {
  const fields = parseFields(text);
  const registration = readRegistration(fields, domain);
  if (registration.nameservers.length > 0 || fields.some(provesRegistration)) {
    return { registration, referral: findValue(fields, keys.REFERRAL_KEYS) };
  }

  const lines = splitLines(text);
  if (lines.some(line => THROTTLED_PATTERN.test(line))) {
    throw new ApiError('upstream_failure', 'the registry refused the query');
  }
  if (
    NOT_FOUND_PATTERNS.some(pattern => lines.some(line => pattern.test(line)))
  ) {
    return { registration: UNREGISTERED, referral: null };
  }
  throw new ApiError('upstream_failure', 'the WHOIS response is unparseable');
}
