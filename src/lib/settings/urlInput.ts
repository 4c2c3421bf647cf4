import { parseHostInput } from '../diagnostics/hostInput';
import { trimBlanks } from '../text';
import { removeInvisibleMarks } from '../invisibleMarks';

const URL_PATTERN = /^(https?):\/\/([^\s/?#@]+)([/?][^\s#]*)?(#\S*)?$/i;

export interface UrlInput {
  isSecure: boolean;
  origin: string;
  /** The path and the query as typed. Empty when there is neither. */
  path: string;
}

export function formatHostPort(host: string, port?: number): string {
  const bracketedHost = host.includes(':') ? `[${host}]` : host;
  return port === undefined ? bracketedHost : `${bracketedHost}:${port}`;
}

/** Parses a typed http or https URL without credentials. */
export function parseUrlInput(text: string): UrlInput | null {
  const [, scheme = '', authority = '', path = ''] =
    URL_PATTERN.exec(trimBlanks(removeInvisibleMarks(text))) ?? [];
  const parsed = parseHostInput(authority);
  if ('error' in parsed) {
    return null;
  }
  return {
    isSecure: scheme.toLowerCase() === 'https',
    origin: `${scheme.toLowerCase()}://${formatHostPort(parsed.host, parsed.port)}`,
    path,
  };
}

export function addDefaultScheme(text: string): string {
  return text.includes('://') ? text : `https://${text.trim()}`;
}

/** Returns an https base URL without a trailing slash. The scheme is optional. */
export function parseBackendUrl(text: string): string | null {
  const url = parseUrlInput(addDefaultScheme(text));
  return url?.isSecure && !url.path.includes('?')
    ? url.origin + url.path.replace(/\/+$/, '')
    : null;
}
