import { DESCRIPTORS } from '../../protocols/descriptors';

const SUPPORTED_SCHEMES = Object.values(DESCRIPTORS).flatMap(
  ({ schemes }) => schemes,
);

/** Recognised, so that they are reported and not ignored as plain text. */
const UNSUPPORTED_SCHEMES = [
  'ssr',
  'tuic',
  'hysteria',
  'awg',
  'socks',
  'socks5',
  'naive+https',
  'juicity',
  'mierus',
];

export const LINK_SCHEMES = [...SUPPORTED_SCHEMES, ...UNSUPPORTED_SCHEMES];

export const SUBSCRIPTION_SCHEMES = ['https', 'http', 'ssconf'];

/** Android offers Homeport for these links. app.config.js registers them. */
export const REGISTERED_SCHEMES = [...SUPPORTED_SCHEMES, 'ssconf'];

function hasScheme(url: string, schemes: string[]): boolean {
  const lowerCaseUrl = url.toLowerCase();
  return schemes.some(scheme => lowerCaseUrl.startsWith(`${scheme}://`));
}

export function isServerLink(url: string): boolean {
  return hasScheme(url, LINK_SCHEMES);
}

export function isSubscriptionUrl(url: string): boolean {
  return hasScheme(url, SUBSCRIPTION_SCHEMES);
}

/** Happ encrypts these links with a key that only its own app holds. */
export function isLockedLink(url: string): boolean {
  return /^\W*happ:\/\/crypt/i.test(url);
}
