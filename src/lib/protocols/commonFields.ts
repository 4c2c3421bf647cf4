import { parsePort } from '../diagnostics/hostInput';
import { isObject, parseJson } from '../json';
import {
  findUnusableHost,
  formatResolverInput,
  parseResolverInput,
} from '../settings/resolverInput';
import { exceedsByteLimit, trimBlanks } from '../text';
import { parseHost } from './address';
import type { FieldDescriptor, FieldErrorCode, ValidFields } from './types';

type FieldFormat = Omit<FieldDescriptor, 'section'>;

/** Xray derives a UUID from any other id of at most this length. */
const MAX_CUSTOM_ID_BYTES = 30;
const UUID = /^[0-9a-f]{8}(-?[0-9a-f]{4}){3}-?[0-9a-f]{12}$/i;
const TRUNCATED_UUID =
  /^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f-]*$|^[0-9a-f-]*-[0-9a-f]{4}-[0-9a-f]{12}$/i;

/** A format that stores valid text unchanged. */
export function defineFormat(
  error: FieldErrorCode,
  isValid: (text: string, previous: ValidFields) => boolean,
): FieldFormat {
  return {
    error,
    parse: (text, previous) => (isValid(text, previous) ? text : null),
  };
}

/** A format that accepts only `choices` and their `aliases`, in any letter case. */
export function defineKeywords(
  choices: readonly string[],
  aliases: Record<string, string> = {},
): FieldFormat {
  const keywords = new Map([
    ...choices.map(choice => [choice, choice] as const),
    ...Object.entries(aliases),
  ]);
  return {
    choices,
    error: 'unsupported_value',
    parse: text => keywords.get(text.toLowerCase()) ?? null,
  };
}

export function splitList(text: string, separator = /[\s,]/): string[] {
  return text.split(separator).map(trimBlanks).filter(Boolean);
}

export function isEnabled(keyword: string | undefined): boolean {
  return Boolean(keyword) && keyword !== 'none';
}

export const PORT_FORMAT: FieldFormat = {
  input: 'number',
  parse: parsePort,
  error: 'invalid_port',
};

export const JSON_FORMAT: FieldFormat = {
  input: 'multiline',
  ...defineFormat('invalid_json', text => isObject(parseJson(text))),
};

export const PASSWORD_FIELD: FieldDescriptor = {
  section: 'credentials',
  input: 'secret',
  isVerbatim: true,
};

export const UUID_FIELD: FieldDescriptor = {
  section: 'credentials',
  input: 'secret',
  isRequired: true,
  ...defineFormat(
    'invalid_uuid',
    text =>
      UUID.test(text) ||
      !(
        TRUNCATED_UUID.test(text) || exceedsByteLimit(text, MAX_CUSTOM_ID_BYTES)
      ),
  ),
};

function parseResolver(text: string): string | null {
  const resolver = parseResolverInput(text);
  return resolver && !findUnusableHost(resolver)
    ? formatResolverInput(resolver)
    : null;
}

/** The fields of every protocol. Without `defaultPort`, an entry must state its port. */
export function defineEndpointFields(
  defaultPort?: string,
): Record<'name' | 'host' | 'port' | 'tunnelDns', FieldDescriptor> {
  return {
    name: { section: 'server', input: 'text' },
    host: {
      section: 'server',
      placeholder: 'vpn.example.com',
      isRequired: true,
      parse: parseHost,
      error: 'invalid_host',
    },
    port: {
      section: 'server',
      ...PORT_FORMAT,
      isRequired: true,
      defaultValue: defaultPort,
    },
    // No link key, so that a provider cannot replace the user's resolver.
    tunnelDns: {
      section: 'advanced',
      parse: parseResolver,
      error: 'invalid_resolver',
    },
  };
}
