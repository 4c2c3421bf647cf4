import { domainToASCII } from 'node:url';
import { z } from 'zod';

import { ApiError } from './errors';

const MAX_NAME_LENGTH = 253;
const LABEL_PATTERN = /^(?!-)[a-z0-9_-]{1,63}(?<!-)$/;
const NUMERIC_SUFFIX_PATTERN = /\.\d+$/;
const PRIVATE_SUFFIX_PATTERN =
  /(^|\.)(local|lan|internal|localhost|home\.arpa)$/;
// domainToASCII would drop, decode or truncate at these instead of failing.
const URL_SYNTAX_PATTERN = /[\s/\\?#%]/;

function normalizeDomainName(text: string): string {
  if (URL_SYNTAX_PATTERN.test(text)) return '';
  return domainToASCII(text).replace(/\.$/, '');
}

function isDomainName(name: string): boolean {
  return (
    name.length <= MAX_NAME_LENGTH &&
    name.split('.').every(label => LABEL_PATTERN.test(label))
  );
}

/** A public domain name, normalized to lower-case ASCII without a trailing dot. */
export const domainNameSchema = z
  .string('must be given once')
  .trim()
  .transform(normalizeDomainName)
  .refine(isDomainName, 'must be a domain name of at most 253 characters')
  .refine(name => name.includes('.'), 'must have at least two labels')
  .refine(
    name => !NUMERIC_SUFFIX_PATTERN.test(name),
    'must not be an IP address',
  )
  .refine(
    name => !PRIVATE_SUFFIX_PATTERN.test(name),
    'must not have a private suffix',
  );

/** Returns the validated query, or throws `invalid_input` naming the parameter. */
export function parseQuery<T>(schema: z.ZodType<T>, query: unknown): T {
  const result = schema.safeParse(query);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError(
    'invalid_input',
    `${issue?.path.join('.')} ${issue?.message}`,
  );
}
