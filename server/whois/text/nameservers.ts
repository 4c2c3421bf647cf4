import { isIP } from 'node:net';
import { parse } from 'tldts';

import { normalizeNameservers } from '../registration';
import { getKeyVariants, type Field } from './fields';
import { NAMESERVER_KEY_PATTERN } from './keys';

/** Bounds the time that one response takes to validate. */
const MAX_TOKENS_PER_LINE = 20;

const SEPARATOR_PATTERN = /[\s,;|()[\]]+/;
/** A zone file record: owner, optional TTL and class, type and data. */
const ZONE_RECORD_PATTERN =
  /^\S+\s+(?:\d+\s+)?(?:IN\s+)?(NS|A|AAAA|CNAME|DS|MX|SOA|TXT)\s+(.*)$/;

/** Rejects words, and handles and placeholders such as "not.defined". */
function hasPublicSuffix(token: string): boolean {
  return parse(token).isIcann === true && token.includes('.');
}

/** Returns the leading hostnames of `value`, skipping their addresses. */
function parseHostnames(value: string): string[] {
  const [, recordType = 'NS', data = value] =
    ZONE_RECORD_PATTERN.exec(value) ?? [];
  if (recordType !== 'NS') return [];
  const tokens = data
    .split(SEPARATOR_PATTERN, MAX_TOKENS_PER_LINE)
    .filter(token => token !== '' && !isIP(token));
  const remarkIndex = tokens.findIndex(token => !hasPublicSuffix(token));
  return remarkIndex === -1 ? tokens : tokens.slice(0, remarkIndex);
}

export function readNameservers(fields: Field[], domain: string): string[] {
  const hostnames = fields
    .filter(field =>
      getKeyVariants(field).some(key => NAMESERVER_KEY_PATTERN.test(key)),
    )
    // The .dk registry repeats the domain itself under "DNS".
    .filter(field => field.key !== 'dns' || field.value !== domain)
    .flatMap(field => parseHostnames(field.value));
  return normalizeNameservers(hostnames);
}
