import type { TFunction } from 'i18next';

import type { Resolver } from '../../types/profile';
import { findUnusableHost, parseResolverInput } from './resolverInput';
import { describeUrlError } from './urlError';

/** Returns the resolver that the user typed, or the message for the field. */
export function validateResolverInput(
  text: string,
  t: TFunction,
): { resolver: Resolver } | { error: string } {
  const resolver = parseResolverInput(text);
  if (!resolver) {
    return { error: describeUrlError(text, t) ?? t('dns.invalid') };
  }
  const host = findUnusableHost(resolver);
  return host ? { error: t('dns.notAServer', { host }) } : { resolver };
}
