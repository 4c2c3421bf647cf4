import { ApiError } from '../../errors';
import {
  selectRegistrant,
  UNREGISTERED,
  type Registration,
} from '../registration';
import {
  excludeObjects,
  getDomainFields,
  readRegistrantNames,
  readRegistrar,
} from './contacts';
import { parseWhoisDate } from './dates';
import { findValue, parseFields, splitLines, type Field } from './fields';
import * as keys from './keys';
import { readNameservers } from './nameservers';
import { isNotFoundLine, isRefusalLine } from './notices';

const REGISTERED_STATUS_PATTERNS = [
  /^(200 )?(ok|(in)?active|live|connect(ed)?|registered|delegated|taken)\b/i,
  /^(client|server).?(hold|delete|renew|transfer|upd)/i,
  /^(210 )?(redemption|pending.?(delete|release|transfer)|(in )?quarantine|expired|suspended)/i,
];
const YEAR_PATTERN = /(198[5-9]|199\d|20\d\d)/;

export interface WhoisResponse {
  registration: Registration;
  /** The registrar's server, as the response spells it. */
  referral: string | null;
}

/** Returns the domain's first value with a year, in the order of `keyPatterns`. */
function findDateText(fields: Field[], keyPatterns: RegExp[]): string {
  const datedFields = getDomainFields(fields).filter(field =>
    YEAR_PATTERN.test(field.value),
  );
  const [field] = keyPatterns.flatMap(pattern =>
    datedFields.filter(({ key }) => pattern.test(key)),
  );
  return field?.value ?? '';
}

function isRegisteredStatus({ key, value }: Field): boolean {
  return (
    keys.STATUS_KEY_PATTERN.test(key) &&
    REGISTERED_STATUS_PATTERNS.some(pattern => pattern.test(value))
  );
}

/**
 * Parses a port 43 response. A date, nameserver or status outranks any notice
 * in the text. Throws `upstream_failure` for a refusal or an unparseable response.
 */
export function parseWhoisResponse(
  text: string,
  domain: string,
): WhoisResponse {
  const lines = splitLines(text);
  // A registry can also list hosts that match the query, with their registrars.
  const fields = excludeObjects(parseFields(text), keys.HOST_OBJECT_KEYS);
  const createdText = findDateText(fields, keys.CREATED_KEY_PATTERNS);
  const expiresText = findDateText(fields, keys.EXPIRES_KEY_PATTERNS);
  const registration: Registration = {
    registered: true,
    registrar: readRegistrar(fields),
    ...selectRegistrant(readRegistrantNames(fields)),
    created: parseWhoisDate(createdText, domain, text),
    expires: parseWhoisDate(expiresText, domain, text),
    nameservers: readNameservers(fields, domain),
    partial: false,
  };
  const response = {
    registration,
    referral: findValue(fields, keys.REFERRAL_KEYS),
  };

  // A date counts even if it is ambiguous and therefore reported as null.
  const hasDate =
    createdText ||
    expiresText ||
    findDateText(fields, keys.CHANGED_KEY_PATTERNS);
  if (
    hasDate ||
    registration.nameservers.length > 0 ||
    fields.some(isRegisteredStatus)
  ) {
    return response;
  }
  if (lines.some(isRefusalLine)) {
    throw new ApiError('upstream_failure', 'the registry refused the query');
  }
  if (lines.some(isNotFoundLine)) {
    return { registration: UNREGISTERED, referral: null };
  }
  const hasName = registration.registrar || registration.registrant;
  if (hasName && findValue(fields, keys.DOMAIN_KEYS)) return response;
  throw new ApiError('upstream_failure', 'the WHOIS response is unparseable');
}
