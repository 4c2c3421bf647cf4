import ipaddr from 'ipaddr.js';
import { toASCII } from 'punycode/punycode.js';

import { normalizeDigits, parseInteger } from '../digits';
import { removeInvisibleMarks } from '../invisibleMarks';

const MAX_PORT = 65535;
const MAX_HOSTNAME_LENGTH = 253;

const FULL_STOPS = /[\u3002\u066b]/g;
const SCHEME_PATTERN = /^([^/?#]*):\/\//;
/** A title without spaces can end directly before the scheme. */
const WEB_SCHEME_PATTERN = /(^|[^a-z0-9+-])https?$/i;
const BRACKETED_PATTERN = /^\[([^\]]*)\](?::(.*))?$/;
const NUMERIC_LABEL_PATTERN = /^(\d+|0x[0-9a-f]*)$/;
const ASCII_LABEL_PATTERN = /^[a-z0-9_-]{1,63}$/;
/** Soft hyphen, word joiner and variation selectors, which UTS 46 ignores. */
const IGNORED_CHARACTERS = /[\ufe00-\ufe0f\u00ad\u2060]/g;
/** Non-transitional UTS 46 keeps the zero-width joiners and the middle dots. */
const UNICODE_LABEL_PATTERN =
  /^(?![\p{M}\u200c-\u200d-])[\p{L}\p{M}\p{N}\p{So}\u00b7\u30fb\u200c-\u200d_-]+$/u;

export type HostInputError =
  'empty' | 'invalid_host' | 'invalid_port' | 'unsupported_scheme';

export interface HostPort {
  /** A lower-case ASCII hostname, or an IP address without brackets. */
  host: string;
  /** Present only when it was typed. */
  port?: number;
}

export function parsePort(text: string): number | null {
  return parseInteger(text, 1, MAX_PORT);
}

function parseIpv6(text: string): string | null {
  const address = normalizeDigits(text);
  const lastGroup = address.slice(address.lastIndexOf(':') + 1);
  const isValid =
    /^[0-9a-f:.]{2,45}$/i.test(address) &&
    ipaddr.IPv6.isValid(address) &&
    (!address.includes('.') || ipaddr.IPv4.isValidFourPartDecimal(lastGroup));
  return isValid ? ipaddr.process(address).toString() : null;
}

function normalizeLabel(label: string): string {
  // Lowering a whole word would turn a last capital sigma into a final sigma.
  const lowerCaseLabel = Array.from(label, letter => letter.toLowerCase())
    .join('')
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFC');
  const asciiLabel = normalizeDigits(lowerCaseLabel);
  return ASCII_LABEL_PATTERN.test(asciiLabel) ? asciiLabel : lowerCaseLabel;
}

function isValidLabel(label: string): boolean {
  return (
    UNICODE_LABEL_PATTERN.test(label) &&
    !label.endsWith('-') &&
    ASCII_LABEL_PATTERN.test(toASCII(label))
  );
}

function parseHostnameOrIpv4(text: string): string | null {
  const name = text.replace(/\.$/, '');
  if (name.length > MAX_HOSTNAME_LENGTH) {
    return null;
  }
  const labels = name.split('.').map(normalizeLabel);
  if (!labels.every(isValidLabel)) {
    return null;
  }
  const host = toASCII(labels.join('.'));
  const isValid = NUMERIC_LABEL_PATTERN.test(labels.at(-1) ?? '')
    ? ipaddr.IPv4.isValidFourPartDecimal(host)
    : host.length <= MAX_HOSTNAME_LENGTH;
  return isValid ? host : null;
}

function splitAuthority(authority: string): {
  host: string | null;
  portText?: string;
} {
  const [, bracketedAddress, bracketedPort] =
    BRACKETED_PATTERN.exec(authority) ?? [];
  if (bracketedAddress !== undefined) {
    return { host: parseIpv6(bracketedAddress), portText: bracketedPort };
  }
  const [hostText = '', portText, thirdGroup] = authority.split(':', 3);
  return thirdGroup === undefined
    ? { host: parseHostnameOrIpv4(hostText), portText }
    : { host: parseIpv6(authority) };
}

/** Browsers share a page as its title followed by its URL. */
function removeTitle(text: string): string {
  const words = text.split(/\s+/);
  const urlIndex = words.findIndex(word => SCHEME_PATTERN.test(word));
  return urlIndex > 0 ? words.slice(urlIndex).join(' ') : text;
}

/**
 * Reduces a typed host, URL or email address to its host and port. Schemes other
 * than http and https are refused, because a server link holds credentials.
 */
export function parseHostInput(
  text: string,
): HostPort | { error: HostInputError } {
  const input = removeTitle(
    removeInvisibleMarks(text)
      .normalize('NFKC')
      .replace(FULL_STOPS, '.')
      .trim(),
  );
  if (input === '') {
    return { error: 'empty' };
  }
  const [prefix = '', scheme = 'https'] = SCHEME_PATTERN.exec(input) ?? [];
  if (!WEB_SCHEME_PATTERN.test(scheme)) {
    return { error: 'unsupported_scheme' };
  }
  const [authority = ''] = input.slice(prefix.length).split(/[/?#]/, 1);
  const { host, portText } = splitAuthority(
    authority.slice(authority.lastIndexOf('@') + 1),
  );
  if (host === null) {
    return { error: 'invalid_host' };
  }
  if (portText === undefined) {
    return { host };
  }
  const port = parsePort(portText);
  return port === null ? { error: 'invalid_port' } : { host, port };
}
